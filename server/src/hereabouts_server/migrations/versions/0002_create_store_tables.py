"""Create the store tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "store_imports",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer, "sqlite"), primary_key=True),
        sa.Column(
            "import_id",
            sa.Integer,
            sa.ForeignKey("store_imports.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("cell", sa.BigInteger, nullable=False),
        sa.Column("provider_place_id", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("category_rank", sa.SmallInteger, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("half_height", sa.Double, nullable=False),
        sa.Column("half_width", sa.Double, nullable=False),
    )
    op.create_index("ix_stores_import_id", "stores", ["import_id"])
    op.create_index(
        "ix_stores_lookup",
        "stores",
        [
            "cell",
            "import_id",
            "provider_place_id",
            "category_rank",
            "category",
            "name",
            "lat",
            "lon",
            "half_height",
            "half_width",
        ],
    )


def downgrade() -> None:
    op.drop_table("stores")
    op.drop_table("store_imports")
