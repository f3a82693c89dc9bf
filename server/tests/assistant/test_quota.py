import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

from tests.assistant.stored_messages import list_messages
from tests.record_factories import build_project, save_changes


async def ask_concurrently(ask_question, question_count):
    return await asyncio.gather(*(ask_question() for _ in range(question_count)))


async def test_60_concurrent_questions_admit_exactly_50(ask_question, client):
    answers = await ask_concurrently(ask_question, 60)

    assert Counter(answer.status_code for answer in answers) == {200: 50, 429: 10}
    assert len(await list_messages(client)) == 100


async def test_limit_resets_at_midnight_in_singapore(ask_question, clock):
    await ask_concurrently(ask_question, 50)

    clock.now = datetime(2027, 3, 1, 15, 59, 59, tzinfo=UTC)
    before_midnight = await ask_question()
    clock.advance_time(seconds=1)
    at_midnight = await ask_question()

    assert (before_midnight.status_code, at_midnight.status_code) == (429, 200)


async def test_projects_share_the_limit(ask_question, client, get_remaining_count):
    other_project = build_project()
    await save_changes(client, other_project)

    await ask_question()
    await ask_question(project=other_project)

    assert await get_remaining_count() == 48


async def test_each_user_has_their_own_limit(ask_question, other_client):
    await ask_question()

    assert (await other_client.get("/assistant/quota")).json() == {"remainingCount": 50}


async def test_failure_before_any_text_does_not_count(
    ask_question, language_model, get_remaining_count
):
    language_model.chunks, language_model.should_fail = [], True

    await ask_question()

    assert await get_remaining_count() == 50


async def test_failure_after_text_counts(ask_question, language_model, get_remaining_count):
    language_model.should_fail = True

    await ask_question()

    assert await get_remaining_count() == 49


async def test_repeated_request_counts_once(ask_question, get_remaining_count):
    question_id = str(uuid4())

    await ask_question(id=question_id)
    await ask_question(id=question_id)

    assert await get_remaining_count() == 49
