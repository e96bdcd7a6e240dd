"""Fixtures for every test. Each test gets its own database, built by the migrations."""

import os
import uuid
from contextlib import AsyncExitStack

import httpx
import pytest
from sqlalchemy import make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from hereabouts_server.app import create_app
from hereabouts_server.database import create_database_engine
from hereabouts_server.migrations import migrate_database
from hereabouts_server.settings import Settings, normalize_database_url
from tests.server_process import EXECUTABLE, ServerProcess

TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL")


def pytest_configure(config):
    # Declared here because pytest does not read pyproject.toml when run from the repository root.
    config.addinivalue_line("markers", "postgresql: runs only with TEST_DATABASE_URL")
    config.addinivalue_line("markers", "sqlite: runs only without TEST_DATABASE_URL")


def pytest_collection_modifyitems(config, items):
    """Deselect the tests that are marked for the other database."""
    excluded_marker = "sqlite" if TEST_DATABASE_URL else "postgresql"
    deselected = [item for item in items if item.get_closest_marker(excluded_marker)]
    config.hook.pytest_deselected(items=deselected)
    items[:] = [item for item in items if item not in deselected]


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def clear_settings_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def database_url(tmp_path):
    """The URL of an empty database: a SQLite file, or a new schema at TEST_DATABASE_URL."""
    if not TEST_DATABASE_URL:
        yield f"sqlite:///{tmp_path / 'test.db'}"
        return
    base_url = normalize_database_url(TEST_DATABASE_URL)
    schema = f"test_{uuid.uuid4().hex}"
    admin_engine = create_database_engine(base_url)
    with admin_engine.begin() as connection:
        connection.execute(CreateSchema(schema))
    url = make_url(base_url).update_query_dict(
        {"options": f"-csearch_path={schema}", "application_name": schema}
    )
    yield url.render_as_string(hide_password=False)
    with admin_engine.begin() as connection:
        connection.execute(DropSchema(schema, cascade=True))
    admin_engine.dispose()


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
async def create_client(database_url, engine):
    """Start an in-process application with the given settings, and return its client."""
    async with AsyncExitStack() as stack:

        async def create(**settings):
            app = create_app(Settings(**{"database_url": database_url, **settings}))
            await stack.enter_async_context(app.router.lifespan_context(app))
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")
            return await stack.enter_async_context(client)

        yield create


@pytest.fixture
async def client(create_client):
    return await create_client()


@pytest.fixture
def start_server(database_url, tmp_path):
    """Start `hereabouts-server serve` on a free loopback port, with extra environment variables."""
    servers = []

    def start(executable=EXECUTABLE, **environment):
        log_path = tmp_path / f"server-{len(servers)}.log"
        server = ServerProcess({"DATABASE_URL": database_url, **environment}, log_path, executable)
        servers.append(server)
        server.wait_until_listening()
        return server

    yield start
    for server in servers:
        server.kill()
