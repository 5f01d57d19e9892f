from datetime import datetime

from sqlalchemy import LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base


class RateLimitCounter(Base):
    """The events of one subject in one window. All workers share it through the database."""

    __tablename__ = "rate_limit_counters"

    # An HMAC, so that no network address is stored.
    subject_hash: Mapped[bytes] = mapped_column(LargeBinary(32), primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
