"""Response types of `GET /places`."""

from pydantic import Field

from hereabouts_server.places.store import StoreCategory
from hereabouts_server.schemas import ApiModel


class DetectedStore(ApiModel):
    """A store near the requested position. A store with two categories appears once for each."""

    name: str = Field(description="Empty if the store has no name, brand or operator.")
    category: StoreCategory
    lat: float = Field(description="Latitude of the store's centre.")
    lon: float = Field(description="Longitude of the store's centre.")
    distance_m: float = Field(description="Distance in metres, rounded to one decimal.")
    provider_place_id: str = Field(
        description="OpenStreetMap type and id. The entries of one store share it.",
        examples=["way/123"],
    )


class PlacesResponse(ApiModel):
    stores: list[DetectedStore] = Field(
        description="Nearest first, at most 20. The nearest store of each category is included."
    )
