from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from twoply_server.database import Base


def test_migrated_schema_matches_the_models(client):
    with client.app.state.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
