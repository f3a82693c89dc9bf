from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from renokira.catalogue.schemas import PropertyGroup
from renokira.records.field_types import NOT_BLANK
from renokira.records.schemas import ChatMessage
from renokira.schemas import MAX_NOTE_LENGTH, Schema


class GuideSource(Schema):
    name: str
    url: str


class GuideArticle(Schema):
    id: str
    title: str
    topic: Literal["rules", "contracts", "money", "works"]
    # Null when the article applies to every kind of home.
    property_group: PropertyGroup | None = None
    # Homeowners' words for the subject, which searches match but screens do not show.
    keywords: str
    body: str
    sources: list[GuideSource] = Field(min_length=1)


class Guide(Schema):
    articles: list[GuideArticle]


class QuestionQuota(Schema):
    remaining_count: int


class Question(Schema):
    # A request that repeats an id is a retry of that question.
    id: UUID
    text: Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH, pattern=NOT_BLANK)]


class ChatDelta(Schema):
    event_name: ClassVar[str] = "delta"

    text: str


class ChatDone(Schema):
    event_name: ClassVar[str] = "done"

    question: ChatMessage
    reply: ChatMessage


class ChatFailure(Schema):
    event_name: ClassVar[str] = "failure"

    code: Literal["unavailable"]


ChatEvent = ChatDelta | ChatDone | ChatFailure
