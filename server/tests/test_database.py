import pytest
from fastapi import HTTPException
from sqlalchemy import text

from twoply_server.database import DatabaseSession


def execute_sql(client, sql):
    with client.app.state.engine.begin() as connection:
        result = connection.execute(text(sql))
        return result.scalar() if result.returns_rows else None


@pytest.mark.parametrize(("pragma", "expected"), [("journal_mode", "wal"), ("foreign_keys", 1)])
def test_sqlite_connection_sets_pragma(client, pragma, expected):
    assert execute_sql(client, f"PRAGMA {pragma}") == expected


@pytest.mark.parametrize(("should_fail", "expected_row_count"), [(False, 1), (True, 0)])
def test_request_commits_only_on_success(app, client, should_fail, expected_row_count):
    execute_sql(client, "CREATE TABLE samples (value INTEGER)")

    @app.post("/samples")
    def create_sample(session: DatabaseSession) -> None:
        session.execute(text("INSERT INTO samples VALUES (1)"))
        if should_fail:
            raise HTTPException(status_code=409)

    client.post("/samples")

    assert execute_sql(client, "SELECT count(*) FROM samples") == expected_row_count
