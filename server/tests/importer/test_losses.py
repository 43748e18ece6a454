import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.losses import MAX_LOST_COUNT
from tests.support.import_driver import build_song_rows

SONG_COUNT = 60
SONGS = build_song_rows(SONG_COUNT)
CHART = [("TJ", "popular", number, number) for number, *_ in SONGS]


@pytest.fixture(autouse=True)
def import_songs(importer):
    importer.import_songs("TJ", SONGS)


def test_refuses_a_large_removal(importer):
    with pytest.raises(ImportRefusedError, match=r"(?s)remove 58 of 60 TJ songs.*--force"):
        importer.import_songs("TJ", SONGS[:2], remove_missing=True)


def test_force_accepts_a_large_removal(importer):
    summary = importer.import_songs("TJ", SONGS[:2], remove_missing=True, force=True)

    assert summary.file_changes.removed_count == 58


def test_accepts_a_small_removal(importer):
    summary = importer.import_songs("TJ", SONGS[MAX_LOST_COUNT:], remove_missing=True)

    assert summary.file_changes.removed_count == MAX_LOST_COUNT


def test_refuses_a_large_loss_of_links(importer):
    importer.import_songs("KY", SONGS)

    with pytest.raises(ImportRefusedError, match="60 of 60 links of KY songs"):
        importer.import_songs("TJ", [(number, title, "") for number, title, _ in SONGS])


def test_refuses_a_much_shorter_chart(importer):
    importer.import_charts(CHART)

    with pytest.raises(ImportRefusedError, match="55 of 60 entries of the TJ popular chart"):
        importer.import_charts(CHART[:5])


def test_accepts_a_chart_of_other_songs(importer):
    importer.import_charts(CHART[:30])

    assert importer.import_charts(CHART[30:]).file_changes.removed_count == 30


def test_first_chart_file_may_be_shorter_than_the_derived_chart(importer):
    rows = [(number, "2020-01-01") for number, *_ in SONGS]
    importer.import_songs("TJ", rows, "number,release_date")

    assert importer.import_charts([("TJ", "new", 1, 1)]).is_new_version


def test_refuses_a_large_removal_of_lyrics(importer):
    importer.import_lyrics([("TJ", number, "아리랑") for number, *_ in SONGS])

    with pytest.raises(ImportRefusedError, match="59 of 60 lyrics"):
        importer.import_lyrics([("TJ", 1, "아리랑")], remove_missing=True)


def test_refuses_a_large_removal_of_aliases(importer):
    importer.import_aliases([("버즈", f"Alias {number}") for number in range(20)])

    with pytest.raises(ImportRefusedError, match="20 of 20 aliases"):
        importer.import_aliases([], remove_missing=True)


def test_file_without_titles_skips_a_few_unknown_numbers(importer):
    rows = [(number, "A4") for number in range(1, SONG_COUNT + 2)]

    [warning] = importer.import_songs("TJ", rows, "number,highest_note").warnings

    assert "value '61'" in warning


def test_file_without_titles_is_refused_for_many_unknown_numbers(importer):
    with pytest.raises(ImportRefusedError, match="2 of 3 numbers are not in the catalog"):
        importer.import_songs("TJ", [(1, "A4"), (98, "A4"), (99, "A4")], "number,highest_note")


@pytest.mark.parametrize("last_row", ["8890,너를\n", "8890,너를 위해,임재", "8890,너를 위해,"])
def test_refuses_a_last_row_that_is_the_start_of_the_stored_song(importer, tmp_path, last_row):
    importer.import_songs("TJ", [(8890, "너를 위해", "임재범")])
    file_path = tmp_path / "cut.csv"
    file_path.write_text(f"number,title,artist\n{last_row}", encoding="utf-8")

    with pytest.raises(ImportRefusedError, match="probably cut off"):
        importer.import_song_file("TJ", file_path)
