from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from renokira.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # The last revision given to one of the user's records. Every write locks this row.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
