"""Runs writes on worker threads, in order of arrival, and commits them in groups on SQLite."""

import asyncio
import threading
import time
from collections import deque
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any, NamedTuple, TypeVar

from sqlalchemy import Connection, Engine, exc

from hereabouts_server.database import DATABASE_TIMEOUT_SECONDS, POOL_SIZE, begin_write

MAX_SQLITE_BATCH_SIZE = 50

Result = TypeVar("Result")


class QueuedWrite(NamedTuple):
    write: Callable[[Connection], Any]
    future: Future[Any]
    deadline: float


class WriteQueue:
    """SQLite has one writer, so one thread runs all waiting writes and syncs the disk once.

    PostgreSQL locks rows, so writes run in parallel transactions on half of the pool.
    """

    def __init__(self, engine: Engine, timeout_seconds: float = DATABASE_TIMEOUT_SECONDS) -> None:
        is_sqlite = engine.dialect.name == "sqlite"
        self._engine = engine
        self._timeout_seconds = timeout_seconds
        self._batch_size = MAX_SQLITE_BATCH_SIZE if is_sqlite else 1
        self._executor = ThreadPoolExecutor(1 if is_sqlite else POOL_SIZE // 2, "write")
        self._waiting: deque[QueuedWrite] = deque()
        self._batch_lock = threading.Lock()

    async def run(self, write: Callable[[Connection], Result]) -> Result:
        """Return the result of `write` after its commit.

        An exception rolls back the whole batch, so `write` reports a refusal in its result.
        A write that waits past the timeout is dropped, so a locked database builds no backlog.
        """
        future: Future[Result] = Future()
        self._waiting.append(QueuedWrite(write, future, time.monotonic() + self._timeout_seconds))
        self._executor.submit(self._commit_batch)
        return await asyncio.wrap_future(future)

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)

    def _take_batch(self) -> list[QueuedWrite]:
        batch: list[QueuedWrite] = []
        while self._waiting and len(batch) < self._batch_size:
            queued = self._waiting.popleft()
            if not queued.future.set_running_or_notify_cancel():
                continue
            if time.monotonic() > queued.deadline:
                message = f"write queued for over {self._timeout_seconds} s"
                queued.future.set_exception(exc.TimeoutError(message))
            else:
                batch.append(queued)
        return batch

    def _commit_batch(self) -> None:
        with self._batch_lock:
            batch = self._take_batch()
        if not batch:
            return
        try:
            with begin_write(self._engine) as connection:
                results = [queued.write(connection) for queued in batch]
        except Exception as error:
            for queued in batch:
                queued.future.set_exception(error)
        else:
            for queued, result in zip(batch, results, strict=True):
                queued.future.set_result(result)
