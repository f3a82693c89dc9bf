"""Hourly clean-up. Every job is idempotent, and no rule depends on one having run."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.codes import delete_old_codes
from renokira.auth.passkeys.challenges import delete_expired_challenges
from renokira.auth.sessions import delete_expired_sessions
from renokira.database import SessionFactory
from renokira.photos.cleanup import delete_orphaned_files
from renokira.services import Services

CleanupJob = Callable[[AsyncSession, Services], Awaitable[None]]

MISFIRE_GRACE_SECONDS = 600


async def delete_expired_credentials(session: AsyncSession, services: Services) -> None:
    now = services.get_time()
    await delete_old_codes(session, now)
    await delete_expired_challenges(session, now)
    await delete_expired_sessions(session, now)


CLEANUP_JOBS: list[CleanupJob] = [delete_expired_credentials, delete_orphaned_files]


async def run_job(job: CleanupJob, session_factory: SessionFactory, services: Services) -> None:
    """Run `job` in one transaction, unless another worker is running it."""
    async with session_factory.begin() as session:
        if await session.scalar(
            select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
        ):
            await job(session, services)


@contextmanager
def schedule_cleanup_jobs(
    session_factory: SessionFactory, services: Services
) -> Iterator[AsyncIOScheduler]:
    """Needs a running event loop."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in CLEANUP_JOBS:
        scheduler.add_job(
            run_job,
            "cron",
            minute=0,
            args=[job, session_factory, services],
            name=job.__name__,
            misfire_grace_time=MISFIRE_GRACE_SECONDS,
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
