import anyio
import pytest

from tests.fakes.database_proxy import DatabaseProxy
from tests.record_factories import build_record, pull_all

WRITER_COUNT = 4


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def settings(settings, proxy):
    return settings.model_copy(update={"database_url": proxy.database_url})


async def test_an_outage_answers_503(client, proxy):
    proxy.stop()

    response = await client.get("/projects")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_the_first_request_after_an_outage_succeeds(client, proxy):
    proxy.stop()
    await proxy.start()

    assert (await client.get("/projects")).status_code == 200


async def test_an_outage_during_writes_loses_no_acknowledged_write(client, project, proxy):
    acknowledged_ids, final_statuses = set(), []

    async def write_until_failure():
        while True:
            expense = build_record("expense", project)
            response = await client.post("/sync", json={"cursor": 0, "changes": [expense]})
            if response.status_code != 200:
                final_statuses.append(response.status_code)
                return
            acknowledged_ids.add(expense["id"])
            if len(acknowledged_ids) == 20:
                proxy.stop()

    async with anyio.create_task_group() as tasks:
        for _ in range(WRITER_COUNT):
            tasks.start_soon(write_until_failure)
    await proxy.start()

    assert final_statuses == [503] * WRITER_COUNT
    assert len(acknowledged_ids) >= 20
    assert acknowledged_ids <= (await pull_all(client)).keys()
