from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from twoply_server.auth.dependencies import Caller
from twoply_server.database import DatabaseSession
from twoply_server.deliveries.schemas import DeliveryResponse
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.gifts import service
from twoply_server.gifts.schemas import GiftRequest, GiftResponse

router = APIRouter(
    prefix="/gifts", tags=["gifts"], responses=describe_errors(ErrorCode.INVALID_TOKEN)
)

GiftId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_gifts(caller: Caller, session: DatabaseSession) -> list[GiftResponse]:
    """List the caller's 100 oldest unclaimed gifts. Claiming them reveals the rest."""
    return service.list_gifts(session, caller)


@router.post(
    "",
    responses=describe_errors(
        ErrorCode.INVALID_REQUEST,
        ErrorCode.INVALID_LOCAL_DATE,
        ErrorCode.NOT_FRIENDS,
        ErrorCode.GIFT_CAP_REACHED,
        ErrorCode.ID_CONFLICT,
    ),
)
def send_gift(body: GiftRequest, caller: Caller, session: DatabaseSession) -> DeliveryResponse:
    """Send rolls to a friend. A retry of an accepted gift succeeds and sends nothing."""
    service.send_gift(session, caller, body)
    return DeliveryResponse(id=body.id)


@router.post("/{id}/claim", status_code=status.HTTP_204_NO_CONTENT)
def claim_gift(gift_id: GiftId, caller: Caller, session: DatabaseSession) -> None:
    """Delete a gift that the caller has credited. Succeeds if the caller has no such gift."""
    service.claim_gift(session, caller, gift_id)
