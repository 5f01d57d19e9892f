import time
from collections.abc import Callable, Iterator, Sequence
from typing import NamedTuple, TypeVar

from sqlalchemy import Engine

from twoply_server.database import begin_transaction, get_read_only_engine
from twoply_server.toilets.geometry import get_latitude_band
from twoply_server.toilets.osm.batch import ImportBatch
from twoply_server.toilets.starter_list import refresh_starter_list
from twoply_server.toilets.storage import delete_places, get_imported_ids, upsert_places

CHUNK_SIZE = 5_000
# SQLite has no queue for its write lock: a waiting connection retries every 100 ms at most.
SQLITE_CHUNK_DELAY_SECONDS = 0.15

Item = TypeVar("Item")


class ImportResult(NamedTuple):
    added_count: int
    existing_count: int
    removed_count: int
    starter_count: int


def iterate_chunks(engine: Engine, items: Sequence[Item]) -> Iterator[Sequence[Item]]:
    """Yield `items` in chunks, with a delay between them in which the server can write."""
    for start in range(0, len(items), CHUNK_SIZE):
        if start and engine.dialect.name == "sqlite":
            time.sleep(SQLITE_CHUNK_DELAY_SECONDS)
        yield items[start : start + CHUNK_SIZE]


def import_batch(
    engine: Engine, batch: ImportBatch, *, replace: bool, on_progress: Callable[[int], object]
) -> ImportResult:
    """Store `batch` in short transactions. `replace` also removes toilets that are not in it.

    Removals come last, so an interrupted import loses no toilet. Repeating it completes it.
    """
    with begin_transaction(get_read_only_engine(engine)) as session:
        stored_ids = get_imported_ids(session)
    removed_ids = stored_ids - batch.places.keys() if replace else stored_ids & batch.closed_ids
    # Index order keeps neighbouring toilets on the same pages, so a search reads few of them.
    ordered_places = sorted(
        batch.places.values(),
        key=lambda place: (get_latitude_band(place.position.latitude), place.position.longitude),
    )
    for places in iterate_chunks(engine, ordered_places):
        with begin_transaction(engine) as session:
            upsert_places(session, places)
        on_progress(len(places))
    for place_ids in iterate_chunks(engine, sorted(removed_ids)):
        with begin_transaction(engine) as session:
            delete_places(session, place_ids)
    with begin_transaction(engine) as session:
        starter_count = refresh_starter_list(session)
    existing_count = len(stored_ids & batch.places.keys())
    return ImportResult(
        added_count=len(batch.places) - existing_count,
        existing_count=existing_count,
        removed_count=len(removed_ids),
        starter_count=starter_count,
    )
