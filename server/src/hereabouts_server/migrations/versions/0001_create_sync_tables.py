"""Create the sync tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sync_lists",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("token_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("generation", sa.String(32), nullable=False),
        sa.Column("last_sequence", sa.BigInteger, nullable=False),
        sa.Column("purge_watermark", sa.BigInteger, nullable=False),
        sa.Column("record_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "sync_records",
        sa.Column("list_id", sa.Integer, sa.ForeignKey("sync_lists.id"), primary_key=True),
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("updated_at", sa.String(29), nullable=False),
        sa.Column("device_id", sa.String(64), nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("payload", sa.Text, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("tombstone_received_at", sa.BigInteger),
    )
    op.create_index(
        "ix_sync_records_list_id_sequence", "sync_records", ["list_id", "sequence"], unique=True
    )
    op.create_index(
        "ix_sync_records_tombstone_received_at",
        "sync_records",
        ["tombstone_received_at"],
        sqlite_where=sa.text("tombstone_received_at IS NOT NULL"),
        postgresql_where=sa.text("tombstone_received_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("sync_records")
    op.drop_table("sync_lists")
