import json

import anyio
import pytest
from sqlalchemy import text

from renokira.records.storage import save_records
from tests.record_factories import (
    CHILD_ENTITIES,
    NOW,
    build_edit,
    build_record,
    pull_all,
    push_changes,
    save_changes,
)


async def test_a_new_account_pulls_nothing(client):
    response = await push_changes(client)

    assert (response["cursor"], response["hasMore"], response["records"]) == (0, False, [])
    assert response["serverTime"] == NOW


async def test_a_pull_returns_only_later_revisions(client, project):
    vendor = build_record("vendor", project)
    await save_changes(client, vendor)

    assert list(await pull_all(client, cursor=1)) == [vendor["id"]]


async def test_another_user_pulls_none_of_the_records(other_client, project):
    assert await pull_all(other_client) == {}


async def test_pages_cover_every_record(client, project):
    await save_changes(client, *(build_record("expense", project) for _ in range(1_200)))

    first = await push_changes(client)
    second = await push_changes(client, cursor=first["cursor"])

    assert [(len(page["records"]), page["hasMore"]) for page in (first, second)] == [
        (1_000, True),
        (201, False),
    ]


async def test_an_echo_beyond_the_page_does_not_move_the_cursor(client, project):
    await save_changes(client, *(build_record("expense", project) for _ in range(1_200)))
    vendor = build_record("vendor", project)

    response = await push_changes(client, vendor)

    assert (response["cursor"], response["records"][-1]["id"]) == (1_000, vendor["id"])


async def test_a_cursor_beyond_the_last_revision_pulls_everything(client, project):
    assert list(await pull_all(client, cursor=99)) == [project["id"]]


async def wait_until_blocked_or_committed(session_factory, record):
    """Return once the record is committed, or a connection is waiting for a lock."""
    statement = text(
        "SELECT EXISTS (SELECT FROM records WHERE id = :id) OR EXISTS ("
        "SELECT FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock')"
    )
    with anyio.fail_after(30):
        while True:
            async with session_factory() as session:
                if await session.scalar(statement, {"id": record["id"]}):
                    return


@pytest.fixture
def paused_write(project, monkeypatch):
    """Pauses the next write after it has taken its revision and before it saves."""
    has_paused, can_resume = anyio.Event(), anyio.Event()

    async def pause_and_save(*arguments):
        if not has_paused.is_set():
            has_paused.set()
            await can_resume.wait()
        await save_records(*arguments)

    monkeypatch.setattr("renokira.records.writer.save_records", pause_and_save)
    return has_paused, can_resume


async def test_a_pull_misses_no_write_when_a_later_one_tries_to_commit_first(
    client, project, session_factory, paused_write
):
    has_paused, can_resume = paused_write
    earlier, later = build_record("vendor", project), build_record("vendor", project)
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(save_changes, client, earlier)
        await has_paused.wait()
        tasks.start_soon(save_changes, client, later)
        await wait_until_blocked_or_committed(session_factory, later)
        cursor = (await push_changes(client))["cursor"]
        can_resume.set()

    assert list(await pull_all(client, cursor)) == [earlier["id"], later["id"]]


async def test_500_notes_of_2000_chinese_characters_all_arrive(client, project):
    expenses = [build_record("expense", project, note="装" * 2_000) for _ in range(500)]
    for start in range(0, 500, 125):
        body = {"cursor": 0, "changes": expenses[start : start + 125]}
        await client.post(
            "/sync",
            content=json.dumps(body, ensure_ascii=False),
            headers={"Content-Type": "application/json"},
        )

    records = await pull_all(client, cursor=1)

    assert [record["fields"]["note"] for record in records.values()] == ["装" * 2_000] * 500


async def count_statements(client, executed_statements, changes):
    cursor = (await push_changes(client))["cursor"]
    executed_statements.clear()
    assert (await push_changes(client, *changes, cursor=cursor))["rejections"] == []
    return len(executed_statements)


async def test_an_idle_sync_reads_only_the_session_and_the_revision(
    client, project, executed_statements
):
    assert await count_statements(client, executed_statements, []) == 2


async def test_the_statement_count_does_not_grow_with_the_batch(
    client, project, executed_statements
):
    batches = [[build_record("expense", project) for _ in range(size)] for size in (1, 500)]

    counts = [await count_statements(client, executed_statements, batch) for batch in batches]

    assert counts == [5, 5]


async def test_the_statement_count_does_not_grow_with_the_entities(
    client, project, executed_statements
):
    records = [build_record(entity, project) for entity in CHILD_ENTITIES]
    await save_changes(client, *records)
    edits = [build_edit(record, **record["fields"]) for record in records]

    counts = [
        await count_statements(client, executed_statements, batch)
        for batch in (edits[:1], edits[1:])
    ]

    assert counts == [4, 4]
