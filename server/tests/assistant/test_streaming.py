"""Open streams, which need a real socket: the ASGI test transport buffers a response."""

import asyncio
import socket
from contextlib import asynccontextmanager
from uuid import uuid4

import anyio
import httpx2
import pytest
import uvicorn

from renokira.assistant.chat_completions_model import ChatCompletionsModel
from tests.assistant.stored_messages import list_messages
from tests.fakes.chat_completions_server import encode_delta


@pytest.fixture
def language_model(upstream):
    upstream.chunks, upstream.should_stall = [encode_delta(content="Hello")], True
    return ChatCompletionsModel(upstream.base_url, "test-model")


@pytest.fixture
def open_stream(app, client, project):
    """Yields a question's events. On exit it disconnects and waits for the handler to end."""
    handler_ended = asyncio.Event()

    async def call_app(scope, receive, send):
        await app(scope, receive, send)
        handler_ended.set()

    @asynccontextmanager
    async def open_connection():
        listener = socket.create_server(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}/projects/{project['id']}/chat"
        server = uvicorn.Server(uvicorn.Config(call_app, lifespan="off", log_config=None))
        serving = asyncio.create_task(server.serve([listener]))
        body = {"id": str(uuid4()), "text": "Is my plan OK?"}
        with anyio.fail_after(30):
            async with (
                httpx2.AsyncClient(headers=client.headers, timeout=None) as socket_client,
                socket_client.sse(url, method="POST", json=body) as events,
            ):
                yield aiter(events)
            await handler_ended.wait()
        server.should_exit = True
        await serving

    return open_connection


async def test_open_stream_holds_no_database_connection(open_stream, session_factory):
    async with open_stream() as events:
        await anext(events)

        assert session_factory.kw["bind"].pool.checkedout() == 0


async def test_disconnect_cancels_the_upstream_request(open_stream, upstream):
    async with open_stream() as events:
        await anext(events)

    with anyio.fail_after(30):
        assert await upstream.disconnected.wait()


async def test_disconnect_keeps_the_text_so_far(open_stream, client):
    async with open_stream() as events:
        await anext(events)

    _, reply = await list_messages(client)
    assert (reply["text"], reply["isInterrupted"]) == ("Hello", True)


async def test_disconnect_before_any_text_does_not_count(
    open_stream, upstream, get_remaining_count
):
    upstream.chunks = []

    async with open_stream():
        await upstream.request_received.wait()

    assert await get_remaining_count() == 50


async def test_project_deleted_during_a_stream_keeps_no_reply(open_stream, client, project):
    async with open_stream() as events:
        await anext(events)
        await client.delete(f"/projects/{project['id']}")

    assert not any(await list_messages(client))
