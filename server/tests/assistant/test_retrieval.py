import csv
from pathlib import Path

import pytest

from renokira.assistant.guide import read_articles
from renokira.assistant.retrieval import find_articles


@pytest.fixture
async def find_ids(session_factory):
    async with session_factory() as session:

        async def find_article_ids(question, property_group="hdb"):
            articles = await find_articles(session, question, property_group)
            return [article.id for article in articles]

        yield find_article_ids


async def list_misses(find_ids, file_name):
    rows = list(csv.DictReader(Path(__file__).with_name(file_name).read_text().splitlines()))
    assert len(rows) == 30
    misses = []
    for row in rows:
        property_group = read_articles()[row["article_id"]].property_group or "hdb"
        if row["article_id"] not in await find_ids(row["question"], property_group):
            misses.append(row["question"])
    return misses


@pytest.mark.parametrize(
    "file_name", ["first_questions.csv", "second_questions.csv", "third_questions.csv"]
)
async def test_at_least_27_of_30_questions_find_their_article(find_ids, file_name):
    assert len(await list_misses(find_ids, file_name)) <= 3


@pytest.mark.parametrize(
    ("property_group", "expected"), [("hdb", "hdb-permits"), ("condo", "condo-approval")]
)
async def test_article_about_the_projects_kind_of_home_ranks_first(
    find_ids, property_group, expected
):
    assert (await find_ids("Do I need approval?", property_group))[0] == expected


@pytest.mark.parametrize("question", ["Thanks!", "what is it", "厨房", "🙂"])
async def test_unrelated_question_finds_nothing(find_ids, question):
    assert await find_ids(question) == []


async def test_weak_match_is_left_out_beside_a_strong_one(find_ids):
    assert await find_ids("Is GST included in my quote?") == ["gst", "reading-a-quotation"]


async def test_search_operators_in_a_question_are_plain_text(find_ids):
    assert await find_ids("GST's & (9% | !:* \\ <-> '") == ["gst"]


async def test_held_out_questions_keep_their_score(find_ids):
    """Nothing was tuned to this file. Tuning to it would invalidate the documented score."""
    assert len(await list_misses(find_ids, "fourth_questions.csv")) <= 3
