"""An account that was created after the restored backup. `reset-sync` has not run yet."""

from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, select

from renokira.photos.media_store import PhotoKey
from renokira.records.sync_state import reset_sync
from renokira.records.user import User
from tests.fixtures.auth import EMAIL, OTHER_EMAIL


@pytest.fixture
async def lost_user_id(client, session_factory):
    user_id = (await client.get("/me")).json()["id"]
    async with session_factory.begin() as session:
        await session.execute(delete(User))
    return user_id


async def list_emails(session_factory):
    async with session_factory() as session:
        return list(await session.scalars(select(User.email)))


@pytest.mark.usefixtures("lost_user_id")
async def test_a_lost_account_is_not_reported_as_deleted(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_a_lost_account_keeps_its_id_at_the_next_sign_in(client, create_client, lost_user_id):
    await client.get("/me")

    new_client = await create_client(EMAIL)

    assert (await new_client.get("/me")).json()["id"] == lost_user_id


@pytest.mark.usefixtures("lost_user_id")
async def test_the_old_token_gives_no_access_to_the_recreated_account(client):
    await client.get("/me")

    assert (await client.get("/me")).status_code == 401


@pytest.mark.usefixtures("lost_user_id")
async def test_an_address_that_registered_again_keeps_its_new_id(client, create_client):
    new_client = await create_client(EMAIL)
    expected_account = (await new_client.get("/me")).json()

    await client.get("/me")

    assert (await new_client.get("/me")).json() == expected_account


@pytest.mark.usefixtures("lost_user_id")
async def test_an_expired_token_also_recreates_the_account(client, session_factory, clock):
    clock.advance_time(days=90)

    await client.get("/me")

    assert await list_emails(session_factory) == [EMAIL]


async def test_a_lost_user_id_has_the_status_not_deleted(create_client, lost_user_id):
    new_client = await create_client(EMAIL)

    response = await new_client.get(f"/auth/deletion-status/{lost_user_id}")

    assert response.json() == {"isDeleted": False}


@pytest.mark.parametrize(("email", "expected_content"), [(EMAIL, b"image"), (OTHER_EMAIL, None)])
async def test_only_the_same_address_receives_the_photo_files_of_a_lost_account(
    client, create_client, services, lost_user_id, email, expected_content
):
    key = PhotoKey(UUID(lost_user_id), uuid4(), uuid4())
    await services.media_store.write_photo(key, image=b"image", thumbnail=b"thumbnail")
    new_client = await create_client(email)
    new_key = replace(key, user_id=UUID((await new_client.get("/me")).json()["id"]))

    await client.get("/me")

    assert await services.media_store.read_photo(new_key, "image") == expected_content


async def test_the_token_of_a_deleted_account_recreates_no_account(client, session_factory):
    await client.delete("/me")

    await client.get("/me")

    assert await list_emails(session_factory) == []


async def test_a_deletion_after_a_reset_is_reported_to_an_older_token(
    client, session_factory, clock
):
    async with session_factory() as session:
        await reset_sync(session, clock.now)
    await client.delete("/me")

    assert (await client.get("/me")).json()["code"] == "account_deleted"
