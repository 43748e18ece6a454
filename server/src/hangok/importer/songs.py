"""Imports one brand's song list."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from datetime import date
from pathlib import Path
from typing import Annotated, NamedTuple

from pydantic import BaseModel, BeforeValidator, Field

from hangok.catalog.schemas import MAX_BRAND_COUNT, Artist, ArtworkUrl, Title
from hangok.catalog.song_ids import build_song_id
from hangok.importer.derivation.release_dates import find_date_outliers
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import (
    CatalogEdit,
    ImportedCatalog,
    ImportedSong,
    StoredCatalog,
)
from hangok.importer.respelling import is_same_song, retain_omitted_fields
from hangok.importer.song_checks import (
    check_converted_text,
    check_last_song,
    check_skipped_rows,
    check_song_list,
)
from hangok.importer.summary import ImportSummary, count_changes
from hangok.importer.tables.cells import (
    AliasesCell,
    BrandCell,
    DateCell,
    PositiveIntegerCell,
    parse_optional_https_url,
    parse_text,
)
from hangok.importer.tables.notes import parse_note
from hangok.importer.tables.table import read_table

# A brand releases 200 to 400 songs a month. A file that adds more catches up with a longer period,
# so the date of its import says nothing about when its songs were released.
MAX_MONTHLY_ADDITION_COUNT = 600


class SongRow(BaseModel):
    number: PositiveIntegerCell
    title: Annotated[Title, BeforeValidator(parse_text)] = ""
    artist: Annotated[Artist, BeforeValidator(parse_text)] = ""
    release_date: DateCell = None
    title_aliases: AliasesCell = Field(default=(), serialization_alias="imported_title_aliases")
    artist_aliases: AliasesCell = Field(default=(), serialization_alias="imported_artist_aliases")
    artwork_url: Annotated[ArtworkUrl | None, BeforeValidator(parse_optional_https_url)] = None
    highest_note: Annotated[int | None, BeforeValidator(parse_note)] = Field(
        default=None, serialization_alias="imported_highest_note"
    )
    brand: BrandCell = Field(default="", exclude=True)


class SongFile(NamedTuple):
    # In the order of the rows.
    songs: dict[str, ImportedSong]
    # The IDs of those with a new or reassigned number.
    new_ids: set[str]
    # For the new numbers that the file cannot add, since it lacks the title or artist column.
    errors: list[InvalidCellError]


def import_songs(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    """Add and update the songs of the brand in `context.read_options.fixed_values`."""
    brand = context.read_options.fixed_values["brand"]

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        previous = catalog.imported
        file_songs, new_ids, errors = _read_songs(context, file_path, catalog)
        reassigned_ids = frozenset(filter(previous.find_song, new_ids))
        if not context.is_forced:
            check_skipped_rows(errors, len(file_songs))
            check_song_list(file_songs.values(), reassigned_ids, brand, previous)
            check_last_song(file_path, list(file_songs.values())[-1], previous)
        if brand in previous.brands and len(new_ids) <= MAX_MONTHLY_ADDITION_COUNT:
            file_songs |= _set_added_date(file_songs, new_ids, context.current_time.date())
        retained_songs = {
            song.id: song
            for song in previous.songs.values()
            if not (remove_missing and song.brand == brand)
        }
        edited = _replace_songs(previous, retained_songs | file_songs, brand)
        return CatalogEdit(
            imported=_remove_references(edited, reassigned_ids),
            file_changes=count_changes(previous.songs, edited.songs),
            reassigned_ids=reassigned_ids,
            warnings=(
                *(f"{error}. Skipped." for error in errors),
                *_describe_date_outliers(edited, brand),
            ),
        )

    return run_import(context, edit_catalog)


def _read_songs(context: ImportContext, file_path: Path, catalog: StoredCatalog) -> SongFile:
    file = SongFile({}, set(), [])
    row_numbers: dict[str, int] = {}
    for row_number, row in read_table(file_path, SongRow, context.read_options):
        song_id = build_song_id(row.brand, row.number)
        absent_fields = [name for name in ("title", "artist") if name not in row.model_fields_set]
        if absent_fields and song_id not in catalog.imported.songs:
            reason = f"the number is new, so the file needs the column {absent_fields[0]!r}"
            file.errors.append(InvalidCellError(row_number, "number", row.number, reason))
            continue
        song = _update_stored_song(row_number, row, song_id, catalog, force=context.is_forced)
        if song is None:
            song = _build_new_song(row, song_id, catalog.imported)
            file.new_ids.add(song_id)
        if file.songs.setdefault(song_id, song) != song:
            reason = f"row {row_numbers[song_id]} has this number with different values"
            raise InvalidCellError(row_number, "number", row.number, reason)
        row_numbers[song_id] = row_number
    return file


def _update_stored_song(
    row_number: int, row: SongRow, song_id: str, catalog: StoredCatalog, *, force: bool
) -> ImportedSong | None:
    """Apply the file's columns to the stored song. Return None if `row` is another song."""
    stored_song = catalog.imported.find_song(song_id)
    if stored_song is None:
        return None
    song = stored_song._replace(**row.model_dump(exclude_unset=True, by_alias=True))
    if song == stored_song:
        return stored_song
    if not force:
        check_converted_text(row_number, stored_song, song)
    if not is_same_song(stored_song, catalog.derived_songs[song_id], song):
        return None
    has_alias_column = "artist_aliases" in row.model_fields_set
    return retain_omitted_fields(stored_song, song, has_alias_column=has_alias_column)


def _build_new_song(row: SongRow, song_id: str, catalog: ImportedCatalog) -> ImportedSong:
    """A reassigned number keeps only the title or artist for which the file has no column."""
    stored_song = catalog.find_song(song_id)
    values = {"title": stored_song.title, "artist": stored_song.artist} if stored_song else {}
    values |= row.model_dump(exclude_unset=True, by_alias=True)
    return ImportedSong(id=song_id, brand=row.brand, **values)  # type: ignore[arg-type]


def _set_added_date(
    songs: Mapping[str, ImportedSong], song_ids: Collection[str], added_date: date
) -> dict[str, ImportedSong]:
    return {song_id: songs[song_id]._replace(added_date=added_date) for song_id in song_ids}


def _replace_songs(
    catalog: ImportedCatalog, songs: Mapping[str, ImportedSong], brand: str
) -> ImportedCatalog:
    brands = {song.brand for song in songs.values()}
    if len(brands) > MAX_BRAND_COUNT:
        raise ImportRefusedError(f"The catalog is limited to {MAX_BRAND_COUNT} brands.")
    previous_songs = {**catalog.removed_songs, **catalog.songs}
    return replace(
        catalog,
        brands=tuple(sorted(brands, key=(*catalog.brands, brand).index)),
        songs=songs,
        removed_songs={song.id: song for song in previous_songs.values() if song.id not in songs},
    )


def _remove_references(catalog: ImportedCatalog, song_ids: frozenset[str]) -> ImportedCatalog:
    charts = {
        key: {song_id: rank for song_id, rank in ranks.items() if song_id not in song_ids}
        for key, ranks in catalog.charts.items()
    }
    history = {key: rank for key, rank in catalog.chart_history.items() if key[0] not in song_ids}
    lists = {
        list_id: entry.filter_songs(lambda song_id: song_id not in song_ids)
        for list_id, entry in catalog.lists.items()
    }
    corrections = frozenset(row for row in catalog.corrections if song_ids.isdisjoint(row.song_ids))
    return replace(
        catalog, charts=charts, chart_history=history, lists=lists, corrections=corrections
    )


def _describe_date_outliers(catalog: ImportedCatalog, brand: str) -> tuple[str, ...]:
    return tuple(
        f"{brand} {song.number}, {song.title!r}, has the release date {song.release_date}, "
        "long after the rest of its list. The New chart ignores that date."
        for song in find_date_outliers(catalog, brand)
    )
