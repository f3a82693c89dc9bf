"""Answers a question: admits it in one transaction, then streams without a connection."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from uuid import UUID, uuid4

import anyio
import structlog
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.assistant.language_model import LanguageModel, LanguageModelError
from renokira.assistant.messages import calculate_creation_time, find_complete_reply, list_history
from renokira.assistant.prompt import Prompt
from renokira.assistant.quota import consume_question, refund_question
from renokira.assistant.retrieval import find_articles
from renokira.assistant.schemas import ChatDelta, ChatDone, ChatEvent, ChatFailure, Question
from renokira.assistant.summary import summarise_project
from renokira.assistant.word_limit import WordLimit
from renokira.database import SessionFactory
from renokira.errors import ApiError, InvalidFieldError, UnavailableError
from renokira.records.schemas import ChatMessage, Project
from renokira.records.writer import create_record
from renokira.services import Services
from renokira.singapore_time import get_singapore_date

logger = structlog.get_logger()


async def answer_question(
    session: AsyncSession,
    session_factory: SessionFactory,
    services: Services,
    project: Project,
    request: Question,
) -> AsyncGenerator[ChatEvent, None]:
    """Store and count the question, commit, and return the events of its reply."""
    if services.language_model is None:
        raise UnavailableError("The assistant is unavailable: LLM_BASE_URL is not set.")
    now = services.get_time()
    today = get_singapore_date(now)
    # These reads come first, because create_record locks the user's row until the commit.
    summary = await summarise_project(session, project, today)
    articles = await find_articles(session, request.text, summary.property_group)
    history = await list_history(session, project.id, request.id)

    created_at = calculate_creation_time(history, now)
    fields = {"role": "user", "text": request.text, "createdAt": created_at.isoformat()}
    question = await create_record(
        session, project.owner_id, ChatMessage, project.id, request.id, fields, now
    )
    if question.role != "user":
        raise InvalidFieldError("id names a reply, not a question.", field="id")
    if reply := await find_complete_reply(session, question):
        return replay_reply(question, reply)

    await consume_question(session, project.owner_id, today)
    await session.commit()
    prompt = Prompt(summary, articles, messages=[*history, question])
    stream = ReplyStream(session_factory, services, project.owner_id, question, prompt)
    return stream.generate_events(services.language_model)


async def replay_reply(
    question: ChatMessage, reply: ChatMessage
) -> AsyncGenerator[ChatEvent, None]:
    yield ChatDelta(text=reply.text)
    yield ChatDone(question=question, reply=reply)


@dataclass(frozen=True)
class ReplyStream:
    session_factory: SessionFactory
    services: Services
    user_id: UUID
    question: ChatMessage
    prompt: Prompt

    async def generate_events(self, model: LanguageModel) -> AsyncGenerator[ChatEvent, None]:
        text = ""
        is_complete = False
        limit = WordLimit()
        try:
            async with aclosing(model.stream_reply(self.prompt)) as chunks:
                async for chunk in chunks:
                    # PostgreSQL cannot store NUL, and leading whitespace is not yet a reply.
                    delta = limit.truncate_chunk(chunk.replace("\0", ""))
                    if text or delta.strip():
                        text += delta
                        yield ChatDelta(text=delta)
                    if limit.is_exceeded:
                        break
            is_complete = True
        except LanguageModelError as error:
            logger.warning("language_model_failed", cause=str(error))
        finally:
            # A disconnect cancels this generator; the text received so far is still saved.
            with anyio.CancelScope(shield=True):
                reply = await self.save_outcome(text.strip(), is_complete)
        if reply and is_complete:
            yield ChatDone(question=self.question, reply=reply)
        else:
            yield ChatFailure(code="unavailable")

    async def save_outcome(self, text: str, is_complete: bool) -> ChatMessage | None:
        """Store and return the reply. Without `text`, refund the question and return None."""
        try:
            async with self.session_factory.begin() as session:
                if text:
                    return await self.create_reply(session, text, is_complete)
                await refund_question(session, self.user_id, self.prompt.summary.today)
        except (ApiError, SQLAlchemyError) as error:
            # The project or the account was deleted during the stream, or the database is down.
            logger.warning("reply_not_saved", error_type=type(error).__name__)
        return None

    async def create_reply(
        self, session: AsyncSession, text: str, is_complete: bool
    ) -> ChatMessage:
        now = self.services.get_time()
        fields = {
            "role": "assistant",
            "text": text,
            "questionId": str(self.question.id),
            "articleIds": [article.id for article in self.prompt.articles],
            "isInterrupted": not is_complete,
            "createdAt": calculate_creation_time(self.prompt.messages, now).isoformat(),
        }
        return await create_record(
            session, self.user_id, ChatMessage, self.question.project_id, uuid4(), fields, now
        )
