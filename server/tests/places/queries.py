"""Reads of the store tables that several test modules assert on."""

from sqlalchemy import func, select

from hereabouts_server.places.models import stores
from hereabouts_server.places.service import find_nearby_stores
from tests.places.factories import ORIGIN


def find_store_names(engine, origin=ORIGIN, radius_m=100):
    return [store.name for store in find_nearby_stores(engine, origin, radius_m)]


def count_store_rows(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(stores))
