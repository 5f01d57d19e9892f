import pytest

from twoply_server.errors import DomainError
from twoply_server.text import normalize_text


@pytest.mark.parametrize(
    "text", ["こんにちは", "مرحبا", "👨\u200d👩\u200d👧", "\U0001faea", "e\u0301", "'; <b>&amp;"]
)
def test_visible_text_is_unchanged(text):
    assert normalize_text(text) == text


def test_text_is_trimmed_to_one_line():
    assert normalize_text("\n a\r\nb\tc ") == "a b c"


@pytest.mark.parametrize(
    "text", ["", " \n", "\u200b", "\u3164", "\u0301", "a\x00", "a\x1b", "a\ud800", "a\u202eb"]
)
def test_blank_or_undisplayable_text_is_refused(text):
    with pytest.raises(DomainError, match="invalid_text"):
        normalize_text(text)
