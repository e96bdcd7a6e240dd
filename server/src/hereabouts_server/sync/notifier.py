"""Tells open streams that their list has changed, in this process and in the others."""

import asyncio
import logging
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
from sqlalchemy import Connection, Engine, bindparam, func, select

from hereabouts_server.database import POSTGRESQL_CONNECT_ARGUMENTS
from hereabouts_server.errors import summarize_database_error

logger = logging.getLogger(__name__)

MAX_STREAMS_PER_LIST = 20
CHANNEL = "hereabouts_list_changed"
RECONNECT_DELAY_SECONDS = 0.5
# Lets a process skip its own notifications, which it has already published.
PROCESS_ID = secrets.token_hex(8)

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class TooManyStreamsError(Exception):
    """The list already has MAX_STREAMS_PER_LIST streams in this process."""


class ChangeNotifier:
    """Holds one flag for each stream, not a queue, so a slow client accumulates nothing."""

    def __init__(self) -> None:
        self._flags_by_list: dict[bytes, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, token_hash: bytes) -> Iterator[asyncio.Event]:
        flags = self._flags_by_list.setdefault(token_hash, set())
        if len(flags) >= MAX_STREAMS_PER_LIST:
            raise TooManyStreamsError
        flag = asyncio.Event()
        flags.add(flag)
        try:
            yield flag
        finally:
            flags.remove(flag)
            if not flags:
                del self._flags_by_list[token_hash]

    def publish(self, token_hash: bytes) -> None:
        for flag in self._flags_by_list.get(token_hash, ()):
            flag.set()

    def publish_all(self) -> None:
        for token_hash in self._flags_by_list:
            self.publish(token_hash)


def notify_other_processes(connection: Connection, token_hash: bytes) -> None:
    """On PostgreSQL, queue a notification that is delivered if the transaction commits."""
    if connection.dialect.name == "postgresql":
        connection.execute(NOTIFY, {"payload": f"{PROCESS_ID} {token_hash.hex()}"})


async def connect_listener(engine: Engine) -> psycopg.AsyncConnection:
    _, url_arguments = engine.dialect.create_connect_args(engine.url)
    arguments = {**url_arguments, **POSTGRESQL_CONNECT_ARGUMENTS}
    connection = await psycopg.AsyncConnection.connect(autocommit=True, **arguments)
    await connection.execute(f"LISTEN {CHANNEL}")
    return connection


async def reconnect_listener(engine: Engine) -> psycopg.AsyncConnection:
    while True:
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        with suppress(psycopg.Error):
            return await connect_listener(engine)


async def relay_notifications(
    engine: Engine, notifier: ChangeNotifier, connection: psycopg.AsyncConnection
) -> None:
    while True:
        try:
            async for notification in connection.notifies():
                process_id, _, token_hash = notification.payload.partition(" ")
                if process_id != PROCESS_ID:
                    notifier.publish(bytes.fromhex(token_hash))
        except psycopg.Error as error:
            logger.warning("Change listener disconnected: %s", summarize_database_error(error))
        finally:
            await connection.close()
        connection = await reconnect_listener(engine)
        # Notifications sent in the meantime are lost, so every device must pull.
        notifier.publish_all()


@asynccontextmanager
async def listen_to_other_processes(
    engine: Engine, notifier: ChangeNotifier
) -> AsyncIterator[None]:
    """On PostgreSQL, publish the changes that other processes commit."""
    if engine.dialect.name != "postgresql":
        yield
        return
    connection = await connect_listener(engine)
    async with asyncio.TaskGroup() as tasks:
        relay = tasks.create_task(relay_notifications(engine, notifier, connection))
        yield
        relay.cancel()
