"""What every command needs: settings, a migrated database and one-line errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from alembic.util import CommandError
from pydantic import ValidationError
from sqlalchemy import Engine, exc

from hereabouts_server.database import create_database_engine
from hereabouts_server.errors import summarize_database_error
from hereabouts_server.migrations import migrate_database
from hereabouts_server.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        detail = error.errors()[0]
        reason = detail["msg"].removeprefix("Value error, ")
        exit_with_error(f"{str(detail['loc'][0]).upper()} is invalid: {reason}")


@contextmanager
def open_database(settings: Settings) -> Iterator[Engine]:
    """Yield an engine for the migrated database; exit with one line if it is unusable."""
    engine = create_database_engine(settings.database_url)
    try:
        migrate_database(engine)
        yield engine
    except (exc.DBAPIError, exc.TimeoutError, CommandError) as error:
        exit_with_error(
            f"cannot use the database at DATABASE_URL: {summarize_database_error(error)}"
        )
    finally:
        engine.dispose()
