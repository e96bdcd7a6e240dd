"""Tables of the sync relay. They hold merge metadata and ciphertext only."""

from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    ForeignKey,
    Index,
    Integer,
    LargeBinary,
    String,
    Table,
    Text,
    text,
)

from hereabouts_server.database import metadata

sync_lists = Table(
    "sync_lists",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("token_hash", LargeBinary, nullable=False, unique=True),
    # Random. A cursor of another generation describes a history that this database lacks.
    Column("generation", String(32), nullable=False),
    Column("last_sequence", BigInteger, nullable=False),
    # The highest sequence number among the tombstones that were purged.
    Column("purge_watermark", BigInteger, nullable=False),
    Column("record_count", Integer, nullable=False),
)

sync_records = Table(
    "sync_records",
    metadata,
    Column("list_id", ForeignKey(sync_lists.c.id), primary_key=True),
    # id, updated_at, device_id and is_deleted are the ciphertext's associated data, so they are
    # stored exactly as received: a normalized value would fail authentication on the device.
    Column("id", String(36), primary_key=True),
    Column("updated_at", String(29), nullable=False),
    Column("device_id", String(64), nullable=False),
    Column("is_deleted", Boolean, nullable=False),
    Column("payload", Text, nullable=False),
    Column("sequence", BigInteger, nullable=False),
    # Unix seconds by the server's clock; NULL for a live record.
    Column("tombstone_received_at", BigInteger),
    Index(None, "list_id", "sequence", unique=True),
    Index(
        None,
        "tombstone_received_at",
        sqlite_where=text("tombstone_received_at IS NOT NULL"),
        postgresql_where=text("tombstone_received_at IS NOT NULL"),
    ),
)
