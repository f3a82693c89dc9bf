from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends, Request
from pydantic import (
    BeforeValidator,
    Field,
    PositiveInt,
    SecretStr,
    StringConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def split_commas(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


Item = TypeVar("Item")
CommaSeparated = Annotated[list[Item], NoDecode, BeforeValidator(split_commas)]
Sha256Fingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that the operator commands need."""

    # Without hide_input_in_errors, a missing setting prints SECRET_KEY in the error.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalise_database_url(cls, value: str) -> str:
        """Accept the postgres:// scheme, which hosting providers use and SQLAlchemy refuses."""
        try:
            url = make_url(value)
        except ArgumentError:
            raise ValueError("must be a postgresql:// URL") from None
        if url.get_backend_name() not in ("postgres", "postgresql"):
            raise ValueError("must be a postgresql:// URL")
        return url.set(drivername="postgresql").render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None

    code_limit_email_per_hour: PositiveInt = 5
    code_limit_email_per_day: PositiveInt = 20
    code_limit_ip_per_hour: PositiveInt = 60

    passkey_rp_id: str | None = None
    passkey_ios_app_id: str | None = None
    passkey_android_fingerprints: CommaSeparated[Sha256Fingerprint] = []
    passkey_web_origins: CommaSeparated[str] = []


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
