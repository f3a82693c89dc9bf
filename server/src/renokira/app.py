from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from renokira import health
from renokira.account import router as account
from renokira.assistant import router as assistant
from renokira.auth import router as auth
from renokira.catalogue import router as catalogue
from renokira.database import create_database_engine, create_session_factory
from renokira.errors import add_error_handlers, declare_errors
from renokira.exports import router as exports
from renokira.jobs import schedule_cleanup_jobs
from renokira.photos import router as photos
from renokira.projects import router as projects
from renokira.request_log import RequestLogMiddleware
from renokira.services import Services
from renokira.settings import Settings
from renokira.sync import router as sync

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        with schedule_cleanup_jobs(session_factory, services):
            yield
        await engine.dispose()

    app = FastAPI(
        title="RenoKira API",
        version=version("renokira"),
        lifespan=manage_resources,
        docs=None,
        # A phone can drop the Authorization header on a redirect.
        redirect_slashes=False,
        max_body_size=MAX_JSON_BODY_BYTES,
        responses=declare_errors(400, 422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = session_factory
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=4_096, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    for module in (health, auth, account, catalogue, sync, projects, photos, assistant, exports):
        app.include_router(module.router)
    return app
