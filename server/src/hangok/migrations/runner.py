from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from filelock import FileLock
from sqlalchemy import Engine, func, select

# An arbitrary number that identifies Hangok's migrations among the database's advisory locks.
ADVISORY_LOCK_ID = 0x68616E676F6B


def create_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "hangok:migrations")
    return config


@contextmanager
def hold_migration_lock(engine: Engine) -> Iterator[None]:
    """Wait until no other process migrates the database. A process that dies releases the lock."""
    if engine.dialect.name == "sqlite":
        with FileLock(f"{engine.url.database}-migration.lock"):
            yield
    else:
        with engine.begin() as connection:
            connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_ID)))
            yield


def apply_migrations(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")


def read_schema_revision(engine: Engine) -> str | None:
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def is_schema_current(engine: Engine) -> bool:
    return read_schema_revision(engine) == _list_revisions(engine)[0]


def is_schema_newer(engine: Engine) -> bool:
    """Return whether a later release has migrated the database."""
    return read_schema_revision(engine) not in [None, *_list_revisions(engine)]


def _list_revisions(engine: Engine) -> list[str]:
    """Return this release's revisions, newest first."""
    scripts = ScriptDirectory.from_config(create_alembic_config(engine))
    return [script.revision for script in scripts.walk_revisions()]
