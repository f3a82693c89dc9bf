"""Reads one catalogue file, as a spreadsheet saves it, into validated rows."""

import csv
import io
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

DELIMITERS = (",", ";", "\t")


class CatalogueError(Exception):
    """A catalogue file is invalid. The message names the file, the row and the cause."""


@dataclass(frozen=True)
class Location:
    file_name: str
    row_number: int

    def create_error(self, cause: str) -> CatalogueError:
        return CatalogueError(f"{self.file_name}, row {self.row_number}: {cause}")


class CsvRow(BaseModel):
    location: Location


Row = TypeVar("Row", bound=CsvRow)


def read_rows(path: Path, row_type: type[Row]) -> list[Row]:
    """Return the rows below the header. Empty rows are skipped, and an empty cell is no value."""
    text = read_text(path)
    delimiter = max(DELIMITERS, key=text.lstrip().partition("\n")[0].count)
    records = split_records(path.name, text, delimiter)
    if len(records) < 2:
        raise Location(path.name, 1).create_error("expected a header and at least one row")

    header_location, header = records[0]
    columns = [name.lower() for name in header]
    check_columns(header_location, columns, row_type)
    return [
        parse_row(location, columns, cells, row_type, delimiter) for location, cells in records[1:]
    ]


def read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except OSError as error:
        raise CatalogueError(f"{path}: {error.strerror}") from None
    except UnicodeDecodeError as error:
        location = Location(path.name, error.object[: error.start].count(b"\n") + 1)
        raise location.create_error('the text is not UTF-8; save it as "CSV UTF-8"') from None


def split_records(file_name: str, text: str, delimiter: str) -> list[tuple[Location, list[str]]]:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    records: list[tuple[Location, list[str]]] = []
    try:
        for row_number, cells in enumerate(reader, start=1):
            records.append((Location(file_name, row_number), [cell.strip() for cell in cells]))
    except csv.Error as error:
        raise Location(file_name, len(records) + 1).create_error(f"invalid CSV: {error}") from None
    return [(location, cells) for location, cells in records if any(cells)]


def check_columns(location: Location, columns: list[str], row_type: type[CsvRow]) -> None:
    missing = [name for name in row_type.model_fields if name not in ("location", *columns)]
    if missing:
        raise location.create_error(f"the header lacks the columns {', '.join(missing)}")
    for name in columns:
        if name and columns.count(name) > 1:
            raise location.create_error(f"the header repeats the column {name}")


def parse_row(
    location: Location, columns: list[str], cells: list[str], row_type: type[Row], delimiter: str
) -> Row:
    for index, cell in enumerate(cells):
        if cell and not (index < len(columns) and columns[index]):
            raise location.create_error(f"the cell {cell!r} has no column name")
    values = {column: cell for column, cell in zip(columns, cells, strict=False) if cell}
    try:
        return row_type.model_validate(
            {**values, "location": location}, context={"delimiter": delimiter}
        )
    except ValidationError as error:
        raise location.create_error(describe_error(error, values)) from None


def describe_error(error: ValidationError, values: dict[str, str]) -> str:
    detail = error.errors()[0]
    cause = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return cause
    column = str(detail["loc"][0])
    return f"{column} is {values[column]!r}: {cause}" if column in values else f"{column} is empty"
