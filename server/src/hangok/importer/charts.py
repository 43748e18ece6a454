"""Imports chart rankings."""

from collections.abc import Container
from dataclasses import replace
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator

from hangok.catalog.schemas import Chart
from hangok.importer.cells import PositiveIntegerCell, parse_text
from hangok.importer.errors import InvalidCellError
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.snapshot import CatalogSnapshot, ChartsByKey, RanksBySongId
from hangok.importer.song_reference import SongReferenceRow, resolve_song_id
from hangok.importer.summary import ChangeCounts, ImportSummary, count_changes
from hangok.importer.table import read_table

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

    def edit_catalog(catalog: CatalogSnapshot) -> tuple[CatalogSnapshot, ChangeCounts]:
        file_charts = _read_charts(file_path, catalog.songs)
        charts = file_charts if remove_missing else {**catalog.imported_charts, **file_charts}
        changes = count_changes(_flatten_charts(catalog.imported_charts), _flatten_charts(charts))
        return replace(catalog, imported_charts=charts), changes

    return run_import(context, edit_catalog)


def _read_charts(file_path: Path, song_ids: Container[str]) -> ChartsByKey:
    charts: dict[tuple[str, Chart], RanksBySongId] = {}
    for row_number, row in read_table(file_path, ChartRow):
        song_id = resolve_song_id(row_number, row, song_ids)
        ranks = charts.setdefault((row.brand, row.chart), {})
        if ranks.setdefault(song_id, row.rank) != row.rank:
            reason = f"the song already has rank {ranks[song_id]} in this chart"
            raise InvalidCellError(row_number, "number", row.number, reason)
    return charts


def _flatten_charts(charts: ChartsByKey) -> dict[tuple[Chart, str], int]:
    return {
        (chart, song_id): rank
        for (_, chart), ranks in charts.items()
        for song_id, rank in ranks.items()
    }
