"""Writes everything that was imported as CSV files that import again without a change."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from hangok.ads.campaign_import import CampaignRow, read_campaigns
from hangok.catalog.models import CatalogState, StoredLyrics
from hangok.importer.errors import ImportRefusedError
from hangok.importer.loader import load_catalog
from hangok.importer.records import ImportedCatalog, RanksBySongId
from hangok.importer.tables.cells import format_cell
from hangok.importer.tables.escaping import escape_text
from hangok.importer.tables.notes import format_note

SONG_COLUMNS = [
    *("brand", "number", "title", "artist", "release_date"),
    *("title_aliases", "artist_aliases", "artwork_url", "highest_note"),
]

Rows = Iterable[Sequence[object]]


class ExportedTable(NamedTuple):
    file_name: str
    # The arguments of `hangok import` before and after the file.
    command: str
    options: list[str]
    columns: list[str]
    rows: list[Sequence[object]]


def export_tables(engine: Engine, output_directory: Path) -> list[ExportedTable]:
    """Write the tables that have rows, and return them in the order in which to import them."""
    with Session(engine) as database:
        catalog = load_catalog(database)
        tables = [table for table in _list_tables(database, catalog.imported) if table.rows]
        if database.scalar(select(CatalogState.import_count)) != catalog.import_count:
            raise ImportRefusedError("An import finished during the export. Run it again.")
    for table in tables:
        if (file_path := output_directory / table.file_name).exists():
            raise ImportRefusedError(f"{file_path} exists. Choose a new or empty directory.")
    output_directory.mkdir(parents=True, exist_ok=True)
    for table in tables:
        # Without the BOM, Excel reads the file in the system's legacy encoding.
        with (output_directory / table.file_name).open(
            "w", encoding="utf-8-sig", newline=""
        ) as file:
            writer = csv.writer(file)
            writer.writerow(table.columns)
            writer.writerows(map(_format_value, row) for row in table.rows)
    return tables


def _format_value(value: object) -> str:
    text = format_cell(value)
    return escape_text(text) if isinstance(value, str | tuple) else text


def _list_tables(database: Session, catalog: ImportedCatalog) -> Iterator[ExportedTable]:
    """Rows that refer to a removed song are left out, because an import would refuse them."""
    for brand in catalog.brands:
        file_name, rows = f"songs-{brand.lower()}.csv", list(_list_songs(catalog, brand))
        yield ExportedTable(file_name, "songs", ["--brand", brand], SONG_COLUMNS, rows)
    corrections = (
        correction.format_cells()
        for correction in sorted(catalog.corrections)
        if all(map(catalog.songs.__contains__, correction.song_ids))
    )
    charts = (
        (chart, *entry)
        for (_, chart), ranks in sorted(catalog.charts.items())
        for entry in _list_ranks(catalog, ranks)
    )
    lists = (
        (list_id, name_ko, name_en, *entry)
        for list_id, (name_ko, name_en, ranks) in catalog.lists.items()
        for entry in _list_ranks(catalog, ranks)
    )
    lyrics = (
        (song.brand, song.number, text)
        for song_id, text in database.execute(select(StoredLyrics.song_id, StoredLyrics.text))
        if (song := catalog.songs.get(song_id))
    )
    campaigns = (
        [campaign[column] for column in CampaignRow.model_fields]
        for campaign in read_campaigns(database).values()
    )
    tables: list[tuple[str, list[str], Rows]] = [
        ("aliases", ["artist", "aliases"], sorted(catalog.artist_aliases)),
        ("corrections", ["action", "subject", "value"], corrections),
        ("charts", ["chart", "rank", "brand", "number"], charts),
        ("lists", ["list", "name_ko", "name_en", "rank", "brand", "number"], lists),
        ("lyrics", ["brand", "number", "lyrics"], sorted(lyrics)),
        ("ads", list(CampaignRow.model_fields), campaigns),
    ]
    for command, columns, table_rows in tables:
        yield ExportedTable(f"{command}.csv", command, [], columns, list(table_rows))


def _list_songs(catalog: ImportedCatalog, brand: str) -> Rows:
    songs = (song for song in catalog.songs.values() if song.brand == brand)
    for song in sorted(songs, key=lambda song: song.number):
        yield (
            *(brand, song.number, song.title, song.artist, song.release_date),
            *(song.imported_title_aliases, song.imported_artist_aliases, song.artwork_url),
            song.imported_highest_note and format_note(song.imported_highest_note),
        )


def _list_ranks(catalog: ImportedCatalog, ranks: RanksBySongId) -> list[tuple[int, str, int]]:
    songs = filter(None, map(catalog.songs.get, ranks))
    return sorted((ranks[song.id], song.brand, song.number) for song in songs)
