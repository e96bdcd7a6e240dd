"""Request and response bodies of the sync routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool

from hereabouts_server.schemas import ApiModel

MAX_PUSH_RECORDS = 200
MAX_PAYLOAD_LENGTH = 4096

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
TIMESTAMP_PATTERN = (
    r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"
    r"(Z|[+-]([01][0-9]|2[0-3]):[0-5][0-9])$"
)
PRINTABLE_ASCII_PATTERN = r"^[ -~]+$"
BASE64_PATTERN = r"^([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"


def validate_timestamp(value: str) -> str:
    """Reject a date that matches the pattern but does not exist, such as 30 February."""
    datetime.fromisoformat(value)
    return value


class SyncRecord(ApiModel):
    """An encrypted item or correction. Every field is returned exactly as it was pushed."""

    id: Annotated[str, Field(pattern=UUID_PATTERN, description="A UUID.")]
    updated_at: Annotated[
        str,
        Field(pattern=TIMESTAMP_PATTERN, description="ISO 8601, with milliseconds and a zone."),
        AfterValidator(validate_timestamp),
    ]
    device_id: Annotated[str, Field(max_length=64, pattern=PRINTABLE_ASCII_PATTERN)]
    is_deleted: StrictBool
    payload: Annotated[
        str,
        Field(max_length=MAX_PAYLOAD_LENGTH, pattern=BASE64_PATTERN, description="Base64."),
    ]


class PushRequest(ApiModel):
    records: Annotated[list[SyncRecord], Field(max_length=MAX_PUSH_RECORDS)]


class ResyncMode(StrEnum):
    """What the device does with a pull. Only the first page of a resync is not `none`.

    - `none`: merge the records.
    - `replace`: read every page, then drop local records that are absent and not pending.
    - `upload`: merge the records, and mark every local record pending.
    """

    NONE = "none"
    REPLACE = "replace"
    UPLOAD = "upload"


class PullResponse(ApiModel):
    records: list[SyncRecord]
    cursor: Annotated[
        str | None, Field(description="The next pull's `since`; null for an unknown list.")
    ]
    has_more: bool
    resync_mode: ResyncMode
