import pytest
from sqlalchemy import delete, update

from renokira.records.models import RecordRow
from renokira.records.sync_state import reset_sync
from renokira.records.user import User
from tests.record_factories import (
    DAY,
    NOW,
    build_deletion,
    build_edit,
    build_record,
    list_rejections,
    pull_all,
    push_changes,
    save_changes,
)


@pytest.fixture
def restore_backup(session_factory, clock):
    """Return the database to the state after `project` was created, and reset sync."""

    async def restore_database():
        clock.advance_time(hours=1)
        async with session_factory() as session:
            await session.execute(delete(RecordRow).where(RecordRow.revision > 1))
            await session.execute(update(User).values(revision=1))
            await reset_sync(session, clock.now)

    return restore_database


async def test_a_reset_changes_the_epoch(client, restore_backup):
    epoch = (await push_changes(client))["epoch"]

    await restore_backup()

    assert (await push_changes(client))["epoch"] != epoch


async def test_a_device_brings_back_what_the_backup_lacks(
    client, project, create_server_record, restore_backup
):
    vendor = build_record("vendor", project)
    await save_changes(
        client, build_deletion(vendor), build_record("expense", project, vendorId=vendor["id"])
    )
    await create_server_record("photo")
    await create_server_record("chatMessage")
    device_records = await pull_all(client)
    await restore_backup()

    await save_changes(client, *device_records.values())

    assert await pull_all(client) == device_records


async def test_a_message_dated_after_the_reset_is_not_created(
    client, create_server_record, restore_backup
):
    message = await create_server_record("chatMessage")
    fields = (await pull_all(client))[message["id"]]["fields"]
    await restore_backup()

    response = await push_changes(client, build_edit(message, NOW + DAY, **fields))

    assert list_rejections(response) == [("not_found", None)]
