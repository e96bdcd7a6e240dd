"""Reads the stores of an OpenStreetMap `.osm.pbf` extract.

Relations, nodes and ways are read in separate passes, so the order of the file does not matter.
osmium's native filters keep all but the candidate objects out of Python.
"""

from array import array
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar, cast

import osmium
from osmium.filter import IdFilter, InvertFilter, KeyFilter, TagFilter
from osmium.osm import NODE, RELATION, WAY, Node, Relation, Way

from hereabouts_server.places.errors import StoreImportError
from hereabouts_server.places.geometry import BoundingBox, Position, compute_bounding_box
from hereabouts_server.places.store import Store, StoreCategory
from hereabouts_server.places.tag_mapping import (
    CATEGORY_KEYS,
    get_store_categories,
    get_store_name,
)

# The node location index takes 16 bytes a node. Up to this file size it holds every node, which
# is fastest. Above it, extra passes limit the index to the nodes of store outlines.
FULL_INDEX_MAX_FILE_BYTES = 64 * 1024**2

# An IdFilter is a bitmap over the range of its ids: this many ids take 1 GiB.
NODE_IDS_PER_PASS = 2**33

_ObjectT = TypeVar("_ObjectT", Node, Way, Relation)
_ENTITY_BITS = {Node: NODE, Way: WAY, Relation: RELATION}


@dataclass
class _Multipolygon:
    provider_place_id: str
    name: str
    categories: tuple[StoreCategory, ...]
    way_ids: list[int]
    positions: list[Position] = field(default_factory=list)


def read_stores(
    extract_path: Path, full_index_max_file_bytes: int = FULL_INDEX_MAX_FILE_BYTES
) -> Iterator[Store]:
    """Yield the stores mapped as nodes, ways and multipolygons in `extract_path`.

    Raises:
        StoreImportError: The file is not a complete, valid PBF file, or is a history file.
    """
    has_full_index = extract_path.stat().st_size <= full_index_max_file_bytes
    try:
        yield from _ExtractReader(extract_path).read_stores(has_full_index)
    except (RuntimeError, UnicodeDecodeError) as error:
        raise StoreImportError(
            f"the extract is corrupt, truncated or not an .osm.pbf file ({error})."
        ) from error


class _ExtractReader:
    def __init__(self, extract_path: Path) -> None:
        # osmium passes a path that starts with a URL scheme to curl; an absolute path never does.
        self._file = osmium.io.File(extract_path.absolute(), "pbf")
        self._location_index = osmium.index.create_map("sparse_file_array")
        self._location_handler = osmium.NodeLocationsForWays(self._location_index)
        # An extract's boundary can cut a way, which then refers to nodes that are absent.
        self._location_handler.ignore_errors()
        self._multipolygons_by_way_id: dict[int, list[_Multipolygon]] = defaultdict(list)

    def read_stores(self, has_full_index: bool) -> Iterator[Store]:
        if osmium.FileProcessor(self._file).header.has_multiple_object_versions:
            raise StoreImportError("the extract is a history file, which includes closed stores.")

        multipolygons = list(self._read_multipolygons())
        for multipolygon in multipolygons:
            for way_id in multipolygon.way_ids:
                self._multipolygons_by_way_id[way_id].append(multipolygon)

        if has_full_index:
            yield from self._read_node_stores(self._location_handler)
        else:
            yield from self._read_node_stores()
            self._index_outline_nodes()
        yield from self._read_way_stores()

        for multipolygon in multipolygons:
            if multipolygon.positions:
                yield Store(
                    multipolygon.provider_place_id,
                    multipolygon.name,
                    multipolygon.categories,
                    compute_bounding_box(multipolygon.positions),
                )

    def _read_multipolygons(self) -> Iterator[_Multipolygon]:
        filters = (TagFilter(("type", "multipolygon")), KeyFilter(*CATEGORY_KEYS))
        for relation in self._read_objects(Relation, *filters):
            if categories := get_store_categories(relation.tags):
                way_ids = [member.ref for member in relation.members if member.type == "w"]
                name = get_store_name(relation.tags)
                yield _Multipolygon(f"relation/{relation.id}", name, categories, way_ids)

    def _read_node_stores(self, *handlers: osmium.BaseHandler) -> Iterator[Store]:
        for node in self._read_objects(Node, *handlers, KeyFilter(*CATEGORY_KEYS)):
            if (categories := get_store_categories(node.tags)) and node.location.valid():
                box = BoundingBox(node.lat, node.lon)
                yield Store(f"node/{node.id}", get_store_name(node.tags), categories, box)

    def _read_way_stores(self) -> Iterator[Store]:
        """Yield the stores mapped as ways, and add the member ways to their multipolygons."""
        for way, categories in self._read_outlines(self._location_handler):
            locations = (node.location for node in way.nodes)
            positions = [
                Position(location.lat, location.lon) for location in locations if location.valid()
            ]
            for multipolygon in self._multipolygons_by_way_id.get(way.id, ()):
                multipolygon.positions += positions
            if categories and positions:
                box = compute_bounding_box(positions)
                yield Store(f"way/{way.id}", get_store_name(way.tags), categories, box)

    def _index_outline_nodes(self) -> None:
        node_ids_by_pass: dict[int, array[int]] = defaultdict(lambda: array("q"))
        for way, _ in self._read_outlines():
            for node in way.nodes:
                if node.ref > 0:
                    node_ids_by_pass[node.ref // NODE_IDS_PER_PASS].append(node.ref)
        for node_ids in node_ids_by_pass.values():
            with osmium.io.Reader(self._file, NODE) as reader:
                osmium.apply(reader, IdFilter(node_ids), self._location_handler)

    def _read_outlines(
        self, *handlers: osmium.BaseHandler
    ) -> Iterator[tuple[Way, tuple[StoreCategory, ...]]]:
        """Yield each way that is a store or a member of one, with its own categories."""
        member_filter = IdFilter(way_id for way_id in self._multipolygons_by_way_id if way_id > 0)
        # Chained filters form a conjunction. De Morgan's law gives the disjunction.
        candidate_filter = InvertFilter(
            InvertFilter(KeyFilter(*CATEGORY_KEYS)), InvertFilter(member_filter)
        )
        for way in self._read_objects(Way, candidate_filter, *handlers):
            categories = get_store_categories(way.tags)
            if categories or way.id in self._multipolygons_by_way_id:
                yield way, categories

    def _read_objects(
        self, object_type: type[_ObjectT], *handlers: osmium.BaseHandler
    ) -> Iterator[_ObjectT]:
        processor = osmium.FileProcessor(self._file, _ENTITY_BITS[object_type])
        for handler in handlers:
            processor.with_filter(handler)
        return cast(Iterator[_ObjectT], iter(processor))
