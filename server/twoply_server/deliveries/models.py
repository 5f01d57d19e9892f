from datetime import date
from uuid import UUID

from sqlalchemy import LargeBinary, String
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.profiles.models import create_profile_key


class Receipt(Base):
    """Proof that a gift or note was accepted.

    A phone can retry after any time offline, so a receipt lasts as long as the sender's
    profile. It holds only a hash of the recipient and the content.
    """

    __tablename__ = "receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sender_id: Mapped[UUID] = mapped_column(create_profile_key(), index=True)
    body_hash: Mapped[bytes] = mapped_column(LargeBinary(32))


class DailyUsage(Base):
    """The rolls or notes that a user has sent on one local date."""

    __tablename__ = "daily_usages"

    sender_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True)
    kind: Mapped[str] = mapped_column(String(8), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True, index=True)
    quantity: Mapped[int]
