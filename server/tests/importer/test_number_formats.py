import zipfile
from contextlib import contextmanager

import openpyxl
import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.songs import SongRow
from hangok.importer.table import read_table


def write_song(directory, title, title_format="General", number_format="General"):
    """Write one song in row 3, below an empty row and right of an empty column."""
    workbook = openpyxl.Workbook()
    worksheet = workbook.create_sheet("신곡 & 인기곡")
    for row in ([], [None, "곡번호", "제목"], [None, 48879, title]):
        worksheet.append(row)
    worksheet["B3"].number_format = number_format
    worksheet["C3"].number_format = title_format
    workbook.save(directory / "songs.xlsx")
    return directory / "songs.xlsx"


@contextmanager
def edit_members(file_path):
    with zipfile.ZipFile(file_path) as archive:
        members = {name: archive.read(name).decode() for name in archive.namelist()}
    yield members
    with zipfile.ZipFile(file_path, "w") as archive:
        for name, text in members.items():
            archive.writestr(name, text)


def replace_xml(file_path, old_text, new_text):
    with edit_members(file_path) as members:
        [name] = (name for name, text in members.items() if old_text in text)
        members[name] = members[name].replace(old_text, new_text)


def invalidate_styles(file_path):
    replace_xml(file_path, "cellXfs", "unknownElement")


def read_song(file_path):
    [(_, row)] = read_table(file_path, SongRow)
    return row


@pytest.mark.parametrize(
    ("value", "title_format", "expected_title"),
    [
        (1, "0%", "100%"),
        (0, "0%", "0%"),
        (1.11, "0.00%", "111%"),
        (0.999, "0.0%", "99.9%"),
        (1, "General", "1"),
        (99.9, "General", "99.9"),
        (119, "@", "119"),
        (119, "0_ ", "119"),
        (True, "General", "TRUE"),
    ],
)
def test_restores_a_title_that_is_stored_as_a_number(tmp_path, value, title_format, expected_title):
    assert read_song(write_song(tmp_path, value, title_format)).title == expected_title


@pytest.mark.parametrize("title_format", ['"$"#,##0', "#,##0", "# ?/?", "0.00E+00", "00000"])
def test_refuses_a_title_with_another_number_format(tmp_path, title_format):
    with pytest.raises(ImportRefusedError, match=r"Row 3, column '제목', value '1000': .*as text"):
        read_song(write_song(tmp_path, 1000, title_format))


def test_ignores_the_format_of_the_machine_number(tmp_path):
    assert read_song(write_song(tmp_path, "밤편지", number_format='0"번"')).number == 48879


def test_reads_the_format_in_a_column_after_z(tmp_path):
    file_path = write_song(tmp_path, 1, "0%")
    replace_xml(file_path, 'r="C', 'r="AA')

    assert read_song(file_path).title == "100%"


def test_reads_the_formats_of_a_sheet_with_a_relative_path(tmp_path):
    file_path = write_song(tmp_path, 1, "0%")
    replace_xml(file_path, 'Target="/xl/worksheets', 'Target="worksheets')

    assert read_song(file_path).title == "100%"


def test_reads_a_numeric_title_in_a_workbook_without_styles(tmp_path):
    file_path = write_song(tmp_path, 119)
    with edit_members(file_path) as members:
        del members["xl/styles.xml"]

    assert read_song(file_path).title == "119"


def test_reads_a_text_title_although_the_styles_are_invalid(tmp_path):
    file_path = write_song(tmp_path, "밤편지")
    invalidate_styles(file_path)

    assert read_song(file_path).title == "밤편지"


def test_refuses_a_numeric_title_if_the_styles_are_invalid(tmp_path):
    file_path = write_song(tmp_path, 1, "0%")
    invalidate_styles(file_path)

    with pytest.raises(ImportRefusedError, match="is damaged"):
        read_song(file_path)
