from uuid import UUID

import pytest
from sqlalchemy import func, select

from renokira.errors import ForbiddenError
from renokira.records.changes import StoredRecord
from renokira.records.entities import ENTITIES, PROJECT
from renokira.records.models import ExpenseRow
from renokira.records.storage import save_records
from tests.record_factories import build_deletion, build_record, save_changes


@pytest.mark.parametrize("entity", ENTITIES.values(), ids=list(ENTITIES))
def test_a_table_has_the_fields_of_its_schema(entity):
    assert set(entity.model.__table__.columns.keys()) == set(entity.schema.model_fields)


async def test_a_tombstone_keeps_no_content(client, project, session_factory):
    await save_changes(client, build_record("expense", project))

    await save_changes(client, build_deletion(project))

    async with session_factory() as session:
        assert await session.scalar(select(func.count(ExpenseRow.id))) == 0


async def test_an_id_that_another_user_inserted_first_is_not_overwritten(
    other_client, project, session_factory
):
    other_id, project_id = UUID((await other_client.get("/me")).json()["id"]), UUID(project["id"])
    record = StoredRecord(PROJECT, project_id, other_id, project_id, revision=1)

    async with session_factory() as session:
        with pytest.raises(ForbiddenError):
            await save_records(session, other_id, [record])
