import asyncio
from uuid import uuid4

import psycopg
import pytest
from psycopg import sql

from renokira.records.sync_state import reset_sync
from tests.fakes.authenticator import SoftwareAuthenticator, register_passkey
from tests.fixtures.application import SIGN_IN_CODE
from tests.fixtures.auth import EMAIL, OTHER_EMAIL
from tests.photos.sample_images import create_jpeg
from tests.record_factories import (
    REQUIRED_FIELDS,
    build_deletion,
    build_project,
    build_record,
    pull_all,
    save,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"passkey_rp_id": "api.example.com"})


@pytest.fixture
def read_all_data(database_url, settings):
    """Return every table's rows, and the media directory's paths under the key "media"."""

    def read():
        with psycopg.connect(database_url) as connection:
            tables = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            ).fetchall()
            query = sql.SQL("SELECT entry::text FROM {} AS entry")
            data = {
                name: set(connection.execute(query.format(sql.Identifier(name))))
                for (name,) in tables
            }
        return data | {"media": set(settings.media_directory.rglob("*"))}

    return read


async def use_every_feature(client, email):
    project = build_project()
    children = [build_record(entity, project) for entity in REQUIRED_FIELDS if entity != "project"]
    deleted_vendor = build_record("vendor", project)
    await save(client, project, *children, deleted_vendor)
    await save(client, build_deletion(deleted_vendor))
    responses = [
        await client.post(
            f"/projects/{project['id']}/photos",
            data={"id": str(uuid4()), "kind": "progress", "source": "own"},
            files={"file": ("photo.jpg", create_jpeg(), "image/jpeg")},
        ),
        await client.post(
            f"/projects/{project['id']}/chat", json={"id": str(uuid4()), "text": "When do I pay?"}
        ),
        await client.post("/auth/code", json={"email": email}),
        await register_passkey(client, SoftwareAuthenticator("https://api.example.com")),
        await client.post("/auth/passkeys/register/options"),
    ]
    for response in responses:
        response.raise_for_status()


async def test_arranged_user_has_rows_in_every_table_of_user_data(
    create_client, read_all_data, catalogue
):
    """A new table fails this test until use_every_feature writes to it."""
    await use_every_feature(await create_client(EMAIL), EMAIL)

    assert [name for name, rows in read_all_data().items() if not rows] == []


async def test_deletion_leaves_every_table_and_file_as_before_the_user_existed(
    create_client, read_all_data, catalogue
):
    await use_every_feature(await create_client(OTHER_EMAIL), OTHER_EMAIL)
    expected_data = read_all_data()
    client = await create_client(EMAIL)
    await use_every_feature(client, EMAIL)

    await client.delete("/me")

    assert read_all_data() == expected_data


async def test_second_device_is_told_that_the_account_was_deleted(client, create_client):
    second_device = await create_client(EMAIL)
    await client.delete("/me")

    response = await second_device.post("/sync", json={"cursor": 0, "changes": []})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_user_missing_after_a_restore_is_not_reported_as_deleted(
    client, session_factory, clock
):
    await client.delete("/me")
    async with session_factory() as session:
        await reset_sync(session, clock.now)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_queue_of_a_second_device_restores_nothing(client, create_client, project):
    second_device = await create_client(EMAIL)
    await client.delete("/me")
    new_client = await create_client(EMAIL)

    await second_device.post("/sync", json={"cursor": 0, "changes": [project]})

    assert await pull_all(new_client) == {}


async def test_pushes_during_deletion_leave_nothing(create_client, read_all_data):
    expected_data = read_all_data()
    client = await create_client(EMAIL)
    pushes = [
        client.post("/sync", json={"cursor": 0, "changes": [build_project()]}) for _ in range(10)
    ]

    responses = await asyncio.gather(client.delete("/me"), *pushes)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert read_all_data() == expected_data


async def test_signing_in_again_creates_a_new_user_id(client):
    previous_id = (await client.get("/me")).json()["id"]
    await client.delete("/me")
    await client.post("/auth/code", json={"email": EMAIL})

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": SIGN_IN_CODE})

    assert response.json()["user"]["id"] != previous_id
