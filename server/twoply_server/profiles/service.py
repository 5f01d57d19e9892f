from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from twoply_server.auth.tokens import InvalidTokenError
from twoply_server.database import is_postgresql
from twoply_server.profiles.models import Profile
from twoply_server.text import normalize_text

DELETION_LOCK_KEY = 1


def lock_profiles(session: Session, caller: Profile, *other_ids: UUID) -> set[UUID]:
    """Lock `caller` and `other_ids` until the transaction ends, and return the ids that exist.

    This serializes a user's writes with each other and with the deletion of either profile.
    The fixed order prevents deadlocks. On SQLite the transaction already has the write lock.
    """
    locked_ids = set(
        session.scalars(
            select(Profile.anonymous_id)
            .where(Profile.anonymous_id.in_([caller.anonymous_id, *other_ids]))
            .order_by(Profile.anonymous_id)
            .with_for_update(key_share=True)
        )
    )
    if caller.anonymous_id not in locked_ids:
        raise InvalidTokenError
    return locked_ids


def rename_profile(session: Session, caller: Profile, display_name: str) -> None:
    lock_profiles(session, caller)
    caller.display_name = normalize_text(display_name)


def delete_profile(session: Session, anonymous_id: UUID) -> None:
    """Delete a profile. The foreign keys delete or anonymize every row that refers to it."""
    if is_postgresql(session):
        # The cascades of two friends would lock their shared rows in opposite orders.
        session.execute(select(func.pg_advisory_xact_lock(DELETION_LOCK_KEY)))
    session.execute(delete(Profile).where(Profile.anonymous_id == anonymous_id))
