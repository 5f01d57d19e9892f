"""Imports every model, so that `metadata` describes the whole schema."""

from sqlalchemy import Engine, inspect

import twoply_server.deliveries.models
import twoply_server.friends.models
import twoply_server.gifts.models
import twoply_server.notes.models
import twoply_server.presence.models
import twoply_server.profiles.models
import twoply_server.rate_limits.models
import twoply_server.reports.models
import twoply_server.toilets.models  # noqa: F401
from twoply_server.database import Base, get_read_only_engine

metadata = Base.metadata


class MissingTablesError(Exception):
    def __init__(self) -> None:
        super().__init__(
            "The database at DATABASE_URL is not migrated. Run `alembic upgrade head`."
        )


def require_tables(engine: Engine) -> None:
    inspector = inspect(get_read_only_engine(engine))
    if not metadata.tables.keys() <= set(inspector.get_table_names()):
        raise MissingTablesError
