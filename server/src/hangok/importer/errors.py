"""Errors that stop an import before it writes anything."""

MAX_DISPLAYED_VALUE_LENGTH = 60


class ImportRefusedError(Exception):
    """The import changed nothing. The message is addressed to the operator."""


class InvalidCellError(ImportRefusedError):
    def __init__(self, row_number: int, column: str, value: object, reason: str) -> None:
        text = str(value)
        if len(text) > MAX_DISPLAYED_VALUE_LENGTH:
            text = text[:MAX_DISPLAYED_VALUE_LENGTH] + "…"
        super().__init__(f"Row {row_number}, column {column!r}, value {text!r}: {reason}")
