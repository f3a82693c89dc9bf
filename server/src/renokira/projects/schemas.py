from typing import Annotated, Generic
from uuid import UUID

from fastapi import Query
from pydantic import Field

from renokira.records.reader import RecordT
from renokira.schemas import Schema


class PageQuery(Schema):
    cursor: UUID | None = Field(default=None, description="The previous page's nextCursor.")
    limit: int = Field(default=200, ge=1, le=1_000)


PageQueryDependency = Annotated[PageQuery, Query()]


class Page(Schema, Generic[RecordT]):
    items: list[RecordT]
    next_cursor: UUID | None
