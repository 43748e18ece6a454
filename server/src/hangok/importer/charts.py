"""Imports chart rankings."""

from collections.abc import Container
from dataclasses import replace
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator

from hangok.catalog.schemas import Chart
from hangok.importer.errors import InvalidCellError
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import (
    CatalogEdit,
    ChartHistory,
    ChartsByKey,
    RanksBySongId,
    StoredCatalog,
)
from hangok.importer.song_reference import SongReferenceRow, read_song_rows
from hangok.importer.summary import ImportSummary, count_changes
from hangok.importer.tables.cells import PositiveIntegerCell, parse_text

CHARTS_BY_SYNONYM = {
    "신곡": "new",
    "인기곡": "popular",
    "애창곡": "classic",
    "classics": "classic",
}


def parse_chart(cell: object) -> str:
    name = parse_text(cell).lower()
    return CHARTS_BY_SYNONYM.get(name, name)


class ChartRow(SongReferenceRow):
    chart: Annotated[Chart, BeforeValidator(parse_chart)]
    rank: PositiveIntegerCell


def import_charts(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    """Replace each chart that the file lists for a brand. `remove_missing` removes the others."""

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        imported = catalog.imported
        file_charts = _read_charts(context, file_path, imported.songs)
        charts = file_charts if remove_missing else {**imported.charts, **file_charts}
        history = _extend_history(imported.chart_history, file_charts)
        previous_entries, entries = (
            {key: rank for key, rank in _flatten_charts(value).items() if key[0] in imported.songs}
            for value in (imported.charts, charts)
        )
        import_dates = {
            key: context.current_time.date()
            if key in file_charts
            else imported.chart_import_dates[key]
            for key in charts
        }
        edited = replace(
            imported, charts=charts, chart_history=history, chart_import_dates=import_dates
        )
        return CatalogEdit(edited, count_changes(previous_entries, entries))

    return run_import(context, edit_catalog)


def _read_charts(context: ImportContext, file_path: Path, song_ids: Container[str]) -> ChartsByKey:
    charts: dict[tuple[str, Chart], RanksBySongId] = {}
    for row_number, row in read_song_rows(file_path, ChartRow, context.read_options, song_ids):
        ranks = charts.setdefault((row.brand, row.chart), {})
        if ranks.setdefault(row.song_id, row.rank) != row.rank:
            reason = f"the song already has rank {ranks[row.song_id]} in this chart"
            raise InvalidCellError(row_number, "number", row.number, reason)
    return charts


def _extend_history(history: ChartHistory, charts: ChartsByKey) -> ChartHistory:
    best_ranks = {
        key: min(rank, history.get(key, rank)) for key, rank in _flatten_charts(charts).items()
    }
    return {**history, **best_ranks}


def _flatten_charts(charts: ChartsByKey) -> dict[tuple[str, Chart], int]:
    return {
        (song_id, chart): rank
        for (_, chart), ranks in charts.items()
        for song_id, rank in ranks.items()
    }
