"""Alembic environment, for both `hangok migrate` and the `alembic` command."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Engine

import hangok
from hangok.database import Base, create_database_engine
from hangok.settings import DatabaseSettings


def import_models() -> None:
    """Register the tables of every domain package in `Base.metadata`."""
    for models_path in Path(hangok.__file__).parent.glob("*/models.py"):
        import_module(f"hangok.{models_path.parent.name}.models")


def is_compared_name(name: str | None, _type: str, _parent_names: object) -> bool:
    """The text index of the lyrics differs by backend, so no model declares it."""
    return not (name or "").startswith("lyrics_trigrams")


def run_migrations(engine: Engine) -> None:
    with engine.begin() as connection:
        if engine.dialect.name == "sqlite":
            # The sqlite3 driver does not open a transaction for DDL statements.
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            include_name=is_compared_name,
        )
        context.run_migrations()


import_models()
run_migrations(
    context.config.attributes.get("engine")
    or create_database_engine(DatabaseSettings().database_url)
)
