"""The arguments and options that the import commands share."""

from pathlib import Path
from typing import Annotated, get_args

import typer

from hangok.catalog.schemas import Chart
from hangok.importer.charts import parse_chart
from hangok.importer.tables.cells import parse_brand

FILE_PANEL = "Reading the file"


def parse_brand_option(brand: str | None) -> str | None:
    try:
        return brand and parse_brand(brand)
    except ValueError as error:
        raise typer.BadParameter(f"{error}; got {brand!r}") from error


def parse_chart_option(chart: str | None) -> str | None:
    if chart and parse_chart(chart) not in get_args(Chart):
        raise typer.BadParameter(f"expected {', '.join(get_args(Chart))}; got {chart!r}")
    return chart and parse_chart(chart)


def parse_delimiter_option(delimiter: str | None) -> str | None:
    if delimiter in {"tab", r"\t"}:
        return "\t"
    if delimiter is not None and (len(delimiter) != 1 or delimiter in ' "\r\n'):
        raise typer.BadParameter(f"expected tab, or one character such as ^; got {delimiter!r}")
    return delimiter


def parse_encoding_option(encoding: str | None) -> str | None:
    try:
        "a".encode(encoding or "utf-8")
    except LookupError as error:
        raise typer.BadParameter(f"expected a name such as shift_jis; got {encoding!r}") from error
    return encoding


FileArgument = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the summary; write nothing.")]
RemoveMissingOption = Annotated[
    bool, typer.Option("--remove-missing", help="Remove the entries that the file does not list.")
]
ForceOption = Annotated[
    bool, typer.Option("--force", help="Accept changes that were refused as likely mistakes.")
]
ColumnsOption = Annotated[
    str | None,
    typer.Option(
        rich_help_panel=FILE_PANEL,
        help="The columns in order, such as title,artist,number, for a file with no header or an "
        "unknown one. An empty name skips a column.",
    ),
]
DelimiterOption = Annotated[
    str | None,
    typer.Option(
        callback=parse_delimiter_option, rich_help_panel=FILE_PANEL, help="One character, or tab."
    ),
]
EncodingOption = Annotated[
    str | None,
    typer.Option(
        callback=parse_encoding_option,
        rich_help_panel=FILE_PANEL,
        help="Such as shift_jis, gbk or cp1252.",
    ),
]
SheetOption = Annotated[
    str | None, typer.Option(rich_help_panel=FILE_PANEL, help="The name of a workbook's sheet.")
]
