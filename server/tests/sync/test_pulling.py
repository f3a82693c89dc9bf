import json
from uuid import UUID, uuid4

import anyio
from sqlalchemy import text

from renokira.records.schemas import Vendor
from renokira.records.writer import create_record
from tests.record_factories import (
    CHILD_ENTITIES,
    NOW,
    build_edit,
    build_record,
    pull_all,
    push,
    save,
)


async def test_a_new_account_pulls_nothing(client):
    response = await push(client)

    assert (response["cursor"], response["hasMore"], response["records"]) == (0, False, [])
    assert response["serverTime"] == NOW


async def test_a_pull_returns_only_later_revisions(client, project):
    vendor = build_record("vendor", project)
    await save(client, vendor)

    assert list(await pull_all(client, cursor=1)) == [vendor["id"]]


async def test_another_user_pulls_none_of_the_records(other_client, project):
    assert await pull_all(other_client) == {}


async def test_pages_cover_every_record(client, project):
    await save(client, *(build_record("expense", project) for _ in range(1_200)))

    first = await push(client)
    second = await push(client, cursor=first["cursor"])

    assert [(len(page["records"]), page["hasMore"]) for page in (first, second)] == [
        (1_000, True),
        (201, False),
    ]


async def test_an_echo_beyond_the_page_does_not_move_the_cursor(client, project):
    await save(client, *(build_record("expense", project) for _ in range(1_200)))
    vendor = build_record("vendor", project)

    response = await push(client, vendor)

    assert (response["cursor"], response["records"][-1]["id"]) == (1_000, vendor["id"])


async def test_a_cursor_beyond_the_last_revision_pulls_everything(client, project):
    assert list(await pull_all(client, cursor=99)) == [project["id"]]


async def wait_until_blocked(session_factory):
    """Return once a connection to the test database is waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with anyio.fail_after(30):
        while True:
            async with session_factory() as session:
                if await session.scalar(statement):
                    return


async def test_a_pull_between_two_concurrent_writes_misses_neither(
    client, project, owner_id, session_factory, clock
):
    slow_id, fast = uuid4(), build_record("vendor", project)
    async with anyio.create_task_group() as tasks, session_factory() as session:
        await create_record(
            session, owner_id, Vendor, UUID(project["id"]), slow_id, {"name": "Slow"}, clock.now
        )
        tasks.start_soon(save, client, fast)
        await wait_until_blocked(session_factory)
        cursor = (await push(client))["cursor"]
        await session.commit()

    assert list(await pull_all(client, cursor)) == [str(slow_id), fast["id"]]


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
    cursor = (await push(client))["cursor"]
    executed_statements.clear()
    assert (await push(client, *changes, cursor=cursor))["rejections"] == []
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
    await save(client, *records)
    edits = [build_edit(record, **record["fields"]) for record in records]

    counts = [
        await count_statements(client, executed_statements, batch)
        for batch in (edits[:1], edits[1:])
    ]

    assert counts == [4, 4]
