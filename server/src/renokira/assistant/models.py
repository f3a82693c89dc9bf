from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from renokira.database import Base


class QuestionCountRow(Base):
    """A user's questions on the last Singapore day on which they asked one."""

    __tablename__ = "question_counts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date]
    question_count: Mapped[int]
