from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env", extra="ignore")

    database_url: str = f"sqlite:///{SERVER_DIRECTORY / 'twoply.sqlite3'}"


class Settings(DatabaseSettings):
    """Server configuration, read from environment variables and then from server/.env."""

    # Browser origins allowed to call the API, as a JSON list. The phone apps need none.
    cors_origins: list[str] = []
