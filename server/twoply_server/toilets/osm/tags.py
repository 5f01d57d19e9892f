"""Interprets OpenStreetMap tags. A missing or unrecognised value is unknown, not false."""

import re
from enum import StrEnum

from twoply_server.toilets.osm.extract import Element, JsonObject
from twoply_server.toilets.place import MAX_TEXT_LENGTH, Place

PUBLIC_ACCESS_VALUES = {"yes", "public", "permissive", "designated", "seasonal", "unknown"}
WHEELCHAIR_VALUES = {"yes": True, "designated": True, "no": False}
FEE_VALUES = {"yes": True, "no": False, "free": False, "donation": False}
# One amount with an optional currency on either side: "0.50€", "£0.20", "2 pln".
PRICE_PATTERN = re.compile(r"\D{0,4}(\d+(?:[.,]\d+)?)\D{0,8}")
# Control characters and lone surrogates, which a database cannot always store.
UNSTORABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")


class SkipReason(StrEnum):
    NOT_TOILETS = "not amenity=toilets"
    DISUSED = "disused or abandoned"
    NOT_PUBLIC = "not public"
    INVALID_ID = "no OpenStreetMap id"
    INVALID_POSITION = "no valid position"


def get_text(tags: JsonObject, *keys: str) -> str | None:
    """Return the first non-blank value among `keys`, with whitespace normalised."""
    for key in keys:
        value = tags.get(key)
        if isinstance(value, str) and (words := UNSTORABLE_PATTERN.sub(" ", value).split()):
            return " ".join(words)[:MAX_TEXT_LENGTH]
    return None


def get_keyword(tags: JsonObject, *keys: str) -> str:
    return (get_text(tags, *keys) or "").lower()


def is_public(tags: JsonObject) -> bool:
    access = get_keyword(tags, "toilets:access", "access")
    return not access or any(part.strip() in PUBLIC_ACCESS_VALUES for part in access.split(";"))


def is_disused(tags: JsonObject) -> bool:
    return any(get_keyword(tags, key) not in ("", "no") for key in ("disused", "abandoned"))


def parse_fee(value: str) -> bool | None:
    if price := PRICE_PATTERN.fullmatch(value):
        return float(price[1].replace(",", ".")) > 0
    return FEE_VALUES.get(value)


def parse_place(element: Element) -> Place | SkipReason:
    tags = element.tags
    if get_keyword(tags, "amenity") != "toilets":
        return SkipReason.DISUSED if "disused:amenity" in tags else SkipReason.NOT_TOILETS
    if is_disused(tags):
        return SkipReason.DISUSED
    if not is_public(tags):
        return SkipReason.NOT_PUBLIC
    if element.id is None:
        return SkipReason.INVALID_ID
    if element.position is None:
        return SkipReason.INVALID_POSITION
    return Place(
        id=element.id,
        position=element.position,
        name=get_text(tags, "name", "name:en"),
        accessible=WHEELCHAIR_VALUES.get(get_keyword(tags, "toilets:wheelchair", "wheelchair")),
        fee=parse_fee(get_keyword(tags, "fee")),
        opening_hours=get_text(tags, "opening_hours"),
    )
