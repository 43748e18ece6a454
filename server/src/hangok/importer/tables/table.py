"""Reads the table in a file as validated Pydantic models."""

from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from hangok.importer.console import report_progress
from hangok.importer.errors import ImportRefusedError, InvalidCellError, raise_import_errors
from hangok.importer.tables.delimited import MalformedRow
from hangok.importer.tables.escaping import unescape_cell
from hangok.importer.tables.grids import Grid, Row, ends_within_line, read_grids
from hangok.importer.tables.header import Header, find_table
from hangok.importer.tables.options import DEFAULT_READ_OPTIONS, ReadOptions
from hangok.importer.tables.row_checks import check_row_counter, check_unterminated_row

MAX_ROW_COUNT = 2_000_000
MAX_REPORTED_ERROR_COUNT = 10

RowT = TypeVar("RowT", bound=BaseModel)


def read_table(
    file_path: Path, row_model: type[RowT], options: ReadOptions = DEFAULT_READ_OPTIONS
) -> Iterator[tuple[int, RowT]]:
    """Yield each data row with its spreadsheet row number.

    The fields of `row_model` name the columns; a field whose column is absent stays unset.
    Invalid rows raise one `ImportRefusedError` at the end, so exhaust the iterator before writing.
    """
    report_progress(f"Reading {file_path.name}")
    header, grid = find_table(read_grids(file_path, options), row_model, options)
    _report_ignored_cells(header, options)
    rows = list(_iterate_data_rows(header, grid))
    if not options.columns:
        check_row_counter(header, rows)
    if ends_within_line(file_path):
        check_unterminated_row(header, rows)
    error_messages: list[str] = []
    for row_number, cells in rows:
        try:
            yield row_number, _parse_row(row_number, cells, header, row_model, options)
        except InvalidCellError as error:
            error_messages.append(str(error))
        if len(error_messages) == MAX_REPORTED_ERROR_COUNT:
            error_messages.append(f"Rows after row {row_number} were not checked.")
            break
    raise_import_errors(error_messages)


def _report_ignored_cells(header: Header, options: ReadOptions) -> None:
    if options.columns and header.row_number:
        report_progress(f"Ignoring everything above row {header.row_number + 1}")
    for column_index, label in enumerate(header.labels):
        if label and column_index not in header.column_indexes_by_field.values():
            report_progress(f"Ignoring the unknown column {label!r}")


def _iterate_data_rows(header: Header, grid: Grid) -> Iterator[tuple[int, Row]]:
    """Yield the rows below the header, except empty rows and repetitions of the header."""
    skipped_texts = ("", _join_cells(header.labels))
    for row_number, cells in islice(enumerate(grid(), start=1), header.row_number, None):
        if row_number > MAX_ROW_COUNT:
            raise ImportRefusedError(f"The file exceeds the limit of {MAX_ROW_COUNT:,} rows.")
        if isinstance(cells, MalformedRow):
            raise ImportRefusedError(
                f"Row {row_number} is malformed CSV. Check its quotation marks, "
                "and whether the file is cut off."
            )
        if _join_cells(cells) not in skipped_texts:
            yield row_number, cells


def _join_cells(cells: Row) -> str:
    """Join `cells` without spaces, and without the BOM that starts each concatenated file."""
    return "".join(map(str, cells)).replace(" ", "").strip().removeprefix("\ufeff")


def _parse_row(
    row_number: int, cells: Row, header: Header, row_model: type[RowT], options: ReadOptions
) -> RowT:
    _check_row_width(row_number, cells, header)
    values = {
        field: unescape_cell(cells[column_index]) if column_index < len(cells) else ""
        for field, column_index in header.column_indexes_by_field.items()
    }
    try:
        row = row_model.model_validate({**options.fixed_values, **values})
    except ValidationError as error:
        details = error.errors()[0]
        field = str(details["loc"][0])
        label = header.labels[header.column_indexes_by_field[field]]
        reason = details["msg"].removeprefix("Value error, ")
        raise InvalidCellError(row_number, label, values[field], reason) from error
    for field, fixed_value in options.fixed_values.items():
        if (value := getattr(row, field)) != fixed_value:
            raise InvalidCellError(row_number, field, value, f"--{field} is {fixed_value}")
    return row


def _check_row_width(row_number: int, cells: Row, header: Header) -> None:
    column_count = len(header.labels)
    if len(cells) > column_count:
        reason = (
            f"the header has only {column_count} columns; quote cells that contain the delimiter"
        )
        raise InvalidCellError(row_number, str(column_count + 1), cells[column_count], reason)
