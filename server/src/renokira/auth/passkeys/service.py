from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import base64url_to_bytes, options_to_json_dict
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from renokira.auth.models import Passkey
from renokira.auth.passkeys.challenges import CHALLENGE_LIFETIME, consume_challenge, store_challenge
from renokira.auth.passkeys.relying_party import RelyingParty
from renokira.auth.passkeys.schemas import (
    LoginChallenge,
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyLogin,
    PasskeyRegistration,
    PasskeyRequestOptions,
    RegistrationChallenge,
)
from renokira.errors import InvalidFieldError, LimitReachedError, UnauthorizedError
from renokira.records.user import User

MAX_PASSKEYS_PER_USER = 20
PROMPT_TIMEOUT_MILLISECONDS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)
SUPPORTED_ALGORITHMS = [
    COSEAlgorithmIdentifier.ECDSA_SHA_256,
    COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256,
]
# Malformed base64url and JSON raise ValueError, not an exception of the library.
VERIFICATION_ERRORS = (WebAuthnException, ValueError)


class InvalidRegistrationError(InvalidFieldError):
    """Not a 401, which would tell the client that its session has ended."""

    code = "invalid_passkey"


class InvalidAssertionError(UnauthorizedError):
    code = "invalid_passkey"


def format_credential(credential: PasskeyAttestation | PasskeyAssertion) -> dict[str, Any]:
    """Add the two redundant fields that py_webauthn requires and a phone can omit."""
    return {**credential.model_dump(), "rawId": credential.id, "type": "public-key"}


async def get_passkeys(session: AsyncSession, user_id: UUID) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user_id).order_by(Passkey.created_at)
    return (await session.scalars(statement)).all()


async def get_passkeys_below_limit(session: AsyncSession, user_id: UUID) -> Sequence[Passkey]:
    """Return the user's passkeys if one more fits. The user's row stays locked until commit."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update())
    passkeys = await get_passkeys(session, user_id)
    if len(passkeys) >= MAX_PASSKEYS_PER_USER:
        raise LimitReachedError(f"An account can have {MAX_PASSKEYS_PER_USER} passkeys at most.")
    return passkeys


async def create_registration_challenge(
    session: AsyncSession, relying_party: RelyingParty, user: User, now: datetime
) -> RegistrationChallenge:
    passkeys = await get_passkeys_below_limit(session, user.id)
    options = webauthn.generate_registration_options(
        rp_id=relying_party.id,
        rp_name="RenoKira",
        user_id=user.id.bytes,
        user_name=user.email,
        timeout=PROMPT_TIMEOUT_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(key.credential_id) for key in passkeys],
        supported_pub_key_algs=SUPPORTED_ALGORITHMS,
    )
    return RegistrationChallenge(
        challenge_id=store_challenge(session, options.challenge, user.id, now),
        options=PasskeyCreationOptions.model_validate(options_to_json_dict(options)),
    )


async def verify_registration(
    session: AsyncSession,
    relying_party: RelyingParty,
    user_id: UUID,
    registration: PasskeyRegistration,
    now: datetime,
) -> Passkey:
    challenge = await consume_challenge(session, registration.challenge_id, user_id, now)
    if challenge is None:
        raise InvalidRegistrationError("The challenge is unknown, used or expired.")
    try:
        verified = webauthn.verify_registration_response(
            credential=format_credential(registration.credential),
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            require_user_verification=True,
            supported_pub_key_algs=SUPPORTED_ALGORITHMS,
        )
    except VERIFICATION_ERRORS:
        raise InvalidRegistrationError("The credential failed verification.") from None
    await get_passkeys_below_limit(session, user_id)
    passkey = await session.scalar(
        insert(Passkey)
        .values(
            user_id=user_id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            name=registration.name,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[Passkey.credential_id])
        .returning(Passkey)
    )
    if passkey is None:
        raise InvalidRegistrationError("The credential is already registered.")
    return passkey


def create_login_challenge(
    session: AsyncSession, relying_party: RelyingParty, now: datetime
) -> LoginChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=relying_party.id,
        timeout=PROMPT_TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return LoginChallenge(
        challenge_id=store_challenge(session, options.challenge, None, now),
        options=PasskeyRequestOptions.model_validate(options_to_json_dict(options)),
    )


async def verify_login(
    session: AsyncSession, relying_party: RelyingParty, login: PasskeyLogin, now: datetime
) -> User:
    challenge = await consume_challenge(session, login.challenge_id, None, now)
    if challenge is None:
        raise InvalidAssertionError("The challenge is unknown, used or expired.")
    try:
        credential_id = base64url_to_bytes(login.credential.id)
        passkey = await session.scalar(
            select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
        )
        if passkey is None:
            raise InvalidAssertionError("The credential is not registered.")
        verified = webauthn.verify_authentication_response(
            credential=format_credential(login.credential),
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS:
        raise InvalidAssertionError("The assertion failed verification.") from None
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = now
    return await session.get_one(User, passkey.user_id)


async def delete_passkey(session: AsyncSession, user_id: UUID, passkey_id: UUID) -> None:
    await session.execute(
        delete(Passkey).where(Passkey.id == passkey_id, Passkey.user_id == user_id)
    )
