import random

import pytest

from hereabouts_server.places.geometry import Position, measure_store_distance
from hereabouts_server.places.importer import replace_region
from hereabouts_server.places.service import find_nearby_stores
from tests.places.factories import ORIGIN, build_square, build_store, offset_position
from tests.places.queries import find_store_names


def test_stores_come_nearest_first(engine):
    stores = [build_store(f"{distance_m} m", distance_m=distance_m) for distance_m in (80, 5, 30)]
    replace_region(engine, "region", stores)

    assert find_store_names(engine) == ["5 m", "30 m", "80 m"]


def test_store_outside_the_radius_is_excluded(engine):
    stores = [build_store("Inside", distance_m=99.9), build_store("Outside", distance_m=100.1)]
    replace_region(engine, "region", stores)

    assert find_store_names(engine, radius_m=100) == ["Inside"]


def test_large_store_is_found_when_its_centre_is_outside_the_radius(engine):
    box = build_square(offset_position(ORIGIN, 950, 90), side_m=2000)
    replace_region(engine, "region", [build_store("Superstore", box=box)])

    assert find_store_names(engine, radius_m=500) == ["Superstore"]


def test_store_with_two_categories_appears_for_each_with_the_main_one_first(engine):
    replace_region(engine, "region", [build_store(categories=["pharmacy", "grocery"])])

    stores = find_nearby_stores(engine, ORIGIN, 100)

    assert [store.category for store in stores] == ["pharmacy", "grocery"]


def test_only_the_nearest_20_stores_are_returned(engine):
    replace_region(engine, "region", [build_store(distance_m=index) for index in range(30)])

    stores = find_nearby_stores(engine, ORIGIN, 100)

    assert [store.distance_m for store in stores] == list(range(20))


def test_nearest_store_of_each_category_is_among_the_20(engine):
    groceries = [build_store(distance_m=index) for index in range(30)]
    others = [
        build_store(categories=["bank"], distance_m=70),
        build_store(categories=["bank"], distance_m=80),
        build_store(categories=["pharmacy"], distance_m=90),
    ]
    replace_region(engine, "region", groceries + others)

    stores = find_nearby_stores(engine, ORIGIN, 100)

    assert [store.distance_m for store in stores] == [*range(18), 70, 90]


@pytest.mark.parametrize(
    ("origin", "store_position"),
    [
        (Position(-16.8, 179.9998), Position(-16.8, -179.9998)),
        (Position(-16.8, -179.9998), Position(-16.8, 179.9998)),
        (Position(0, -180), Position(0, 180)),
        (Position(89.9997, 10), Position(89.9997, -170)),
        (Position(-89.9997, 10), Position(-89.9997, -170)),
        (Position(90, 0), Position(89.9995, 123)),
        (Position(-89.9995, 123), Position(-90, 0)),
    ],
    ids=str,
)
def test_store_is_found_across_the_antimeridian_and_the_poles(engine, origin, store_position):
    replace_region(engine, "region", [build_store("Remote", box=store_position)])

    assert find_store_names(engine, origin) == ["Remote"]


@pytest.mark.parametrize("centre", [ORIGIN, Position(-70, 180), Position(89.98, 0)], ids=str)
def test_lookup_agrees_with_measuring_every_store(engine, centre):
    generator = random.Random(1)

    def sample_position():
        return offset_position(centre, generator.uniform(0, 1500), generator.uniform(0, 360))

    boxes = [build_square(sample_position(), generator.choice([0, 50, 600])) for _ in range(20)]
    stores = [build_store(str(index), box=box) for index, box in enumerate(boxes)]
    replace_region(engine, "region", stores)

    for _ in range(100):
        origin, radius_m = sample_position(), generator.uniform(1, 500)
        expected_names = {
            store.name for store in stores if measure_store_distance(origin, store.box) <= radius_m
        }
        assert set(find_store_names(engine, origin, radius_m)) == expected_names
