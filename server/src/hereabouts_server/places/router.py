"""The `GET /places` route."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.concurrency import run_in_threadpool

from hereabouts_server.database import EngineDep
from hereabouts_server.errors import NO_STORE, describe_errors
from hereabouts_server.places.geometry import Position
from hereabouts_server.places.schemas import PlacesResponse
from hereabouts_server.places.service import find_nearby_stores
from hereabouts_server.rate_limits import limit_places_requests

router = APIRouter(tags=["places"])

Latitude = Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False, description="Degrees north.")]
Longitude = Annotated[
    float, Query(ge=-180, le=180, allow_inf_nan=False, description="Degrees east.")
]
Radius = Annotated[float, Query(ge=1, le=500, allow_inf_nan=False, description="Radius in metres.")]


@router.get(
    "/places", dependencies=[Depends(limit_places_requests)], responses=describe_errors(429, 503)
)
async def find_places(
    lat: Latitude, lon: Longitude, r: Radius, engine: EngineDep, response: Response
) -> PlacesResponse:
    """Return the stores near a position. The position is neither stored nor logged."""
    response.headers.update(NO_STORE)
    # A `def` route would take a second thread hop to validate its response.
    stores = await run_in_threadpool(find_nearby_stores, engine, Position(lat, lon), r)
    return PlacesResponse(stores=stores)
