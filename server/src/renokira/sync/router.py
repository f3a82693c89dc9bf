from fastapi import APIRouter

from renokira.errors import UnavailableError, declare_errors
from renokira.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"], responses=declare_errors(401, 403))


@router.post("/sync")
async def sync_records(body: SyncRequest) -> SyncResponse:
    raise UnavailableError("The write path is not implemented.")
