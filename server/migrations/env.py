from alembic import context

from twoply_server.database import Base, create_database_engine
from twoply_server.settings import DatabaseSettings


def run_migrations() -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    with engine.connect() as connection:
        # Batch mode recreates a table where SQLite cannot alter it in place.
        context.configure(connection, target_metadata=Base.metadata, render_as_batch=True)
        with context.begin_transaction():
            context.run_migrations()
    engine.dispose()


run_migrations()
