import time
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.helpers import count_rows
from twoply_server import cleanup
from twoply_server.app import create_app

TABLE_NAMES = ["presences", "rate_limit_counters", "daily_usages", "receipts", "gifts"]


@pytest.mark.parametrize(
    ("age", "expected_row_counts"),
    [
        (timedelta(minutes=29), [1, 1, 1, 1, 1]),
        (timedelta(minutes=30), [0, 1, 1, 1, 1]),
        (timedelta(hours=24), [0, 0, 1, 1, 1]),
        (timedelta(hours=26), [0, 0, 0, 1, 1]),
    ],
)
def test_only_expired_rows_are_deleted(
    app, client, engine, user, friend, clock, age, expected_row_counts
):
    user.request("POST", "/presence", {"state": "sitting"})
    user.send_gift(friend)
    clock.shift(age)

    client.portal.call(cleanup.delete_expired_rows, app.state.database)

    assert [count_rows(engine, name) for name in TABLE_NAMES] == expected_row_counts


def test_server_runs_the_cleanup_without_requests(settings, engine, user, clock, monkeypatch):
    user.request("POST", "/presence", {"state": "sitting"}).raise_for_status()
    clock.shift(timedelta(minutes=30))
    monkeypatch.setattr(cleanup, "CLEANUP_INTERVAL_SECONDS", 0.01)

    with TestClient(create_app(settings)):
        deadline = time.monotonic() + 10
        while count_rows(engine, "presences") and time.monotonic() < deadline:
            time.sleep(0.02)

    assert count_rows(engine, "presences") == 0
