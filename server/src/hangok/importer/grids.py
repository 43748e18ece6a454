"""Reads a CSV, TSV or XLSX file as rows of cells."""

import csv
import io
import zipfile
from collections.abc import Iterator, Sequence
from pathlib import Path

import charset_normalizer
from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, CellError

from hangok.importer.errors import ImportRefusedError

MAX_FILE_SIZE_BYTES = 100_000_000
MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES = 500_000_000
DELIMITERS = ",\t;|"
ENCODINGS = ["utf_8", "cp949", "utf_16"]

Grid = Iterator[Sequence[object]]


def read_grids(file_path: Path) -> dict[str, Grid]:
    """Return each candidate reading of the file by name: one per worksheet or per delimiter."""
    _check_size("The file", file_path.stat().st_size, MAX_FILE_SIZE_BYTES)
    if file_path.suffix.lower() == ".xlsx":
        return _read_workbook_grids(file_path)
    return _read_text_grids(file_path)


def _read_text_grids(file_path: Path) -> dict[str, Grid]:
    # threshold=1 keeps a valid decoding that mixes scripts and symbols, as song titles do.
    match = charset_normalizer.from_path(file_path, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise ImportRefusedError(
            "The file is not UTF-8, CP949 or UTF-16 text. Save it as CSV UTF-8 or as .xlsx."
        )
    lines = io.StringIO(str(match), newline="").readlines()
    return {
        f"delimiter {delimiter!r}": csv.reader(
            lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        for delimiter in DELIMITERS
    }


def _read_workbook_grids(file_path: Path) -> dict[str, Grid]:
    try:
        with zipfile.ZipFile(file_path) as archive:
            size_bytes = sum(member.file_size for member in archive.infolist())
        _check_size("The uncompressed workbook", size_bytes, MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES)
        with CalamineWorkbook.from_path(file_path) as workbook:
            sheets = [
                workbook.get_sheet_by_name(name, load_merged_cells=True)
                for name in workbook.sheet_names
            ]
    except (zipfile.BadZipFile, CalamineError) as error:
        raise ImportRefusedError(
            f"The file is not an XLSX workbook, or is damaged or password-protected: {error}"
        ) from error
    return {f"sheet {sheet.name!r}": _read_sheet(sheet) for sheet in sheets}


def _read_sheet(sheet: CalamineSheet) -> Grid:
    rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    grid = [[_convert_workbook_cell(cell) for cell in cells] for cells in rows]
    # A cell merged across rows, such as one artist for several songs, is stored only in the first.
    for (first_row_index, column_index), (last_row_index, _) in sheet.merged_cell_ranges:
        for cells in grid[first_row_index + 1 : last_row_index + 1]:
            if column_index < len(cells):
                cells[column_index] = grid[first_row_index][column_index]
    return iter(grid)


def _convert_workbook_cell(cell: object) -> object:
    """Convert a cell to the text that a CSV file would hold, but keep dates and times."""
    if isinstance(cell, CellError):
        return cell.value
    return str(cell).removesuffix(".0") if isinstance(cell, int | float) else cell


def _check_size(subject: str, size_bytes: int, limit_bytes: int) -> None:
    if size_bytes > limit_bytes:
        raise ImportRefusedError(
            f"{subject} has {size_bytes:,} bytes; the limit is {limit_bytes:,}. Split the file."
        )
