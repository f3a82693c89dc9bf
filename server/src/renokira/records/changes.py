"""The input and the state of the write path."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from renokira.errors import ForbiddenError
from renokira.records.derived_schemas import RECORD_ID_ATTRIBUTES
from renokira.records.entities import Entity
from renokira.records.schemas import Record


@dataclass(frozen=True)
class Change:
    """An edit to one record. A field without a timestamp is stamped by the server."""

    entity: Entity
    id: UUID
    project_id: UUID
    is_deleted: bool = False
    fields: Mapping[str, Any] = field(default_factory=dict)
    timestamps: Mapping[str, int] = field(default_factory=dict)
    can_set_server_fields: bool = False
    # Leaves an existing record as it is.
    is_create_only: bool = False

    def iterate_references(self) -> Iterator[tuple[str, UUID]]:
        """Yield the field name and the id of each record that the change refers to."""
        for name in self.entity.references:
            value = self.fields.get(name) or []
            for record_id in value if isinstance(value, list) else [value]:
                yield name, record_id


@dataclass
class StoredRecord:
    entity: Entity
    id: UUID
    owner_id: UUID
    project_id: UUID
    # None in a tombstone.
    content: Record | None = None
    timestamps: dict[str, int] = field(default_factory=dict)
    revision: int = 0

    @property
    def is_deleted(self) -> bool:
        return self.content is None

    def check_owner(self, user_id: UUID) -> None:
        if self.owner_id != user_id:
            raise ForbiddenError("The record belongs to another user.", record_id=str(self.id))

    def dump_fields(self) -> dict[str, Any]:
        """Return the fields as JSON values by camelCase name."""
        if self.content is None:
            return {}
        return self.content.model_dump(mode="json", exclude=RECORD_ID_ATTRIBUTES)


def convert_to_milliseconds(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)
