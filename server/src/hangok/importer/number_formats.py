"""Restores text that a spreadsheet stored as a number, such as the title `100%` stored as 1."""

import re
import warnings
from contextlib import closing
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

# The formats that add nothing to a number. `0_ ` only pads it.
PLAIN_FORMAT_PATTERN = re.compile(r"General|@|0(?:_.*)?")
PERCENT_FORMAT_PATTERN = re.compile(r"0(?:\.0+)?%")

# A row index and a column index.
CellIndex = tuple[int, int]


@dataclass
class SheetFormats:
    """Calamine reports no formats, and openpyxl is far slower, so they are read on first use."""

    file_path: Path
    sheet_name: str

    @cached_property
    def number_formats(self) -> dict[CellIndex, str]:
        """The format of each numeric cell, or no entries if openpyxl rejects the workbook."""
        # A module-level import would add to the start-up time of every command.
        from openpyxl import load_workbook

        try:
            with (
                # The warnings name features that openpyxl would drop on saving.
                warnings.catch_warnings(action="ignore"),
                closing(load_workbook(self.file_path, read_only=True, data_only=True)) as workbook,
            ):
                sheet = workbook[self.sheet_name]
                # Some writers declare the range A1 for a sheet of any size.
                sheet.reset_dimensions()
                return {
                    (cell.row - 1, cell.column - 1): cell.number_format
                    for cells in sheet.iter_rows()
                    for cell in cells
                    if isinstance(cell.value, int | float)
                }
        except (LookupError, OSError, SyntaxError, TypeError, ValueError):
            return {}


@dataclass(slots=True)
class NumericCell:
    value: float
    index: CellIndex
    sheet_formats: SheetFormats

    def __str__(self) -> str:
        return _format_number(self.value)

    def restore_text(self) -> str:
        """Return the text that was typed, or raise `ValueError` if it is ambiguous."""
        number_format = self.sheet_formats.number_formats.get(self.index, "unknown")
        if PLAIN_FORMAT_PATTERN.fullmatch(number_format):
            return _format_number(self.value)
        if PERCENT_FORMAT_PATTERN.fullmatch(number_format):
            return f"{_format_number(self.value * 100)}%"
        raise ValueError(
            f"the spreadsheet stored a number (format: {number_format}); format the column as text"
        )


def _format_number(value: float) -> str:
    # Spreadsheets keep 15 significant digits.
    return f"{value:.15g}"
