from http import HTTPStatus
from typing import Any, ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from renokira.schemas import Schema

logger = structlog.get_logger()


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None = None
    record_id: str | None = None


class ApiError(Exception):
    """An error response. A subclass sets the status and the stable code that clients read."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self, message: str, *, field: str | None = None, record_id: str | None = None
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=self.code, message=message, field=field, record_id=record_id)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class AccountDeletedError(UnauthorizedError):
    """Tells a device to delete its copy of the user's data. Any other 401 keeps that copy."""

    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account was deleted.")


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class LimitReachedError(ApiError):
    status_code = 409
    code = "limit_reached"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_field"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents each status with the error schema."""
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def render_error(status_code: int, body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which fails for NaN and unpaired surrogates.
        detail = error.errors()[0]
        field = next((part for part in detail["loc"][1:] if isinstance(part, str)), None)
        return await handle_api_error(request, InvalidFieldError(detail["msg"], field=field))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        response = render_error(status, ErrorBody(code=status.name.lower(), message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        # The error's text can contain users' data, so only its class and SQLSTATE are logged.
        logger.error(
            "database_unavailable",
            error_type=type(error).__name__,
            sqlstate=getattr(error.__cause__, "sqlstate", None),
        )
        return await handle_api_error(request, UnavailableError("The database is unavailable."))
