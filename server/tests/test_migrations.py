from io import StringIO

from alembic import command
from sqlalchemy import inspect

from hangok.migrations.runner import create_alembic_config


def test_migrations_match_the_models(engine):
    config = create_alembic_config(engine)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_downgrade_removes_every_table(engine):
    command.downgrade(create_alembic_config(engine), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
