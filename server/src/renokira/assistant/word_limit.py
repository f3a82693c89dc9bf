import re

MAX_WORD_COUNT = 800

# Chinese is written without spaces, so each of its characters counts as a word.
WORD = re.compile(r"[\u3400-\u9fff]|[^\s\u3400-\u9fff]+")


class WordLimit:
    """Counts the words of a text that arrives in chunks, which can split a word."""

    def __init__(self) -> None:
        self.is_exceeded = False
        self._word_count = 0
        self._last_character = ""

    def truncate_chunk(self, chunk: str) -> str:
        """Return the part of `chunk` that precedes word number MAX_WORD_COUNT + 1."""
        offset = len(self._last_character)
        for word in WORD.finditer(self._last_character + chunk):
            # A word that starts in the previous chunk is already counted.
            if word.start() >= offset:
                self._word_count += 1
            if self._word_count > MAX_WORD_COUNT:
                self.is_exceeded = True
                return chunk[: word.start() - offset]
        self._last_character = chunk[-1:] or self._last_character
        return chunk
