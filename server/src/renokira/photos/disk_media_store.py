import os
import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from anyio import to_thread

from renokira.photos.media_store import PhotoKey, Variant

UUID_PATTERN = "-".join("[0-9a-f]" * digit_count for digit_count in (8, 4, 4, 4, 12))


class DiskMediaStore:
    """Stores files as <root_directory>/<user id>/<project id>/<photo id>/<variant>.jpg."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_photo(self, key: PhotoKey, *, image: bytes, thumbnail: bytes) -> None:
        await aiofiles.os.makedirs(self._get_directory(key), exist_ok=True)
        await write_file(self._get_path(key, "image"), image)
        await write_file(self._get_path(key, "thumbnail"), thumbnail)

    async def read_photo(self, key: PhotoKey, variant: Variant) -> bytes | None:
        try:
            async with aiofiles.open(self._get_path(key, variant), "rb") as file:
                return await file.read()
        except FileNotFoundError:
            return None

    async def list_photos(self, *, modified_before: datetime) -> list[PhotoKey]:
        return await to_thread.run_sync(self._scan_photos, modified_before.timestamp())

    async def delete_photo(self, key: PhotoKey) -> None:
        await delete_directory(self._get_directory(key))

    async def delete_project(self, user_id: UUID, project_id: UUID) -> None:
        await delete_directory(self._root_directory / str(user_id) / str(project_id))

    async def delete_user(self, user_id: UUID) -> None:
        await delete_directory(self._root_directory / str(user_id))

    async def transfer_user(self, source_user_id: UUID, target_user_id: UUID) -> None:
        source = self._root_directory / str(source_user_id)
        await to_thread.run_sync(move_files, source, self._root_directory / str(target_user_id))

    def _get_directory(self, key: PhotoKey) -> Path:
        return self._root_directory / str(key.user_id) / str(key.project_id) / str(key.photo_id)

    def _get_path(self, key: PhotoKey, variant: Variant) -> Path:
        return self._get_directory(key) / f"{variant}.jpg"

    def _scan_photos(self, modified_before: float) -> list[PhotoKey]:
        keys = []
        for directory in self._root_directory.glob("/".join([UUID_PATTERN] * 3)):
            # Another worker can delete the directory during the scan.
            with suppress(FileNotFoundError):
                if directory.stat().st_mtime < modified_before:
                    keys.append(PhotoKey(*map(UUID, directory.parts[-3:])))
        return keys


async def write_file(path: Path, content: bytes) -> None:
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        # The app deletes its copy once the upload succeeds, so the content must be on disk.
        await file.flush()
        await to_thread.run_sync(os.fsync, file.fileno())


async def delete_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        await to_thread.run_sync(shutil.rmtree, directory)


def move_files(source_directory: Path, target_directory: Path) -> None:
    for path in list(source_directory.rglob("*.jpg")):
        # A concurrent request of the same device can move the file first.
        with suppress(FileNotFoundError):
            os.renames(path, target_directory / path.relative_to(source_directory))
