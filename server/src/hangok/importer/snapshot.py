"""The catalog in memory. An import edits a copy of it and then writes the differences."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from sqlalchemy import Connection, select

from hangok.catalog.models import CatalogState, ImportedArtistAlias, ImportedChart, StoredSong
from hangok.catalog.schemas import Chart

READ_BATCH_SIZE = 1000


class SongRecord(NamedTuple):
    """The columns of `StoredSong` that determine whether a song has changed."""

    id: str
    brand: str
    number: int
    title: str = ""
    artist: str = ""
    release_date: date | None = None
    artwork_url: str | None = None
    title_aliases: tuple[str, ...] = ()
    imported_artist_aliases: tuple[str, ...] = ()
    added_date: date | None = None
    # `replace_derived_fields` requires these fields to be the last, in this order.
    artist_aliases: tuple[str, ...] = ()
    equivalent_song_ids: tuple[str, ...] = ()
    new_rank: int | None = None
    popular_rank: int | None = None
    classic_rank: int | None = None

    def replace_derived_fields(
        self,
        *,
        artist_aliases: tuple[str, ...],
        equivalent_song_ids: tuple[str, ...],
        new_rank: int | None,
        popular_rank: int | None,
        classic_rank: int | None,
    ) -> "SongRecord":
        """Like `_replace`, but faster, and without a copy if no value changes."""
        values = (artist_aliases, equivalent_song_ids, new_rank, popular_rank, classic_rank)
        start_index = len(self) - len(values)
        if self[start_index:] == values:
            return self
        return SongRecord._make(self[:start_index] + values)


SONG_RECORD_COLUMNS = [StoredSong.__table__.columns[field] for field in SongRecord._fields]

RanksBySongId = dict[str, int]
ChartsByKey = Mapping[tuple[str, Chart], RanksBySongId]


@dataclass(frozen=True)
class CatalogSnapshot:
    version: int
    import_count: int
    brands: tuple[str, ...]
    songs: Mapping[str, SongRecord]
    # The tombstones of earlier imports.
    removed_songs: Mapping[str, SongRecord]
    # Keyed by brand and chart.
    imported_charts: ChartsByKey
    # Pairs of artist and alias.
    imported_aliases: frozenset[tuple[str, str]]

    def find_stored_song(self, song_id: str) -> SongRecord | None:
        """Return the song that has the number, or that had it until its removal."""
        return self.songs.get(song_id) or self.removed_songs.get(song_id)


def load_snapshot(connection: Connection) -> CatalogSnapshot:
    # The state is read first: if an import commits during the other reads, `import_count` is stale.
    state = connection.execute(select(CatalogState)).one()
    charts = connection.execute(select(ImportedChart)).all()
    aliases = connection.execute(select(ImportedArtistAlias)).all()
    return CatalogSnapshot(
        version=state.version,
        import_count=state.import_count,
        brands=tuple(state.brands),
        songs=_load_songs(connection, is_removed=False),
        removed_songs=_load_songs(connection, is_removed=True),
        imported_charts={(row.brand, row.chart): row.ranks_by_song_id for row in charts},
        imported_aliases=frozenset((row.artist, row.alias) for row in aliases),
    )


def _load_songs(connection: Connection, *, is_removed: bool) -> dict[str, SongRecord]:
    query = select(*SONG_RECORD_COLUMNS).where(StoredSong.is_removed == is_removed)
    rows = connection.execute(query.execution_options(yield_per=READ_BATCH_SIZE))
    return {song.id: song for song in map(SongRecord._make, rows)}
