from dataclasses import dataclass, field


@dataclass
class SentMessage:
    recipient: str
    subject: str
    text: str


@dataclass
class FakeMailer:
    messages: list[SentMessage] = field(default_factory=list)

    async def send_message(self, *, recipient, subject, text):
        self.messages.append(SentMessage(recipient, subject, text))
