from unittest.mock import ANY

from tests.support.import_driver import build_song_rows


def test_empty_catalog_has_version_0(client):
    response = client.get("/catalog/meta")

    assert response.json() == {
        "catalogId": ANY,
        "version": 0,
        "songCount": 0,
        "brands": [],
        "hasLyrics": False,
    }


def test_imports_update_everything_but_the_catalog_id(client, importer):
    catalog_id = client.get("/catalog/meta").json()["catalogId"]

    importer.import_songs("TJ", build_song_rows(2))
    importer.import_songs("KY", build_song_rows(1))

    assert client.get("/catalog/meta").json() == {
        "catalogId": catalog_id,
        "version": 2,
        "songCount": 3,
        "brands": ["TJ", "KY"],
        "hasLyrics": False,
    }


def test_says_that_lyrics_were_imported(client, importer):
    importer.import_songs("TJ", build_song_rows(1))

    importer.import_lyrics([("TJ", 1, "아리랑")])

    assert client.get("/catalog/meta").json()["hasLyrics"] is True
