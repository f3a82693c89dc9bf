from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.dependencies import CurrentUserId
from renokira.database import SessionDependency
from renokira.projects.media import delete_media_files
from renokira.projects.schemas import Page, PageQuery
from renokira.records.changes import Change
from renokira.records.entities import ENTITIES_BY_SCHEMA
from renokira.records.reader import RecordT, get_owned_record, list_records
from renokira.records.schemas import Record
from renokira.records.writer import create_record, write_change
from renokira.services import Services, ServicesDependency


@dataclass(frozen=True)
class RecordService:
    """The CRUD operations of the signed-in user. Each write commits."""

    session: AsyncSession
    user_id: UUID
    services: Services

    async def list_page(
        self, schema: type[RecordT], scope_id: UUID, query: PageQuery
    ) -> Page[RecordT]:
        items = await list_records(
            self.session, schema, scope_id, after_id=query.cursor, limit=query.limit + 1
        )
        next_cursor = items[query.limit - 1].id if len(items) > query.limit else None
        return Page(items=items[: query.limit], next_cursor=next_cursor)

    async def get_record(self, schema: type[RecordT], project_id: UUID, record_id: UUID) -> RecordT:
        return await get_owned_record(self.session, self.user_id, schema, project_id, record_id)

    async def create_record(
        self, schema: type[RecordT], project_id: UUID, record_id: UUID, body: Mapping[str, Any]
    ) -> RecordT:
        fields = {name: value for name, value in body.items() if name != "id"}
        now = self.services.get_time()
        record = await create_record(
            self.session, self.user_id, schema, project_id, record_id, fields, now
        )
        await self.session.commit()
        return record

    async def update_record(self, record: RecordT, fields: Mapping[str, Any]) -> RecordT:
        schema = type(record)
        change = Change(ENTITIES_BY_SCHEMA[schema], record.id, record.project_id, fields=fields)
        result = await write_change(self.session, self.user_id, change, self.services.get_time())
        await self.session.commit()
        return result.get_content(schema, record.id)

    async def delete_record(self, record: Record) -> None:
        entity = ENTITIES_BY_SCHEMA[type(record)]
        change = Change(entity, record.id, record.project_id, is_deleted=True)
        result = await write_change(self.session, self.user_id, change, self.services.get_time())
        await self.session.commit()
        await delete_media_files(self.services.media_store, result)


async def get_record_service(
    session: SessionDependency, user_id: CurrentUserId, services: ServicesDependency
) -> RecordService:
    return RecordService(session, user_id, services)


RecordServiceDependency = Annotated[RecordService, Depends(get_record_service)]
