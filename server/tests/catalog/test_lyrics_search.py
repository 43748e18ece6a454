import logging

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hangok.catalog.lyrics_search import MAX_MATCH_COUNT, SEARCH_RATE_LIMIT
from hangok.catalog.schemas import MAX_LYRICS_QUERY_LENGTH
from tests.support.import_driver import build_song_rows

PATH = "/catalog/lyrics-search"
ARIRANG = "아리랑 고개로 넘어간다\n\n나를 버리고 가시는 님은\n십 리도 못 가서 발병 난다"


@pytest.fixture(autouse=True)
def import_lyrics(importer):
    importer.import_songs("TJ", build_song_rows(3))
    importer.import_lyrics([("TJ", 1, ARIRANG), ("TJ", 2, "Oh, my darling ＣＬＥＭＥＮＴＩＮＥ!")])


def search_lyrics(client, query):
    return client.post(PATH, json={"query": query}).raise_for_status().json()["matches"]


def search_song_ids(client, query):
    return [match["songId"] for match in search_lyrics(client, query)]


def test_returns_the_matching_line(client):
    assert search_lyrics(client, "버리고 가시는") == [
        {"songId": "tj-1", "line": "나를 버리고 가시는 님은", "matchedText": "버리고 가시는"}
    ]


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("십리도못가서", "십 리도 못 가서"),
        ("발 병, 난다!", "발병 난다"),
        ("oh my DARLING", "Oh, my darling"),
        ("clementine", "ＣＬＥＭＥＮＴＩＮＥ"),
        ("\u1107\u1161\u11af병난", "발병 난"),
        ('"아리랑* ^(고개', "아리랑 고개"),
    ],
)
def test_ignores_spacing_punctuation_case_and_width(client, query, expected_text):
    assert [match["matchedText"] for match in search_lyrics(client, query)] == [expected_text]


def test_joins_the_lines_of_a_longer_match(client):
    [match] = search_lyrics(client, "넘어간다 나를")

    assert match["line"] == "아리랑 고개로 넘어간다 / 나를 버리고 가시는 님은"


def test_shortens_a_long_line(client, importer):
    importer.import_lyrics([("TJ", 3, f"{'가' * 100}도라지{'나' * 100}")])

    assert search_lyrics(client, "도라지")[0]["line"] == f"…{'가' * 30}도라지{'나' * 30}…"


def test_does_not_match_trigrams_that_are_apart(client, importer):
    importer.import_lyrics([("TJ", 3, "가나다 마 나다라")])

    assert search_song_ids(client, "가나다라") == []


def test_ranks_by_popularity(client, importer):
    importer.import_lyrics([("TJ", 3, ARIRANG)])
    importer.import_charts([("TJ", "popular", 1, 3)])

    assert search_song_ids(client, "아리랑") == ["tj-3", "tj-1"]


def test_returns_one_match_per_work(client, importer):
    importer.import_songs("TJ", [(9, "Song 1 MR", "Song artist")])
    importer.import_lyrics([("TJ", 9, ARIRANG)])

    assert search_song_ids(client, "아리랑") == ["tj-1"]


def test_limits_the_number_of_matches(client, importer):
    rows = build_song_rows(MAX_MATCH_COUNT + 1)
    importer.import_songs("TJ", rows)
    importer.import_lyrics([("TJ", number, ARIRANG) for number, *_ in rows])

    assert len(search_lyrics(client, "아리랑")) == MAX_MATCH_COUNT


def test_does_not_find_replaced_lyrics(client, importer):
    importer.import_lyrics([("TJ", 2, "도라지")])

    assert search_song_ids(client, "darling") == []


def test_does_not_find_a_removed_song(client, importer):
    importer.import_songs("TJ", build_song_rows(3)[1:], remove_missing=True)

    assert search_song_ids(client, "아리랑") == []


@pytest.mark.parametrize("query", ["", "사랑", "사 랑?!"])
def test_refuses_a_query_of_fewer_than_3_letters(client, query):
    assert client.post(PATH, json={"query": query}).json()["reason"] == "query_too_short"


def test_refuses_a_long_query(client):
    query = "가" * (MAX_LYRICS_QUERY_LENGTH + 1)

    assert client.post(PATH, json={"query": query}).status_code == 422


def test_limits_the_rate(client):
    for _ in range(SEARCH_RATE_LIMIT.max_count):
        search_lyrics(client, "아리랑")

    assert client.post(PATH, json={"query": "아리랑"}).status_code == 429


def test_log_has_no_query(client, caplog):
    with caplog.at_level(logging.INFO):
        search_lyrics(client, "clementine")

    assert PATH in caplog.text
    assert "clementine" not in caplog.text


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(query=st.text(max_size=30))
def test_any_text_is_a_valid_query(client, query):
    assert client.post(PATH, json={"query": f"{query} 도라지"}).json() == {"matches": []}
