"""The tombstone purge, and the generation reset that follows a restore."""

from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import Connection, Engine, delete, select, update

from hereabouts_server.sync.cursor import create_generation
from hereabouts_server.sync.models import sync_lists, sync_records
from hereabouts_server.write_queue import WriteQueue

TOMBSTONE_RETENTION = timedelta(days=30)


def find_lists_to_purge(connection: Connection, cutoff: int) -> set[int]:
    is_expired = sync_records.c.tombstone_received_at <= cutoff
    return set(connection.scalars(select(sync_records.c.list_id).where(is_expired)))


def purge_list(connection: Connection, list_id: int, cutoff: int) -> None:
    """Delete the list's tombstones that were received up to `cutoff`, in Unix seconds."""
    # The list is locked before its records, as in a push.
    watermark = connection.execute(
        select(sync_lists.c.purge_watermark).where(sync_lists.c.id == list_id).with_for_update()
    ).scalar_one()
    purged_sequences = connection.scalars(
        delete(sync_records)
        .where(sync_records.c.list_id == list_id, sync_records.c.tombstone_received_at <= cutoff)
        .returning(sync_records.c.sequence)
    ).all()
    connection.execute(
        update(sync_lists)
        .where(sync_lists.c.id == list_id)
        .values(
            purge_watermark=max([watermark, *purged_sequences]),
            record_count=sync_lists.c.record_count - len(purged_sequences),
        )
    )


async def purge_tombstones(write_queue: WriteQueue, now: datetime) -> None:
    """Purge one list at a time, between pushes. Several processes may run this at once."""
    cutoff = int((now - TOMBSTONE_RETENTION).timestamp())
    for list_id in await write_queue.run(partial(find_lists_to_purge, cutoff=cutoff)):
        await write_queue.run(partial(purge_list, list_id=list_id, cutoff=cutoff))


def replace_generations(engine: Engine) -> int:
    """Invalidate every cursor, so that each device uploads its records. Return the list count."""
    # A generation is only compared with the same list's cursors, so the lists can share one.
    with engine.begin() as connection:
        return connection.execute(
            update(sync_lists).values(generation=create_generation())
        ).rowcount
