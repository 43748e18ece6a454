"""The catalog in memory: what the operator imported, and what is derived from that.

Each field of `ImportedSong` and `DerivedSong` is stored in the `StoredSong` column of its name.
Undo records store `ImportedSong` by position, so a new field goes last and has a default.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import Annotated, Any, NamedTuple

from pydantic import BeforeValidator, PlainSerializer

from hangok.catalog.models import BrowseListRecord, CorrectionAction, PerformerRecord
from hangok.catalog.schemas import Chart
from hangok.catalog.song_ids import format_song_id
from hangok.importer.summary import ChangeCounts


def _parse_items(items: list[Any]) -> dict[Any, Any]:
    return {tuple(key): value for key, value in items}


# JSON has no tuple keys, so an undo record stores such a mapping as a list of its items.
AS_ITEMS = (BeforeValidator(_parse_items), PlainSerializer(lambda mapping: list(mapping.items())))

RanksBySongId = dict[str, int]
# Keyed by brand and chart.
ChartsByKey = Annotated[Mapping[tuple[str, Chart], RanksBySongId], *AS_ITEMS]
# The best rank that a song ever had in an imported chart, keyed by song ID and chart.
ChartHistory = Annotated[Mapping[tuple[str, Chart], int], *AS_ITEMS]
ChartDates = Annotated[Mapping[tuple[str, Chart], date | None], *AS_ITEMS]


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

    def filter_songs(self, is_kept: Callable[[str], bool]) -> "ImportedList":
        ranks = {key: rank for key, rank in self.ranks_by_song_id.items() if is_kept(key)}
        return self._replace(ranks_by_song_id=ranks)


class Correction(NamedTuple):
    action: CorrectionAction
    # A song ID, or the name of an artist or a series.
    subject: str
    # The other song's ID, or the alias.
    value: str

    @property
    def song_ids(self) -> tuple[str, ...]:
        if self.action in {"link", "unlink"}:
            return self.subject, self.value
        return (self.subject,) if self.action == "remove_title_alias" else ()

    def format_cells(self) -> list[str]:
        songs = [format_song_id(song_id) for song_id in self.song_ids]
        return [self.action, *songs, *self[1 + len(songs) :]]

    def __str__(self) -> str:
        return ", ".join(self.format_cells())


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
    chart_import_dates: ChartDates = field(default_factory=dict)
    # The operator's browse lists by ID, in display order.
    lists: Mapping[str, ImportedList] = field(default_factory=dict)
    corrections: frozenset[Correction] = frozenset()

    def list_corrections(self, action: CorrectionAction) -> list[tuple[str, str]]:
        """Return each subject and value, except those of a removed song."""
        return sorted(
            (correction.subject, correction.value)
            for correction in self.corrections
            if correction.action == action
            and all(map(self.songs.__contains__, correction.song_ids))
        )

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


class CatalogUpdate(NamedTuple):
    previous: StoredCatalog
    current: StoredCatalog
    # The songs whose rows differ.
    changed_ids: list[str]
