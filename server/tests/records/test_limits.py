import anyio
import pytest

from tests.record_factories import (
    REQUIRED_FIELDS,
    build_deletion,
    build_edit,
    build_project,
    build_record,
    list_rejections,
    push_changes,
    save_changes,
)


def build_records(entity, project, count, **fields):
    return [build_record(entity, project, **fields) for _ in range(count)]


@pytest.mark.parametrize(
    ("entity", "limit"),
    [
        ("task", 500),
        ("expense", 5_000),
        ("estimateLine", 500),
        ("changeOrder", 500),
        ("defect", 500),
        ("vendor", 200),
        ("quote", 50),
    ],
)
async def test_only_the_record_beyond_the_limit_is_rejected(client, project, entity, limit):
    await save_changes(client, *build_records(entity, project, limit - 1))

    response = await push_changes(client, *build_records(entity, project, 2))

    assert list_rejections(response) == [("limit_reached", None)]


async def test_the_51st_project_is_refused(client):
    await save_changes(client, *(build_project() for _ in range(50)))

    response = await client.post("/projects", json=REQUIRED_FIELDS["project"])

    assert (response.status_code, response.json()["code"]) == (409, "limit_reached")


async def test_a_deletion_in_the_same_batch_frees_capacity(client, project):
    quotes = build_records("quote", project, 50)
    await save_changes(client, *quotes)

    response = await push_changes(client, build_record("quote", project), build_deletion(quotes[0]))

    assert response["rejections"] == []


async def test_a_full_project_still_accepts_edits(client, project):
    quotes = build_records("quote", project, 50)
    await save_changes(client, *quotes)

    assert (await push_changes(client, build_edit(quotes[0], note="Revised")))["rejections"] == []


@pytest.mark.parametrize("fields", [{"categoryId": "hacking"}, {"propertyTypeId": "penthouse"}])
async def test_lines_outside_the_scope_do_not_count(client, project, fields):
    await save_changes(client, *build_records("estimateLine", project, 500, **fields))

    assert (await push_changes(client, build_record("estimateLine", project)))["rejections"] == []


async def test_concurrent_requests_cannot_exceed_a_limit(client, project):
    await save_changes(client, *build_records("vendor", project, 198))
    statuses = []

    async def create_vendor():
        response = await client.post(f"/projects/{project['id']}/vendors", json={"name": "Tiler"})
        statuses.append(response.status_code)

    async with anyio.create_task_group() as tasks:
        for _ in range(5):
            tasks.start_soon(create_vendor)

    assert sorted(statuses) == [201, 201, 409, 409, 409]
