from contextlib import AsyncExitStack

import anyio
import pytest

from hereabouts_server.sync import router
from hereabouts_server.sync.notifier import ChangeNotifier
from hereabouts_server.sync.router import generate_events
from tests.sync.device import EARLIER, Device, create_record

pytestmark = pytest.mark.anyio

SILENCE_SECONDS = 0.3


async def request_stream(device):
    """Open a stream, close it at once, and return its response."""
    async with device.client.stream("GET", "/sync/stream", headers=device.headers) as response:
        return response


async def test_stream_pings_on_connecting(live_device):
    async with live_device.open_stream() as stream:
        assert stream.first_event == "ping"


async def test_idle_stream_repeats_its_ping(live_device, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.05)

    async with live_device.open_stream() as stream:
        assert await stream.read_event() == "ping"


async def test_stream_forbids_buffering_and_compression(live_device):
    async with live_device.open_stream() as stream:
        assert stream.headers["Content-Type"].startswith("text/event-stream")
        assert stream.headers["X-Accel-Buffering"] == "no"
        assert "no-transform" in stream.headers["Cache-Control"]


async def test_record_can_be_pulled_when_its_event_arrives(live_device):
    record = create_record()

    async with live_device.open_stream() as stream, anyio.create_task_group() as tasks:
        tasks.start_soon(live_device.push, record)

        assert await stream.read_event() == "changed"
        assert await live_device.pull_records() == [record]


async def test_push_to_another_list_sends_no_event(live_device):
    async with live_device.open_stream() as stream:
        await Device(live_device.client).push(create_record())

        with pytest.raises(TimeoutError):
            await stream.read_event(timeout_seconds=SILENCE_SECONDS)


async def test_push_that_changes_nothing_sends_no_event(live_device):
    record = create_record()
    await live_device.push(record)

    async with live_device.open_stream() as stream:
        await live_device.push({**record, "updatedAt": EARLIER})

        with pytest.raises(TimeoutError):
            await stream.read_event(timeout_seconds=SILENCE_SECONDS)


async def test_list_has_at_most_20_streams(live_device):
    async with AsyncExitStack() as stack:
        for _ in range(20):
            await stack.enter_async_context(live_device.open_stream())

        response = await request_stream(live_device)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "15")


async def test_closed_streams_do_not_count_towards_the_limit(live_device):
    responses = [await request_stream(live_device) for _ in range(30)]

    assert {response.status_code for response in responses} == {200}


async def test_changes_that_a_client_has_not_read_collapse_into_one_event():
    notifier = ChangeNotifier()
    event_names = []

    with notifier.subscribe(b"list") as change_flag:
        for _ in range(10_000):
            notifier.publish(b"list")
        with anyio.move_on_after(SILENCE_SECONDS):
            async for event in generate_events(change_flag):
                event_names.append(event.event)

    assert event_names == ["ping", "changed"]
