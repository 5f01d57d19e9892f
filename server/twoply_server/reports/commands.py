from typing import Annotated
from uuid import UUID

import typer

from twoply_server.command_database import open_command_engine
from twoply_server.database import begin_transaction
from twoply_server.reports import service
from twoply_server.reports.models import Report

commands = typer.Typer(no_args_is_help=True, help="Moderate reported wall notes.")


@commands.command("list")
def list_reports(limit: Annotated[int, typer.Option(min=1, max=10_000)] = 100) -> None:
    """Print the unresolved reports, oldest first, with tab-separated columns."""
    with open_command_engine() as engine, begin_transaction(engine) as session:
        reports = service.list_reports(session, limit)
    if not reports:
        typer.echo("There are no unresolved reports.")
        return
    typer.echo("note_id\treported_at\tauthor_id\ttext")
    for report in reports:
        reported_at = report.reported_at.isoformat(timespec="seconds")
        typer.echo(f"{report.note_id}\t{reported_at}\t{report.author_id}\t{report.text}")


@commands.command("resolve")
def resolve_report(note_id: UUID, resolution: service.Resolution) -> None:
    """Apply RESOLUTION to the report of NOTE_ID, and delete the report."""
    with open_command_engine() as engine, begin_transaction(engine) as session:
        report = session.get(Report, note_id)
        if report is None:
            raise typer.BadParameter(f"{note_id} has no unresolved report.", param_hint="NOTE_ID")
        service.resolve_report(session, report, resolution)
    typer.echo(f"Resolved {note_id}: {resolution}.")
