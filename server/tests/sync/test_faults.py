import socket
import time
from contextlib import AsyncExitStack, contextmanager, suppress

import anyio
import httpx
import pytest
from sqlalchemy import select

from hereabouts_server.database import begin_write
from hereabouts_server.sync.models import sync_lists
from tests.sync.device import Device, create_record, create_records

pytestmark = pytest.mark.anyio


@contextmanager
def lock_lists(engine):
    with begin_write(engine) as connection:
        connection.execute(select(sync_lists).with_for_update())
        yield


@contextmanager
def send_without_reading(server, device, request_count):
    """Pipeline pulls on one connection, and read only the first byte of the replies."""
    url = httpx.URL(server.url)
    request = (
        f"GET /sync/pull HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {device.token}\r\n\r\n"
    )
    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(request.encode() * request_count)
        connection.recv(1)
        yield


async def test_kill_during_pushes_loses_no_acknowledged_record(start_server, connect_device):
    server = start_server()
    device = await connect_device(server.url)
    acknowledged_ids = set()

    async def push_until_killed():
        with suppress(httpx.TransportError):
            while True:
                records = create_records(5)
                await device.push(*records)
                acknowledged_ids.update(record["id"] for record in records)
                if len(acknowledged_ids) >= 500:
                    server.kill()

    async with anyio.create_task_group() as tasks:
        for _ in range(10):
            tasks.start_soon(push_until_killed)

    restarted_device = await connect_device(start_server().url, device.token)
    stored_ids = {record["id"] for record in await restarted_device.pull_records()}
    assert len(acknowledged_ids) >= 500
    assert acknowledged_ids <= stored_ids
    assert len(stored_ids) % 5 == 0, "a push was stored in part"


async def test_locked_database_gives_503_and_then_recovers(device, engine):
    await device.push(create_record())

    with lock_lists(engine):
        response = await device.send_push([create_record()])

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")
    assert (await device.send_push([create_record()])).status_code == 204


async def test_pull_is_served_while_a_writer_holds_the_lock(device, engine):
    record = create_record()
    await device.push(record)

    with lock_lists(engine):
        assert await device.pull_records() == [record]


async def test_shutdown_with_open_streams_takes_under_5_seconds(start_server, connect_device):
    server = start_server()
    client = (await connect_device(server.url)).client

    async with AsyncExitStack() as stack:
        streams = [await stack.enter_async_context(Device(client).open_stream()) for _ in range(50)]
        start = time.monotonic()
        server.stop()

        assert time.monotonic() - start < 5
        assert {await stream.read_event() for stream in streams} == {None}
    assert "Traceback" not in server.read_log()


async def test_client_that_stops_reading_costs_bounded_memory(start_server, connect_device):
    server = start_server()
    device = await connect_device(server.url)
    await device.push(*create_records(500, payload="A" * 4096))
    initial_bytes = server.read_resident_bytes()

    # 100 pages of 2 MB. The reading device's pulls give the server time to buffer them.
    with send_without_reading(server, device, request_count=100):
        for _ in range(100):
            await device.send_pull()

        assert server.read_resident_bytes() - initial_bytes < 80_000_000
