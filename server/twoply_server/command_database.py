from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from twoply_server.database import create_database_engine
from twoply_server.models import MissingTablesError, require_tables
from twoply_server.settings import DatabaseSettings


@contextmanager
def open_command_engine() -> Iterator[Engine]:
    """Yield an engine for DATABASE_URL. A database failure prints its cause and exits with 1."""
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        require_tables(engine)
        yield engine
    except (MissingTablesError, OperationalError) as error:
        typer.echo(f"Error: {error.__cause__ or error}", err=True)
        raise typer.Exit(1) from error
    finally:
        engine.dispose()
