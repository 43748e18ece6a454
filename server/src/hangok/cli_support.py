"""What every command needs: settings and a database, with errors reported as one line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import Engine
from sqlalchemy.exc import DatabaseError

from hangok.database import create_database_engine
from hangok.migrations.runner import is_schema_current
from hangok.settings import ENVIRONMENT_PREFIX, DatabaseSettings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        exit_with_error("; ".join(_describe_setting_error(detail) for detail in error.errors()))


@contextmanager
def open_engine() -> Iterator[Engine]:
    """Yield an engine for `HANGOK_DATABASE_URL`."""
    try:
        engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    except ModuleNotFoundError as error:
        exit_with_error(f"{error}. Install hangok with its `postgresql` extra.")
    try:
        yield engine
    except DatabaseError as error:
        exit_with_error(f"Database {engine.url} failed: {error.orig}")
    finally:
        engine.dispose()


@contextmanager
def open_migrated_engine() -> Iterator[Engine]:
    """Like `open_engine`, but exit unless every migration has been applied."""
    with open_engine() as engine:
        if not is_schema_current(engine):
            exit_with_error(f"The schema of {engine.url} is not current. Run `hangok migrate`.")
        yield engine


def _describe_setting_error(detail: ErrorDetails) -> str:
    reason = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return reason
    return f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {reason}"
