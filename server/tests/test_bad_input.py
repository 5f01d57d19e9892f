import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.helpers import build_body, create_credentials

SPECIAL_CHARACTERS = st.sampled_from("\x00\x1b\n\ud800\udfff\u202e%'\\")
TEXTS = st.text(st.characters() | SPECIAL_CHARACTERS, max_size=24)
EDGE_VALUES = st.sampled_from(["0000-01-01", "0001-01-01", "9999-12-31", 2**31, 2**64, 10**400])
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS | EDGE_VALUES,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(TEXTS, children, max_size=2),
    max_leaves=3,
)

seeded_examples = settings(
    derandomize=True,
    deadline=None,
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def build_valid_body(path, friend):
    if path in ("/gifts", "/notes"):
        return build_body(path, friend)
    return {
        "/auth/token": create_credentials(),
        "/profile": {"displayName": "Demo name"},
        "/presence": {"state": "sitting"},
        "/friends": {"inviteCode": friend.invite_code},
    }[path]


def assert_no_server_error(response):
    assert response.status_code < 500
    assert response.is_success or response.json().keys() == {"code", "message"}


@pytest.mark.parametrize(
    "path", ["/auth/token", "/profile", "/presence", "/friends", "/gifts", "/notes"]
)
@seeded_examples
@given(data=st.data())
def test_any_field_value_is_handled(client, settings, user, friend, path, data):
    settings.wrong_codes_per_hour = 1000
    body = build_valid_body(path, friend)
    key = data.draw(st.sampled_from([*body, "\ud800"]))
    body[key] = data.draw(st.one_of(TEXTS, EDGE_VALUES, JSON_VALUES))

    response = client.request(
        "PATCH" if path == "/profile" else "POST",
        path,
        content=json.dumps(body),
        headers={**user.headers, "Content-Type": "application/json"},
    )

    assert_no_server_error(response)


@seeded_examples
@given(
    route=st.sampled_from(
        [
            ("GET", "/notes?ownerId={}"),
            ("GET", "/notes?{}=1"),
            ("DELETE", "/notes/x{}"),
            ("POST", "/gifts/x{}/claim"),
            ("POST", "/friends/x{}/block"),
        ]
    ),
    value=st.binary(max_size=20).filter(lambda value: b"/" not in value),
)
def test_any_url_parameter_is_handled(user, route, value):
    method, path = route

    assert_no_server_error(user.request(method, path.format(quote(value))))


@seeded_examples
@given(token=st.binary(max_size=40) | st.from_regex(rb"e30\.[\w=]{0,8}\.\w*", fullmatch=True))
def test_any_token_is_handled(client, token):
    response = client.get("/profile", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
