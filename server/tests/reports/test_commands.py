from uuid import uuid4

import pytest
from typer.testing import CliRunner

from tests.helpers import get_outcome
from twoply_server.cli import cli


def run_command(*arguments):
    return CliRunner().invoke(cli, ["reports", *arguments])


@pytest.fixture
def note_id(user, friend):
    """A note from `friend` that `user` has reported twice."""
    note_id = friend.send_note(user, text="Reported text").json()["id"]
    for _ in range(2):
        user.request("POST", f"/notes/{note_id}/report").raise_for_status()
    return note_id


def test_list_shows_the_report_once_even_after_a_block(user, friend, note_id):
    user.request("POST", f"/friends/{friend.id}/block")

    _header, row = run_command("list").output.splitlines()

    columns = row.split("\t")
    assert (columns[0], *columns[2:]) == (note_id, friend.id, "Reported text")


@pytest.mark.parametrize(
    ("resolution", "expected_note_count", "expected_author_outcome"),
    [("dismiss", 1, "ok"), ("delete-note", 0, "ok"), ("ban-author", 0, "invalid_token")],
)
def test_resolve_applies_the_resolution(
    user, friend, note_id, resolution, expected_note_count, expected_author_outcome
):
    assert run_command("resolve", note_id, resolution).exit_code == 0

    assert len(user.get_json("/notes")) == expected_note_count
    assert get_outcome(friend.request("GET", "/profile")) == expected_author_outcome
    assert run_command("list").output == "There are no unresolved reports.\n"


def test_a_banned_id_cannot_register_again(client, user, friend, note_id):
    run_command("resolve", note_id, "ban-author")

    assert get_outcome(client.post("/auth/token", json=friend.credentials)) == "invalid_credentials"
    assert get_outcome(user.enter_code(friend.invite_code)) == "invite_code_not_found"
    assert user.get_json("/friends") == []


def test_resolve_rejects_an_unknown_note(settings):
    assert run_command("resolve", str(uuid4()), "dismiss").exit_code == 2
