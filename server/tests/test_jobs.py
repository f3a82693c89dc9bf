import asyncio

import pytest
from sqlalchemy import func, select

from renokira.auth.models import DeletionMarker, PasskeyChallenge, SignInCode, UserSession
from renokira.jobs import delete_expired_credentials, run_job, schedule_cleanup_jobs
from renokira.services import get_system_time


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"passkey_rp_id": "api.example.com"})


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (DeletionMarker, {"days": 3_650}, 1),
        (PasskeyChallenge, {"minutes": 4}, 1),
        (PasskeyChallenge, {"minutes": 5}, 0),
        (SignInCode, {"hours": 23}, 1),
        (SignInCode, {"hours": 24}, 0),
        (UserSession, {"days": 89}, 1),
        (UserSession, {"days": 90}, 0),
    ],
)
async def test_cleanup_deletes_only_expired_rows(
    client, other_client, session_factory, services, clock, model, age, expected_count
):
    await client.post("/auth/code", json={"email": "mei@example.com"})
    await client.post("/auth/passkeys/login/options")
    await other_client.delete("/me")
    clock.advance_time(**age)

    await run_job(delete_expired_credentials, session_factory, services)

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(model)) == expected_count


async def test_job_is_skipped_while_another_worker_runs_it(session_factory, services):
    runs = []

    async def record_run(_session, _services):
        runs.append("started")
        if len(runs) == 1:
            await run_job(record_run, session_factory, services)

    await run_job(record_run, session_factory, services)

    assert runs == ["started"]


async def test_scheduler_runs_a_job_when_it_is_due(session_factory, services, monkeypatch):
    has_run = asyncio.Event()

    async def record_run(_session, _services):
        has_run.set()

    monkeypatch.setattr("renokira.jobs.CLEANUP_JOBS", [record_run])

    with schedule_cleanup_jobs(session_factory, services) as scheduler:
        scheduler.get_jobs()[0].modify(next_run_time=get_system_time())

        assert await asyncio.wait_for(has_run.wait(), timeout=30)
