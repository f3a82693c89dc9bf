from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from renokira.auth.sessions import decode_session_id, get_session_user_id
from renokira.database import SessionDependency
from renokira.errors import UnauthorizedError
from renokira.records.user import User
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return decode_session_id(credentials.credentials, settings)


CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


async def get_current_user_id(
    session_id: CurrentSessionId, session: SessionDependency, services: ServicesDependency
) -> UUID:
    """Query on the request's own session, which holds a connection until it commits or closes."""
    return await get_session_user_id(session, session_id, services.get_time())


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def get_current_user(user_id: CurrentUserId, session: SessionDependency) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
