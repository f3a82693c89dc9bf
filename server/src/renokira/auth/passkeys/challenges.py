from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.models import PasskeyChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)


def store_challenge(
    session: AsyncSession, challenge: bytes, user_id: UUID | None, now: datetime
) -> UUID:
    row = PasskeyChallenge(
        id=uuid4(), user_id=user_id, challenge=challenge, expires_at=now + CHALLENGE_LIFETIME
    )
    session.add(row)
    return row.id


async def consume_challenge(
    session: AsyncSession, challenge_id: UUID, user_id: UUID | None, now: datetime
) -> bytes | None:
    """Delete and return an unexpired challenge. Commits, so a failed attempt also consumes it."""
    challenge = await session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.user_id.is_not_distinct_from(user_id),
            PasskeyChallenge.expires_at > now,
        )
        .returning(PasskeyChallenge.challenge)
    )
    await session.commit()
    return challenge


async def delete_expired_challenges(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
