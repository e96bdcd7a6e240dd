"""A process that exits without cleanup after one batch. Arguments: DATABASE_URL REGION."""

import os
import sys

from hereabouts_server.database import create_database_engine
from hereabouts_server.places.importer import BATCH_SIZE, replace_region
from tests.places.factories import build_store


def exit_after_one_batch():
    yield from (build_store("Killed") for _ in range(BATCH_SIZE))
    os._exit(1)


if __name__ == "__main__":
    database_url, region = sys.argv[1:]
    engine = create_database_engine(database_url)
    replace_region(engine, region, exit_after_one_batch(), sort_buffer_size=BATCH_SIZE)
