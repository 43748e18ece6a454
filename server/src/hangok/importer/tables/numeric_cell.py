"""Restores text that a spreadsheet stored as a number, such as the title `100%` stored as 1."""

import re
from dataclasses import dataclass

# The formats that add nothing to a number. `0_ ` only pads it.
PLAIN_FORMAT_PATTERN = re.compile(r"General|@|0(?:_.*)?")
PERCENT_FORMAT_PATTERN = re.compile(r"0(?:\.0+)?%")


@dataclass(frozen=True)
class NumericCell:
    value: float
    number_format: str

    def __str__(self) -> str:
        return _format_number(self.value)

    def restore_text(self) -> str:
        """Return the text that was typed, or raise `ValueError` if it is ambiguous."""
        if PLAIN_FORMAT_PATTERN.fullmatch(self.number_format):
            return _format_number(self.value)
        if PERCENT_FORMAT_PATTERN.fullmatch(self.number_format):
            return f"{_format_number(self.value * 100)}%"
        raise ValueError("the spreadsheet stored a formatted number; format the column as text")


def _format_number(value: float) -> str:
    # Spreadsheets keep 15 significant digits.
    return f"{value:.15g}"
