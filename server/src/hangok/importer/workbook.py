"""Reads the worksheets of an XLSX file."""

from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import Any

from openpyxl import load_workbook
from openpyxl.worksheet.cell_range import CellRange

from hangok.importer.numeric_cell import NumericCell

Sheet = list[list[object]]


def read_sheets(file_path: Path) -> dict[str, Sheet]:
    # Read-only mode does not report merged cells. The default mode does, but its `iter_rows`
    # allocates every empty cell up to the last used one, which can be Z1048576.
    merged_ranges = {
        worksheet.title: list(worksheet.merged_cells)
        for worksheet in load_workbook(file_path).worksheets
    }
    with closing(load_workbook(file_path, read_only=True, data_only=True)) as workbook:
        return {
            worksheet.title: _read_sheet(worksheet, merged_ranges[worksheet.title])
            for worksheet in workbook.worksheets
        }


def _read_sheet(worksheet: Any, merged_ranges: Iterable[CellRange]) -> Sheet:  # noqa: ANN401
    """Return the rows of a read-only `worksheet`. All rows that have cells are equally long."""
    # Some programs save wrong dimensions, at which `iter_rows` would stop.
    worksheet.reset_dimensions()
    rows = [[_convert_cell(cell) for cell in cells] for cells in worksheet.iter_rows()]
    column_count = max(map(len, rows), default=0)
    for cells in filter(None, rows):
        cells.extend([""] * (column_count - len(cells)))
    # A cell merged across rows, such as one artist for several songs, is stored only in the first.
    for merged_range in merged_ranges:
        column_index = merged_range.min_col - 1
        for cells in rows[merged_range.min_row : merged_range.max_row]:
            if column_index < min(len(cells), len(rows[merged_range.min_row - 1])):
                cells[column_index] = rows[merged_range.min_row - 1][column_index]
    return rows


def _convert_cell(cell: Any) -> object:  # noqa: ANN401
    """Convert empty cells and booleans to the text that a CSV file would hold."""
    match cell.value:
        case None:
            return ""
        case bool():
            return str(cell.value).upper()
        case int() | float():
            return NumericCell(cell.value, cell.number_format)
        case value:
            return value
