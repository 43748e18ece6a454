"""Pydantic types that accept a cell in the forms in which spreadsheets save it."""

import re
import unicodedata
from datetime import date, datetime, time, timedelta
from typing import Annotated

import regex
from pydantic import BeforeValidator, Field, HttpUrl, ValidationError

from hangok.catalog.schemas import BRAND_PATTERN, MAX_ALIAS_COUNT, Alias
from hangok.importer.tables.numeric_cell import NumericCell

ALIAS_SEPARATOR = "|"

# 48879, 048879, 48879.0 or 48,879.
INTEGER_PATTERN = re.compile(r"(\d{1,9}|\d{1,3}(?:,\d{3}){1,2})(?:\.00?)?")
# 2017-03-24, 2017.3.24, 2017. 3. 24. or 2017년 3월 24일, optionally followed by a time.
SEPARATED_DATE_PATTERN = re.compile(
    r"(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?) ?[.일]?(?:[ T](?:오[전후] )?\d\d?:\d\d.*)?"
)
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)(?:\.0)?")
YEAR_RANGE = range(1800, 2100)
# Zero-width spaces, variation selectors, direction marks, soft hyphens and the Hangul filler,
# but not the joiner within an emoji.
INVISIBLE_PATTERN = regex.compile(
    r"(?!\u200d\p{Extended_Pictographic})\p{Default_Ignorable_Code_Point}"
)
# KY lists write We've as `We&#39ve`.
ESCAPED_APOSTROPHE_PATTERN = re.compile("&#39;?")
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\ud800-\udfff]")
# Excel evaluates a title such as -ing as a formula and saves the error in its place.
FORMULA_ERRORS = {"#NAME?", "#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!"}


def parse_text(cell: object) -> str:
    """Return `cell` as one line of NFC text with single spaces."""
    if isinstance(cell, NumericCell):
        return cell.restore_text()
    if isinstance(cell, date | time | timedelta):
        raise ValueError("the spreadsheet stored a date or time; format the column as text")
    if not isinstance(cell, str):
        raise ValueError("expected text or a number")
    if cell in FORMULA_ERRORS:
        raise ValueError("the spreadsheet stored a formula error; format the column as text")
    if match := CONTROL_CHARACTER_PATTERN.search(cell):
        raise ValueError(f"the text contains the control character U+{ord(match[0]):04X}")
    text = ESCAPED_APOSTROPHE_PATTERN.sub("'", INVISIBLE_PATTERN.sub("", cell))
    return " ".join(unicodedata.normalize("NFC", text).split())


def format_cell(value: object) -> str:
    """Return the text from which the functions of this module parse `value`."""
    if isinstance(value, tuple):
        return ALIAS_SEPARATOR.join(value)
    return "" if value is None else str(value)


def parse_optional_text(cell: object) -> str | None:
    return parse_text(cell) or None


def parse_https_url(cell: object) -> str:
    """Return the URL in ASCII, with Hangul in its path or query percent-encoded."""
    message = "expected a URL that starts with https://"
    try:
        url = HttpUrl(parse_text(cell))
    except ValidationError as error:
        raise ValueError(message) from error
    if url.scheme != "https":
        raise ValueError(message)
    return str(url)


def parse_optional_https_url(cell: object) -> str | None:
    return parse_https_url(cell) if parse_text(cell) else None


def parse_multiline_text(cell: object) -> str:
    return "\n".join(parse_text(line) for line in str(cell).splitlines()).strip()


def parse_brand(cell: object) -> str:
    brand = parse_text(cell).upper()
    if not re.fullmatch(BRAND_PATTERN, brand):
        raise ValueError("expected 1 to 16 Latin letters or digits, such as TJ or KY")
    return brand


def parse_integer(cell: object) -> int:
    match = INTEGER_PATTERN.fullmatch(parse_text(str(cell)))
    if match is None:
        raise ValueError("expected an integer of at most 9 digits")
    return int(match[1].replace(",", ""))


def parse_date(cell: object) -> date | None:
    """Parse a date that starts with its year; 03/04/2017 is ambiguous and therefore invalid."""
    if isinstance(cell, date):
        return cell.date() if isinstance(cell, datetime) else cell
    if not str(cell).strip():
        return None
    text = parse_text(str(cell))
    match = SEPARATED_DATE_PATTERN.fullmatch(text) or COMPACT_DATE_PATTERN.fullmatch(text)
    if match is None or int(match[1]) not in YEAR_RANGE:
        raise ValueError("expected a date as year, month and day, such as 2017-03-24")
    return date(*map(int, match.groups()))


def parse_aliases(cell: object) -> tuple[str, ...]:
    aliases = (alias.strip() for alias in parse_text(cell).split(ALIAS_SEPARATOR))
    return tuple(dict.fromkeys(alias for alias in aliases if alias))


BrandCell = Annotated[str, BeforeValidator(parse_brand)]
PositiveIntegerCell = Annotated[int, Field(gt=0), BeforeValidator(parse_integer)]
DateCell = Annotated[date | None, BeforeValidator(parse_date)]
AliasesCell = Annotated[
    tuple[Alias, ...], Field(max_length=MAX_ALIAS_COUNT), BeforeValidator(parse_aliases)
]
