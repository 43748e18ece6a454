"""Reads the worksheets of an XLSX file."""

from collections.abc import Sequence
from functools import cache, partial
from pathlib import Path

from python_calamine import CalamineSheet, CalamineWorkbook, CellError

from hangok.importer.number_formats import read_number_formats
from hangok.importer.numeric_cell import FormatLoader, NumericCell

Sheet = list[list[object]]


def read_sheets(file_path: Path) -> dict[str, Sheet]:
    with CalamineWorkbook.from_path(file_path) as workbook:
        return {
            name: _read_sheet(
                workbook.get_sheet_by_name(name, load_merged_cells=True),
                # Only a number in a text column needs the formats.
                cache(partial(read_number_formats, file_path, name)),
            )
            for name in workbook.sheet_names
        }


def _read_sheet(sheet: CalamineSheet, load_formats: FormatLoader) -> Sheet:
    stored_rows: Sequence[Sequence[object]] = sheet.to_python(
        skip_empty_area=False, preserve_errors=True
    )
    rows = [
        [
            _convert_cell(cell, row_index, column_index, load_formats)
            for column_index, cell in enumerate(cells)
        ]
        for row_index, cells in enumerate(stored_rows)
    ]
    # A cell merged across rows, such as one artist for several songs, is stored only in the first.
    for (first_row_index, column_index), (last_row_index, _) in sheet.merged_cell_ranges:
        for cells in rows[first_row_index + 1 : last_row_index + 1]:
            if column_index < len(cells):
                cells[column_index] = rows[first_row_index][column_index]
    return rows


def _convert_cell(
    cell: object, row_index: int, column_index: int, load_formats: FormatLoader
) -> object:
    """Convert errors and booleans to the text that a CSV file would hold."""
    match cell:
        case CellError():
            return cell.value
        case bool():
            return str(cell).upper()
        case int() | float():
            return NumericCell(cell, row_index, column_index, load_formats)
        case _:
            return cell
