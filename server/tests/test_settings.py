import pytest
from pydantic import ValidationError

from twoply_server.settings import DatabaseSettings, Settings


@pytest.mark.parametrize("values", [{}, {"signing_key": "ab" * 31}, {"signing_key": "change" * 12}])
def test_missing_short_or_placeholder_signing_key_is_refused(values, monkeypatch):
    monkeypatch.delenv("SIGNING_KEY", raising=False)

    with pytest.raises(ValidationError, match="SIGNING_KEY must be") as error:
        Settings(_env_file=None, **values)

    assert "input_value" not in str(error.value)


def test_postgres_scheme_is_normalized():
    settings = DatabaseSettings(_env_file=None, database_url="postgres://localhost/twoply")

    assert settings.database_url == "postgresql://localhost/twoply"
