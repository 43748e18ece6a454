"""Finds the table among a file's readings, by its header row or by `--columns`."""

from collections.abc import Mapping
from dataclasses import dataclass
from itertools import islice

from pydantic import BaseModel

from hangok.importer.errors import ImportRefusedError, shorten_text
from hangok.importer.tables.grids import Grid, Row
from hangok.importer.tables.labels import LABELS_BY_FIELD, match_labels
from hangok.importer.tables.options import ReadOptions

MAX_HEADER_ROW_NUMBER = 30
MAX_DISPLAYED_CELL_COUNT = 12


@dataclass(frozen=True)
class Header:
    # The number of rows above the data.
    row_number: int
    labels: list[str]
    column_indexes_by_field: dict[str, int]


def find_table(
    grids: Mapping[str, Grid], row_model: type[BaseModel], options: ReadOptions
) -> tuple[Header, Grid]:
    first_rows = {name: list(islice(grid(), MAX_HEADER_ROW_NUMBER)) for name, grid in grids.items()}
    if options.columns:
        names = _list_widest_grids(first_rows)
        headers = {name: _build_header(first_rows[name], row_model, options) for name in names}
    else:
        headers = {
            name: header
            for name, rows in first_rows.items()
            if (header := _find_header(rows, row_model, options))
        }
    if not headers:
        raise ImportRefusedError(_describe_missing_header(first_rows, row_model, options))
    if len(headers) > 1:
        raise ImportRefusedError(f"The file has several tables. Pass {' or '.join(headers)}.")
    [(name, header)] = headers.items()
    return header, grids[name]


def _list_required_fields(row_model: type[BaseModel], options: ReadOptions) -> set[str]:
    fields = {name for name, field in row_model.model_fields.items() if field.is_required()}
    return fields - options.fixed_values.keys()


def _find_header(
    rows: list[Row], row_model: type[BaseModel], options: ReadOptions
) -> Header | None:
    required_fields = _list_required_fields(row_model, options)
    for row_number, cells in enumerate(rows, start=1):
        labels = [str(cell).strip() for cell in cells]
        column_indexes = match_labels(labels, row_model.model_fields, row_number)
        if len(column_indexes) > 1 and required_fields <= column_indexes.keys():
            return Header(row_number, labels, column_indexes)
    return None


def _list_widest_grids(first_rows: Mapping[str, list[Row]]) -> list[str]:
    """Return every worksheet, or the delimiter that splits the most rows into the most cells."""

    def count_splits(name: str) -> tuple[int, int]:
        return sum(len(row) > 1 for row in first_rows[name]), sum(map(len, first_rows[name]))

    names = sorted(first_rows, key=count_splits, reverse=True)
    return [name for name in first_rows if name.startswith("--sheet")] or names[:1]


def _build_header(rows: list[Row], row_model: type[BaseModel], options: ReadOptions) -> Header:
    """Name the columns by `--columns`. The data starts at the first row that has a number."""
    indexes = match_labels(options.columns, row_model.model_fields, row_number=0)
    has_unknown_name = len(indexes) < len(list(filter(None, options.columns)))
    if has_unknown_name or not _list_required_fields(row_model, options) <= indexes.keys():
        raise ImportRefusedError(f"--columns takes {_describe_columns(row_model, options)}.")
    data_indexes = (index for index, row in enumerate(rows) if _is_data_row(row, indexes))
    row_number = next(data_indexes, 0)
    column_count = max(map(len, rows[: row_number + 1]), default=0)
    labels = [*options.columns, *[""] * (column_count - len(options.columns))]
    return Header(row_number, labels, indexes)


def _is_data_row(cells: Row, column_indexes: Mapping[str, int]) -> bool:
    if "number" not in column_indexes:
        return True
    index = column_indexes["number"]
    return len(cells) > max(index, 1) and str(cells[index]).strip()[:1].isdigit()


def _describe_missing_header(
    first_rows: Mapping[str, list[Row]], row_model: type[BaseModel], options: ReadOptions
) -> str:
    rows = (row for name in _list_widest_grids(first_rows) for row in first_rows[name])
    first_row = next((row for row in rows if any(row)), None)
    if first_row is None:
        return "The file has no rows."
    cells = [repr(shorten_text(str(cell))) for cell in first_row[:MAX_DISPLAYED_CELL_COUNT]]
    example_columns = ",".join(list(row_model.model_fields)[:3])
    advice = [f"Name the columns in the file's order, as in --columns {example_columns}."]
    if len(cells) == 1:
        advice.insert(0, "If the row has several cells, pass their --delimiter.")
    option_fields = sorted({"brand", "chart"} & _list_required_fields(row_model, options))
    advice += [f"For a file without a {field} column, pass --{field}." for field in option_fields]
    return (
        f"No header row was found in the first {MAX_HEADER_ROW_NUMBER} rows. "
        f"The first row reads: {', '.join(cells)}\n"
        f"Expected the columns {_describe_columns(row_model, options)}.\n{' '.join(advice)}"
    )


def _describe_columns(row_model: type[BaseModel], options: ReadOptions) -> str:
    required_fields = _list_required_fields(row_model, options)
    descriptions = []
    for name in row_model.model_fields:
        labels = f"{name} or {LABELS_BY_FIELD[name][0]}" if name in LABELS_BY_FIELD else name
        descriptions.append(f"{labels} (required)" if name in required_fields else labels)
    return ", ".join(descriptions)
