"""A user's revision counter, and the epoch that all users share."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.errors import AccountDeletedError
from renokira.records.models import SyncEpochRow
from renokira.records.user import User

SELECT_STATE = (
    select(User.revision, SyncEpochRow.id, SyncEpochRow.reset_at)
    .join_from(User, SyncEpochRow, true())
    .where(User.id == bindparam("user_id"))
)
# FOR NO KEY UPDATE does not block inserts that have a foreign key to the user.
LOCK_STATE = SELECT_STATE.with_for_update(of=User, key_share=True)


@dataclass(frozen=True)
class SyncState:
    revision: int
    epoch: UUID
    reset_at: datetime | None


async def read_sync_state(
    session: AsyncSession, user_id: UUID, *, should_lock: bool = False
) -> SyncState:
    """With should_lock, hold the user's row until the commit, so revisions commit in order."""
    connection = await session.connection()
    statement = LOCK_STATE if should_lock else SELECT_STATE
    row = (await connection.execute(statement, {"user_id": user_id})).one_or_none()
    if row is None:
        raise AccountDeletedError
    return SyncState(*row)


async def reset_sync(session: AsyncSession, now: datetime) -> UUID:
    """Start a new epoch, which makes every device push all of its records again. Commits."""
    epoch = uuid4()
    await session.execute(update(SyncEpochRow).values(id=epoch, reset_at=now))
    await session.commit()
    return epoch
