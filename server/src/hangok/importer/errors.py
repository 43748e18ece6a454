"""Errors that stop an import before it writes anything."""

from collections.abc import Sequence

MAX_DISPLAYED_VALUE_LENGTH = 60


def shorten_text(text: str) -> str:
    is_long = len(text) > MAX_DISPLAYED_VALUE_LENGTH
    return f"{text[:MAX_DISPLAYED_VALUE_LENGTH]}…" if is_long else text


class ImportRefusedError(Exception):
    """The import changed nothing. The message is addressed to the operator."""


class InvalidCellError(ImportRefusedError):
    def __init__(self, row_number: int, column: str, value: object, reason: str) -> None:
        text = shorten_text(str(value))
        super().__init__(f"Row {row_number}, column {column!r}, value {text!r}: {reason}")


def raise_import_errors(errors: Sequence[object]) -> None:
    """Raise one error with a line for each of `errors`, if there are any."""
    if errors:
        raise ImportRefusedError("\n".join(map(str, errors)))
