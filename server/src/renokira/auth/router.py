from uuid import UUID

from fastapi import APIRouter, Depends

from renokira.auth.codes import redeem_code, send_code
from renokira.auth.deletion_markers import has_deletion_marker
from renokira.auth.dependencies import ClientAddress, TokenClaimsDependency, get_current_user_id
from renokira.auth.messages import SIGN_IN_MESSAGE
from renokira.auth.passkeys import router as passkeys
from renokira.auth.passkeys import well_known
from renokira.auth.schemas import CodeRequest, CodeSubmission, DeletionStatus, SignInResult
from renokira.auth.sessions import get_or_create_user, revoke_session, start_session
from renokira.database import SessionDependency
from renokira.errors import declare_errors
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

router = APIRouter(tags=["auth"])
router.include_router(passkeys.router)
router.include_router(well_known.router)


@router.post("/auth/code", status_code=204, responses=declare_errors(429))
async def request_code(
    body: CodeRequest,
    client_address: ClientAddress,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> None:
    await send_code(
        session,
        settings,
        services,
        email=body.email,
        client_address=client_address,
        message=SIGN_IN_MESSAGE,
    )


@router.post("/auth/verify", responses=declare_errors(401))
async def verify_code(
    body: CodeSubmission,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> SignInResult:
    now = services.get_time()
    await redeem_code(session, settings, email=body.email, code=body.code, now=now)
    user = await get_or_create_user(session, body.email, now)
    result = await start_session(session, settings, user, now)
    await session.commit()
    return result


@router.post("/auth/logout", status_code=204, responses=declare_errors(401))
async def sign_out(claims: TokenClaimsDependency, session: SessionDependency) -> None:
    await revoke_session(session, claims.session_id)
    await session.commit()


@router.get(
    "/auth/deletion-status/{user_id}",
    dependencies=[Depends(get_current_user_id)],
    responses=declare_errors(401),
)
async def get_deletion_status(user_id: UUID, session: SessionDependency) -> DeletionStatus:
    """Tell a device whether the user id that its address had before was deleted."""
    return DeletionStatus(is_deleted=await has_deletion_marker(session, user_id))
