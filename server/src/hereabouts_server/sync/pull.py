"""Reads one page of a list's changes."""

from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Engine, Row, bindparam, select

from hereabouts_server.sync.cursor import Cursor, choose_resync_mode
from hereabouts_server.sync.models import sync_lists, sync_records
from hereabouts_server.sync.schemas import ResyncMode

PAGE_SIZE = 500

PageRow = Row[*tuple[Any, ...]]

# One statement, so that the list's head and its records come from one snapshot. A list with no
# record after the sequence number gives one row, whose record columns are NULL.
SELECT_PAGE = (
    select(
        *sync_records.c["id", "updated_at", "device_id", "is_deleted", "payload", "sequence"],
        *sync_lists.c["generation", "last_sequence", "purge_watermark"],
    )
    .outerjoin_from(
        sync_lists,
        sync_records,
        (sync_records.c.list_id == sync_lists.c.id)
        & (sync_records.c.sequence > bindparam("after_sequence")),
    )
    .where(sync_lists.c.token_hash == bindparam("token_hash"))
    .order_by(sync_records.c.sequence)
    .limit(PAGE_SIZE + 1)
)


def read_rows(engine: Engine, token_hash: bytes, after_sequence: int) -> Sequence[PageRow]:
    with engine.connect() as connection:
        parameters = {"token_hash": token_hash, "after_sequence": after_sequence}
        return connection.execute(SELECT_PAGE, parameters).all()


def get_head(row: PageRow) -> Cursor:
    return Cursor(row.generation, row.last_sequence, row.purge_watermark)


def encode_page(rows: Sequence[PageRow], resync_mode: ResyncMode) -> bytes:
    """Return the JSON of a PullResponse. Records were validated when pushed, and are not again."""
    record_rows = rows[:PAGE_SIZE] if rows and rows[0].id else []
    has_more = len(rows) > PAGE_SIZE
    cursor = get_head(rows[0]) if rows else None
    if cursor and has_more:
        cursor = cursor._replace(sequence=record_rows[-1].sequence)
    return to_json(
        {
            "records": [
                {
                    "id": record_id,
                    "updatedAt": updated_at,
                    "deviceId": device_id,
                    "isDeleted": is_deleted,
                    "payload": payload,
                }
                for record_id, updated_at, device_id, is_deleted, payload, *_ in record_rows
            ],
            "cursor": cursor.serialize() if cursor else None,
            "hasMore": has_more,
            "resyncMode": resync_mode,
        }
    )


def read_page(engine: Engine, token_hash: bytes, since: str) -> bytes:
    """Return the changes after the cursor `since`, or the list's start if it cannot be resumed."""
    cursor = Cursor.parse(since)
    rows = read_rows(engine, token_hash, cursor.sequence)
    if not rows:
        return encode_page(rows, ResyncMode.UPLOAD)
    resync_mode = choose_resync_mode(cursor, get_head(rows[0])) if since else ResyncMode.NONE
    if resync_mode is not ResyncMode.NONE:
        rows = read_rows(engine, token_hash, 0)
    return encode_page(rows, resync_mode)
