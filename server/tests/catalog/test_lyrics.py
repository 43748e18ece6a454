import pytest

from hangok.importer.errors import ImportRefusedError
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def import_two_songs(importer):
    importer.import_songs("TJ", build_song_rows(2))


def test_returns_imported_lyrics_with_their_line_breaks(client, importer):
    importer.import_lyrics([("TJ", 1, "아리랑 \r\n\r\n아라리요")])

    assert client.get("/lyrics/tj-1").json() == {"lyrics": "아리랑\n\n아라리요"}


def test_song_without_lyrics_gets_404(client):
    assert client.get("/lyrics/tj-1").status_code == 404


def test_song_without_lyrics_has_those_of_its_linked_song(client, importer):
    importer.import_songs("KY", [(7, "Song 1", "Song artist")])

    importer.import_lyrics([("TJ", 1, "아리랑")])

    assert client.get("/lyrics/ky-7").json() == {"lyrics": "아리랑"}


def test_later_import_updates_the_lyrics(client, importer):
    importer.import_lyrics([("TJ", 1, "아리랑")])

    importer.import_lyrics([("TJ", 1, "아라리요")])

    assert client.get("/lyrics/tj-1").json() == {"lyrics": "아라리요"}


def test_later_import_keeps_the_lyrics_that_it_does_not_list(client, importer):
    importer.import_lyrics([("TJ", 2, "도라지")])

    importer.import_lyrics([("TJ", 1, "아라리요")])

    assert client.get("/lyrics/tj-2").json() == {"lyrics": "도라지"}


def test_remove_missing_removes_lyrics(client, importer):
    importer.import_lyrics([("TJ", 1, "아리랑"), ("TJ", 2, "도라지")])

    importer.import_lyrics([("TJ", 1, "아리랑")], remove_missing=True)

    assert client.get("/lyrics/tj-2").status_code == 404


@pytest.mark.parametrize("song", [("가시", "버즈"), ("가시", "Song artist"), ("Song 1", "버즈")])
def test_reassigned_number_loses_the_previous_songs_lyrics(client, importer, song):
    importer.import_lyrics([("TJ", 1, "아리랑")])

    importer.import_songs("TJ", [(1, *song)])

    assert client.get("/lyrics/tj-1").status_code == 404


def test_removed_number_loses_its_lyrics_when_another_song_gets_it(client, importer):
    importer.import_lyrics([("TJ", 2, "아리랑")])
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)

    importer.import_songs("TJ", [(2, "가시", "버즈")])

    assert client.get("/lyrics/tj-2").status_code == 404


def test_removed_song_keeps_its_lyrics_when_it_returns(client, importer):
    importer.import_lyrics([("TJ", 2, "아리랑")])
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)

    importer.import_songs("TJ", build_song_rows(2))

    assert client.get("/lyrics/tj-2").json() == {"lyrics": "아리랑"}


def test_import_refuses_lyrics_of_an_unknown_song(importer):
    with pytest.raises(ImportRefusedError, match="Row 2, column 'number', value '3'"):
        importer.import_lyrics([("TJ", 3, "아리랑")])
