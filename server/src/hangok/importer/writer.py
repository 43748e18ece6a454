"""Writes the differences between two states of the catalog."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from itertools import islice
from typing import Any

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from hangok.catalog.lyrics_text import normalize_lyrics
from hangok.catalog.models import (
    CatalogState,
    ChartHistoryEntry,
    ImportedArtistAlias,
    ImportedChart,
    StoredCorrection,
    StoredImportedList,
    StoredLyrics,
    StoredSong,
)
from hangok.catalog.song_ids import parse_song_id
from hangok.database import Base, build_upsert
from hangok.importer.console import report_progress
from hangok.importer.errors import ImportRefusedError
from hangok.importer.records import CatalogUpdate, ImportedCatalog, ImportedSong

WRITE_BATCH_SIZE = 1000


def write_catalog(database: Session, catalog_update: CatalogUpdate, current_time: datetime) -> None:
    current = catalog_update.current
    report_progress(f"Writing {len(catalog_update.changed_ids):,} songs")
    increment_import_count(database, current.import_count)
    database.execute(
        update(CatalogState).values(
            version=current.version,
            song_count=len(current.imported.songs),
            brands=current.imported.brands,
            browse_lists=current.browse_lists,
        )
    )
    statement = build_upsert(database, StoredSong)
    statement = statement.on_conflict_do_update(
        index_elements=[StoredSong.id], set_=dict(statement.excluded.items())
    )
    for song_ids in _split_batches(catalog_update.changed_ids):
        rows = [_build_song_row(catalog_update, song_id, current_time) for song_id in song_ids]
        database.connection().execute(statement, rows)
    _write_imported_tables(database, current.imported)


def increment_import_count(database: Session, loaded_import_count: int) -> None:
    """Refuse the import if another one has committed since it read `loaded_import_count`."""
    result = database.connection().execute(
        update(CatalogState)
        .where(CatalogState.import_count == loaded_import_count)
        .values(import_count=loaded_import_count + 1)
    )
    if result.rowcount == 0:
        raise ImportRefusedError("Another import finished while this one ran. Run it again.")


def read_lyrics(database: Session, song_ids: Iterable[str]) -> dict[str, str]:
    query = select(StoredLyrics.song_id, StoredLyrics.text)
    return {
        song_id: text
        for batch_ids in _split_batches(song_ids)
        for song_id, text in database.execute(query.where(StoredLyrics.song_id.in_(batch_ids)))
    }


def write_lyrics(database: Session, lyrics: Mapping[str, str | None]) -> None:
    """Replace the lyrics of each song ID. None deletes them."""
    for song_ids in _split_batches(lyrics):
        database.execute(delete(StoredLyrics).where(StoredLyrics.song_id.in_(song_ids)))
        rows = [
            {"song_id": song_id, "text": text, "search_text": normalize_lyrics(text)}
            for song_id in song_ids
            if (text := lyrics[song_id])
        ]
        if rows:
            database.execute(insert(StoredLyrics), rows)


def _split_batches(song_ids: Iterable[str]) -> Iterator[list[str]]:
    iterator = iter(song_ids)
    while batch_ids := list(islice(iterator, WRITE_BATCH_SIZE)):
        yield batch_ids


def _write_imported_tables(database: Session, catalog: ImportedCatalog) -> None:
    chart_rows = [
        {
            "brand": brand,
            "chart": chart,
            "ranks_by_song_id": ranks,
            "import_date": catalog.chart_import_dates.get((brand, chart)),
        }
        for (brand, chart), ranks in catalog.charts.items()
    ]
    history_rows = [
        {"song_id": song_id, "chart": chart, "best_rank": rank}
        for (song_id, chart), rank in catalog.chart_history.items()
    ]
    alias_rows = [{"artist": artist, "alias": alias} for artist, alias in catalog.artist_aliases]
    list_rows = [
        {"id": list_id, "position": position, **imported_list._asdict()}
        for position, (list_id, imported_list) in enumerate(catalog.lists.items())
    ]
    _replace_rows(database, StoredCorrection, [row._asdict() for row in catalog.corrections])
    _replace_rows(database, StoredImportedList, list_rows)
    _replace_rows(database, ImportedChart, chart_rows)
    _replace_rows(database, ChartHistoryEntry, history_rows)
    _replace_rows(database, ImportedArtistAlias, alias_rows)


def _build_song_row(
    catalog_update: CatalogUpdate, song_id: str, current_time: datetime
) -> dict[str, Any]:
    previous, catalog, _ = catalog_update
    song = catalog.imported.find_song(song_id)
    if song is None:
        # The import that added the song is being reverted.
        brand, number = parse_song_id(song_id)
        song = ImportedSong(song_id, brand, int(number))
    derived = catalog.derived_songs.get(song_id) or previous.derived_songs[song_id]
    is_charted = derived.new_rank or derived.popular_rank or derived.classic_rank
    return {
        **song._asdict(),
        **derived._asdict(),
        "delta_priority": 0 if is_charted else 1,
        "version": catalog.version,
        "updated_at": current_time.replace(microsecond=0),
        "is_removed": song_id not in catalog.imported.songs,
    }


def _replace_rows(database: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    database.execute(delete(model))
    if rows:
        database.execute(insert(model), rows)
