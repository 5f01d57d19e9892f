import gzip
import json

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.helpers import get_outcome
from twoply_server.cli import cli
from twoply_server.toilets import importer
from twoply_server.toilets.models import Toilet
from twoply_server.toilets.osm.batch import ImportBatch

TIMEOUT_REMARK = "runtime error: Query timed out"


def build_node(node_id, lat=10, lon=20, **tags):
    return {
        "type": "node",
        "id": node_id,
        "lat": lat,
        "lon": lon,
        "tags": {"amenity": "toilets"} | tags,
    }


def encode_overpass(*elements, **fields):
    return json.dumps({"elements": elements, **fields}).encode()


@pytest.fixture
def run_import(settings, tmp_path):
    """Write each of `contents` to a file and import those files."""

    def run(*contents, options=()):
        paths = [tmp_path / f"extract{index}" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        return CliRunner().invoke(cli, ["import-toilets", *options, *map(str, paths)])

    return run


def read_rows(engine):
    with engine.connect() as connection:
        return {row.id: row for row in connection.execute(select(Toilet))}


def read_imported_names(engine):
    return {row.id: row.name for row in read_rows(engine).values() if not row.approximate}


def test_imports_gzipped_geojson_and_plain_overpass_json(run_import, engine):
    feature = {
        "id": "way/1",
        "properties": {"amenity": "toilets", "name": "公衆トイレ"},
        "geometry": {"type": "Point", "coordinates": [20, 10]},
    }
    geojson = json.dumps({"features": [feature]}, ensure_ascii=False).encode("utf-8-sig")

    run_import(gzip.compress(geojson), encode_overpass(build_node(1, name="Quay")))

    assert read_imported_names(engine) == {"way/1": "公衆トイレ", "node/1": "Quay"}


def test_summary_accounts_for_every_record(run_import):
    nodes = [
        build_node(1),
        build_node(1),
        build_node(2, access="private"),
        build_node(3, amenity="fuel"),
        build_node(4, disused="yes"),
        build_node(5, lat=100),
        build_node(None),
    ]

    assert run_import(encode_overpass(*nodes)).stdout.splitlines()[:9] == [
        "Records read: 7",
        "Added: 1",
        "Already stored, refreshed: 0",
        "Skipped, superseded by a later record: 1",
        "Skipped, not public: 1",
        "Skipped, not amenity=toilets: 1",
        "Skipped, disused or abandoned: 1",
        "Skipped, no valid position: 1",
        "Skipped, no OpenStreetMap id: 1",
    ]


def test_a_repeated_import_changes_nothing(run_import, engine):
    extract = encode_overpass(build_node(1, fee="yes"), build_node(2))
    run_import(extract)
    expected_rows = read_rows(engine)

    result = run_import(extract)

    assert "Added: 0" in result.stdout
    assert read_rows(engine) == expected_rows


def test_a_later_import_updates_and_closes_only_its_own_toilets(run_import, engine):
    run_import(encode_overpass(build_node(1, name="Old"), build_node(2), build_node(3)))

    run_import(encode_overpass(build_node(1, name="New"), build_node(2, access="private")))

    assert read_imported_names(engine) == {"node/1": "New", "node/3": None}


def test_the_last_file_wins(run_import, engine):
    run_import(
        encode_overpass(build_node(1), build_node(2, access="no")),
        encode_overpass(build_node(1, access="no"), build_node(2)),
    )

    assert list(read_imported_names(engine)) == ["node/2"]


def test_replace_removes_absent_toilets(run_import, engine):
    run_import(encode_overpass(build_node(1)))

    run_import(encode_overpass(build_node(2)), options=["--replace"])

    assert list(read_imported_names(engine)) == ["node/2"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "not valid JSON"),
        (b"<osm></osm>", "not valid JSON"),
        (encode_overpass(build_node(3))[:-9], "not valid JSON"),
        (gzip.compress(encode_overpass(build_node(3)))[:-9], "cannot be read"),
        (b"[1, 2]", 'no "features" array'),
        (encode_overpass(), "no amenity=toilets record"),
        (encode_overpass(None, 7, {"tags": []}), "no amenity=toilets record"),
        (encode_overpass(build_node(3, lat="10"), build_node(4, access="no")), "numeric"),
    ],
    ids=[
        "empty",
        "xml",
        "truncated",
        "truncated gzip",
        "array",
        "no elements",
        "invalid elements",
        "quoted coordinates",
    ],
)
def test_a_bad_file_leaves_the_data_unchanged(run_import, engine, content, expected_message):
    run_import(encode_overpass(build_node(1)))
    expected_rows = read_rows(engine)

    result = run_import(encode_overpass(build_node(2)), content, options=["--replace"])

    assert result.exit_code == 1
    assert expected_message in result.stderr.partition("extract1: ")[2]
    assert read_rows(engine) == expected_rows


def test_a_failed_write_removes_no_toilet(run_import, engine, monkeypatch):
    def raise_error(_session, _places):
        raise OSError("disk full")

    run_import(encode_overpass(build_node(1)))
    monkeypatch.setattr(importer, "upsert_places", raise_error)

    assert run_import(encode_overpass(build_node(2)), options=["--replace"]).exit_code == 1
    assert list(read_imported_names(engine)) == ["node/1"]


def test_the_server_accepts_writes_during_an_import(engine, user, tmp_path, monkeypatch):
    path = tmp_path / "extract"
    path.write_bytes(encode_overpass(*map(build_node, range(3))))
    batch = ImportBatch()
    batch.add_extract(path)
    monkeypatch.setattr(importer, "CHUNK_SIZE", 2)
    outcomes = []

    def send_presence(_row_count):
        outcomes.append(get_outcome(user.request("POST", "/presence", {"state": "sitting"})))

    importer.import_batch(engine, batch, replace=False, on_progress=send_presence)

    assert outcomes == ["ok", "ok"]
    assert len(read_imported_names(engine)) == 3


def test_an_incomplete_overpass_result_is_imported_with_a_warning(run_import, engine):
    result = run_import(encode_overpass(build_node(1), remark=TIMEOUT_REMARK))

    assert TIMEOUT_REMARK in result.stderr
    assert list(read_imported_names(engine)) == ["node/1"]


def test_replace_refuses_an_incomplete_overpass_result(run_import, engine):
    result = run_import(
        encode_overpass(build_node(1), remark=TIMEOUT_REMARK), options=["--replace"]
    )

    assert result.exit_code == 1
    assert read_rows(engine) == {}


def test_an_imported_toilet_replaces_only_the_starter_place_beside_it(run_import, engine):
    run_import(encode_overpass(build_node(1, lat=35.682, lon=139.767)))

    rows = read_rows(engine)
    assert "starter/tokyo-station" not in rows
    assert "starter/tokyo-hibiya-park" in rows


def test_a_starter_place_returns_when_the_toilet_beside_it_closes(run_import, engine):
    run_import(encode_overpass(build_node(1, lat=35.682, lon=139.767)))

    run_import(encode_overpass(build_node(1, disused="yes")))

    assert "starter/tokyo-station" in read_rows(engine)
