from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, String, TypeDecorator


class TextLines(TypeDecorator[tuple[str, ...]]):
    """Stores single-line strings, one per line, in a NOT NULL column."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: tuple[str, ...] | None, _dialect: Dialect) -> str:
        return "\n".join(value or ())

    def process_result_value(self, value: str | None, _dialect: Dialect) -> tuple[str, ...]:
        return tuple(value.split("\n")) if value else ()


class JsonText(TypeDecorator[Any]):
    """Stores a value of `value_type` as JSON text, without the fields that have their default."""

    impl = String
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, _dialect: Dialect) -> str:
        return self.adapter.dump_json(value, exclude_defaults=True).decode()

    def process_result_value(self, value: str | None, _dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_json(value)
