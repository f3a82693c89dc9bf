from uuid import UUID, uuid4

import pytest

from renokira.photos.media_store import PhotoKey
from tests.record_factories import (
    NOW,
    REQUIRED_FIELDS,
    build_deletion,
    build_edit,
    build_record,
    pull_all,
    pull_fields,
    save_changes,
)

COLLECTIONS = {
    "task": "tasks",
    "expense": "expenses",
    "vendor": "vendors",
    "changeOrder": "change-orders",
}


async def test_a_created_project_is_listed(client):
    created = await client.post("/projects", json=REQUIRED_FIELDS["project"])

    listed = await client.get("/projects")

    assert created.status_code == 201
    assert listed.json() == {"items": [created.json()], "nextCursor": None}


async def test_the_list_omits_the_projects_of_other_users(other_client, project):
    assert (await other_client.get("/projects")).json()["items"] == []


async def test_updating_a_project_sets_updated_at(client, project, clock):
    clock.advance_time(hours=1)

    response = await client.patch(f"/projects/{project['id']}", json={"budgetSgd": 35_000.5})

    assert response.json()["budgetSgd"] == 35_000.5
    assert response.json()["updatedAt"] == "2027-03-01T03:00:00.000Z"


@pytest.mark.parametrize(("entity", "collection"), COLLECTIONS.items())
async def test_a_created_record_can_be_read(client, project, entity, collection):
    path = f"/projects/{project['id']}/{collection}"
    created = (await client.post(path, json=REQUIRED_FIELDS[entity])).json()

    response = await client.get(f"{path}/{created['id']}")

    assert response.json() == created | REQUIRED_FIELDS[entity]


@pytest.mark.parametrize(("entity", "collection"), COLLECTIONS.items())
async def test_a_deleted_record_is_not_found(client, project, entity, collection):
    record = build_record(entity, project)
    await save_changes(client, record)
    path = f"/projects/{project['id']}/{collection}/{record['id']}"

    deleted = await client.delete(path)

    assert (deleted.status_code, (await client.get(path)).status_code) == (204, 404)


async def test_a_repeated_post_returns_the_stored_record(client, project):
    path, record_id = f"/projects/{project['id']}/vendors", str(uuid4())
    await client.post(path, json={"id": record_id, "name": "First"})
    await client.patch(f"{path}/{record_id}", json={"name": "Renamed"})

    response = await client.post(path, json={"id": record_id, "name": "First"})

    assert response.json()["name"] == "Renamed"


async def test_a_patch_wins_over_a_stored_timestamp_in_the_future(client, project):
    expense = build_record("expense", project)
    await save_changes(client, expense, build_edit(expense, NOW + 50_000, amount=100))

    await client.patch(f"/projects/{project['id']}/expenses/{expense['id']}", json={"amount": 120})

    assert (await pull_fields(client, expense))["amount"] == 120


async def test_an_invalid_field_is_named(client, project):
    body = REQUIRED_FIELDS["task"] | {"durationDays": 121}

    response = await client.post(f"/projects/{project['id']}/tasks", json=body)

    assert (response.status_code, response.json()["field"]) == (422, "durationDays")


async def test_a_record_is_not_found_in_another_collection(client, project):
    vendor = build_record("vendor", project)
    await save_changes(client, vendor)

    response = await client.delete(f"/projects/{project['id']}/tasks/{vendor['id']}")

    assert response.status_code == 404


async def test_pages_cover_every_record_once(client, project):
    vendors = [build_record("vendor", project) for _ in range(3)]
    await save_changes(client, *vendors)
    path = f"/projects/{project['id']}/vendors"

    first = (await client.get(path, params={"limit": 2})).json()
    second = (await client.get(path, params={"limit": 2, "cursor": first["nextCursor"]})).json()

    ids = [item["id"] for item in first["items"] + second["items"]]
    assert (ids, second["nextCursor"]) == (sorted(vendor["id"] for vendor in vendors), None)


async def test_a_project_deleted_by_route_is_pulled_as_a_tombstone(client, project):
    await client.delete(f"/projects/{project['id']}")

    assert (await pull_all(client))[project["id"]] == build_deletion(project)


async def test_a_body_over_2_megabytes_is_refused(client):
    response = await client.post("/projects", json={"name": "x" * 2_100_000})

    assert response.status_code == 413


@pytest.fixture
async def photo_key(create_server_record, services, owner_id):
    photo = await create_server_record("photo")
    key = PhotoKey(owner_id, UUID(photo["projectId"]), UUID(photo["id"]))
    await services.media_store.write_photo(key, image=b"image", thumbnail=b"thumbnail")
    return key


@pytest.mark.parametrize("path", ["/projects/{0}", "/projects/{0}/photos/{1}"])
async def test_a_deletion_by_route_removes_photo_files(client, services, photo_key, path):
    await client.delete(path.format(photo_key.project_id, photo_key.photo_id))

    assert await services.media_store.read_photo(photo_key, "image") is None


async def test_a_deletion_by_sync_removes_photo_files(client, services, photo_key):
    photo = (await pull_all(client))[str(photo_key.photo_id)]

    await save_changes(client, build_deletion(photo))

    assert await services.media_store.read_photo(photo_key, "image") is None
