"""The daily question limit, which resets at midnight in Singapore."""

from datetime import date
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.assistant.models import QuestionCountRow
from renokira.assistant.schemas import QuestionQuota
from renokira.errors import RateLimitedError

DAILY_QUESTION_LIMIT = 50


class DailyLimitError(RateLimitedError):
    code = "daily_limit_reached"


async def consume_question(session: AsyncSession, user_id: UUID, day: date) -> None:
    """Count one question, or raise DailyLimitError. One statement makes this atomic."""
    used_count = case((QuestionCountRow.day == day, QuestionCountRow.question_count), else_=0)
    statement = (
        insert(QuestionCountRow)
        .values(user_id=user_id, day=day, question_count=1)
        .on_conflict_do_update(
            index_elements=[QuestionCountRow.user_id],
            set_={"day": day, "question_count": used_count + 1},
            where=used_count < DAILY_QUESTION_LIMIT,
        )
        .returning(QuestionCountRow.question_count)
    )
    if await session.scalar(statement) is None:
        raise DailyLimitError(f"The limit of {DAILY_QUESTION_LIMIT} questions a day is reached.")


async def refund_question(session: AsyncSession, user_id: UUID, day: date) -> None:
    await session.execute(
        update(QuestionCountRow)
        .filter_by(user_id=user_id, day=day)
        .values(question_count=QuestionCountRow.question_count - 1)
    )


async def read_quota(session: AsyncSession, user_id: UUID, day: date) -> QuestionQuota:
    used_count = await session.scalar(
        select(QuestionCountRow.question_count).filter_by(user_id=user_id, day=day)
    )
    return QuestionQuota(remaining_count=DAILY_QUESTION_LIMIT - (used_count or 0))
