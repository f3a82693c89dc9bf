from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from renokira.records.field_types import Instant
from renokira.records.schemas import PhotoKind, PhotoSource
from renokira.schemas import LongText, Schema


class PhotoUpload(Schema):
    file: UploadFile
    id: UUID = Field(
        default_factory=uuid4, description="Repeating an id returns the photo that it created."
    )
    kind: PhotoKind
    source: PhotoSource
    caption: LongText = ""
    task_id: UUID | None = None
    expense_id: UUID | None = Field(None, description="Required when kind is receipt.")
    defect_id: UUID | None = Field(None, description="Required when kind is defect.")
    taken_at: Instant | None = None
