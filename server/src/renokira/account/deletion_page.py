"""The web page that deletes an account without the app, as Google Play requires."""

from html import escape
from importlib.resources import files
from string import Template
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from renokira.account.service import delete_user
from renokira.auth.codes import InvalidCodeError, redeem_code, send_code
from renokira.auth.dependencies import ClientAddress
from renokira.auth.messages import DELETION_MESSAGE
from renokira.auth.schemas import CodeRequest, CodeSubmission
from renokira.database import SessionDependency
from renokira.errors import RateLimitedError, UnavailableError
from renokira.services import ServicesDependency
from renokira.settings import SettingsDependency

CONFIRMATION_TEXT = "DELETE"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)
TEMPLATES = {
    name: Template(files(__package__).joinpath("templates", f"{name}.html").read_text("utf-8"))
    for name in ("layout", "email_form", "code_form", "deleted")
}

FormField = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def render_page(
    template_name: str, *, status_code: int = 200, email: str = "", code: str = "", error: str = ""
) -> HTMLResponse:
    content = TEMPLATES[template_name].substitute(
        email=escape(email), code=escape(code), error=escape(error)
    )
    return HTMLResponse(
        TEMPLATES["layout"].substitute(content=content),
        status_code,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )


@router.get("")
async def show_deletion_page() -> HTMLResponse:
    return render_page("email_form")


@router.post("")
async def request_deletion_code(
    client_address: ClientAddress,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
    email: FormField = "",
) -> HTMLResponse:
    try:
        request = CodeRequest(email=email)
        await send_code(
            session,
            settings,
            services,
            email=request.email,
            client_address=client_address,
            message=DELETION_MESSAGE,
        )
    except ValidationError:
        status_code, error = 422, "Enter an e-mail address like you@example.com."
    except RateLimitedError:
        status_code, error = 429, "You have asked for too many codes. Try again later."
    except UnavailableError:
        status_code, error = 503, "We can't send the e-mail right now. Try again in a moment."
    else:
        return render_page("code_form", email=request.email)
    return render_page("email_form", status_code=status_code, email=email, error=error)


@router.post("/confirm")
async def confirm_deletion(
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
    email: FormField = "",
    code: FormField = "",
    confirmation: FormField = "",
) -> HTMLResponse:
    if confirmation.strip() != CONFIRMATION_TEXT:
        error = f"Type {CONFIRMATION_TEXT} in capitals to confirm."
        return render_page("code_form", status_code=422, email=email, code=code, error=error)
    try:
        submission = CodeSubmission(email=email, code=code)
        await redeem_code(
            session, settings, email=submission.email, code=submission.code, now=services.get_time()
        )
    except (ValidationError, InvalidCodeError):
        error = "That code is wrong or has expired. Check it, or ask for a new one."
        return render_page("code_form", status_code=422, email=email, error=error)
    await delete_user(session, settings, services, submission.email)
    return render_page("deleted", email=submission.email)
