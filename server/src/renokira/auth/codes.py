"""One-time codes: issuing them within the request limits, and verifying them."""

import hmac
import secrets
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import BigInteger, delete, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from renokira.auth.messages import CodeMessage
from renokira.auth.models import SignInCode
from renokira.errors import RateLimitedError, UnauthorizedError, UnavailableError
from renokira.services import Services
from renokira.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def compute_digest(settings: Settings, *parts: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256")


def compute_email_digest(settings: Settings, email: str) -> bytes:
    return compute_digest(settings, "email", email)


def get_client_network(client_address: str) -> str:
    """Group IPv6 addresses by prefix, because one subscriber controls a whole /64."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def enforce_limits(
    session: AsyncSession,
    column: InstrumentedAttribute[bytes],
    digest: bytes,
    limits: dict[timedelta, int],
    now: datetime,
) -> None:
    """Raise if `digest` has reached a limit. The lock serialises its requests until commit."""
    lock_key = literal(int.from_bytes(digest[:8], signed=True), BigInteger)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    for period, limit in limits.items():
        request_count = await session.execute(
            select(func.count()).where(column == digest, SignInCode.created_at > now - period)
        )
        if request_count.scalar_one() >= limit:
            raise RateLimitedError("Too many codes were requested. Try again later.")


async def send_code(
    session: AsyncSession,
    settings: Settings,
    services: Services,
    *,
    email: str,
    client_address: str,
    message: CodeMessage,
) -> None:
    """Store and e-mail a new code, which replaces the address's earlier codes. Commits."""
    now = services.get_time()
    code = services.generate_code()
    row = SignInCode(
        email_digest=compute_email_digest(settings, email),
        network_digest=compute_digest(settings, "network", get_client_network(client_address)),
        code_digest=compute_digest(settings, "code", email, code),
        created_at=now,
    )
    email_limits = {
        HOUR: settings.code_limit_email_per_hour,
        DAY: settings.code_limit_email_per_day,
    }
    network_limits = {HOUR: settings.code_limit_ip_per_hour}
    await enforce_limits(session, SignInCode.email_digest, row.email_digest, email_limits, now)
    await enforce_limits(
        session, SignInCode.network_digest, row.network_digest, network_limits, now
    )
    session.add(row)
    # The commit releases the locks and the connection for the duration of the SMTP call.
    await session.commit()

    try:
        await services.mailer.send_message(
            recipient=email,
            subject=message.subject.format(code=code),
            text=message.text.format(code=code),
        )
    except UnavailableError:
        # Retries during a mail outage must not use up the limits. The code was never valid.
        await session.execute(delete(SignInCode).where(SignInCode.id == row.id))
        await session.commit()
        raise
    await session.execute(update(SignInCode).where(SignInCode.id == row.id).values(is_sent=True))
    await session.commit()


async def redeem_code(
    session: AsyncSession, settings: Settings, *, email: str, code: str, now: datetime
) -> None:
    """Mark the address's latest code as used, or commit the failed attempt and raise."""
    row = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email_digest == compute_email_digest(settings, email), SignInCode.is_sent)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if row is not None and is_redeemable(row, now):
        if hmac.compare_digest(row.code_digest, compute_digest(settings, "code", email, code)):
            row.is_used = True
            return
        row.failed_attempt_count += 1
        await session.commit()
    raise InvalidCodeError("The code is wrong or has expired.")


def is_redeemable(row: SignInCode, now: datetime) -> bool:
    return (
        not row.is_used
        and row.failed_attempt_count < MAX_FAILED_ATTEMPTS
        and now < row.created_at + CODE_LIFETIME
    )


async def delete_codes(session: AsyncSession, settings: Settings, email: str) -> None:
    email_digest = compute_email_digest(settings, email)
    await session.execute(delete(SignInCode).where(SignInCode.email_digest == email_digest))


async def delete_old_codes(session: AsyncSession, now: datetime) -> None:
    """Delete the rows that no request limit counts any longer."""
    await session.execute(delete(SignInCode).where(SignInCode.created_at <= now - DAY))
