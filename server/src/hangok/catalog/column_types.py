from collections.abc import Sequence

from sqlalchemy import Dialect, String, TypeDecorator


class TextLines(TypeDecorator[Sequence[str]]):
    """Stores single-line strings, one per line. Imports convert this faster than a JSON array."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: Sequence[str] | None, _dialect: Dialect) -> str:
        return "\n".join(value or ())

    def process_result_value(self, value: str | None, _dialect: Dialect) -> tuple[str, ...]:
        return tuple(value.split("\n")) if value else ()
