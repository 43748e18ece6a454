"""The commands `hangok import`, `hangok revert` and `hangok export`."""

import shlex
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from io import TextIOWrapper
from pathlib import Path
from typing import Annotated, Protocol

import typer

from hangok.ads.campaign_import import import_campaigns
from hangok.cli_support import exit_with_error, open_migrated_engine
from hangok.clock import SystemClock
from hangok.importer.aliases import import_aliases
from hangok.importer.charts import import_charts
from hangok.importer.cli_options import (
    ColumnsOption,
    DelimiterOption,
    DryRunOption,
    EncodingOption,
    FileArgument,
    ForceOption,
    RemoveMissingOption,
    SheetOption,
    parse_brand_option,
    parse_chart_option,
)
from hangok.importer.corrections import import_corrections
from hangok.importer.errors import ImportRefusedError
from hangok.importer.export import export_tables
from hangok.importer.lists import import_lists
from hangok.importer.lyrics import import_lyrics
from hangok.importer.pipeline import ImportContext
from hangok.importer.revert import revert_last_import
from hangok.importer.songs import import_songs
from hangok.importer.summary import ImportSummary, format_groups
from hangok.importer.tables.options import ReadOptions

DRY_RUN_NOTICE = " Dry run: nothing was written."

import_app = typer.Typer(help="Import a CSV, TSV, JSON or XLSX file.", no_args_is_help=True)


class ImportFunction(Protocol):
    def __call__(
        self, context: ImportContext, file_path: Path, *, remove_missing: bool
    ) -> ImportSummary: ...


def add_import_command(
    name: str, subject: str, import_file: ImportFunction, help_text: str, *fixed_fields: str
) -> None:
    """`fixed_fields` are the columns, brand or chart, for which the command has an option."""
    brand_option = typer.Option(
        callback=parse_brand_option,
        hidden="brand" not in fixed_fields,
        help="The machine brand of every row, such as TJ or KY.",
    )
    chart_option = typer.Option(
        callback=parse_chart_option,
        hidden="chart" not in fixed_fields,
        help="The chart of every row: new, popular or classic.",
    )

    @import_app.command(name, help=help_text)
    def run_command(
        file_path: FileArgument,
        brand: Annotated[str | None, brand_option] = None,
        chart: Annotated[str | None, chart_option] = None,
        remove_missing: RemoveMissingOption = False,
        is_forced: ForceOption = False,
        is_dry_run: DryRunOption = False,
        columns: ColumnsOption = None,
        delimiter: DelimiterOption = None,
        encoding: EncodingOption = None,
        sheet: SheetOption = None,
    ) -> None:
        fixed_values = {
            key: value for key, value in {"brand": brand, "chart": chart}.items() if value
        }
        for field in fixed_values.keys() - fixed_fields:
            raise typer.BadParameter(f"`import {name}` has no such option", param_hint=f"--{field}")
        if name == "songs" and not brand:
            raise typer.BadParameter("pass the list's brand, such as TJ", param_hint="--brand")
        column_names = tuple(map(str.strip, columns.split(","))) if columns else ()
        with open_migrated_engine() as engine, report_refusal(f"{file_path} was refused"):
            context = ImportContext(
                engine,
                SystemClock().get_current_time(),
                is_dry_run=is_dry_run,
                is_forced=is_forced,
                read_options=ReadOptions(column_names, delimiter, encoding, sheet, fixed_values),
                description=f"import {name} {typer.format_filename(file_path)}",
            )
            summary = import_file(context, file_path, remove_missing=remove_missing)
        print_summary(
            f"{subject.format(brand=brand)}: {summary.file_changes}.",
            summary,
            is_dry_run=is_dry_run,
        )


add_import_command(
    "songs",
    "{brand} songs",
    import_songs,
    "Add and update the songs of --brand. Columns: number, title, artist and optional others.",
    "brand",
)
add_import_command(
    "charts",
    "Chart entries",
    import_charts,
    "Replace the charts that the file lists. Columns: brand, chart, rank, number.",
    "brand",
    "chart",
)
add_import_command(
    "lists",
    "Lists",
    import_lists,
    "Add or replace browse lists. Columns: list, name_ko, name_en, rank, brand, number.",
    "brand",
)
add_import_command(
    "aliases", "Aliases", import_aliases, "Add artists' other names. Columns: artist, aliases."
)
add_import_command(
    "corrections",
    "Corrections",
    import_corrections,
    "Set or forbid links, and remove aliases. Columns: action, subject, value.",
)
add_import_command(
    "lyrics",
    "Lyrics",
    import_lyrics,
    "Add and update lyrics. Columns: brand, number, lyrics.",
    "brand",
)
add_import_command(
    "ads",
    "Campaigns",
    import_campaigns,
    "Add and update ad campaigns. Columns: id, headline, link_url and optional others.",
)


def revert_import(is_dry_run: DryRunOption = False) -> None:
    """Undo the last import that changed something. Accounts and backups are not touched."""
    with open_migrated_engine() as engine, report_refusal("The revert failed"):
        context = ImportContext(engine, SystemClock().get_current_time(), is_dry_run)
        record, summary = revert_last_import(context)
    headline = f"Reverting `{record.description}` of {record.imported_at:%Y-%m-%d %H:%M} UTC."
    print_summary(headline, summary, is_dry_run=is_dry_run)


def export_files(
    output_directory: Annotated[Path, typer.Argument(metavar="DIRECTORY", file_okay=False)],
) -> None:
    """Write everything that was imported as CSV files, and print the commands that import them."""
    with open_migrated_engine() as engine, report_refusal("The export failed"):
        try:
            tables = export_tables(engine, output_directory)
        except OSError as error:
            exit_with_error(f"The export to {output_directory} is incomplete: {error}")
    for table in tables:
        file_path = str(output_directory / table.file_name)
        command = shlex.join(["hangok", "import", table.command, file_path, *table.options])
        typer.echo(f"{command}  # rows: {len(table.rows):,}")
    if not tables:
        typer.echo("Nothing has been imported.")


@contextmanager
def report_refusal(headline: str) -> Iterator[None]:
    """Report an `ImportRefusedError` without a traceback."""
    try:
        yield
    except ImportRefusedError as error:
        exit_with_error(f"{headline}, and nothing was changed.\n{error}")


def print_summary(headline: str, summary: ImportSummary, *, is_dry_run: bool) -> None:
    # The examples can have letters that the terminal's encoding, such as CP949, lacks.
    if isinstance(sys.stdout, TextIOWrapper):
        sys.stdout.reconfigure(errors="backslashreplace")
    typer.echo(headline + DRY_RUN_NOTICE if is_dry_run else headline)
    for line in format_groups(summary.groups):
        typer.echo(line)
    if not is_dry_run:
        print_version(summary)
    for warning in summary.warnings:
        typer.echo(f"Warning: {warning}")


def print_version(summary: ImportSummary) -> None:
    if summary.is_new_version:
        typer.echo(
            f"The catalog is now at version {summary.version}. Songs affected, "
            f"including aliases, links and ranks: {summary.affected_song_count:,}."
        )
    else:
        typer.echo(f"The catalog stays at version {summary.version}.")
