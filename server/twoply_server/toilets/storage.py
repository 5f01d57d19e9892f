from collections.abc import Callable, Iterable, Iterator, Sequence
from typing import Any, TypeVar

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from twoply_server.database import build_insert
from twoply_server.toilets.geometry import get_latitude_band, to_unit_vector
from twoply_server.toilets.models import Toilet
from twoply_server.toilets.place import Place

CHUNK_SIZE = 5_000

Item = TypeVar("Item")


def split_into_chunks(items: Sequence[Item]) -> Iterator[Sequence[Item]]:
    return (items[start : start + CHUNK_SIZE] for start in range(0, len(items), CHUNK_SIZE))


def to_row(place: Place) -> dict[str, Any]:
    x, y, z = to_unit_vector(place.position)
    return {
        "id": place.id,
        "latitude": place.position.latitude,
        "longitude": place.position.longitude,
        "latitude_band": get_latitude_band(place.position.latitude),
        "x": x,
        "y": y,
        "z": z,
        "name": place.name,
        "accessible": place.accessible,
        "fee": place.fee,
        "opening_hours": place.opening_hours,
        "approximate": place.approximate,
    }


def upsert_places(
    session: Session, places: Iterable[Place], on_progress: Callable[[int], object] | None = None
) -> None:
    """Insert or overwrite `places` by id. `on_progress` receives the size of each chunk."""
    insert = build_insert(session, Toilet)
    statement = insert.on_conflict_do_update(
        index_elements=["id"],
        set_={column.name: column for column in insert.excluded if column.name != "id"},
    )
    # Index order keeps neighbouring toilets on the same pages, so a search reads few of them.
    ordered_places = sorted(
        places,
        key=lambda place: (get_latitude_band(place.position.latitude), place.position.longitude),
    )
    for chunk in split_into_chunks(ordered_places):
        session.connection().execute(statement, [to_row(place) for place in chunk])
        if on_progress:
            on_progress(len(chunk))


def delete_places(session: Session, place_ids: Iterable[str]) -> None:
    for chunk in split_into_chunks(sorted(place_ids)):
        session.execute(delete(Toilet).where(Toilet.id.in_(chunk)))


def get_imported_ids(session: Session) -> set[str]:
    return set(session.scalars(select(Toilet.id).where(~Toilet.approximate)))
