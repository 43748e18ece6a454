import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.tables.notes import parse_note

HEADER = "number,title,artist,최고음"


@pytest.mark.parametrize(
    ("text", "expected_note"),
    [
        ("A4", 69),
        ("Bb4", 70),
        ("bb4", 70),
        ("C♯5", 73),
        ("2옥타브 라#", 70),
        ("2옥 라", 69),
        ("2옥시", 71),
        ("3옥타브 도", 72),
        ("2옥타브 시♭", 70),
        ("", None),
    ],
)
def test_parses_both_notations(text, expected_note):
    assert parse_note(text) == expected_note


@pytest.mark.parametrize("text", ["H4", "라", "69", "A", "A9", "A4~C5"])
def test_refuses_anything_else(importer, text):
    with pytest.raises(ImportRefusedError, match=r"column '최고음'.*expected a note"):
        importer.import_songs("TJ", [(1, "가시", "버즈", text)], HEADER)


def test_file_of_only_numbers_and_notes_updates_the_songs(importer, client):
    importer.import_songs("TJ", [(1, "가시", "버즈")])

    importer.import_songs("TJ", [(1, "2옥타브 라")], "number,highest_note")

    [song] = client.get("/catalog/delta").json()["songs"]
    assert (song["title"], song["highestNote"]) == ("가시", 69)


@pytest.mark.parametrize(
    ("song", "expected_note"),
    [
        (("가시", "버즈(Buzz)"), 69),
        (("가시 MR", "버즈"), 69),
        (("가시 (Live Ver.)", "버즈"), None),
        (("가시", "임창정"), None),
    ],
)
def test_note_serves_the_listings_of_the_same_arrangement(importer, song, expected_note):
    importer.import_songs("TJ", [(1, "가시", "버즈", "A4")], HEADER)

    importer.import_songs("KY", [(1, *song)])

    assert importer.load_derived("ky-1").highest_note == expected_note


def test_notes_that_disagree_are_not_shared(importer):
    rows = [(1, "가시", "버즈", "A4"), (2, "가시", "버즈", "B4"), (3, "가시", "버즈", "")]

    importer.import_songs("TJ", rows, HEADER)

    assert [importer.load_derived(f"tj-{n}").highest_note for n in (1, 2, 3)] == [69, 71, None]


def test_reassigned_number_loses_its_note(importer):
    importer.import_songs("TJ", [(1, "가시", "버즈", "A4")], HEADER)

    importer.import_songs("TJ", [(1, "밤편지", "아이유")])

    assert importer.load_derived("tj-1").highest_note is None
