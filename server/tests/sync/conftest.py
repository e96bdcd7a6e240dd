import socket
from contextlib import AsyncExitStack

import anyio
import httpx
import pytest
import uvicorn

from hereabouts_server.app import create_app
from hereabouts_server.settings import Settings
from tests.sync.device import Device


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
async def connect_device():
    """Return a device of the server at a URL."""
    async with AsyncExitStack() as stack:

        async def connect(url, token=None):
            client = httpx.AsyncClient(base_url=url, timeout=30, trust_env=False)
            return Device(await stack.enter_async_context(client), token)

        yield connect


@pytest.fixture
async def live_url(database_url, engine):
    """The URL of an in-process Uvicorn, since httpx's ASGI transport cannot stream."""
    app = create_app(Settings(database_url=database_url))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(server.serve, [listener])
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            server.should_exit = True


@pytest.fixture
async def live_device(live_url, connect_device):
    return await connect_device(live_url)
