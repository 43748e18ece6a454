from collections.abc import Callable
from typing import Any

from sqlalchemy import Dialect
from sqlalchemy.types import UserDefinedType


class TextLines(UserDefinedType[tuple[str, ...]]):
    """Stores single-line strings, one per line, in a NOT NULL column.

    Imports convert this faster than a JSON array or a `TypeDecorator`.
    """

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "VARCHAR"

    def bind_processor(self, _dialect: Dialect) -> Callable[[Any], str]:
        return "\n".join

    def result_processor(
        self, _dialect: Dialect, _column_type: object
    ) -> Callable[[Any], tuple[str, ...]]:
        return lambda value: tuple(value.split("\n")) if value else ()
