"""Reads records of any entity with one statement."""

from collections.abc import Collection
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    Executable,
    ScalarSelect,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.errors import NotFoundError
from renokira.records.changes import StoredRecord
from renokira.records.entities import ENTITIES, ENTITIES_BY_SCHEMA, Entity
from renokira.records.models import ProjectRow, RecordRow
from renokira.records.schemas import Project, Record

RecordT = TypeVar("RecordT", bound=Record)

IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))


def select_content(entity: Entity) -> ScalarSelect[str]:
    table = entity.model.__table__
    content = func.row_to_json(literal_column(entity.model.__tablename__)).cast(Text)
    return select(content).select_from(table).where(table.c.id == RecordRow.id).scalar_subquery()


# PostgreSQL runs only the subquery of each row's own entity.
CONTENT = case(
    *((literal_column(f"'{name}'"), select_content(entity)) for name, entity in ENTITIES.items()),
    value=RecordRow.entity,
)
SELECT_RECORDS = select(
    RecordRow.entity,
    RecordRow.id,
    RecordRow.owner_id,
    RecordRow.project_id,
    # from_json parses the text several times faster than the driver's json.loads.
    RecordRow.timestamps.cast(Text),
    RecordRow.revision,
    CONTENT.label("content"),
)
SELECT_BY_ID = SELECT_RECORDS.where(RecordRow.id == IDS)
SELECT_OWNED = SELECT_RECORDS.where(RecordRow.owner_id == bindparam("owner_id"))
SELECT_BY_PROJECT = SELECT_OWNED.where(RecordRow.project_id == IDS, ~RecordRow.is_deleted)
SELECT_AFTER_REVISION = (
    SELECT_OWNED.where(RecordRow.revision > bindparam("revision"))
    .order_by(RecordRow.revision)
    .limit(bindparam("limit"))
)


async def fetch_records(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> list[StoredRecord]:
    connection = await session.connection()
    records = []
    for name, record_id, owner_id, project_id, timestamps, revision, text in (
        await connection.execute(statement, parameters)
    ).all():
        entity = ENTITIES[name]
        content = entity.schema.model_validate_json(text) if text else None
        records.append(
            StoredRecord(
                entity, record_id, owner_id, project_id, content, from_json(timestamps), revision
            )
        )
    return records


async def load_by_id(session: AsyncSession, ids: Collection[UUID]) -> list[StoredRecord]:
    """Include tombstones and other users' records. The caller checks the owner."""
    return await fetch_records(session, SELECT_BY_ID, {"ids": list(ids)}) if ids else []


async def load_by_project(
    session: AsyncSession, owner_id: UUID, project_ids: Collection[UUID]
) -> list[StoredRecord]:
    """Return the live records of the projects, the projects themselves included."""
    parameters = {"owner_id": owner_id, "ids": list(project_ids)}
    return await fetch_records(session, SELECT_BY_PROJECT, parameters) if project_ids else []


async def load_after_revision(
    session: AsyncSession, owner_id: UUID, revision: int, limit: int
) -> list[StoredRecord]:
    parameters = {"owner_id": owner_id, "revision": revision, "limit": limit}
    return await fetch_records(session, SELECT_AFTER_REVISION, parameters)


async def get_owned_record(
    session: AsyncSession, user_id: UUID, schema: type[RecordT], project_id: UUID, record_id: UUID
) -> RecordT:
    """Raise ForbiddenError for another user's record, and NotFoundError for a missing one."""
    for record in await load_by_id(session, [record_id]):
        record.check_owner(user_id)
        if isinstance(record.content, schema) and record.project_id == project_id:
            return record.content
    name = ENTITIES_BY_SCHEMA[schema].name
    raise NotFoundError(f"The {name} does not exist.", record_id=str(record_id))


async def list_records(
    session: AsyncSession,
    schema: type[RecordT],
    scope_id: UUID,
    *,
    after_id: UUID | None = None,
    limit: int | None = None,
) -> list[RecordT]:
    """Return records in id order. The caller has checked the owner of scope_id.

    scope_id is a user id when schema is Project, and a project id otherwise.
    """
    model = ENTITIES_BY_SCHEMA[schema].model
    scope_column = ProjectRow.owner_id if schema is Project else model.project_id
    statement = select(model.__table__).where(scope_column == scope_id)
    if after_id is not None:
        statement = statement.where(model.id > after_id)
    rows = await session.execute(statement.order_by(model.id).limit(limit))
    return [schema.model_validate(row._asdict()) for row in rows]
