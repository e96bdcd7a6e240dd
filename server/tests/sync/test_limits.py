import pytest

from tests.sync.device import LATER, create_record, create_records

pytestmark = pytest.mark.anyio

MEBIBYTE = 1024 * 1024


@pytest.mark.parametrize(("record_count", "expected_status"), [(200, 204), (201, 422)])
async def test_push_holds_200_records(device, record_count, expected_status):
    response = await device.send_push(create_records(record_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("payload_length", "expected_status"), [(4096, 204), (4100, 422)])
async def test_payload_holds_4096_characters(device, payload_length, expected_status):
    response = await device.send_push([create_record(payload="A" * payload_length)])

    assert response.status_code == expected_status


async def test_largest_valid_push_fits_in_the_body_limit(device):
    response = await device.send_push(create_records(200, payload="A" * 4096, deviceId='"' * 64))

    assert response.status_code == 204


async def generate_chunks(body):
    for start in range(0, len(body), 65536):
        yield body[start : start + 65536]


@pytest.mark.parametrize("encode_body", [bytes, generate_chunks], ids=["sized", "chunked"])
@pytest.mark.parametrize(("body_size", "expected_status"), [(MEBIBYTE, 204), (MEBIBYTE + 1, 413)])
async def test_body_holds_one_mebibyte(device, encode_body, body_size, expected_status):
    response = await device.client.post(
        "/sync/push",
        content=encode_body(b'{"records": []}'.ljust(body_size)),
        headers={**device.headers, "Content-Type": "application/json"},
    )

    assert response.status_code == expected_status


async def test_push_past_10000_records_is_refused_whole(device):
    records = create_records(9_999)
    await device.push(*records)

    response = await device.send_push([{**records[0], "updatedAt": LATER}, *create_records(2)])

    assert response.status_code == 409
    assert await device.pull_records() == records


async def test_full_list_accepts_changes_to_existing_records(device):
    records = create_records(10_000)
    await device.push(*records)

    response = await device.send_push([{**records[0], "updatedAt": LATER}])

    assert response.status_code == 204
