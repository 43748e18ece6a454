import pytest

from hangok.importer.errors import ImportRefusedError

LINK = ("link", "TJ 2", "KY 12")
UNLINK = ("unlink", "TJ 1", "KY 11")
TJ_SONGS = [(1, "봄날", "방탄소년단"), (2, "홍련화(귀멸의칼날OST)", "리사"), (3, "좋은 날", "IU")]


@pytest.fixture(autouse=True)
def import_songs(importer):
    importer.write_default_data("artist_aliases.csv", [("방탄소년단", "BTS|Bangtan Boys")])
    importer.write_default_data("artist_nicknames.csv", [("방탄소년단", "방탄")])
    importer.write_default_data("title_aliases.csv", [("봄날", "BTS", "Spring Day")])
    importer.write_default_data("series_aliases.csv", [("귀멸의 칼날", "귀칼|Demon Slayer")])
    importer.import_songs("TJ", TJ_SONGS)
    importer.import_songs(
        "KY", [(11, "봄날", "BTS"), (12, "紅蓮華", "織部里沙"), (13, "너랑 나", "아이유(IU)")]
    )


def load_links(importer, *song_ids):
    return [importer.load_derived(song_id).equivalent_song_ids for song_id in song_ids]


def test_link_applies_in_both_directions(importer):
    importer.import_corrections([LINK])

    assert load_links(importer, "tj-2", "ky-12") == [("ky-12",), ("tj-2",)]


def test_link_makes_one_work(importer):
    importer.import_corrections([LINK])

    assert importer.load_derived("tj-2").work_id == importer.load_derived("ky-12").work_id


def test_link_chooses_among_duplicates(importer):
    importer.import_songs("KY", [(99, "봄날", "BTS")])

    importer.import_corrections([("link", "tj-1", "ky-99")])

    assert load_links(importer, "tj-1") == [("ky-99",)]


def test_later_link_of_a_song_replaces_the_earlier(importer):
    importer.import_corrections([("link", "TJ 2", "KY 13")])

    importer.import_corrections([LINK])

    assert load_links(importer, "tj-2", "ky-13") == [("ky-12",), ()]


def test_unlink_applies_in_both_directions(importer):
    importer.import_corrections([UNLINK])

    assert load_links(importer, "tj-1", "ky-11") == [(), ()]


def test_unlink_also_separates_a_duplicate(importer):
    importer.import_songs("KY", [(99, "봄날", "BTS")])

    importer.import_corrections([UNLINK])

    assert load_links(importer, "tj-1", "ky-99") == [(), ()]


def test_unlink_keeps_a_duplicate_that_is_linked(importer):
    importer.import_songs("KY", [(99, "봄날", "BTS")])

    importer.import_corrections([UNLINK, ("link", "TJ 1", "KY 99")])

    assert load_links(importer, "tj-1", "ky-11") == [("ky-99",), ()]


def test_link_replaces_the_unlink_of_its_pair(importer):
    importer.import_corrections([UNLINK])

    importer.import_corrections([("link", "KY 11", "TJ 1")])

    assert load_links(importer, "tj-1") == [("ky-11",)]


def test_corrections_outlast_a_later_list(importer):
    importer.import_corrections([LINK, UNLINK])

    importer.import_songs("TJ", [(1, "봄 날", "BTS"), *TJ_SONGS[1:]], remove_missing=True)

    assert load_links(importer, "tj-1", "tj-2") == [(), ("ky-12",)]


def test_link_of_a_removed_song_is_suspended(importer):
    importer.import_corrections([LINK])

    importer.import_songs("TJ", TJ_SONGS[:1], remove_missing=True)

    assert load_links(importer, "ky-12") == [()]


def test_reassigned_number_loses_its_corrections(importer):
    importer.import_corrections([LINK])

    importer.import_songs("TJ", [(2, "가시", "버즈")])

    assert load_links(importer, "tj-2") == [()]


def test_remove_missing_retracts_a_correction(importer):
    importer.import_corrections([UNLINK])

    importer.import_corrections([], remove_missing=True)

    assert load_links(importer, "tj-1") == [("ky-11",)]


@pytest.mark.parametrize(
    ("artist", "alias", "expected_aliases"),
    [
        ("방탄소년단", "bangtan boys", ("BTS", "방탄")),
        ("BTS", "Bangtan Boys", ("BTS", "방탄")),
        ("BTS", "방탄", ("BTS", "Bangtan Boys")),
    ],
)
def test_removes_a_default_alias(importer, artist, alias, expected_aliases):
    importer.import_corrections([("remove_alias", artist, alias)])

    assert importer.load_derived("tj-1").performers[0].aliases == expected_aliases


def test_removes_a_learned_alias_from_both_names(importer):
    importer.import_corrections([("remove_alias", "아이유", "IU")])

    assert [importer.load_derived(key).artist_aliases for key in ("tj-3", "ky-13")] == [(), ()]


def test_removes_a_title_alias_from_the_whole_work(importer):
    importer.import_corrections([("remove_title_alias", "TJ 1", "Spring Day")])

    assert importer.load_derived("ky-11").title_aliases == ()


def test_removes_a_series_alias(importer):
    importer.import_corrections([("remove series alias", "귀멸의 칼날", "귀칼")])

    assert importer.load_derived("tj-2").series_aliases == ("Demon Slayer",)


@pytest.mark.parametrize(("alias", "expected_count"), [("BST", 1), ("BTS", 0)])
def test_warns_of_an_alias_that_does_not_exist(importer, alias, expected_count):
    summary = importer.import_corrections([("remove_alias", "방탄소년단", alias)])

    assert len(summary.warnings) == expected_count


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([("merge", "TJ 1", "KY 11")], "column 'action'"),
        ([("link", "1", "KY 11")], "such as TJ 48879"),
        ([("link", "TJ 1", "TJ 2")], "another brand"),
        ([("link", "TJ 1", "KY 404")], "brand KY has no song"),
        ([UNLINK, ("link", "KY 11", "TJ 1")], "opposite action"),
    ],
)
def test_refuses_an_invalid_row(importer, rows, expected_message):
    with pytest.raises(ImportRefusedError, match=expected_message):
        importer.import_corrections(rows)
