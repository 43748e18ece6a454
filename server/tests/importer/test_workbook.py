import tracemalloc
import zipfile
from contextlib import contextmanager

import openpyxl
import pytest

from hangok.importer.errors import ImportRefusedError
from hangok.importer.songs import SongRow
from hangok.importer.tables.table import read_table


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


@contextmanager
def edit_worksheet(file_path):
    workbook = openpyxl.load_workbook(file_path)
    yield workbook.worksheets[-1]
    workbook.save(file_path)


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


@pytest.mark.filterwarnings("ignore:Workbook contains no")
def test_reads_a_numeric_title_in_a_workbook_without_styles(tmp_path):
    file_path = write_song(tmp_path, 119)
    with edit_members(file_path) as members:
        del members["xl/styles.xml"]

    assert read_song(file_path).title == "119"


def test_ignores_a_note_to_the_right_of_the_header(tmp_path):
    file_path = write_song(tmp_path, "밤편지")
    with edit_worksheet(file_path) as worksheet:
        worksheet["F3"] = "확인"

    assert read_song(file_path).title == "밤편지"


def test_ignores_a_space_in_a_distant_cell(tmp_path):
    file_path = write_song(tmp_path, "밤편지")
    with edit_worksheet(file_path) as worksheet:
        worksheet["Z100000"] = " "

    assert read_song(file_path).title == "밤편지"


def test_refuses_a_workbook_with_malformed_xml(tmp_path):
    file_path = write_song(tmp_path, "밤편지")
    with edit_members(file_path) as members:
        members["xl/workbook.xml"] = "<workbook"

    with pytest.raises(ImportRefusedError, match="is damaged"):
        read_song(file_path)


@pytest.mark.parametrize("reference", ["Z1048576", "XFD4"])
def test_distant_cell_takes_little_memory(tmp_path, reference):
    file_path = write_song(tmp_path, "밤편지")
    with edit_worksheet(file_path) as worksheet:
        worksheet[reference] = " "

    assert measure_peak_bytes(file_path) < 50_000_000


def test_merged_columns_take_little_memory(tmp_path):
    file_path = write_song(tmp_path, "밤편지")
    with edit_members(file_path) as members:
        merged_range = '<mergeCells><mergeCell ref="E1:Z1048576"/></mergeCells>'
        name = "xl/worksheets/sheet2.xml"
        members[name] = members[name].replace("</sheetData>", f"</sheetData>{merged_range}")

    assert measure_peak_bytes(file_path) < 50_000_000


def measure_peak_bytes(file_path):
    tracemalloc.start()
    read_song(file_path)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes
