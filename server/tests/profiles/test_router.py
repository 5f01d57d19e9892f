from functools import partial

from tests.helpers import User, dump_database, get_outcome, run_concurrently


def rename_user(user, display_name):
    return user.request("PATCH", "/profile", {"displayName": display_name})


def test_new_name_is_trimmed_and_shown_to_friends(user, friend):
    response = rename_user(user, "  Demo name ")

    assert response.json() == {
        "anonymousId": user.id,
        "displayName": "Demo name",
        "inviteCode": user.invite_code,
    }
    assert friend.get_json("/friends")[0]["displayName"] == "Demo name"


def test_name_is_limited_to_20_code_points(user):
    assert get_outcome(rename_user(user, "🧻" * 20)) == "ok"
    assert get_outcome(rename_user(user, "🧻" * 21)) == "invalid_request"


def test_blank_name_is_refused(user):
    assert get_outcome(rename_user(user, " ")) == "invalid_text"


def test_deletion_leaves_no_reference_to_the_user(user, friend, stranger, engine):
    user.send_gift(friend)
    friend.send_gift(user)
    friend.send_note(user, text="Received text")
    note_id = user.send_note(friend, text="Sent text").json()["id"]
    friend.request("POST", f"/notes/{note_id}/report")
    user.request("POST", "/presence", {"state": "sitting"})
    user.request("POST", f"/friends/{stranger.id}/block")
    stranger.request("POST", f"/friends/{user.id}/block")
    values = [user.id, user.invite_code, "Received text", "Sent text"]
    assert all(value in dump_database(engine) for value in values)

    user.request("DELETE", "/profile")

    assert not any(value in dump_database(engine) for value in values)


def test_deletion_invalidates_tokens_even_after_the_id_registers_again(client, user):
    user.request("DELETE", "/profile")
    assert get_outcome(user.request("GET", "/profile")) == "invalid_token"

    User(client, user.credentials)

    assert get_outcome(user.request("GET", "/profile")) == "invalid_token"


def test_deletions_concurrent_with_other_writes_cause_no_server_error(client, second_client):
    outcomes = set()
    for _ in range(5):
        first, second = User(client), User(second_client)
        first.enter_code(second.invite_code)
        requests = []
        for caller, other in [(first, second), (second, first)]:
            note_id = other.send_note(caller).json()["id"]
            requests += [
                partial(caller.request, "DELETE", "/profile"),
                partial(caller.request, "POST", "/presence", {"state": "sitting"}),
                partial(caller.request, "POST", f"/notes/{note_id}/report"),
                partial(caller.request, "POST", f"/notes/{note_id}/block"),
                partial(caller.send_gift, other),
                partial(rename_user, caller, "Demo name"),
            ]
        outcomes.update(run_concurrently(requests))

    assert outcomes <= {"ok", "invalid_token", "not_friends", "note_not_found"}
