"""Replaces the stores of a region without interrupting lookups or sync.

The stores are written in short transactions under a new import, which lookups ignore. One more
transaction activates it and retires the region's older imports, whose rows are then deleted.
"""

import time
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice

from sqlalchemy import Connection, Engine, delete, func, insert, select, text, update
from sqlalchemy.exc import IntegrityError

from hereabouts_server.database import begin_maintenance
from hereabouts_server.places.errors import StoreImportError
from hereabouts_server.places.geometry import compute_cell
from hereabouts_server.places.models import ImportStatus, store_imports, stores
from hereabouts_server.places.store import Store, StoreCategory

BATCH_SIZE = 1000
SORT_BUFFER_SIZE = 200_000

_SUPERSEDED_MESSAGE = "a newer import of the same region finished first."


def replace_region(
    engine: Engine,
    region: str,
    new_stores: Iterable[Store],
    sort_buffer_size: int = SORT_BUFFER_SIZE,
) -> Counter[StoreCategory]:
    """Make `new_stores` the stores of `region`, and return their count by main category.

    `sort_buffer_size` stores are held in memory at a time. If anything fails before the
    activation, the region keeps its stores.

    Raises:
        StoreImportError: `new_stores` is empty, or a newer import of `region` finished first.
    """
    import_id = _create_import(engine, region)
    try:
        batches = _split_into_batches(new_stores, sort_buffer_size)
        store_counts = _write_batches(engine, import_id, batches)
        if not store_counts:
            raise StoreImportError("the extract contains no stores.")
        _update_planner_statistics(engine)
        _activate_import(engine, region, import_id)
    finally:
        with engine.begin() as connection:
            _finish_loading(connection, import_id, ImportStatus.RETIRED)
        _delete_retired_imports(engine, region)
    return store_counts


def insert_stores(connection: Connection, import_id: int, new_stores: Iterable[Store]) -> None:
    """Insert one row for each category of each of `new_stores`."""
    rows = [
        {
            "import_id": import_id,
            "cell": compute_cell(store.box.lat, store.box.lon),
            "provider_place_id": store.provider_place_id,
            "name": store.name,
            "category": category.value,
            "category_rank": category_rank,
            **store.box._asdict(),
        }
        for store in new_stores
        for category_rank, category in enumerate(store.categories)
    ]
    connection.execute(insert(stores), rows)


def _create_import(engine: Engine, region: str) -> int:
    statement = insert(store_imports).values(region=region, status=ImportStatus.LOADING)
    with begin_maintenance(engine) as connection:
        import_id: int = connection.execute(statement.returning(store_imports.c.id)).scalar_one()
    return import_id


def _split_into_batches(
    new_stores: Iterable[Store], sort_buffer_size: int
) -> Iterator[list[Store]]:
    """Yield batches of neighbouring stores, which change few pages of the lookup index."""
    store_iterator = iter(new_stores)
    while buffer := list(islice(store_iterator, sort_buffer_size)):
        buffer.sort(key=lambda store: compute_cell(store.box.lat, store.box.lon))
        for start in range(0, len(buffer), BATCH_SIZE):
            yield buffer[start : start + BATCH_SIZE]


def _write_batches(
    engine: Engine, import_id: int, batches: Iterable[list[Store]]
) -> Counter[StoreCategory]:
    store_counts: Counter[StoreCategory] = Counter()
    for batch in batches:
        try:
            with _begin_batch(engine) as connection:
                insert_stores(connection, import_id, batch)
        except IntegrityError as error:
            # The foreign key fails once a newer import has deleted this one.
            raise StoreImportError(_SUPERSEDED_MESSAGE) from error
        store_counts.update(store.categories[0] for store in batch)
    return store_counts


def _update_planner_statistics(engine: Engine) -> None:
    """Run ANALYZE on PostgreSQL, which plans slow lookups until it has seen the new rows."""
    if engine.dialect.name == "postgresql":
        with engine.begin() as connection:
            connection.execute(text("ANALYZE (SKIP_LOCKED) stores"))


def _activate_import(engine: Engine, region: str, import_id: int) -> None:
    with begin_maintenance(engine) as connection:
        if not _finish_loading(connection, import_id, ImportStatus.ACTIVE):
            raise StoreImportError(_SUPERSEDED_MESSAGE)
        # This includes the imports that a killed process left in the loading status.
        connection.execute(
            update(store_imports)
            .where(store_imports.c.region == region, store_imports.c.id < import_id)
            .values(status=ImportStatus.RETIRED)
        )


def _finish_loading(connection: Connection, import_id: int, status: ImportStatus) -> bool:
    """Set `status` if the import is still loading, and return whether it was."""
    result = connection.execute(
        update(store_imports)
        .where(store_imports.c.id == import_id, store_imports.c.status == ImportStatus.LOADING)
        .values(status=status)
    )
    return result.rowcount == 1


def _delete_retired_imports(engine: Engine, region: str) -> None:
    query = select(store_imports.c.id).where(
        store_imports.c.region == region, store_imports.c.status == ImportStatus.RETIRED
    )
    with engine.connect() as connection:
        import_ids = connection.scalars(query).all()
    for import_id in import_ids:
        _delete_import(engine, import_id)


def _delete_import(engine: Engine, import_id: int) -> None:
    is_in_import = stores.c.import_id == import_id
    with engine.connect() as connection:
        first_id, last_id = connection.execute(
            select(func.min(stores.c.id), func.max(stores.c.id)).where(is_in_import)
        ).one()
    if first_id is not None:
        for start_id in range(first_id, last_id + 1, BATCH_SIZE):
            is_in_batch = stores.c.id.between(start_id, start_id + BATCH_SIZE - 1)
            with _begin_batch(engine) as connection:
                connection.execute(delete(stores).where(is_in_import, is_in_batch))
    with engine.begin() as connection:
        connection.execute(delete(store_imports).where(store_imports.c.id == import_id))


@contextmanager
def _begin_batch(engine: Engine) -> Iterator[Connection]:
    """Open a transaction. On SQLite, then leave the write lock free for as long as it took.

    SQLite's writers poll for the lock, so consecutive transactions would starve sync.
    """
    start_time = time.monotonic()
    with engine.begin() as connection:
        yield connection
    if engine.dialect.name == "sqlite":
        time.sleep(time.monotonic() - start_time)
