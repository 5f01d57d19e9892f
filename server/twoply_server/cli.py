"""Operator commands. Run `python -m twoply_server --help`."""

import typer

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_commands() -> None:
    """Operate the Twoply server. Commands use the database at DATABASE_URL."""
