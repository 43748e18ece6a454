"""The catalog in memory: what the operator imported, and what is derived from that.

Each field of `ImportedSong` and `DerivedSong` is stored in the `StoredSong` column of its name.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from hangok.catalog.models import BrowseListRecord, PerformerRecord
from hangok.catalog.schemas import Chart
from hangok.importer.summary import ChangeCounts

RanksBySongId = dict[str, int]
# Keyed by brand and chart.
ChartsByKey = Mapping[tuple[str, Chart], RanksBySongId]
# The best rank that a song ever had in an imported chart, keyed by song ID and chart.
ChartHistory = Mapping[tuple[str, Chart], int]


class ImportedSong(NamedTuple):
    id: str
    brand: str
    number: int
    title: str = ""
    artist: str = ""
    release_date: date | None = None
    artwork_url: str | None = None
    imported_title_aliases: tuple[str, ...] = ()
    imported_artist_aliases: tuple[str, ...] = ()
    added_date: date | None = None
    omitted_version_label: str | None = None
    imported_highest_note: int | None = None


class DerivedSong(NamedTuple):
    work_id: str
    former_work_ids: tuple[str, ...]
    equivalent_song_ids: tuple[str, ...]
    performers: tuple[PerformerRecord, ...]
    artist_aliases: tuple[str, ...]
    main_title: str | None
    subtitle: str | None
    version_label: str | None
    title_aliases: tuple[str, ...]
    korean_title: str | None
    series: str | None
    series_aliases: tuple[str, ...]
    popularity: int
    new_rank: int | None
    popular_rank: int | None
    classic_rank: int | None
    highest_note: int | None
    title_readings: tuple[str, ...] = ()


class ImportedList(NamedTuple):
    name_ko: str
    name_en: str
    ranks_by_song_id: RanksBySongId


@dataclass(frozen=True)
class ImportedCatalog:
    """An import edits a copy of this."""

    brands: tuple[str, ...]
    songs: Mapping[str, ImportedSong]
    # The tombstones of the songs that imports removed.
    removed_songs: Mapping[str, ImportedSong]
    charts: ChartsByKey
    chart_history: ChartHistory
    # Pairs of artist and alias, from `hangok import aliases`.
    artist_aliases: frozenset[tuple[str, str]]
    # Has the keys of `charts`.
    chart_import_dates: Mapping[tuple[str, Chart], date | None] = field(default_factory=dict)
    # The operator's browse lists by ID, in display order.
    lists: Mapping[str, ImportedList] = field(default_factory=dict)

    def find_song(self, song_id: str) -> ImportedSong | None:
        """Return the song that has the number, or that had it until its removal."""
        return self.songs.get(song_id) or self.removed_songs.get(song_id)


@dataclass(frozen=True)
class StoredCatalog:
    version: int
    import_count: int
    imported: ImportedCatalog
    # Has an entry for each song and each tombstone of `imported`.
    derived_songs: Mapping[str, DerivedSong]
    browse_lists: tuple[BrowseListRecord, ...] = ()


@dataclass(frozen=True)
class CatalogEdit:
    """The result of applying one file to the imported catalog."""

    imported: ImportedCatalog
    file_changes: ChangeCounts
    # The IDs whose numbers now belong to other songs.
    reassigned_ids: frozenset[str] = frozenset()
    warnings: tuple[str, ...] = ()
