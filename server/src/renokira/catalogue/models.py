"""Catalogue tables. No project table refers to them, so a load can replace every row."""

from decimal import Decimal

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from renokira.database import Base


class PropertyTypeRow(Base):
    __tablename__ = "property_types"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    name: Mapped[str]
    group: Mapped[str]
    size_factor: Mapped[Decimal]
    min_area_sqm: Mapped[int]
    max_area_sqm: Mapped[int]
    is_extrapolated: Mapped[bool]


class WorkCategoryRow(Base):
    __tablename__ = "work_categories"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    name: Mapped[str]
    description: Mapped[str]
    default_duration_days: Mapped[int]
    predecessor_category_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    milestone_name: Mapped[str | None]
    is_expense_only: Mapped[bool]


class BenchmarkRow(Base):
    __tablename__ = "benchmarks"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    property_type_id: Mapped[str] = mapped_column(ForeignKey("property_types.id"))
    category_id: Mapped[str] = mapped_column(ForeignKey("work_categories.id"))
    item: Mapped[str]
    unit: Mapped[str]
    qty_per_sqm: Mapped[Decimal]
    rate_budget: Mapped[Decimal]
    rate_standard: Mapped[Decimal]
    rate_premium: Mapped[Decimal]
    source: Mapped[str]


class ScopePresetRow(Base):
    __tablename__ = "scope_presets"

    id: Mapped[str] = mapped_column(primary_key=True)
    group: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    name: Mapped[str]
    category_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))


# By field of StoredCatalogue. A table follows the tables that it refers to.
MODELS: dict[str, type[PropertyTypeRow | WorkCategoryRow | BenchmarkRow | ScopePresetRow]] = {
    "property_types": PropertyTypeRow,
    "work_categories": WorkCategoryRow,
    "benchmarks": BenchmarkRow,
    "scope_presets": ScopePresetRow,
}
