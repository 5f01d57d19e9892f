"""Operator commands. Run `python -m twoply_server --help`."""

import typer

from twoply_server.openapi import print_openapi
from twoply_server.reports.commands import commands as report_commands
from twoply_server.toilets.commands import import_toilets

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(report_commands, name="reports")
cli.command("import-toilets")(import_toilets)
cli.command("openapi")(print_openapi)


@cli.callback()
def describe_commands() -> None:
    """Operate the Twoply server. Commands use the database at DATABASE_URL."""
