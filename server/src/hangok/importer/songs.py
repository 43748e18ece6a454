"""Imports one brand's song list."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from datetime import date
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from hangok.catalog.schemas import MAX_BRAND_COUNT, Artist, ArtworkUrl, Title
from hangok.catalog.song_ids import build_song_id
from hangok.importer.cells import (
    AliasesCell,
    BrandCell,
    DateCell,
    PositiveIntegerCell,
    parse_optional_https_url,
    parse_text,
)
from hangok.importer.derivation.release_dates import find_stray_dated_songs
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.notes import parse_note
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import (
    CatalogEdit,
    ImportedCatalog,
    ImportedSong,
    RanksBySongId,
    StoredCatalog,
)
from hangok.importer.respelling import is_same_song, keep_omitted_facts
from hangok.importer.song_checks import check_converted_text, check_song_list
from hangok.importer.summary import ImportSummary, count_changes
from hangok.importer.table import read_table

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
    brand: BrandCell | None = Field(default=None, exclude=True)


def import_songs(
    context: ImportContext,
    file_path: Path,
    brand: str,
    *,
    remove_missing: bool = False,
    force: bool = False,
) -> ImportSummary:
    """Add and update the songs of `brand`. `force` skips the checks for a mistaken file."""

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        previous = catalog.imported
        file_songs, new_ids = _read_songs(file_path, brand, catalog, force=force)
        reassigned_ids = frozenset(filter(previous.find_song, new_ids))
        if not force:
            check_song_list(file_songs.values(), reassigned_ids, brand, previous)
        if brand in previous.brands and len(new_ids) <= MAX_MONTHLY_ADDITION_COUNT:
            file_songs |= _set_added_date(file_songs, new_ids, context.current_time.date())
        retained_songs = {
            song.id: song
            for song in previous.songs.values()
            if not (remove_missing and song.brand == brand)
        }
        edited = _replace_songs(previous, retained_songs | file_songs, brand)
        return CatalogEdit(
            imported=_remove_ranks(edited, reassigned_ids),
            file_changes=count_changes(previous.songs, edited.songs),
            reassigned_ids=reassigned_ids,
            warnings=_describe_stray_dates(edited, brand),
        )

    return run_import(context, edit_catalog)


def _read_songs(
    file_path: Path, brand: str, catalog: StoredCatalog, *, force: bool
) -> tuple[dict[str, ImportedSong], set[str]]:
    """Return the file's songs, and the IDs of those with a new or reassigned number."""
    songs: dict[str, ImportedSong] = {}
    new_ids: set[str] = set()
    row_numbers: dict[str, int] = {}
    for row_number, row in read_table(file_path, SongRow):
        if row.brand not in (None, brand):
            raise InvalidCellError(row_number, "brand", row.brand, f"--brand is {brand}")
        song_id = build_song_id(brand, row.number)
        if song_id not in catalog.imported.songs:
            _check_new_song(row_number, row)
        song = _update_stored_song(row_number, row, song_id, catalog, force=force)
        if song is None:
            song = _build_new_song(row, song_id, brand, catalog.imported)
            new_ids.add(song_id)
        if songs.setdefault(song_id, song) != song:
            reason = f"row {row_numbers[song_id]} has this number with different values"
            raise InvalidCellError(row_number, "number", row.number, reason)
        row_numbers[song_id] = row_number
    return songs, new_ids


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
    return keep_omitted_facts(stored_song, song, has_alias_column=has_alias_column)


def _build_new_song(
    row: SongRow, song_id: str, brand: str, catalog: ImportedCatalog
) -> ImportedSong:
    """A reassigned number keeps only the title or artist for which the file has no column."""
    stored_song = catalog.find_song(song_id)
    values = {"title": stored_song.title, "artist": stored_song.artist} if stored_song else {}
    values |= row.model_dump(exclude_unset=True, by_alias=True)
    return ImportedSong(id=song_id, brand=brand, **values)  # type: ignore[arg-type]


def _check_new_song(row_number: int, row: SongRow) -> None:
    for field in ("title", "artist"):
        if field not in row.model_fields_set:
            reason = f"the number is new, so the file needs the column {field!r}"
            raise InvalidCellError(row_number, "number", row.number, reason)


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


def _remove_ranks(catalog: ImportedCatalog, song_ids: Collection[str]) -> ImportedCatalog:
    def filter_ranks(ranks: RanksBySongId) -> RanksBySongId:
        return {song_id: rank for song_id, rank in ranks.items() if song_id not in song_ids}

    charts = {key: filter_ranks(ranks) for key, ranks in catalog.charts.items()}
    lists = {
        list_id: entry._replace(ranks_by_song_id=filter_ranks(entry.ranks_by_song_id))
        for list_id, entry in catalog.lists.items()
    }
    history = {
        (song_id, chart): rank
        for (song_id, chart), rank in catalog.chart_history.items()
        if song_id not in song_ids
    }
    return replace(catalog, charts=charts, chart_history=history, lists=lists)


def _describe_stray_dates(catalog: ImportedCatalog, brand: str) -> tuple[str, ...]:
    return tuple(
        f"{brand} {song.number}, {song.title!r}, has the release date {song.release_date}, "
        "long after the rest of its list. The New chart ignores that date."
        for song in find_stray_dated_songs(catalog, brand)
    )
