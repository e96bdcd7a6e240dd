import httpx
import pytest
from fastapi import Request

from hereabouts_server.rate_limits import RateLimiter
from tests.sync.device import Device, create_record

pytestmark = pytest.mark.anyio

PLACES_PATH = "/places?lat=0&lon=0&r=100"


def create_request(host):
    return Request({"type": "http", "client": (host, 0)})


def send_forwarded_lookups(server, forwarded_for_values):
    """Look up stores once for each X-Forwarded-For value, and return the status codes."""
    with httpx.Client(base_url=server.url, trust_env=False) as client:
        return [
            client.get(PLACES_PATH, headers={"X-Forwarded-For": value}).status_code
            for value in forwarded_for_values
        ]


@pytest.mark.parametrize(
    ("setting", "path"), [("rate_limit_places", PLACES_PATH), ("rate_limit_sync", "/sync/pull")]
)
async def test_request_over_the_limit_gets_429_with_retry_after(create_client, setting, path):
    device = Device(await create_client(**{setting: "2/minute"}))

    responses = [await device.client.get(path, headers=device.headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 60


async def test_store_lookups_do_not_use_up_the_sync_limit(create_client):
    device = Device(await create_client(rate_limit_places="1/minute", rate_limit_sync="1/minute"))
    await device.client.get(PLACES_PATH)

    assert (await device.send_pull()).status_code == 200


async def test_new_list_over_the_limit_is_not_created(create_client):
    client = await create_client(rate_limit_new_lists="1/hour")
    await Device(client).push(create_record())
    device = Device(client)

    response = await device.send_push([create_record()])

    assert response.status_code == 429
    assert 60 < int(response.headers["Retry-After"]) <= 3600
    assert await device.pull_cursor() is None


async def test_existing_list_is_exempt_from_the_new_list_limit(create_client):
    device = Device(await create_client(rate_limit_new_lists="1/hour"))
    await device.push(create_record())

    assert (await device.send_push([create_record()])).status_code == 204


def test_client_is_admitted_again_after_retry_after():
    now = 0
    limiter = RateLimiter("1/minute", "requests", clock=lambda: now)
    request = create_request("192.0.2.1")
    limiter.count_request(request)
    now = 20.5
    assert not limiter.count_request(request)

    now += int(limiter.build_error().headers["Retry-After"])

    assert limiter.count_request(request)


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(first_host, second_host, is_same_client):
    limiter = RateLimiter("1/minute", "requests")
    limiter.count_request(create_request(first_host))

    is_admitted = limiter.count_request(create_request(second_host))

    assert is_admitted is not is_same_client


def test_client_behind_a_trusted_proxy_is_the_address_that_the_proxy_appended(start_server):
    server = start_server(RATE_LIMIT_PLACES="1/minute")

    status_codes = send_forwarded_lookups(
        server, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]
    )

    assert status_codes == [200, 200, 429]


def test_forwarded_address_from_an_untrusted_peer_is_ignored(start_server):
    server = start_server(RATE_LIMIT_PLACES="1/minute", TRUSTED_PROXIES="198.51.100.1")

    assert send_forwarded_lookups(server, ["192.0.2.1", "192.0.2.2"]) == [200, 429]
