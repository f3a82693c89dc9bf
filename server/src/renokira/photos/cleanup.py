from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.deletion_markers import has_deletion_marker
from renokira.photos.media_store import MediaStore, PhotoKey
from renokira.records.models import PhotoRow, RecordRow
from renokira.records.reader import IDS
from renokira.services import Services

# After a restore, a photo has no record until a device pushes it again.
UNKNOWN_PHOTO_LIFETIME = timedelta(days=90)
BATCH_SIZE = 5_000


async def list_orphans(
    session: AsyncSession, media_store: MediaStore, modified_before: datetime
) -> list[PhotoKey]:
    keys = await media_store.list_photos(modified_before=modified_before)
    statement = select(PhotoRow.id).where(PhotoRow.id == IDS)
    live_ids: set[UUID] = set()
    for start in range(0, len(keys), BATCH_SIZE):
        ids = [key.photo_id for key in keys[start : start + BATCH_SIZE]]
        live_ids.update(await session.scalars(statement, {"ids": ids}))
    return [key for key in keys if key.photo_id not in live_ids]


async def is_photo_deleted(session: AsyncSession, key: PhotoKey) -> bool:
    statement = select(RecordRow.is_deleted).where(RecordRow.id == key.photo_id)
    return await session.scalar(statement) or await has_deletion_marker(session, key.user_id)


async def delete_orphaned_files(session: AsyncSession, services: Services) -> None:
    """Delete files without a record, which a crash during an upload or a deletion leaves."""
    now, media_store = services.get_time(), services.media_store
    orphans = await list_orphans(session, media_store, now)
    if not orphans:
        return
    expired = set(await media_store.list_photos(modified_before=now - UNKNOWN_PHOTO_LIFETIME))
    for key in orphans:
        if key in expired or await is_photo_deleted(session, key):
            await media_store.delete_photo(key)
