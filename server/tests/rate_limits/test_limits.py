from collections import Counter
from functools import partial

import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from tests.helpers import create_credentials, dump_database, get_outcome, run_concurrently
from twoply_server.rate_limits.service import get_client_network

PROXY_ADDRESS = "192.0.2.1"


def register_profile(client, **options):
    return client.post("/auth/token", json=create_credentials(), **options)


def enter_wrong_codes(user, count):
    return [get_outcome(user.enter_code("22222222")) for _ in range(count)]


def test_registration_limit_holds_across_concurrent_workers(client, second_client, settings):
    settings.registrations_per_hour = 3

    outcomes = run_concurrently(
        [partial(register_profile, worker) for worker in [client, second_client] * 5]
    )

    assert Counter(outcomes) == {"ok": 3, "too_many_registrations": 7}


def test_registration_limit_does_not_affect_renewal(client, user, settings):
    settings.registrations_per_hour = 1

    assert get_outcome(register_profile(client)) == "too_many_registrations"
    assert get_outcome(client.post("/auth/token", json=user.credentials)) == "ok"


@pytest.mark.parametrize(
    ("peer_address", "expected"), [(PROXY_ADDRESS, "ok"), ("192.0.2.2", "too_many_registrations")]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(app, settings, peer_address, expected):
    settings.registrations_per_hour = 1
    proxied_app = ProxyHeadersMiddleware(app, trusted_hosts=PROXY_ADDRESS)

    with TestClient(proxied_app, client=(peer_address, 1)) as client:
        register_profile(client, headers={"X-Forwarded-For": "198.51.100.1"})
        response = register_profile(client, headers={"X-Forwarded-For": "198.51.100.2"})

    assert get_outcome(response) == expected


def test_address_is_not_stored(app, engine):
    with TestClient(app, client=("198.51.100.1", 1)) as client:
        register_profile(client).raise_for_status()

    assert "198.51.100" not in dump_database(engine)


@pytest.mark.parametrize(
    ("host", "expected"),
    [("2001:db8::1:2", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1"), ("", "")],
)
def test_client_network(host, expected):
    assert get_client_network(host) == expected


def test_ten_wrong_codes_refuse_even_a_correct_code(user, stranger, clock):
    assert set(enter_wrong_codes(user, 10)) == {"invite_code_not_found"}
    clock.shift(600)

    response = user.enter_code(stranger.invite_code)

    assert (response.status_code, get_outcome(response)) == (429, "too_many_wrong_codes")
    assert 2900 < int(response.headers["Retry-After"]) <= 3000


def test_wrong_code_limit_restarts_after_an_hour(user, clock):
    enter_wrong_codes(user, 10)
    clock.shift(3600)
    user.renew_token()

    assert enter_wrong_codes(user, 11) == ["invite_code_not_found"] * 10 + ["too_many_wrong_codes"]


def test_wrong_code_limit_holds_across_concurrent_workers(user_sessions):
    outcomes = run_concurrently([partial(user.enter_code, "22222222") for user in user_sessions])

    assert Counter(outcomes) == {"invite_code_not_found": 10, "too_many_wrong_codes": 2}
