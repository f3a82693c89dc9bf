"""Queries on a project's chat messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.records.models import ChatMessageRow
from renokira.records.schemas import ChatMessage

HISTORY_MESSAGE_COUNT = 20


async def list_history(
    session: AsyncSession, project_id: UUID, question_id: UUID
) -> list[ChatMessage]:
    """Return the last messages, oldest first, without earlier attempts at `question_id`."""
    rows = await session.scalars(
        select(ChatMessageRow)
        .where(
            ChatMessageRow.project_id == project_id,
            ChatMessageRow.id != question_id,
            ChatMessageRow.question_id.is_distinct_from(question_id),
        )
        .order_by(ChatMessageRow.created_at.desc())
        .limit(HISTORY_MESSAGE_COUNT)
    )
    return [ChatMessage.model_validate(row) for row in reversed(rows.all())]


async def find_complete_reply(session: AsyncSession, question: ChatMessage) -> ChatMessage | None:
    row = await session.scalar(
        select(ChatMessageRow)
        .filter_by(project_id=question.project_id, question_id=question.id, is_interrupted=False)
        .limit(1)
    )
    return ChatMessage.model_validate(row) if row else None


def calculate_creation_time(earlier_messages: list[ChatMessage], now: datetime) -> datetime:
    """Return a time after every earlier message, even if the workers' clocks differ."""
    return max([now, *(item.created_at + timedelta(milliseconds=1) for item in earlier_messages)])
