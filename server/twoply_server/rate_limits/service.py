import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import case, delete
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.database import build_insert
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.rate_limits.models import RateLimitCounter

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    """Allows `subject` at most `max_events` in the hour that follows its first event."""

    error_code: ErrorCode
    subject: str
    max_events: int
    hash_key: str

    def require_capacity(self, session: Session) -> None:
        """Refuse the request if the limit has been reached. Counts no event."""
        counter = session.get(RateLimitCounter, self._hash_subject())
        if (
            counter is not None
            and counter.expires_at > get_current_time()
            and counter.event_count >= self.max_events
        ):
            raise self._build_error(counter.expires_at)

    def record_event(self, session: Session) -> None:
        """Count an event atomically, and refuse the request if that exceeds the limit."""
        now = get_current_time()
        is_expired = RateLimitCounter.expires_at <= now
        insert = build_insert(session, RateLimitCounter).values(
            subject_hash=self._hash_subject(), event_count=1, expires_at=now + WINDOW
        )
        event_count, expires_at = session.execute(
            insert.on_conflict_do_update(
                index_elements=[RateLimitCounter.subject_hash],
                set_={
                    "event_count": case((is_expired, 1), else_=RateLimitCounter.event_count + 1),
                    "expires_at": case(
                        (is_expired, insert.excluded.expires_at), else_=RateLimitCounter.expires_at
                    ),
                },
            ).returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
        ).one()
        if event_count > self.max_events:
            raise self._build_error(expires_at)

    def _hash_subject(self) -> bytes:
        message = f"{self.error_code}:{self.subject}"
        return hmac.digest(self.hash_key.encode(), message.encode(), "sha256")

    def _build_error(self, expires_at: datetime) -> DomainError:
        delay_seconds = math.ceil((expires_at - get_current_time()).total_seconds())
        return DomainError(self.error_code, headers={"Retry-After": str(max(delay_seconds, 1))})


def get_client_network(host: str) -> str:
    """Return the IPv4 address of `host`, or its IPv6 /64, all of which one client controls."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)


def delete_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
