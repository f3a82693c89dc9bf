"""Generated from the route table, so a new route is covered without an edit here."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from renokira.records.entities import ENTITIES
from tests.openapi_operations import APP, DOCUMENT, OPERATIONS, list_uuid_fields
from tests.photos.sample_images import create_jpeg
from tests.record_factories import (
    CHILD_ENTITIES,
    REQUIRED_FIELDS,
    build_edit,
    build_project,
    build_record,
    pull_all,
    save_changes,
)

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /catalogue",
    "GET /assistant/guide",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /auth/passkeys/availability",
    "POST /auth/passkeys/login/options",
    "POST /auth/passkeys/login",
}
PUBLIC_PAGES = ("/.well-known/", "/delete-account", "/openapi.json")

PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
PROJECT_OPERATIONS = [item for item in OPERATIONS if "{project_id}" in item.path]
RECORD_OPERATIONS = [item for item in PROJECT_OPERATIONS if item.path.count("{") > 1]
BODY_ID_CASES = [
    pytest.param(operation, name, is_list, id=f"{operation} {name}")
    for operation in OPERATIONS
    if operation.path.startswith("/projects") and operation.body_schema_name
    for name, is_list in list_uuid_fields(operation.body_schema_name)
]
SYNC_ID_CASES = [
    pytest.param(entity.name, name, is_list, id=f"{entity.name} {name}")
    for entity in ENTITIES.values()
    for name, is_list in list_uuid_fields(f"{entity.schema.__name__}Patch")
    if name not in entity.server_fields
]


async def call_operation(client, operation, project_id, record_id, **fields):
    """Send a request that is valid apart from the given ids and fields."""
    path = re.sub(r"{\w+}", record_id, operation.path.replace("{project_id}", project_id))
    if operation.body_schema_name is None:
        return await client.request(operation.method, path)
    if (operation.method, operation.entity) == ("POST", "photo"):
        data = {"id": str(uuid4()), "kind": "progress", "source": "own", **fields}
        return await client.post(path, data=data, files={"file": create_jpeg()})
    if path.endswith("/chat"):
        fields = {"id": str(uuid4()), "text": "What is next?", **fields}
    elif operation.method == "POST":
        fields = REQUIRED_FIELDS.get(operation.entity, {}) | fields
    return await client.request(operation.method, path, json=fields)


@pytest.fixture
async def record_ids(client, project, create_server_record):
    """The id of one record of each entity, all of which belong to the `client` user."""
    records = [build_record(entity, project) for entity in CHILD_ENTITIES]
    await save_changes(client, *records)
    records += [project, await create_server_record("photo")]
    records += [await create_server_record("chatMessage")]
    return {record["entity"]: record["id"] for record in records}


@pytest.fixture
async def foreign_id(other_client):
    """A record of the `other_client` user."""
    project = build_project()
    vendor = build_record("vendor", project)
    await save_changes(other_client, project, vendor)
    return vendor["id"]


def test_the_route_table_lists_the_routes_of_included_routers():
    assert "DELETE /projects/{project_id}/tasks/{record_id}" in map(str, RECORD_OPERATIONS)


def test_only_public_pages_are_missing_from_openapi():
    paths = {route.path for route in iter_route_contexts(APP.routes)} - DOCUMENT["paths"].keys()

    assert [path for path in paths if not path.startswith(PUBLIC_PAGES)] == []


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_a_request_without_a_token_gets_401(anonymous_client, operation):
    response = await call_operation(anonymous_client, operation, str(uuid4()), str(uuid4()))

    assert response.status_code == 401


@pytest.mark.parametrize("operation", PROJECT_OPERATIONS, ids=str)
async def test_the_project_of_another_user_gets_403(client, other_client, record_ids, operation):
    records = await pull_all(client)
    record_id = record_ids.get(operation.entity, "")

    response = await call_operation(other_client, operation, record_ids["project"], record_id)

    assert response.status_code == 403
    assert await pull_all(client) == records


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
async def test_the_record_of_another_user_under_an_own_project_gets_403(
    other_client, record_ids, operation
):
    own_project = build_project()
    await save_changes(other_client, own_project)

    response = await call_operation(
        other_client, operation, own_project["id"], record_ids[operation.entity]
    )

    assert response.status_code == 403


@pytest.mark.parametrize(("operation", "name", "is_list"), BODY_ID_CASES)
async def test_an_id_of_another_user_in_a_body_gets_403(
    client, record_ids, foreign_id, operation, name, is_list
):
    fields = {name: [foreign_id] if is_list else foreign_id}
    record_id = record_ids.get(operation.entity, "")

    response = await call_operation(client, operation, record_ids["project"], record_id, **fields)

    assert response.status_code == 403


@pytest.mark.parametrize(("entity", "name", "is_list"), SYNC_ID_CASES)
async def test_an_id_of_another_user_in_a_change_gets_403(
    client, record_ids, foreign_id, entity, name, is_list
):
    key = {"entity": entity, "id": record_ids[entity], "projectId": record_ids["project"]}
    change = build_edit(key, **{name: [foreign_id] if is_list else foreign_id})

    response = await client.post("/sync", json={"cursor": 0, "changes": [change]})

    assert response.status_code == 403


@pytest.mark.parametrize("entity", ENTITIES)
@pytest.mark.parametrize("key", ["id", "projectId"])
async def test_a_change_to_the_record_of_another_user_gets_403(
    other_client, record_ids, entity, key
):
    foreign_ids = {"id": record_ids[entity], "projectId": record_ids["project"]}
    change = {"entity": entity, "id": str(uuid4()), "projectId": str(uuid4()), "isDeleted": True}

    response = await other_client.post(
        "/sync", json={"cursor": 0, "changes": [change | {key: foreign_ids[key]}]}
    )

    assert response.status_code == 403
