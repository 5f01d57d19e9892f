from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from twoply_server.database import begin_transaction, create_database_engine
from twoply_server.settings import DatabaseSettings


@contextmanager
def open_command_session() -> Iterator[Session]:
    """Yield one transaction on the database at DATABASE_URL, for an operator command."""
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        with begin_transaction(engine) as session:
            yield session
    finally:
        engine.dispose()
