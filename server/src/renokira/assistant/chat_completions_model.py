"""Streams replies from a chat-completions server, such as Ollama, vLLM or llama.cpp."""

from collections.abc import AsyncGenerator

import httpx2
from pydantic import BaseModel, ValidationError

from renokira.assistant.language_model import LanguageModel, LanguageModelError
from renokira.assistant.prompt import Prompt, render_messages
from renokira.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# Long enough for the server to load the model before its first chunk.
READ_TIMEOUT_SECONDS = 60
# Above the tokens of an 800-word reply, with room for a model's reasoning.
MAX_TOKEN_COUNT = 3_000


class Delta(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class Frame(BaseModel):
    choices: list[Choice] = []
    error: object = None


class ChatCompletionsModel:
    def __init__(
        self,
        base_url: str,
        model_name: str | None,
        api_key: str | None = None,
        read_timeout_seconds: float = READ_TIMEOUT_SECONDS,
    ) -> None:
        self._model_name = model_name
        self._client = httpx2.AsyncClient(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key}"} if api_key else None,
            timeout=httpx2.Timeout(read_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
            # No stream waits for another, and no idle connection needs closing at shutdown.
            limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        )

    async def stream_reply(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        body = {
            "model": self._model_name,
            "messages": render_messages(prompt),
            "max_tokens": MAX_TOKEN_COUNT,
            "stream": True,
        }
        try:
            async with self._client.sse("chat/completions", method="POST", json=body) as events:
                if not events.response.is_success:
                    raise LanguageModelError(f"status {events.response.status_code}")
                is_finished = False
                async for event in events:
                    if event.data == "[DONE]":
                        break
                    for choice in parse_choices(event.data):
                        is_finished = is_finished or choice.finish_reason is not None
                        if choice.delta.content:
                            yield choice.delta.content
        except (httpx2.HTTPError, ValidationError) as error:
            raise LanguageModelError(type(error).__name__) from None
        if not is_finished:
            raise LanguageModelError("the stream ended without a finish_reason")


def parse_choices(data: str) -> list[Choice]:
    frame = Frame.model_validate_json(data)
    if frame.error is not None:
        raise LanguageModelError("error frame")
    return frame.choices


def create_language_model(settings: Settings) -> LanguageModel | None:
    """Return None, which makes the assistant unavailable, when LLM_BASE_URL is unset."""
    if settings.llm_base_url is None:
        return None
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    return ChatCompletionsModel(settings.llm_base_url, settings.llm_model, api_key)
