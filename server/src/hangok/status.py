"""The `hangok status` command."""

from collections.abc import Iterable, Iterator
from datetime import date
from importlib.metadata import version

import typer
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hangok.catalog.models import ImportedChart, StoredSong
from hangok.catalog.service import read_catalog_meta
from hangok.cli_support import (
    describe_database,
    load_settings,
    load_video_provider,
    open_engine,
    require_current_schema,
)
from hangok.clock import SystemClock
from hangok.migrations.runner import read_schema_revision
from hangok.settings import ServiceSettings

LABEL_WIDTH = 20
NOT_CONFIGURED = "not configured"

StatusRow = tuple[str, str]


def print_status() -> None:
    """Show versions, song counts, the age of each chart and the configured services."""
    settings = load_settings(ServiceSettings)
    _print_rows([("Hangok", version("hangok")), *_describe_services(settings)])
    with open_engine() as engine, Session(engine) as database:
        revision = read_schema_revision(engine) or "none"
        _print_rows([("Database", describe_database(engine)), ("Schema revision", revision)])
        require_current_schema(engine)
        _print_rows(_describe_catalog(database))
        _print_rows(_describe_charts(database, SystemClock().get_current_time().date()))


def _print_rows(rows: Iterable[StatusRow]) -> None:
    for label, value in rows:
        typer.echo(f"{label + ':':<{LABEL_WIDTH}} {value}")


def _describe_services(settings: ServiceSettings) -> list[StatusRow]:
    smtp_server = f"{settings.smtp_host}:{settings.smtp_port} ({settings.smtp_security})"
    has_video_provider = load_video_provider(settings) is not None
    return [
        ("Mail", smtp_server if settings.smtp_host else NOT_CONFIGURED),
        ("Videos", str(settings.video_provider_file) if has_video_provider else NOT_CONFIGURED),
        ("App Store", "configured" if settings.app_store_apple_id else NOT_CONFIGURED),
        ("Google Play", "configured" if settings.google_play_public_key else NOT_CONFIGURED),
        ("Operator name", settings.operator_name or NOT_CONFIGURED),
        ("Operator contact", settings.operator_contact or NOT_CONFIGURED),
        ("Trusted proxies", ", ".join(settings.trusted_proxies) or "none"),
    ]


def _describe_catalog(database: Session) -> Iterator[StatusRow]:
    meta = read_catalog_meta(database)
    yield "Catalog version", str(meta.version)
    yield "Songs", f"{meta.song_count:,}"
    for brand in meta.brands:
        query = select(func.count()).where(StoredSong.brand == brand, ~StoredSong.is_removed)
        yield f"{brand} songs", f"{database.scalar(query):,}"


def _describe_charts(database: Session, today: date) -> list[StatusRow]:
    charts = database.scalars(
        select(ImportedChart).order_by(ImportedChart.brand, ImportedChart.chart)
    )
    rows = [
        (
            f"{chart.brand} {chart.chart} chart",
            f"{len(chart.ranks_by_song_id):,} songs, {_describe_age(chart.import_date, today)}",
        )
        for chart in charts
    ]
    return rows or [("Charts", "none imported")]


def _describe_age(import_date: date | None, today: date) -> str:
    if import_date is None:
        return "import date unknown"
    day_count = (today - import_date).days
    return f"imported {import_date} ({day_count} {'day' if day_count == 1 else 'days'} ago)"
