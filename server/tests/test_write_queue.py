import asyncio
import threading

import pytest
from sqlalchemy import exc, select

from hereabouts_server.sync.models import sync_lists
from hereabouts_server.sync.push import create_list
from hereabouts_server.write_queue import WriteQueue

pytestmark = pytest.mark.anyio


@pytest.fixture
def write_queue(engine):
    write_queue = WriteQueue(engine)
    yield write_queue
    write_queue.close()


def read_token_hashes(engine):
    with engine.connect() as connection:
        return set(connection.scalars(select(sync_lists.c.token_hash)))


def create_list_and_fail(connection):
    create_list(connection, b"failed")
    raise RuntimeError("write failed")


async def run_in_one_batch(write_queue, *writes):
    """Queue `writes` while SQLite's writer thread is busy, and return their results or errors."""
    has_started, may_finish = threading.Event(), threading.Event()

    def block_writer(_connection):
        has_started.set()
        may_finish.wait()

    blocker = asyncio.create_task(write_queue.run(block_writer))
    await asyncio.to_thread(has_started.wait)
    results = asyncio.gather(*map(write_queue.run, writes), return_exceptions=True)
    asyncio.get_running_loop().call_soon(may_finish.set)
    await blocker
    return await results


async def test_each_write_gets_its_own_result(write_queue):
    results = await run_in_one_batch(write_queue, lambda _: "first", lambda _: "second")

    assert results == ["first", "second"]


async def test_failed_write_is_rolled_back(write_queue, engine):
    with pytest.raises(RuntimeError, match="write failed"):
        await write_queue.run(create_list_and_fail)

    assert read_token_hashes(engine) == set()


async def test_write_queued_past_the_timeout_is_dropped(engine):
    write_queue = WriteQueue(engine, timeout_seconds=-1)

    with pytest.raises(exc.TimeoutError):
        await write_queue.run(lambda connection: create_list(connection, b"late"))

    assert read_token_hashes(engine) == set()


@pytest.mark.sqlite
async def test_write_rolled_back_with_its_batch_is_not_acknowledged(write_queue, engine):
    results = await run_in_one_batch(
        write_queue, lambda connection: create_list(connection, b"valid"), create_list_and_fail
    )

    assert [type(result) for result in results] == [RuntimeError, RuntimeError]
    assert read_token_hashes(engine) == set()
