"""Reads one page of a list's changes."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Engine, Row, bindparam, select

from hereabouts_server.sync.cursor import Cursor, choose_resync_mode
from hereabouts_server.sync.models import sync_lists, sync_records
from hereabouts_server.sync.schemas import PullResponse, ResyncMode, SyncRecord

PAGE_SIZE = 500

PageRow = Row[*tuple[Any, ...]]
RECORD_FIELDS = list(SyncRecord.model_fields)

# One statement, so that the list's head and its records come from one snapshot. A list with no
# record after the sequence number gives one row, whose record columns are NULL.
SELECT_PAGE = (
    select(
        *sync_records.c[*RECORD_FIELDS],
        sync_records.c.sequence,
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


def build_page(rows: Sequence[PageRow], resync_mode: ResyncMode) -> PullResponse:
    if not rows:
        return PullResponse(records=[], cursor=None, has_more=False, resync_mode=ResyncMode.UPLOAD)
    page_rows = rows[:PAGE_SIZE] if rows[0].id else []
    has_more = len(rows) > PAGE_SIZE
    cursor = get_head(rows[0])
    if has_more:
        cursor = cursor._replace(sequence=page_rows[-1].sequence)
    return PullResponse(
        records=[dict(zip(RECORD_FIELDS, row, strict=False)) for row in page_rows],
        cursor=cursor.serialize(),
        has_more=has_more,
        resync_mode=resync_mode,
    )


def read_page(engine: Engine, token_hash: bytes, since: str | None) -> PullResponse:
    """Return the changes after the cursor `since`, or the list's start if it cannot be resumed."""
    resync_mode = ResyncMode.NONE
    if since:
        cursor = Cursor.parse(since)
        rows = read_rows(engine, token_hash, cursor.sequence)
        resync_mode = choose_resync_mode(cursor, get_head(rows[0])) if rows else ResyncMode.UPLOAD
        if resync_mode is ResyncMode.NONE:
            return build_page(rows, resync_mode)
    return build_page(read_rows(engine, token_hash, 0), resync_mode)
