from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from renokira.assistant.word_limit import WordLimit

LONG_TEXT = "tile  and\ngrout " * 300


def apply_limit(chunks):
    limit = WordLimit()
    return "".join(limit.truncate_chunk(chunk) for chunk in chunks if not limit.is_exceeded)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.integers(0, len(LONG_TEXT))))
def test_any_chunking_gives_the_first_800_words(boundaries):
    ranges = pairwise([0, *sorted(boundaries), len(LONG_TEXT)])

    text = apply_limit([LONG_TEXT[start:end] for start, end in ranges])

    assert text == "tile  and\ngrout " * 266 + "tile  and\n"


def test_exactly_800_words_are_within_the_limit():
    limit = WordLimit()

    limit.truncate_chunk("tile " * 800)

    assert not limit.is_exceeded


def test_each_chinese_character_is_a_word():
    assert apply_limit(["厨", "房"] * 500) == "厨房" * 400
