"""What every command needs: settings and a database, with errors reported as one line."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import URL, Engine
from sqlalchemy.exc import DatabaseError

from hangok.database import create_database_engine
from hangok.migrations.runner import is_schema_current, is_schema_newer
from hangok.settings import ENVIRONMENT_PREFIX, DatabaseSettings, ServiceSettings
from hangok.videos.provider import VideoProvider, create_video_provider
from hangok.videos.provider_config import ProviderConfigError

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
    if engine.dialect.name == "sqlite":
        _require_writable_directory(Path(str(engine.url.database)).parent)
    try:
        yield engine
    except DatabaseError as error:
        exit_with_error(f"Database {describe_database(engine)} failed: {error.orig}")
    finally:
        engine.dispose()


@contextmanager
def open_migrated_engine() -> Iterator[Engine]:
    """Like `open_engine`, but exit unless every migration has been applied."""
    with open_engine() as engine:
        require_current_schema(engine)
        yield engine


def require_current_schema(engine: Engine) -> None:
    if not is_schema_current(engine):
        refuse_newer_schema(engine)
        exit_with_error(
            f"The schema of {describe_database(engine)} is not current. Run `hangok migrate`."
        )


def refuse_newer_schema(engine: Engine) -> None:
    if is_schema_newer(engine):
        exit_with_error(
            f"A later release has migrated {describe_database(engine)}. Install that release."
        )


def describe_database(engine: Engine) -> str:
    """Return the URL without its credentials and options."""
    url = engine.url
    return str(
        URL.create(url.get_backend_name(), host=url.host, port=url.port, database=url.database)
    )


def load_video_provider(settings: ServiceSettings) -> VideoProvider | None:
    try:
        return create_video_provider(settings.video_provider_file)
    except ProviderConfigError as error:
        exit_with_error(str(error))


def _require_writable_directory(directory: Path) -> None:
    if not os.access(directory, os.W_OK):
        exit_with_error(f"The database's directory {directory} does not exist or is not writable.")


def _describe_setting_error(detail: ErrorDetails) -> str:
    reason = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return reason
    return f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {reason}"
