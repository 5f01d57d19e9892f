from collections.abc import Callable
from typing import NamedTuple

from sqlalchemy import Engine

from twoply_server.database import begin_transaction
from twoply_server.toilets.osm.batch import ImportBatch
from twoply_server.toilets.starter_list import refresh_starter_list
from twoply_server.toilets.storage import delete_places, get_imported_ids, upsert_places


class ImportResult(NamedTuple):
    added_count: int
    existing_count: int
    removed_count: int
    starter_count: int


def import_batch(
    engine: Engine, batch: ImportBatch, *, replace: bool, on_progress: Callable[[int], object]
) -> ImportResult:
    """Store `batch` in one transaction. `replace` also removes toilets that are not in it."""
    with begin_transaction(engine) as session:
        stored_ids = get_imported_ids(session)
        removed_ids = stored_ids - batch.places.keys() if replace else stored_ids & batch.closed_ids
        delete_places(session, removed_ids)
        upsert_places(session, batch.places.values(), on_progress)
        starter_count = refresh_starter_list(session)
    existing_count = len(stored_ids & batch.places.keys())
    return ImportResult(
        added_count=len(batch.places) - existing_count,
        existing_count=existing_count,
        removed_count=len(removed_ids),
        starter_count=starter_count,
    )
