"""Saves records of any entities with one statement."""

from collections import defaultdict
from collections.abc import Collection
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.database import Base
from renokira.errors import ForbiddenError
from renokira.records.changes import StoredRecord
from renokira.records.entities import Entity
from renokira.records.models import RecordRow
from renokira.records.user import User


def build_upsert(model: type[Base], *, is_owner_checked: bool = False) -> Insert:
    """Read the rows from one JSON parameter, `<table>_rows`, which is faster than executemany."""
    name = model.__tablename__
    columns = [column.name for column in model.__table__.columns]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{name}"), bindparam(f"{name}_rows", type_=Text).cast(JSON)
    ).table_valued(*columns)
    statement = insert(model).from_select(columns, select(rows))
    return statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column: statement.excluded[column] for column in columns if column != "id"},
        where=(RecordRow.owner_id == statement.excluded.owner_id) if is_owner_checked else None,
    )


@lru_cache(maxsize=256)
def build_save(upserted: frozenset[Entity], deleted: frozenset[Entity]) -> Executable:
    """Return a statement that writes the given entities' tables and counts the saved records."""
    saved = build_upsert(RecordRow, is_owner_checked=True).returning(RecordRow.id).cte()
    deleted_ids = any_(bindparam("deleted_ids", type_=ARRAY(Uuid)))
    return (
        select(func.count())
        .select_from(saved)
        .add_cte(
            update(User)
            .where(User.id == bindparam("user_id"))
            .values(revision=bindparam("last_revision"))
            .cte(),
            *(build_upsert(entity.model).cte() for entity in upserted),
            *(
                delete(entity.model).where(entity.model.id == deleted_ids).cte()
                for entity in deleted
            ),
        )
    )


def dump_index_row(record: StoredRecord) -> dict[str, Any]:
    return {
        "id": record.id,
        "owner_id": record.owner_id,
        "project_id": record.project_id,
        "entity": record.entity.name,
        "revision": record.revision,
        "is_deleted": record.is_deleted,
        "timestamps": record.timestamps,
    }


async def save_records(
    session: AsyncSession, user_id: UUID, records: Collection[StoredRecord]
) -> None:
    """Write the records and advance the user's revision. The caller holds the user's lock."""
    contents = defaultdict(list)
    for record in records:
        if not record.is_deleted:
            contents[record.entity].append(record.content)
    tombstones = [record for record in records if record.is_deleted]
    parameters = {
        "user_id": user_id,
        "last_revision": max(record.revision for record in records),
        "deleted_ids": [record.id for record in tombstones],
        "records_rows": to_json([dump_index_row(record) for record in records]).decode(),
        **{
            f"{entity.model.__tablename__}_rows": to_json(rows, by_alias=False).decode()
            for entity, rows in contents.items()
        },
    }
    statement = build_save(frozenset(contents), frozenset(record.entity for record in tombstones))
    connection = await session.connection()
    if await connection.scalar(statement, parameters) != len(records):
        # Another user inserted one of the ids after it was read. The request rolls back.
        raise ForbiddenError("A record id belongs to another user.")
