from dataclasses import astuple

import pytest

from hangok.importer.defaults import DEFAULT_DATA_DIRECTORY, load_default_data
from hangok.importer.pipeline import update_derived_fields


@pytest.fixture(autouse=True)
def write_artist_aliases(importer):
    importer.write_default_data("artist_aliases.csv", [("방탄소년단", "BTS|Bangtan Boys")])


def test_every_shipped_file_has_valid_rows():
    assert all(astuple(load_default_data(DEFAULT_DATA_DIRECTORY)))


def test_artist_gets_the_usual_name_and_the_aliases(importer):
    importer.import_songs("TJ", [(1, "봄날", "BTS")])

    [performer] = importer.load_derived("tj-1").performers
    assert (performer.name, performer.aliases) == ("방탄소년단", ("BTS", "Bangtan Boys"))


def test_name_with_a_comma_is_one_artist(importer):
    importer.write_default_data(
        "artist_aliases.csv", [("Earth, Wind & Fire", "어스 윈드 앤 파이어")]
    )

    importer.import_songs("KY", [(1, "September", "Earth,Wind & Fire")])

    assert len(importer.load_derived("ky-1").performers) == 1


def test_operators_alias_precedes_the_default_ones(importer):
    importer.import_aliases([("방탄소년단", "防弾少年団")])

    importer.import_songs("TJ", [(1, "봄날", "방탄소년단")])

    assert importer.load_derived("tj-1").artist_aliases == ("防弾少年団", "BTS", "Bangtan Boys")


def test_operator_can_give_a_default_alias_to_another_artist(importer):
    importer.import_aliases([("비투식스", "BTS")])

    importer.import_songs("TJ", [(1, "봄날", "방탄소년단")])

    assert importer.load_derived("tj-1").artist_aliases == ("Bangtan Boys",)


def test_nickname_follows_the_aliases(importer):
    importer.write_default_data("artist_nicknames.csv", [("BTS", "방탄")])

    importer.import_songs("TJ", [(1, "봄날", "방탄소년단")])

    assert importer.load_derived("tj-1").performers[0].aliases == ("BTS", "Bangtan Boys", "방탄")


def test_nickname_does_not_join_two_artists(importer):
    importer.write_default_data("artist_nicknames.csv", [("방탄소년단", "방탄")])

    importer.import_songs("TJ", [(1, "오빠 믿지", "방탄")])

    assert importer.load_derived("tj-1").performers[0].id == "방탄"


@pytest.mark.parametrize(
    ("song", "expected_aliases"),
    [
        (("봄날", "BTS"), ("Spring Day",)),
        (("봄 날 (Remix)", "방탄소년단"), ("Spring Day",)),
        (("봄날", "김범수"), ()),
    ],
)
def test_title_alias_applies_to_the_work_under_any_name(importer, song, expected_aliases):
    importer.write_default_data("title_aliases.csv", [("봄날", "방탄소년단", "Spring Day")])

    importer.import_songs("TJ", [(1, *song)])

    assert importer.load_derived("tj-1").title_aliases == expected_aliases


def test_operators_reading_precedes_the_default_title(importer):
    importer.write_default_data("title_aliases.csv", [("紅蓮華", "LiSA", "홍련화")])

    importer.import_songs(
        "TJ", [(1, "紅蓮華", "LiSA", "구렌게")], "number,title,artist,title_aliases"
    )

    assert importer.load_derived("tj-1").korean_title == "구렌게"


@pytest.mark.parametrize("series", ["鬼滅の刃", "鬼滅の刃 遊郭編", "Demon Slayer 2"])
def test_series_alias_applies_under_any_name_and_season(importer, series):
    importer.write_default_data("series_aliases.csv", [("鬼滅の刃", "귀멸의 칼날|Demon Slayer")])

    importer.import_songs("TJ", [(1, f"紅蓮華({series} OP)", "LiSA")])

    assert "귀멸의 칼날" in importer.load_derived("tj-1").series_aliases


def test_known_song_is_more_popular(importer):
    importer.write_default_data("known_songs.csv", [("봄날", "BTS", 3)])

    importer.import_songs("TJ", [(1, "봄날", "김범수"), (2, "봄날", "방탄소년단")])

    assert importer.load_derived("tj-2").popularity > importer.load_derived("tj-1").popularity


def test_known_song_keeps_its_spelling(importer):
    importer.write_default_data("known_songs.csv", [("밤편지", "아이유", 1)])
    importer.import_songs("TJ", [(1, "밤편지", "아이유")])

    importer.import_songs("KY", [(1, "밤 편지", "아이유")])

    assert importer.load_derived("tj-1").main_title is None


def test_known_song_gives_its_spacing_to_the_other_brand(importer):
    importer.write_default_data("known_songs.csv", [("밤편지", "아이유", 1)])
    importer.import_songs("TJ", [(1, "밤편지", "아이유")])

    importer.import_songs("KY", [(1, "밤 편지", "아이유")])

    assert importer.load_derived("ky-1").main_title == "밤편지"


def test_new_default_data_applies_without_an_import(importer):
    importer.import_songs("TJ", [(1, "봄날", "방탄소년단")])
    importer.write_default_data("title_aliases.csv", [("봄날", "방탄소년단", "Spring Day")])

    update_derived_fields(importer.context)

    assert importer.load_derived("tj-1").title_aliases == ("Spring Day",)
