from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from renokira.projects.media import delete_media_files
from renokira.records.changes import Change, StoredRecord, convert_to_milliseconds
from renokira.records.entities import ENTITIES
from renokira.records.reader import load_after_revision, load_by_id
from renokira.records.sync_state import read_sync_state
from renokira.records.writer import WriteResult, write_changes
from renokira.services import Services
from renokira.sync.schemas import Rejection, SyncRequest

PAGE_SIZE = 1_000


@dataclass(frozen=True)
class PulledPage:
    records: list[StoredRecord]
    cursor: int
    has_more: bool


def parse_change(change: dict[str, Any]) -> Change:
    return Change(
        ENTITIES[change["entity"]],
        change["id"],
        change["projectId"],
        is_deleted=change.get("isDeleted", False),
        fields=change.get("fields", {}),
        timestamps=change.get("timestamps", {}),
    )


def dump_record(record: StoredRecord) -> dict[str, Any]:
    return {
        "entity": record.entity.name,
        "id": record.id,
        "projectId": record.project_id,
        "isDeleted": record.is_deleted,
        "fields": record.dump_fields(),
        "timestamps": record.timestamps,
    }


async def pull_page(
    session: AsyncSession, user_id: UUID, cursor: int, result: WriteResult
) -> PulledPage:
    revision = result.previous_state.revision
    if cursor > revision:
        cursor = 0  # The cursor comes from before a restored backup.
    if cursor == revision:
        records = result.written
    else:
        records = await load_after_revision(session, user_id, cursor, PAGE_SIZE + 1)
    page = records[:PAGE_SIZE]
    return PulledPage(page, page[-1].revision if page else cursor, len(records) > PAGE_SIZE)


async def load_rejected_records(
    session: AsyncSession, user_id: UUID, rejections: list[Rejection]
) -> list[StoredRecord]:
    ids = set()
    for rejection in rejections:
        with suppress(ValueError):
            ids.add(UUID(rejection.id))
    return [record for record in await load_by_id(session, ids) if record.owner_id == user_id]


async def synchronise_records(
    session: AsyncSession, services: Services, user_id: UUID, request: SyncRequest
) -> dict[str, Any]:
    """Push the request's changes, pull one page and commit. Returns a SyncResponse as a dict."""
    now = services.get_time()
    changes = [parse_change(change) for change in request.changes if isinstance(change, dict)]
    rejections = [change for change in request.changes if isinstance(change, Rejection)]
    if changes:
        result = await write_changes(session, user_id, changes, now)
    else:
        result = WriteResult(await read_sync_state(session, user_id), {}, [], [])
    page = await pull_page(session, user_id, request.cursor, result)
    echoes = [result.records[change.id] for change in changes if change.id in result.records]
    echoes += await load_rejected_records(session, user_id, rejections)
    await session.commit()
    await delete_media_files(services.media_store, result)

    rejections += [
        Rejection.model_validate(
            {"entity": change.entity.name, "id": str(change.id), **error.body.model_dump()}
        )
        for change, error in result.rejections
    ]
    records = {record.id: record for record in page.records + echoes}
    return {
        "cursor": page.cursor,
        "hasMore": page.has_more,
        "epoch": result.previous_state.epoch,
        "serverTime": convert_to_milliseconds(now),
        "records": [dump_record(record) for record in records.values()],
        "rejections": rejections,
    }
