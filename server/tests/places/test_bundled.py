import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx

from hereabouts_server.places.bundled import (
    BUNDLED_REGION,
    load_bundled_stores,
    read_bundled_stores,
)
from hereabouts_server.places.geometry import Position
from hereabouts_server.places.importer import replace_region
from hereabouts_server.places.store import StoreCategory
from tests.places.factories import build_store
from tests.places.queries import count_store_rows, find_store_names

BUNDLED_STORES = asyncio.run(read_bundled_stores())
BUNDLED_ROW_COUNT = sum(len(store.categories) for store in BUNDLED_STORES)
PHARMACY = next(store for store in BUNDLED_STORES if store.name == "Apteekki Bulevardia")
PHARMACY_POSITION = Position(PHARMACY.box.lat, PHARMACY.box.lon)


def test_dataset_has_every_category():
    assert {store.categories[0] for store in BUNDLED_STORES} == set(StoreCategory)


def test_dataset_has_each_store_once():
    assert len({store.provider_place_id for store in BUNDLED_STORES}) == len(BUNDLED_STORES)


def test_new_server_finds_a_bundled_store(start_server):
    server = start_server()

    response = httpx.get(f"{server.url}/places?lat=60.16448&lon=24.93669&r=100")

    nearest = response.json()["stores"][0]
    assert (nearest["name"], nearest["category"]) == ("Apteekki Bulevardia", "pharmacy")


def test_second_start_adds_no_rows(engine):
    load_bundled_stores(engine)

    load_bundled_stores(engine)

    assert count_store_rows(engine) == BUNDLED_ROW_COUNT


def test_concurrent_first_starts_load_the_dataset_once(engine):
    connection_count = 4
    barrier = Barrier(connection_count)

    def load_after_barrier(_):
        barrier.wait()
        load_bundled_stores(engine)

    with ThreadPoolExecutor(connection_count) as executor:
        list(executor.map(load_after_barrier, range(connection_count)))

    assert count_store_rows(engine) == BUNDLED_ROW_COUNT


def test_extract_imported_before_the_first_start_wins_over_the_dataset(engine):
    renamed = PHARMACY._replace(name="Renamed")
    replace_region(engine, "finland", [renamed])

    load_bundled_stores(engine)

    assert find_store_names(engine, PHARMACY_POSITION, radius_m=5) == ["Renamed"]


def test_replaced_dataset_is_not_loaded_again(engine):
    load_bundled_stores(engine)
    replace_region(engine, BUNDLED_REGION, [build_store()])

    load_bundled_stores(engine)

    assert count_store_rows(engine) == 1
