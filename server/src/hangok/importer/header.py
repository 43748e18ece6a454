"""Finds the header row of a file and maps its columns to the fields of a row model."""

import csv
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from pydantic import BaseModel

from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.grids import Grid
from hangok.importer.text import normalize_text

MAX_HEADER_ROW_NUMBER = 30

# A column is also recognized by its field name. Case, spaces and punctuation are ignored.
# 번호 and "No." are absent because they usually label a row counter.
LABELS_BY_FIELD = {
    "number": ["곡번호", "노래번호", "반주번호", "songnumber", "songno"],
    "title": ["제목", "곡명", "곡제목", "노래제목", "songtitle"],
    "artist": ["가수", "가수명", "아티스트", "singer"],
    "release_date": ["발매일", "발매일자", "출시일"],
    "title_aliases": ["제목별칭", "titlealias"],
    "artist_aliases": ["가수별칭", "별칭", "artistalias", "aliases", "alias"],
    "artwork_url": ["앨범이미지", "artwork"],
    "brand": ["브랜드", "반주기"],
    "chart": ["차트"],
    "rank": ["순위"],
    "lyrics": ["가사"],
    "highest_note": ["최고음"],
    "list": ["목록"],
    "name_ko": ["한국어이름"],
    "name_en": ["영어이름"],
}


@dataclass(frozen=True)
class Header:
    row_number: int
    labels: list[str]
    column_indexes_by_field: dict[str, int]


def find_table(grids: dict[str, Grid], row_model: type[BaseModel]) -> tuple[Header, Grid]:
    """Return the header and the remaining rows of the only grid that has a header row."""
    headers = {
        name: header for name, grid in grids.items() if (header := _find_header(grid, row_model))
    }
    if not headers:
        raise ImportRefusedError(
            f"No header row was found in the first {MAX_HEADER_ROW_NUMBER} rows. "
            f"Expected the columns {_describe_columns(row_model)}."
        )
    if len(headers) > 1:
        raise ImportRefusedError(f"The file has several tables: {', '.join(headers)}. Keep one.")
    [(name, header)] = headers.items()
    return header, grids[name]


def _find_header(grid: Grid, row_model: type[BaseModel]) -> Header | None:
    fields = row_model.model_fields
    required_fields = {name for name, field in fields.items() if field.is_required()}
    for row_number in range(1, MAX_HEADER_ROW_NUMBER + 1):
        try:
            labels = [str(cell).strip() for cell in next(grid, ())]
        except csv.Error:
            # Quoted cells are malformed CSV under every delimiter except the file's own.
            continue
        column_indexes = _match_columns(labels, fields, row_number)
        if len(column_indexes) > 1 and required_fields <= column_indexes.keys():
            return Header(row_number, labels, column_indexes)
    return None


def _match_columns(
    labels: Sequence[str], fields: Collection[str], row_number: int
) -> dict[str, int]:
    fields_by_label = {
        label: field
        for field in fields
        for label in (normalize_text(field), *LABELS_BY_FIELD.get(field, ()))
    }
    column_indexes: dict[str, int] = {}
    for column_index, label in enumerate(labels):
        field = fields_by_label.get(normalize_text(label))
        if field is None:
            continue
        if field in column_indexes:
            reason = f"the header already has {labels[column_indexes[field]]!r} for this column"
            raise InvalidCellError(row_number, field, label, reason)
        column_indexes[field] = column_index
    return column_indexes


def _describe_columns(row_model: type[BaseModel]) -> str:
    descriptions = []
    for name, field in row_model.model_fields.items():
        labels = f"{name} or {LABELS_BY_FIELD[name][0]}" if name in LABELS_BY_FIELD else name
        descriptions.append(f"{labels} (required)" if field.is_required() else labels)
    return ", ".join(descriptions)
