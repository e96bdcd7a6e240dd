"""The position of a device in the history of a list."""

import re
import secrets
from typing import NamedTuple, Self

from hereabouts_server.sync.schemas import ResyncMode

# 18 digits always fit in a BIGINT.
CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9]{1,18})")


def create_generation() -> str:
    return secrets.token_hex(16)


class Cursor(NamedTuple):
    generation: str
    sequence: int
    purge_watermark: int

    @classmethod
    def parse(cls, text: str) -> Self:
        """Read `text`. One that this server cannot have issued belongs to no generation."""
        match = CURSOR_PATTERN.fullmatch(text)
        return cls(match[1], int(match[2]), int(match[3])) if match else cls("", 0, 0)

    def serialize(self) -> str:
        return f"{self.generation}.{self.sequence}.{self.purge_watermark}"


def choose_resync_mode(cursor: Cursor, head: Cursor) -> ResyncMode:
    """Compare a device's `cursor` with `head`, the position of the list's last change."""
    is_ahead = cursor.sequence > head.sequence or cursor.purge_watermark > head.purge_watermark
    if cursor.generation != head.generation or is_ahead:
        return ResyncMode.UPLOAD
    # The device misses a deletion only if the tombstone lay ahead of the cursor and was purged
    # after the cursor was issued.
    if head.purge_watermark > max(cursor.sequence, cursor.purge_watermark):
        return ResyncMode.REPLACE
    return ResyncMode.NONE
