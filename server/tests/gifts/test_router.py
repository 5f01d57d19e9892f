from unittest.mock import ANY

import pytest

from tests.helpers import get_outcome
from twoply_server.gifts import service


def test_recipient_lists_the_gift(user, friend):
    gift_id = user.send_gift(friend, amount=7).json()["id"]

    gifts = friend.get_json("/gifts")

    assert gifts == [
        {
            "id": gift_id,
            "fromId": user.id,
            "fromDisplayName": user.display_name,
            "amount": 7,
            "sentAt": ANY,
        }
    ]
    assert gifts[0]["sentAt"].startswith("2026-03-10T11:00:")
    assert gifts[0]["sentAt"].endswith("Z")


@pytest.mark.parametrize("amount", [0, 51, -1, 1.5, "5", True])
def test_amount_must_be_an_integer_from_1_to_50(user, friend, amount):
    assert get_outcome(user.send_gift(friend, amount=amount)) == "invalid_request"


def test_refused_amount_does_not_count_towards_the_cap(user, friend):
    outcomes = [get_outcome(user.send_gift(friend, amount=amount)) for amount in (50, 49, 2, 1)]

    assert outcomes == ["ok", "ok", "gift_cap_reached", "ok"]


def test_claim_removes_the_gift_and_is_repeatable(user, friend):
    gift_id = user.send_gift(friend).json()["id"]

    responses = [friend.request("POST", f"/gifts/{gift_id}/claim") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert friend.get_json("/gifts") == []


def test_only_the_recipient_can_claim(user, friend):
    gift_id = user.send_gift(friend).json()["id"]

    user.request("POST", f"/gifts/{gift_id}/claim")

    assert len(friend.get_json("/gifts")) == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", "/profile"), ("DELETE", "/friends/{}"), ("POST", "/friends/{}/block")],
)
def test_gift_arrives_anonymously_after_the_sender_leaves(user, friend, method, path):
    user.send_gift(friend, amount=7)

    user.request(method, path.format(friend.id))

    assert friend.get_json("/gifts") == [
        {"id": ANY, "fromId": None, "fromDisplayName": None, "amount": 7, "sentAt": ANY}
    ]


def test_id_of_a_deleted_senders_gift_conflicts(user, friend, stranger):
    gift_id = user.send_gift(friend).json()["id"]
    user.request("DELETE", "/profile")
    stranger.enter_code(friend.invite_code)

    assert get_outcome(stranger.send_gift(friend, id=gift_id)) == "id_conflict"


def test_list_is_bounded_and_oldest_first(user, friend, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTED_GIFTS", 2)
    for amount in (1, 2, 3):
        user.send_gift(friend, amount=amount)

    assert [gift["amount"] for gift in friend.get_json("/gifts")] == [1, 2]
