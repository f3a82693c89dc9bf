"""Field types of the record schemas. Each accepts only the JSON type that OpenAPI declares."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    GetCoreSchemaHandler,
    GetJsonSchemaHandler,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import CoreSchema, core_schema

from renokira.schemas import MAX_NAME_LENGTH

MAX_AMOUNT = 10_000_000
# A derived total can exceed the limit of a single amount.
MAX_TOTAL = 10**15
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)

NOT_BLANK = r"^[^\x00]*[^\s\x00][^\x00]*$"
STARTS_WITH_DATE = re.compile(r"\d{4}-\d{2}-\d{2}")


def require_number(value: object) -> object:
    if isinstance(value, str | bool):
        raise ValueError("must be a number")
    return value


def require_iso_date(value: object) -> object:
    """Refuse numbers and numeric strings, which pydantic reads as Unix times."""
    if isinstance(value, date) or (isinstance(value, str) and STARTS_WITH_DATE.match(value)):
        return value
    raise ValueError("must be in ISO 8601 format")


def normalise_instant(value: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, the precision of a JavaScript Date."""
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise ValueError("year must be between 1970 and 2999")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_instant(value: datetime) -> str:
    """Match Date.toISOString, so that the app can sort instants as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


@dataclass(frozen=True)
class DecimalRange:
    """Annotates a Decimal that is a bounded number in JSON."""

    minimum: float
    maximum: float
    decimal_places: int | None = None

    def __get_pydantic_core_schema__(self, _type: type, _: GetCoreSchemaHandler) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            require_number,
            core_schema.decimal_schema(
                ge=Decimal(str(self.minimum)),
                le=Decimal(str(self.maximum)),
                decimal_places=self.decimal_places,
            ),
            serialization=core_schema.plain_serializer_function_ser_schema(float, when_used="json"),
        )

    def __get_pydantic_json_schema__(
        self, _schema: CoreSchema, _: GetJsonSchemaHandler
    ) -> dict[str, Any]:
        return {"type": "number", "minimum": self.minimum, "maximum": self.maximum}


Name = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=NOT_BLANK)]
CatalogueId = Name
ApiPath = Annotated[str, StringConstraints(max_length=200, pattern=r"^/projects/[\w/.-]+$")]

Amount = Annotated[Decimal, DecimalRange(0.01, MAX_AMOUNT, decimal_places=2)]
AmountOrZero = Annotated[Decimal, DecimalRange(0, MAX_AMOUNT, decimal_places=2)]
SignedAmount = Annotated[Decimal, DecimalRange(-MAX_AMOUNT, MAX_AMOUNT, decimal_places=2)]
Factor = Annotated[Decimal, DecimalRange(0, MAX_AMOUNT)]
Total = Annotated[Decimal, DecimalRange(-MAX_TOTAL, MAX_TOTAL)]

Percent = Annotated[int, Field(strict=True, ge=0, le=100)]
Count = Annotated[int, Field(strict=True, ge=0, le=2**31 - 1)]

CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31)), BeforeValidator(require_iso_date)
]
# The longest permitted schedule ends centuries after its start date.
ScheduledDate = Annotated[
    date, Field(ge=date(1900, 1, 1), le=date(3999, 12, 31)), BeforeValidator(require_iso_date)
]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_date),
    AfterValidator(normalise_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
