"""Maps OpenStreetMap tags to a store's name and categories."""

import re
from typing import Protocol

from hereabouts_server.places.store import StoreCategory

# An object without any of these keys has no category.
CATEGORY_KEYS = ("shop", "amenity", "healthcare", "post_office", "post_office:type")

_NAME_KEYS = ("name", "brand", "operator")
_LIFECYCLE_PREFIXES = (
    "disused",
    "abandoned",
    "was",
    "closed",
    "demolished",
    "razed",
    "removed",
    "destroyed",
    "construction",
    "proposed",
    "planned",
)
_VACANT_SHOP_VALUES = {"vacant", "no"}

_CATEGORY_BY_AMENITY = {
    "pharmacy": StoreCategory.PHARMACY,
    "bank": StoreCategory.BANK,
    "post_office": StoreCategory.POST_OFFICE,
}
_CATEGORY_BY_SHOP = {
    "supermarket": StoreCategory.GROCERY,
    "convenience": StoreCategory.GROCERY,
    "greengrocer": StoreCategory.GROCERY,
    "bakery": StoreCategory.GROCERY,
    "butcher": StoreCategory.GROCERY,
    "deli": StoreCategory.GROCERY,
    "seafood": StoreCategory.GROCERY,
    "frozen_food": StoreCategory.GROCERY,
    "health_food": StoreCategory.GROCERY,
    "farm": StoreCategory.GROCERY,
    "grocery": StoreCategory.GROCERY,
    "food": StoreCategory.GROCERY,
    "general": StoreCategory.GROCERY,
    "chemist": StoreCategory.PHARMACY,
    "doityourself": StoreCategory.HARDWARE,
    "hardware": StoreCategory.HARDWARE,
    "paint": StoreCategory.HARDWARE,
}
_HARDWARE_TRADES = {"building_supplies", "plumbing", "timber"}

# These shops sell groceries only if they belong to one of the brands in the pattern.
_GENERAL_MERCHANDISE_SHOPS = {"department_store", "wholesale", "variety_store"}
_GROCERY_BRAND_PATTERN = re.compile(
    r"\b(wal[- ]?mart|(super|city)?target|costco|sam['\u2019]?s club"
    r"|dollar general|dollar tree|family dollar|dollarama|99 ?(cents?|¢) only)\b",
    re.IGNORECASE,
)


class Tags(Protocol):
    """The lookup that `dict` and osmium's `TagList` have in common."""

    def get(self, key: str, /) -> str | None: ...


def get_store_name(tags: Tags) -> str:
    """Return the name, else the brand, else the operator, else an empty string."""
    for key in _NAME_KEYS:
        if name := (tags.get(key) or "").strip():
            return name
    return ""


def get_store_categories(tags: Tags) -> tuple[StoreCategory, ...]:
    """Return the categories of an open store, the main one first; otherwise an empty tuple."""
    shops = _split_values(tags, "shop")
    matches = [_CATEGORY_BY_AMENITY.get(amenity) for amenity in _split_values(tags, "amenity")]
    matches += [_get_shop_category(shop, tags) for shop in shops]
    if "pharmacy" in _split_values(tags, "healthcare") or (shops and tags.get("pharmacy") == "yes"):
        matches.append(StoreCategory.PHARMACY)
    if "post_partner" in _split_values(tags, "post_office") + _split_values(
        tags, "post_office:type"
    ):
        matches.append(StoreCategory.POST_OFFICE)

    if not any(matches) or _is_closed(tags):
        return ()
    return tuple(dict.fromkeys(category for category in matches if category))


def _get_shop_category(shop: str, tags: Tags) -> StoreCategory | None:
    if shop in _GENERAL_MERCHANDISE_SHOPS:
        sells_groceries = any(
            _GROCERY_BRAND_PATTERN.search(tags.get(key) or "") for key in _NAME_KEYS
        )
        return StoreCategory.GROCERY if sells_groceries else None
    if shop == "trade":
        sells_hardware = _HARDWARE_TRADES.intersection(_split_values(tags, "trade"))
        return StoreCategory.HARDWARE if sells_hardware else None
    return _CATEGORY_BY_SHOP.get(shop)


def _is_closed(tags: Tags) -> bool:
    if tags.get("disused") == "yes" or tags.get("abandoned") == "yes":
        return True
    if tags.get("amenity"):
        return False
    if shop := tags.get("shop"):
        return shop in _VACANT_SHOP_VALUES
    # Mappers prefix the main key (`disused:amenity=pharmacy`) and often leave a secondary tag
    # (`healthcare=pharmacy`) behind.
    return any(
        tags.get(f"{prefix}:{key}") for prefix in _LIFECYCLE_PREFIXES for key in ("shop", "amenity")
    )


def _split_values(tags: Tags, key: str) -> list[str]:
    values = tags.get(key)
    return [value.strip() for value in values.split(";")] if values else []
