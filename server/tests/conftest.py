from collections.abc import Iterator
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi import FastAPI
from fastapi.testclient import TestClient

from twoply_server.app import create_app
from twoply_server.settings import SERVER_DIRECTORY, Settings


@pytest.fixture
def alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


@pytest.fixture
def settings(tmp_path: Path, monkeypatch: pytest.MonkeyPatch, alembic_config: Config) -> Settings:
    """Settings that point to a migrated temporary database."""
    monkeypatch.setenv("DATABASE_URL", f"sqlite:///{tmp_path / 'test.sqlite3'}")
    command.upgrade(alembic_config, "head")
    return Settings(_env_file=None, cors_origins=["http://localhost:5173"])


@pytest.fixture
def app(settings: Settings) -> FastAPI:
    return create_app(settings)


@pytest.fixture
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as test_client:
        yield test_client
