import pytest

from hereabouts_server.places.errors import StoreImportError
from hereabouts_server.places.extract_reader import (
    FULL_INDEX_MAX_FILE_BYTES,
    NODE_IDS_PER_PASS,
    read_stores,
)
from hereabouts_server.places.geometry import BoundingBox, Position
from hereabouts_server.places.store import Store
from tests.places.factories import ORIGIN, build_node, build_relation, build_way, write_extract

CORNERS = [
    build_node(1, Position(10, 20)),
    build_node(2, Position(10, 24)),
    build_node(3, Position(12, 24)),
    build_node(4, Position(12, 20)),
]
CORNERS_BOX = BoundingBox(lat=11, lon=22, half_height=1, half_width=2)
HALF_RINGS = [build_way(1, [1, 2]), build_way(2, [2, 3, 4, 1])]


@pytest.fixture
def extract_path(tmp_path):
    return tmp_path / "extract.osm.pbf"


@pytest.fixture(params=[FULL_INDEX_MAX_FILE_BYTES, 0], ids=["full-index", "outline-index"])
def read_objects(request, extract_path):
    """Write the given objects to an extract and read its stores, with each kind of node index."""
    return lambda *osm_objects: list(
        read_stores(write_extract(extract_path, osm_objects), request.param)
    )


def test_node_is_read_as_a_point(read_objects):
    stores = read_objects(build_node(7, amenity="pharmacy", name="Löwen-Apotheke"))

    assert stores == [Store("node/7", "Löwen-Apotheke", ("pharmacy",), BoundingBox(*ORIGIN))]


def test_way_is_read_as_its_bounding_box(read_objects):
    stores = read_objects(*CORNERS, build_way(8, [1, 2, 3, 4, 1], shop="hardware", name="Tools"))

    assert stores == [Store("way/8", "Tools", ("hardware",), CORNERS_BOX)]


def test_multipolygon_is_read_as_the_bounding_box_of_its_ways(read_objects):
    relation = build_relation(9, [1, 2], type="multipolygon", amenity="bank", name="Savings")

    stores = read_objects(*CORNERS, *HALF_RINGS, relation)

    assert stores == [Store("relation/9", "Savings", ("bank",), CORNERS_BOX)]


def test_way_can_be_a_store_and_a_member_of_another(read_objects):
    way = build_way(1, [1, 2, 3, 4, 1], shop="bakery")
    relation = build_relation(1, [1], type="multipolygon", amenity="bank")

    stores = read_objects(*CORNERS, way, relation)

    assert [store.provider_place_id for store in stores] == ["way/1", "relation/1"]


def test_objects_that_are_not_stores_are_skipped(read_objects):
    stores = read_objects(
        *CORNERS,
        build_node(5, amenity="bench"),
        build_way(1, [1, 2, 3, 4, 1], amenity="parking"),
        build_relation(1, [1], type="multipolygon", shop="mall"),
        build_relation(2, [1], type="network", amenity="bank"),
    )

    assert stores == []


def test_unsorted_file_gives_complete_outlines(read_objects):
    relation = build_relation(9, [1, 2], type="multipolygon", amenity="bank")
    way = build_way(8, [1, 2, 3, 4, 1], shop="hardware")

    stores = read_objects(relation, way, *reversed(CORNERS), *reversed(HALF_RINGS))

    assert [store.box for store in stores] == [CORNERS_BOX, CORNERS_BOX]


def test_outline_can_span_the_range_of_node_ids(read_objects):
    high_id = NODE_IDS_PER_PASS + 1
    nodes = [build_node(1, Position(10, 20)), build_node(high_id, Position(12, 24))]

    stores = read_objects(*nodes, build_way(1, [high_id, 1], shop="hardware"))

    assert [store.box for store in stores] == [CORNERS_BOX]


def test_way_cut_by_the_extract_boundary_keeps_its_remaining_nodes(read_objects):
    stores = read_objects(*CORNERS, build_way(1, [1, 99, 3, -5, 1], shop="hardware"))

    assert [store.box for store in stores] == [CORNERS_BOX]


def test_outline_without_any_location_is_skipped(read_objects):
    way = build_way(1, [98, 99], shop="hardware")
    relation = build_relation(1, [97, -5], type="multipolygon", amenity="bank")

    assert read_objects(*CORNERS, way, relation) == []


def test_node_outside_the_coordinate_range_is_skipped(read_objects):
    assert read_objects(build_node(1, Position(95, 0), shop="bakery")) == []


def test_format_does_not_depend_on_the_file_name(extract_path):
    write_extract(extract_path, [build_node(1, shop="bakery")])
    renamed_path = extract_path.rename(extract_path.with_name("download"))

    assert len(list(read_stores(renamed_path))) == 1


@pytest.mark.parametrize(
    "corrupt",
    [
        pytest.param(lambda content: b"", id="empty"),
        pytest.param(lambda content: b"<!doctype html><title>Not found</title>", id="html"),
        pytest.param(lambda content: content[:20], id="truncated-header"),
        pytest.param(lambda content: content[:-5], id="truncated-data"),
        pytest.param(lambda content: content[:-20] + bytes(10) + content[-10:], id="overwritten"),
    ],
)
def test_corrupt_file_is_refused(extract_path, corrupt):
    write_extract(extract_path, [*CORNERS, build_way(1, [1, 2, 3], shop="hardware")])
    extract_path.write_bytes(corrupt(extract_path.read_bytes()))

    with pytest.raises(StoreImportError, match="corrupt, truncated or not"):
        list(read_stores(extract_path))


def test_history_file_is_refused(tmp_path):
    history_path = write_extract(tmp_path / "history.osh.pbf", [build_node(1, shop="bakery")])

    with pytest.raises(StoreImportError, match="history file"):
        list(read_stores(history_path))
