"""Estimates when each song was released, for the New chart."""

from collections.abc import Iterator, Mapping
from datetime import date, timedelta
from heapq import nlargest
from statistics import median_low

from hangok.catalog.song_ids import build_song_id
from hangok.importer.derivation.links import Links
from hangok.importer.records import ImportedCatalog, ImportedSong

MAX_OUTLIER_COUNT = 3
# An outlier follows a gap that is longer than this, and longer than the period in which the
# brand released its previous `REFERENCE_SONG_COUNT` songs.
MIN_OUTLIER_GAP = timedelta(days=180)
REFERENCE_SONG_COUNT = 100
# A block is the dated songs within this distance of a number.
NEIGHBOR_DISTANCE = 10
MIN_BLOCK_SIZE = 3
MAX_BLOCK_AGE = timedelta(days=365)


def estimate_release_dates(
    catalog: ImportedCatalog, links: Links
) -> Iterator[tuple[ImportedSong, date]]:
    """Use a song's own date, else a linked song's, else the date on which an import added it."""
    outlier_ids = {
        song.id for brand in catalog.brands for song in find_date_outliers(catalog, brand)
    }
    dates_by_id = {}
    for song in catalog.songs.values():
        song_ids = (key for key in (song.id, *links.get(song.id, ())) if key not in outlier_ids)
        if dates := list(filter(None, (catalog.songs[key].release_date for key in song_ids))):
            dates_by_id[song.id] = dates[0]
    for song in catalog.songs.values():
        release_date = dates_by_id.get(song.id)
        if release_date and not song.release_date and _is_in_older_block(song, dates_by_id):
            release_date = None
        if release_date := release_date or song.added_date:
            yield song, release_date


def _is_in_older_block(song: ImportedSong, dates_by_id: Mapping[str, date]) -> bool:
    """Return whether the adjacent numbers show that the brand had the song long before its date.

    TJ added I Shot The Sheriff in 2026, but KY 8098 lies among numbers from the 1990s.
    """
    numbers = range(song.number - NEIGHBOR_DISTANCE, song.number + NEIGHBOR_DISTANCE + 1)
    song_ids = (build_song_id(song.brand, number) for number in numbers)
    dates = list(filter(None, map(dates_by_id.get, song_ids)))
    return len(dates) >= MIN_BLOCK_SIZE and dates_by_id[song.id] - median_low(dates) > MAX_BLOCK_AGE


def find_date_outliers(catalog: ImportedCatalog, brand: str) -> list[ImportedSong]:
    """Return the few songs of a full list that are dated long after all its other songs."""
    dated_ids = nlargest(
        MAX_OUTLIER_COUNT + REFERENCE_SONG_COUNT,
        (
            (song.release_date, song.id)
            for song in catalog.songs.values()
            if song.brand == brand and song.release_date and not song.added_date
        ),
    )
    if len(dated_ids) < MAX_OUTLIER_COUNT + REFERENCE_SONG_COUNT:
        return []
    dates = [release_date for release_date, _ in dated_ids]
    for outlier_count in range(MAX_OUTLIER_COUNT, 0, -1):
        gap = dates[outlier_count - 1] - dates[outlier_count]
        if gap > max(MIN_OUTLIER_GAP, dates[outlier_count] - dates[-1]):
            return [catalog.songs[song_id] for _, song_id in dated_ids[:outlier_count]]
    return []
