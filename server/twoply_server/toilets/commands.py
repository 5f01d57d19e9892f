from pathlib import Path
from typing import Annotated

import typer
from tqdm import tqdm

from twoply_server.command_database import open_command_engine
from twoply_server.toilets.importer import ImportResult, import_batch
from twoply_server.toilets.osm.batch import ImportBatch
from twoply_server.toilets.osm.extract import ExtractError


def read_batch(paths: list[Path], *, requires_complete_extracts: bool) -> ImportBatch:
    batch = ImportBatch()
    for number, path in enumerate(paths, start=1):
        extract = batch.add_extract(path)
        typer.echo(f"[{number}/{len(paths)}] {path}: {len(extract.elements):,} records", err=True)
        if extract.overpass_error:
            reason = f"is incomplete, because Overpass reported: {extract.overpass_error}"
            if requires_complete_extracts:
                raise ExtractError(path, f"{reason}\n--replace needs complete extracts.")
            typer.echo(f"Warning: {path}: {reason}", err=True)
    return batch


def print_summary(batch: ImportBatch, result: ImportResult) -> None:
    counts = {
        "Records read": batch.record_count,
        "Added": result.added_count,
        "Already stored, refreshed": result.existing_count,
        "Skipped, superseded by a later record": batch.superseded_count,
        **{f"Skipped, {reason}": count for reason, count in batch.skip_counts.most_common()},
        "Removed from the database": result.removed_count,
        "Starter places still in use": result.starter_count,
    }
    for label, count in counts.items():
        typer.echo(f"{label}: {count:,}")


def import_toilets(
    paths: Annotated[
        list[Path], typer.Argument(help="GeoJSON or Overpass JSON files, plain or gzipped.")
    ],
    replace: Annotated[
        bool, typer.Option("--replace", help="Also remove toilets that are in none of the files.")
    ] = False,
) -> None:
    """Import public toilets from OpenStreetMap extracts. A bad file changes nothing."""
    with open_command_engine() as engine:
        try:
            batch = read_batch(paths, requires_complete_extracts=replace)
        except ExtractError as error:
            typer.echo(f"Error: {error}\nNothing was imported.", err=True)
            raise typer.Exit(1) from error
        with tqdm(total=len(batch.places), desc="Writing", unit=" toilets") as progress_bar:
            result = import_batch(engine, batch, replace=replace, on_progress=progress_bar.update)
    print_summary(batch, result)
