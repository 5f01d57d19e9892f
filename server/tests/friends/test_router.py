from functools import partial

import pytest

from tests.helpers import User, count_rows, get_outcome, run_concurrently
from twoply_server.friends import service


def get_friend_ids(user):
    return [friend["friendId"] for friend in user.get_json("/friends")]


def test_entering_a_code_makes_both_users_friends(user, stranger):
    code = stranger.invite_code.lower()

    response = user.enter_code(f"{code[:4]} - {code[4:]}")

    assert user.get_json("/friends") == [response.json()]
    assert response.json()["displayName"] == stranger.display_name
    assert (get_friend_ids(user), get_friend_ids(stranger)) == ([stranger.id], [user.id])


def test_entering_a_friends_code_returns_the_existing_friendship(user, friend, clock):
    expected = user.get_json("/friends")
    clock.shift(60)

    assert [user.enter_code(friend.invite_code).json()] == expected


def test_own_code_is_refused(user):
    assert get_outcome(user.enter_code(user.invite_code)) == "own_invite_code"


def test_simultaneous_mutual_adds_create_one_friendship(user, second_client, engine):
    other = User(second_client)

    outcomes = run_concurrently(
        [partial(user.enter_code, other.invite_code), partial(other.enter_code, user.invite_code)]
        * 4
    )

    assert set(outcomes) == {"ok"}
    assert count_rows(engine, "friendships") == 2


def test_full_list_refuses_from_either_side(user, friend, stranger, monkeypatch):
    monkeypatch.setattr(service, "MAX_FRIEND_COUNT", 1)

    assert get_outcome(user.enter_code(stranger.invite_code)) == "friend_limit_reached"
    assert get_outcome(stranger.enter_code(user.invite_code)) == "other_friend_limit_reached"


def test_friend_limit_holds_under_concurrency(user, client, second_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_FRIEND_COUNT", 3)
    others = [User(worker) for worker in [client, second_client] * 5]

    run_concurrently([partial(other.enter_code, user.invite_code) for other in others])

    assert len(get_friend_ids(user)) == 3


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/friends/{}"), ("POST", "/friends/{}/block")]
)
class TestEndingAFriendship:
    def test_affects_both_users_and_is_repeatable(self, user, friend, method, path):
        responses = [user.request(method, path.format(friend.id)) for _ in range(2)]

        assert [response.status_code for response in responses] == [204, 204]
        assert get_friend_ids(user) == get_friend_ids(friend) == []

    def test_keeps_other_friendships(self, user, friend, stranger, method, path):
        stranger.enter_code(user.invite_code)
        stranger.enter_code(friend.invite_code)

        user.request(method, path.format(friend.id))

        assert get_friend_ids(user) == get_friend_ids(friend) == [stranger.id]

    def test_ignores_the_callers_own_id(self, user, friend, method, path, engine):
        user.request(method, path.format(user.id))

        assert (get_friend_ids(user), count_rows(engine, "blocks")) == ([friend.id], 0)


def test_removed_friend_can_be_added_again(user, friend):
    user.request("DELETE", f"/friends/{friend.id}")

    assert get_outcome(friend.enter_code(user.invite_code)) == "ok"


def test_block_removes_their_notes_from_the_wall(user, friend):
    friend.send_note(user)

    user.request("POST", f"/friends/{friend.id}/block")

    assert user.get_json("/notes") == []


def test_blocker_cannot_add_the_blocked_user(user, friend):
    user.request("POST", f"/friends/{friend.id}/block")

    assert get_outcome(user.enter_code(friend.invite_code)) == "blocked_by_you"


def test_blocked_user_gets_the_response_for_an_unknown_code(user, friend):
    user.request("POST", f"/friends/{friend.id}/block")

    response = friend.enter_code(user.invite_code)

    assert get_outcome(response) == "invite_code_not_found"
    assert response.content == friend.enter_code("22222222").content
