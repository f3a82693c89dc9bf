import json
from uuid import uuid4

import pytest

from tests.record_factories import (
    build_deletion,
    build_edit,
    build_project,
    build_record,
    list_rejections,
    pull_all,
    push_changes,
    save_changes,
)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "2027-02-31"),
        ("date", 0),
        ("note", "a\x00b"),
        ("note", "x" * 2_001),
        ("amount", 0),
        ("amount", 1.234),
        ("amount", 10_000_000.01),
        ("amount", "12"),
        ("amount", None),
        ("paid", "yes"),
    ],
)
async def test_one_invalid_change_leaves_100_valid_ones_applied(client, project, field, value):
    valid = [build_record("expense", project) for _ in range(100)]
    invalid = build_record("expense", project, **{field: value})

    response = await push_changes(client, *valid[:50], invalid, *valid[50:])

    assert response["rejections"] == [
        {"entity": "expense", "id": invalid["id"], "code": "invalid_field", "field": field}
    ]
    assert len(await pull_all(client)) == 101


@pytest.mark.parametrize(("field", "value"), [("amount", float("nan")), ("note", "\ud83d")])
async def test_a_value_outside_strict_json_is_rejected(client, project, field, value):
    body = {"cursor": 0, "changes": [build_record("expense", project, **{field: value})]}

    response = await client.post(
        "/sync", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert list_rejections(response.json()) == [("invalid_field", field)]


async def test_an_unknown_entity_is_rejected(client, project):
    response = await push_changes(client, build_record("vendor", project) | {"entity": "invoice"})

    assert list_rejections(response) == [("unknown_entity", None)]


async def test_a_change_without_an_id_fails_the_request(client):
    response = await client.post("/sync", json={"cursor": 0, "changes": [{"entity": "task"}]})

    assert response.status_code == 422


async def test_a_partial_edit_of_an_unknown_record_is_rejected(client, project):
    response = await push_changes(
        client, build_edit(build_record("expense", project), note="Deposit")
    )

    assert list_rejections(response) == [("invalid_field", "amount")]


async def test_a_rejected_edit_echoes_the_stored_record(client, project):
    expense = build_record("expense", project, amount=500)
    cursor = (await push_changes(client, expense))["cursor"]

    response = await push_changes(client, build_edit(expense, amount=0), cursor=cursor)

    assert [record["fields"]["amount"] for record in response["records"]] == [500]


async def test_a_rejected_edit_does_not_echo_the_record_of_another_user(other_client, project):
    response = await push_changes(other_client, build_edit(project, name=""))

    assert response["records"] == []


async def test_a_child_of_an_unknown_project_is_rejected(client):
    response = await push_changes(client, build_record("vendor", build_project()))

    assert list_rejections(response) == [("unknown_reference", "projectId")]


async def test_children_can_precede_their_parents_in_a_batch(client):
    project = build_project()
    vendor = build_record("vendor", project)
    first = build_record("task", project)
    second = build_record("task", project, predecessorIds=[first["id"]])
    expense = build_record("expense", project, vendorId=vendor["id"], taskId=second["id"])

    response = await push_changes(client, expense, second, first, vendor, project)

    assert (len(response["records"]), response["rejections"]) == (5, [])


async def test_a_reference_to_an_unknown_record_is_rejected(client, project):
    response = await push_changes(client, build_record("expense", project, vendorId=str(uuid4())))

    assert list_rejections(response) == [("unknown_reference", "vendorId")]


async def test_a_reference_to_another_project_is_rejected(client, project):
    other_project = build_project()
    vendor = build_record("vendor", other_project)
    await save_changes(client, other_project, vendor)

    response = await push_changes(client, build_record("expense", project, vendorId=vendor["id"]))

    assert list_rejections(response) == [("unknown_reference", "vendorId")]


async def test_a_reference_to_a_deleted_record_is_accepted(client, project):
    vendor = build_record("vendor", project)
    expense = build_record("expense", project, vendorId=vendor["id"])

    response = await push_changes(client, expense, build_deletion(vendor))

    assert response["rejections"] == []


async def test_a_quote_can_cover_a_line_that_is_not_saved(client, project):
    response = await push_changes(
        client, build_record("quote", project, coveredLineIds=[str(uuid4())])
    )

    assert response["rejections"] == []


async def test_a_record_cannot_move_to_another_project(client, project):
    other_project = build_project()
    vendor = build_record("vendor", project)
    await save_changes(client, other_project, vendor)

    response = await push_changes(client, vendor | {"projectId": other_project["id"]})

    assert list_rejections(response) == [("invalid_field", "id")]


async def test_a_change_order_needs_a_cost_or_days(client, project):
    response = await push_changes(
        client, build_record("changeOrder", project, costDelta=0, daysDelta=0)
    )

    assert list_rejections(response) == [("invalid_field", "costDelta")]


async def test_a_record_of_another_user_fails_the_whole_request(other_client, project):
    changes = [build_project(), build_edit(project, name="Taken")]

    response = await other_client.post("/sync", json={"cursor": 0, "changes": changes})

    assert (response.status_code, response.json()["recordId"]) == (403, project["id"])
    assert await pull_all(other_client) == {}
