from dataclasses import dataclass, field

from renokira.assistant.language_model import LanguageModelError


@dataclass
class FakeLanguageModel:
    """Streams `chunks`, then ends or fails."""

    chunks: list[str] = field(default_factory=lambda: ["Pay after ", "the work is done."])
    should_fail: bool = False
    prompts: list = field(default_factory=list)
    sent_count: int = 0
    is_closed: bool = False

    async def stream_reply(self, prompt):
        self.prompts.append(prompt)
        try:
            for chunk in self.chunks:
                self.sent_count += 1
                yield chunk
            if self.should_fail:
                raise LanguageModelError("should_fail is set")
        finally:
            self.is_closed = True
