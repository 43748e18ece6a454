"""Writes the differences between two snapshots in one transaction.

SQLite has one write lock, for which backups wait. The changed songs are therefore first staged in a
temporary table, which takes no lock, and the transaction only copies them within the database.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import Column, Connection, MetaData, Table, delete, exists, insert, select, update

from hangok.catalog.models import CatalogState, ImportedArtistAlias, ImportedChart, StoredSong
from hangok.importer.errors import ImportRefusedError
from hangok.importer.snapshot import CatalogSnapshot, SongRecord

WRITE_BATCH_SIZE = 10_000

STAGED_SONGS = Table(
    "staged_songs",
    MetaData(),
    *(Column(column.name, column.type) for column in StoredSong.__table__.columns),
    prefixes=["TEMPORARY"],
)


def write_snapshot(
    connection: Connection,
    previous: CatalogSnapshot,
    current: CatalogSnapshot,
    current_time: datetime,
) -> None:
    changed_songs = [song for song in current.songs.values() if song != previous.songs.get(song.id)]
    removed_songs = [song for song in previous.songs.values() if song.id not in current.songs]
    with _create_staging_table(connection):
        _stage_songs(connection, changed_songs + removed_songs, current, current_time)
        connection.commit()
        with connection.begin():
            _write_state(connection, current)
            _copy_staged_songs(connection)
            if current.imported_charts != previous.imported_charts:
                _write_charts(connection, current)
            if current.imported_aliases != previous.imported_aliases:
                _write_aliases(connection, current)


@contextmanager
def _create_staging_table(connection: Connection) -> Iterator[None]:
    STAGED_SONGS.create(connection)
    connection.commit()
    try:
        yield
    finally:
        connection.rollback()
        STAGED_SONGS.drop(connection)
        connection.commit()


def _stage_songs(
    connection: Connection,
    songs: Sequence[SongRecord],
    catalog: CatalogSnapshot,
    current_time: datetime,
) -> None:
    statement = insert(STAGED_SONGS).values(
        version=catalog.version, updated_at=current_time.replace(microsecond=0)
    )
    for start_index in range(0, len(songs), WRITE_BATCH_SIZE):
        rows = [
            {
                **song._asdict(),
                "delta_priority": _get_delta_priority(song),
                "is_removed": song.id not in catalog.songs,
            }
            for song in songs[start_index : start_index + WRITE_BATCH_SIZE]
        ]
        connection.execute(statement, rows)


def _get_delta_priority(song: SongRecord) -> int:
    return 0 if song.new_rank or song.popular_rank or song.classic_rank else 1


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


def _copy_staged_songs(connection: Connection) -> None:
    has_same_id = StoredSong.id == STAGED_SONGS.c.id
    values = {column.name: column for column in STAGED_SONGS.columns if column.name != "id"}
    connection.execute(update(StoredSong).where(has_same_id).values(values))
    new_songs = select(STAGED_SONGS).where(~exists().where(has_same_id))
    connection.execute(insert(StoredSong).from_select(STAGED_SONGS.columns.keys(), new_songs))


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
