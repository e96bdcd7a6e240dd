"""Alembic migrations, shipped inside the package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

from hereabouts_server.database import begin_maintenance


def migrate_database(engine: Engine) -> None:
    """Upgrade the schema in one transaction. Several processes may call this at once."""
    config = Config()
    config.set_main_option("script_location", "hereabouts_server:migrations")
    with begin_maintenance(engine) as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
