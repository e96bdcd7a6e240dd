"""Spherical geometry: bounding boxes, the distance rule and the grid that indexes stores.

Latitudes and longitudes are WGS 84 degrees. Distances are metres on a sphere.
"""

from collections.abc import Sequence
from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8

# The precision of OpenStreetMap coordinates: about 1 cm.
COORDINATE_DECIMALS = 7

# Cells are numbered row by row, so the cells of one row that a search covers form one range.
# Rows are tall (556 m) to keep the number of ranges low. Columns are narrow (111 m at the
# equator) to keep each range short. Cell numbers are stored: a change needs a migration.
GRID_ROWS_PER_DEGREE = 200
GRID_COLUMNS_PER_DEGREE = 1000
GRID_COLUMN_COUNT = 360 * GRID_COLUMNS_PER_DEGREE


class Position(NamedTuple):
    lat: float
    lon: float


class BoundingBox(NamedTuple):
    """A box given by its centre and half extents in degrees. It may span the antimeridian."""

    lat: float
    lon: float
    half_height: float = 0.0
    half_width: float = 0.0


class CellRange(NamedTuple):
    """Consecutive grid cells, both ends included."""

    first_cell: int
    last_cell: int


def wrap_longitude(lon: float) -> float:
    """Return the equivalent of `lon` between -180 and 180."""
    return lon if -180 <= lon <= 180 else (lon + 180) % 360 - 180


def convert_metres_to_degrees(distance_m: float) -> float:
    """Return the angle that `distance_m` subtends along a great circle."""
    return degrees(distance_m / EARTH_RADIUS_M)


def compute_bounding_box(positions: Sequence[Position]) -> BoundingBox:
    """Return the bounding box of `positions`, which must not be empty."""
    reference_lon = positions[0].lon
    lon_offsets = [wrap_longitude(position.lon - reference_lon) for position in positions]
    lats = [position.lat for position in positions]
    south, north = min(lats), max(lats)
    west_offset, east_offset = min(lon_offsets), max(lon_offsets)
    centre_lon = wrap_longitude(reference_lon + (west_offset + east_offset) / 2)
    return BoundingBox(
        lat=round((south + north) / 2, COORDINATE_DECIMALS),
        lon=round(centre_lon, COORDINATE_DECIMALS),
        half_height=(north - south) / 2,
        half_width=(east_offset - west_offset) / 2,
    )


def measure_store_distance(origin: Position, box: BoundingBox) -> float:
    """Return the mean of the distances from `origin` to `box` and to its centre.

    The centre alone would put a shopper inside a large store far from it. The box alone would
    rank a large store above a small one inside it. For a point, the two distances are equal.
    """
    lon_difference = abs(wrap_longitude(box.lon - origin.lon))
    centre_distance = _measure_great_circle_distance(origin.lat, box.lat, lon_difference)
    if box.half_height == box.half_width == 0:
        return centre_distance

    lon_gap = max(0.0, lon_difference - box.half_width)
    # The nearest point of another meridian is closer to the pole than `origin` is.
    origin_lat = radians(origin.lat)
    nearest_lat = degrees(atan2(sin(origin_lat), cos(origin_lat) * cos(radians(lon_gap))))
    edge_lat = min(max(nearest_lat, box.lat - box.half_height), box.lat + box.half_height)
    return (centre_distance + _measure_great_circle_distance(origin.lat, edge_lat, lon_gap)) / 2


def compute_cell(lat: float, lon: float) -> int:
    """Return the number of the grid cell that contains the position."""
    return _compute_row(lat) * GRID_COLUMN_COUNT + _compute_column(lon)


def compute_cell_ranges(origin: Position, radius_m: float) -> list[CellRange]:
    """Return disjoint cell ranges that cover every position within `radius_m` of `origin`."""
    radius_degrees = convert_metres_to_degrees(radius_m)
    first_row = _compute_row(max(origin.lat - radius_degrees, -90))
    last_row = _compute_row(min(origin.lat + radius_degrees, 90))
    column_ranges = _compute_column_ranges(origin, radius_degrees)
    return [
        CellRange(row * GRID_COLUMN_COUNT + first_column, row * GRID_COLUMN_COUNT + last_column)
        for row in range(first_row, last_row + 1)
        for first_column, last_column in column_ranges
    ]


def _compute_column_ranges(origin: Position, radius_degrees: float) -> list[tuple[int, int]]:
    contains_pole = abs(origin.lat) + radius_degrees >= 90
    if contains_pole:
        return [(0, GRID_COLUMN_COUNT - 1)]

    width_sine = sin(radians(radius_degrees)) / cos(radians(origin.lat))
    half_width = degrees(asin(min(width_sine, 1.0)))
    west_column = _compute_column(origin.lon - half_width)
    east_column = _compute_column(origin.lon + half_width)
    crosses_antimeridian = west_column > east_column
    if crosses_antimeridian:
        return [(west_column, GRID_COLUMN_COUNT - 1), (0, east_column)]
    return [(west_column, east_column)]


def _compute_row(lat: float) -> int:
    return int((lat + 90) * GRID_ROWS_PER_DEGREE)


def _compute_column(lon: float) -> int:
    return int((wrap_longitude(lon) + 180) * GRID_COLUMNS_PER_DEGREE) % GRID_COLUMN_COUNT


def _measure_great_circle_distance(lat_a: float, lat_b: float, lon_difference: float) -> float:
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lon_difference) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(sqrt(haversine), 1.0))
