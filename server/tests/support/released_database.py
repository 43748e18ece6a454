"""Loads the database that release 1.0.0 wrote, which is recorded as a SQLite dump."""

from pathlib import Path

from alembic import command
from sqlalchemy import Engine, MetaData, create_engine

from hangok.migrations.runner import create_alembic_config

RELEASE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "release-1.0.0"
RELEASE_REVISION = "0006"


def load_released_database(engine: Engine) -> None:
    """Fill the empty database of `engine`, and leave it at `RELEASE_REVISION`."""
    if engine.dialect.name == "sqlite":
        _execute_dump(engine)
        return
    command.upgrade(create_alembic_config(engine), RELEASE_REVISION)
    sqlite_engine = create_engine("sqlite://")
    _execute_dump(sqlite_engine)
    _copy_rows_to_postgresql(sqlite_engine, engine)
    sqlite_engine.dispose()


def _execute_dump(engine: Engine) -> None:
    dump = (RELEASE_DIRECTORY / "database.sql").read_text(encoding="utf-8")
    with engine.connect() as connection:
        # The dump's first statement turns foreign keys off.
        connection.connection.executescript(f"{dump}PRAGMA foreign_keys=ON;")


def _copy_rows_to_postgresql(source_engine: Engine, target_engine: Engine) -> None:
    metadata = MetaData()
    metadata.reflect(target_engine)
    with source_engine.connect() as source, target_engine.begin() as target:
        # The dump's timestamps are in UTC and have no offset.
        target.exec_driver_sql("SET LOCAL TIME ZONE 'UTC'")
        for table in metadata.sorted_tables:
            target.execute(table.delete())
            for row in source.execute(table.select()).mappings():
                target.execute(table.insert().values(**row))
