"""One index table for all records, and one content table for each entity.

A tombstone is a row in the index table alone. Id fields have no foreign keys, because a reference
to a deleted record is valid.
"""

import datetime as dt
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from renokira.database import Base
from renokira.records.user import User

MONEY = Numeric(10, 2)


class SyncEpochRow(Base):
    """The table holds exactly one row."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reset_at: Mapped[dt.datetime | None]


class RecordRow(Base):
    __tablename__ = "records"
    __table_args__ = (Index(None, "owner_id", "revision"), Index(None, "project_id", "entity"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    project_id: Mapped[UUID]
    entity: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    # Milliseconds since the Unix epoch, by camelCase field name.
    timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)


class ContentRow(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(
        ForeignKey(RecordRow.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    project_id: Mapped[UUID] = mapped_column(index=True, sort_order=-1)


class ProjectRow(ContentRow):
    __tablename__ = "projects"

    owner_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    property_type_id: Mapped[str]
    age_years: Mapped[int]
    floor_area_sqm: Mapped[Decimal]
    tier: Mapped[str]
    category_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    start_date: Mapped[dt.date]
    budget_sgd: Mapped[Decimal | None] = mapped_column(MONEY)
    should_skip_public_holidays: Mapped[bool]
    no_work_periods: Mapped[list[Any]] = mapped_column(JSONB)
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]
    status: Mapped[str | None]
    forecast_sgd: Mapped[Decimal | None]
    percent_complete: Mapped[int | None]
    projected_handover_date: Mapped[dt.date | None]


class EstimateLineRow(ContentRow):
    __tablename__ = "estimate_lines"

    benchmark_id: Mapped[str | None]
    property_type_id: Mapped[str | None]
    category_id: Mapped[str]
    order: Mapped[int]
    item: Mapped[str]
    unit: Mapped[str]
    qty_per_sqm: Mapped[Decimal]
    rate_budget: Mapped[Decimal]
    rate_standard: Mapped[Decimal]
    rate_premium: Mapped[Decimal]
    quantity_override: Mapped[Decimal | None]
    rate_override: Mapped[Decimal | None]
    is_excluded: Mapped[bool]
    quantity: Mapped[Decimal | None]
    unit_rate: Mapped[Decimal | None]
    amount: Mapped[Decimal | None]


class TaskRow(ContentRow):
    __tablename__ = "tasks"

    name: Mapped[str]
    category_id: Mapped[str | None]
    duration_days: Mapped[int]
    predecessor_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[str]
    percent_done: Mapped[int]
    is_milestone: Mapped[bool]
    is_handover: Mapped[bool]
    milestone_name: Mapped[str | None]
    earliest_start_date: Mapped[dt.date | None]
    order: Mapped[int]
    early_start: Mapped[dt.date | None]
    early_finish: Mapped[dt.date | None]
    slack_days: Mapped[int | None]
    critical: Mapped[bool | None]


class VendorRow(ContentRow):
    __tablename__ = "vendors"

    name: Mapped[str]
    trade: Mapped[str]
    phone: Mapped[str]


class ExpenseRow(ContentRow):
    __tablename__ = "expenses"

    amount: Mapped[Decimal] = mapped_column(MONEY)
    date: Mapped[dt.date]
    category_id: Mapped[str]
    vendor_id: Mapped[UUID | None]
    note: Mapped[str]
    paid: Mapped[bool]
    is_refund: Mapped[bool]
    change_order_id: Mapped[UUID | None]
    quote_id: Mapped[UUID | None]
    task_id: Mapped[UUID | None]
    created_at: Mapped[dt.datetime]
    due_date: Mapped[dt.date | None]


class ChangeOrderRow(ContentRow):
    __tablename__ = "change_orders"

    title: Mapped[str]
    cost_delta: Mapped[Decimal] = mapped_column(MONEY)
    days_delta: Mapped[int]
    reason: Mapped[str]
    status: Mapped[str]
    created_at: Mapped[dt.datetime]


class QuoteRow(ContentRow):
    __tablename__ = "quotes"

    vendor_id: Mapped[UUID | None]
    status: Mapped[str]
    is_main_contract: Mapped[bool]
    items: Mapped[list[Any]] = mapped_column(JSONB)
    lump_sum: Mapped[Decimal | None] = mapped_column(MONEY)
    discount: Mapped[Decimal] = mapped_column(MONEY)
    gst: Mapped[str]
    covered_line_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    date: Mapped[dt.date]
    note: Mapped[str]
    created_at: Mapped[dt.datetime]


class DefectRow(ContentRow):
    __tablename__ = "defects"

    room: Mapped[str]
    description: Mapped[str]
    vendor_id: Mapped[UUID | None]
    status: Mapped[str]
    created_at: Mapped[dt.datetime]


class PhotoRow(ContentRow):
    __tablename__ = "photos"

    kind: Mapped[str]
    source: Mapped[str]
    caption: Mapped[str]
    task_id: Mapped[UUID | None]
    expense_id: Mapped[UUID | None]
    defect_id: Mapped[UUID | None]
    taken_at: Mapped[dt.datetime]
    blob_url: Mapped[str]
    thumbnail_url: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]


class ChatMessageRow(ContentRow):
    __tablename__ = "chat_messages"

    role: Mapped[str]
    text: Mapped[str]
    question_id: Mapped[UUID | None]
    article_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_interrupted: Mapped[bool]
    is_reported: Mapped[bool]
    created_at: Mapped[dt.datetime]
