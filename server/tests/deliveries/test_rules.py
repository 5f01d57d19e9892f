"""The rules that hold for both POST /gifts and POST /notes."""

from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from tests.helpers import User, build_body, get_outcome, run_concurrently

pytestmark = pytest.mark.parametrize("path", ["/gifts", "/notes"])

# For each path: the fields of a request, how many fit in one day, and the refusal after that.
CAPS = {"/gifts": ({"amount": 25}, 4, "gift_cap_reached"), "/notes": ({}, 6, "note_cap_reached")}


def send_body(sender, path, body):
    return get_outcome(sender.request("POST", path, body))


def send_new(sender, path, recipient, **fields):
    return send_body(sender, path, build_body(path, recipient, **fields))


def exhaust_cap(sender, path, recipient, **fields):
    content, request_count, _ = CAPS[path]
    for _ in range(request_count):
        assert send_new(sender, path, recipient, **content, **fields) == "ok"


def clear_inbox(recipient, path):
    for item in recipient.get_json(path):
        if path == "/gifts":
            recipient.request("POST", f"/gifts/{item['id']}/claim").raise_for_status()
        else:
            recipient.request("DELETE", f"/notes/{item['id']}").raise_for_status()


def test_recipient_must_be_a_friend(user, stranger, path):
    assert send_new(user, path, stranger) == send_new(user, path, user) == "not_friends"


def test_refused_id_can_be_sent_later(user, stranger, path):
    body = build_body(path, stranger)
    send_body(user, path, body)
    user.enter_code(stranger.invite_code)

    assert send_body(user, path, body) == "ok"
    assert len(stranger.get_json(path)) == 1


def test_retry_after_the_recipient_cleared_it_delivers_nothing(user, friend, path):
    body = build_body(path, friend)
    send_body(user, path, body)
    clear_inbox(friend, path)

    assert send_body(user, path, body) == "ok"
    assert friend.get_json(path) == []


@pytest.mark.parametrize(
    ("method", "change_path"),
    [("DELETE", "/friends/{}"), ("POST", "/friends/{}/block"), ("DELETE", "/profile")],
)
def test_retry_succeeds_after_the_friendship_ended(user, friend, path, method, change_path):
    body = build_body(path, friend)
    original = user.request("POST", path, body)
    friend.request(method, change_path.format(user.id)).raise_for_status()

    retry = user.request("POST", path, body)

    assert (retry.status_code, retry.json()) == (200, original.json())


@pytest.mark.parametrize("local_date", ["2026-03-10", "2027-03-10"])
def test_retry_succeeds_a_year_later_with_either_date(user, friend, path, clock, local_date):
    body = build_body(path, friend)
    send_body(user, path, body)
    clock.shift(timedelta(days=365))
    user.renew_token()

    assert send_body(user, path, {**body, "localDate": local_date}) == "ok"


def test_retry_succeeds_at_the_cap(user, friend, path):
    content, request_count, _ = CAPS[path]
    bodies = [build_body(path, friend, **content) for _ in range(request_count)]

    assert {send_body(user, path, body) for body in bodies * 2} == {"ok"}


def test_id_with_another_sender_recipient_or_content_conflicts(user, friend, stranger, path):
    stranger.enter_code(friend.invite_code)
    stranger.enter_code(user.invite_code)
    body = build_body(path, friend)
    send_body(user, path, body)
    content = {"amount": 6} if path == "/gifts" else {"text": "Other"}

    assert send_body(stranger, path, body) == "id_conflict"
    assert send_body(user, path, {**body, "toId": stranger.id}) == "id_conflict"
    assert send_body(user, path, {**body, **content}) == "id_conflict"


def test_cap_survives_clearing_the_inbox_and_removing_the_friend(user, friend, path):
    exhaust_cap(user, path, friend)
    clear_inbox(friend, path)
    user.request("DELETE", f"/friends/{friend.id}")
    user.enter_code(friend.invite_code)

    assert send_new(user, path, friend) == CAPS[path][2]


def test_cap_is_shared_by_recipients_and_survives_their_deletion(user, friend, stranger, path):
    exhaust_cap(user, path, friend)
    friend.request("DELETE", "/profile")
    user.enter_code(stranger.invite_code)

    assert send_new(user, path, stranger) == CAPS[path][2]


def test_each_date_has_one_cap_whatever_the_order(user, friend, path):
    exhaust_cap(user, path, friend, localDate="2026-03-10")
    exhaust_cap(user, path, friend, localDate="2026-03-11")

    assert send_new(user, path, friend, localDate="2026-03-10") == CAPS[path][2]


@pytest.mark.parametrize(
    ("hour_shift", "expected_days"), [(-2, [9, 10]), (0, [9, 10, 11]), (1, [10, 11])]
)
def test_date_must_be_current_somewhere(user, friend, path, clock, hour_shift, expected_days):
    clock.shift(timedelta(hours=hour_shift))
    user.renew_token()

    outcomes = {
        day: send_new(user, path, friend, localDate=f"2026-03-{day:02}") for day in range(8, 13)
    }

    assert outcomes == {
        day: "ok" if day in expected_days else "invalid_local_date" for day in range(8, 13)
    }


def test_cap_holds_under_concurrency(user_sessions, friend, path):
    content, request_count, error_code = CAPS[path]

    outcomes = run_concurrently(
        [
            partial(sender.request, "POST", path, build_body(path, friend, **content))
            for sender in user_sessions
        ]
    )

    assert Counter(outcomes) == {"ok": request_count, error_code: 12 - request_count}
    assert len(friend.get_json(path)) == request_count


def test_concurrent_retries_deliver_once(user_sessions, friend, path):
    body = build_body(path, friend, **CAPS[path][0])

    outcomes = run_concurrently(
        [partial(sender.request, "POST", path, body) for sender in user_sessions]
    )

    assert set(outcomes) == {"ok"}
    assert len(friend.get_json(path)) == 1


def test_one_of_several_concurrent_senders_gets_an_id(client, second_client, path):
    requests = []
    for worker in [client, second_client] * 3:
        sender, recipient = User(worker), User(worker)
        sender.enter_code(recipient.invite_code)
        body = build_body(path, recipient, id="00000000-0000-4000-8000-000000000000")
        requests.append(partial(sender.request, "POST", path, body))

    assert Counter(run_concurrently(requests)) == {"ok": 1, "id_conflict": 5}
