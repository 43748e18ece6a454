"""The steps that the imports of songs, charts and aliases share."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import Engine

from hangok.importer.console import report_progress
from hangok.importer.derivation.alias_index import build_alias_index
from hangok.importer.derivation.artist_aliases import list_artist_aliases
from hangok.importer.derivation.chart_ranks import derive_chart_ranks
from hangok.importer.derivation.links import link_songs
from hangok.importer.derivation.titles import group_by_title
from hangok.importer.snapshot import CatalogSnapshot, SongRecord, load_snapshot
from hangok.importer.summary import ChangeCounts, ImportSummary, count_changes
from hangok.importer.writer import write_snapshot

CatalogEdit = Callable[[CatalogSnapshot], tuple[CatalogSnapshot, ChangeCounts]]


@dataclass(frozen=True)
class ImportContext:
    engine: Engine
    current_time: datetime
    is_dry_run: bool = False


def run_import(context: ImportContext, edit_catalog: CatalogEdit) -> ImportSummary:
    """Apply `edit_catalog` to the stored catalog. Only a change to a song raises the version."""
    with context.engine.connect() as connection:
        report_progress("Loading the catalog")
        previous = load_snapshot(connection)
        edited, file_changes = edit_catalog(previous)

        report_progress(f"Deriving aliases, links and charts for {len(edited.songs):,} songs")
        current = replace(edited, songs=_derive_songs(edited))
        song_changes = count_changes(previous.songs, current.songs)
        if song_changes.total > 0:
            current = replace(current, version=previous.version + 1)

        if current != previous and not context.is_dry_run:
            report_progress(f"Writing {song_changes.total:,} songs")
            write_snapshot(connection, previous, current, context.current_time)
    return ImportSummary(file_changes, song_changes.total, current.version)


def _derive_songs(catalog: CatalogSnapshot) -> dict[str, SongRecord]:
    songs = catalog.songs.values()
    title_groups = group_by_title(catalog)
    alias_index = build_alias_index(catalog, title_groups)
    artist_aliases = {
        credit: list_artist_aliases(credit, alias_index)
        for credit in {song.artist for song in songs}
    }
    links = link_songs(title_groups, alias_index)
    ranks = derive_chart_ranks(catalog, links)
    return {
        song.id: song.replace_derived_fields(
            artist_aliases=artist_aliases[song.artist],
            equivalent_song_ids=links.get(song.id, ()),
            new_rank=ranks["new"].get(song.id),
            popular_rank=ranks["popular"].get(song.id),
            classic_rank=ranks["classic"].get(song.id),
        )
        for song in songs
    }
