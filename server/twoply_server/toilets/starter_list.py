"""The bundled list of stations, airports and parks. It marks the venue, not the toilet."""

import csv
from pathlib import Path

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from twoply_server.database import begin_transaction, get_read_only_engine
from twoply_server.toilets.geometry import Position
from twoply_server.toilets.models import Toilet
from twoply_server.toilets.place import Place
from twoply_server.toilets.search import find_nearest_toilets
from twoply_server.toilets.storage import delete_places, upsert_places

STARTER_LIST_PATH = Path(__file__).with_suffix(".csv")
COVERAGE_RADIUS_METRES = 300


def read_starter_list() -> list[Place]:
    with STARTER_LIST_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Place(
                id=f"starter/{row['slug']}",
                position=Position(float(row["latitude"]), float(row["longitude"])),
                name=row["name"],
                approximate=True,
            )
            for row in csv.DictReader(file)
        ]


def refresh_starter_list(session: Session) -> int:
    """Store only the starter places with no imported toilet nearby, and return their count."""
    places = read_starter_list()
    delete_places(session, (place.id for place in places))
    uncovered_places = [
        place
        for place in places
        if not find_nearest_toilets(session, place.position, COVERAGE_RADIUS_METRES, limit=1)
    ]
    upsert_places(session, uncovered_places)
    return len(uncovered_places)


def load_starter_list(engine: Engine) -> None:
    """Fill an empty table. Safe when several workers start at once."""
    with begin_transaction(get_read_only_engine(engine)) as session:
        is_empty = session.scalar(select(Toilet.id).limit(1)) is None
    if is_empty:
        with begin_transaction(engine) as session:
            upsert_places(session, read_starter_list())
