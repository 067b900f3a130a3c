"""Operator settings, read from environment variables."""

from enum import StrEnum
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    NameEmail,
    SecretStr,
    UrlConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps", "smtp+insecure"], host_required=True)
]


class SignupMode(StrEnum):
    OPEN = "open"
    INVITE_ONLY = "invite_only"


class DatabaseSettings(BaseSettings):
    """The subset that commands need when they only access the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path
    public_url: AnyHttpUrl
    signup_mode: SignupMode = SignupMode.OPEN
    smtp_url: SmtpUrl | None = Field(None, repr=False)
    mail_from: NameEmail | None = None

    @field_validator("mail_from")
    @classmethod
    def require_mail_from(cls, value: NameEmail | None, info: ValidationInfo) -> NameEmail | None:
        if value is None and info.data.get("smtp_url"):
            raise ValueError("required when SMTP_URL is set")
        return value


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
