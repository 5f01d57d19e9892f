import re
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import NonNegativeFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", extra="ignore", hide_input_in_errors=True
    )

    database_url: str = f"sqlite:///{SERVER_DIRECTORY / 'twoply.sqlite3'}"

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: str) -> str:
        """Accept the postgres:// scheme, which hosting providers issue and SQLAlchemy rejects."""
        return re.sub(r"^postgres://", "postgresql://", database_url)


class Settings(DatabaseSettings):
    """Server configuration, read from environment variables and then from server/.env."""

    signing_key: SecretStr = SecretStr("")
    token_lifetime_seconds: PositiveInt = 3600
    registrations_per_hour: PositiveInt = 60
    wrong_codes_per_hour: PositiveInt = 10
    presence_cache_seconds: NonNegativeFloat = 1
    # Browser origins allowed to call the API, as a JSON list. The phone apps need none.
    cors_origins: list[str] = []

    @field_validator("signing_key")
    @classmethod
    def validate_signing_key(cls, signing_key: SecretStr) -> SecretStr:
        """Require hexadecimal digits, which also rejects a placeholder phrase."""
        if not re.fullmatch(r"[0-9a-fA-F]{64,}", signing_key.get_secret_value()):
            raise ValueError(
                "SIGNING_KEY must be at least 64 hexadecimal digits."
                " Generate one with `openssl rand -hex 32`."
            )
        return signing_key


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
