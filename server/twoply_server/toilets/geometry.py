"""Spherical geometry. Angles are in degrees and distances in metres."""

import math
from typing import NamedTuple

EARTH_RADIUS_METRES = 6_371_008.8
BANDS_PER_DEGREE = 50


class Position(NamedTuple):
    latitude: float
    longitude: float


class BoundingBox(NamedTuple):
    south: float
    north: float
    # (west, east) pairs: two where the box crosses the antimeridian, otherwise one.
    longitude_ranges: list[tuple[float, float]]


def wrap_longitude(longitude: float) -> float:
    return math.remainder(longitude, 360)


def get_latitude_band(latitude: float) -> int:
    return math.floor(latitude * BANDS_PER_DEGREE)


def to_unit_vector(position: Position) -> tuple[float, float, float]:
    """Round to 12 decimals (6 µm), because PostgreSQL raises an error if a square underflows."""
    latitude, longitude = map(math.radians, position)
    return (
        round(math.cos(latitude) * math.cos(longitude), 12),
        round(math.cos(latitude) * math.sin(longitude), 12),
        round(math.sin(latitude), 12),
    )


def to_chord_length(distance: float) -> float:
    """Convert a great-circle `distance` to the straight-line distance on the unit sphere."""
    return 2 * math.sin(distance / EARTH_RADIUS_METRES / 2)


def get_bounding_box(center: Position, radius: float) -> BoundingBox:
    """Return the smallest box that contains every point within `radius` of `center`."""
    angle = radius / EARTH_RADIUS_METRES
    south = center.latitude - math.degrees(angle)
    north = center.latitude + math.degrees(angle)
    if south <= -90 or north >= 90:
        return BoundingBox(max(south, -90), min(north, 90), [(-180, 180)])

    sine = math.sin(angle) / math.cos(math.radians(center.latitude))
    half_width = math.degrees(math.asin(min(sine, 1)))
    west = wrap_longitude(center.longitude - half_width)
    east = wrap_longitude(center.longitude + half_width)
    return BoundingBox(
        south, north, [(west, east)] if west <= east else [(west, 180), (-180, east)]
    )


def get_center(positions: list[Position]) -> Position:
    """Return the centre of the bounds of a small shape, which may cross the antimeridian."""
    origin = positions[0].longitude
    latitudes = [position.latitude for position in positions]
    offsets = [wrap_longitude(position.longitude - origin) for position in positions]
    return Position(
        (min(latitudes) + max(latitudes)) / 2,
        wrap_longitude(origin + (min(offsets) + max(offsets)) / 2),
    )
