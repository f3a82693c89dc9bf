import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from renokira.errors import UnavailableError
from renokira.settings import Settings

# Shorter than the app's 10 s sign-in timeout, so that the app receives the 503.
SEND_TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_message(self, *, recipient: str, subject: str, text: str) -> None:
        settings = self._settings
        sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(text)
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can contain the recipient, so only its class is logged.
            logger.error("mail_not_sent", error_type=type(error).__name__)
            raise UnavailableError("The e-mail could not be sent.") from None
