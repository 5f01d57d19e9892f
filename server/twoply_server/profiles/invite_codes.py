import re
import secrets
import unicodedata

from twoply_server.profiles.models import INVITE_CODE_LENGTH

# Omits the look-alike characters 0, O, 1, I and L.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE = re.compile(f"[{ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
# Includes the dashes that keyboards and messaging apps substitute for a hyphen.
SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def parse_invite_code(text: str) -> str | None:
    """Return the stored form of the code in `text`, or None if `text` cannot be a code."""
    code = SEPARATORS.sub("", unicodedata.normalize("NFKC", text)).upper()
    return code if INVITE_CODE.fullmatch(code) else None
