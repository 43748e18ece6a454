"""Estimates how likely each listing is the one that a singer means.

A work's score is a sum of points. Counts enter in steps, so that a monthly import changes the
popularity of few songs, and its delta stays small.
"""

from collections import Counter
from collections.abc import Iterable, Iterator, Mapping, Sequence

from hangok.catalog.schemas import MAX_POPULARITY, Chart
from hangok.importer.defaults import KnownSong
from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.links import Links
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.works import Work
from hangok.importer.records import ImportedCatalog
from hangok.importer.text import contains_hangul

BASE_POINTS = 20
# For having been in a chart. Rank 1 of Popular or Classics earns `TOP_RANK_POINTS` more.
POINTS_BY_CHART: dict[Chart, int] = {"popular": 160, "classic": 160, "new": 10}
TOP_RANK_POINTS = 50
CURRENT_CHART_POINTS = 50
POINTS_BY_TIER = {1: 240, 2: 170, 3: 110}
SECOND_BRAND_POINTS = 80
# A brand records an MR edition or another arrangement only of a song that is sung often.
MR_POINTS = 130
FURTHER_LISTING_POINTS = 30
# A work with this many points before its artist's is a hit.
MIN_HIT_POINTS = 150
# For each doubling of the lead's number of hits, and of works on several brands.
ARTIST_HIT_POINTS = 20
ARTIST_WORK_POINTS = 10
MAX_ARTIST_POINTS = 160
DUPLICATE_SHARE = 0.7
VERSION_SHARE = 0.5


def score_songs(
    works: Sequence[Work],
    catalog: ImportedCatalog,
    links: Links,
    known_tiers: Mapping[Work, int],
    removed_ids_by_work: Mapping[Work, Sequence[str]],
) -> dict[str, int]:
    """Return the popularity by song ID. A work keeps the chart history of its removed numbers."""
    chart_points = _score_charts(catalog)
    points_by_work = {}
    for work in works:
        song_ids = [listing.song.id for listing in work.listings]
        song_ids += removed_ids_by_work.get(work, ())
        points_by_work[work] = (
            max(chart_points.get(song_id, 0) for song_id in song_ids)
            + (POINTS_BY_TIER[known_tiers[work]] if work in known_tiers else 0)
            + _score_listings(work)
        )
    artist_points = _score_artists(points_by_work)
    scores: dict[str, int] = {}
    for work, points in points_by_work.items():
        lead_points = max((artist_points.get(lead, 0) for lead in work.leads), default=0)
        work_score = min(MAX_POPULARITY, BASE_POINTS + points + lead_points)
        for song_id, share in _list_shares(work, chart_points, links):
            scores[song_id] = round(work_score * share)
    return scores


def find_known_tiers(known_songs: Iterable[KnownSong], work_finder: WorkFinder) -> dict[Work, int]:
    tiers: dict[Work, int] = {}
    for title, artist, tier in known_songs:
        for work in work_finder.find_works(title, artist):
            tiers[work] = min(tier, tiers.get(work, tier))
    return tiers


def _score_charts(catalog: ImportedCatalog) -> dict[str, int]:
    points: dict[str, int] = {}
    for (song_id, chart), best_rank in catalog.chart_history.items():
        total = POINTS_BY_CHART[chart]
        if chart != "new":
            song = catalog.songs.get(song_id)
            is_current = song and song_id in catalog.charts.get((song.brand, chart), ())
            total += max(0, TOP_RANK_POINTS - best_rank // 2)
            total += CURRENT_CHART_POINTS if is_current else 0
        points[song_id] = max(total, points.get(song_id, 0))
    return points


def _score_listings(work: Work) -> int:
    brand_count = len({listing.song.brand for listing in work.listings})
    has_mr = "MR" in work.version_labels
    has_further_listing = len(work.listings) > brand_count + has_mr
    return (
        SECOND_BRAND_POINTS * (brand_count > 1)
        + MR_POINTS * has_mr
        + FURTHER_LISTING_POINTS * has_further_listing
    )


def _score_artists(points_by_work: Mapping[Work, int]) -> dict[Artist, int]:
    hit_counts: Counter[Artist] = Counter()
    work_counts: Counter[Artist] = Counter()
    for work, points in points_by_work.items():
        for lead in work.leads:
            hit_counts[lead] += points >= MIN_HIT_POINTS
            work_counts[lead] += points >= SECOND_BRAND_POINTS
    return {
        artist: min(
            MAX_ARTIST_POINTS,
            ARTIST_HIT_POINTS * hit_counts[artist].bit_length()
            + ARTIST_WORK_POINTS * work_count.bit_length(),
        )
        for artist, work_count in work_counts.items()
    }


def _list_shares(
    work: Work, chart_points: Mapping[str, int], links: Links
) -> Iterator[tuple[str, float]]:
    """Give the work's whole score to each brand's best original, and a share to the others."""
    linked_ids = {song_id for listing in work.listings for song_id in links[listing.song.id]}
    has_original = None in work.version_labels
    songs = []
    for listing, label in zip(work.listings, work.version_labels, strict=True):
        if label and has_original:
            yield listing.song.id, VERSION_SHARE
        else:
            songs.append(listing.song)
    songs.sort(
        key=lambda song: (
            -chart_points.get(song.id, 0),
            song.id not in linked_ids,
            not contains_hangul(song.artist),
            song.number,
        )
    )
    scored_brands = set()
    for song in songs:
        yield song.id, DUPLICATE_SHARE if song.brand in scored_brands else 1
        scored_brands.add(song.brand)
