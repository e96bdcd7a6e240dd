"""Loads the store dataset that ships inside the package. See data/README.md."""

import asyncio
import csv
import io
from importlib.resources import as_file, files

import aiofiles
from sqlalchemy import Engine, exists, insert, select

from hereabouts_server.database import begin_maintenance
from hereabouts_server.places.geometry import BoundingBox
from hereabouts_server.places.importer import insert_stores
from hereabouts_server.places.models import ImportStatus, store_imports
from hereabouts_server.places.store import Store, StoreCategory

BUNDLED_REGION = "bundled"

# Lower than the id of any import, so that an imported extract wins where the two overlap.
BUNDLED_IMPORT_ID = 0


async def read_bundled_stores() -> list[Store]:
    """Return the stores of the bundled dataset."""
    with as_file(files("hereabouts_server.places") / "data" / "stores.csv") as dataset_path:
        async with aiofiles.open(dataset_path, encoding="utf-8", newline="") as dataset_file:
            content = await dataset_file.read()
    return [
        Store(
            provider_place_id=row["provider_place_id"],
            name=row["name"],
            categories=tuple(map(StoreCategory, row["categories"].split(";"))),
            box=BoundingBox(*(float(row[field]) for field in BoundingBox._fields)),
        )
        for row in csv.DictReader(io.StringIO(content))
    ]


def load_bundled_stores(engine: Engine) -> None:
    """Load the bundled dataset, unless its region has stores already.

    The check and the load share one transaction, so processes that start together load it once.
    """
    is_loaded = exists().where(
        store_imports.c.region == BUNDLED_REGION, store_imports.c.status == ImportStatus.ACTIVE
    )
    with begin_maintenance(engine) as connection:
        if connection.scalar(select(is_loaded)):
            return
        connection.execute(
            insert(store_imports).values(
                id=BUNDLED_IMPORT_ID, region=BUNDLED_REGION, status=ImportStatus.ACTIVE
            )
        )
        insert_stores(connection, BUNDLED_IMPORT_ID, asyncio.run(read_bundled_stores()))
