import pytest
from sqlalchemy import select, text

from hereabouts_server.database import metadata
from tests.sync.device import create_record

pytestmark = pytest.mark.anyio

CLIENT_ADDRESS = "203.0.113.9"


async def test_database_holds_no_token(device, engine):
    await device.push(create_record())

    with engine.connect() as connection:
        rows = [
            row for table in metadata.sorted_tables for row in connection.execute(select(table))
        ]

    dump = " ".join(
        value.hex() if isinstance(value, bytes) else str(value) for row in rows for value in row
    )
    assert "device-a" in dump
    assert device.token not in dump


@pytest.mark.sqlite
async def test_database_files_hold_no_token_or_address(device, tmp_path):
    await device.push(create_record())

    content = b"".join(path.read_bytes() for path in tmp_path.glob("test.db*"))

    assert b"device-a" in content
    for secret in (device.token.encode(), bytes.fromhex(device.token), b"127.0.0.1"):
        assert secret not in content


async def test_log_holds_no_token_record_or_address(start_server, connect_device, engine):
    server = start_server()
    device = await connect_device(server.url)
    device.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    record = create_record()

    async with device.open_stream():
        await device.push(record)
    await device.pull()
    await device.send_push([{**record, "isDeleted": "invalid"}])
    with engine.begin() as connection:
        connection.execute(text("DROP TABLE sync_records"))
    await device.send_push([record])
    server.stop()

    log = server.read_log()
    assert "sync_records" in log, "the database error was not logged"
    for secret in (device.token, record["id"], record["payload"], CLIENT_ADDRESS):
        assert secret not in log
