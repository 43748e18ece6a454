import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.songs import SongRow
from hangok.importer.tables.table import read_table


def read_songs(directory, text):
    file_path = directory / "songs.json"
    file_path.write_text(text, encoding="utf-8")
    return [row for _, row in read_table(file_path, SongRow)]


def test_reads_an_array_of_objects(tmp_path):
    text = """[{"no": 103, "title": "가는 세월", "singer": "서유석", "lyricist": {"id": 1}},
               {"title": "가시", "no": "14684", "singer": null}]"""

    songs = read_songs(tmp_path, text)

    assert [(song.number, song.title, song.artist) for song in songs] == [
        (103, "가는 세월", "서유석"),
        (14684, "가시", ""),
    ]


def test_numeric_title_stays_as_written(tmp_path):
    assert read_songs(tmp_path, '[{"number": 1, "title": 2.0}]')[0].title == "2.0"


def test_reads_aliases_from_an_array(tmp_path):
    [song] = read_songs(tmp_path, '[{"number": 1, "titleAliases": ["봄날", "Spring Day"]}]')

    assert song.title_aliases == ("봄날", "Spring Day")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ('[{"number": 1, "title": "가', "not valid JSON"),
        ('[{"a":' * 100_000, "not valid JSON"),
        ('{"songs": []}', "Expected a JSON array of objects"),
        ('[{"number": 1, "title": {"ko": "가시"}}]', "expected text"),
        ('[{"number": 1, "title": "\\ud800"}]', "U\\+D800"),
    ],
    ids=["cut", "deeply nested", "object", "nested value", "lone surrogate"],
)
def test_refuses_other_json(tmp_path, text, expected_message):
    with pytest.raises(ImportRefusedError, match=expected_message):
        read_songs(tmp_path, text)
