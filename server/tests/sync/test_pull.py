import anyio
import pytest
from sqlalchemy import select

from hereabouts_server.sync.cursor import Cursor
from hereabouts_server.sync.models import sync_lists
from tests.sync.device import LATER, Device, create_record, create_records

pytestmark = pytest.mark.anyio


async def test_unknown_list_is_empty_and_asks_for_an_upload(device):
    page = await device.pull()

    assert page == {"records": [], "cursor": None, "hasMore": False, "resyncMode": "upload"}


async def test_pull_creates_no_list(device, engine):
    await device.pull()

    with engine.connect() as connection:
        assert connection.execute(select(sync_lists)).all() == []


async def test_pull_returns_only_changes_after_the_cursor(device):
    unchanged, deleted = create_records(2)
    await device.push(unchanged, deleted)
    cursor = await device.pull_cursor()
    tombstone = {**deleted, "updatedAt": LATER, "isDeleted": True}
    await device.push(tombstone)

    page = await device.pull(cursor)

    assert (page["records"], page["resyncMode"]) == ([tombstone], "none")


async def test_pull_with_nothing_new_returns_the_same_cursor(device):
    await device.push(create_record())
    cursor = await device.pull_cursor()

    page = await device.pull(cursor)

    assert page == {"records": [], "cursor": cursor, "hasMore": False, "resyncMode": "none"}


async def test_empty_since_reads_from_the_start(device):
    record = create_record()
    await device.push(record)

    page = await device.pull("")

    assert (page["records"], page["resyncMode"]) == ([record], "none")


@pytest.mark.parametrize(("record_count", "has_more"), [(500, False), (501, True)])
async def test_page_holds_500_records(device, record_count, has_more):
    await device.push(*create_records(record_count))

    page = await device.pull()

    assert (len(page["records"]), page["hasMore"]) == (500, has_more)


async def test_pages_return_every_record_once(device):
    records = create_records(1100)
    await device.push(*records)

    assert await device.pull_records() == records


async def test_cursor_of_an_unknown_list_asks_for_an_upload(device):
    other_device = Device(device.client)
    await other_device.push(create_record())

    page = await device.pull(await other_device.pull_cursor())

    assert (page["records"], page["resyncMode"]) == ([], "upload")


@pytest.mark.parametrize(
    "changed_fields", [{"generation": "0" * 32}, {"sequence": 2}, {"purge_watermark": 1}], ids=str
)
async def test_cursor_of_another_history_returns_the_whole_list(device, changed_fields):
    record = create_record()
    await device.push(record)
    cursor = Cursor.parse(await device.pull_cursor())._replace(**changed_fields)

    page = await device.pull(cursor.serialize())

    assert (page["records"], page["resyncMode"]) == ([record], "upload")


@pytest.mark.parametrize("since", ["garbage", "\0", f"{'0' * 32}.{'9' * 30}.0"], ids=ascii)
async def test_malformed_cursor_returns_the_whole_list(device, since):
    record = create_record()
    await device.push(record)

    page = await device.pull(since)

    assert (page["records"], page["resyncMode"]) == ([record], "upload")


async def test_pull_is_not_cacheable(device):
    response = await device.send_pull()

    assert response.headers["Cache-Control"] == "no-store"


async def test_pulls_between_concurrent_pushes_skip_no_record(device):
    records = create_records(200)
    unsent = list(records)
    acknowledged = []
    pulled_ids = set()

    async def push_unsent():
        while unsent:
            record = unsent.pop()
            await device.push(record)
            acknowledged.append(record)

    async with anyio.create_task_group() as tasks:
        for _ in range(8):
            tasks.start_soon(push_unsent)
        cursor, is_last_pull = None, False
        while not is_last_pull:
            is_last_pull = len(acknowledged) == len(records)
            page = await device.pull(cursor)
            cursor = page["cursor"]
            pulled_ids.update(record["id"] for record in page["records"])

    assert pulled_ids == {record["id"] for record in records}
