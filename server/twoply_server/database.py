import sqlite3
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import UTC, datetime
from typing import Annotated, ClassVar

from anyio import Semaphore
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy import (
    Connection,
    DateTime,
    Dialect,
    Engine,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, Session

from twoply_server.errors import DomainError

# Per process. Their sum must stay below the 40 threads of AnyIO's pool: see Database.
MAX_READ_TRANSACTIONS = 4
MAX_WRITE_TRANSACTIONS = 6
SQLITE_BUSY_TIMEOUT_MS = 15_000


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime in UTC. SQLite alone would return a naive one."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    """Base class of all models. Alembic needs named constraints to alter SQLite tables."""

    type_annotation_map: ClassVar = {datetime: UtcDateTime}
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # Disables the driver's implicit BEGIN in favour of begin_sqlite_transaction.
    connection.isolation_level = None
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def begin_sqlite_transaction(connection: Connection) -> None:
    """Take the write lock first, because SQLite cannot wait for it after a read."""
    is_read_only = connection.get_execution_options().get("is_read_only", False)
    connection.exec_driver_sql("BEGIN" if is_read_only else "BEGIN IMMEDIATE")


def create_database_engine(database_url: str) -> Engine:
    is_sqlite = make_url(database_url).get_backend_name() == "sqlite"
    engine = create_engine(
        database_url,
        pool_size=MAX_READ_TRANSACTIONS + MAX_WRITE_TRANSACTIONS,
        pool_pre_ping=not is_sqlite,
        hide_parameters=True,
    )
    if is_sqlite:
        event.listen(engine, "connect", configure_sqlite_connection)
        event.listen(engine, "begin", begin_sqlite_transaction)
    return engine


def get_read_only_engine(engine: Engine) -> Engine:
    """Return a view of `engine` whose transactions do not take SQLite's write lock."""
    return engine.execution_options(is_read_only=True)


def is_postgresql(session: Session) -> bool:
    return session.get_bind().dialect.name == "postgresql"


def build_insert(session: Session, model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT for `model` that supports ON CONFLICT on the session's database."""
    return postgresql.insert(model) if is_postgresql(session) else sqlite.insert(model)


@contextmanager
def begin_transaction(engine: Engine) -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an error."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        try:
            yield session
        except DomainError as error:
            if error.should_commit:
                session.commit()
            raise


class Database:
    """Queues transactions on the event loop.

    A request uses several pool threads in turn. If requests waited for a lock or a connection
    inside those threads, they could occupy all of them and deadlock the lock's holder.
    """

    def __init__(self, engine: Engine) -> None:
        self._write_engine = engine
        self._read_engine = get_read_only_engine(engine)
        self._read_semaphore = Semaphore(MAX_READ_TRANSACTIONS)
        self._write_semaphore = Semaphore(
            1 if engine.dialect.name == "sqlite" else MAX_WRITE_TRANSACTIONS
        )

    @asynccontextmanager
    async def open_session(self, *, is_read_only: bool) -> AsyncIterator[Session]:
        engine = self._read_engine if is_read_only else self._write_engine
        semaphore = self._read_semaphore if is_read_only else self._write_semaphore
        async with semaphore, contextmanager_in_threadpool(begin_transaction(engine)) as session:
            yield session


async def open_request_session(request: Request) -> AsyncIterator[Session]:
    database: Database = request.app.state.database
    async with database.open_session(is_read_only=request.method == "GET") as session:
        yield session


# Function scope commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
