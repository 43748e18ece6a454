"""Refuses tables whose rows are each valid, but would be misread."""

from collections.abc import Sequence

from hangok.importer.errors import ImportRefusedError, shorten_text
from hangok.importer.tables.grids import Row
from hangok.importer.tables.header import Header
from hangok.importer.tables.labels import may_label_row_counter

NumberedRows = Sequence[tuple[int, Row]]

# A counter may have gaps for deleted rows, up to this share of the row count.
MAX_COUNTER_GAP_SHARE = 0.05
# If this many rows omit no cell, the file's last row does not omit one either.
MIN_COMPLETE_ROW_COUNT = 20
CUT_FILE_ADVICE = "The file is probably cut off. If it is complete, end it with a line break."


def check_row_counter(header: Header, rows: NumberedRows) -> None:
    """Refuse a number column with a label such as `no` whose values count the rows from 1."""
    index = header.column_indexes_by_field.get("number")
    if index is None or not may_label_row_counter(header.labels[index]):
        return
    texts = (str(cells[index]).strip() for _, cells in rows if index < len(cells))
    numbers = [int(text) for text in texts if text.isdecimal() and len(text) < 10]
    if numbers and min(numbers) <= 1 and max(numbers) <= len(numbers) * (1 + MAX_COUNTER_GAP_SHARE):
        fields = {column: field for field, column in header.column_indexes_by_field.items()}
        columns = ",".join(fields.get(column, "") for column in range(max(fields) + 1))
        raise ImportRefusedError(
            f"The column {header.labels[index]!r} counts the rows from 1, and the file has no "
            f"column number or 곡번호 (required).\n"
            f"The first row reads: {_describe_row(rows[0][1])}\n"
            f"If these are machine numbers, pass --columns {columns}."
        )


def check_unterminated_row(header: Header, rows: NumberedRows) -> None:
    """Refuse a last row without a line break if it lacks cells that it would hardly omit."""
    if not rows:
        return
    *earlier_rows, (row_number, cells) = rows
    omitted_fields = {
        field for field, index in header.column_indexes_by_field.items() if index >= len(cells)
    }
    if not omitted_fields or any(len(other) <= len(cells) for _, other in earlier_rows):
        return
    writes_empty_cells = any(other[-1] == "" for _, other in earlier_rows)
    lacks_name = not omitted_fields.isdisjoint({"title", "artist"})
    if lacks_name or writes_empty_cells or len(earlier_rows) >= MIN_COMPLETE_ROW_COUNT:
        raise ImportRefusedError(
            f"Row {row_number}, the last, has only {len(cells)} of {len(header.labels)} cells: "
            f"{_describe_row(cells)}. {CUT_FILE_ADVICE}"
        )


def _describe_row(cells: Row) -> str:
    return ", ".join(repr(shorten_text(str(cell))) for cell in cells)
