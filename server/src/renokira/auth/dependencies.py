from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from renokira.auth.sessions import TokenClaims, check_session, decode_token, get_user
from renokira.database import SessionDependency
from renokira.errors import UnauthorizedError
from renokira.records.user import User
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

bearer_scheme = HTTPBearer(auto_error=False)


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return decode_token(credentials.credentials, settings)


TokenClaimsDependency = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user_id(
    claims: TokenClaimsDependency, session: SessionDependency, services: ServicesDependency
) -> UUID:
    """Query on the request's own session, which holds a connection until it commits or closes."""
    await check_session(session, services, claims)
    return claims.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def get_current_user(user_id: CurrentUserId, session: SessionDependency) -> User:
    return await get_user(session, user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
