from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from twoply_server.database import Database, create_database_engine
from twoply_server.error_handlers import register_error_handlers
from twoply_server.health.router import router as health_router
from twoply_server.settings import Settings


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(app.state.settings.database_url)
    app.state.database = Database(app.state.engine)
    yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the application. `settings` defaults to the values in the environment."""
    settings = settings or Settings()
    app = FastAPI(title="Twoply API", version="1.0.0", lifespan=manage_engine)
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
    )
    register_error_handlers(app)
    app.include_router(health_router)
    return app
