"""Session rows, and the signed tokens that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.deletion_markers import has_deletion_marker
from renokira.auth.models import UserSession
from renokira.auth.schemas import Account, SignInResult
from renokira.errors import AccountDeletedError, UnauthorizedError
from renokira.records.user import User
from renokira.services import Services
from renokira.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    email: str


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


async def start_session(
    session: AsyncSession, settings: Settings, user: User, now: datetime
) -> SignInResult:
    row = UserSession(id=uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(row)
    claims = {
        "sub": str(user.id),
        "jti": str(row.id),
        "exp": row.expires_at,
        "email": user.email,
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
            options={"require": ["email", "exp", "jti", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The bearer token is invalid.") from None
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims["jti"]),
        email=claims["email"],
    )


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise AccountDeletedError
    return user


async def recover_lost_user(session: AsyncSession, services: Services, claims: TokenClaims) -> None:
    """Prepare for the records of a user that a restored backup lacks. Commits.

    The user is recreated with the same id. If the address already has a new user, the device
    pushes its records to that one, which therefore receives the photo files.
    """
    now = services.get_time()
    statement = insert(User).values(id=claims.user_id, email=claims.email, created_at=now)
    await session.execute(statement.on_conflict_do_nothing())
    user_id = await session.scalar(select(User.id).where(User.email == claims.email))
    await session.commit()
    if user_id is not None and user_id != claims.user_id:
        await services.media_store.transfer_user(claims.user_id, user_id)


async def check_session(session: AsyncSession, services: Services, claims: TokenClaims) -> None:
    expires_at = await session.scalar(
        select(UserSession.expires_at).where(UserSession.id == claims.session_id)
    )
    if expires_at is not None and services.get_time() < expires_at:
        return
    # The user is read before the marker, because one transaction replaces one with the other.
    if await session.get(User, claims.user_id) is None:
        if await has_deletion_marker(session, claims.user_id):
            raise AccountDeletedError
        await recover_lost_user(session, services, claims)
    raise UnauthorizedError("The session has expired or was revoked.")


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
