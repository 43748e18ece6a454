"""Writes the differences between two snapshots in one transaction.

SQLite has one write lock, for which backups wait. The changed songs are therefore first staged in a
temporary table, which takes no lock, and the transaction only copies them within the database.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    case,
    delete,
    exists,
    func,
    insert,
    literal,
    select,
    update,
)

from hangok.catalog.models import (
    CatalogState,
    ImportedArtistAlias,
    ImportedChart,
    StoredLyrics,
    StoredSong,
)
from hangok.database import UtcDateTime
from hangok.importer.errors import ImportRefusedError
from hangok.importer.snapshot import CatalogSnapshot
from hangok.importer.song_checks import find_reassigned_ids
from hangok.importer.staging import STAGED_SONGS, create_staging_table, stage_songs


def write_snapshot(
    connection: Connection,
    previous: CatalogSnapshot,
    current: CatalogSnapshot,
    current_time: datetime,
) -> None:
    changed_songs = [song for song in current.songs.values() if song != previous.songs.get(song.id)]
    removed_songs = [song for song in previous.songs.values() if song.id not in current.songs]
    reassigned_ids = find_reassigned_ids(changed_songs, previous)
    with create_staging_table(connection):
        with connection.begin():
            stage_songs(connection, changed_songs, is_removed=False)
            stage_songs(connection, removed_songs, is_removed=True)
        with connection.begin():
            _write_state(connection, current)
            _copy_staged_songs(connection, current.version, current_time)
            for song_id in reassigned_ids:
                connection.execute(delete(StoredLyrics).filter_by(song_id=song_id))
            if current.imported_charts != previous.imported_charts:
                _write_charts(connection, current)
            if current.imported_aliases != previous.imported_aliases:
                _write_aliases(connection, current)


def _write_state(connection: Connection, catalog: CatalogSnapshot) -> None:
    result = connection.execute(
        update(CatalogState)
        .where(CatalogState.import_count == catalog.import_count)
        .values(
            import_count=catalog.import_count + 1,
            version=catalog.version,
            song_count=len(catalog.songs),
            brands=catalog.brands,
        )
    )
    if result.rowcount == 0:
        raise ImportRefusedError("Another import finished while this one ran. Run it again.")


def _copy_staged_songs(connection: Connection, version: int, current_time: datetime) -> None:
    staged = STAGED_SONGS.columns
    any_rank = func.coalesce(staged.new_rank, staged.popular_rank, staged.classic_rank)
    values: dict[str, ColumnElement[Any]] = {
        **{column.name: column for column in staged if column is not staged.id},
        "delta_priority": case((any_rank.is_(None), 1), else_=0),
        "version": literal(version),
        "updated_at": literal(current_time.replace(microsecond=0), UtcDateTime),
    }
    has_same_id = StoredSong.id == staged.id
    connection.execute(update(StoredSong).where(has_same_id).values(values))
    new_songs = select(staged.id, *values.values()).where(~exists().where(has_same_id))
    connection.execute(insert(StoredSong).from_select(["id", *values], new_songs))


def _write_charts(connection: Connection, catalog: CatalogSnapshot) -> None:
    connection.execute(delete(ImportedChart))
    for (brand, chart), ranks in catalog.imported_charts.items():
        connection.execute(
            insert(ImportedChart).values(brand=brand, chart=chart, ranks_by_song_id=ranks)
        )


def _write_aliases(connection: Connection, catalog: CatalogSnapshot) -> None:
    connection.execute(delete(ImportedArtistAlias))
    if rows := [{"artist": artist, "alias": alias} for artist, alias in catalog.imported_aliases]:
        connection.execute(insert(ImportedArtistAlias), rows)
