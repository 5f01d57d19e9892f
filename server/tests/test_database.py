import pytest
from sqlalchemy import text

from twoply_server.database import DatabaseSession, create_database_engine
from twoply_server.errors import DomainError, ErrorCode


def execute_sql(engine, sql):
    with engine.begin() as connection:
        result = connection.execute(text(sql))
        return result.scalar() if result.returns_rows else None


@pytest.mark.parametrize(
    ("pragma", "expected"), [("journal_mode", "wal"), ("foreign_keys", 1), ("secure_delete", 1)]
)
def test_sqlite_connection_sets_pragma(tmp_path, pragma, expected):
    engine = create_database_engine(f"sqlite:///{tmp_path / 'test.sqlite3'}")

    assert execute_sql(engine, f"PRAGMA {pragma}") == expected


@pytest.mark.parametrize(
    ("error", "expected_row_count"),
    [
        (None, 1),
        (DomainError(ErrorCode.ID_CONFLICT), 0),
        (DomainError(ErrorCode.ID_CONFLICT, should_commit=True), 1),
    ],
)
def test_request_commits_or_rolls_back(app, client, engine, error, expected_row_count):
    execute_sql(engine, "CREATE TABLE samples (value INTEGER)")

    @app.post("/samples")
    def create_sample(session: DatabaseSession) -> None:
        session.execute(text("INSERT INTO samples VALUES (1)"))
        if error:
            raise error

    client.post("/samples")

    assert execute_sql(engine, "SELECT count(*) FROM samples") == expected_row_count
