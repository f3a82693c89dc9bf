from collections.abc import AsyncGenerator
from contextlib import aclosing

from fastapi import APIRouter
from sse_starlette import EventSourceResponse, ServerSentEvent

from renokira.assistant.guide import read_articles
from renokira.assistant.quota import read_quota
from renokira.assistant.schemas import ChatEvent, Guide, Question, QuestionQuota
from renokira.assistant.service import answer_question
from renokira.auth.dependencies import CurrentUserId
from renokira.database import SessionDependency, SessionFactoryDependency
from renokira.errors import declare_errors
from renokira.projects.dependencies import OwnedProject
from renokira.services import ServicesDependency
from renokira.singapore_time import get_singapore_date

SEND_TIMEOUT_SECONDS = 30

router = APIRouter(tags=["assistant"])


@router.get("/assistant/guide")
async def get_guide() -> Guide:
    return Guide(articles=list(read_articles().values()))


@router.get("/assistant/quota", responses=declare_errors(401))
async def get_question_quota(
    user_id: CurrentUserId, session: SessionDependency, services: ServicesDependency
) -> QuestionQuota:
    return await read_quota(session, user_id, get_singapore_date(services.get_time()))


@router.post(
    "/projects/{project_id}/chat",
    responses={
        200: {
            "description": "Server-sent events: `delta` events, then `done` or `failure`. "
            "The JSON schema describes the data of one event.",
            "model": ChatEvent,
            "content": {"text/event-stream": {}},
        },
        **declare_errors(401, 403, 404, 429),
    },
)
async def ask_question(
    question: Question,
    project: OwnedProject,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    services: ServicesDependency,
) -> EventSourceResponse:
    events = await answer_question(session, session_factory, services, project, question)
    return EventSourceResponse(encode_events(events), send_timeout=SEND_TIMEOUT_SECONDS)


async def encode_events(
    events: AsyncGenerator[ChatEvent, None],
) -> AsyncGenerator[ServerSentEvent, None]:
    async with aclosing(events):
        async for event in events:
            yield ServerSentEvent(event.model_dump_json(), event=event.event_name)
