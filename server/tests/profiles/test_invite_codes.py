import pytest

from twoply_server.profiles.invite_codes import generate_invite_code, parse_invite_code


def test_generated_codes_have_no_look_alike_characters():
    codes = [generate_invite_code() for _ in range(200)]

    assert {len(code) for code in codes} == {8}
    assert set("".join(codes)).isdisjoint("0O1IL")


@pytest.mark.parametrize("text", ["abcd2345", " ABCD 2345\n", "ab-cd\u201323-45", "\uff21BCD2345"])
def test_parse_ignores_case_width_and_separators(text):
    assert parse_invite_code(text) == "ABCD2345"


@pytest.mark.parametrize("text", ["", "ABCD234", "ABCD23456", "ABCD234\x00"])
def test_parse_rejects_text_that_is_not_a_code(text):
    assert parse_invite_code(text) is None
