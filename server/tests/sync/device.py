"""A client of the sync routes, and factories for what it sends."""

import secrets
import uuid
from contextlib import asynccontextmanager

import anyio
import httpx

from hereabouts_server.sync.schemas import MAX_PUSH_RECORDS

EARLIER = "2026-03-01T11:00:00.000Z"
LATER = "2026-03-01T13:00:00.000Z"
EVENT_TIMEOUT_SECONDS = 10


def create_record(**fields):
    return {
        "id": str(uuid.uuid4()),
        "updatedAt": "2026-03-01T12:00:00.000Z",
        "deviceId": "device-a",
        "isDeleted": False,
        "payload": "Y2lwaGVydGV4dA==",
        **fields,
    }


def create_records(count, **fields):
    return [create_record(**fields) for _ in range(count)]


class Device:
    def __init__(self, client, token=None):
        self.client = client
        self.token = token or secrets.token_hex(32)
        self.headers = {"Authorization": f"Bearer {self.token}"}

    async def send_push(self, records):
        """Push `records` in one request, and return the response whatever its status."""
        return await self.client.post("/sync/push", json={"records": records}, headers=self.headers)

    async def push(self, *records):
        for start in range(0, len(records), MAX_PUSH_RECORDS):
            (await self.send_push(records[start : start + MAX_PUSH_RECORDS])).raise_for_status()

    async def send_pull(self, since=None):
        params = {} if since is None else {"since": since}
        return await self.client.get("/sync/pull", params=params, headers=self.headers)

    async def pull(self, since=None):
        return (await self.send_pull(since)).raise_for_status().json()

    async def pull_cursor(self):
        return (await self.pull())["cursor"]

    async def pull_records(self):
        """Return every record of the list, from every page."""
        page = await self.pull()
        records = page["records"]
        while page["hasMore"]:
            page = await self.pull(page["cursor"])
            records += page["records"]
        return records

    @asynccontextmanager
    async def open_stream(self):
        """Yield an open stream, after its first event. Needs a real server."""
        async with self.client.stream("GET", "/sync/stream", headers=self.headers) as response:
            stream = EventStream(response.raise_for_status())
            stream.first_event = await stream.read_event()
            yield stream


class EventStream:
    def __init__(self, response: httpx.Response):
        self.headers = response.headers
        self.first_event = None
        self._lines = response.aiter_lines()

    async def read_event(self, timeout_seconds=EVENT_TIMEOUT_SECONDS):
        """Return the next event's name, or None if the stream ends."""
        with anyio.fail_after(timeout_seconds):
            async for line in self._lines:
                if line.startswith("event: "):
                    return line.removeprefix("event: ")
        return None
