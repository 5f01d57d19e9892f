"""Tests that use a database run on SQLite, and on PostgreSQL if TEST_DATABASE_URL is set.

TEST_DATABASE_URL needs the CREATEDB privilege. The database that it names is not modified.
"""

import secrets
import shutil
from collections.abc import Iterator
from pathlib import Path

import pytest
import time_machine
from alembic import command
from alembic.config import Config
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import URL, Engine, make_url

from tests.databases import BACKENDS, create_postgresql_database
from tests.helpers import START_TIME, User
from twoply_server.app import create_app
from twoply_server.database import create_database_engine
from twoply_server.settings import SERVER_DIRECTORY, Settings


def migrate_database(url: URL, alembic_config: Config) -> URL:
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))
        command.upgrade(alembic_config, "head")
    return url


@pytest.fixture(scope="session")
def alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


@pytest.fixture(scope="session", params=BACKENDS)
def template_url(
    request: pytest.FixtureRequest, tmp_path_factory: pytest.TempPathFactory, alembic_config: Config
) -> Iterator[URL]:
    """A migrated database that each test copies."""
    if request.param == "sqlite":
        path = tmp_path_factory.mktemp("template") / "template.sqlite3"
        yield migrate_database(make_url(f"sqlite:///{path}"), alembic_config)
    else:
        with create_postgresql_database() as url:
            yield migrate_database(url, alembic_config)


@pytest.fixture
def database_url(template_url: URL, tmp_path: Path) -> Iterator[str]:
    if template_url.get_backend_name() == "sqlite":
        yield f"sqlite:///{shutil.copy(template_url.database, tmp_path / 'test.sqlite3')}"
    else:
        with create_postgresql_database(template_url.database) as url:
            yield url.render_as_string(hide_password=False)


@pytest.fixture
def settings(database_url: str, monkeypatch: pytest.MonkeyPatch) -> Settings:
    """Settings for an empty, migrated database. DATABASE_URL is set to it for commands."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    return Settings(
        _env_file=None,
        signing_key=secrets.token_hex(32),
        presence_cache_seconds=0,
        cors_origins=["http://localhost:5173"],
    )


@pytest.fixture
def engine(settings: Settings) -> Iterator[Engine]:
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def app(settings: Settings) -> FastAPI:
    return create_app(settings)


@pytest.fixture
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def second_client(settings: Settings) -> Iterator[TestClient]:
    """A client of a second worker, which shares only the database with the first."""
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def clock() -> Iterator[time_machine.Traveller]:
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def user(client: TestClient, clock: time_machine.Traveller) -> User:
    return User(client)


@pytest.fixture
def friend(client: TestClient, user: User) -> User:
    """A friend of `user`."""
    friend = User(client)
    friend.enter_code(user.invite_code).raise_for_status()
    return friend


@pytest.fixture
def stranger(client: TestClient, clock: time_machine.Traveller) -> User:
    return User(client)


@pytest.fixture
def user_sessions(user: User, second_client: TestClient) -> list[User]:
    """Twelve handles to `user`, alternating between two workers."""
    return [user, User(second_client, user.credentials)] * 6
