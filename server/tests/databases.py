import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, NullPool, create_engine, make_url

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL", "")
BACKENDS = ["sqlite", "postgresql"] if POSTGRESQL_URL else ["sqlite"]


@contextmanager
def create_postgresql_database(template: str = "template0") -> Iterator[URL]:
    """Yield the URL of a temporary copy of `template` on the server at TEST_DATABASE_URL."""
    name = f"twoply_test_{secrets.token_hex(8)}"
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template}")
        try:
            yield make_url(POSTGRESQL_URL).set(database=name)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
