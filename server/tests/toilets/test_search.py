import math

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import Engine, event
from sqlalchemy.orm import Session

from twoply_server.toilets.geometry import EARTH_RADIUS_METRES, Position
from twoply_server.toilets.place import Place
from twoply_server.toilets.search import find_nearest_toilets
from twoply_server.toilets.storage import upsert_places

TOLERANCE_METRES = 0.001


def get_haversine_distance(first: Position, second: Position) -> float:
    lat1, lon1, lat2, lon2 = map(math.radians, (*first, *second))
    haversine = (
        math.sin((lat2 - lat1) / 2) ** 2
        + math.cos(lat1) * math.cos(lat2) * math.sin((lon2 - lon1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METRES * math.asin(math.sqrt(haversine))


def get_destination(origin: Position, bearing: float, distance: float) -> Position:
    """Move on the unit sphere, which has no special case at the poles."""
    lat, lon, angle = *map(math.radians, origin), distance / EARTH_RADIUS_METRES
    northward, eastward = math.sin(angle) * math.cos(bearing), math.sin(angle) * math.sin(bearing)
    outward = math.cos(angle) * math.cos(lat) - northward * math.sin(lat)
    upward = math.cos(angle) * math.sin(lat) + northward * math.cos(lat)
    return Position(
        math.degrees(math.atan2(upward, math.hypot(outward, eastward))),
        math.remainder(math.degrees(lon + math.atan2(eastward, outward)), 360),
    )


def search_positions(
    engine: Engine, positions: list[Position], center: Position, radius: float, limit: int
) -> list[Position]:
    """Store `positions`, search them and roll back."""
    with Session(engine) as session:
        upsert_places(session, [Place(f"node/{i}", p) for i, p in enumerate(positions)])
        rows = find_nearest_toilets(session, center, radius, limit)
    return [Position(row.lat, row.lon) for row in rows]


@pytest.mark.parametrize(
    ("latitudes", "longitudes"),
    [
        pytest.param(st.floats(-90, 90), st.floats(-180, 180), id="anywhere"),
        pytest.param(
            st.floats(-80, 80), st.floats(179.8, 180) | st.floats(-180, -179.8), id="antimeridian"
        ),
        pytest.param(st.floats(89.4, 90) | st.floats(-90, -89.4), st.floats(-180, 180), id="poles"),
    ],
)
@settings(
    max_examples=60,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.differing_executors],
)
@given(data=st.data(), radius=st.floats(1, 50_000), limit=st.integers(1, 40))
def test_matches_a_brute_force_search(engine, latitudes, longitudes, data, radius, limit):
    center = data.draw(st.builds(Position, latitudes, longitudes))
    offsets = data.draw(
        st.lists(st.tuples(st.floats(0, math.tau), st.floats(0, 1.5)), min_size=10, max_size=40)
    )
    positions = [get_destination(center, bearing, radius * ratio) for bearing, ratio in offsets]

    results = search_positions(engine, positions, center, radius, limit)

    distances = sorted(get_haversine_distance(center, position) for position in positions)
    minimum_count, maximum_count = (
        min(limit, sum(distance <= bound for distance in distances))
        for bound in (radius - TOLERANCE_METRES, radius + TOLERANCE_METRES)
    )
    assert minimum_count <= len(results) <= maximum_count
    assert [get_haversine_distance(center, result) for result in results] == pytest.approx(
        distances[: len(results)], abs=TOLERANCE_METRES
    )


def test_merges_both_sides_of_the_antimeridian(engine):
    positions = [Position(-16.8, 179.999), Position(-16.8, -179.998), Position(-16.8, 179.99)]

    results = search_positions(engine, positions, Position(-16.8, 180), 2_000, limit=2)

    assert results == positions[:2]


def test_finds_a_toilet_beyond_the_pole(engine):
    position = Position(-89.999, -170)

    assert search_positions(engine, [position], Position(-89.999, 10), 300, 5) == [position]


def test_accepts_coordinates_whose_square_underflows(engine):
    position = Position(0, 0)

    assert search_positions(engine, [position], Position(1e-200, 1e-200), 10, 5) == [position]


def test_uses_both_columns_of_the_index(engine):
    if engine.dialect.name != "sqlite":
        pytest.skip("PostgreSQL's plan depends on table statistics")
    statements = []
    with Session(engine) as session:
        connection = session.connection()
        event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args))
        find_nearest_toilets(session, Position(35.68, 139.76), 2_000, 10)
        _, _, statement, parameters, *_ = statements[0]
        plan = connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters).all()

    assert "(latitude_band=? AND longitude>? AND longitude<?)" in plan[0].detail
