from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

Variant = Literal["image", "thumbnail"]


@dataclass(frozen=True)
class PhotoKey:
    user_id: UUID
    project_id: UUID
    photo_id: UUID


class MediaStore(Protocol):
    """Storage for each photo's two JPEG files. Deleting what does not exist is not an error."""

    async def write_photo(self, key: PhotoKey, *, image: bytes, thumbnail: bytes) -> None: ...

    async def read_photo(self, key: PhotoKey, variant: Variant) -> bytes | None:
        """Return the file's content, or None if it does not exist."""

    async def list_photos(self, *, modified_before: datetime) -> list[PhotoKey]: ...

    async def delete_photo(self, key: PhotoKey) -> None: ...

    async def delete_project(self, user_id: UUID, project_id: UUID) -> None: ...

    async def delete_user(self, user_id: UUID) -> None: ...

    async def transfer_user(self, source_user_id: UUID, target_user_id: UUID) -> None:
        """Move every photo of source_user_id to target_user_id."""
