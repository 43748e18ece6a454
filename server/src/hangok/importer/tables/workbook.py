"""Reads the worksheets of an XLSX file.

openpyxl's default mode allocates every cell up to the last used or merged one, which can be
Z1048576. Its read-only mode does not, but omits the merged ranges, so they are read from the XML.
"""

import re
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from typing import Any

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from hangok.importer.errors import ImportRefusedError
from hangok.importer.tables.numeric_cell import NumericCell

# Cells further to the right are ignored.
MAX_COLUMN_COUNT = 100
MAX_SHEET_ROW_COUNT = 1_048_576
MERGED_RANGE_PATTERN = re.compile(rb'<(?:\w+:)?mergeCell ref="([A-Z0-9:]+)"')

Sheet = list[tuple[object, ...]]


def read_sheets(file_path: Path) -> dict[str, Sheet]:
    reader = ExcelReader(file_path, read_only=True, data_only=True)
    with closing(reader.archive):
        reader.read()
        worksheets = {worksheet.title: worksheet for worksheet in reader.wb.worksheets}
        return {
            sheet.name: _read_sheet(worksheets[sheet.name], reader.archive.read(relation.target))
            for sheet, relation in reader.parser.find_sheets()
            if sheet.name in worksheets
        }


def _read_sheet(worksheet: Any, xml: bytes) -> Sheet:  # noqa: ANN401
    """Return the rows of a read-only `worksheet`. All rows that have text are equally long."""
    # Some programs save wrong dimensions, at which `iter_rows` would stop.
    worksheet.reset_dimensions()
    rows: Sheet = []
    for cells in worksheet.iter_rows():
        if len(rows) == MAX_SHEET_ROW_COUNT:
            raise ImportRefusedError(f"A sheet exceeds the limit of {MAX_SHEET_ROW_COUNT:,} rows.")
        values = tuple(map(_convert_cell, cells[:MAX_COLUMN_COUNT]))
        rows.append(values if "".join(map(str, values)).strip() else ())
    column_count = max(map(len, rows), default=0)
    rows = [row and row + ("",) * (column_count - len(row)) for row in rows]
    references = MERGED_RANGE_PATTERN.findall(xml)
    _repeat_merged_cells(rows, (CellRange(reference.decode()) for reference in references))
    return rows


def _repeat_merged_cells(rows: Sheet, merged_ranges: Iterable[CellRange]) -> None:
    """A cell merged across rows, such as one artist for several songs, is only in the first."""
    for merged_range in merged_ranges:
        column_index = merged_range.min_col - 1
        for row_index in range(merged_range.min_row, min(merged_range.max_row, len(rows))):
            first_row, row = rows[merged_range.min_row - 1], rows[row_index]
            if column_index < min(len(first_row), len(row)):
                value = first_row[column_index]
                rows[row_index] = (*row[:column_index], value, *row[column_index + 1 :])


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
