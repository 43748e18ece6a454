"""Temporary databases: on PostgreSQL if HANGOK_DATABASE_URL names it, otherwise SQLite files."""

import shutil
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url

from hangok.settings import DatabaseSettings

CONFIGURED_DATABASE_URL = DatabaseSettings().database_url
IS_POSTGRESQL = CONFIGURED_DATABASE_URL.startswith("postgresql")


def create_temporary_database(template_url: str | None = None) -> AbstractContextManager[str]:
    """Provide the URL of a copy of the database at `template_url`, or of an empty database."""
    template_name = make_url(template_url).database if template_url else None
    if IS_POSTGRESQL:
        return _create_postgresql_database(template_name or "template0")
    return _create_sqlite_database(template_name)


@contextmanager
def _create_sqlite_database(template_path: str | None) -> Iterator[str]:
    with TemporaryDirectory() as directory:
        database_path = Path(directory) / "hangok.sqlite3"
        if template_path:
            shutil.copy(template_path, database_path)
        yield f"sqlite:///{database_path}"


@contextmanager
def _create_postgresql_database(template_name: str) -> Iterator[str]:
    name = f"hangok_test_{uuid4().hex}"
    engine = create_engine(
        CONFIGURED_DATABASE_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template_name}")
        try:
            yield engine.url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
