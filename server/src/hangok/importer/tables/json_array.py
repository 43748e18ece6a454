"""Converts a JSON array of objects to rows of cells, below a header of their keys."""

import json
import re

from hangok.importer.errors import ImportRefusedError
from hangok.importer.tables.cells import ALIAS_SEPARATOR

JSON_START_PATTERN = re.compile(r'\s*(?:\[\s*[{\]]|\{\s*")')
MAX_KEY_COUNT = 100


def is_json(text: str) -> bool:
    return JSON_START_PATTERN.match(text) is not None


def parse_json_rows(text: str) -> list[list[object]]:
    try:
        # Numbers stay as written, so that the title 2.0 does not become 2.
        items = json.loads(text, parse_int=str, parse_float=str, parse_constant=str)
    except (ValueError, RecursionError) as error:
        raise ImportRefusedError(f"The file is not valid JSON: {error}.") from error
    if not (isinstance(items, list) and all(isinstance(item, dict) for item in items)):
        raise ImportRefusedError('Expected a JSON array of objects: [{"number": 103, …}, …].')
    keys = list(dict.fromkeys(key for item in items for key in item))
    if len(keys) > MAX_KEY_COUNT:
        raise ImportRefusedError(f"The objects have more than {MAX_KEY_COUNT} different keys.")
    return [keys, *([_convert_value(item.get(key)) for key in keys] for item in items)]


def _convert_value(value: object) -> object:
    if isinstance(value, list) and all(isinstance(item, str) for item in value):
        return ALIAS_SEPARATOR.join(value)
    return "" if value is None else value
