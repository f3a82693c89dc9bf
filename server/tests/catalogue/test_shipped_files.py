from decimal import Decimal

import pytest

from renokira.catalogue.files import DEFAULT_DIRECTORY, read_catalogue_files
from renokira.catalogue.loader import build_catalogue

FILES = read_catalogue_files(DEFAULT_DIRECTORY)
CATALOGUE = build_catalogue(FILES)
PUBLISHED_ITEMS = [item for item in FILES.items.values() if item.source_id != "model"]
# Few sources say whether their prices include GST, so it is allowed on the upper bound.
GST_FACTOR = Decimal("1.09")


def test_catalogue_has_over_200_benchmarks_from_over_50_items():
    assert len(CATALOGUE.benchmarks) > 200
    assert len(FILES.items) > 50


def test_every_interior_category_is_priced_for_every_property_type():
    priced = {(row.property_type_id, row.category_id) for row in CATALOGUE.benchmarks}

    unpriced = {
        category.id
        for category in CATALOGUE.work_categories
        for property_type in CATALOGUE.property_types
        if not category.is_expense_only and (property_type.id, category.id) not in priced
    }

    assert unpriced == {"exterior"}


def test_every_property_group_has_the_four_presets():
    assert {(preset.group, preset.id) for preset in CATALOGUE.scope_presets} == {
        (group, preset_id)
        for group in ("hdb", "condo", "landed", "other")
        for preset_id in ("new_home", "resale_full", "kitchen_and_bathrooms", "cosmetic_refresh")
    }


@pytest.mark.parametrize("item", PUBLISHED_ITEMS, ids=lambda item: item.id)
def test_standard_rate_is_inside_its_published_range(item):
    assert item.published_low <= item.rate_standard <= item.published_high * GST_FACTOR


@pytest.mark.parametrize("item", PUBLISHED_ITEMS, ids=lambda item: item.id)
def test_budget_and_premium_rates_are_within_25_percent_of_the_published_range(item):
    assert item.rate_budget >= item.published_low * Decimal("0.75")
    assert item.rate_premium <= item.published_high * GST_FACTOR * Decimal("1.25")
