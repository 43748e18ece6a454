"""Imports the operator's own browse lists."""

import re
from collections.abc import Mapping
from dataclasses import replace
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, Field

from hangok.catalog.schemas import LIST_ID_PATTERN, MAX_LIST_NAME_LENGTH
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import CatalogEdit, ImportedCatalog, ImportedList, StoredCatalog
from hangok.importer.song_reference import SongReferenceRow, read_song_rows
from hangok.importer.summary import ImportSummary, count_changes
from hangok.importer.tables.cells import PositiveIntegerCell, parse_text

# GET /catalog/lists is not paged.
MAX_LIST_COUNT = 50
MAX_SONG_COUNT_PER_LIST = 1000

ListNameCell = Annotated[str, Field(max_length=MAX_LIST_NAME_LENGTH), BeforeValidator(parse_text)]


def parse_list_id(cell: object) -> str:
    list_id = parse_text(cell).lower().replace(" ", "-")
    if not re.fullmatch(LIST_ID_PATTERN, list_id):
        raise ValueError("expected an ID of up to 40 letters, digits and hyphens, such as summer")
    return list_id


class ListRow(SongReferenceRow):
    list: Annotated[str, BeforeValidator(parse_list_id)]
    rank: PositiveIntegerCell
    name_ko: ListNameCell = ""
    name_en: ListNameCell = ""


def import_lists(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    """Replace each list that the file has. `remove_missing` removes the other imported lists."""

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        imported = catalog.imported
        file_lists = _read_lists(context, file_path, imported)
        lists = file_lists if remove_missing else {**imported.lists, **file_lists}
        _check_lists(lists)
        previous_lists, current_lists = (
            {key: entry.filter_songs(imported.songs.__contains__) for key, entry in value.items()}
            for value in (imported.lists, lists)
        )
        changes = count_changes(previous_lists, current_lists)
        return CatalogEdit(replace(imported, lists=lists), changes)

    return run_import(context, edit_catalog)


def _read_lists(
    context: ImportContext, file_path: Path, catalog: ImportedCatalog
) -> dict[str, ImportedList]:
    """A list's names may be in any of its rows. Without them it keeps its stored names."""
    lists: dict[str, ImportedList] = {}
    for row_number, row in read_song_rows(file_path, ListRow, context.read_options, catalog.songs):
        name_ko, name_en, ranks = lists.get(row.list, ImportedList("", "", {}))
        if ranks.setdefault(row.song_id, row.rank) != row.rank:
            reason = f"the song already has rank {ranks[row.song_id]} in this list"
            raise InvalidCellError(row_number, "number", row.number, reason)
        for column, name, row_name in [
            ("name_ko", name_ko, row.name_ko),
            ("name_en", name_en, row.name_en),
        ]:
            if name and row_name and name != row_name:
                reason = f"an earlier row names this list {name!r}"
                raise InvalidCellError(row_number, column, row_name, reason)
        lists[row.list] = ImportedList(name_ko or row.name_ko, name_en or row.name_en, ranks)
    for list_id, (name_ko, name_en, ranks) in lists.items():
        if stored := catalog.lists.get(list_id):
            lists[list_id] = ImportedList(
                name_ko or stored.name_ko, name_en or stored.name_en, ranks
            )
    return lists


def _check_lists(lists: Mapping[str, ImportedList]) -> None:
    if len(lists) > MAX_LIST_COUNT:
        raise ImportRefusedError(f"At most {MAX_LIST_COUNT} lists can be imported.")
    for list_id, (name_ko, name_en, ranks) in lists.items():
        if not (name_ko and name_en):
            raise ImportRefusedError(
                f"The list {list_id!r} needs a name_ko and a name_en in one of its rows."
            )
        if len(ranks) > MAX_SONG_COUNT_PER_LIST:
            raise ImportRefusedError(
                f"The list {list_id!r} has {len(ranks):,} songs; "
                f"the limit is {MAX_SONG_COUNT_PER_LIST:,}."
            )
