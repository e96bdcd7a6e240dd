"""Tables of the imported stores."""

from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    Column,
    Double,
    ForeignKey,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
)

from hereabouts_server.database import metadata


class ImportStatus(StrEnum):
    LOADING = "loading"
    ACTIVE = "active"
    RETIRED = "retired"


# One row for each version of a region. Lookups see only the stores of active imports.
store_imports = Table(
    "store_imports",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("region", Text, nullable=False),
    Column("status", Text, nullable=False),
    # A higher id means a newer import, so SQLite must not reuse ids.
    sqlite_autoincrement=True,
)

# One row for each category of a store.
stores = Table(
    "stores",
    metadata,
    Column("id", BigInteger().with_variant(Integer, "sqlite"), primary_key=True),
    Column(
        "import_id", ForeignKey(store_imports.c.id, ondelete="CASCADE"), nullable=False, index=True
    ),
    # The grid cell of the centre; see geometry.compute_cell.
    Column("cell", BigInteger, nullable=False),
    Column("provider_place_id", Text, nullable=False),
    Column("name", Text, nullable=False),
    Column("category", Text, nullable=False),
    # 0 for the store's main category.
    Column("category_rank", SmallInteger, nullable=False),
    # The fields of geometry.BoundingBox.
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    Column("half_height", Double, nullable=False),
    Column("half_width", Double, nullable=False),
    # A covering index: a lookup reads a few adjacent pages instead of one table page for each row.
    Index(
        "ix_stores_lookup",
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
    ),
)
