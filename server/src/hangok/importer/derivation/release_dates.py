"""Estimates when each song was released, for the New chart."""

from collections.abc import Iterator
from datetime import date, timedelta
from heapq import nlargest

from hangok.importer.derivation.links import Links
from hangok.importer.records import ImportedCatalog, ImportedSong

MAX_STRAY_COUNT = 3
# A stray date follows a gap that is longer than this, and longer than the period in which the
# brand released its previous `REFERENCE_SONG_COUNT` songs.
MIN_STRAY_GAP = timedelta(days=180)
REFERENCE_SONG_COUNT = 100


def estimate_release_dates(
    catalog: ImportedCatalog, links: Links
) -> Iterator[tuple[ImportedSong, date]]:
    """Use a song's own date, else a linked song's, else the date on which an import added it."""
    stray_ids = {
        song.id for brand in catalog.brands for song in find_stray_dated_songs(catalog, brand)
    }
    for song in catalog.songs.values():
        song_ids = (song.id, *links.get(song.id, ()))
        dates = (
            catalog.songs[song_id].release_date for song_id in song_ids if song_id not in stray_ids
        )
        if release_date := next(filter(None, dates), song.added_date):
            yield song, release_date


def find_stray_dated_songs(catalog: ImportedCatalog, brand: str) -> list[ImportedSong]:
    """Return the few songs of a full list that are dated long after all its other songs."""
    dated_ids = nlargest(
        MAX_STRAY_COUNT + REFERENCE_SONG_COUNT,
        (
            (song.release_date, song.id)
            for song in catalog.songs.values()
            if song.brand == brand and song.release_date and not song.added_date
        ),
    )
    if len(dated_ids) < MAX_STRAY_COUNT + REFERENCE_SONG_COUNT:
        return []
    dates = [release_date for release_date, _ in dated_ids]
    for stray_count in range(MAX_STRAY_COUNT, 0, -1):
        gap = dates[stray_count - 1] - dates[stray_count]
        if gap > max(MIN_STRAY_GAP, dates[stray_count] - dates[-1]):
            return [catalog.songs[song_id] for _, song_id in dated_ids[:stray_count]]
    return []
