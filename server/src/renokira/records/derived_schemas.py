"""Derives the request and response types of an entity from its record schema."""

from collections.abc import Callable, Mapping
from functools import cache
from typing import Annotated, Any, NotRequired, cast
from uuid import UUID

from pydantic.fields import FieldInfo
from typing_extensions import TypedDict

from renokira.records.entities import Entity

RECORD_ID_ATTRIBUTES = {"id", "project_id"}
# The server fills these with the current time when a new record omits them.
CREATION_TIME_FIELDS = frozenset({"createdAt", "takenAt"})


@cache
def get_fields(entity: Entity) -> dict[str, FieldInfo]:
    """Return the entity's fields by camelCase name, without the ids."""
    return {
        info.alias or attribute: info
        for attribute, info in entity.schema.model_fields.items()
        if attribute not in RECORD_ID_ATTRIBUTES
    }


def get_field_type(info: FieldInfo) -> object:
    return Annotated[info.annotation, *info.metadata] if info.metadata else info.annotation


def create_typed_dict(entity: Entity, suffix: str, types: Mapping[str, object]) -> type:
    create_type = cast(Callable[[str, Any], type], TypedDict)
    return create_type(f"{entity.schema.__name__}{suffix}", dict(types))


def mark_optional(field_type: object) -> object:
    return NotRequired[field_type]


@cache
def derive_fields_type(entity: Entity) -> type:
    """Every field, as a pull returns them."""
    types = {name: get_field_type(info) for name, info in get_fields(entity).items()}
    return create_typed_dict(entity, "Fields", types)


@cache
def derive_patch_type(entity: Entity) -> type:
    """Any subset of the fields."""
    types = {name: mark_optional(get_field_type(info)) for name, info in get_fields(entity).items()}
    return create_typed_dict(entity, "Patch", types)


@cache
def derive_create_type(entity: Entity) -> type:
    """An optional id and the writable fields, of which those without a default are required."""
    types = {"id": mark_optional(UUID)}
    for name, info in get_fields(entity).items():
        if name not in entity.server_fields:
            is_required = info.is_required() and name not in CREATION_TIME_FIELDS
            field_type = get_field_type(info)
            types[name] = field_type if is_required else mark_optional(field_type)
    return create_typed_dict(entity, "Create", types)
