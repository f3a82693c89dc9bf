"""Distinguishes a deleted account from one that a restored backup lacks.

A marker never expires, because a device can hold a deleted account's records for any time.
"""

from hashlib import sha256
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.models import DeletionMarker


def compute_user_digest(user_id: UUID) -> bytes:
    return sha256(user_id.bytes).digest()


def add_deletion_marker(session: AsyncSession, user_id: UUID) -> None:
    session.add(DeletionMarker(user_digest=compute_user_digest(user_id)))


async def has_deletion_marker(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletionMarker, compute_user_digest(user_id)) is not None
