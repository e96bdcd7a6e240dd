"""Runs write transactions on worker threads, in order of arrival."""

import asyncio
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

from sqlalchemy import Engine, exc

from hereabouts_server.database import DATABASE_TIMEOUT_SECONDS, POOL_SIZE

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class WriteQueue:
    def __init__(self, engine: Engine) -> None:
        # SQLite has one writer, and makes the others sleep and retry in no particular order.
        # On PostgreSQL, half of the pool is left to reads.
        thread_count = 1 if engine.dialect.name == "sqlite" else POOL_SIZE // 2
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="write")

    async def run(self, write: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
        """Call `write`, unless its turn comes so late that the client is about to time out."""
        deadline = time.monotonic() + DATABASE_TIMEOUT_SECONDS

        def write_before_deadline() -> Result:
            if time.monotonic() > deadline:
                raise exc.TimeoutError(f"write queued for over {DATABASE_TIMEOUT_SECONDS} s")
            return write(*arguments)

        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, write_before_deadline)

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
