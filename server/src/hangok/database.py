"""Engine, sessions and column types.

Both backends behave as READ COMMITTED. The sqlite3 driver opens a transaction only at the first
write, so a session that reads and then writes waits for the write lock instead of failing with
SQLITE_BUSY_SNAPSHOT.
"""

import logging
import sqlite3
from datetime import UTC, datetime
from typing import Any, ClassVar

from sqlalchemy import DateTime, Dialect, Engine, MetaData, TypeDecorator, create_engine, event, exc
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

# SQLite has one writer at a time, so a request's write waits for a running import.
SQLITE_BUSY_TIMEOUT_SECONDS = 300
# Large enough that readers get a connection while writers wait for an import.
SQLITE_POOL_SIZE = 100
# Per worker. PostgreSQL accepts 100 connections by default.
POSTGRESQL_POOL_SIZE = 10
# The `connect_timeout` parameter of the URL overrides it.
POSTGRESQL_CONNECT_TIMEOUT_SECONDS = 2
# A lost connection, a timeout, a deadlock or a full disk, as opposed to a wrong statement.
AVAILABILITY_ERRORS = (exc.OperationalError, exc.TimeoutError)

logger = logging.getLogger(__name__)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores and returns timezone-aware values; SQLite itself discards the offset."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, _dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime}


def get_pool_size(database_url: str) -> int:
    return SQLITE_POOL_SIZE if database_url.startswith("sqlite") else POSTGRESQL_POOL_SIZE


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        database_url,
        pool_size=get_pool_size(database_url),
        pool_pre_ping=True,
        pool_use_lifo=True,
        hide_parameters=True,
    )
    if engine.dialect.name == "sqlite":
        event.listen(engine, "connect", _configure_sqlite_connection)
    else:
        event.listen(engine, "do_connect", _set_default_connect_timeout)
    return engine


def create_request_engine(database_url: str) -> Engine:
    """Like `create_database_engine`, with timeouts that an import or migration would exceed."""
    engine = create_database_engine(database_url)
    if engine.dialect.name == "postgresql":
        # psycopg is an optional dependency.
        from hangok.postgresql import add_request_timeouts

        add_request_timeouts(engine)
    return engine


def log_database_failure(error: Exception) -> None:
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    logger.warning("The database is unavailable: %s", str(cause).partition("\n")[0])


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


def build_upsert(database: Session, model: type[Base]) -> sqlite.Insert | postgresql.Insert:
    """Return the backend's INSERT for `model`, which supports the `on_conflict_*` methods."""
    if database.get_bind().dialect.name == "sqlite":
        return sqlite.insert(model)
    return postgresql.insert(model)


def upsert_row(database: Session, model: type[Base], **values: object) -> None:
    """Insert a row, or update the row that has its primary key, in one statement."""
    primary_key = model.__mapper__.primary_key
    insert = build_upsert(database, model).values(values)
    updated_names = values.keys() - {column.name for column in primary_key}
    database.execute(
        insert.on_conflict_do_update(
            index_elements=primary_key, set_={name: insert.excluded[name] for name in updated_names}
        )
    )


def _set_default_connect_timeout(
    _dialect: object, _record: object, _arguments: object, options: dict[str, Any]
) -> None:
    options.setdefault("connect_timeout", POSTGRESQL_CONNECT_TIMEOUT_SECONDS)


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_SECONDS * 1000}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
