from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.friends.models import Block, Friendship
from twoply_server.friends.schemas import FriendResponse
from twoply_server.notes.models import Note
from twoply_server.profiles.invite_codes import parse_invite_code
from twoply_server.profiles.models import Profile
from twoply_server.profiles.service import lock_profiles
from twoply_server.rate_limits.service import RateLimit

MAX_FRIEND_COUNT = 200


def require_friendship(session: Session, caller: Profile, friend_id: UUID) -> None:
    if session.get(Friendship, (caller.anonymous_id, friend_id)) is None:
        raise DomainError(ErrorCode.NOT_FRIENDS)


def get_visible_names(session: Session, caller: Profile, profile_ids: set[UUID]) -> dict[UUID, str]:
    """Return the display names of those `profile_ids` that are `caller` or friends of `caller`."""
    if not profile_ids:
        return {}
    friend_ids = select(Friendship.friend_id).where(Friendship.profile_id == caller.anonymous_id)
    rows = session.execute(
        select(Profile.anonymous_id, Profile.display_name).where(
            Profile.anonymous_id.in_(profile_ids),
            or_(Profile.anonymous_id == caller.anonymous_id, Profile.anonymous_id.in_(friend_ids)),
        )
    )
    return dict(rows.all())


def list_friends(session: Session, caller: Profile) -> list[FriendResponse]:
    rows = session.execute(
        select(Friendship.friend_id, Profile.display_name, Friendship.added_at)
        .join(Profile, Profile.anonymous_id == Friendship.friend_id)
        .where(Friendship.profile_id == caller.anonymous_id)
        .order_by(Friendship.added_at, Friendship.friend_id)
    )
    return [FriendResponse.model_validate(row) for row in rows]


def lock_code_owner(session: Session, caller: Profile, invite_code: str) -> Profile | None:
    """Lock `caller` and the owner of `invite_code`. An owner who blocked `caller` is None."""
    code = parse_invite_code(invite_code)
    owner = session.scalar(select(Profile).where(Profile.invite_code == code)) if code else None
    if owner is None:
        return None
    if owner.anonymous_id not in lock_profiles(session, caller, owner.anonymous_id):
        return None
    if session.get(Block, (caller.anonymous_id, owner.anonymous_id)):
        raise DomainError(ErrorCode.BLOCKED_BY_YOU)
    return None if session.get(Block, (owner.anonymous_id, caller.anonymous_id)) else owner


def is_friend_list_full(session: Session, profile_id: UUID) -> bool:
    query = select(func.count()).where(Friendship.profile_id == profile_id)
    return session.scalars(query).one() >= MAX_FRIEND_COUNT


def create_friendship(session: Session, caller_id: UUID, friend_id: UUID) -> Friendship:
    if is_friend_list_full(session, caller_id):
        raise DomainError(ErrorCode.FRIEND_LIMIT_REACHED)
    if is_friend_list_full(session, friend_id):
        raise DomainError(ErrorCode.OTHER_FRIEND_LIMIT_REACHED)
    now = get_current_time()
    friendship = Friendship(profile_id=caller_id, friend_id=friend_id, added_at=now)
    session.add(friendship)
    session.add(Friendship(profile_id=friend_id, friend_id=caller_id, added_at=now))
    return friendship


def add_friend(
    session: Session, caller: Profile, invite_code: str, wrong_code_limit: RateLimit
) -> FriendResponse:
    # A correct code is refused too, or the limit would not stop guessing.
    wrong_code_limit.require_capacity(session)
    friend = lock_code_owner(session, caller, invite_code)
    if friend is None:
        wrong_code_limit.record_event(session)
        raise DomainError(ErrorCode.INVITE_CODE_NOT_FOUND, should_commit=True)
    if friend.anonymous_id == caller.anonymous_id:
        raise DomainError(ErrorCode.OWN_INVITE_CODE)

    key = (caller.anonymous_id, friend.anonymous_id)
    friendship = session.get(Friendship, key) or create_friendship(session, *key)
    return FriendResponse(
        friend_id=friend.anonymous_id,
        display_name=friend.display_name,
        added_at=friendship.added_at,
    )


def delete_friendship(session: Session, caller_id: UUID, friend_id: UUID) -> None:
    pair = [caller_id, friend_id]
    session.execute(
        delete(Friendship).where(Friendship.profile_id.in_(pair), Friendship.friend_id.in_(pair))
    )


def remove_friend(session: Session, caller: Profile, friend_id: UUID) -> None:
    lock_profiles(session, caller, friend_id)
    delete_friendship(session, caller.anonymous_id, friend_id)


def block_profile(session: Session, caller: Profile, blocked_id: UUID) -> None:
    """Block `blocked_id`, who need not be a friend any longer, and remove their notes."""
    caller_id = caller.anonymous_id
    if blocked_id == caller_id or blocked_id not in lock_profiles(session, caller, blocked_id):
        return
    delete_friendship(session, caller_id, blocked_id)
    session.execute(delete(Note).where(Note.from_id == blocked_id, Note.to_id == caller_id))
    session.merge(Block(blocker_id=caller_id, blocked_id=blocked_id))
