import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from twoply_server.auth.router import router as auth_router
from twoply_server.body_limit import BodyLimitMiddleware
from twoply_server.cache_control import NoStoreMiddleware
from twoply_server.cleanup import schedule_cleanup
from twoply_server.database import Database, create_database_engine
from twoply_server.error_handlers import register_error_handlers
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.friends.router import router as friends_router
from twoply_server.gifts.router import router as gifts_router
from twoply_server.health.router import router as health_router
from twoply_server.models import require_tables
from twoply_server.notes.router import router as notes_router
from twoply_server.presence.count_cache import PresenceCountCache
from twoply_server.presence.router import router as presence_router
from twoply_server.profiles.router import router as profiles_router
from twoply_server.settings import Settings
from twoply_server.toilets.router import router as toilets_router
from twoply_server.toilets.starter_list import load_starter_list

# Routes are matched in order, so the most frequent come first.
ROUTERS = (
    health_router,
    presence_router,
    notes_router,
    gifts_router,
    friends_router,
    profiles_router,
    toilets_router,
    auth_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.engine = engine = create_database_engine(settings.database_url)
    require_tables(engine)
    load_starter_list(engine)
    app.state.database = database = Database(engine)
    app.state.presence_count_cache = PresenceCountCache(database, settings.presence_cache_seconds)
    async with schedule_cleanup(database):
        yield
    engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the application. `settings` defaults to the values in the environment."""
    settings = settings or Settings()
    # An access log would record positions, and the address and time of each presence call.
    logging.getLogger("uvicorn.access").disabled = True

    app = FastAPI(
        title="Twoply API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(ErrorCode.INVALID_REQUEST, ErrorCode.SERVICE_UNAVAILABLE),
        # Spans and logs would export the same data on a host that configures OpenTelemetry.
        telemetry={"tracing": False, "logs": False},
    )
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["Authorization"],
            expose_headers=["Retry-After"],
        )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
