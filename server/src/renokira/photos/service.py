from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.errors import InvalidFieldError, NotFoundError
from renokira.photos.images import normalise_image
from renokira.photos.media_store import MediaStore, PhotoKey, Variant
from renokira.photos.schemas import PhotoUpload
from renokira.records.changes import Change
from renokira.records.entities import PHOTO
from renokira.records.reader import get_owned_record
from renokira.records.schemas import Photo
from renokira.records.writer import write_change
from renokira.services import Services

# Bounds each worker's memory and CPU: a decoded 50-megapixel image takes 200 MB.
DECODER_LIMITER = CapacityLimiter(2)


def check_parent_id(upload: PhotoUpload) -> None:
    if upload.kind == "receipt" and upload.expense_id is None:
        raise InvalidFieldError("expenseId is required when kind is receipt.", field="expenseId")
    if upload.kind == "defect" and upload.defect_id is None:
        raise InvalidFieldError("defectId is required when kind is defect.", field="defectId")


async def create_photo(
    session: AsyncSession, services: Services, user_id: UUID, project_id: UUID, upload: PhotoUpload
) -> Photo:
    """Store the upload and commit. If upload.id exists, return that photo unchanged."""
    check_parent_id(upload)
    # Returns the connection to the pool while the image waits for a decoder.
    await session.close()
    image = await to_thread.run_sync(normalise_image, upload.file.file, limiter=DECODER_LIMITER)

    path = f"/projects/{project_id}/photos/{upload.id}"
    fields = upload.model_dump(exclude={"file", "id"}, exclude_none=True) | {
        "blobUrl": f"{path}/file",
        "thumbnailUrl": f"{path}/thumbnail",
        "width": image.width,
        "height": image.height,
    }
    change = Change(
        PHOTO, upload.id, project_id, fields=fields, can_set_server_fields=True, is_create_only=True
    )
    result = await write_change(session, user_id, change, services.get_time())
    photo = result.get_content(Photo, upload.id)
    if result.written:
        # Files are written before the commit, so a failure leaves no record without its files.
        key = PhotoKey(user_id, project_id, upload.id)
        await services.media_store.write_photo(key, image=image.content, thumbnail=image.thumbnail)
    await session.commit()
    return photo


async def read_photo_file(
    session: AsyncSession, media_store: MediaStore, key: PhotoKey, variant: Variant
) -> bytes:
    await get_owned_record(session, key.user_id, Photo, key.project_id, key.photo_id)
    content = await media_store.read_photo(key, variant)
    if content is None:
        raise NotFoundError("The photo's file does not exist.", record_id=str(key.photo_id))
    return content
