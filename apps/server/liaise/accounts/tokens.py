"""The secrets that invite links and reset links carry."""

import secrets
from hashlib import sha256
from typing import Annotated

from pydantic import StringConstraints

from liaise.core.settings import Settings

LinkToken = Annotated[str, StringConstraints(min_length=1, max_length=256)]


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def get_server_url(settings: Settings) -> str:
    return str(settings.public_url).rstrip("/")


def create_link(settings: Settings, path: str, token: str) -> str:
    return f"{get_server_url(settings)}{path}?token={token}"
