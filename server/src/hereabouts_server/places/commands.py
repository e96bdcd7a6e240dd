"""The `import-stores` command."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath
from tempfile import TemporaryDirectory
from typing import Annotated
from urllib.parse import unquote, urlsplit

import typer
from rich.console import Console
from rich.progress import DownloadColumn, Progress, SpinnerColumn, TextColumn, TimeElapsedColumn

from hereabouts_server.command_support import exit_with_error, load_settings, open_database
from hereabouts_server.places.download import download_extract
from hereabouts_server.places.errors import StoreImportError
from hereabouts_server.places.extract_reader import read_stores
from hereabouts_server.places.importer import replace_region
from hereabouts_server.places.store import StoreCategory


def import_stores(
    source: Annotated[
        str,
        typer.Argument(
            metavar="FILE_OR_URL", help="Path or HTTP(S) URL of an OpenStreetMap .osm.pbf extract."
        ),
    ],
    region: Annotated[
        str | None,
        typer.Option(
            metavar="NAME",
            help="Identifies the import. Importing a region again replaces its stores.",
            show_default="the file's name",
        ),
    ] = None,
) -> None:
    """Import the stores of an OpenStreetMap extract. The server can keep running."""
    region = (_get_file_name(source) if region is None else region).strip()
    if not region:
        exit_with_error("the region name is empty. Pass --region NAME.")
    if not _is_url(source) and not Path(source).is_file():
        exit_with_error(f"{source} is neither a file nor an HTTP(S) URL.")

    try:
        with (
            open_database(load_settings()) as engine,
            _open_extract(source) as extract_path,
            _create_store_progress() as progress,
        ):
            store_counts = replace_region(engine, region, progress.track(read_stores(extract_path)))
    except StoreImportError as error:
        exit_with_error(f"cannot import {region}: {error} No store was changed.")
    _print_store_counts(region, store_counts)


def _is_url(source: str) -> bool:
    return source.lower().startswith(("http://", "https://"))


def _get_file_name(source: str) -> str:
    if not _is_url(source):
        return Path(source).name
    try:
        return PurePosixPath(unquote(urlsplit(source).path)).name
    except ValueError as error:
        exit_with_error(f"FILE_OR_URL is not a valid URL ({error}).")


@contextmanager
def _open_extract(source: str) -> Iterator[Path]:
    """Yield the path of `source`, after downloading it to a temporary file if it is a URL."""
    if not _is_url(source):
        yield Path(source)
        return
    with TemporaryDirectory(prefix="hereabouts-") as download_directory:
        extract_path = Path(download_directory) / "extract.osm.pbf"
        columns = (*Progress.get_default_columns(), DownloadColumn())
        with Progress(*columns, console=Console(stderr=True)) as progress:
            task_id = progress.add_task("Downloading", total=None)
            download_extract(
                source,
                extract_path,
                lambda completed, total: progress.update(task_id, completed=completed, total=total),
            )
        yield extract_path


def _create_store_progress() -> Progress:
    columns = (SpinnerColumn(), TextColumn("Stores read: {task.completed:,}"), TimeElapsedColumn())
    return Progress(*columns, console=Console(stderr=True))


def _print_store_counts(region: str, store_counts: Counter[StoreCategory]) -> None:
    typer.echo(f"Imported {store_counts.total():,} stores into region {region}, by main category:")
    for category in StoreCategory:
        typer.echo(f"  {category:<12}{store_counts[category]:>10,}")
