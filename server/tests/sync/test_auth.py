import pytest

from tests.sync.device import LATER, Device, create_record

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/sync/push"), ("GET", "/sync/pull"), ("GET", "/sync/stream")]
)
async def test_request_without_a_token_is_unauthorized(client, method, path):
    response = await client.request(method, path)

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


@pytest.mark.parametrize(
    "authorization",
    [
        "Bearer",
        f"Bearer {'a' * 63}",
        f"Bearer {'a' * 65}",
        f"Bearer {'g' * 64}",
        f"Basic {'a' * 64}",
    ],
)
async def test_malformed_token_is_unauthorized(client, authorization):
    response = await client.get("/sync/pull", headers={"Authorization": authorization})

    assert response.status_code == 401


async def test_token_is_case_insensitive(device):
    record = create_record()
    await device.push(record)

    assert await Device(device.client, device.token.upper()).pull_records() == [record]


async def test_token_never_reads_another_list(device):
    other_device = Device(device.client)
    own_record = create_record()
    await device.push(own_record)
    await other_device.push(create_record())

    page = await device.pull(await other_device.pull_cursor())

    assert page["records"] == [own_record]


async def test_token_never_overwrites_a_record_of_another_list(device):
    record = create_record()
    await device.push(record)

    await Device(device.client).push({**record, "updatedAt": LATER, "isDeleted": True})

    assert await device.pull_records() == [record]
