"""A temporary table for the songs that an import changes."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Boolean, Column, Connection, Dialect, MetaData, Table

from hangok.importer.snapshot import SONG_RECORD_COLUMNS, SongRecord

WRITE_BATCH_SIZE = 1000

STAGED_SONGS = Table(
    "staged_songs",
    MetaData(),
    *(Column(column.name, column.type) for column in SONG_RECORD_COLUMNS),
    Column("is_removed", Boolean),
    prefixes=["TEMPORARY"],
)


@contextmanager
def create_staging_table(connection: Connection) -> Iterator[None]:
    STAGED_SONGS.create(connection)
    connection.commit()
    try:
        yield
    finally:
        # An interrupted statement invalidates the connection, which drops the table with it.
        STAGED_SONGS.drop(connection, checkfirst=True)
        connection.commit()


def stage_songs(connection: Connection, songs: Sequence[SongRecord], *, is_removed: bool) -> None:
    for start_index in range(0, len(songs), WRITE_BATCH_SIZE):
        batch = songs[start_index : start_index + WRITE_BATCH_SIZE]
        _insert_rows(connection, [(*song, is_removed) for song in batch])


def _insert_rows(connection: Connection, rows: Sequence[Sequence[object]]) -> None:
    """Insert with the driver's `executemany`, since SQLAlchemy's per-row work doubles the time.

    Columns that are NULL in all `rows` are omitted, since sqlite3 binds None slower than a value.
    """
    dialect = connection.dialect
    values_by_name = {
        column.name: _convert_values(column, values, dialect)
        for column, values in zip(STAGED_SONGS.columns, zip(*rows, strict=True), strict=True)
        if any(value is not None for value in values)
    }
    placeholder = "?" if dialect.paramstyle == "qmark" else "%s"
    names = ", ".join(values_by_name)
    placeholders = ", ".join(placeholder for _ in values_by_name)
    connection.exec_driver_sql(
        f"INSERT INTO {STAGED_SONGS.name} ({names}) VALUES ({placeholders})",  # noqa: S608
        list(zip(*values_by_name.values(), strict=True)),
    )


def _convert_values(
    column: Column[Any], values: Iterable[object], dialect: Dialect
) -> Iterable[object]:
    convert_value = column.type.dialect_impl(dialect).bind_processor(dialect)
    return map(convert_value, values) if convert_value else values
