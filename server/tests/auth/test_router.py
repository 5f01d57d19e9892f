from functools import partial

import jwt
import pytest

from tests.helpers import (
    User,
    count_rows,
    create_credentials,
    dump_database,
    get_outcome,
    run_concurrently,
)
from twoply_server.auth import service


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_names_the_user_and_lasts_an_hour(user):
    claims = read_claims(user.token)

    assert (claims["sub"], claims["exp"] - claims["iat"]) == (user.id, 3600)


def test_second_call_returns_the_same_profile(client, user):
    assert User(client, user.credentials).invite_code == user.invite_code


def test_wrong_secret_is_refused(client, user):
    response = client.post("/auth/token", json={**user.credentials, "secret": "0" * 64})

    assert get_outcome(response) == "invalid_credentials"


@pytest.mark.parametrize("secret", ["a" * 63, "a" * 66, "g" * 64, "a" * 64 + "\n"])
def test_malformed_secret_is_refused(client, secret):
    response = client.post("/auth/token", json={**create_credentials(), "secret": secret})

    assert get_outcome(response) == "invalid_request"


def test_secret_is_not_stored(user, engine):
    secret = user.credentials["secret"]
    rows = dump_database(engine)

    assert secret not in rows
    assert repr(bytes.fromhex(secret)) not in rows


def test_expired_token_is_refused(user, clock):
    clock.shift(3601)

    response = user.request("GET", "/profile")

    assert (response.status_code, get_outcome(response)) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("0" * 64, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(client, user, key, algorithm):
    token = jwt.encode(read_claims(user.token), key, algorithm)

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert get_outcome(response) == "invalid_token"


def test_only_the_public_routes_accept_no_token(app, client):
    public_paths = {
        path
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if client.request(method, path).status_code != 401
    }

    assert public_paths - {"/toilets"} == {"/auth/token", "/health", "/presence/count"}


def test_concurrent_first_calls_register_one_profile(client, second_client, engine):
    credentials = create_credentials()

    outcomes = run_concurrently(
        [partial(c.post, "/auth/token", json=credentials) for c in [client, second_client] * 5]
    )

    assert set(outcomes) == {"ok"}
    assert count_rows(engine, "profiles") == 1


def test_invite_code_collision_is_retried(client, user, monkeypatch):
    codes = iter([user.invite_code, "ABCD2345"])
    monkeypatch.setattr(service, "generate_invite_code", lambda: next(codes))

    assert User(client).invite_code == "ABCD2345"
