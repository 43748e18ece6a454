"""Imports the operator's corrections of what the importer derives."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import replace
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator

from hangok.catalog.models import CorrectionAction
from hangok.catalog.schemas import BRAND_PATTERN, Title
from hangok.catalog.song_ids import build_song_id, parse_song_id
from hangok.importer.derivation.credits import normalize_name
from hangok.importer.errors import InvalidCellError, raise_import_errors
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import CatalogEdit, Correction, StoredCatalog
from hangok.importer.song_reference import build_unknown_song_error
from hangok.importer.summary import ImportSummary, count_changes
from hangok.importer.tables.cells import parse_text
from hangok.importer.tables.table import read_table

SONG_PATTERN = re.compile(rf"({BRAND_PATTERN})[ :-]+(\d{{1,9}})")


def parse_action(cell: object) -> str:
    return re.sub("[ -]", "_", parse_text(cell).lower())


class CorrectionRow(BaseModel):
    action: Annotated[CorrectionAction, BeforeValidator(parse_action)]
    subject: Annotated[Title, BeforeValidator(parse_text)]
    value: Annotated[Title, BeforeValidator(parse_text)]


def import_corrections(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    """Add the file's corrections. Each replaces a stored one that it contradicts."""

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        stored = _index_corrections(catalog.imported.corrections)
        file_corrections = _read_corrections(context, file_path, catalog)
        relinked = set(filter(None, map(_get_link_source, file_corrections.values())))
        retained = {
            key: row for key, row in stored.items() if _get_link_source(row) not in relinked
        }
        corrections = file_corrections if remove_missing else retained | file_corrections
        added = [correction for key, correction in file_corrections.items() if key not in stored]
        return CatalogEdit(
            replace(catalog.imported, corrections=frozenset(corrections.values())),
            count_changes(stored, corrections),
            warnings=tuple(_describe_absent_aliases(added, catalog)),
        )

    return run_import(context, edit_catalog)


def _index_corrections(corrections: Iterable[Correction]) -> dict[object, Correction]:
    return {_build_key(correction): correction for correction in corrections}


def _build_key(correction: Correction) -> object:
    return frozenset(correction.song_ids) if len(correction.song_ids) == 2 else correction


def _get_link_source(correction: Correction) -> tuple[str, str] | None:
    """Return the song and the other brand, for which there can be only one link."""
    is_link = correction.action == "link"
    return (correction.subject, parse_song_id(correction.value)[0]) if is_link else None


def _read_corrections(
    context: ImportContext, file_path: Path, catalog: StoredCatalog
) -> dict[object, Correction]:
    corrections: dict[object, Correction] = {}
    errors = []
    for row_number, row in read_table(file_path, CorrectionRow, context.read_options):
        correction = _parse_correction(row_number, row)
        if corrections.setdefault(_build_key(correction), correction).action != row.action:
            reason = "an earlier row has the opposite action for these songs"
            errors.append(InvalidCellError(row_number, "action", row.action, reason))
        errors += [
            build_unknown_song_error(row_number, column, song_id)
            for column, song_id in zip(("subject", "value"), correction.song_ids, strict=False)
            if song_id not in catalog.imported.songs
        ]
    raise_import_errors(errors)
    return corrections


def _parse_correction(row_number: int, row: CorrectionRow) -> Correction:
    if row.action in {"remove_alias", "remove_series_alias"}:
        return Correction(row.action, row.subject, row.value)
    song_id = _parse_song(row_number, "subject", row.subject)
    if row.action == "remove_title_alias":
        return Correction(row.action, song_id, row.value)
    other_id = _parse_song(row_number, "value", row.value)
    if parse_song_id(song_id)[0] == parse_song_id(other_id)[0]:
        raise InvalidCellError(row_number, "value", row.value, "expected a song of another brand")
    return Correction(row.action, song_id, other_id)


def _parse_song(row_number: int, column: str, text: str) -> str:
    match = SONG_PATTERN.fullmatch(text.upper())
    if match is None:
        reason = "expected a brand and a number, such as TJ 48879"
        raise InvalidCellError(row_number, column, text, reason)
    return build_song_id(match[1], int(match[2]))


def _describe_absent_aliases(added: Iterable[Correction], catalog: StoredCatalog) -> Iterator[str]:
    """A misspelled name would otherwise leave the alias in place without notice."""
    removals = [correction for correction in added if correction.action.startswith("remove_")]
    if not removals:
        return
    name_groups = set()
    for song_id, derived in catalog.derived_songs.items():
        name_groups.add((song_id, *derived.title_aliases))
        name_groups.add((derived.series or "", *derived.series_aliases))
        name_groups.update((singer.name, *singer.aliases) for singer in derived.performers)
    key_groups = [set(map(normalize_name, names)) for names in name_groups if len(names) > 1]
    for correction in removals:
        keys = {normalize_name(correction.subject), normalize_name(correction.value)}
        if not any(keys <= key_group for key_group in key_groups):
            yield f"{correction}: the catalog has no such alias now."
