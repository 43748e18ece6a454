from datetime import date

import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.summary import ChangeCounts
from tests.support.import_driver import build_song_rows

DATED_HEADER = "number,title,artist,release_date"


def test_counts_added_changed_and_removed_songs(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈"), (2, "좋니", "윤종신"), (3, "응급실", "izi")])

    rows = [(1, "가시", "버즈"), (2, "좋니?", "윤종신"), (4, "고해", "임재범")]
    summary = importer.import_songs("TJ", rows, remove_missing=True)

    assert summary.file_changes == ChangeCounts(added_count=1, changed_count=1, removed_count=1)


def test_keeps_songs_that_the_file_lacks(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈")])

    importer.import_songs("TJ", [(2, "좋니", "윤종신")])

    assert importer.load_catalog().imported.songs.keys() == {"tj-1", "tj-2"}


def test_remove_missing_affects_only_the_imported_brand(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈")])
    importer.import_songs("KY", [(1, "고해", "임재범")])

    importer.import_songs("TJ", [(2, "좋니", "윤종신")], remove_missing=True)

    assert importer.load_catalog().imported.songs.keys() == {"tj-2", "ky-1"}


def test_repeated_import_changes_nothing(importer):
    importer.import_songs("TJ", build_song_rows(3))
    expected_catalog = importer.load_catalog()

    importer.import_songs("TJ", build_song_rows(3))

    assert importer.load_catalog() == expected_catalog


def test_absent_column_keeps_the_stored_value(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈", "2005-03-03")], DATED_HEADER)

    importer.import_songs("TJ", [(1, "Thorn")], "number,title_aliases")

    song = importer.load_song("tj-1")
    assert (song.title, song.release_date) == ("가시", date(2005, 3, 3))


def test_removed_song_returns_with_the_values_of_absent_columns(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈", "2005-03-03")], DATED_HEADER)
    importer.import_songs("TJ", [(2, "좋니", "윤종신")], remove_missing=True)

    importer.import_songs("TJ", [(1, "가시", "버즈")])

    assert importer.load_song("tj-1").release_date == date(2005, 3, 3)


def test_removed_song_does_not_return_as_a_new_song(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈")])
    importer.import_songs("TJ", [(2, "좋니", "윤종신")], remove_missing=True)

    importer.import_songs("TJ", [(1, "가시", "버즈")])

    assert importer.load_derived("tj-1").new_rank is None


def test_empty_cell_clears_the_stored_value(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈", "2005-03-03")], DATED_HEADER)

    importer.import_songs("TJ", [(1, "가시", "버즈", "")], DATED_HEADER)

    assert importer.load_song("tj-1").release_date is None


def test_percent_encodes_artwork_url(importer):
    rows = [(1, "가시", "버즈", "https://example.com/가 1%20.jpg")]

    importer.import_songs("TJ", rows, "number,title,artist,artwork_url")

    assert importer.load_song("tj-1").artwork_url == "https://example.com/%EA%B0%80%201%20.jpg"


def test_refuses_artwork_url_without_https(importer):
    rows = [(1, "가시", "버즈", "http://example.com/1.jpg")]

    with pytest.raises(ImportRefusedError, match="expected a URL that starts with https://"):
        importer.import_songs("TJ", rows, "number,title,artist,artwork_url")


def test_accepts_identical_duplicate_rows(importer):
    summary = importer.import_songs("TJ", [(1, "가시", "버즈"), (1, "가시", "버즈")])

    assert summary.file_changes == ChangeCounts(added_count=1)


def test_refuses_one_number_with_two_titles(importer):
    with pytest.raises(ImportRefusedError, match="Row 3, column 'number', value '1': row 2 has"):
        importer.import_songs("TJ", [(1, "가시", "버즈"), (1, "겁쟁이", "버즈")])


def test_refuses_new_song_without_artist_column(importer):
    with pytest.raises(ImportRefusedError, match="needs the column 'artist'"):
        importer.import_songs("TJ", [(1, "가시")], "number,title")


def test_file_without_titles_does_not_restore_a_removed_song(importer):
    importer.import_songs("TJ", build_song_rows(2))
    importer.import_songs("TJ", build_song_rows(1), remove_missing=True)

    with pytest.raises(ImportRefusedError, match="needs the column 'title'"):
        importer.import_songs("TJ", [(2, "2005-03-03")], "number,release_date")


def test_refuses_row_of_another_brand(importer):
    with pytest.raises(ImportRefusedError, match="column 'brand', value 'KY': --brand is TJ"):
        importer.import_songs("TJ", [("ky", 1, "가시", "버즈")], "brand,number,title,artist")


def test_invalid_last_row_prevents_every_change(importer):
    with pytest.raises(ImportRefusedError):
        importer.import_songs("TJ", [(1, "가시", "버즈"), ("x", "좋니", "윤종신")])

    assert importer.load_catalog().imported.songs == {}


def test_refuses_file_that_reassigns_many_numbers(importer):
    importer.import_songs("TJ", build_song_rows(5))

    with pytest.raises(ImportRefusedError, match=r"(?s)5 of 5 existing TJ.*another brand's list"):
        importer.import_songs("TJ", build_song_rows(5, prefix="Other"))


def test_refusal_names_the_brand_that_the_file_matches(importer):
    importer.import_songs("TJ", build_song_rows(5))
    importer.import_songs("KY", build_song_rows(5, prefix="Other"))

    with pytest.raises(ImportRefusedError, match="use --brand KY"):
        importer.import_songs("TJ", build_song_rows(5, prefix="Other"))


def test_accepts_two_reassigned_numbers(importer):
    importer.import_songs("TJ", build_song_rows(5))

    summary = importer.import_songs("TJ", build_song_rows(2, prefix="Other"))

    assert summary.file_changes == ChangeCounts(changed_count=2)


def test_force_accepts_many_reassigned_numbers(importer):
    importer.import_songs("TJ", build_song_rows(5))

    summary = importer.import_songs("TJ", build_song_rows(5, prefix="Other"), force=True)

    assert summary.file_changes == ChangeCounts(changed_count=5)


@pytest.mark.parametrize(
    ("stored_title", "converted_title"),
    [("0310", "310"), ("+82", "82"), ("2.0", "2"), ("24/7", "07월 24일"), ("1:1", "1:01")],
)
def test_refuses_a_title_that_a_spreadsheet_converted(importer, stored_title, converted_title):
    importer.import_songs("TJ", [(1, stored_title, "백예린")])

    with pytest.raises(
        ImportRefusedError, match=f"Row 2, column 'title', value '{converted_title}'"
    ):
        importer.import_songs("TJ", [(1, converted_title, "백예린")])


def test_refuses_an_artist_that_a_spreadsheet_converted(importer):
    importer.import_songs("TJ", [(1, "그녀석의여자", "24/7")])

    with pytest.raises(ImportRefusedError, match=r"column 'artist', .*converted the stored '24/7'"):
        importer.import_songs("TJ", [(1, "그녀석의여자", "24-Jul")])


def test_accepts_the_repair_of_a_converted_title(importer):
    importer.import_songs("TJ", [(1, "310", "백예린")])

    importer.import_songs("TJ", [(1, "0310", "백예린")])

    assert importer.load_song("tj-1").title == "0310"


def test_force_accepts_a_change_that_resembles_a_conversion(importer):
    importer.import_songs("TJ", [(1, "0310", "백예린")])

    importer.import_songs("TJ", [(1, "310", "백예린")], force=True)

    assert importer.load_song("tj-1").title == "310"


def test_refuses_to_remove_every_song_with_an_empty_file(importer):
    importer.import_songs("TJ", build_song_rows(1))

    with pytest.raises(ImportRefusedError, match="no songs"):
        importer.import_songs("TJ", [], remove_missing=True)


def test_forced_empty_file_removes_the_brand(importer):
    importer.import_songs("TJ", build_song_rows(1))
    importer.import_songs("JT", build_song_rows(1))

    importer.import_songs("JT", [], remove_missing=True, force=True)

    assert importer.load_catalog().imported.brands == ("TJ",)
