from fastapi import APIRouter, Request, status

from twoply_server.auth.dependencies import Caller
from twoply_server.database import DatabaseSession
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.presence import service
from twoply_server.presence.count_cache import PresenceCountCache
from twoply_server.presence.schemas import PresenceCountResponse, PresenceRequest

router = APIRouter(prefix="/presence", tags=["presence"])


@router.get("/count")
async def get_presence_count(request: Request) -> PresenceCountResponse:
    """Count the users who are sitting. By default the count is at most one second old."""
    cache: PresenceCountCache = request.app.state.presence_count_cache
    return PresenceCountResponse(sitting_count=await cache.get_count())


@router.post(
    "", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(ErrorCode.INVALID_TOKEN)
)
def update_presence(body: PresenceRequest, caller: Caller, session: DatabaseSession) -> None:
    """Add the caller to the count for 30 minutes, or remove them from it."""
    if body.state == "sitting":
        service.save_presence(session, caller)
    else:
        service.delete_presence(session, caller)
