"""The engine, the table metadata and the locks shared by every feature."""

import asyncio
import sqlite3
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar

from sqlalchemy import Connection, Engine, MetaData, create_engine, event, func, select, text
from sqlalchemy.engine.interfaces import DBAPIConnection

# Shorter than the app's 8 s request timeout, so that the app receives the 503.
DATABASE_TIMEOUT_SECONDS = 3
POOL_SIZE = 10
MAINTENANCE_LOCK_ID = 0x48455245
MAINTENANCE_TIMEOUT_SECONDS = 120

SQLITE_CONNECT_ARGUMENTS: dict[str, Any] = {"timeout": DATABASE_TIMEOUT_SECONDS}
POSTGRESQL_CONNECT_ARGUMENTS: dict[str, Any] = {
    "connect_timeout": DATABASE_TIMEOUT_SECONDS,
    # These detect a database host that vanishes without closing its connections.
    "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
    "keepalives_idle": 10,
    "keepalives_interval": 1,
}

Result = TypeVar("Result")

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
    }
)


def create_database_engine(database_url: str) -> Engine:
    """Build the engine for `database_url`. No connection is opened until the first query."""
    is_sqlite = database_url.startswith("sqlite")
    engine = create_engine(
        database_url,
        connect_args=SQLITE_CONNECT_ARGUMENTS if is_sqlite else POSTGRESQL_CONNECT_ARGUMENTS,
        # Parameters include coordinates, which must not reach a log through an error message.
        hide_parameters=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
    )
    event.listen(engine, "connect", configure_sqlite if is_sqlite else configure_postgresql)
    return engine


def enable_wal_mode(connection: sqlite3.Connection) -> None:
    """Retry while another process converts the same new file; SQLite's timeout does not apply."""
    deadline = time.monotonic() + DATABASE_TIMEOUT_SECONDS
    while True:
        try:
            connection.execute("PRAGMA journal_mode = WAL")
            return
        except sqlite3.OperationalError as error:
            if error.sqlite_errorcode != sqlite3.SQLITE_BUSY or time.monotonic() > deadline:
                raise
            time.sleep(0.01)


def configure_sqlite(connection: sqlite3.Connection, _record: object) -> None:
    enable_wal_mode(connection)
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


def configure_postgresql(connection: DBAPIConnection, _record: object) -> None:
    connection.cursor().execute(f"SET lock_timeout = '{DATABASE_TIMEOUT_SECONDS}s'")
    connection.commit()


async def run_read(engine: Engine, read: Callable[[], Result]) -> Result:
    """Return the result of `read`, a short query on `engine`."""
    if engine.dialect.name == "sqlite":
        # In WAL mode a read never waits for a writer, and it takes less time than a thread hop.
        # Yielding first keeps a run of reads from starving the other tasks.
        await asyncio.sleep(0)
        return read()
    return await asyncio.to_thread(read)


@contextmanager
def begin_write(engine: Engine) -> Iterator[Connection]:
    """Open a transaction that may read before it writes. On SQLite it holds the write lock."""
    with engine.begin() as connection:
        if engine.dialect.name == "sqlite":
            # The sqlite3 module emits BEGIN only before INSERT, UPDATE and DELETE.
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        yield connection


@contextmanager
def begin_maintenance(engine: Engine) -> Iterator[Connection]:
    """Open a transaction that waits for the maintenance transactions of other processes."""
    with begin_write(engine) as connection:
        if engine.dialect.name == "postgresql":
            connection.execute(text(f"SET LOCAL lock_timeout = '{MAINTENANCE_TIMEOUT_SECONDS}s'"))
            connection.execute(select(func.pg_advisory_xact_lock(MAINTENANCE_LOCK_ID)))
        yield connection
