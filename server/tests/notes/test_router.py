import json
from unittest.mock import ANY

import pytest

from tests.helpers import build_body, dump_database, get_outcome
from twoply_server.notes import service


@pytest.fixture
def note_id(user, friend):
    """A note from `friend` on the wall of `user`."""
    return friend.send_note(user, text=" <b>Hi</b>\nthere ").json()["id"]


def test_owner_lists_the_note(user, friend, note_id):
    assert user.get_json("/notes") == [
        {
            "id": note_id,
            "fromId": friend.id,
            "fromDisplayName": friend.display_name,
            "toId": user.id,
            "text": "<b>Hi</b> there",
            "sentAt": ANY,
            "readAt": None,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("🧻" * 80, "ok"), ("a" * 81, "invalid_request"), ("a\x00", "invalid_text")],
)
def test_text_is_validated(user, friend, text, expected):
    assert get_outcome(user.send_note(friend, text=text)) == expected


def test_stranger_cannot_read_a_wall(user, stranger):
    assert get_outcome(stranger.request("GET", f"/notes?ownerId={user.id}")) == "not_friends"


def test_author_is_anonymous_to_a_reader_who_is_not_their_friend(user, stranger, note_id):
    stranger.enter_code(user.invite_code)
    stranger.send_note(user)

    notes = stranger.get_json(f"/notes?ownerId={user.id}")

    assert [(note["fromId"], note["fromDisplayName"]) for note in notes] == [
        (stranger.id, stranger.display_name),
        (None, None),
    ]


def test_first_read_time_is_kept(user, note_id, clock):
    user.request("POST", f"/notes/{note_id}/read")
    clock.shift(600)
    user.request("POST", f"/notes/{note_id}/read")

    assert user.get_json("/notes")[0]["readAt"].startswith("2026-03-10T11:00:")


def test_read_time_is_hidden_from_friends(user, friend, note_id):
    user.request("POST", f"/notes/{note_id}/read")

    assert friend.get_json(f"/notes?ownerId={user.id}")[0]["readAt"] is None


def test_deleted_note_leaves_no_text(user, note_id, engine):
    user.request("DELETE", f"/notes/{note_id}")

    assert "there" not in dump_database(engine)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("DELETE", ""), ("POST", "/read"), ("POST", "/report"), ("POST", "/block")],
)
def test_only_the_wall_owner_can_act_on_a_note(friend, note_id, method, suffix):
    assert get_outcome(friend.request(method, f"/notes/{note_id}{suffix}")) == "note_not_found"


def test_author_who_ended_the_friendship_can_be_blocked(user, friend, note_id):
    friend.request("DELETE", f"/friends/{user.id}")

    user.request("POST", f"/notes/{note_id}/block")

    assert user.get_json("/notes") == []
    assert get_outcome(friend.enter_code(user.invite_code)) == "invite_code_not_found"


def test_wall_is_bounded_and_newest_first(user, friend, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTED_NOTES", 2)
    for text in "abc":
        friend.send_note(user, text=text)

    assert [note["text"] for note in user.get_json("/notes")] == ["c", "b"]


def test_lone_surrogate_is_refused(client, user, friend):
    response = client.post(
        "/notes",
        content=json.dumps(build_body("/notes", friend, text="a\ud83d")),
        headers={**user.headers, "Content-Type": "application/json"},
    )

    assert get_outcome(response) == "invalid_request"
