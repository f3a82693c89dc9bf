"""Streams all of a user's data as a ZIP file, holding one project or one photo at a time."""

import io
from collections.abc import AsyncIterator
from typing import TYPE_CHECKING
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json

from renokira.auth.passkeys.schemas import PasskeySummary
from renokira.auth.schemas import Account
from renokira.database import SessionFactory
from renokira.exports.expenses_csv import render_expenses_csv
from renokira.exports.project_data import load_project_data
from renokira.photos.media_store import PhotoKey
from renokira.records.entities import ENTITIES, PROJECT
from renokira.records.schemas import Photo, Project
from renokira.services import Services

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer


class ExportedAccount(Account):
    passkeys: list[PasskeySummary]


class ChunkBuffer(io.RawIOBase):
    """An unseekable stream, which makes ZipFile write strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, content: "ReadableBuffer") -> int:
        self._chunks.append(bytes(content))
        return len(self._chunks[-1])

    def drain_chunks(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def iterate_project_files(
    session_factory: SessionFactory, services: Services, project: Project
) -> AsyncIterator[tuple[str, bytes]]:
    async with session_factory() as session:
        data = await load_project_data(session, project, services.get_time())
    children = {
        f"{entity.name}s": data.list_records(entity.schema)
        for entity in ENTITIES.values()
        if entity is not PROJECT
    }
    yield "project.json", to_json({"project": project, **children}, indent=2)
    yield "expenses.csv", render_expenses_csv(data)
    for photo in data.list_records(Photo):
        key = PhotoKey(project.owner_id, project.id, photo.id)
        if content := await services.media_store.read_photo(key, "image"):
            yield f"photos/{photo.id}.jpg", content


async def stream_account_archive(
    session_factory: SessionFactory,
    services: Services,
    account: ExportedAccount,
    projects: list[Project],
) -> AsyncIterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("account.json", to_json(account, indent=2))
        for project in projects:
            async for name, content in iterate_project_files(session_factory, services, project):
                compression = ZIP_STORED if name.endswith(".jpg") else ZIP_DEFLATED
                archive.writestr(f"projects/{project.id}/{name}", content, compression)
                yield buffer.drain_chunks()
    yield buffer.drain_chunks()
