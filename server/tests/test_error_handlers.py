import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.helpers import get_outcome

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "content", "expected"),
    [
        ("GET", "/visits", None, "route_not_found"),
        ("PUT", "/health", None, "method_not_allowed"),
        ("POST", "/auth/token", b"{", "invalid_request"),
        ("POST", "/auth/token", b'"\xff"', "invalid_request"),
        ("POST", "/auth/token", b"[" * 4000, "invalid_request"),
        ("POST", "/auth/token", b" " * 4097, "body_too_large"),
    ],
    ids=["path", "method", "syntax", "encoding", "nesting", "size"],
)
def test_framework_error_uses_the_error_format(client, method, path, content, expected):
    response = client.request(method, path, content=content, headers=JSON_HEADERS)

    assert response.json().keys() == {"code", "message"}
    assert get_outcome(response) == expected


def test_body_without_a_declared_length_is_limited(client):
    response = client.post("/auth/token", content=iter([b" " * 3000] * 2), headers=JSON_HEADERS)

    assert get_outcome(response) == "body_too_large"


def test_unexpected_error_reveals_no_detail(app):
    @app.get("/failure")
    def raise_error() -> None:
        raise RuntimeError("detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, get_outcome(response)) == (500, "internal_error")
    assert "detail" not in response.text


def test_failed_commit_is_a_retryable_error(app, user, friend):
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, OSError("disk I/O error"))

    event.listen(app.state.engine, "commit", fail_commit)
    response = user.send_gift(friend)
    event.remove(app.state.engine, "commit", fail_commit)

    assert (response.status_code, get_outcome(response)) == (503, "service_unavailable")
    assert friend.get_json("/gifts") == []
