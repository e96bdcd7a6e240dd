"""The last-writer-wins rule. fixtures/merge-vectors.json holds the app to the same one."""

from collections.abc import Iterable
from datetime import datetime
from typing import Protocol

from hereabouts_server.sync.schemas import SyncRecord


class RecordVersion(Protocol):
    id: str
    updated_at: str
    device_id: str
    is_deleted: bool


def compute_precedence(version: RecordVersion) -> tuple[datetime, bool, str]:
    """Order by time, then live before tombstone, then device id. The greatest value wins.

    The comparison is made here, not in SQL, where a collation would reorder the device ids.
    """
    return datetime.fromisoformat(version.updated_at), not version.is_deleted, version.device_id


def select_winners(
    existing: Iterable[RecordVersion], incoming: Iterable[SyncRecord]
) -> list[SyncRecord]:
    """Return the `incoming` records that replace or extend `existing`, one for each id."""
    precedence_by_id = {version.id: compute_precedence(version) for version in existing}
    winner_by_id = {}
    for record in incoming:
        precedence = compute_precedence(record)
        if record.id not in precedence_by_id or precedence > precedence_by_id[record.id]:
            precedence_by_id[record.id] = precedence
            winner_by_id[record.id] = record
    return list(winner_by_id.values())
