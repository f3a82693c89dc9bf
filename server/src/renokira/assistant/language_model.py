from collections.abc import AsyncGenerator
from typing import Protocol

from renokira.assistant.prompt import Prompt


class LanguageModelError(Exception):
    """The model gave no complete reply. The message contains no user data."""


class LanguageModel(Protocol):
    def stream_reply(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        """Yield the reply in chunks, or raise LanguageModelError. Closing cancels the request."""
        ...
