import pytest
from typer.testing import CliRunner

from twoply_server.cli import cli
from twoply_server.errors import ERROR_DEFINITIONS, ErrorCode
from twoply_server.settings import SERVER_DIRECTORY


def test_committed_document_is_current():
    expected = CliRunner().invoke(cli, ["openapi"]).output
    is_current = (SERVER_DIRECTORY / "openapi.json").read_text() == expected

    assert is_current, 'Run "npm run generate:api".'


@pytest.mark.parametrize("code", ErrorCode)
def test_manual_lists_the_error_code_with_its_status(code):
    manual = (SERVER_DIRECTORY.parent / "docs/server.md").read_text()

    assert f"|`{code}`|{ERROR_DEFINITIONS[code].status_code}|" in manual.replace(" ", "")
