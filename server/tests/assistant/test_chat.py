import dataclasses
from uuid import uuid4

import pytest

from tests.assistant.stored_messages import list_messages
from tests.record_factories import build_edit, save_changes


async def test_reply_streams_as_deltas_then_done(ask_question):
    answer = await ask_question()

    assert answer.get_names() == ["delta", "delta", "done"]
    assert answer.get_text() == "Pay after the work is done."


async def test_question_and_reply_reach_another_device(ask_question, client):
    await ask_question("When do I pay?")

    assert [(item["role"], item["text"]) for item in await list_messages(client)] == [
        ("user", "When do I pay?"),
        ("assistant", "Pay after the work is done."),
    ]


async def test_reply_lists_the_articles_of_its_prompt(ask_question):
    answer = await ask_question("Is GST included?")

    _, done = answer.events[-1]
    assert done["reply"]["articleIds"][0] == "gst"


async def test_reply_can_be_reported(ask_question, client):
    _, done = (await ask_question()).events[-1]

    await save_changes(
        client, build_edit({"entity": "chatMessage", **done["reply"]}, 2**42, isReported=True)
    )

    assert (await list_messages(client))[-1]["isReported"] is True


async def test_reply_ends_after_800_words_and_closes_the_model(ask_question, language_model):
    language_model.chunks = ["ti", "le "] * 2_000

    answer = await ask_question()

    assert answer.get_text().split() == ["tile"] * 800
    assert answer.get_names()[-1] == "done"
    assert (language_model.sent_count, language_model.is_closed) == (1_601, True)


async def test_nul_in_a_reply_is_dropped(ask_question, client, language_model):
    language_model.chunks = ["a\0b"]

    await ask_question()

    assert (await list_messages(client))[-1]["text"] == "ab"


async def test_blank_reply_is_a_failure(ask_question, language_model):
    language_model.chunks = ["\n", " "]

    assert (await ask_question()).events == [("failure", {"code": "unavailable"})]


async def test_failure_after_text_stores_an_interrupted_reply(ask_question, client, language_model):
    language_model.should_fail = True

    answer = await ask_question()

    assert answer.get_names() == ["delta", "delta", "failure"]
    assert (await list_messages(client))[-1]["isInterrupted"] is True


async def test_retry_does_not_store_the_question_twice(ask_question, client, language_model):
    question_id = str(uuid4())
    language_model.chunks = []
    await ask_question(id=question_id)
    language_model.chunks = ["Yes."]

    await ask_question(id=question_id)

    assert [item["role"] for item in await list_messages(client)] == ["user", "assistant"]


async def test_retry_of_an_interrupted_reply_asks_the_model_again(ask_question, language_model):
    question_id = str(uuid4())
    language_model.should_fail = True
    await ask_question(id=question_id)
    language_model.chunks, language_model.should_fail = ["Yes."], False

    answer = await ask_question("Ready?", id=question_id)

    assert answer.get_text() == "Yes."
    assert len(language_model.prompts[-1].messages) == 1


async def test_repeated_request_replays_the_stored_reply(ask_question, language_model):
    question_id = str(uuid4())
    first = await ask_question(id=question_id)

    second = await ask_question(id=question_id)

    assert second.events[-1] == first.events[-1]
    assert len(language_model.prompts) == 1


async def test_reply_id_is_refused_as_a_question_id(ask_question):
    _, done = (await ask_question()).events[-1]

    assert (await ask_question(id=done["reply"]["id"])).status_code == 422


@pytest.mark.parametrize("text", ["", " \n", "a\0b", "x" * 2_001], ids=len)
async def test_invalid_question_is_refused(ask_question, text):
    assert (await ask_question(text)).status_code == 422


async def test_question_needs_a_session(ask_question, anonymous_client):
    assert (await ask_question(client=anonymous_client)).status_code == 401


async def test_question_about_another_users_project_is_forbidden(ask_question, other_client):
    assert (await ask_question(client=other_client)).status_code == 403


async def test_assistant_without_a_model_is_unavailable(ask_question, app, services, client):
    app.state.services = dataclasses.replace(services, language_model=None)

    assert (await ask_question()).status_code == 503
    assert await list_messages(client) == []
