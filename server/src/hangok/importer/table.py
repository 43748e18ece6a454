"""Reads the table in a CSV, TSV or XLSX file as validated Pydantic models."""

import csv
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from hangok.importer.console import report_progress
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.grids import Grid, read_grids
from hangok.importer.header import Header, find_table

MAX_ROW_COUNT = 2_000_000
MAX_REPORTED_ERROR_COUNT = 10

RowT = TypeVar("RowT", bound=BaseModel)


def read_table(file_path: Path, row_model: type[RowT]) -> Iterator[tuple[int, RowT]]:
    """Yield each data row with its spreadsheet row number.

    The fields of `row_model` name the columns; a field whose column is absent stays unset.
    Invalid rows raise one `ImportRefusedError` at the end, so exhaust the iterator before writing.
    """
    report_progress(f"Reading {file_path.name}")
    header, grid = find_table(read_grids(file_path), row_model)
    _report_ignored_columns(header)
    error_messages: list[str] = []
    for row_number, cells in _iterate_data_rows(header, grid):
        try:
            yield row_number, _parse_row(row_number, cells, header, row_model)
        except InvalidCellError as error:
            error_messages.append(str(error))
        if len(error_messages) == MAX_REPORTED_ERROR_COUNT:
            error_messages.append(f"Rows after row {row_number} were not checked.")
            break
    if error_messages:
        raise ImportRefusedError("\n".join(error_messages))


def _report_ignored_columns(header: Header) -> None:
    for column_index, label in enumerate(header.labels):
        if label and column_index not in header.column_indexes_by_field.values():
            report_progress(f"Ignoring the unknown column {label!r}")


def _iterate_data_rows(header: Header, grid: Grid) -> Iterator[tuple[int, Sequence[object]]]:
    """Yield the rows below the header, except empty rows and repetitions of the header."""
    skipped_texts = ("", _join_cells(header.labels))
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(grid, start=header.row_number + 1):
            if row_number > MAX_ROW_COUNT:
                raise ImportRefusedError(f"The file exceeds the limit of {MAX_ROW_COUNT:,} rows.")
            if _join_cells(cells) not in skipped_texts:
                yield row_number, cells
    except csv.Error as error:
        raise ImportRefusedError(
            f"Row {row_number + 1} is malformed CSV ({error}). Check its quotation marks."
        ) from error


def _join_cells(cells: Sequence[object]) -> str:
    """Join `cells` without spaces, and without the BOM that starts each concatenated file."""
    return "".join(map(str, cells)).replace(" ", "").strip().removeprefix("\ufeff")


def _parse_row(
    row_number: int, cells: Sequence[object], header: Header, row_model: type[RowT]
) -> RowT:
    _check_row_width(row_number, cells, header)
    values = {
        field: cells[column_index] if column_index < len(cells) else ""
        for field, column_index in header.column_indexes_by_field.items()
    }
    try:
        return row_model.model_validate(values)
    except ValidationError as error:
        details = error.errors()[0]
        field = str(details["loc"][0])
        label = header.labels[header.column_indexes_by_field[field]]
        reason = details["msg"].removeprefix("Value error, ")
        raise InvalidCellError(row_number, label, values[field], reason) from error


def _check_row_width(row_number: int, cells: Sequence[object], header: Header) -> None:
    column_count = len(header.labels)
    if len(cells) > column_count:
        reason = (
            f"the header has only {column_count} columns; quote cells that contain the delimiter"
        )
        raise InvalidCellError(row_number, str(column_count + 1), cells[column_count], reason)
