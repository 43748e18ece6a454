import os
import re
import subprocess

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from hangok.cli import app as cli_app
from hangok.database import create_database_engine
from hangok.migrations.runner import is_schema_current
from tests.support.released_database import load_released_database
from tests.support.server_process import HANGOK_EXECUTABLE

VALID_SECRET = "s" * 32


@pytest.fixture
def run_command(empty_database_url):
    def run_command(command, **environment):
        environment = {"HANGOK_DATABASE_URL": empty_database_url} | environment
        return CliRunner().invoke(cli_app, [command], env=environment)

    return run_command


def test_migrate_needs_only_the_database_url(run_command, empty_database_url):
    run_command("migrate")

    engine = create_database_engine(empty_database_url)
    assert is_schema_current(engine)
    engine.dispose()


def test_migrate_can_be_repeated(run_command):
    assert [run_command("migrate").exit_code for _ in range(2)] == [0, 0]


def test_concurrent_migrations_all_succeed(empty_database_url):
    engine = create_database_engine(empty_database_url)
    load_released_database(engine)
    engine.dispose()
    environment = os.environ | {"HANGOK_DATABASE_URL": empty_database_url}

    processes = [
        subprocess.Popen([HANGOK_EXECUTABLE, "migrate"], env=environment) for _ in range(3)
    ]

    assert [process.wait() for process in processes] == [0, 0, 0]


@pytest.mark.parametrize("command", ["migrate", "serve", "status"])
def test_refuses_the_schema_of_a_later_release(run_command, database_url, database, command):
    database.execute(text("UPDATE alembic_version SET version_num = '9999'"))
    database.commit()

    result = run_command(command, HANGOK_DATABASE_URL=database_url, HANGOK_JWT_SECRET=VALID_SECRET)

    assert "A later release has migrated" in result.stderr


def test_prints_the_version(run_command):
    assert re.fullmatch(r"hangok \d+\.\d+\.\d+\n", run_command("--version").stdout)


def test_migrate_reports_a_missing_directory(run_command, tmp_path):
    result = run_command("migrate", HANGOK_DATABASE_URL=f"sqlite:///{tmp_path}/missing/a.sqlite3")

    assert "missing does not exist or is not writable" in result.stderr


@pytest.mark.parametrize(
    ("environment", "expected_message"),
    [
        ({"HANGOK_JWT_SECRET": ""}, "HANGOK_JWT_SECRET: Field required"),
        ({"HANGOK_JWT_SECRET": "s" * 31}, "expected at least 32 characters"),
        ({"HANGOK_DATABASE_URL": "hangok.db"}, "expected sqlite:///PATH"),
        ({"HANGOK_DATABASE_URL": "sqlite://data/hangok.db"}, "three slashes"),
        ({"HANGOK_DATABASE_URL": "sqlite:///:memory:"}, "the path of a file"),
        ({"HANGOK_DATABASE_URL": "mysql:///hangok"}, "backend='mysql'"),
        ({"HANGOK_SMTP_HOST": "127.0.0.1"}, "requires HANGOK_SMTP_SENDER"),
        ({"HANGOK_SMTP_USERNAME": "hangok"}, "must be set together"),
        ({"HANGOK_TRUSTED_PROXIES": "localhost"}, "HANGOK_TRUSTED_PROXIES: expected IP addresses"),
        ({}, "Run `hangok migrate`"),
    ],
)
def test_serve_refuses_to_start(run_command, environment, expected_message):
    result = run_command("serve", **{"HANGOK_JWT_SECRET": VALID_SECRET} | environment)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_serve_does_not_print_a_rejected_secret(run_command):
    assert "hunter2" not in run_command("serve", HANGOK_JWT_SECRET="hunter2").output
