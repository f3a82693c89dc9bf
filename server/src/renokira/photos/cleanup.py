from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.records.models import PhotoRow
from renokira.records.reader import IDS
from renokira.services import Services

# An upload writes its files before it commits its record.
MIN_ORPHAN_AGE = timedelta(hours=1)
BATCH_SIZE = 5_000


async def delete_orphaned_files(session: AsyncSession, services: Services) -> None:
    """Delete files without a record, which a crash during an upload or a deletion leaves."""
    cutoff = services.get_time() - MIN_ORPHAN_AGE
    keys = await services.media_store.list_photos(modified_before=cutoff)
    for start in range(0, len(keys), BATCH_SIZE):
        batch = keys[start : start + BATCH_SIZE]
        statement = select(PhotoRow.id).where(PhotoRow.id == IDS)
        live_ids = set(await session.scalars(statement, {"ids": [key.photo_id for key in batch]}))
        for key in batch:
            if key.photo_id not in live_ids:
                await services.media_store.delete_photo(key)
