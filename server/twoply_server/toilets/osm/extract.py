"""Reads GeoJSON and Overpass JSON extracts into one element type."""

import gzip
import json
import re
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Any, NamedTuple

from twoply_server.toilets.geometry import Position, get_center

GZIP_SIGNATURE = b"\x1f\x8b"
ELEMENT_ID_PATTERN = re.compile(r"(node|way|relation)/[0-9]{1,19}")

JsonObject = dict[str, Any]


class ExtractError(Exception):
    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(f"{path}: {reason}")


class Element(NamedTuple):
    """An OpenStreetMap element. `id` and `position` are None where missing or invalid."""

    id: str | None
    position: Position | None
    tags: JsonObject


class Extract(NamedTuple):
    elements: list[Element]
    # Set if the query failed partway: `elements` is then valid but incomplete.
    overpass_error: str | None = None


def as_object(value: object) -> JsonObject:
    return value if isinstance(value, dict) else {}


def as_array(value: object) -> list[Any]:
    return value if isinstance(value, list) else []


def parse_id(candidates: list[object]) -> str | None:
    return next((text for text in map(str, candidates) if ELEMENT_ID_PATTERN.fullmatch(text)), None)


def parse_position(pairs: list[tuple[Any, Any]]) -> Position | None:
    """Return the centre of (latitude, longitude) `pairs`, or None if any pair is invalid."""
    is_valid = all(
        type(value) in (int, float) and abs(value) <= limit
        for pair in pairs
        for value, limit in zip(pair, (90, 180), strict=True)
    )
    return get_center([Position(*pair) for pair in pairs]) if pairs and is_valid else None


def flatten_coordinates(coordinates: list[Any]) -> Iterator[tuple[Any, Any]]:
    """Yield (latitude, longitude) for each vertex of GeoJSON `coordinates` of any depth."""
    if len(coordinates) >= 2 and not isinstance(coordinates[0], list):
        yield coordinates[1], coordinates[0]
    else:
        for item in coordinates:
            yield from flatten_coordinates(as_array(item))


def parse_geojson_feature(feature: JsonObject) -> Element:
    properties = as_object(feature.get("properties"))
    geometry = as_object(feature.get("geometry"))
    ids = [feature.get("id"), properties.get("@id"), properties.get("id")]
    default_type = "node" if geometry.get("type") == "Point" else "way"
    typed_id = f"{properties.get('@type', default_type)}/{properties.get('@id')}"
    return Element(
        parse_id([*ids, typed_id]),
        parse_position(list(flatten_coordinates(as_array(geometry.get("coordinates"))))),
        properties,
    )


def get_overpass_coordinates(element: JsonObject) -> list[tuple[Any, Any]]:
    if bounds := as_object(element.get("bounds")):
        return [(bounds.get(f"{edge}lat"), bounds.get(f"{edge}lon")) for edge in ("min", "max")]
    points = as_array(element.get("geometry")) or [element.get("center", element)]
    return [(point.get("lat"), point.get("lon")) for point in map(as_object, points)]


def parse_overpass_element(element: JsonObject) -> Element:
    return Element(
        parse_id([f"{element.get('type')}/{element.get('id')}"]),
        parse_position(get_overpass_coordinates(element)),
        as_object(element.get("tags")),
    )


def read_document(path: Path) -> JsonObject:
    try:
        content = path.read_bytes()
        if content.startswith(GZIP_SIGNATURE):
            content = gzip.decompress(content)
        return as_object(json.loads(content))
    except (OSError, EOFError, zlib.error) as error:
        raise ExtractError(path, f"cannot be read: {error}") from error
    except (ValueError, RecursionError) as error:
        raise ExtractError(path, f"is not valid JSON: {error}") from error


def read_extract(path: Path) -> Extract:
    """Raise `ExtractError` if `path` is neither GeoJSON nor Overpass JSON."""
    document = read_document(path)
    if isinstance(features := document.get("features"), list):
        return Extract([parse_geojson_feature(as_object(feature)) for feature in features])
    if isinstance(elements := document.get("elements"), list):
        # Overpass reports a timeout with status 200, partial results and a remark.
        remark = str(document.get("remark"))
        return Extract(
            [parse_overpass_element(as_object(element)) for element in elements],
            overpass_error=remark if "error" in remark else None,
        )
    raise ExtractError(path, 'has no "features" array (GeoJSON) or "elements" array (Overpass)')
