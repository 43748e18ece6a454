"""Loads the stored catalog into memory."""

from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from hangok.catalog.models import (
    CatalogState,
    ChartHistoryEntry,
    ImportedArtistAlias,
    ImportedChart,
    StoredCorrection,
    StoredImportedList,
    StoredSong,
)
from hangok.importer.records import (
    Correction,
    DerivedSong,
    ImportedCatalog,
    ImportedList,
    ImportedSong,
    StoredCatalog,
)

READ_BATCH_SIZE = 1000


def load_catalog(database: Session) -> StoredCatalog:
    # The state is read first. If another import commits during the later reads, `import_count` is
    # outdated, and `increment_import_count` refuses to write.
    state = database.scalars(select(CatalogState)).one()
    songs: dict[str, ImportedSong] = {}
    removed_songs: dict[str, ImportedSong] = {}
    for is_removed, *values in _read_song_columns(database, ["is_removed", *ImportedSong._fields]):
        song = ImportedSong(*values)
        (removed_songs if is_removed else songs)[song.id] = song
    derived_rows = _read_song_columns(database, ["id", *DerivedSong._fields])
    charts = database.scalars(select(ImportedChart)).all()
    history = database.scalars(select(ChartHistoryEntry)).all()
    aliases = database.scalars(select(ImportedArtistAlias)).all()
    lists = database.scalars(select(StoredImportedList).order_by(StoredImportedList.position)).all()
    corrections = database.scalars(select(StoredCorrection)).all()
    return StoredCatalog(
        version=state.version,
        import_count=state.import_count,
        imported=ImportedCatalog(
            brands=tuple(state.brands),
            songs=songs,
            removed_songs=removed_songs,
            charts={(row.brand, row.chart): row.ranks_by_song_id for row in charts},
            chart_import_dates={(row.brand, row.chart): row.import_date for row in charts},
            chart_history={(row.song_id, row.chart): row.best_rank for row in history},
            artist_aliases=frozenset((row.artist, row.alias) for row in aliases),
            lists={
                row.id: ImportedList(row.name_ko, row.name_en, row.ranks_by_song_id)
                for row in lists
            },
            corrections=frozenset(
                Correction(row.action, row.subject, row.value) for row in corrections
            ),
        ),
        derived_songs={song_id: DerivedSong(*values) for song_id, *values in derived_rows},
        browse_lists=state.browse_lists,
    )


def _read_song_columns(database: Session, column_names: Sequence[str]) -> Iterator[list[Any]]:
    """Yield each song's values. Equal values, such as an artist's performers, share one object."""
    query = select(*(StoredSong.__table__.columns[name] for name in column_names)).where(
        StoredSong.title != ""
    )
    unique_values: dict[object, object] = {}
    for row in database.execute(query.execution_options(yield_per=READ_BATCH_SIZE)):
        yield [unique_values.setdefault(value, value) for value in row]
