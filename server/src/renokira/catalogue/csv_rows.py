"""The columns of each catalogue file, and the rules that concern a single row."""

import re
from decimal import Decimal
from typing import Annotated, Self

from pydantic import (
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    model_validator,
)

from renokira.catalogue.csv_reader import CsvRow
from renokira.catalogue.schemas import BenchmarkUnit, PropertyGroup

CURRENCY_PREFIX = re.compile(r"^(S?\$|SGD)\s*")
GROUPED_NUMBER = re.compile(r"[1-9]\d{0,2}(,\d{3})+(\.\d+)?")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")


def normalise_number(cell: str, info: ValidationInfo) -> str:
    """Remove a spreadsheet's currency symbol and thousands separators from `cell`."""
    number = CURRENCY_PREFIX.sub("", cell)
    # Spreadsheets separate cells with semicolons where the comma is the decimal mark.
    if info.context == {"delimiter": ";"}:
        if AMBIGUOUS_NUMBER.fullmatch(number):
            raise ValueError("the separator could be a decimal mark or a thousands separator")
        return number.replace(",", ".")
    return number.replace(",", "") if GROUPED_NUMBER.fullmatch(number) else number


SpreadsheetNumber = BeforeValidator(normalise_number)
Id = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]+$", max_length=40)]
IdList = Annotated[list[Id], BeforeValidator(lambda cell: cell.split())]
# Shorter than a record's name, because a lot's count is appended to its item name.
Label = Annotated[str, StringConstraints(pattern=r"^[^\x00-\x1f]+$", max_length=100)]
Rate = Annotated[Decimal, Field(gt=0, le=100_000, decimal_places=2), SpreadsheetNumber]
Quantity = Annotated[Decimal, Field(ge=0, le=10_000, decimal_places=2), SpreadsheetNumber]
Area = Annotated[int, Field(ge=10, le=1_000), SpreadsheetNumber]


class PropertyTypeCsvRow(CsvRow):
    id: Id
    name: Label
    group: PropertyGroup
    size_factor: Annotated[Decimal, Field(gt=0, le=10, decimal_places=2), SpreadsheetNumber]
    min_area_sqm: Area
    typical_area_sqm: Area
    max_area_sqm: Area
    is_extrapolated: bool

    @model_validator(mode="after")
    def check_area_order(self) -> Self:
        if not self.min_area_sqm <= self.typical_area_sqm <= self.max_area_sqm:
            raise ValueError("expected min_area_sqm <= typical_area_sqm <= max_area_sqm")
        return self


class CategoryCsvRow(CsvRow):
    id: Id
    name: Label
    description: Label
    default_duration_days: Annotated[int, Field(ge=0, le=120), SpreadsheetNumber]
    predecessor_category_ids: IdList = Field(default_factory=list)
    milestone_name: Label | None = None
    is_expense_only: bool

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if self.default_duration_days == 0 and not self.is_expense_only:
            raise ValueError("default_duration_days must be at least 1 for a work category")
        return self


class SourceCsvRow(CsvRow):
    id: Id
    name: Label
    url: str | None = None


class ItemCsvRow(CsvRow):
    id: Id
    category_id: Id
    name: Label
    unit: BenchmarkUnit
    rate_budget: Rate
    rate_standard: Rate
    rate_premium: Rate
    source_id: Id
    published_low: Rate | None = None
    published_high: Rate | None = None

    @model_validator(mode="after")
    def check_rate_order(self) -> Self:
        if not self.rate_budget < self.rate_standard < self.rate_premium:
            raise ValueError("expected rate_budget < rate_standard < rate_premium")
        return self


class QuantityCsvRow(CsvRow):
    """Every column but item_id is a property type id."""

    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[str, Quantity] = Field(init=False)

    item_id: Id

    def get_quantities(self) -> dict[str, Decimal]:
        return {column: value for column, value in self.__pydantic_extra__.items() if value}


class PresetCsvRow(CsvRow):
    id: Id
    group: PropertyGroup
    name: Label
    category_ids: IdList
