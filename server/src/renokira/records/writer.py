"""The one write path. No function here commits."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from renokira.errors import ApiError, NotFoundError
from renokira.records.batch import Batch, has_task_links
from renokira.records.changes import Change, StoredRecord
from renokira.records.entities import ENTITIES_BY_SCHEMA, PROJECT
from renokira.records.limits import load_record_counts
from renokira.records.reader import RecordT, load_by_id, load_by_project
from renokira.records.storage import save_records
from renokira.records.sync_state import SyncState, read_sync_state
from renokira.records.task_graph import load_task_graphs


@dataclass(frozen=True)
class WriteResult:
    previous_state: SyncState
    # The current state of every stored record that the changes name.
    records: dict[UUID, StoredRecord]
    # In revision order.
    written: list[StoredRecord]
    rejections: list[tuple[Change, ApiError]]

    def get_content(self, schema: type[RecordT], record_id: UUID) -> RecordT:
        content = self.records[record_id].content
        if not isinstance(content, schema):
            raise NotFoundError("The record was deleted.", record_id=str(record_id))
        return content


async def load_named_records(
    session: AsyncSession, user_id: UUID, changes: list[Change]
) -> dict[UUID, StoredRecord]:
    ids = {change.id for change in changes} | {change.project_id for change in changes}
    ids |= {record_id for change in changes for _, record_id in change.iterate_references()}
    records = await load_by_id(session, ids)
    for record in records:
        record.check_owner(user_id)
    deleted_ids = {
        change.id for change in changes if change.is_deleted and change.entity is PROJECT
    }
    records += await load_by_project(session, user_id, deleted_ids)
    return {record.id: record for record in records}


async def write_changes(
    session: AsyncSession, user_id: UUID, changes: list[Change], now: datetime
) -> WriteResult:
    """Apply the valid changes and reject the others.

    Raises ForbiddenError, and applies nothing, if a change names another user's record.
    """
    state = await read_sync_state(session, user_id, should_lock=True)
    records = await load_named_records(session, user_id, changes)
    creations = [change for change in changes if change.id not in records]
    linked_project_ids = {change.project_id for change in changes if has_task_links(change)}
    batch = Batch(
        user_id=user_id,
        now=now,
        reset_at=state.reset_at,
        records=records,
        counts=await load_record_counts(session, user_id, creations),
        task_graphs=await load_task_graphs(session, linked_project_ids),
    )
    batch.apply_changes(changes)
    written = list(batch.written.values())
    for revision, record in enumerate(written, start=state.revision + 1):
        record.revision = revision
    if written:
        await save_records(session, user_id, written)
    return WriteResult(state, batch.records, written, batch.rejections)


async def write_change(
    session: AsyncSession, user_id: UUID, change: Change, now: datetime
) -> WriteResult:
    """Apply one change, and raise its rejection as an ApiError."""
    result = await write_changes(session, user_id, [change], now)
    for _, error in result.rejections:
        raise error
    return result


async def create_record(
    session: AsyncSession,
    user_id: UUID,
    schema: type[RecordT],
    project_id: UUID,
    record_id: UUID,
    fields: Mapping[str, Any],
    now: datetime,
) -> RecordT:
    """Create a record from camelCase fields. If it already exists, return it unchanged.

    Raises NotFoundError if the record or its project was deleted.
    """
    entity = ENTITIES_BY_SCHEMA[schema]
    change = Change(
        entity,
        record_id,
        project_id,
        fields=fields,
        can_set_server_fields=True,
        is_create_only=True,
    )
    result = await write_change(session, user_id, change, now)
    return result.get_content(schema, record_id)
