"""Reads a text, JSON or XLSX file as rows of cells."""

import io
import zipfile
import zlib
from collections.abc import Callable, Iterator, Sequence
from functools import partial
from pathlib import Path
from xml.etree.ElementTree import ParseError

from hangok.importer.errors import ImportRefusedError
from hangok.importer.tables.decoding import read_text
from hangok.importer.tables.delimited import DELIMITERS, iterate_rows
from hangok.importer.tables.json_array import is_json, parse_json_rows
from hangok.importer.tables.options import ReadOptions
from hangok.importer.tables.workbook import read_sheets

MAX_FILE_SIZE_BYTES = 100_000_000
MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES = 500_000_000
# openpyxl has no exception type of its own for invalid content.
DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    LookupError,
    OSError,
    TypeError,
    ValueError,
)

Row = Sequence[object]
# Each call iterates from the first row.
Grid = Callable[[], Iterator[Row]]


def is_workbook(file_path: Path) -> bool:
    return file_path.suffix.lower() == ".xlsx"


def ends_within_line(file_path: Path) -> bool:
    """Return whether a text file lacks its final line break, as it does after a cut."""
    with file_path.open("rb") as file:
        file.seek(max(0, file_path.stat().st_size - 2))
        # UTF-16 has a NUL beside the line break, and JSON ends with a bracket.
        last_bytes = file.read().rstrip(b"\0")
    return not (is_workbook(file_path) or last_bytes.endswith((b"\n", b"\r", b"]")))


def read_grids(file_path: Path, options: ReadOptions) -> dict[str, Grid]:
    """Return one reading per worksheet or delimiter, keyed by the option that selects it."""
    _check_size("The file", file_path.stat().st_size, MAX_FILE_SIZE_BYTES)
    if is_workbook(file_path):
        return _read_workbook_grids(file_path, options.sheet)
    if options.sheet:
        raise ImportRefusedError("--sheet applies only to an .xlsx file.")
    text = read_text(file_path, options.encoding)
    if is_json(text):
        return {"JSON": parse_json_rows(text).__iter__}
    lines = io.StringIO(text, newline="").readlines()
    return {
        f"--delimiter {delimiter!r}": partial(iterate_rows, lines, delimiter)
        for delimiter in options.delimiter or DELIMITERS
    }


def _read_workbook_grids(file_path: Path, sheet_name: str | None) -> dict[str, Grid]:
    try:
        with zipfile.ZipFile(file_path) as archive:
            size_bytes = sum(member.file_size for member in archive.infolist())
        _check_size("The uncompressed workbook", size_bytes, MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES)
        sheets = read_sheets(file_path)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise ImportRefusedError(
            f"The file is not an XLSX workbook, or is damaged or password-protected: {error}"
        ) from error
    if sheet_name is not None and sheet_name not in sheets:
        names = ", ".join(map(repr, sheets))
        raise ImportRefusedError(f"The workbook has no sheet {sheet_name!r}, only {names}.")
    return {
        f"--sheet {name!r}": rows.__iter__
        for name, rows in sheets.items()
        if sheet_name in (None, name) and any(rows)
    }


def _check_size(subject: str, size_bytes: int, limit_bytes: int) -> None:
    if size_bytes > limit_bytes:
        raise ImportRefusedError(
            f"{subject} has {size_bytes:,} bytes; the limit is {limit_bytes:,}. Split the file."
        )
