import logging
from functools import partial
from unittest.mock import MagicMock

import pytest
from fastapi.testclient import TestClient
from opentelemetry import trace

from tests.helpers import run_concurrently
from twoply_server.app import create_app
from twoply_server.models import MissingTablesError
from twoply_server.settings import Settings


def test_cors_allows_a_configured_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:5173"


def test_cors_omits_other_origins(client):
    response = client.get("/health", headers={"Origin": "http://localhost:9999"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_cors_is_off_by_default(settings):
    app = create_app(Settings(_env_file=None, signing_key=settings.signing_key))

    response = TestClient(app).get("/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_access_log_is_disabled_whatever_the_server_options(settings, monkeypatch):
    access_logger = logging.getLogger("uvicorn.access")
    monkeypatch.setattr(access_logger, "disabled", False)

    create_app(settings)

    assert not access_logger.isEnabledFor(logging.CRITICAL)


@pytest.mark.parametrize("path", ["/notes", "/toilets?lat=1&lon=2", "/unknown"])
def test_response_forbids_caching(user, path):
    assert user.request("GET", path).headers["Cache-Control"] == "no-store"


def test_no_span_is_started_with_a_global_tracer_provider(client, monkeypatch):
    provider = MagicMock()
    monkeypatch.setattr(trace, "get_tracer_provider", lambda: provider)

    client.get("/toilets?lat=1&lon=2").raise_for_status()

    assert provider.mock_calls == []


def test_startup_names_the_missing_migration_step(tmp_path):
    database_url = f"sqlite:///{tmp_path / 'empty.sqlite3'}"
    app = create_app(Settings(_env_file=None, signing_key="0" * 64, database_url=database_url))

    with pytest.raises(MissingTablesError, match="alembic upgrade head"), TestClient(app):
        pass


def test_more_concurrent_requests_than_threads_all_complete(user):
    outcomes = run_concurrently(
        [
            partial(user.request, "POST", "/presence", {"state": "sitting"}),
            partial(user.request, "GET", "/notes"),
        ]
        * 50
    )

    assert set(outcomes) == {"ok"}
