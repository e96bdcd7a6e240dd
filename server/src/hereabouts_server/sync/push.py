"""Merges pushed records into a list, in one transaction."""

import time
from collections.abc import Callable, Sequence
from functools import cache

from sqlalchemy import Connection, Engine, Insert, Table, bindparam, select, update
from sqlalchemy.dialects import postgresql, sqlite

from hereabouts_server.sync.cursor import create_generation
from hereabouts_server.sync.merge import select_winners
from hereabouts_server.sync.models import sync_lists, sync_records
from hereabouts_server.sync.notifier import notify_other_processes
from hereabouts_server.sync.schemas import SyncRecord

MAX_LIST_RECORDS = 10_000

# Takes the list's write lock until the commit. Sequence numbers therefore become visible in
# ascending order, and a pull cannot pass one that is still uncommitted.
RESERVE_SEQUENCES = (
    update(sync_lists)
    .where(sync_lists.c.token_hash == bindparam("list_token_hash"))
    .values(last_sequence=sync_lists.c.last_sequence + bindparam("reserved_count"))
    .returning(*sync_lists.c["id", "last_sequence", "record_count"])
)
SELECT_VERSIONS = select(*sync_records.c["id", "updated_at", "device_id", "is_deleted"]).where(
    sync_records.c.list_id == bindparam("list_id"),
    sync_records.c.id.in_(bindparam("record_ids", expanding=True)),
)
UPDATE_LIST = update(sync_lists).where(sync_lists.c.id == bindparam("list_id"))


class ListFullError(Exception):
    """The push would take the list past MAX_LIST_RECORDS."""


def build_insert(dialect_name: str, table: Table) -> sqlite.Insert | postgresql.Insert:
    """Return an INSERT that supports ON CONFLICT, which SQLAlchemy defines for each dialect."""
    return sqlite.insert(table) if dialect_name == "sqlite" else postgresql.insert(table)


@cache
def build_record_upsert(dialect_name: str) -> Insert:
    statement = build_insert(dialect_name, sync_records)
    return statement.on_conflict_do_update(
        index_elements=sync_records.primary_key,
        set_={
            column: statement.excluded[column.name]
            for column in sync_records.c
            if not column.primary_key
        },
    )


def create_list(connection: Connection, token_hash: bytes) -> None:
    """Insert an empty list, unless a concurrent push has just done so."""
    statement = build_insert(connection.dialect.name, sync_lists).on_conflict_do_nothing()
    connection.execute(
        statement,
        {
            "token_hash": token_hash,
            "generation": create_generation(),
            "last_sequence": 0,
            "purge_watermark": 0,
            "record_count": 0,
        },
    )


def merge_records(
    engine: Engine,
    token_hash: bytes,
    records: Sequence[SyncRecord],
    authorize_new_list: Callable[[], None],
) -> bool:
    """Commit the `records` that win the merge, and return whether there was any.

    `authorize_new_list` is called before a list is created, and refuses by raising.
    """
    with engine.connect() as connection:
        reservation = {"list_token_hash": token_hash, "reserved_count": len(records)}
        sync_list = connection.execute(RESERVE_SEQUENCES, reservation).first()
        if sync_list is None:
            authorize_new_list()
            create_list(connection, token_hash)
            sync_list = connection.execute(RESERVE_SEQUENCES, reservation).one()

        record_ids = list({record.id for record in records})
        existing = connection.execute(
            SELECT_VERSIONS, {"list_id": sync_list.id, "record_ids": record_ids}
        ).all()
        winners = select_winners(existing, records)
        if not winners:
            return False

        record_count = sync_list.record_count + len(record_ids) - len(existing)
        if record_count > MAX_LIST_RECORDS:
            raise ListFullError
        if record_count != sync_list.record_count:
            connection.execute(UPDATE_LIST, {"list_id": sync_list.id, "record_count": record_count})

        first_sequence = sync_list.last_sequence - len(winners) + 1
        received_at = int(time.time())
        connection.execute(
            build_record_upsert(engine.dialect.name),
            [
                {
                    **record.model_dump(),
                    "list_id": sync_list.id,
                    "sequence": sequence,
                    "tombstone_received_at": received_at if record.is_deleted else None,
                }
                for sequence, record in enumerate(winners, first_sequence)
            ],
        )
        notify_other_processes(connection, token_hash)
        connection.commit()
    return True
