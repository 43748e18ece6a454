"""Imports one brand's song list."""

from collections.abc import Container, Mapping
from dataclasses import replace
from datetime import date
from pathlib import Path
from typing import Annotated, Any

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
from hangok.importer.derivation.credits import parse_performers
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.snapshot import CatalogSnapshot, ChartsByKey, SongRecord
from hangok.importer.song_checks import (
    are_different_songs,
    check_converted_text,
    check_song_list,
    find_reassigned_ids,
)
from hangok.importer.summary import ChangeCounts, ImportSummary, count_changes
from hangok.importer.table import read_table
from hangok.importer.text import normalize_text


class SongRow(BaseModel):
    number: PositiveIntegerCell
    title: Annotated[Title, BeforeValidator(parse_text)] = ""
    artist: Annotated[Artist, BeforeValidator(parse_text)] = ""
    release_date: DateCell = None
    title_aliases: AliasesCell = ()
    artist_aliases: AliasesCell = Field(default=(), serialization_alias="imported_artist_aliases")
    artwork_url: Annotated[ArtworkUrl | None, BeforeValidator(parse_optional_https_url)] = None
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

    def edit_catalog(catalog: CatalogSnapshot) -> tuple[CatalogSnapshot, ChangeCounts]:
        added_date = context.current_time.date() if brand in catalog.brands else None
        file_songs = _read_songs(file_path, brand, catalog, added_date, force=force)
        if not force:
            check_song_list(file_songs.values(), brand, catalog)
        retained_songs = {
            song.id: song
            for song in catalog.songs.values()
            if not (remove_missing and song.brand == brand)
        }
        songs = retained_songs | file_songs
        reassigned_ids = find_reassigned_ids(file_songs.values(), catalog)
        edited = replace(
            catalog,
            songs=songs,
            brands=_list_brands((*catalog.brands, brand), songs),
            imported_charts=_remove_ranks(catalog.imported_charts, reassigned_ids),
        )
        return edited, count_changes(catalog.songs, songs)

    return run_import(context, edit_catalog)


def _read_songs(
    file_path: Path, brand: str, catalog: CatalogSnapshot, added_date: date | None, *, force: bool
) -> dict[str, SongRecord]:
    """Read the file's songs. A field whose column is absent keeps its stored value."""
    songs: dict[str, SongRecord] = {}
    row_numbers: dict[str, int] = {}
    for row_number, row in read_table(file_path, SongRow):
        if row.brand not in (None, brand):
            raise InvalidCellError(row_number, "brand", row.brand, f"--brand is {brand}")
        song_id = build_song_id(brand, row.number)
        if song_id not in catalog.songs:
            _check_new_song(row_number, row)
        values = row.model_dump(exclude_unset=True, by_alias=True)
        stored_song = catalog.find_stored_song(song_id)
        song = _update_song(stored_song, values) if stored_song else None
        if song is None:
            song = SongRecord(id=song_id, brand=brand, added_date=added_date, **values)
        elif stored_song and not force:
            check_converted_text(row_number, stored_song, song)
        if songs.setdefault(song_id, song) != song:
            reason = f"row {row_numbers[song_id]} has this number with different values"
            raise InvalidCellError(row_number, "number", row.number, reason)
        row_numbers[song_id] = row_number
    return songs


def _update_song(stored_song: SongRecord, values: Mapping[str, Any]) -> SongRecord | None:
    """Return None if `values` reassign the number, because another song inherits no field."""
    song = stored_song._replace(**values)
    if are_different_songs(stored_song, song):
        return None
    if "imported_artist_aliases" in values or _has_all_performers(song.artist, stored_song.artist):
        return song
    # The previous artist's aliases would otherwise apply to every song of the corrected artist.
    return song._replace(imported_artist_aliases=())


def _has_all_performers(credit: str, previous_credit: str) -> bool:
    return credit == previous_credit or _list_names(credit) >= _list_names(previous_credit)


def _list_names(credit: str) -> set[str]:
    return {normalize_text(performer.name) for performer in parse_performers(credit)}


def _check_new_song(row_number: int, row: SongRow) -> None:
    for field in ("title", "artist"):
        if field not in row.model_fields_set:
            reason = f"the number is new, so the file needs the column {field!r}"
            raise InvalidCellError(row_number, "number", row.number, reason)


def _remove_ranks(charts: ChartsByKey, song_ids: Container[str]) -> ChartsByKey:
    return {
        key: {song_id: rank for song_id, rank in ranks.items() if song_id not in song_ids}
        for key, ranks in charts.items()
    }


def _list_brands(candidates: tuple[str, ...], songs: Mapping[str, SongRecord]) -> tuple[str, ...]:
    """Return the distinct `candidates` that have songs, in their order."""
    brands = {song.brand for song in songs.values()}
    if len(brands) > MAX_BRAND_COUNT:
        raise ImportRefusedError(f"The catalog is limited to {MAX_BRAND_COUNT} brands.")
    return tuple(sorted(brands, key=candidates.index))
