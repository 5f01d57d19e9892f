import pytest

from twoply_server.database import begin_transaction
from twoply_server.toilets.geometry import Position
from twoply_server.toilets.place import Place
from twoply_server.toilets.starter_list import read_starter_list
from twoply_server.toilets.storage import upsert_places

TOKYO_STATION = {"lat": 35.681, "lon": 139.767}


def store_places(engine, places):
    with begin_transaction(engine) as session:
        upsert_places(session, places)


def test_returns_every_attribute_without_a_token(client, engine):
    store_places(engine, [Place("node/1", Position(10, 20), "Quay WC", True, False, "24/7")])

    response = client.get("/toilets", params={"lat": 10, "lon": 20, "radius": 100})

    assert response.json() == [
        {
            "id": "node/1",
            "lat": 10,
            "lon": 20,
            "name": "Quay WC",
            "accessible": True,
            "fee": False,
            "openingHours": "24/7",
            "approximate": False,
        }
    ]


def test_returns_the_nearest_hundred_by_default(client, engine):
    store_places(engine, [Place(f"node/{i}", Position(10 - i / 1e5, 20)) for i in range(300)])

    toilets = client.get("/toilets", params={"lat": 10, "lon": 20}).json()

    assert [toilet["id"] for toilet in toilets] == [f"node/{i}" for i in range(100)]


@pytest.mark.parametrize(
    "override",
    [
        {"lat": 90.1},
        {"lat": "nan"},
        {"lat": ""},
        {"lon": -180.1},
        {"lon": "inf"},
        {"radius": 0},
        {"radius": 50_001},
        {"limit": 0},
        {"limit": 201},
        {"userId": "1"},
    ],
    ids=str,
)
def test_rejects_an_invalid_parameter(client, override):
    response = client.get("/toilets", params=TOKYO_STATION | override)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_first_start_loads_approximate_starter_places(client):
    nearest = client.get("/toilets", params=TOKYO_STATION).json()[0]

    assert (nearest["name"], nearest["approximate"]) == ("Tokyo Station", True)
    assert [nearest[key] for key in ("accessible", "fee", "openingHours")] == [None] * 3


def test_a_later_start_adds_no_starter_places(engine, request):
    store_places(engine, [Place("node/1", Position(10, 20))])

    client = request.getfixturevalue("client")

    assert client.get("/toilets", params=TOKYO_STATION).json() == []


def test_starter_ids_are_unique():
    ids = [place.id for place in read_starter_list()]

    assert len(set(ids)) == len(ids) > 100
