"""The `hangok import` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from hangok.cli_support import exit_with_error, open_migrated_engine
from hangok.clock import SystemClock
from hangok.importer.aliases import import_aliases
from hangok.importer.cells import parse_brand
from hangok.importer.charts import import_charts
from hangok.importer.errors import ImportRefusedError
from hangok.importer.lists import import_lists
from hangok.importer.lyrics import import_lyrics
from hangok.importer.pipeline import ImportContext
from hangok.importer.songs import import_songs
from hangok.importer.summary import ChangeCounts, ImportSummary

import_app = typer.Typer(help="Import a CSV, TSV or XLSX file.", no_args_is_help=True)


def parse_brand_option(brand: str) -> str:
    try:
        return parse_brand(brand)
    except ValueError as error:
        raise typer.BadParameter(f"{error}; got {brand!r}") from error


FileArgument = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
BrandOption = Annotated[
    str, typer.Option(callback=parse_brand_option, help="The machine brand, such as TJ or KY.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the summary; write nothing.")]
RemoveMissingOption = Annotated[
    bool, typer.Option("--remove-missing", help="Remove the entries that the file does not list.")
]
ForceOption = Annotated[
    bool, typer.Option("--force", help="Accept changes that were refused as likely mistakes.")
]


@contextmanager
def open_import_context(file_path: Path, *, is_dry_run: bool) -> Iterator[ImportContext]:
    """Open the database, and report an `ImportRefusedError` without a traceback."""
    with open_migrated_engine() as engine:
        try:
            yield ImportContext(engine, SystemClock().get_current_time(), is_dry_run)
        except ImportRefusedError as error:
            exit_with_error(f"{file_path} was refused, and nothing was changed.\n{error}")


@import_app.command("songs")
def import_songs_file(
    file_path: FileArgument,
    brand: BrandOption,
    remove_missing: RemoveMissingOption = False,
    force: ForceOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add and update one brand's songs. Columns: number, title, artist and optional others."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        summary = import_songs(
            context, file_path, brand, remove_missing=remove_missing, force=force
        )
    _print_summary(context, f"{brand} songs", summary)


@import_app.command("charts")
def import_charts_file(
    file_path: FileArgument,
    remove_missing: RemoveMissingOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Replace the charts that the file lists. Columns: brand, chart, rank, number."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        summary = import_charts(context, file_path, remove_missing=remove_missing)
    _print_summary(context, "Chart entries", summary)


@import_app.command("aliases")
def import_aliases_file(
    file_path: FileArgument,
    remove_missing: RemoveMissingOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add artists' other names. Columns: artist, aliases."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        summary = import_aliases(context, file_path, remove_missing=remove_missing)
    _print_summary(context, "Aliases", summary)


@import_app.command("lists")
def import_lists_file(
    file_path: FileArgument,
    remove_missing: RemoveMissingOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add or replace browse lists. Columns: list, name_ko, name_en, rank, brand, number."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        summary = import_lists(context, file_path, remove_missing=remove_missing)
    _print_summary(context, "Lists", summary)


@import_app.command("lyrics")
def import_lyrics_file(
    file_path: FileArgument,
    remove_missing: RemoveMissingOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add and update lyrics. Columns: brand, number, lyrics."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        changes = import_lyrics(context, file_path, remove_missing=remove_missing)
    print_changes(context, "Lyrics", changes)


def print_changes(context: ImportContext, subject: str, changes: ChangeCounts) -> None:
    suffix = " Dry run: nothing was written." if context.is_dry_run else ""
    typer.echo(f"{subject}: {changes}.{suffix}")


def print_version(summary: ImportSummary) -> None:
    if not summary.is_new_version:
        typer.echo(f"The catalog stays at version {summary.version}.")
    else:
        typer.echo(
            f"The catalog is now at version {summary.version}. Songs affected, "
            f"including aliases, links and ranks: {summary.affected_song_count:,}."
        )


def _print_summary(context: ImportContext, subject: str, summary: ImportSummary) -> None:
    print_changes(context, subject, summary.file_changes)
    if not context.is_dry_run:
        print_version(summary)
    for warning in summary.warnings:
        typer.echo(f"Warning: {warning}")
