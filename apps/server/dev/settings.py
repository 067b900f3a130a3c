from pathlib import Path

from pydantic import AnyHttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from liaise.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parents[1]


class DevSettings(Settings):
    """Adds development defaults, and reads `.env` in the repository root."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env")

    database_url: str = "postgresql://localhost/liaise"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    storage_directory: Path = SERVER_DIRECTORY / ".storage"
    public_url: AnyHttpUrl = AnyHttpUrl("http://localhost:8000")
