"""The real adapter behind the chat route, against a scripted server on loopback."""

import dataclasses

import pytest

from renokira.assistant.chat_completions_model import ChatCompletionsModel, create_language_model
from tests.fakes.chat_completions_server import DONE_FRAME, encode_delta, encode_frame

HELLO = encode_delta(content="Hello")
ENDING = [encode_delta("stop"), DONE_FRAME]
ERROR_FRAME = encode_frame({"error": {"message": "out of memory"}})
FAILURE = ("failure", {"code": "unavailable"})


@pytest.fixture
def language_model(upstream):
    return ChatCompletionsModel(upstream.base_url, "test-model", "test-key")


async def test_request_names_the_model_and_asks_for_a_stream(ask_question, upstream):
    await ask_question("Is my plan OK?")

    [(head, body)] = upstream.requests
    assert head.startswith("POST /v1/chat/completions ")
    assert "Authorization: Bearer test-key" in head
    assert (body["model"], body["stream"]) == ("test-model", True)
    assert body["messages"][-1] == {"role": "user", "content": "Is my plan OK?"}


@pytest.mark.parametrize(
    "chunks",
    [
        pytest.param([encode_delta(role="assistant", content=None), HELLO, *ENDING], id="null"),
        pytest.param([encode_delta(content=""), HELLO, *ENDING], id="empty_content"),
        pytest.param([HELLO, ENDING[0], encode_frame({"choices": []}), DONE_FRAME], id="usage"),
        pytest.param([b": keep-alive\n\n", HELLO, b":\n\n", *ENDING], id="comment_lines"),
        pytest.param([encode_delta(reasoning="Hmm"), HELLO, *ENDING], id="reasoning"),
        pytest.param([encode_delta("length", content="Hello")], id="no_terminator"),
    ],
)
async def test_stream_shape_gives_the_reply(ask_question, upstream, chunks):
    upstream.chunks = chunks

    answer = await ask_question()

    assert (answer.get_text(), answer.get_names()[-1]) == ("Hello", "done")


async def test_character_split_across_chunks_is_decoded(ask_question, upstream):
    upstream.chunks = [bytes([byte]) for byte in encode_delta(content="厨房 🙂")] + ENDING

    assert (await ask_question()).get_text() == "厨房 🙂"


@pytest.mark.parametrize(
    "chunks",
    [
        pytest.param([HELLO, ERROR_FRAME, DONE_FRAME], id="error_frame_then_terminator"),
        pytest.param([HELLO, ERROR_FRAME], id="error_frame"),
        pytest.param([HELLO], id="early_end"),
        pytest.param([HELLO, DONE_FRAME], id="no_finish_reason"),
        pytest.param([HELLO, b"data: {oops\n\n", *ENDING], id="invalid_json"),
    ],
)
async def test_broken_stream_ends_in_failure(ask_question, upstream, chunks):
    upstream.chunks = chunks

    assert (await ask_question()).events == [("delta", {"text": "Hello"}), FAILURE]


async def test_stall_ends_in_failure(ask_question, app, services, upstream):
    model = ChatCompletionsModel(upstream.base_url, "test-model", read_timeout_seconds=0.05)
    app.state.services = dataclasses.replace(services, language_model=model)
    upstream.should_stall = True

    assert (await ask_question()).events == [FAILURE]


@pytest.mark.parametrize("status_code", [401, 429, 503])
async def test_upstream_status_never_reaches_the_app(ask_question, upstream, status_code):
    upstream.status_code, upstream.chunks = status_code, [b'{"error": "no"}']

    answer = await ask_question()

    assert (answer.status_code, answer.events) == (200, [FAILURE])


async def test_word_limit_closes_the_upstream_request(ask_question, upstream):
    upstream.chunks, upstream.should_stall = [encode_delta(content="tile ")] * 801, True

    answer = await ask_question()

    assert len(answer.get_text().split()) == 800
    assert await upstream.disconnected.wait()


def test_unset_base_url_gives_no_model(settings):
    assert create_language_model(settings) is None
