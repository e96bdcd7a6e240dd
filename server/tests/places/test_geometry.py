import pytest

from hereabouts_server.places.geometry import (
    BoundingBox,
    Position,
    compute_bounding_box,
    compute_cell,
    compute_cell_ranges,
    measure_store_distance,
)
from tests.places.factories import METRES_PER_DEGREE, ORIGIN, build_square, offset_position

ORIGINS = [
    ORIGIN,
    Position(0, 0),
    Position(-16.8, 179.9999),
    Position(65.5, -179.9999),
    Position(0, 180),
    Position(0, -180),
    Position(89.99, 170),
    Position(89.9999, 45),
    Position(90, 0),
    Position(-90, 0),
]
BEARINGS = range(0, 360, 15)


@pytest.mark.parametrize("origin", ORIGINS, ids=str)
def test_distance_to_a_point_is_the_great_circle_distance(origin):
    points = [BoundingBox(*offset_position(origin, 250, bearing)) for bearing in BEARINGS]

    distances = [measure_store_distance(origin, point) for point in points]

    assert distances == pytest.approx([250] * len(points), abs=0.01)


def test_distance_inside_an_area_is_half_the_distance_to_its_centre():
    shopper = offset_position(ORIGIN, 80, 90)

    assert measure_store_distance(shopper, build_square(ORIGIN, 200)) == pytest.approx(40, abs=0.01)


@pytest.mark.parametrize("bearing", [0, 90, 180, 270])
def test_distance_outside_an_area_is_the_mean_of_edge_and_centre(bearing):
    shopper = offset_position(ORIGIN, 130, bearing)

    distance_m = measure_store_distance(shopper, build_square(ORIGIN, 200))

    assert distance_m == pytest.approx((30 + 130) / 2, abs=0.01)


def test_area_extends_across_the_antimeridian():
    centre = Position(0, 179.9999)
    shopper = offset_position(centre, 80, 90)

    assert measure_store_distance(shopper, build_square(centre, 200)) == pytest.approx(40, abs=0.01)


def test_distance_to_an_area_crosses_the_pole():
    shopper = Position(90 - 50 / METRES_PER_DEGREE, 0)
    area = BoundingBox(90 - 100 / METRES_PER_DEGREE, 180, half_height=20 / METRES_PER_DEGREE)

    assert measure_store_distance(shopper, area) == pytest.approx((130 + 150) / 2, abs=0.01)


def test_bounding_box_encloses_its_positions():
    box = compute_bounding_box([Position(1, 14), Position(3, 10), Position(2, 11)])

    assert box == BoundingBox(lat=2, lon=12, half_height=1, half_width=2)


def test_bounding_box_takes_the_short_way_across_the_antimeridian():
    box = compute_bounding_box([Position(0, 179.999), Position(0, -179.997)])

    assert (box.lon, box.half_width) == pytest.approx((-179.999, 0.002))


@pytest.mark.parametrize("origin", ORIGINS, ids=str)
@pytest.mark.parametrize("radius_m", [2, 200, 1000])
def test_cell_ranges_cover_each_position_in_the_radius_once(origin, radius_m):
    cell_ranges = compute_cell_ranges(origin, radius_m)

    for bearing in BEARINGS:
        for distance_m in (0, radius_m * 0.5, radius_m * 0.999):
            cell = compute_cell(*offset_position(origin, distance_m, bearing))
            assert sum(first <= cell <= last for first, last in cell_ranges) == 1
