"""The `hereabouts-server` command."""

import gc
import json
import socket
from typing import Annotated

import typer
import uvicorn

from hereabouts_server.app import create_app
from hereabouts_server.command_support import exit_with_error, load_settings, open_database
from hereabouts_server.places.bundled import load_bundled_stores
from hereabouts_server.places.commands import import_stores
from hereabouts_server.settings import Settings
from hereabouts_server.sync.commands import reset_generations

GRACEFUL_SHUTDOWN_SECONDS = 3
# Longer than a proxy's usual 60 s, so that the server never closes a connection being reused.
KEEP_ALIVE_SECONDS = 75

cli = typer.Typer(
    help="Encrypted sync relay and store lookup for Hereabouts.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def check_address_available(host: str, port: int) -> None:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as error:
        # create_server appends the address to the message, in parentheses.
        reason = str(error.strerror).partition(" (")[0]
        exit_with_error(f"cannot listen on {host}:{port}: {reason}. Pass another --host or --port.")


@cli.command()
def serve(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
) -> None:
    """Migrate the database and serve the API."""
    settings = load_settings()
    check_address_available(host, port)
    with open_database(settings) as engine:
        load_bundled_stores(engine)
    app = create_app(settings)
    # Exempts the imported modules from garbage collection, which would pause every request.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # An access log line holds the client's address and the position sent to /places.
        access_log=False,
        # The WebSocket handshake is logged with the same values, whatever access_log is.
        ws="none",
        forwarded_allow_ips=settings.trusted_proxies,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document. No setting is read and no database is opened."""
    typer.echo(json.dumps(create_app(Settings.model_construct()).openapi(), indent=2))


cli.command()(import_stores)
cli.command()(reset_generations)
