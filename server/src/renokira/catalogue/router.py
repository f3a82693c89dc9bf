from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Header, Response

from renokira.catalogue.schemas import Catalogue
from renokira.catalogue.service import read_catalogue
from renokira.database import SessionDependency
from renokira.services import ServicesDependency

router = APIRouter(tags=["catalogue"])


@router.get(
    "/catalogue",
    response_model=Catalogue,
    responses={304: {"description": "The catalogue still has the ETag in If-None-Match."}},
)
async def get_catalogue(
    session: SessionDependency,
    services: ServicesDependency,
    if_none_match: Annotated[str, Header(alias="If-None-Match")] = "",
) -> Response:
    catalogue = await read_catalogue(session, services.get_time().year)
    body = catalogue.model_dump_json().encode()
    etag = f'"{sha256(body).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # A substring match also accepts a list, and the W/ prefix that a compressing proxy adds.
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
