from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from renokira.database import Base


class SignInCode(Base):
    """A requested code. The row outlives the code, because the request limits count rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[bytes] = mapped_column(index=True)
    network_digest: Mapped[bytes] = mapped_column(index=True)
    code_digest: Mapped[bytes]
    created_at: Mapped[datetime]
    is_sent: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class DeletionMarker(Base):
    """A deleted account. Only a holder of the random user id can recognise its digest."""

    __tablename__ = "deletion_markers"

    user_digest: Mapped[bytes] = mapped_column(primary_key=True)


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for a sign-in challenge, because the user is not known yet.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]
