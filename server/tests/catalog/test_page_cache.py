from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, update

from hangok.catalog import delta
from hangok.catalog.models import CatalogState
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def import_two_songs(importer):
    importer.import_songs("TJ", build_song_rows(2))


@pytest.fixture
def song_queries(app):
    """The statements that have loaded whole songs."""
    statements = []

    @event.listens_for(app.state.session_factory, "do_orm_execute")
    def record_statement(state):
        if "songs.title" in str(state.statement):
            statements.append(state.statement)

    return statements


def test_one_client_can_request_any_number_of_different_pages(client):
    urls = [f"/catalog/delta?cursor=TJ.{number}.1.1.2" for number in range(100)]

    assert {client.get(url).status_code for url in urls} == {200}


def test_concurrent_requests_share_one_encoding(client, song_queries):
    with ThreadPoolExecutor(8) as executor:
        executor.map(client.get, ["/catalog/delta"] * 8)

    assert len(song_queries) == 1


def test_another_page_reuses_the_encoded_songs(client, song_queries):
    client.get("/catalog/delta")

    client.get("/catalog/delta?cursor=TJ.1.1.1.2")

    assert len(song_queries) == 1


def test_changed_song_is_encoded_again(client, importer):
    client.get("/catalog/delta")

    importer.import_songs("TJ", [(2, "Song 2 (Live)", "Song artist")])

    songs = client.get("/catalog/delta").json()["songs"]
    assert [song["title"] for song in songs] == ["Song 1", "Song 2 (Live)"]


def test_import_between_the_page_and_its_songs_gets_409(client, importer, monkeypatch):
    def import_and_read_songs(*arguments):
        importer.import_songs("TJ", build_song_rows(3))
        return delta.read_songs(*arguments)

    monkeypatch.setattr("hangok.catalog.page_cache.read_songs", import_and_read_songs)

    assert client.get("/catalog/delta").status_code == 409


def test_uncached_page_is_served_while_an_import_holds_the_write_lock(client, database):
    database.execute(update(CatalogState).values(version=2))

    assert client.get("/catalog/delta").json()["version"] == 1
