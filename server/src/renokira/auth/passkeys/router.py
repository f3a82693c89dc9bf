from uuid import UUID

from fastapi import APIRouter

from renokira.auth.dependencies import CurrentUser, CurrentUserId
from renokira.auth.passkeys import service
from renokira.auth.passkeys.relying_party import RelyingPartyDependency
from renokira.auth.passkeys.schemas import (
    LoginChallenge,
    PasskeyAvailability,
    PasskeyLogin,
    PasskeyRegistration,
    PasskeySummary,
    RegistrationChallenge,
)
from renokira.auth.schemas import SignInResult
from renokira.auth.sessions import start_session
from renokira.database import SessionDependency
from renokira.errors import declare_errors
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

router = APIRouter(prefix="/auth/passkeys")


@router.get("/availability")
async def get_passkey_availability(settings: SettingsDependency) -> PasskeyAvailability:
    return PasskeyAvailability(is_enabled=settings.passkey_rp_id is not None)


@router.post("/register/options", responses=declare_errors(401, 404, 409))
async def start_passkey_registration(
    user: CurrentUser,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    services: ServicesDependency,
) -> RegistrationChallenge:
    challenge = await service.create_registration_challenge(
        session, relying_party, user, services.get_time()
    )
    await session.commit()
    return challenge


@router.post("/register", status_code=201, responses=declare_errors(401, 404, 409))
async def register_passkey(
    body: PasskeyRegistration,
    user_id: CurrentUserId,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    services: ServicesDependency,
) -> PasskeySummary:
    passkey = await service.verify_registration(
        session, relying_party, user_id, body, services.get_time()
    )
    await session.commit()
    return PasskeySummary.model_validate(passkey)


@router.post("/login/options", responses=declare_errors(404))
async def start_passkey_login(
    relying_party: RelyingPartyDependency, session: SessionDependency, services: ServicesDependency
) -> LoginChallenge:
    challenge = service.create_login_challenge(session, relying_party, services.get_time())
    await session.commit()
    return challenge


@router.post("/login", responses=declare_errors(401, 404))
async def sign_in_with_passkey(
    body: PasskeyLogin,
    relying_party: RelyingPartyDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> SignInResult:
    now = services.get_time()
    user = await service.verify_login(session, relying_party, body, now)
    result = await start_session(session, settings, user, now)
    await session.commit()
    return result


@router.get("", responses=declare_errors(401))
async def list_passkeys(user_id: CurrentUserId, session: SessionDependency) -> list[PasskeySummary]:
    passkeys = await service.get_passkeys(session, user_id)
    return [PasskeySummary.model_validate(passkey) for passkey in passkeys]


@router.delete("/{passkey_id}", status_code=204, responses=declare_errors(401))
async def delete_passkey(
    passkey_id: UUID, user_id: CurrentUserId, session: SessionDependency
) -> None:
    await service.delete_passkey(session, user_id, passkey_id)
    await session.commit()
