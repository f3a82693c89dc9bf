"""Base classes, field types and OpenAPI declarations that the routes share."""

from decimal import Decimal
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, PlainSerializer, StringConstraints, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 2_000

# PostgreSQL cannot store NUL. A constrained string also refuses unpaired surrogates.
WITHOUT_NUL = r"^[^\x00]*$"
ShortText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH, pattern=WITHOUT_NUL)]

# pydantic serialises Decimal as a JSON string by default.
JsonDecimal = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def declare_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents a file as the successful response."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}
