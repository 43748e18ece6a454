from unittest.mock import ANY

import pytest
from sqlalchemy import event

from hangok.catalog import delta
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def reduce_page_size(monkeypatch):
    monkeypatch.setattr(delta, "PAGE_SIZE", 2)


def fetch_pages(client, since=0):
    pages = [client.get("/catalog/delta", params={"since": since}).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/catalog/delta", params={"since": since, "cursor": cursor}).json())
    return pages


def list_song_ids(pages):
    return [song["id"] for page in pages for song in page["songs"]]


def call_before_song_queries(app, callback):
    @event.listens_for(app.state.session_factory, "do_orm_execute")
    def handle_query(state):
        if "FROM songs" in str(state.statement):
            callback()


def test_song_omits_the_optional_fields_that_it_lacks(client, importer):
    importer.import_songs("TJ", [(48879, "밤편지", "IU")])
    importer.import_songs("KY", [(49492, "밤편지", "아이유(IU)")])
    importer.import_charts([("TJ", "popular", 7, 48879)])

    assert client.get("/catalog/delta").json()["songs"][0] == {
        "id": "tj-48879",
        "brand": "TJ",
        "number": "48879",
        "title": "밤편지",
        "artist": "IU",
        "performers": [{"id": "IU", "name": "IU", "aliases": ["아이유"]}],
        "popularity": ANY,
        "workId": ANY,
        "artistAliases": ["아이유"],
        "titleAliases": [],
        "equivalentSongs": [{"songId": "ky-49492", "brand": "KY", "number": "49492"}],
        "chartTags": ["popular"],
        "popularRank": 7,
        "updatedAt": "2027-01-01T00:00:00Z",
    }


def test_song_has_its_title_parts_and_guests(client, importer):
    importer.import_songs("TJ", [(1, "봄날(벚꽃)(도깨비OST) MR", "지코(Feat.수란)")])

    [song] = client.get("/catalog/delta").json()["songs"]

    assert song == song | {
        "mainTitle": "봄날",
        "subtitle": "벚꽃",
        "series": "도깨비",
        "versionLabel": "MR",
        "performers": [
            {"id": "지코", "name": "지코"},
            {"id": "수란", "name": "수란", "isGuest": True},
        ],
    }


def test_empty_catalog_has_one_empty_page(client):
    assert fetch_pages(client) == [
        {"version": 0, "songs": [], "removedSongIds": [], "totalCount": 0, "nextCursor": None}
    ]


def test_pages_have_chart_songs_first_then_follow_brand_and_number(client, importer):
    importer.import_songs("TJ", [(100, "a", "A"), (9, "b", "B"), (500, "c", "C"), (200, "e", "E")])
    importer.import_songs("KY", [(700, "d", "D")])
    importer.import_charts([("TJ", "popular", 1, 500)])

    assert [set(list_song_ids([page])) for page in fetch_pages(client)] == [
        {"tj-500", "ky-700"},
        {"tj-9", "tj-100"},
        {"tj-200"},
    ]


def test_every_page_has_the_total_count(client, importer):
    importer.import_songs("TJ", build_song_rows(5))

    assert [page["totalCount"] for page in fetch_pages(client)] == [5, 5, 5]


def test_sends_only_songs_changed_after_since(client, importer):
    importer.import_songs("TJ", build_song_rows(3))
    importer.import_songs("TJ", build_song_rows(4))

    assert list_song_ids(fetch_pages(client, since=1)) == ["tj-4"]


def test_pages_removals(client, importer):
    importer.import_songs("TJ", build_song_rows(4))
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)

    pages = fetch_pages(client, since=1)

    assert [page["removedSongIds"] for page in pages] == [["tj-2", "tj-3"], ["tj-4"]]


def test_full_download_has_no_removals(client, importer):
    importer.import_songs("TJ", build_song_rows(2))
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)

    assert [page["removedSongIds"] for page in fetch_pages(client)] == [[]]


def test_sends_a_removed_song_again_when_it_returns(client, importer):
    importer.import_songs("TJ", build_song_rows(2))
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)
    importer.import_songs("TJ", build_song_rows(2))

    assert list_song_ids(fetch_pages(client, since=2)) == ["tj-2"]


def test_cursor_from_before_an_import_gets_409(client, importer):
    importer.import_songs("TJ", build_song_rows(3))
    cursor = fetch_pages(client)[0]["nextCursor"]
    importer.import_songs("TJ", build_song_rows(4))

    response = client.get("/catalog/delta", params={"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (409, "catalog_version_changed")


def test_import_during_a_request_gets_409(app, client, importer):
    call_before_song_queries(app, lambda: importer.import_songs("TJ", build_song_rows(1)))

    assert client.get("/catalog/delta").status_code == 409


@pytest.mark.parametrize("since", [1, 10**30])
def test_since_ahead_of_the_catalog_gets_409(client, since):
    assert client.get("/catalog/delta", params={"since": since}).status_code == 409


@pytest.mark.parametrize("query", ["since=-1", "since=x", "cursor=x", "cursor=TJ.1.1.1.9999999999"])
def test_malformed_query_gets_422(client, query):
    assert client.get(f"/catalog/delta?{query}").status_code == 422


@pytest.mark.parametrize(
    ("accepted_encodings", "expected_encoding"),
    [("gzip", "gzip"), ("gzip, deflate, br", "br"), ("identity", None)],
)
def test_uses_the_smallest_accepted_encoding(client, accepted_encodings, expected_encoding):
    response = client.get("/catalog/delta", headers={"Accept-Encoding": accepted_encodings})

    assert response.headers.get("Content-Encoding") == expected_encoding


@pytest.mark.parametrize("encoding", ["gzip", "br"])
def test_compressed_page_has_the_content_of_the_plain_one(client, encoding):
    response = client.get("/catalog/delta", headers={"Accept-Encoding": encoding})
    plain_response = client.get("/catalog/delta", headers={"Accept-Encoding": "identity"})

    assert response.content == plain_response.content


def test_current_etag_gets_304(client):
    etag = client.get("/catalog/delta").headers["ETag"]

    assert client.get("/catalog/delta", headers={"If-None-Match": etag}).status_code == 304


def test_etag_from_before_an_import_gets_the_new_page(client, importer):
    etag = client.get("/catalog/delta").headers["ETag"]
    importer.import_songs("TJ", build_song_rows(1))

    assert client.get("/catalog/delta", headers={"If-None-Match": etag}).json()["version"] == 1


def test_repeated_download_does_not_query_the_songs(app, client, importer):
    importer.import_songs("TJ", build_song_rows(3))
    expected_pages = fetch_pages(client)
    call_before_song_queries(app, lambda: pytest.fail("The songs were queried again"))

    assert fetch_pages(client) == expected_pages
