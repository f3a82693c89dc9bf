"""Upload and download. The other photo routes are the CRUD routes of the projects package."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response

from renokira.auth.dependencies import CurrentUserId
from renokira.database import SessionDependency
from renokira.errors import declare_errors
from renokira.photos.media_store import PhotoKey
from renokira.photos.schemas import PhotoUpload
from renokira.photos.service import create_photo, read_photo_file
from renokira.projects.dependencies import OwnedProjectId
from renokira.records.schemas import Photo
from renokira.schemas import declare_file
from renokira.services import ServicesDependency

MAX_UPLOAD_BYTES = 10 * 1024 * 1024

# With JpegResponse as the response class, OpenAPI would describe the errors as JPEG too.
JPEG_RESPONSES = declare_file("image/jpeg")

router = APIRouter(
    prefix="/projects/{project_id}/photos", tags=["photos"], responses=declare_errors(401, 403, 404)
)


class JpegResponse(Response):
    media_type = "image/jpeg"


async def get_photo_key(
    user_id: CurrentUserId, project_id: OwnedProjectId, record_id: UUID
) -> PhotoKey:
    return PhotoKey(user_id, project_id, record_id)


PhotoKeyDependency = Annotated[PhotoKey, Depends(get_photo_key)]


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_BYTES, responses=declare_errors(409))
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    user_id: CurrentUserId,
    project_id: OwnedProjectId,
    session: SessionDependency,
    services: ServicesDependency,
) -> Photo:
    return await create_photo(session, services, user_id, project_id, upload)


@router.get("/{record_id}/file", response_class=Response, responses=JPEG_RESPONSES)
async def get_photo_file(
    key: PhotoKeyDependency, session: SessionDependency, services: ServicesDependency
) -> JpegResponse:
    return JpegResponse(await read_photo_file(session, services.media_store, key, "image"))


@router.get("/{record_id}/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
async def get_photo_thumbnail(
    key: PhotoKeyDependency, session: SessionDependency, services: ServicesDependency
) -> JpegResponse:
    return JpegResponse(await read_photo_file(session, services.media_store, key, "thumbnail"))
