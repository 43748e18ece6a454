"""Splits delimited text into rows of cells."""

import csv
import re
from collections.abc import Iterator, Sequence

DELIMITERS = ",\t;|^"


class MalformedRow(list[str]):
    """Has no cells. A wrong delimiter also gives such rows, so they are not yet an error."""


def iterate_rows(lines: Sequence[str], delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while reader.line_num < len(lines):
        line_index = reader.line_num
        try:
            yield next(reader)
        except csv.Error:
            is_one_line = reader.line_num == line_index + 1
            yield (
                _parse_literal_quotes(lines[line_index], delimiter)
                if is_one_line
                else MalformedRow()
            )


def _parse_literal_quotes(line: str, delimiter: str) -> list[str]:
    """Keep the quotation marks of a cell that continues after them, such as `"0"번의 사랑`."""
    separator = re.escape(delimiter)
    pattern = rf'(?:^|(?<={separator})) *("(?:[^"]|"")*+")([^{separator}\r\n]*)'
    quoted_line = re.sub(pattern, _quote_cell, line)
    try:
        return next(
            csv.reader([quoted_line], delimiter=delimiter, skipinitialspace=True, strict=True)
        )
    except csv.Error:
        return MalformedRow()


def _quote_cell(match: re.Match[str]) -> str:
    quoted_text, following_text = match.groups()
    if not following_text.strip():
        return quoted_text
    return '"' + (quoted_text + following_text).replace('"', '""') + '"'
