import re
import unicodedata

from twoply_server.errors import DomainError, ErrorCode

# Control characters, surrogates, and the bidirectional controls that reorder nearby text.
FORBIDDEN_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
LINE_BREAKS_AND_TABS = re.compile(r"[\t\n\r\u2028\u2029]+")
# The Hangul fillers and the Braille blank draw nothing, although they are letters or symbols.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u2800\u3164\uffa0")


def is_visible(character: str) -> bool:
    category = unicodedata.category(character)
    return category[0] not in "MZ" and category != "Cf" and character not in BLANK_CHARACTERS


def normalize_text(text: str) -> str:
    """Return `text` trimmed and on one line. Refuse it if it is blank or cannot be displayed."""
    line = LINE_BREAKS_AND_TABS.sub(" ", text)
    if FORBIDDEN_CHARACTER.search(line) or not any(map(is_visible, line)):
        raise DomainError(ErrorCode.INVALID_TEXT)
    return line.strip()
