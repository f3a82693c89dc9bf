"""Reads a directory of catalogue files and checks the rules that span rows and files."""

from collections.abc import Callable, Container, Iterable
from dataclasses import dataclass
from graphlib import CycleError, TopologicalSorter
from pathlib import Path

from renokira.catalogue.csv_reader import CsvRow, Row, read_rows
from renokira.catalogue.csv_rows import (
    CategoryCsvRow,
    ItemCsvRow,
    PresetCsvRow,
    PropertyTypeCsvRow,
    QuantityCsvRow,
    SourceCsvRow,
)

DEFAULT_DIRECTORY = Path(__file__).parent / "data"
MAX_LOT_COUNT = 99
MAX_TASK_DURATION_DAYS = 120


@dataclass(frozen=True)
class CatalogueFiles:
    """The rows of each file by id, in file order."""

    property_types: dict[str, PropertyTypeCsvRow]
    categories: dict[str, CategoryCsvRow]
    sources: dict[str, SourceCsvRow]
    items: dict[str, ItemCsvRow]
    quantities: dict[str, QuantityCsvRow]
    presets: dict[str, PresetCsvRow]


def read_catalogue_files(directory: Path) -> CatalogueFiles:
    def read_file(name: str, row_type: type[Row], get_id: Callable[[Row], str]) -> dict[str, Row]:
        rows: dict[str, Row] = {}
        for row in read_rows(directory / name, row_type):
            first = rows.setdefault(get_id(row), row)
            if first is not row:
                cause = f"{get_id(row)} repeats row {first.location.row_number}"
                raise row.location.create_error(cause)
        return rows

    files = CatalogueFiles(
        property_types=read_file("property_types.csv", PropertyTypeCsvRow, lambda row: row.id),
        categories=read_file("categories.csv", CategoryCsvRow, lambda row: row.id),
        sources=read_file("sources.csv", SourceCsvRow, lambda row: row.id),
        items=read_file("items.csv", ItemCsvRow, lambda row: row.id),
        quantities=read_file("quantities.csv", QuantityCsvRow, lambda row: row.item_id),
        presets=read_file("presets.csv", PresetCsvRow, lambda row: f"{row.id} ({row.group})"),
    )
    check_references(files)
    check_category_links(files)
    check_durations(files)
    check_quantities(files)
    return files


def check_ids(row: CsvRow, ids: Iterable[str], known_ids: Container[str], description: str) -> None:
    for unknown_id in (value for value in ids if value not in known_ids):
        raise row.location.create_error(f"{unknown_id} is not {description}")


def check_references(files: CatalogueFiles) -> None:
    work_ids = {row.id for row in files.categories.values() if not row.is_expense_only}
    work_category = "a work category in categories.csv"
    for category in files.categories.values():
        check_ids(category, category.predecessor_category_ids, work_ids, work_category)
    for preset in files.presets.values():
        check_ids(preset, preset.category_ids, work_ids, work_category)
    for row in files.quantities.values():
        check_ids(row, [row.item_id], files.items, "an id in items.csv")
        check_ids(row, row.get_quantities(), files.property_types, "an id in property_types.csv")
    for item in files.items.values():
        check_ids(item, [item.category_id], work_ids, work_category)
        check_ids(item, [item.source_id], files.sources, "an id in sources.csv")
        check_ids(item, [item.id], files.quantities, "an item_id in quantities.csv")


def check_category_links(files: CatalogueFiles) -> None:
    links = {row.id: row.predecessor_category_ids for row in files.categories.values()}
    try:
        TopologicalSorter(links).prepare()
    except CycleError as error:
        cycle = error.args[1]
        cause = f"predecessor_category_ids form a cycle: {' -> '.join(cycle)}"
        raise files.categories[cycle[0]].location.create_error(cause) from None


def check_durations(files: CatalogueFiles) -> None:
    largest = max(files.property_types.values(), key=lambda row: row.size_factor)
    for category in files.categories.values():
        if category.default_duration_days * largest.size_factor > MAX_TASK_DURATION_DAYS:
            raise category.location.create_error(
                f"default_duration_days times the size_factor of {largest.id} exceeds a task's "
                f"limit of {MAX_TASK_DURATION_DAYS} days"
            )


def check_quantities(files: CatalogueFiles) -> None:
    for row in files.quantities.values():
        if files.items[row.item_id].unit != "lot":
            continue
        for column, count in row.get_quantities().items():
            if count % 1 or count > MAX_LOT_COUNT:
                raise row.location.create_error(
                    f"{column} is {count}: a lot needs a whole number up to {MAX_LOT_COUNT}"
                )
    for property_type in files.property_types.values():
        if not any(property_type.id in row.get_quantities() for row in files.quantities.values()):
            cause = f"quantities.csv has no quantity for {property_type.id}"
            raise property_type.location.create_error(cause)
