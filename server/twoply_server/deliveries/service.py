import hashlib
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.database import build_insert
from twoply_server.deliveries.models import DailyUsage, Receipt
from twoply_server.deliveries.schemas import DeliveryRequest
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.friends.service import require_friendship
from twoply_server.profiles.models import Profile
from twoply_server.profiles.service import lock_profiles

MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


@dataclass(frozen=True)
class DailyCap:
    kind: str
    max_quantity: int
    error_code: ErrorCode


def hash_body(body: DeliveryRequest) -> bytes:
    """Hash the fields that a retry repeats. Stored receipts depend on this serialization."""
    return hashlib.sha256(body.model_dump_json(exclude={"local_date"}).encode()).digest()


def insert_receipt(session: Session, sender: Profile, body: DeliveryRequest) -> bool:
    """Record `body.id`. Return false for a retry, and refuse any other reuse of the id."""
    body_hash = hash_body(body)
    inserted_id = session.scalar(
        build_insert(session, Receipt)
        .values(id=body.id, sender_id=sender.anonymous_id, body_hash=body_hash)
        .on_conflict_do_nothing()
        .returning(Receipt.id)
    )
    if inserted_id is not None:
        return True
    receipt = session.get(Receipt, body.id)
    if receipt and receipt.sender_id == sender.anonymous_id and receipt.body_hash == body_hash:
        return False
    raise DomainError(ErrorCode.ID_CONFLICT)


def require_current_date(local_date: date) -> None:
    now = get_current_time()
    if not (now + MIN_UTC_OFFSET).date() <= local_date <= (now + MAX_UTC_OFFSET).date():
        raise DomainError(ErrorCode.INVALID_LOCAL_DATE)


def consume_daily_cap(
    session: Session, sender: Profile, local_date: date, cap: DailyCap, quantity: int
) -> None:
    total_quantity = session.scalars(
        build_insert(session, DailyUsage)
        .values(
            sender_id=sender.anonymous_id, kind=cap.kind, local_date=local_date, quantity=quantity
        )
        .on_conflict_do_update(
            index_elements=[DailyUsage.sender_id, DailyUsage.kind, DailyUsage.local_date],
            set_={"quantity": DailyUsage.quantity + quantity},
        )
        .returning(DailyUsage.quantity)
    ).one()
    if total_quantity > cap.max_quantity:
        raise DomainError(cap.error_code)


def accept_delivery(
    session: Session, sender: Profile, body: DeliveryRequest, cap: DailyCap, quantity: int
) -> bool:
    """Apply the shared rules. Return true if the gift or note is new, and false for a retry.

    A retry is detected first, so nothing that happened since the original can refuse it.
    """
    lock_profiles(session, sender, body.to_id)
    if not insert_receipt(session, sender, body):
        return False
    require_current_date(body.local_date)
    require_friendship(session, sender, body.to_id)
    consume_daily_cap(session, sender, body.local_date, cap, quantity)
    return True


def delete_expired_usages(session: Session) -> None:
    # The extra hour allows for a request in progress, and for a host whose clock is behind.
    earliest_date = (get_current_time() + MIN_UTC_OFFSET - timedelta(hours=1)).date()
    session.execute(delete(DailyUsage).where(DailyUsage.local_date < earliest_date))
