from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from twoply_server.database import build_insert
from twoply_server.toilets.geometry import get_latitude_band, to_unit_vector
from twoply_server.toilets.models import Toilet
from twoply_server.toilets.place import Place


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


def upsert_places(session: Session, places: Sequence[Place]) -> None:
    """Insert or overwrite `places` by id."""
    if not places:
        return
    insert = build_insert(session, Toilet)
    statement = insert.on_conflict_do_update(
        index_elements=["id"],
        set_={column.name: column for column in insert.excluded if column.name != "id"},
    )
    session.connection().execute(statement, [to_row(place) for place in places])


def delete_places(session: Session, place_ids: Iterable[str]) -> None:
    session.execute(delete(Toilet).where(Toilet.id.in_(list(place_ids))))


def get_imported_ids(session: Session) -> set[str]:
    return set(session.scalars(select(Toilet.id).where(~Toilet.approximate)))
