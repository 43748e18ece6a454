"""Keeps a spreadsheet from evaluating or converting the text of a CSV cell."""

import re

# Text that a spreadsheet reads as a number, date or time and saves differently: 0310, +82, 24/7.
CONVERTIBLE_TEXT_PATTERN = re.compile(r"[0+]\d+|\d+\.\d*0|\d{1,4}(?:[-/:]\d{1,4}){1,2}")
# Such text or a formula. It may start with apostrophes, so that escaping is reversible.
UNSAFE_TEXT_PATTERN = re.compile(rf"'*(?:[-=+@－＝＋＠]|(?:{CONVERTIBLE_TEXT_PATTERN.pattern})$)")


def escape_text(text: str) -> str:
    return f"'{text}" if UNSAFE_TEXT_PATTERN.match(text) else text


def unescape_cell(cell: object) -> object:
    is_escaped = isinstance(cell, str) and cell.startswith("'") and UNSAFE_TEXT_PATTERN.match(cell)
    return str(cell)[1:] if is_escaped else cell
