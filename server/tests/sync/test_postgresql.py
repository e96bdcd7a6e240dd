import anyio
import pytest
from sqlalchemy import make_url

from tests.sync.device import Device, create_record
from tests.sync.tcp_relay import TcpRelay

pytestmark = [pytest.mark.anyio, pytest.mark.postgresql]


@pytest.fixture
async def relay(database_url):
    url = make_url(database_url)
    relay = TcpRelay(url.host, url.port or 5432)
    await relay.start()
    yield relay
    relay.stop()


@pytest.fixture
def relayed_url(database_url, relay):
    url = make_url(database_url).set(host="127.0.0.1", port=relay.port)
    return url.render_as_string(hide_password=False)


async def test_push_reaches_a_stream_of_another_process(start_server, connect_device, device):
    remote_device = await connect_device(start_server().url, device.token)

    async with remote_device.open_stream() as stream:
        await device.push(create_record())

        assert await stream.read_event() == "changed"


async def test_stream_catches_up_and_stays_live_after_a_database_outage(
    start_server, connect_device, device, relay, relayed_url
):
    # In a thread, because the starting server needs the relay, which runs on this event loop.
    server = await anyio.to_thread.run_sync(lambda: start_server(DATABASE_URL=relayed_url))
    remote_device = await connect_device(server.url, device.token)

    async with remote_device.open_stream() as stream:
        relay.stop()
        await device.push(create_record())
        await relay.start()
        event_for_missed_push = await stream.read_event()
        await device.push(create_record())
        event_for_next_push = await stream.read_event()

    assert (event_for_missed_push, event_for_next_push) == ("changed", "changed")


async def test_unreachable_database_gives_503_and_then_recovers(relay, relayed_url, create_client):
    device = Device(await create_client(database_url=relayed_url))

    async def send_requests():
        responses = [
            await device.send_push([create_record()]),
            await device.send_pull(),
            await device.client.get("/places?lat=0&lon=0&r=100"),
        ]
        return [response.status_code for response in responses]

    await send_requests()
    relay.stop()
    status_codes_during_outage = await send_requests()
    await relay.start()

    assert status_codes_during_outage == [503, 503, 503]
    assert await send_requests() == [204, 200, 200]
