from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.database import build_insert
from twoply_server.presence.models import Presence
from twoply_server.profiles.models import Profile
from twoply_server.profiles.service import lock_profiles

PRESENCE_LIFETIME = timedelta(minutes=30)


def save_presence(session: Session, caller: Profile) -> None:
    lock_profiles(session, caller)
    expires_at = get_current_time() + PRESENCE_LIFETIME
    session.execute(
        build_insert(session, Presence)
        .values(profile_id=caller.anonymous_id, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[Presence.profile_id], set_={"expires_at": expires_at}
        )
    )


def delete_presence(session: Session, caller: Profile) -> None:
    session.execute(delete(Presence).where(Presence.profile_id == caller.anonymous_id))


def count_presences(session: Session) -> int:
    query = select(func.count()).where(Presence.expires_at > get_current_time())
    return session.scalars(query).one()


def delete_expired_presences(session: Session) -> None:
    session.execute(delete(Presence).where(Presence.expires_at <= get_current_time()))
