import pytest

from tests.record_factories import (
    build_deletion,
    build_edit,
    build_handover,
    build_record,
    list_rejections,
    pull_all,
    pull_fields,
    push_changes,
    save_changes,
)


@pytest.fixture
async def chain(client, project):
    """Three saved tasks, each of which follows the one before."""
    first = build_record("task", project)
    second = build_record("task", project, predecessorIds=[first["id"]])
    third = build_record("task", project, predecessorIds=[second["id"]])
    await save_changes(client, first, second, third)
    return first, second, third


@pytest.fixture
async def handover(client, project):
    task = build_handover(project)
    await save_changes(client, task)
    return task


@pytest.mark.parametrize("predecessor_index", [0, 1, 2])
async def test_a_link_that_closes_a_cycle_is_rejected(client, chain, predecessor_index):
    edit = build_edit(chain[0], predecessorIds=[chain[predecessor_index]["id"]])

    response = await push_changes(client, edit)

    assert list_rejections(response) == [("cycle", "predecessorIds")]
    assert (await pull_fields(client, chain[0]))["predecessorIds"] == []


async def test_a_cycle_by_route_answers_with_the_loop_message(client, project, chain):
    path = f"/projects/{project['id']}/tasks/{chain[0]['id']}"

    response = await client.patch(path, json={"predecessorIds": [chain[1]["id"]]})

    assert (response.status_code, response.json()["message"]) == (422, "This would create a loop")


async def test_the_later_half_of_a_cycle_in_one_batch_is_rejected(client, project):
    first, second = build_record("task", project), build_record("task", project)
    first["fields"]["predecessorIds"] = [second["id"]]
    second["fields"]["predecessorIds"] = [first["id"]]

    response = await push_changes(client, first, second)

    assert [rejection["id"] for rejection in response["rejections"]] == [second["id"]]


async def test_one_batch_can_reverse_a_link(client, chain):
    first, second, _ = chain

    response = await push_changes(
        client,
        build_edit(first, predecessorIds=[second["id"]]),
        build_edit(second, predecessorIds=[]),
    )

    assert response["rejections"] == []


async def test_a_deleted_task_closes_no_cycle(client, chain):
    first, second, third = chain

    response = await push_changes(
        client, build_edit(first, predecessorIds=[third["id"]]), build_deletion(second)
    )

    assert response["rejections"] == []


async def test_handover_cannot_be_deleted(client, handover):
    assert list_rejections(await push_changes(client, build_deletion(handover))) == [
        ("handover_rule", None)
    ]


async def test_handover_is_deleted_with_its_project(client, project, handover):
    await save_changes(client, build_deletion(handover), build_deletion(project))

    assert (await pull_all(client))[handover["id"]]["isDeleted"]


@pytest.mark.parametrize(("field", "value"), [("durationDays", 2), ("isHandover", False)])
async def test_handover_stays_a_one_day_handover(client, handover, field, value):
    response = await push_changes(client, build_edit(handover, **{field: value}))

    assert list_rejections(response) == [("handover_rule", field)]


async def test_a_second_handover_is_rejected(client, project, handover):
    response = await push_changes(client, build_handover(project))

    assert list_rejections(response) == [("handover_rule", "isHandover")]


async def test_handover_cannot_be_a_predecessor(client, project):
    handover = build_handover(project)
    task = build_record("task", project, predecessorIds=[handover["id"]])

    response = await push_changes(client, task, handover)

    assert list_rejections(response) == [("handover_rule", "predecessorIds")]


@pytest.mark.parametrize(
    ("stored", "edit", "expected"),
    [
        ({}, {"status": "done"}, ("done", 100)),
        ({}, {"percentDone": 100}, ("done", 100)),
        ({}, {"percentDone": 10}, ("in_progress", 10)),
        ({"status": "blocked"}, {"percentDone": 10}, ("blocked", 10)),
        ({"status": "done"}, {"percentDone": 50}, ("in_progress", 50)),
        ({"status": "done"}, {"status": "in_progress"}, ("in_progress", 90)),
        ({"status": "done"}, {"status": "not_started"}, ("not_started", 0)),
    ],
)
async def test_status_and_percent_done_follow_each_other(client, project, stored, edit, expected):
    task = build_record("task", project, **stored)
    await save_changes(client, task, build_edit(task, **edit))

    fields = await pull_fields(client, task)

    assert (fields["status"], fields["percentDone"]) == expected


async def test_a_status_that_contradicts_percent_done_is_rejected(client, project):
    response = await push_changes(
        client, build_record("task", project, status="done", percentDone=40)
    )

    assert list_rejections(response) == [("invalid_field", "percentDone")]
