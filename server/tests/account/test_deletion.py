import asyncio
from uuid import UUID, uuid4

import psycopg
import pytest
from psycopg import sql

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
    save_changes,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"passkey_rp_id": "api.example.com"})


@pytest.fixture
def read_all_data(database_url, settings):
    """Return every table's rows, and the media directory's paths under the key "media"."""

    def read_tables_and_files():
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

    return read_tables_and_files


def count_differences(initial_data, final_data):
    differences = {name: rows ^ final_data[name] for name, rows in initial_data.items()}
    return {name: len(rows) for name, rows in differences.items() if rows}


async def use_every_feature(client, email):
    project = build_project()
    children = [build_record(entity, project) for entity in REQUIRED_FIELDS if entity != "project"]
    deleted_vendor = build_record("vendor", project)
    await save_changes(client, project, *children, deleted_vendor)
    await save_changes(client, build_deletion(deleted_vendor))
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

    assert [name for name, rows in read_all_data().items() if not rows] == ["deletion_markers"]


async def test_deletion_leaves_only_a_marker_in_all_tables_and_files(
    create_client, read_all_data, catalogue
):
    await use_every_feature(await create_client(OTHER_EMAIL), OTHER_EMAIL)
    initial_data = read_all_data()
    client = await create_client(EMAIL)
    await use_every_feature(client, EMAIL)

    await client.delete("/me")

    assert count_differences(initial_data, read_all_data()) == {"deletion_markers": 1}


async def test_marker_holds_neither_the_user_id_nor_the_address(client, read_all_data):
    user_id = UUID((await client.get("/me")).json()["id"])

    await client.delete("/me")

    [(marker,)] = read_all_data()["deletion_markers"]
    assert [text for text in (str(user_id), user_id.hex, EMAIL) if text in marker] == []


async def test_second_device_is_told_that_the_account_was_deleted(client, create_client):
    second_device = await create_client(EMAIL)
    await client.delete("/me")

    response = await second_device.post("/sync", json={"cursor": 0, "changes": []})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_queue_of_a_second_device_restores_nothing(client, create_client, project):
    second_device = await create_client(EMAIL)
    await client.delete("/me")
    new_client = await create_client(EMAIL)

    await second_device.post("/sync", json={"cursor": 0, "changes": [project]})

    assert await pull_all(new_client) == {}


async def test_pushes_during_deletion_leave_no_record(create_client, read_all_data):
    initial_data = read_all_data()
    client = await create_client(EMAIL)
    pushes = [
        client.post("/sync", json={"cursor": 0, "changes": [build_project()]}) for _ in range(10)
    ]

    responses = await asyncio.gather(client.delete("/me"), *pushes)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert count_differences(initial_data, read_all_data()) == {"deletion_markers": 1}


async def test_signing_in_again_creates_a_new_user_id(client):
    previous_id = (await client.get("/me")).json()["id"]
    await client.delete("/me")
    await client.post("/auth/code", json={"email": EMAIL})

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": SIGN_IN_CODE})

    assert response.json()["user"]["id"] != previous_id
