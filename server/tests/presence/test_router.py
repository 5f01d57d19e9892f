from fastapi.testclient import TestClient

from tests.helpers import count_rows, get_outcome
from twoply_server.app import create_app
from twoply_server.presence import count_cache


def send_state(user, state):
    user.request("POST", "/presence", {"state": state}).raise_for_status()


def get_count(client):
    return client.get("/presence/count").json()["sittingCount"]


def test_each_sitting_user_counts_once_on_every_worker(second_client, user, stranger):
    for sitter in (user, user, stranger):
        send_state(sitter, "sitting")

    assert get_count(second_client) == 2


def test_stood_deletes_the_row(client, user, engine):
    send_state(user, "sitting")
    send_state(user, "stood")
    send_state(user, "stood")

    assert (get_count(client), count_rows(engine, "presences")) == (0, 0)


def test_presence_expires_30_minutes_after_the_last_sitting(client, user, clock):
    send_state(user, "sitting")
    clock.shift(20 * 60)
    send_state(user, "sitting")

    clock.shift(29 * 60)
    assert get_count(client) == 1
    clock.shift(60)
    assert get_count(client) == 0


def test_extra_field_is_refused(user):
    response = user.request("POST", "/presence", {"state": "stood", "durationSec": 65})

    assert get_outcome(response) == "invalid_request"


def test_count_is_cached_until_its_maximum_age(settings, user, monkeypatch):
    monkeypatch.setattr(count_cache, "monotonic", lambda: 100.0)
    with TestClient(
        create_app(settings.model_copy(update={"presence_cache_seconds": 1}))
    ) as client:
        get_count(client)
        send_state(user, "sitting")
        assert get_count(client) == 0

        monkeypatch.setattr(count_cache, "monotonic", lambda: 101.0)
        assert get_count(client) == 1
