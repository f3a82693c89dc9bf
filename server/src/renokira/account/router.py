from fastapi import APIRouter

from renokira.account import deletion_page
from renokira.account.service import delete_user
from renokira.auth.dependencies import CurrentUser
from renokira.auth.schemas import Account
from renokira.database import SessionDependency
from renokira.errors import declare_errors
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

router = APIRouter(tags=["account"])
router.include_router(deletion_page.router)


@router.get("/me", responses=declare_errors(401))
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.delete("/me", status_code=204, responses=declare_errors(401))
async def delete_account(
    user: CurrentUser,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> None:
    await delete_user(session, settings, services, user.email)
