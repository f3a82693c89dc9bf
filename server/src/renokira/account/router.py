from fastapi import APIRouter

from renokira.auth.dependencies import CurrentUser
from renokira.auth.schemas import Account
from renokira.errors import declare_errors

router = APIRouter(tags=["account"])


@router.get("/me", responses=declare_errors(401))
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)
