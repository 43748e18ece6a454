"""What release 1.0.0 stored is served whole after migrating to the current revision."""

import json
from datetime import UTC, datetime

import jwt
import pytest

from hangok.database import create_database_engine
from hangok.importer.pipeline import update_derived_fields
from hangok.migrations.runner import apply_migrations
from tests.auth.sign_in import request_code, sign_in, verify_code
from tests.support.import_driver import ImportDriver
from tests.support.released_database import RELEASE_DIRECTORY, load_released_database

BACKUP_JSON = (RELEASE_DIRECTORY / "backup.json").read_bytes()
BACKUP = json.loads(BACKUP_JSON)
SESSION_ID = "2e31a47d-845f-4fc9-adb7-5eb252938c33"
TJ_NUMBERS = [1, 1102, 8797, 9033, 11491, 14515, 14684, 33962, 35774, 48636, 48879, 49818]
TJ_NUMBERS += [62001, 75520]
KY_NUMBERS = [525, 1479, 6286, 7033, 9431, 28017, 45117, 49445, 49492, 58259, 69033]


@pytest.fixture
def database_url(empty_database_url, tmp_path):
    engine = create_database_engine(empty_database_url)
    load_released_database(engine)
    apply_migrations(engine)
    update_derived_fields(ImportDriver(engine, tmp_path).context)
    engine.dispose()
    return empty_database_url


def fetch_songs_by_id(client):
    return {song["id"]: song for song in client.get("/catalog/delta").json()["songs"]}


def test_catalog_keeps_its_id_and_brands(client):
    meta = client.get("/catalog/meta").json()

    assert (meta["catalogId"], meta["brands"]) == (
        "35fa0ac9-8df5-43f4-a77c-617e7112b446",
        ["TJ", "KY"],
    )


def test_catalog_has_every_song(client):
    assert fetch_songs_by_id(client).keys() == {
        *(f"tj-{number}" for number in TJ_NUMBERS),
        *(f"ky-{number}" for number in KY_NUMBERS),
    }


@pytest.mark.parametrize(
    ("song_id", "field_name", "expected_value"),
    [
        ("ky-45117", "title", '응급실 (드라마"쾌걸춘향")'),
        ("ky-45117", "artist", "이지(Izi)"),
        ("tj-48879", "releaseDate", "2017-03-29"),
        ("tj-48879", "artworkUrl", "https://example.com/artwork/48879.png"),
        ("tj-48879", "artistAliases", ["아이유"]),
        ("tj-48879", "equivalentSongs", [{"songId": "ky-49492", "brand": "KY", "number": "49492"}]),
        ("tj-48879", "popularRank", 3),
        ("tj-49818", "newRank", 2),
        ("tj-9033", "classicRank", 2),
        ("tj-8797", "titleAliases", ["티얼스"]),
    ],
)
def test_song_keeps_its_field(client, song_id, field_name, expected_value):
    assert fetch_songs_by_id(client)[song_id][field_name] == expected_value


def test_delta_reports_the_removed_song(client):
    assert client.get("/catalog/delta?since=4").json()["removedSongIds"] == ["tj-38263"]


def test_imported_chart_outlasts_the_next_import(client, importer):
    importer.import_songs("TJ", [(5, "가시리", "SG워너비")])

    assert fetch_songs_by_id(client)["tj-11491"]["popularRank"] == 2


def test_imported_alias_outlasts_the_next_import(client, importer):
    importer.import_songs("TJ", [(5, "불타오르네", "방탄소년단")])

    assert "BTS" in fetch_songs_by_id(client)["tj-5"]["artistAliases"]


def test_lyrics_are_served(client):
    assert client.get("/lyrics/ky-525").json() == {
        "lyrics": "아리랑 아리랑 아라리요\n아리랑 고개로 넘어간다"
    }


def test_ad_campaign_is_served(client):
    [campaign] = client.get("/ads").json()["campaigns"]

    assert campaign["headline"] == "Weekday afternoons at half price"


def test_sign_in_selects_the_existing_account(client, fake_mail_sender):
    response = verify_code(client, request_code(client, fake_mail_sender))

    assert response.json()["userId"] == BACKUP["userId"]


def test_issued_token_stays_valid(client, settings):
    listing_counts = {
        "sub": BACKUP["userId"],
        "jti": SESSION_ID,
        "exp": datetime(2027, 4, 10, tzinfo=UTC),
    }
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), "HS256")
    headers = {"Authorization": f"Bearer {jwt.encode(listing_counts, key, 'HS256')}"}

    assert client.get("/backup", headers=headers).status_code == 200


def test_stored_backup_is_served_unchanged(client, fake_mail_sender):
    assert client.get("/backup", headers=sign_in(client, fake_mail_sender)).json() == BACKUP


def test_stored_backup_keeps_its_meta(client, fake_mail_sender):
    meta = client.get("/backup/meta", headers=sign_in(client, fake_mail_sender)).json()

    assert (meta["createdAt"], meta["folders"], meta["favorites"]) == (BACKUP["createdAt"], 3, 6)


def test_stored_backup_can_be_replaced_with_its_etag(client, fake_mail_sender):
    client.headers.update(sign_in(client, fake_mail_sender))
    etag = client.get("/backup").headers["ETag"]

    assert client.put("/backup", json=BACKUP, headers={"If-Match": etag}).status_code == 200


def test_saved_backup_file_can_be_uploaded(client, fake_mail_sender):
    client.headers.update(sign_in(client, fake_mail_sender, "other@example.com"))

    client.put("/backup/file", files={"file": ("backup.json", BACKUP_JSON)})

    blob = client.get("/backup").json()
    assert (blob["folders"], blob["favorites"]) == (BACKUP["folders"], BACKUP["favorites"])
