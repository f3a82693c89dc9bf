from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

from renokira.assistant.language_model import LanguageModel
from renokira.auth.mailer import Mailer
from renokira.photos.media_store import MediaStore


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True, kw_only=True)
class Services:
    """The adapters that an entry point passes to create_app."""

    mailer: Mailer
    generate_code: Callable[[], str]
    media_store: MediaStore
    # None makes the assistant unavailable.
    language_model: LanguageModel | None = None
    get_time: Callable[[], datetime] = get_system_time


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
