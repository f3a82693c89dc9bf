"""Tells a deleted account from one that a restored backup lacks."""

from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.models import SESSION_LIFETIME, DeletionMarker

# A marker outlives every token of its user, also when the hosts' clocks differ.
MARKER_LIFETIME = SESSION_LIFETIME + timedelta(days=1)


def compute_user_digest(user_id: UUID) -> bytes:
    return sha256(user_id.bytes).digest()


def add_deletion_marker(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    digest = compute_user_digest(user_id)
    session.add(DeletionMarker(user_digest=digest, expires_at=now + MARKER_LIFETIME))


async def has_deletion_marker(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletionMarker, compute_user_digest(user_id)) is not None


async def delete_expired_markers(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(DeletionMarker).where(DeletionMarker.expires_at <= now))
