import subprocess
import sys
from pathlib import Path

import pytest

from hereabouts_server.places.errors import StoreImportError
from hereabouts_server.places.importer import BATCH_SIZE, replace_region
from tests.places.factories import build_store
from tests.places.queries import count_store_rows, find_store_names


def build_batch(name):
    return [build_store(name) for _ in range(BATCH_SIZE)]


def import_batch_by_batch(engine, stores):
    """Write each batch before reading the next, so that `stores` can act in between."""
    replace_region(engine, "region", stores, sort_buffer_size=BATCH_SIZE)


def fail_after_one_batch(error):
    yield from build_batch("New")
    raise error


def kill_import_after_one_batch(database_url):
    subprocess.run(
        [sys.executable, "-m", "tests.places.killed_import", database_url, "region"],
        cwd=Path(__file__).parents[2],
        check=False,
    )


def test_counts_are_by_main_category(engine):
    stores = [
        build_store(categories=["grocery", "pharmacy"]),
        build_store(categories=["grocery"]),
        build_store(categories=["bank"]),
    ]

    assert replace_region(engine, "region", stores) == {"grocery": 2, "bank": 1}


def test_importing_a_region_again_replaces_its_stores(engine):
    replace_region(engine, "region", [build_store("Closed")])

    replace_region(engine, "region", [build_store("Opened")])

    assert find_store_names(engine) == ["Opened"]


def test_replaced_rows_are_deleted(engine):
    replace_region(engine, "region", build_batch("Old") + build_batch("Old") + [build_store()])

    replace_region(engine, "region", [build_store("New")])

    assert count_store_rows(engine) == 1


def test_other_regions_keep_their_stores(engine):
    replace_region(engine, "north", [build_store("North", distance_m=10)])

    replace_region(engine, "south", [build_store("South", distance_m=20)])

    assert find_store_names(engine) == ["North", "South"]


def test_store_in_overlapping_regions_appears_once_as_last_imported(engine):
    replace_region(engine, "country", [build_store("Old", ["bank"], place_id="way/1")])

    replace_region(engine, "city", [build_store("New", ["grocery"], 30, place_id="way/1")])

    assert find_store_names(engine) == ["New"]


def test_shared_store_remains_when_one_of_its_regions_drops_it(engine):
    shared_store = build_store("Shared")
    replace_region(engine, "country", [shared_store])
    replace_region(engine, "city", [shared_store])

    replace_region(engine, "city", [build_store("Elsewhere", distance_m=5000)])

    assert find_store_names(engine) == ["Shared"]


def test_store_repeated_in_one_extract_appears_once(engine):
    store = build_store("Repeated")

    replace_region(engine, "region", [store, store])

    assert find_store_names(engine) == ["Repeated"]


def test_lookups_see_only_the_old_stores_during_an_import(engine):
    replace_region(engine, "region", [build_store("Old")])
    observations = []

    def observe_after_one_batch():
        yield from build_batch("New")
        observations.append((count_store_rows(engine), find_store_names(engine)))

    import_batch_by_batch(engine, observe_after_one_batch())

    assert observations == [(BATCH_SIZE + 1, ["Old"])]


def test_other_writers_proceed_during_an_import(engine):
    def write_after_one_batch():
        yield from build_batch("Long")
        replace_region(engine, "other", [build_store("Short", ["bank"])])

    import_batch_by_batch(engine, write_after_one_batch())

    assert set(find_store_names(engine)) == {"Long", "Short"}


@pytest.mark.parametrize("error", [StoreImportError("truncated"), KeyboardInterrupt()], ids=repr)
def test_import_that_fails_halfway_leaves_only_the_old_stores(engine, error):
    replace_region(engine, "region", [build_store("Old")])

    with pytest.raises(type(error)):
        import_batch_by_batch(engine, fail_after_one_batch(error))

    assert (find_store_names(engine), count_store_rows(engine)) == (["Old"], 1)


def test_import_that_is_killed_halfway_leaves_the_old_stores(engine, database_url):
    replace_region(engine, "region", [build_store("Old")])

    kill_import_after_one_batch(database_url)

    assert (find_store_names(engine), count_store_rows(engine)) == (["Old"], BATCH_SIZE + 1)


def test_next_import_deletes_the_rows_of_a_killed_one(engine, database_url):
    kill_import_after_one_batch(database_url)
    orphaned_row_count = count_store_rows(engine)

    replace_region(engine, "region", [build_store("New")])

    assert (orphaned_row_count, count_store_rows(engine)) == (BATCH_SIZE, 1)


def test_import_without_stores_is_refused(engine):
    replace_region(engine, "region", [build_store("Old")])

    with pytest.raises(StoreImportError, match="no stores"):
        replace_region(engine, "region", [])

    assert find_store_names(engine) == ["Old"]


@pytest.mark.parametrize("remaining_count", [0, 1], ids=["at-activation", "while-writing"])
def test_import_overtaken_by_a_newer_one_of_its_region_is_refused(engine, remaining_count):
    def overtake_after_one_batch():
        yield from build_batch("Older")
        replace_region(engine, "region", [build_store("Newer")])
        yield from [build_store("Older")] * remaining_count

    with pytest.raises(StoreImportError, match="newer import"):
        import_batch_by_batch(engine, overtake_after_one_batch())

    assert (find_store_names(engine), count_store_rows(engine)) == (["Newer"], 1)
