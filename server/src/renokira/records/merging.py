"""Last write wins per field."""

from dataclasses import replace
from datetime import datetime
from typing import Any

from pydantic import ValidationError

from renokira.errors import InvalidFieldError
from renokira.records.changes import Change, StoredRecord, convert_to_milliseconds
from renokira.records.derived_schemas import CREATION_TIME_FIELDS, get_fields
from renokira.records.entities import PROJECT
from renokira.records.field_rules import apply_field_rules

MAX_CLOCK_LEAD_MILLISECONDS = 60_000


def select_winning_timestamps(
    change: Change, values: dict[str, Any], timestamps: dict[str, int], server_time: int
) -> dict[str, int]:
    """Return the new timestamp of each field of the change that replaces the stored value."""
    new_timestamps = {}
    for name, value in change.fields.items():
        stored_timestamp = timestamps.get(name, -1)
        timestamp = change.timestamps.get(name)
        is_ahead = timestamp is not None and timestamp > server_time + MAX_CLOCK_LEAD_MILLISECONDS
        if is_ahead and name in timestamps and value == values[name]:
            continue  # Stamping a replayed request again would change the record.
        if timestamp is None or is_ahead:
            timestamp = max(server_time, stored_timestamp + 1)
        if timestamp > stored_timestamp:
            new_timestamps[name] = timestamp
    return new_timestamps


def merge_change(record: StoredRecord, change: Change, now: datetime) -> StoredRecord | None:
    """Return the merged record, or None if no field wins. A record without content is new."""
    entity = change.entity
    server_time = convert_to_milliseconds(now)
    if record.content is None:
        values: dict[str, Any] = dict.fromkeys(CREATION_TIME_FIELDS, now)
        values |= {"id": record.id, "projectId": record.project_id, "ownerId": record.owner_id}
    else:
        values = record.content.model_dump()

    new_timestamps = select_winning_timestamps(change, values, record.timestamps, server_time)
    if not new_timestamps and record.content is not None:
        return None
    values |= {name: change.fields[name] for name in new_timestamps}
    timestamps = dict.fromkeys(get_fields(entity), 0) | record.timestamps | new_timestamps
    if not entity.paired_fields.isdisjoint(new_timestamps):
        shared_timestamp = max(timestamps[name] for name in entity.paired_fields)
        timestamps |= dict.fromkeys(entity.paired_fields, shared_timestamp)
    if entity is PROJECT:
        values["updatedAt"] = now
        timestamps["updatedAt"] = max(server_time, timestamps["updatedAt"] + 1)

    try:
        content = entity.schema.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldError(detail["msg"], field=str(detail["loc"][0])) from None
    apply_field_rules(content, record.content, new_timestamps.keys())
    return replace(record, content=content, timestamps=timestamps)
