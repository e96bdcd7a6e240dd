"""Alembic's entry point, for both `migrate_database` and the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

import hereabouts_server.places.models
import hereabouts_server.sync.models  # noqa: F401  (registers the tables)
from hereabouts_server.database import begin_maintenance, create_database_engine, metadata
from hereabouts_server.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_as_batch=True)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with begin_maintenance(create_database_engine(Settings().database_url)) as connection:
        run_migrations(connection)
