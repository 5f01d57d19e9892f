from typing import Any

from sqlalchemy import Row, Select, bindparam, select
from sqlalchemy.orm import Session

from twoply_server.toilets.geometry import (
    Position,
    get_bounding_box,
    get_latitude_band,
    to_chord_length,
    to_unit_vector,
)
from twoply_server.toilets.models import Toilet

INITIAL_RADIUS_METRES = 2_000
RADIUS_GROWTH_FACTOR = 3

ToiletRow = Row[*tuple[Any, ...]]


def build_box_query() -> Select[*tuple[Any, ...]]:
    """Select the nearest rows of one longitude range. Sorting precedes the limit."""
    dx, dy, dz = Toilet.x - bindparam("x"), Toilet.y - bindparam("y"), Toilet.z - bindparam("z")
    squared_chord = (dx * dx + dy * dy + dz * dz).label("squared_chord")
    return (
        select(
            Toilet.id,
            Toilet.latitude.label("lat"),
            Toilet.longitude.label("lon"),
            Toilet.name,
            Toilet.accessible,
            Toilet.fee,
            Toilet.opening_hours,
            Toilet.approximate,
            squared_chord,
        )
        .where(
            Toilet.latitude_band.in_(bindparam("bands", expanding=True)),
            Toilet.longitude.between(bindparam("west"), bindparam("east")),
            squared_chord <= bindparam("max_squared_chord"),
        )
        .order_by(squared_chord, Toilet.id)
        .limit(bindparam("limit"))
    )


BOX_QUERY = build_box_query()


def query_circle(session: Session, center: Position, radius: float, limit: int) -> list[ToiletRow]:
    box = get_bounding_box(center, radius)
    x, y, z = to_unit_vector(center)
    parameters = {
        "x": x,
        "y": y,
        "z": z,
        "bands": list(range(get_latitude_band(box.south), get_latitude_band(box.north) + 1)),
        "max_squared_chord": to_chord_length(radius) ** 2,
        "limit": limit,
    }
    rows = [
        row
        for west, east in box.longitude_ranges
        for row in session.execute(BOX_QUERY, parameters | {"west": west, "east": east})
    ]
    return sorted(rows, key=lambda row: row.squared_chord)[:limit]


def find_nearest_toilets(
    session: Session, center: Position, radius: float, limit: int
) -> list[ToiletRow]:
    """Return the `limit` nearest toilets within `radius` metres of `center`, nearest first.

    The circle grows until it holds `limit` toilets, so a wide search in a dense city reads few
    rows. Every toilet outside a full circle is farther than those inside it.
    """
    current_radius = min(radius, INITIAL_RADIUS_METRES)
    while True:
        rows = query_circle(session, center, current_radius, limit)
        if len(rows) == limit or current_radius == radius:
            return rows
        current_radius = min(radius, current_radius * RADIUS_GROWTH_FACTOR)
