import json
import secrets

import typer
from pydantic import SecretStr

from twoply_server.app import create_app
from twoply_server.settings import Settings


def print_openapi() -> None:
    """Print the OpenAPI document."""
    app = create_app(Settings(signing_key=SecretStr(secrets.token_hex(32))))
    typer.echo(json.dumps(app.openapi(), indent=2))
