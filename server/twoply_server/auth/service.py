import hashlib
import hmac
import secrets
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from twoply_server.database import build_insert
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.profiles.invite_codes import generate_invite_code
from twoply_server.profiles.models import Profile
from twoply_server.profiles.service import delete_profile
from twoply_server.rate_limits.service import RateLimit


def hash_secret(secret: str) -> bytes:
    """Hash the hexadecimal `secret`. It has 256 random bits, so it needs no salt or stretching."""
    return hashlib.sha256(bytes.fromhex(secret)).digest()


def insert_profile(session: Session, anonymous_id: UUID, secret_hash: bytes) -> bool:
    """Insert a profile. Return false if `anonymous_id` or the random invite code is taken."""
    inserted_id = session.scalar(
        build_insert(session, Profile)
        .values(
            anonymous_id=anonymous_id,
            registration_id=uuid4(),
            secret_hash=secret_hash,
            display_name=f"Friend {secrets.randbelow(10_000):04}",
            invite_code=generate_invite_code(),
        )
        .on_conflict_do_nothing()
        .returning(Profile.anonymous_id)
    )
    return inserted_id is not None


def authenticate_profile(
    session: Session, anonymous_id: UUID, secret: str, registration_limit: RateLimit
) -> Profile:
    """Return the profile that `secret` unlocks, and register it if `anonymous_id` is new."""
    secret_hash = hash_secret(secret)
    while (profile := session.get(Profile, anonymous_id)) is None:
        if insert_profile(session, anonymous_id, secret_hash):
            registration_limit.record_event(session)
    if not hmac.compare_digest(profile.secret_hash, secret_hash):
        raise DomainError(ErrorCode.INVALID_CREDENTIALS)
    return profile


def ban_profile(session: Session, anonymous_id: UUID) -> None:
    """Replace a profile with an empty one that no secret unlocks.

    After a plain deletion the app would register the same id again, without the blocks on it.
    """
    delete_profile(session, anonymous_id)
    while not insert_profile(session, anonymous_id, secrets.token_bytes(32)):
        continue  # The random invite code was taken.
