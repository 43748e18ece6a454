"""Reads a CSV, TSV or XLSX file as rows of cells."""

import csv
import io
import zipfile
import zlib
from collections.abc import Iterator, Sequence
from pathlib import Path
from xml.etree.ElementTree import ParseError

import charset_normalizer

from hangok.importer.errors import ImportRefusedError
from hangok.importer.workbook import read_sheets

MAX_FILE_SIZE_BYTES = 100_000_000
MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES = 500_000_000
DELIMITERS = ",\t;|"
ENCODINGS = ["utf_8", "cp949", "utf_16"]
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

Grid = Iterator[Sequence[object]]


def read_grids(file_path: Path) -> dict[str, Grid]:
    """Return each candidate reading of the file by name: one per worksheet or per delimiter."""
    _check_size("The file", file_path.stat().st_size, MAX_FILE_SIZE_BYTES)
    if file_path.suffix.lower() == ".xlsx":
        return _read_workbook_grids(file_path)
    return _read_text_grids(file_path)


def _read_text_grids(file_path: Path) -> dict[str, Grid]:
    # threshold=1 keeps a valid decoding that mixes scripts and symbols, as song titles do.
    match = charset_normalizer.from_path(file_path, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise ImportRefusedError(
            "The file is not UTF-8, CP949 or UTF-16 text. Save it as CSV UTF-8 or as .xlsx."
        )
    lines = io.StringIO(str(match), newline="").readlines()
    return {
        f"delimiter {delimiter!r}": csv.reader(
            lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        for delimiter in DELIMITERS
    }


def _read_workbook_grids(file_path: Path) -> dict[str, Grid]:
    try:
        with zipfile.ZipFile(file_path) as archive:
            size_bytes = sum(member.file_size for member in archive.infolist())
        _check_size("The uncompressed workbook", size_bytes, MAX_UNCOMPRESSED_WORKBOOK_SIZE_BYTES)
        sheets = read_sheets(file_path)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise ImportRefusedError(
            f"The file is not an XLSX workbook, or is damaged or password-protected: {error}"
        ) from error
    return {f"sheet {name!r}": iter(rows) for name, rows in sheets.items()}


def _check_size(subject: str, size_bytes: int, limit_bytes: int) -> None:
    if size_bytes > limit_bytes:
        raise ImportRefusedError(
            f"{subject} has {size_bytes:,} bytes; the limit is {limit_bytes:,}. Split the file."
        )
