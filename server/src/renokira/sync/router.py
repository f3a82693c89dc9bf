from fastapi import APIRouter, Response
from pydantic_core import to_json

from renokira.auth.dependencies import CurrentUserId
from renokira.database import SessionDependency
from renokira.errors import declare_errors
from renokira.services import ServicesDependency
from renokira.sync.schemas import SyncRequest, SyncResponse
from renokira.sync.service import synchronise_records

router = APIRouter(tags=["sync"], responses=declare_errors(401, 403))


@router.post("/sync", response_model=SyncResponse)
async def sync_records(
    body: SyncRequest,
    user_id: CurrentUserId,
    session: SessionDependency,
    services: ServicesDependency,
) -> Response:
    """Push field-level changes, and pull the records that changed after the cursor."""
    # Each record was validated when it was read. A Response avoids a second validation.
    content = await synchronise_records(session, services, user_id, body)
    return Response(to_json(content), media_type="application/json")
