from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.deliveries.service import DailyCap, accept_delivery
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.friends.service import get_visible_names
from twoply_server.gifts.models import Gift
from twoply_server.gifts.schemas import GiftRequest, GiftResponse
from twoply_server.profiles.models import Profile

GIFT_CAP = DailyCap(kind="rolls", max_quantity=100, error_code=ErrorCode.GIFT_CAP_REACHED)
MAX_LISTED_GIFTS = 100


def send_gift(session: Session, caller: Profile, body: GiftRequest) -> None:
    if not accept_delivery(session, caller, body, GIFT_CAP, body.amount):
        return
    # The gift of a deleted sender has no receipt.
    if session.get(Gift, body.id):
        raise DomainError(ErrorCode.ID_CONFLICT)
    session.add(
        Gift(
            id=body.id,
            from_id=caller.anonymous_id,
            to_id=body.to_id,
            amount=body.amount,
            sent_at=get_current_time(),
        )
    )


def list_gifts(session: Session, caller: Profile) -> list[GiftResponse]:
    gifts = session.scalars(
        select(Gift)
        .where(Gift.to_id == caller.anonymous_id)
        .order_by(Gift.sent_at, Gift.id)
        .limit(MAX_LISTED_GIFTS)
    ).all()
    names = get_visible_names(session, caller, {gift.from_id for gift in gifts if gift.from_id})
    return [
        GiftResponse(
            id=gift.id,
            from_id=gift.from_id if gift.from_id in names else None,
            from_display_name=names.get(gift.from_id) if gift.from_id else None,
            amount=gift.amount,
            sent_at=gift.sent_at,
        )
        for gift in gifts
    ]


def claim_gift(session: Session, caller: Profile, gift_id: UUID) -> None:
    session.execute(delete(Gift).where(Gift.id == gift_id, Gift.to_id == caller.anonymous_id))
