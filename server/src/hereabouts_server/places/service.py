"""Finds the stores near a position."""

from collections.abc import Sequence
from functools import cache
from operator import itemgetter
from typing import Any, NamedTuple

from sqlalchemy import Engine, Row, Select, bindparam, or_, select

from hereabouts_server.places.geometry import (
    BoundingBox,
    Position,
    compute_cell_ranges,
    convert_metres_to_degrees,
    measure_store_distance,
)
from hereabouts_server.places.models import ImportStatus, store_imports, stores
from hereabouts_server.places.schemas import DetectedStore

MAX_STORE_COUNT = 20


class _Match(NamedTuple):
    """The order of the fields is the sort order of the results."""

    distance_m: float
    provider_place_id: str
    category_rank: int
    category: str
    name: str
    lat: float
    lon: float


def find_nearby_stores(engine: Engine, origin: Position, radius_m: float) -> list[DetectedStore]:
    """Return at most MAX_STORE_COUNT stores within `radius_m` of `origin`, nearest first."""
    rows = _fetch_candidates(engine, origin, radius_m)
    matches = sorted(_match_candidates(rows, origin, radius_m))
    return [
        DetectedStore(
            name=match.name,
            category=match.category,
            lat=match.lat,
            lon=match.lon,
            distance_m=round(match.distance_m, 1),
            provider_place_id=match.provider_place_id,
        )
        for match in _limit_matches(matches)
    ]


def _fetch_candidates(
    engine: Engine, origin: Position, radius_m: float
) -> Sequence[Row[*tuple[Any, ...]]]:
    # A store is indexed by its centre, and its distance is at least half that of its centre.
    cell_ranges = compute_cell_ranges(origin, 2 * radius_m)
    radius_degrees = convert_metres_to_degrees(radius_m)
    parameters = {"south": origin.lat - radius_degrees, "north": origin.lat + radius_degrees}
    for index, cell_range in enumerate(cell_ranges):
        parameters[f"first_cell_{index}"] = cell_range.first_cell
        parameters[f"last_cell_{index}"] = cell_range.last_cell
    with engine.connect() as connection:
        if engine.dialect.name == "postgresql":
            # One statement is one snapshot. BEGIN and ROLLBACK would add two round trips.
            connection.execution_options(isolation_level="AUTOCOMMIT")
        return connection.execute(_build_candidate_query(len(cell_ranges)), parameters).all()


@cache
def _build_candidate_query(range_count: int) -> Select[*tuple[Any, ...]]:
    cell_conditions = [
        stores.c.cell.between(bindparam(f"first_cell_{index}"), bindparam(f"last_cell_{index}"))
        for index in range(range_count)
    ]
    # With a join, a planner without statistics can choose to scan every store of an import.
    import_status = (
        select(store_imports.c.status)
        .where(store_imports.c.id == stores.c.import_id)
        .scalar_subquery()
    )
    return select(
        stores.c.import_id,
        stores.c.provider_place_id,
        stores.c.category_rank,
        stores.c.category,
        stores.c.name,
        stores.c.lat,
        stores.c.lon,
        stores.c.half_height,
        stores.c.half_width,
    ).where(
        or_(*cell_conditions),
        stores.c.lat + stores.c.half_height >= bindparam("south"),
        stores.c.lat - stores.c.half_height <= bindparam("north"),
        import_status == ImportStatus.ACTIVE.value,
    )


def _match_candidates(
    rows: Sequence[Row[*tuple[Any, ...]]], origin: Position, radius_m: float
) -> set[_Match]:
    """Return the rows within `radius_m`. Where regions overlap, the newest import's rows win."""
    newest_import_ids: dict[str, int] = {}
    matches: set[_Match] = set()
    newest_first = sorted(rows, key=itemgetter(0), reverse=True)
    for import_id, place_id, rank, category, name, *box_fields in newest_first:
        if newest_import_ids.setdefault(place_id, import_id) != import_id:
            continue
        box = BoundingBox(*box_fields)
        distance_m = measure_store_distance(origin, box)
        if distance_m <= radius_m:
            matches.add(_Match(distance_m, place_id, rank, category, name, box.lat, box.lon))
    return matches


def _limit_matches(matches: list[_Match]) -> list[_Match]:
    """Shorten the sorted `matches` to MAX_STORE_COUNT, keeping the nearest of each category."""
    if len(matches) <= MAX_STORE_COUNT:
        return matches
    nearest_by_category = {match.category: match for match in reversed(matches)}
    nearest = list(nearest_by_category.values())
    others = [match for match in matches if match is not nearest_by_category[match.category]]
    return sorted(nearest + others[: MAX_STORE_COUNT - len(nearest)])
