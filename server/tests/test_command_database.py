import pytest
from typer.testing import CliRunner

from twoply_server.cli import cli


@pytest.mark.parametrize("arguments", [["reports", "list"], ["import-toilets", "extract.json"]])
@pytest.mark.parametrize(
    ("path", "expected_message"),
    [("empty.sqlite3", "alembic upgrade head"), ("missing/a.sqlite3", "unable to open database")],
)
def test_command_reports_an_unusable_database(tmp_path, arguments, path, expected_message):
    result = CliRunner().invoke(
        cli, arguments, env={"DATABASE_URL": f"sqlite:///{tmp_path / path}"}
    )

    assert result.exit_code == 1
    assert expected_message in result.stderr
