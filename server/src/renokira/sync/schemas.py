from typing import TYPE_CHECKING, Annotated, Any, Literal, NotRequired, Union
from uuid import UUID

from pydantic import (
    Field,
    StrictBool,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from typing_extensions import TypedDict

from renokira.records.derived_schemas import (
    create_typed_dict,
    derive_fields_type,
    derive_patch_type,
)
from renokira.records.entities import ENTITIES, Entity, EntityName
from renokira.schemas import Schema, ShortText

MAX_CHANGE_COUNT = 1_000
MAX_SAFE_INTEGER = 2**53 - 1

SafeInteger = Annotated[int, Field(strict=True, ge=0, le=MAX_SAFE_INTEGER)]
Timestamps = dict[str, SafeInteger]

RejectionCode = Literal[
    "invalid_field",
    "unknown_entity",
    "unknown_reference",
    "not_found",
    "limit_reached",
    "cycle",
    "handover_rule",
]


class ChangeKey(Schema):
    entity: ShortText
    id: ShortText


class Rejection(ChangeKey):
    code: RejectionCode
    field: str | None


class NoFields(TypedDict):
    pass


class Tombstone(Schema):
    entity: EntityName
    id: UUID
    project_id: UUID
    is_deleted: Literal[True]
    fields: NoFields
    timestamps: Timestamps


def derive_change_type(entity: Entity) -> type:
    types = {
        "entity": Literal[entity.name],
        "id": UUID,
        "projectId": UUID,
        "isDeleted": NotRequired[StrictBool],
        "fields": NotRequired[derive_patch_type(entity)],
        "timestamps": NotRequired[Timestamps],
    }
    return create_typed_dict(entity, "Change", types)


def derive_record_type(entity: Entity) -> type:
    types = {
        "entity": Literal[entity.name],
        "id": UUID,
        "projectId": UUID,
        "isDeleted": Literal[False],
        "fields": derive_fields_type(entity),
        "timestamps": Timestamps,
    }
    return create_typed_dict(entity, "Record", types)


def reject_invalid_change(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return a Rejection for an invalid change, so that the other changes still apply.

    A change without an entity and an id cannot be named in a rejection, and fails the request.
    """
    try:
        return validate(value)
    except ValidationError as error:
        key = ChangeKey.model_validate(value)
        location = error.errors()[0]["loc"][1:]
    if key.entity not in ENTITIES:
        return Rejection(entity=key.entity, id=key.id, code="unknown_entity", field=None)
    field = location[1] if location[0] == "fields" and len(location) > 1 else location[0]
    return Rejection(entity=key.entity, id=key.id, code="invalid_field", field=str(field))


# mypy cannot follow types that are built at run time.
if TYPE_CHECKING:
    PushedChange = dict[str, Any] | Rejection
    PulledRecord = dict[str, Any]
else:
    PushedChange = Annotated[
        Union[*map(derive_change_type, ENTITIES.values())],
        Field(discriminator="entity"),
        WrapValidator(reject_invalid_change),
    ]
    PulledRecord = Union[*map(derive_record_type, ENTITIES.values()), Tombstone]


class SyncRequest(Schema):
    cursor: SafeInteger
    changes: list[PushedChange] = Field(default_factory=list, max_length=MAX_CHANGE_COUNT)


class SyncResponse(Schema):
    cursor: int
    has_more: bool
    epoch: UUID
    server_time: int
    records: list[PulledRecord]
    rejections: list[Rejection]
