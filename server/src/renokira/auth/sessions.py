"""Session rows, and the signed tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.models import UserSession
from renokira.auth.schemas import Account, SignInResult
from renokira.errors import UnauthorizedError
from renokira.records.models import SyncEpochRow
from renokira.records.user import User
from renokira.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class AccountDeletedError(UnauthorizedError):
    """Tells a device to delete its copy of the user's data. Any other 401 keeps that copy."""

    code = "account_deleted"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    # The sync epoch at sign-in, which identifies the database until its next restore.
    epoch: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def get_or_create_user(session: AsyncSession, email: str, now: datetime) -> User:
    # DO NOTHING would return no row for an existing user, so the conflict rewrites the e-mail.
    statement = (
        insert(User)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def get_epoch(session: AsyncSession) -> UUID:
    return (await session.scalars(select(SyncEpochRow.id))).one()


async def start_session(
    session: AsyncSession, settings: Settings, user: User, now: datetime
) -> SignInResult:
    row = UserSession(id=uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(row)
    claims = {
        "sub": str(user.id),
        "jti": str(row.id),
        "exp": row.expires_at,
        "epoch": str(await get_epoch(session)),
    }
    token = jwt.encode(claims, load_signing_key(settings), algorithm=TOKEN_ALGORITHM)
    return SignInResult(token=token, user=Account.model_validate(user))


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            # check_session checks the expiry, against the session row.
            options={"require": ["epoch", "exp", "jti", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The bearer token is invalid.") from None
    return TokenClaims(
        user_id=UUID(claims["sub"]), session_id=UUID(claims["jti"]), epoch=UUID(claims["epoch"])
    )


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise AccountDeletedError("The account was deleted.")
    return user


async def check_session(session: AsyncSession, claims: TokenClaims, now: datetime) -> None:
    expires_at = await session.scalar(
        select(UserSession.expires_at).where(UserSession.id == claims.session_id)
    )
    if expires_at is not None and now < expires_at:
        return
    # A restored or wrong database also lacks users, and their devices hold the only copy.
    is_same_database = claims.epoch == await get_epoch(session)
    if is_same_database and await session.get(User, claims.user_id) is None:
        raise AccountDeletedError("The account was deleted.")
    raise UnauthorizedError("The session has expired or was revoked.")


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
