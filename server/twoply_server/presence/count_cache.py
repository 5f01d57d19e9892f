import math
from time import monotonic

from anyio import Lock
from fastapi.concurrency import run_in_threadpool

from twoply_server.database import Database
from twoply_server.presence.service import count_presences


class PresenceCountCache:
    """Shares one count query among the requests of `max_age_seconds`."""

    def __init__(self, database: Database, max_age_seconds: float) -> None:
        self._database = database
        self._max_age_seconds = max_age_seconds
        self._lock = Lock()
        self._count = 0
        self._expires_at = -math.inf

    async def get_count(self) -> int:
        requested_at = monotonic()
        if requested_at >= self._expires_at:
            async with self._lock:
                # Another request can have refreshed the count while this one waited.
                if requested_at >= self._expires_at:
                    await self._refresh_count()
        return self._count

    async def _refresh_count(self) -> None:
        started_at = monotonic()
        async with self._database.open_session(is_read_only=True) as session:
            self._count = await run_in_threadpool(count_presences, session)
        self._expires_at = started_at + self._max_age_seconds
