"""Restores text that a spreadsheet stored as a number, such as the title `100%` stored as 1."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from string import ascii_uppercase

# The formats that add nothing to a number. `0_ ` only pads it.
PLAIN_FORMAT_PATTERN = re.compile(r"General|@|0(?:_.*)?")
PERCENT_FORMAT_PATTERN = re.compile(r"0(?:\.0+)?%")

# Returns a worksheet's number formats by cell reference.
FormatLoader = Callable[[], Mapping[str, str]]


@dataclass(slots=True)
class NumericCell:
    value: float
    row_index: int
    column_index: int
    load_formats: FormatLoader

    def __str__(self) -> str:
        return _format_number(self.value)

    def restore_text(self) -> str:
        """Return the text that was typed, or raise `ValueError` if it is ambiguous."""
        reference = f"{_format_column(self.column_index)}{self.row_index + 1}"
        number_format = self.load_formats().get(reference, "")
        if PLAIN_FORMAT_PATTERN.fullmatch(number_format):
            return _format_number(self.value)
        if PERCENT_FORMAT_PATTERN.fullmatch(number_format):
            return f"{_format_number(self.value * 100)}%"
        raise ValueError("the spreadsheet stored a formatted number; format the column as text")


def _format_number(value: float) -> str:
    # Spreadsheets keep 15 significant digits.
    return f"{value:.15g}"


def _format_column(column_index: int) -> str:
    """Return A for 0, Z for 25 and AA for 26."""
    quotient, remainder = divmod(column_index, len(ascii_uppercase))
    return (_format_column(quotient - 1) if quotient else "") + ascii_uppercase[remainder]
