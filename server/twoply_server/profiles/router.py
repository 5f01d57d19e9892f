from fastapi import APIRouter, status

from twoply_server.auth.dependencies import Caller
from twoply_server.database import DatabaseSession
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.profiles import service
from twoply_server.profiles.schemas import ProfileRequest, ProfileResponse

router = APIRouter(
    prefix="/profile", tags=["profile"], responses=describe_errors(ErrorCode.INVALID_TOKEN)
)


@router.get("")
async def get_profile(caller: Caller) -> ProfileResponse:
    return ProfileResponse.model_validate(caller)


@router.patch("", responses=describe_errors(ErrorCode.INVALID_REQUEST, ErrorCode.INVALID_TEXT))
def update_profile(
    body: ProfileRequest, caller: Caller, session: DatabaseSession
) -> ProfileResponse:
    service.rename_profile(session, caller, body.display_name)
    return ProfileResponse.model_validate(caller)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def delete_profile(caller: Caller, session: DatabaseSession) -> None:
    """Delete the caller's data and invalidate their tokens. Gifts that they sent still arrive."""
    service.delete_profile(session, caller.anonymous_id)
