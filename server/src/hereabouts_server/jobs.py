"""Background jobs."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from hereabouts_server.errors import DATABASE_UNAVAILABLE_ERRORS, summarize_database_error
from hereabouts_server.sync.maintenance import purge_tombstones
from hereabouts_server.write_queue import WriteQueue

logger = logging.getLogger(__name__)


async def run_purge(write_queue: WriteQueue) -> None:
    try:
        await purge_tombstones(write_queue, datetime.now(UTC))
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.warning("Purge postponed to the next run: %s", summarize_database_error(error))


@contextmanager
def schedule_jobs(write_queue: WriteQueue) -> Iterator[None]:
    """Purge tombstones now and every hour, on the running event loop."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_purge,
        "interval",
        args=[write_queue],
        hours=1,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
