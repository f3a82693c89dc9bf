"""The fields of every entity. The CRUD and sync schemas are derived from these classes.

A field under "Derived" is a copy of a value that the app calculates, for server-side readers.
"""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    ConfigDict,
    Field,
    StrictBool,
    StringConstraints,
    ValidationInfo,
    field_validator,
)

from renokira.records.field_types import (
    NOT_BLANK,
    Amount,
    AmountOrZero,
    ApiPath,
    CalendarDate,
    CatalogueId,
    Count,
    DecimalRange,
    Factor,
    Instant,
    Name,
    Percent,
    ScheduledDate,
    SignedAmount,
    Total,
)
from renokira.schemas import WITHOUT_NUL, LongText, Schema, ShortText

MAX_TASK_COUNT = 500
MAX_LINE_COUNT_IN_SCOPE = 500
MAX_CHAT_MESSAGE_LENGTH = 50_000

TaskStatus = Literal["not_started", "in_progress", "blocked", "done"]
PhotoKind = Literal["inspiration", "progress", "receipt", "defect"]
PhotoSource = Literal["own", "contractor"]


class Record(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: UUID
    project_id: UUID


class NoWorkPeriod(Schema):
    name: ShortText
    start_date: CalendarDate
    end_date: CalendarDate

    @field_validator("end_date")
    @classmethod
    def check_end_date(cls, end_date: CalendarDate, info: ValidationInfo) -> CalendarDate:
        if end_date < info.data.get("start_date", end_date):
            raise ValueError("endDate must not be before startDate")
        return end_date


class Project(Record):
    owner_id: UUID
    name: Annotated[str, StringConstraints(max_length=60, pattern=NOT_BLANK)]
    property_type_id: CatalogueId
    age_years: Annotated[int, Field(strict=True, ge=0, le=99)]
    floor_area_sqm: Annotated[Decimal, DecimalRange(10, 1_000)]
    tier: Literal["budget", "standard", "premium"]
    category_ids: Annotated[list[CatalogueId], Field(min_length=1, max_length=100)]
    start_date: CalendarDate
    budget_sgd: Amount | None = None
    should_skip_public_holidays: StrictBool = False
    no_work_periods: list[NoWorkPeriod] = Field(default=[], max_length=50)
    created_at: Instant
    updated_at: Instant
    # Derived
    status: Literal["planning", "in_progress", "completed"] | None = None
    forecast_sgd: Total | None = None
    percent_complete: Percent | None = None
    projected_handover_date: ScheduledDate | None = None

    def is_in_scope(self, category_id: str, property_type_id: str | None) -> bool:
        """Whether an estimate line with these values counts towards the estimate."""
        is_for_property_type = property_type_id in (None, self.property_type_id)
        return is_for_property_type and category_id in self.category_ids


class EstimateLine(Record):
    # benchmark_id and property_type_id are null on a custom line.
    benchmark_id: CatalogueId | None = None
    property_type_id: CatalogueId | None = None
    category_id: CatalogueId
    order: Count = 0
    item: ShortText = ""
    unit: Literal["sqm", "lot", "point", "unit"] = "lot"
    qty_per_sqm: Factor = Decimal(0)
    rate_budget: Factor = Decimal(0)
    rate_standard: Factor = Decimal(0)
    rate_premium: Factor = Decimal(0)
    quantity_override: Factor | None = None
    rate_override: Factor | None = None
    is_excluded: StrictBool = False
    # Derived
    quantity: Total | None = None
    unit_rate: Total | None = None
    amount: Total | None = None


class Task(Record):
    name: Name
    category_id: CatalogueId | None = None
    duration_days: Annotated[int, Field(strict=True, ge=1, le=120)]
    predecessor_ids: list[UUID] = Field(default=[], max_length=MAX_TASK_COUNT)
    status: TaskStatus = "not_started"
    percent_done: Percent = 0
    is_milestone: StrictBool = False
    is_handover: StrictBool = False
    milestone_name: ShortText | None = None
    earliest_start_date: CalendarDate | None = None
    order: Count = 0
    # Derived
    early_start: ScheduledDate | None = None
    early_finish: ScheduledDate | None = None
    slack_days: Count | None = None
    critical: StrictBool | None = None


class Vendor(Record):
    name: Name
    trade: ShortText = ""
    phone: ShortText = ""


class Expense(Record):
    amount: Amount
    date: CalendarDate
    category_id: CatalogueId
    vendor_id: UUID | None = None
    note: LongText = ""
    paid: StrictBool = False
    is_refund: StrictBool = False
    change_order_id: UUID | None = None
    # An expense with a quote_id is a payment stage, due when the task in task_id ends.
    quote_id: UUID | None = None
    task_id: UUID | None = None
    created_at: Instant
    # Derived. Set only on an unpaid stage with a task; any other expense is due on its date.
    due_date: ScheduledDate | None = None


class ChangeOrder(Record):
    title: Name
    cost_delta: SignedAmount = Decimal(0)
    days_delta: Annotated[int, Field(strict=True, ge=0, le=365)] = 0
    reason: LongText = ""
    status: Literal["proposed", "approved", "rejected"] = "proposed"
    created_at: Instant


class QuoteItem(Schema):
    category_id: CatalogueId
    # Null means that the category is included in another amount.
    amount: AmountOrZero | None


class Quote(Record):
    vendor_id: UUID | None = None
    status: Literal["received", "accepted", "withdrawn"] = "received"
    is_main_contract: StrictBool = False
    items: list[QuoteItem] = Field(default=[], max_length=100)
    lump_sum: AmountOrZero | None = None
    discount: AmountOrZero = Decimal(0)
    gst: Literal["included", "added", "none"] = "included"
    # Null covers every line of the items' categories.
    covered_line_ids: Annotated[list[UUID], Field(max_length=MAX_LINE_COUNT_IN_SCOPE)] | None = None
    date: CalendarDate
    note: LongText = ""
    created_at: Instant


class Defect(Record):
    room: ShortText
    description: LongText
    vendor_id: UUID | None = None
    status: Literal["open", "fixed", "checked"] = "open"
    created_at: Instant


class Photo(Record):
    kind: PhotoKind
    source: PhotoSource
    caption: LongText = ""
    task_id: UUID | None = None
    expense_id: UUID | None = None
    defect_id: UUID | None = None
    taken_at: Instant
    blob_url: ApiPath
    thumbnail_url: ApiPath
    width: Count
    height: Count


class ChatMessage(Record):
    role: Literal["user", "assistant"]
    text: Annotated[str, StringConstraints(max_length=MAX_CHAT_MESSAGE_LENGTH, pattern=WITHOUT_NUL)]
    question_id: UUID | None = None
    article_ids: list[CatalogueId] = Field(default=[], max_length=20)
    is_interrupted: StrictBool = False
    is_reported: StrictBool = False
    created_at: Instant
