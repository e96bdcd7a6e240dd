import json
from pathlib import Path

import anyio
import pytest

from tests.sync.device import EARLIER, LATER, create_record, create_records

pytestmark = pytest.mark.anyio

MERGE_VECTORS = json.loads((Path(__file__).parents[3] / "fixtures/merge-vectors.json").read_text())


@pytest.mark.parametrize("vector", MERGE_VECTORS, ids=lambda vector: vector["description"])
async def test_merge_keeps_the_winner_of_the_shared_vector(device, vector):
    existing = create_record(**vector["existing"], payload="b2xk")
    incoming = create_record(**vector["incoming"], payload="bmV3", id=existing["id"])

    await device.push(existing)
    await device.push(incoming)

    expected = {"existing": existing, "incoming": incoming}[vector["winner"]]
    assert await device.pull_records() == [expected]


async def test_push_replies_with_no_content(device):
    response = await device.send_push([create_record()])

    assert (response.status_code, response.content) == (204, b"")


async def test_associated_data_is_returned_exactly_as_pushed(device):
    record = create_record(
        id="ABCDEF00-0000-4000-8000-000000000000",
        updatedAt="2026-03-01T14:00:00.000+02:00",
        deviceId=" O'Brien's \"phone\"; -- %s ",
    )

    await device.push(record)

    assert await device.pull_records() == [record]


async def test_repeated_push_does_not_move_the_cursor(device):
    record = create_record()
    await device.push(record)
    cursor = await device.pull_cursor()

    await device.push(record)

    assert await device.pull_cursor() == cursor


async def test_losing_record_does_not_block_the_rest_of_its_push(device):
    existing, added = create_records(2)
    await device.push(existing)

    await device.push({**existing, "updatedAt": EARLIER}, added)

    assert await device.pull_records() == [existing, added]


async def test_duplicate_ids_in_one_push_are_merged(device):
    record = create_record()
    latest = {**record, "updatedAt": LATER}

    await device.push(record, latest, {**record, "updatedAt": EARLIER})

    assert await device.pull_records() == [latest]


async def test_empty_push_creates_no_list(device):
    response = await device.send_push([])

    assert response.status_code == 204
    assert await device.pull_cursor() is None


async def test_concurrent_first_pushes_share_one_list(device):
    records = create_records(10)

    async with anyio.create_task_group() as tasks:
        for record in records:
            tasks.start_soon(device.push, record)

    stored = await device.pull_records()
    assert {record["id"] for record in stored} == {record["id"] for record in records}


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"id": "not-a-uuid"},
        {"id": "00000000-0000-4000-8000-000000000000\n"},
        {"updatedAt": "2026-03-01T12:00:00.000"},
        {"updatedAt": "2026-02-30T12:00:00.000Z"},
        {"updatedAt": "0000-01-01T00:00:00.000Z"},
        {"updatedAt": "+275760-09-13T00:00:00.000Z"},
        {"updatedAt": float("nan")},
        {"deviceId": ""},
        {"deviceId": "x" * 65},
        {"deviceId": "nul\0"},
        {"deviceId": "téléphone"},
        {"deviceId": "\ud800"},
        {"isDeleted": "yes"},
        {"payload": "not base64"},
        {"payload": None},
    ],
    ids=ascii,
)
async def test_invalid_record_rejects_the_whole_push_and_names_its_field(device, invalid_fields):
    response = await device.client.post(
        "/sync/push",
        content=json.dumps({"records": [create_record(), create_record(**invalid_fields)]}),
        headers={**device.headers, "Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", "records", 1, *invalid_fields]
    assert await device.pull_records() == []


async def test_extreme_dates_are_merged(device):
    earliest = create_record(updatedAt="0001-01-01T00:00:00.000+23:59")
    latest = {**earliest, "updatedAt": "9999-12-31T23:59:59.999-23:59"}

    await device.push(earliest)
    await device.push(latest)

    assert await device.pull_records() == [latest]
