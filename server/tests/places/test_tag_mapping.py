import pytest

from hereabouts_server.places.tag_mapping import get_store_categories, get_store_name


@pytest.mark.parametrize(
    ("tags", "expected_category"),
    [
        ({"shop": "supermarket"}, "grocery"),
        ({"shop": "bakery"}, "grocery"),
        ({"amenity": "pharmacy"}, "pharmacy"),
        ({"healthcare": "pharmacy"}, "pharmacy"),
        ({"shop": "chemist"}, "pharmacy"),
        ({"shop": "cosmetics", "pharmacy": "yes"}, "pharmacy"),
        ({"shop": "doityourself"}, "hardware"),
        ({"shop": "paint"}, "hardware"),
        ({"shop": "trade", "trade": "plumbing"}, "hardware"),
        ({"amenity": "bank"}, "bank"),
        ({"amenity": "post_office"}, "post_office"),
        ({"shop": "kiosk", "post_office": "post_partner"}, "post_office"),
        ({"shop": "kiosk", "post_office:type": "post_partner"}, "post_office"),
    ],
)
def test_store_tags_give_their_category(tags, expected_category):
    assert get_store_categories(tags) == (expected_category,)


@pytest.mark.parametrize(
    "tags",
    [
        {},
        {"amenity": "atm"},
        {"shop": "clothes"},
        {"shop": "trade", "trade": "agricultural_supplies"},
        {"amenity": "hospital", "pharmacy": "yes"},
    ],
)
def test_other_tags_give_no_category(tags):
    assert get_store_categories(tags) == ()


@pytest.mark.parametrize(
    "tags",
    [
        {"shop": "department_store", "brand": "Target"},
        {"shop": "department_store", "name": "Wal-Mart Supercenter"},
        {"shop": "wholesale", "name": "Costco Wholesale"},
        {"shop": "wholesale", "name": "Sam\u2019s Club"},
        {"shop": "variety_store", "name": "DOLLAR GENERAL #123"},
    ],
)
def test_general_merchandise_shop_of_a_grocery_brand_is_a_grocery(tags):
    assert get_store_categories(tags) == ("grocery",)


@pytest.mark.parametrize(
    "tags",
    [
        {"shop": "department_store", "brand": "Macy's"},
        {"shop": "variety_store", "name": "Targeted Gifts"},
        {"shop": "wholesale"},
    ],
)
def test_general_merchandise_shop_of_another_brand_has_no_category(tags):
    assert get_store_categories(tags) == ()


@pytest.mark.parametrize(
    ("tags", "expected_categories"),
    [
        ({"amenity": "atm;bank"}, ("bank",)),
        ({"shop": "hardware; convenience"}, ("hardware", "grocery")),
        ({"shop": "trade", "trade": "tiles;timber"}, ("hardware",)),
    ],
)
def test_every_value_of_a_semicolon_list_counts(tags, expected_categories):
    assert get_store_categories(tags) == expected_categories


@pytest.mark.parametrize(
    ("tags", "expected_categories"),
    [
        ({"shop": "supermarket", "pharmacy": "yes"}, ("grocery", "pharmacy")),
        ({"shop": "convenience", "post_office": "post_partner"}, ("grocery", "post_office")),
        ({"shop": "convenience", "amenity": "pharmacy"}, ("pharmacy", "grocery")),
    ],
)
def test_main_category_comes_first(tags, expected_categories):
    assert get_store_categories(tags) == expected_categories


def test_category_of_several_tags_appears_once():
    tags = {"amenity": "pharmacy", "healthcare": "pharmacy", "shop": "chemist"}

    assert get_store_categories(tags) == ("pharmacy",)


@pytest.mark.parametrize(
    "tags",
    [
        {"shop": "supermarket", "disused": "yes"},
        {"amenity": "bank", "abandoned": "yes"},
        {"disused:shop": "supermarket"},
        {"was:amenity": "pharmacy", "healthcare": "pharmacy"},
        {"shop": "vacant", "post_office": "post_partner"},
    ],
)
def test_closed_store_has_no_category(tags):
    assert get_store_categories(tags) == ()


def test_store_on_the_premises_of_a_closed_one_has_its_own_category():
    assert get_store_categories({"disused:amenity": "bank", "shop": "bakery"}) == ("grocery",)


@pytest.mark.parametrize(
    ("tags", "expected_name"),
    [
        ({"name": "Name", "brand": "Brand", "operator": "Operator"}, "Name"),
        ({"name": " ", "brand": "Brand", "operator": "Operator"}, "Brand"),
        ({"operator": "Operator"}, "Operator"),
        ({}, ""),
    ],
)
def test_name_falls_back_to_brand_then_operator(tags, expected_name):
    assert get_store_name(tags) == expected_name
