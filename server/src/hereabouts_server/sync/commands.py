"""Commands of the sync relay."""

import typer

from hereabouts_server.command_support import load_settings, open_database
from hereabouts_server.sync.maintenance import replace_generations


def reset_generations() -> None:
    """Make every device upload its list again. Run it after restoring a backup."""
    with open_database(load_settings()) as engine:
        list_count = replace_generations(engine)
    typer.echo(f"Lists reset: {list_count}. Each device uploads its records at its next sync.")
