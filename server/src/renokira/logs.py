"""Production logging: one JSON object per line on standard output, without personal data."""

import logging
import sys
import traceback
from typing import TextIO

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the class, SQLSTATE and stack: a message can hold users' data."""
    exc_info = event.pop("exc_info", None)
    if not exc_info:
        return event
    if isinstance(exc_info, BaseException):
        error: BaseException | None = exc_info
    else:
        error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
    while isinstance(error, BaseExceptionGroup):
        error = error.exceptions[0]
    if error is None:
        return event
    event["error_type"] = type(error).__name__
    if sqlstate := getattr(error.__cause__, "sqlstate", None):
        event["sqlstate"] = sqlstate
    event["stack"] = [
        f"{frame.filename}:{frame.lineno} in {frame.name}"
        for frame in traceback.extract_tb(error.__traceback__)
    ]
    return event


def configure_logging(output: TextIO = sys.stdout) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        redact_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer], logger_factory=structlog.WriteLoggerFactory(output)
    )

    handler = logging.StreamHandler(output)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's access log holds client addresses. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
