import pytest

from twoply_server.toilets.geometry import Position
from twoply_server.toilets.osm.extract import Element, parse_geojson_feature, parse_overpass_element
from twoply_server.toilets.osm.tags import SkipReason, parse_place

RING = [[20, 10], [22, 10], [22, 12], [20, 12], [20, 10]]


def parse_tags(tags):
    return parse_place(Element("node/1", Position(10, 20), {"amenity": "toilets"} | tags))


@pytest.mark.parametrize(
    ("tags", "attribute", "expected"),
    [
        ({}, "fee", None),
        ({"fee": "Yes"}, "fee", True),
        ({"fee": "0.50€"}, "fee", True),
        ({"fee": "£0,20"}, "fee", True),
        ({"fee": "0 EUR"}, "fee", False),
        ({"fee": "donation"}, "fee", False),
        ({"fee": "Mo-Fr 08:00-18:00"}, "fee", None),
        ({}, "accessible", None),
        ({"wheelchair": "designated"}, "accessible", True),
        ({"wheelchair": "limited"}, "accessible", None),
        ({"wheelchair": "maybe"}, "accessible", None),
        ({"wheelchair": "yes", "toilets:wheelchair": "no"}, "accessible", False),
        ({"name": " ", "name:en": "Quay"}, "name", "Quay"),
        ({"name": "North\x00\ngate\ud800"}, "name", "North gate"),
        ({"name": "x" * 300}, "name", "x" * 255),
        ({"opening_hours": "ask at the kiosk"}, "opening_hours", "ask at the kiosk"),
        ({"access": "customers;public"}, "id", "node/1"),
        ({"access": "private", "toilets:access": "yes"}, "id", "node/1"),
        ({"disused": "no"}, "id", "node/1"),
    ],
)
def test_interprets_tags(tags, attribute, expected):
    assert getattr(parse_tags(tags), attribute) == expected


@pytest.mark.parametrize("access", ["private", "no", "customers", "permit", "ask the warden"])
def test_skips_restricted_access(access):
    assert parse_tags({"access": access}) == SkipReason.NOT_PUBLIC


@pytest.mark.parametrize(
    "tags",
    [
        {"disused": "yes"},
        {"abandoned": "building"},
        {"amenity": None, "disused:amenity": "toilets"},
    ],
)
def test_skips_disused_toilets(tags):
    assert parse_tags(tags) == SkipReason.DISUSED


@pytest.mark.parametrize(
    ("coordinates", "expected"),
    [
        ([21, 11, 350], (11, 21)),
        (RING, (11, 21)),
        ([RING], (11, 21)),
        ([[RING]], (11, 21)),
        ([[179.5, 1], [-178.5, 1]], (1, -179.5)),
        ([21, 91], None),
        (["21", "11"], None),
        ([float("nan"), 11], None),
        ([], None),
        (None, None),
    ],
)
def test_reads_the_center_of_a_geojson_geometry(coordinates, expected):
    assert parse_geojson_feature({"geometry": {"coordinates": coordinates}}).position == expected


@pytest.mark.parametrize(
    ("feature", "expected"),
    [
        ({"id": "way/7"}, "way/7"),
        ({"id": 0, "properties": {"@id": "node/7"}}, "node/7"),
        ({"properties": {"@id": 7}, "geometry": {"type": "Point"}}, "node/7"),
        ({"properties": {"@id": 7, "@type": "relation"}}, "relation/7"),
        ({"id": 0}, None),
    ],
)
def test_reads_a_geojson_id(feature, expected):
    assert parse_geojson_feature(feature).id == expected


@pytest.mark.parametrize(
    "location",
    [
        {"lat": 11, "lon": 21},
        {"center": {"lat": 11, "lon": 21}},
        {"bounds": {"minlat": 10, "minlon": 20, "maxlat": 12, "maxlon": 22}},
        {"geometry": [{"lat": lat, "lon": lon} for lon, lat in RING]},
    ],
)
def test_reads_an_overpass_position(location):
    assert parse_overpass_element({"type": "way", "id": 7} | location) == ("way/7", (11, 21), {})
