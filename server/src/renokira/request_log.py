import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from renokira.errors import ErrorBody, render_error

INTERNAL_ERROR = ErrorBody(code="internal_error", message="The server failed unexpectedly.")

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an unhandled error with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                # Android otherwise keeps account data in its HTTP disk cache.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_headers)
            except Exception as error:
                logger.error("request_failed", exc_info=error)
                if status is None:
                    await render_error(500, INTERNAL_ERROR)(scope, receive, send_with_headers)
            logger.info(
                "request",
                method=scope["method"],
                # The operation's name, because a path or a query can hold any text.
                operation=getattr(scope.get("route"), "name", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
