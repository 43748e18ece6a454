from importlib.metadata import version
from typing import Annotated

import typer

from hangok.ads.cli import print_ad_reports
from hangok.cli_support import describe_database, exit_with_error, open_engine, refuse_newer_schema
from hangok.clock import SystemClock
from hangok.importer.cli import export_files, import_app, print_version, revert_import
from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import ImportContext, update_derived_fields
from hangok.migrations.runner import apply_migrations, hold_migration_lock
from hangok.serve import serve_api
from hangok.status import print_status

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("serve")(serve_api)
app.command("status")(print_status)
app.command("ad-reports")(print_ad_reports)
app.command("revert")(revert_import)
app.command("export")(export_files)
app.add_typer(import_app, name="import")


def print_package_version(is_requested: bool) -> None:
    if is_requested:
        typer.echo(f"hangok {version('hangok')}")
        raise typer.Exit


@app.callback()
def declare_global_options(
    _version: Annotated[
        bool,
        typer.Option(
            "--version", callback=print_package_version, help="Show the version and exit."
        ),
    ] = False,
) -> None:
    """Operate the Hangok server. Settings are HANGOK_* environment variables."""


@app.command("migrate")
def migrate_database() -> None:
    """Create the database schema, or upgrade it and the catalog to this release."""
    with open_engine() as engine, hold_migration_lock(engine):
        refuse_newer_schema(engine)
        apply_migrations(engine)
        typer.echo(f"The schema of {describe_database(engine)} is current.")
        try:
            summary = update_derived_fields(ImportContext(engine, SystemClock().get_current_time()))
        except ImportRefusedError as error:
            exit_with_error(str(error))
        print_version(summary)
