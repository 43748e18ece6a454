from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def create_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "hangok:migrations")
    return config


def apply_migrations(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")


def is_schema_current(engine: Engine) -> bool:
    head_revision = ScriptDirectory.from_config(create_alembic_config(engine)).get_current_head()
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head_revision
