from collections import Counter

import pytest

from dev.sample_catalog import load_sample_catalog
from tests.auth.sign_in import sign_in
from tests.backup.documents import build_document
from tests.support.import_driver import build_song_rows


@pytest.fixture
def invented_sample(importer):
    """A catalog with the song count of release 1.0.0's sample, and one of its numbers."""
    importer.import_songs("TJ", [*build_song_rows(420), (35875, "밤편지", "아이유")])
    importer.import_charts([("TJ", "new", 1, 35875)])
    importer.import_lyrics([("TJ", 3, "Lyrics of Song 3")])


def test_an_empty_catalog_gets_at_least_500_songs_of_each_brand(engine, importer):
    load_sample_catalog(engine)

    song_counts = Counter(song.brand for song in importer.load_catalog().imported.songs.values())
    assert min(song_counts["TJ"], song_counts["KY"]) >= 500


@pytest.mark.usefixtures("invented_sample")
class TestInventedSample:
    def test_its_numbers_are_replaced(self, engine, importer):
        load_sample_catalog(engine)

        songs = importer.load_catalog().imported.songs.values()
        assert [song.id for song in songs if song.title == "밤편지"] == ["tj-48879"]

    def test_its_lyrics_do_not_pass_to_the_true_song_of_a_number(self, engine, client):
        load_sample_catalog(engine)

        assert client.get("/lyrics/tj-3").status_code == 404

    def test_its_replacement_has_another_catalog_id(self, engine, client):
        catalog_id = client.get("/catalog/meta").json()["catalogId"]

        load_sample_catalog(engine)

        assert client.get("/catalog/meta").json()["catalogId"] != catalog_id

    def test_its_replacement_keeps_sessions_and_backups(self, engine, client, fake_mail_sender):
        client.headers.update(sign_in(client, fake_mail_sender))
        document = build_document()
        client.put("/backup", json=document)

        load_sample_catalog(engine)

        assert client.get("/backup").json()["favorites"] == document["favorites"]

    def test_it_stays_under_a_list_that_a_developer_imported(self, engine, importer):
        importer.import_songs("KY", [(49492, "밤 편지", "아이유(IU)")])
        catalog = importer.load_catalog()

        load_sample_catalog(engine)

        assert importer.load_catalog() == catalog


def test_a_real_list_with_the_same_song_count_is_not_changed(engine, importer):
    importer.import_songs("TJ", [*build_song_rows(420), (48879, "밤편지", "IU")])
    catalog = importer.load_catalog()

    load_sample_catalog(engine)

    assert importer.load_catalog() == catalog


def test_sample_has_every_browse_list_on_both_brands(engine, client):
    load_sample_catalog(engine)

    lists = client.get("/catalog/lists").json()["lists"]
    assert [list(entry["songIdsByBrand"]) for entry in lists] == [["TJ", "KY"]] * 16
