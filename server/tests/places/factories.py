"""Builders of stores and of small OpenStreetMap extracts."""

from itertools import count
from math import atan2, cos, degrees, hypot, radians, sin

import osmium
from osmium.osm import mutable

from hereabouts_server.places.geometry import BoundingBox, Position
from hereabouts_server.places.store import Store, StoreCategory

ORIGIN = Position(48.123456, 11.654321)
METRES_PER_DEGREE = 111_195.08

_node_ids = count(1)


def offset_position(origin, distance_m, bearing_degrees=0):
    """Return the position `distance_m` from `origin`; a bearing of 0 is north and 90 is east."""
    angle = radians(distance_m / METRES_PER_DEGREE)
    lat, bearing = radians(origin.lat), radians(bearing_degrees)
    x = cos(lat) * cos(angle) - sin(lat) * sin(angle) * cos(bearing)
    y = sin(angle) * sin(bearing)
    z = sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(bearing)
    lon = origin.lon + degrees(atan2(y, x))
    return Position(degrees(atan2(z, hypot(x, y))), (lon + 180) % 360 - 180)


def build_square(centre, side_m):
    half_height = side_m / 2 / METRES_PER_DEGREE
    return BoundingBox(*centre, half_height, half_height / cos(radians(centre.lat)))


def build_store(name="Store", categories=("grocery",), distance_m=0, box=None, place_id=None):
    """Build a store that covers `box`, or else a point `distance_m` north of ORIGIN."""
    return Store(
        provider_place_id=place_id or f"node/{next(_node_ids)}",
        name=name,
        categories=tuple(map(StoreCategory, categories)),
        box=BoundingBox(*(box or offset_position(ORIGIN, distance_m))),
    )


def build_node(node_id, position=ORIGIN, **tags):
    return mutable.Node(id=node_id, location=(position.lon, position.lat), tags=tags)


def build_way(way_id, node_ids, **tags):
    return mutable.Way(id=way_id, nodes=node_ids, tags=tags)


def build_relation(relation_id, way_ids, **tags):
    members = [("w", way_id, "outer") for way_id in way_ids]
    return mutable.Relation(id=relation_id, members=members, tags=tags)


def write_extract(path, osm_objects):
    """Write `osm_objects` to `path` in the given order, and return `path`."""
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for osm_object in osm_objects:
            writer.add(osm_object)
    return path
