from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from renokira.auth.dependencies import CurrentUser
from renokira.auth.passkeys.service import get_passkeys
from renokira.database import SessionDependency, SessionFactoryDependency
from renokira.errors import declare_errors
from renokira.exports.account_archive import ExportedAccount, stream_account_archive
from renokira.exports.defect_document import build_defect_document, read_defect_images
from renokira.exports.estimate_document import build_estimate_document, build_scope_document
from renokira.exports.expenses_csv import render_expenses_csv
from renokira.exports.pdf import render_pdf
from renokira.exports.project_data import ProjectDataDependency
from renokira.exports.schedule_calendar import render_schedule_calendar
from renokira.records.reader import list_records
from renokira.records.schemas import Project
from renokira.schemas import declare_file
from renokira.services import ServicesDependency

PDF = "application/pdf"
CSV = "text/csv"
CALENDAR = "text/calendar"
ZIP = "application/zip"
HEADERS = {"Content-Disposition": "attachment"}

router = APIRouter(tags=["exports"], responses=declare_errors(401), default_response_class=Response)
project_router = APIRouter(
    prefix="/projects/{project_id}/exports", responses=declare_errors(403, 404)
)


@project_router.get("/estimate.pdf", responses=declare_file(PDF))
async def export_estimate(data: ProjectDataDependency) -> Response:
    content = await render_pdf("estimate.typ", build_estimate_document(data))
    return Response(content, headers=HEADERS, media_type=PDF)


@project_router.get("/scope.pdf", responses=declare_file(PDF))
async def export_scope(data: ProjectDataDependency) -> Response:
    """The estimate's items and the timeline, without prices."""
    content = await render_pdf("scope.typ", build_scope_document(data))
    return Response(content, headers=HEADERS, media_type=PDF)


@project_router.get("/defects.pdf", responses=declare_file(PDF))
async def export_defects(data: ProjectDataDependency, services: ServicesDependency) -> Response:
    images = await read_defect_images(data, services.media_store)
    content = await render_pdf("defects.typ", build_defect_document(data, images.keys()), images)
    return Response(content, headers=HEADERS, media_type=PDF)


@project_router.get("/expenses.csv", responses=declare_file(CSV))
async def export_expenses(data: ProjectDataDependency) -> Response:
    return Response(render_expenses_csv(data), headers=HEADERS, media_type=CSV)


@project_router.get("/schedule.ics", responses=declare_file(CALENDAR))
async def export_schedule(data: ProjectDataDependency) -> Response:
    return Response(render_schedule_calendar(data), headers=HEADERS, media_type=CALENDAR)


@router.get("/me/export", responses=declare_file(ZIP))
async def export_account(
    user: CurrentUser,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    services: ServicesDependency,
) -> Response:
    passkeys = await get_passkeys(session, user.id)
    account = ExportedAccount.model_validate(
        {"id": user.id, "email": user.email, "created_at": user.created_at, "passkeys": passkeys}
    )
    projects = await list_records(session, Project, user.id)
    chunks = stream_account_archive(session_factory, services, account, projects)
    return StreamingResponse(chunks, headers=HEADERS, media_type=ZIP)


router.include_router(project_router)
