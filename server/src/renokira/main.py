"""Production entry point: `uvicorn renokira.main:app`."""

from renokira.app import create_app
from renokira.assistant.chat_completions_model import create_language_model
from renokira.auth.codes import generate_random_code
from renokira.auth.smtp_mailer import SmtpMailer
from renokira.logs import configure_logging
from renokira.photos.disk_media_store import DiskMediaStore
from renokira.services import Services
from renokira.settings import Settings
from renokira.startup import load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(
    settings,
    Services(
        mailer=SmtpMailer(settings),
        generate_code=generate_random_code,
        language_model=create_language_model(settings),
        media_store=DiskMediaStore(settings.media_directory),
    ),
)
