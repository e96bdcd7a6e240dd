"""Merges pushed records into a list."""

import time
from collections.abc import Callable, Sequence
from enum import Enum, auto
from functools import cache

from sqlalchemy import Connection, Insert, Table, bindparam, select, update
from sqlalchemy.dialects import postgresql, sqlite

from hereabouts_server.sync.cursor import create_generation
from hereabouts_server.sync.merge import select_winners
from hereabouts_server.sync.models import sync_lists, sync_records
from hereabouts_server.sync.notifier import notify_other_processes
from hereabouts_server.sync.schemas import SyncRecord

MAX_LIST_RECORDS = 10_000

# The list stays locked until the commit. Sequence numbers therefore become visible in ascending
# order, and a pull cannot pass one that is still uncommitted.
LOCK_LIST = (
    select(*sync_lists.c["id", "last_sequence", "record_count"])
    .where(sync_lists.c.token_hash == bindparam("token_hash"))
    .with_for_update()
)
SELECT_VERSIONS = select(*sync_records.c["id", "updated_at", "device_id", "is_deleted"]).where(
    sync_records.c.list_id == bindparam("list_id"),
    sync_records.c.id.in_(bindparam("record_ids", expanding=True)),
)
UPDATE_LIST = update(sync_lists).where(sync_lists.c.id == bindparam("list_id"))


class PushOutcome(Enum):
    CHANGED = auto()
    UNCHANGED = auto()
    LIST_FULL = auto()
    NEW_LIST_REFUSED = auto()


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
    connection: Connection,
    token_hash: bytes,
    records: Sequence[SyncRecord],
    may_create_list: Callable[[], bool],
) -> PushOutcome:
    """Write the `records` that win the merge. Only the outcome CHANGED writes anything."""
    sync_list = connection.execute(LOCK_LIST, {"token_hash": token_hash}).first()
    if sync_list is None:
        if not may_create_list():
            return PushOutcome.NEW_LIST_REFUSED
        create_list(connection, token_hash)
        sync_list = connection.execute(LOCK_LIST, {"token_hash": token_hash}).one()
    list_id, last_sequence, record_count = sync_list

    record_ids = list({record.id for record in records})
    existing = connection.execute(
        SELECT_VERSIONS, {"list_id": list_id, "record_ids": record_ids}
    ).all()
    winners = select_winners(existing, records)
    if not winners:
        return PushOutcome.UNCHANGED
    record_count += len(record_ids) - len(existing)
    if record_count > MAX_LIST_RECORDS:
        return PushOutcome.LIST_FULL

    received_at = int(time.time())
    rows = [
        {
            **record.model_dump(),
            "list_id": list_id,
            "sequence": sequence,
            "tombstone_received_at": received_at if record.is_deleted else None,
        }
        for sequence, record in enumerate(winners, last_sequence + 1)
    ]
    connection.execute(build_record_upsert(connection.dialect.name), rows)
    connection.execute(
        UPDATE_LIST,
        {
            "list_id": list_id,
            "last_sequence": last_sequence + len(winners),
            "record_count": record_count,
        },
    )
    notify_other_processes(connection, token_hash)
    return PushOutcome.CHANGED
