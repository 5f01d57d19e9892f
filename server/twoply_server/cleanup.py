"""Deletes expired rows. Queries ignore them already, so this only limits their retention."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from twoply_server.database import Database
from twoply_server.deliveries.service import delete_expired_usages
from twoply_server.presence.service import delete_expired_presences
from twoply_server.rate_limits.service import delete_expired_counters

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 30


async def delete_expired_rows(database: Database) -> None:
    for delete_rows in (delete_expired_presences, delete_expired_usages, delete_expired_counters):
        async with database.open_session(is_read_only=False) as session:
            await run_in_threadpool(delete_rows, session)


async def run_cleanup_loop(database: Database, stop_event: asyncio.Event) -> None:
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), CLEANUP_INTERVAL_SECONDS)
        if stop_event.is_set():
            return
        try:
            await delete_expired_rows(database)
        except SQLAlchemyError:
            logger.exception("Cleanup failed. The next run is in %d s.", CLEANUP_INTERVAL_SECONDS)


@asynccontextmanager
async def schedule_cleanup(database: Database) -> AsyncIterator[None]:
    # Cancelling the task instead would close a session that a pool thread is still using.
    stop_event = asyncio.Event()
    task = asyncio.create_task(run_cleanup_loop(database, stop_event))
    try:
        yield
    finally:
        stop_event.set()
        await task
