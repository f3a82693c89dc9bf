from typing import Protocol


class Mailer(Protocol):
    async def send_message(self, *, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise UnavailableError."""
