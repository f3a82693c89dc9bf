from renokira.photos.media_store import MediaStore, PhotoKey
from renokira.records.entities import PHOTO, PROJECT
from renokira.records.writer import WriteResult


async def delete_media_files(media_store: MediaStore, result: WriteResult) -> None:
    """Delete the files of the photos and projects that a committed write deleted."""
    tombstones = [record for record in result.written if record.is_deleted]
    project_ids = {record.id for record in tombstones if record.entity is PROJECT}
    for record in tombstones:
        if record.entity is PROJECT:
            await media_store.delete_project(record.owner_id, record.id)
        elif record.entity is PHOTO and record.project_id not in project_ids:
            await media_store.delete_photo(PhotoKey(record.owner_id, record.project_id, record.id))
