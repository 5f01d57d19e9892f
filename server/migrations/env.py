import sqlite3

from alembic import context
from sqlalchemy import event

from twoply_server.database import create_database_engine
from twoply_server.models import metadata
from twoply_server.settings import DatabaseSettings


def disable_foreign_keys(connection: sqlite3.Connection, _record: object) -> None:
    """Keep the DROP TABLE of a batch migration from cascading to other tables."""
    connection.execute("PRAGMA foreign_keys = OFF")


def run_migrations() -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    if engine.dialect.name == "sqlite":
        event.listen(engine, "connect", disable_foreign_keys)
    with engine.connect() as connection:
        # Batch mode recreates a table where SQLite cannot alter it in place.
        context.configure(connection, target_metadata=metadata, render_as_batch=True)
        with context.begin_transaction():
            context.run_migrations()
    engine.dispose()


run_migrations()
