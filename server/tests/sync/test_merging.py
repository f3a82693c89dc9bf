import pytest

from tests.record_factories import (
    CHILD_ENTITIES,
    DAY,
    NOW,
    build_deletion,
    build_edit,
    build_project,
    build_record,
    list_rejections,
    pull_all,
    pull_fields,
    push_changes,
    save_changes,
)


@pytest.fixture
async def expense(client, project):
    change = build_record("expense", project, amount=500)
    await save_changes(client, change)
    return change


@pytest.mark.parametrize("entity", CHILD_ENTITIES)
async def test_pushed_fields_are_pulled_unchanged(client, project, entity):
    record = build_record(entity, project)
    await save_changes(client, record)

    fields = await pull_fields(client, record)

    assert {name: fields[name] for name in record["fields"]} == record["fields"]


async def test_instants_are_pulled_in_utc_with_milliseconds(client, project):
    defect = build_record("defect", project, createdAt="2027-03-01T09:30:00+08:00")
    await save_changes(client, defect)

    assert (await pull_fields(client, defect))["createdAt"] == "2027-03-01T01:30:00.000Z"


async def test_edits_to_different_fields_both_survive(client, expense):
    await save_changes(client, build_edit(expense, NOW - 1_000, amount=650))
    await save_changes(client, build_edit(expense, NOW - 2_000, note="Deposit"))

    fields = await pull_fields(client, expense)

    assert (fields["amount"], fields["note"]) == (650, "Deposit")


@pytest.mark.parametrize(("timestamp", "expected"), [(NOW + 1, 120), (NOW, 100), (NOW - 1, 100)])
async def test_only_a_later_timestamp_replaces_a_value(client, expense, timestamp, expected):
    await save_changes(client, build_edit(expense, NOW, amount=100))
    await save_changes(client, build_edit(expense, timestamp, amount=120))

    assert (await pull_fields(client, expense))["amount"] == expected


async def test_a_clock_that_is_a_day_fast_does_not_block_later_edits(client, expense):
    await save_changes(client, build_edit(expense, NOW + DAY, amount=100))
    await save_changes(client, build_edit(expense, NOW + 1, amount=120))

    assert (await pull_fields(client, expense))["amount"] == 120


@pytest.mark.parametrize("timestamp", [NOW, NOW + DAY])
async def test_a_replayed_request_changes_nothing(client, project, clock, timestamp):
    expense = build_record("expense", project)
    changes = [expense, build_edit(expense, timestamp, amount=120)]
    first = await push_changes(client, *changes)
    clock.advance_time(seconds=5)

    second = await push_changes(client, *changes)

    assert (second["cursor"], second["records"]) == (first["cursor"], first["records"])


async def test_generated_values_do_not_overwrite_an_edit(client, project):
    line = build_record("estimateLine", project, rateOverride=12)
    await save_changes(client, line)

    await save_changes(client, build_edit(line, 0, categoryId="flooring", rateOverride=None))

    assert (await pull_fields(client, line))["rateOverride"] == 12


async def test_a_deleted_record_ignores_later_edits(client, expense):
    await save_changes(client, build_deletion(expense))

    await save_changes(client, build_edit(expense, amount=650))

    assert (await pull_all(client))[expense["id"]] == build_deletion(expense)


async def test_a_deletion_that_precedes_the_creation_is_final(client, project):
    vendor = build_record("vendor", project)
    await save_changes(client, build_deletion(vendor))

    await save_changes(client, vendor)

    assert (await pull_all(client))[vendor["id"]]["isDeleted"]


async def test_deleting_a_project_deletes_its_children(client, project, expense):
    await save_changes(client, build_deletion(project))

    assert (await pull_all(client))[expense["id"]]["isDeleted"]


async def test_a_child_that_arrives_after_its_project_was_deleted_is_deleted(client, project):
    await save_changes(client, build_deletion(project))
    task = build_record("task", project)

    await save_changes(client, task)

    assert (await pull_all(client))[task["id"]]["isDeleted"]


async def test_deleting_a_project_keeps_other_projects(client, project, expense):
    other_project = build_project()
    await save_changes(client, other_project)

    await save_changes(client, build_deletion(other_project), build_edit(expense, amount=650))

    assert (await pull_fields(client, expense))["amount"] == 650


async def test_unknown_and_server_fields_are_ignored(client, project, owner_id):
    await save_changes(
        client, build_edit(project, name="Renamed", colour="red", ownerId=project["id"])
    )

    fields = await pull_fields(client, project)

    assert (fields["name"], fields["ownerId"]) == ("Renamed", str(owner_id))
    assert "colour" not in fields


async def test_a_client_can_only_report_a_chat_message(client, create_server_record):
    message = await create_server_record("chatMessage")

    await save_changes(client, build_edit(message, NOW + 1, text="Forged", isReported=True))

    fields = await pull_fields(client, message)
    assert (fields["text"], fields["isReported"]) == ("Allow eight weeks.", True)


async def test_a_client_cannot_create_a_chat_message(client, project):
    message = build_record("vendor", project) | {"entity": "chatMessage"}

    response = await push_changes(client, build_edit(message, role="assistant", text="Forged"))

    assert list_rejections(response) == [("not_found", None)]


async def test_paired_fields_win_or_lose_together(client, project):
    task = build_record("task", project)
    await save_changes(client, task, build_edit(task, NOW, status="done"))

    await save_changes(client, build_edit(task, NOW - 1, status="in_progress", percentDone=40))

    fields = await pull_fields(client, task)
    assert (fields["status"], fields["percentDone"]) == ("done", 100)
