from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from twoply_server.auth.dependencies import Caller
from twoply_server.database import DatabaseSession
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.friends import service
from twoply_server.friends.schemas import FriendRequest, FriendResponse
from twoply_server.rate_limits.dependencies import WrongCodeLimit

router = APIRouter(
    prefix="/friends", tags=["friends"], responses=describe_errors(ErrorCode.INVALID_TOKEN)
)

FriendId = Annotated[UUID, Path(alias="friendId")]


@router.get("")
def list_friends(caller: Caller, session: DatabaseSession) -> list[FriendResponse]:
    """List all of the caller's friends, in the order in which they were added."""
    return service.list_friends(session, caller)


@router.post(
    "",
    responses=describe_errors(
        ErrorCode.INVITE_CODE_NOT_FOUND,
        ErrorCode.OWN_INVITE_CODE,
        ErrorCode.BLOCKED_BY_YOU,
        ErrorCode.FRIEND_LIMIT_REACHED,
        ErrorCode.OTHER_FRIEND_LIMIT_REACHED,
        ErrorCode.TOO_MANY_WRONG_CODES,
    ),
)
def add_friend(
    body: FriendRequest, caller: Caller, session: DatabaseSession, limit: WrongCodeLimit
) -> FriendResponse:
    """Make the caller and the code's owner friends. Adding an existing friend succeeds."""
    return service.add_friend(session, caller, body.invite_code, limit)


@router.delete("/{friendId}", status_code=status.HTTP_204_NO_CONTENT)
def remove_friend(friend_id: FriendId, caller: Caller, session: DatabaseSession) -> None:
    """End the friendship for both users. Succeeds if there is none."""
    service.remove_friend(session, caller, friend_id)


@router.post("/{friendId}/block", status_code=status.HTTP_204_NO_CONTENT)
def block_friend(friend_id: FriendId, caller: Caller, session: DatabaseSession) -> None:
    """Remove the friend and their notes on the caller's wall, and prevent a re-add."""
    service.block_profile(session, caller, friend_id)
