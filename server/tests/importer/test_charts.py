from datetime import date, timedelta

import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.songs import MAX_MONTHLY_ADDITION_COUNT
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def import_linked_songs(importer):
    importer.import_songs("TJ", build_song_rows(101))
    importer.import_songs("KY", build_song_rows(3))


def load_ranks(importer, brand, chart):
    """Return the machine numbers of a chart by rank."""
    catalog = importer.load_catalog()
    return {
        rank: song.number
        for song in catalog.imported.songs.values()
        if song.brand == brand
        and (rank := getattr(catalog.derived_songs[song.id], f"{chart}_rank"))
    }


def import_release_dates(importer, numbers):
    rows = [(number, date(2020, 1, 1) - timedelta(days=number)) for number in numbers]
    importer.import_songs("TJ", rows, "number,release_date")


def test_chart_file_replaces_the_chart_that_it_lists(importer):
    importer.import_charts([("TJ", "popular", 1, 1), ("TJ", "popular", 2, 2)])

    importer.import_charts([("tj", "인기곡", 1, 3)])

    assert load_ranks(importer, "TJ", "popular") == {1: 3}


def test_chart_file_keeps_the_charts_that_it_does_not_list(importer):
    importer.import_charts([("TJ", "popular", 1, 1)])

    importer.import_charts([("KY", "popular", 1, 2), ("TJ", "classic", 1, 3)])

    assert load_ranks(importer, "TJ", "popular") == {1: 1}


def test_remove_missing_restores_new_by_date(importer):
    import_release_dates(importer, [1])
    importer.import_charts([("TJ", "new", 1, 2)])

    importer.import_charts([("TJ", "popular", 1, 3)], remove_missing=True)

    assert load_ranks(importer, "TJ", "new") == {1: 1}


def test_reassigned_number_loses_the_previous_songs_rank(importer):
    importer.import_charts([("TJ", "popular", 1, 1), ("TJ", "popular", 2, 2)])

    importer.import_songs("TJ", [(1, "가시", "버즈")])

    assert load_ranks(importer, "TJ", "popular") == {2: 2}


def test_removed_number_loses_its_rank_when_another_song_gets_it(importer):
    importer.import_charts([("KY", "popular", 1, 3)])
    importer.import_songs("KY", build_song_rows(2), remove_missing=True)

    importer.import_songs("KY", [(3, "가시", "버즈")])

    assert load_ranks(importer, "KY", "popular") == {}


def test_refuses_unknown_number(importer):
    with pytest.raises(ImportRefusedError, match="Row 2, column 'number', value '4': brand KY"):
        importer.import_charts([("KY", "popular", 1, 4)])


def test_refuses_brand_that_is_not_latin(importer):
    with pytest.raises(ImportRefusedError, match=r"value '금영': .* such as TJ or KY"):
        importer.import_charts([("금영", "popular", 1, 1)])


def test_refuses_song_with_two_ranks(importer):
    with pytest.raises(ImportRefusedError, match="already has rank 1"):
        importer.import_charts([("TJ", "popular", 1, 1), ("TJ", "popular", 2, 1)])


def test_new_is_empty_after_a_first_import_without_dates(importer):
    assert load_ranks(importer, "TJ", "new") == {}


def test_new_lists_the_latest_100_songs_by_release_date(importer):
    import_release_dates(importer, range(1, 102))

    assert load_ranks(importer, "TJ", "new") == {number: number for number in range(1, 101)}


def test_new_dates_an_undated_song_by_the_import_that_added_it(importer):
    import_release_dates(importer, [1])

    importer.import_songs("TJ", [(500, "밤양갱", "비비")])

    assert load_ranks(importer, "TJ", "new") == {1: 500, 2: 1}


def test_catch_up_import_does_not_fill_new(importer):
    importer.import_songs("TJ", build_song_rows(101 + MAX_MONTHLY_ADDITION_COUNT + 1))

    assert load_ranks(importer, "TJ", "new") == {}


def test_new_dates_an_added_song_by_its_linked_song(importer):
    import_release_dates(importer, [1, 50])

    importer.import_songs("KY", [(500, "Song 50", "Song artist")])

    assert load_ranks(importer, "KY", "new") == {1: 1, 2: 500}


def test_new_lists_the_most_popular_song_of_a_day_first(importer):
    importer.import_songs("TJ", [(1, "2020-01-01"), (50, "2020-01-01")], "number,release_date")

    assert load_ranks(importer, "TJ", "new") == {1: 1, 2: 50}


def test_new_omits_an_old_number_whose_song_another_brand_has_just_added(importer):
    rows = [(1, "2026-12-02"), (2, "2001-01-01"), (3, "2001-01-01")]

    importer.import_songs("TJ", rows, "number,release_date")

    assert load_ranks(importer, "KY", "new")[1] != 1


def test_new_ignores_a_date_long_after_all_others(importer):
    rows = [(*row, "2022-09-01") for row in build_song_rows(110)]
    rows.append((6148, "女の意地", "西田佐知子", "2023-10-13"))

    importer.import_songs("DAM", rows, "number,title,artist,release_date")

    assert 6148 not in load_ranks(importer, "DAM", "new").values()


def test_new_has_a_song_that_was_added_long_after_all_others(importer):
    header = "number,title,artist,release_date"
    importer.import_songs("DAM", [(*row, "2022-09-01") for row in build_song_rows(110)], header)

    importer.import_songs("DAM", [(500, "밤양갱", "비비", "2024-02-13")], header)

    assert load_ranks(importer, "DAM", "new")[1] == 500


def test_chart_file_overrides_new_by_date(importer):
    import_release_dates(importer, [1])

    importer.import_charts([("TJ", "new", 1, 2)])

    assert load_ranks(importer, "TJ", "new") == {1: 2}


def test_brand_without_dates_gets_new_through_links(importer):
    import_release_dates(importer, [3, 2])

    assert load_ranks(importer, "KY", "new") == {1: 2, 2: 3}


def test_own_new_songs_precede_the_linked_ones(importer):
    import_release_dates(importer, [2])

    importer.import_songs("KY", [(500, "밤양갱", "비비")])

    assert load_ranks(importer, "KY", "new") == {1: 500, 2: 2}


def test_brand_without_classics_gets_the_linked_songs_with_consecutive_ranks(importer):
    importer.import_charts(
        [("TJ", "classic", 1, 3), ("TJ", "classic", 2, 50), ("TJ", "classic", 3, 1)]
    )

    assert load_ranks(importer, "KY", "classic") == {1: 3, 2: 1}


def test_popular_is_not_derived_through_links(importer):
    importer.import_charts([("TJ", "popular", 1, 1)])

    assert load_ranks(importer, "KY", "popular") == {}
