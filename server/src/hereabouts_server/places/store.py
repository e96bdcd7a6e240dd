"""The store record that the readers produce and the importer writes."""

from enum import StrEnum
from typing import NamedTuple

from hereabouts_server.places.geometry import BoundingBox


class StoreCategory(StrEnum):
    GROCERY = "grocery"
    PHARMACY = "pharmacy"
    HARDWARE = "hardware"
    BANK = "bank"
    POST_OFFICE = "post_office"


class Store(NamedTuple):
    provider_place_id: str
    """The OpenStreetMap type and id, such as `way/123`."""
    name: str
    """Empty if the store has no name, brand or operator."""
    categories: tuple[StoreCategory, ...]
    """At least one category, the main one first."""
    box: BoundingBox
