from datetime import UTC, datetime, timedelta

import anyio
import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from hereabouts_server.cli import cli
from hereabouts_server.sync.maintenance import purge_tombstones
from hereabouts_server.sync.models import sync_records
from hereabouts_server.write_queue import WriteQueue
from tests.sync.device import LATER, Device, create_record, create_records

pytestmark = pytest.mark.anyio


@pytest.fixture
def purge_after(engine):
    """Run the purge as a separate process would, `days` from now."""

    async def purge(days):
        write_queue = WriteQueue(engine)
        await purge_tombstones(write_queue, datetime.now(UTC) + timedelta(days=days))
        write_queue.close()

    return purge


async def test_purge_removes_only_tombstones_after_30_days(device, purge_after):
    live_record = create_record()
    await device.push(live_record, create_record(isDeleted=True))

    await purge_after(days=30)

    assert await device.pull_records() == [live_record]


async def test_retention_counts_from_receipt_not_from_updated_at(device, purge_after):
    tombstone = create_record(isDeleted=True, updatedAt="2001-01-01T00:00:00.000Z")
    await device.push(tombstone)

    await purge_after(days=29.9)

    assert await device.pull_records() == [tombstone]


async def test_restored_record_is_not_purged(device, purge_after):
    tombstone = create_record(isDeleted=True)
    restored = {**tombstone, "isDeleted": False, "updatedAt": LATER}
    await device.push(tombstone)
    await device.push(restored)

    await purge_after(days=31)

    assert await device.pull_records() == [restored]


async def test_cursor_before_a_purged_tombstone_replaces_the_list(device, purge_after):
    kept, deleted = create_records(2)
    await device.push(kept, deleted)
    cursor = await device.pull_cursor()
    await device.push({**deleted, "isDeleted": True, "updatedAt": LATER})
    await purge_after(days=31)

    page = await device.pull(cursor)

    assert (page["records"], page["resyncMode"]) == ([kept], "replace")


async def test_list_emptied_by_the_purge_still_replaces(device, purge_after):
    record = create_record()
    await device.push(record)
    cursor = await device.pull_cursor()
    await device.push({**record, "isDeleted": True, "updatedAt": LATER})
    await purge_after(days=31)

    page = await device.pull(cursor)

    assert (page["records"], page["resyncMode"]) == ([], "replace")


async def test_cursor_after_a_purged_tombstone_continues(device, purge_after):
    await device.push(create_record(), create_record(isDeleted=True))
    cursor = await device.pull_cursor()
    await purge_after(days=31)

    page = await device.pull(cursor)

    assert (page["records"], page["resyncMode"]) == ([], "none")


async def test_paging_below_the_purge_watermark_does_not_restart(device, purge_after):
    records = create_records(501)
    await device.push(*records, create_record(isDeleted=True))
    await purge_after(days=31)

    second_page = await device.pull(await device.pull_cursor())

    assert (second_page["records"], second_page["resyncMode"]) == (records[500:], "none")


async def test_purge_between_pages_restarts_the_pull(device, purge_after):
    records = create_records(502)
    await device.push(*records)
    first_page_cursor = await device.pull_cursor()
    await device.push({**records[0], "isDeleted": True, "updatedAt": LATER})
    await purge_after(days=31)

    page = await device.pull(first_page_cursor)

    assert (page["records"], page["resyncMode"]) == (records[1:501], "replace")


async def test_concurrent_purges_free_each_tombstone_once(device, purge_after):
    await device.push(*create_records(9_998), *create_records(2, isDeleted=True))

    async with anyio.create_task_group() as tasks:
        for _ in range(4):
            tasks.start_soon(purge_after, 31)

    responses = [await device.send_push([record]) for record in create_records(3)]
    assert [response.status_code for response in responses] == [204, 204, 409]


async def test_server_purges_on_start(device, engine, create_client):
    await device.push(create_record(isDeleted=True))
    with engine.begin() as connection:
        connection.execute(update(sync_records).values(tombstone_received_at=0))

    restarted_device = Device(await create_client(), device.token)

    with anyio.move_on_after(10):
        while await restarted_device.pull_records():
            pass
    assert await restarted_device.pull_records() == []


async def test_reset_generations_makes_devices_upload(device, database_url):
    record = create_record()
    await device.push(record)
    cursor = await device.pull_cursor()

    result = CliRunner().invoke(cli, ["reset-generations"], env={"DATABASE_URL": database_url})

    page = await device.pull(cursor)
    assert result.output.startswith("Lists reset: 1.")
    assert (page["records"], page["resyncMode"]) == ([record], "upload")
