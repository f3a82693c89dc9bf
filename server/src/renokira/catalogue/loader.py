"""Turns the catalogue files into benchmarks and stores them."""

from decimal import Decimal
from pathlib import Path

from sqlalchemy import NullPool, create_engine, delete, insert, text

from renokira.catalogue.csv_rows import ItemCsvRow, PropertyTypeCsvRow
from renokira.catalogue.files import DEFAULT_DIRECTORY, CatalogueFiles, read_catalogue_files
from renokira.catalogue.models import MODELS
from renokira.catalogue.schemas import Benchmark, StoredCatalogue

# The most that the estimator multiplies exactly.
QTY_PER_SQM_DECIMAL_PLACES = 6


def load_catalogue(database_url: str, directory: Path = DEFAULT_DIRECTORY) -> StoredCatalogue:
    """Replace the stored catalogue in one transaction, or raise CatalogueError and keep it."""
    catalogue = build_catalogue(read_catalogue_files(directory))
    tables = catalogue.model_dump(by_alias=False)
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        # This lock makes a second load wait, and lets readers continue.
        connection.execute(text("LOCK TABLE property_types IN EXCLUSIVE MODE"))
        for model in reversed(MODELS.values()):
            connection.execute(delete(model))
        for field, model in MODELS.items():
            rows = [{"order": index, **row} for index, row in enumerate(tables[field])]
            connection.execute(insert(model), rows)
    return catalogue


def build_catalogue(files: CatalogueFiles) -> StoredCatalogue:
    return StoredCatalogue.model_validate(
        {
            "property_types": files.property_types.values(),
            "work_categories": [
                {**dict(category), "order": order}
                for order, category in enumerate(files.categories.values())
            ],
            "benchmarks": [
                build_benchmark(files, item, property_type, order)
                for order, item in enumerate(files.items.values())
                for property_type in files.property_types.values()
                if property_type.id in files.quantities[item.id].get_quantities()
            ],
            "scope_presets": files.presets.values(),
        }
    )


def build_benchmark(
    files: CatalogueFiles, item: ItemCsvRow, property_type: PropertyTypeCsvRow, order: int
) -> Benchmark:
    quantity = files.quantities[item.id].get_quantities()[property_type.id]
    # The estimator fixes a lot's quantity at 1, so its count multiplies the rates instead.
    if item.unit == "lot":
        count, qty_per_sqm = int(quantity), Decimal(0)
    else:
        count = 1
        qty_per_sqm = round(quantity / property_type.typical_area_sqm, QTY_PER_SQM_DECIMAL_PLACES)
    return Benchmark(
        id=f"{property_type.id}.{item.id}",
        property_type_id=property_type.id,
        category_id=item.category_id,
        order=order,
        item=item.name if count == 1 else f"{item.name} ({count})",
        unit=item.unit,
        qty_per_sqm=qty_per_sqm,
        rate_budget=item.rate_budget * count,
        rate_standard=item.rate_standard * count,
        rate_premium=item.rate_premium * count,
        source=files.sources[item.source_id].name,
    )
