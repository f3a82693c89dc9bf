from datetime import date
from typing import Literal

from renokira.schemas import JsonDecimal, Schema

PropertyGroup = Literal["hdb", "condo", "landed", "other"]
BenchmarkUnit = Literal["sqm", "lot", "point", "unit"]


class PropertyType(Schema):
    id: str
    name: str
    group: PropertyGroup
    size_factor: JsonDecimal
    min_area_sqm: int
    max_area_sqm: int
    is_extrapolated: bool


class WorkCategory(Schema):
    id: str
    name: str
    description: str
    order: int
    default_duration_days: int
    predecessor_category_ids: list[str]
    milestone_name: str | None
    is_expense_only: bool


class Benchmark(Schema):
    id: str
    property_type_id: str
    category_id: str
    order: int
    item: str
    unit: BenchmarkUnit
    qty_per_sqm: JsonDecimal
    rate_budget: JsonDecimal
    rate_standard: JsonDecimal
    rate_premium: JsonDecimal
    source: str


class ScopePreset(Schema):
    id: str
    group: PropertyGroup
    name: str
    category_ids: list[str]


class PublicHoliday(Schema):
    date: date
    name: str


class StoredCatalogue(Schema):
    """The part of the catalogue that the operator maintains."""

    property_types: list[PropertyType]
    work_categories: list[WorkCategory]
    benchmarks: list[Benchmark]
    scope_presets: list[ScopePreset]


class Catalogue(StoredCatalogue):
    public_holidays: list[PublicHoliday]
