import pytest

from hangok.importer.summary import MAX_EXAMPLE_COUNT, format_groups
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def import_linked_chart_song(importer):
    importer.import_songs("TJ", [(1, "밤편지", "IU"), (2, "가시", "버즈")])
    importer.import_songs("KY", [(11, "밤편지", "IU")])
    importer.import_charts([("TJ", "popular", 1, 1)])


def format_summary(summary):
    return "\n".join(format_groups(summary.groups))


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ((3, "좋니", "윤종신"), "Added songs: 1\n  TJ 3 좋니 / 윤종신"),
        ((2, "가시", "버즈"), "Removed songs: 1\n  TJ 1 밤편지 / IU"),
        ((1, "밤 편지", "IU"), "Respelled titles: 1\n  TJ 1 밤 편지 / IU: 밤편지 → 밤 편지"),
        ((1, "좋은 날", "IU"), "Reassigned numbers: 1\n  TJ 1 밤편지 / IU → 좋은 날 / IU"),
        ((1, "좋은 날", "IU"), "Lost links: 1\n  KY 11 밤편지 / IU: TJ 1 → none"),
        ((1, "좋은 날", "IU"), "TJ popular chart, 1 → 0 songs, 1 → 0 linked"),
    ],
)
def test_shows_an_example_of_each_change(importer, row, expected_text):
    assert expected_text in format_summary(importer.import_songs("TJ", [row], remove_missing=True))


def test_shows_a_changed_note_by_its_name(importer):
    summary = importer.import_songs("TJ", [(2, "2옥타브 라#")], "number,highest_note")

    assert format_summary(summary) == "Changed highest notes: 1\n  TJ 2 가시 / 버즈: none → A#4"


def test_shows_the_songs_that_enter_and_leave_a_chart(importer):
    lines = format_groups(importer.import_charts([("TJ", "popular", 1, 2)]).groups)

    assert lines[1:] == ["  TJ 2 가시 / 버즈: rank none → 1", "  TJ 1 밤편지 / IU: rank 1 → none"]


def test_limits_the_examples(importer):
    [group] = [g for g in importer.import_songs("DAM", build_song_rows(5)).groups if g.examples]

    assert (group.change_count, len(group.examples)) == (5, MAX_EXAMPLE_COUNT)


def test_unchanged_file_shows_nothing(importer):
    assert format_summary(importer.import_songs("KY", [(11, "밤편지", "IU")])) == ""
