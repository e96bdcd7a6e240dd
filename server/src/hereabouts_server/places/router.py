"""The `GET /places` route."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import Engine

from hereabouts_server.database import run_read
from hereabouts_server.errors import NO_STORE, describe_errors
from hereabouts_server.places.geometry import Position
from hereabouts_server.places.schemas import PlacesResponse
from hereabouts_server.places.service import find_nearby_stores

router = APIRouter(tags=["places"])

Latitude = Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False, description="Degrees north.")]
Longitude = Annotated[
    float, Query(ge=-180, le=180, allow_inf_nan=False, description="Degrees east.")
]
Radius = Annotated[float, Query(ge=1, le=500, allow_inf_nan=False, description="Radius in metres.")]


@router.get("/places", response_model=PlacesResponse, responses=describe_errors(429, 503))
async def find_places(request: Request, lat: Latitude, lon: Longitude, r: Radius) -> Response:
    """Return the stores near a position. The position is neither stored nor logged."""
    request.app.state.places_limiter.enforce_limit(request)
    engine: Engine = request.app.state.engine
    stores = await run_read(engine, lambda: find_nearby_stores(engine, Position(lat, lon), r))
    body = PlacesResponse(stores=stores).model_dump_json(by_alias=True)
    return Response(body, media_type="application/json", headers=NO_STORE)
