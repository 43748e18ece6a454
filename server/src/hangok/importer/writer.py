"""Writes the differences between two states of the catalog."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import delete, insert, update
from sqlalchemy.orm import Session

from hangok.catalog.models import (
    CatalogState,
    ChartHistoryEntry,
    ImportedArtistAlias,
    ImportedChart,
    StoredImportedList,
    StoredLyrics,
    StoredSong,
)
from hangok.database import Base, build_upsert
from hangok.importer.errors import ImportRefusedError
from hangok.importer.records import ImportedCatalog, StoredCatalog

WRITE_BATCH_SIZE = 1000


def write_state(database: Session, catalog: StoredCatalog) -> None:
    """Refuse the import if another one has committed since `catalog` was loaded."""
    result = database.connection().execute(
        update(CatalogState)
        .where(CatalogState.import_count == catalog.import_count)
        .values(
            import_count=catalog.import_count + 1,
            version=catalog.version,
            song_count=len(catalog.imported.songs),
            brands=catalog.imported.brands,
            browse_lists=catalog.browse_lists,
        )
    )
    if result.rowcount == 0:
        raise ImportRefusedError("Another import finished while this one ran. Run it again.")


def write_songs(
    database: Session, catalog: StoredCatalog, song_ids: Sequence[str], current_time: datetime
) -> None:
    statement = build_upsert(database, StoredSong)
    statement = statement.on_conflict_do_update(
        index_elements=[StoredSong.id], set_=dict(statement.excluded.items())
    )
    for start_index in range(0, len(song_ids), WRITE_BATCH_SIZE):
        batch_ids = song_ids[start_index : start_index + WRITE_BATCH_SIZE]
        rows = [_build_song_row(catalog, song_id, current_time) for song_id in batch_ids]
        database.connection().execute(statement, rows)


def delete_lyrics(database: Session, song_ids: frozenset[str]) -> None:
    for song_id in song_ids:
        database.execute(delete(StoredLyrics).filter_by(song_id=song_id))


def write_imported_tables(database: Session, catalog: ImportedCatalog) -> None:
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
    _replace_rows(database, StoredImportedList, list_rows)
    _replace_rows(database, ImportedChart, chart_rows)
    _replace_rows(database, ChartHistoryEntry, history_rows)
    _replace_rows(database, ImportedArtistAlias, alias_rows)


def _build_song_row(catalog: StoredCatalog, song_id: str, current_time: datetime) -> dict[str, Any]:
    is_removed = song_id not in catalog.imported.songs
    song = (catalog.imported.removed_songs if is_removed else catalog.imported.songs)[song_id]
    derived = catalog.derived_songs[song_id]
    is_charted = derived.new_rank or derived.popular_rank or derived.classic_rank
    return {
        **song._asdict(),
        **derived._asdict(),
        "delta_priority": 0 if is_charted else 1,
        "version": catalog.version,
        "updated_at": current_time.replace(microsecond=0),
        "is_removed": is_removed,
    }


def _replace_rows(database: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    database.execute(delete(model))
    if rows:
        database.execute(insert(model), rows)
