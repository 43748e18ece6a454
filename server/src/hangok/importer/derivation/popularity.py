"""Estimates how likely each listing is the one that a singer means.

A work's score is a sum of points. Counts enter in steps, so that a monthly import changes the
popularity of few songs, and the delta stays small.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence

from hangok.catalog.schemas import MAX_POPULARITY, Chart
from hangok.importer.defaults import KnownSong
from hangok.importer.derivation.artists import Artist
from hangok.importer.derivation.links import Links, find_version_label
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.works import Work
from hangok.importer.records import ImportedCatalog

BASE_POINTS = 20
# For the last ranks of a chart. The first rank earns `TOP_RANK_POINTS` more.
POINTS_BY_CHART: dict[Chart, int] = {"popular": 160, "classic": 160, "new": 10}
TOP_RANK_POINTS = 50
CURRENT_CHART_POINTS = 50
POINTS_BY_TIER = {1: 240, 2: 170, 3: 110}
SECOND_BRAND_POINTS = 80
# A brand records an MR edition or another arrangement only of a song that is sung often.
MR_POINTS = 130
FURTHER_LISTING_POINTS = 30
# For each doubling of the lead's number of hits, and of works on several brands.
ARTIST_HIT_POINTS = 20
ARTIST_WORK_POINTS = 10
MAX_ARTIST_POINTS = 160
# A work with this many points of its own is a hit.
MIN_HIT_POINTS = 150
DUPLICATE_SHARE = 0.7
VERSION_SHARE = 0.5


def score_listings(
    works: Sequence[Work],
    catalog: ImportedCatalog,
    links: Links,
    work_finder: WorkFinder,
    known_songs: Iterable[KnownSong],
) -> dict[Listing, int]:
    chart_points = _score_charts(catalog)
    known_points: Counter[Work] = Counter()
    for title, artist, tier in known_songs:
        for work in work_finder.find_works(title, artist):
            known_points[work] = max(known_points[work], POINTS_BY_TIER[tier])
    own_points = {
        work: known_points[work]
        + max(chart_points[listing.song.id] for listing in work.listings)
        + _score_listing_count(work)
        for work in works
    }
    artist_points = _score_artists(own_points)
    scores: dict[Listing, int] = {}
    for work, points in own_points.items():
        lead_points = max((artist_points[lead] for lead in work.leads), default=0)
        work_score = min(MAX_POPULARITY, BASE_POINTS + points + lead_points)
        scores.update(_divide_score(work, work_score, chart_points, links))
    return scores


def _score_charts(catalog: ImportedCatalog) -> Counter[str]:
    points: Counter[str] = Counter()
    for (song_id, chart), best_rank in catalog.chart_history.items():
        rank_points = 0 if chart == "new" else max(0, TOP_RANK_POINTS - best_rank // 2)
        points[song_id] = max(points[song_id], POINTS_BY_CHART[chart] + rank_points)
    current_ids = {
        song_id
        for (_, chart), ranks in catalog.charts.items()
        for song_id in ranks
        if chart != "new"
    }
    points.update(dict.fromkeys(current_ids, CURRENT_CHART_POINTS))
    return points


def _score_listing_count(work: Work) -> int:
    brand_count = len({listing.song.brand for listing in work.listings})
    has_mr = any("MR" in (find_version_label(listing, work) or "") for listing in work.listings)
    has_further_listing = len(work.listings) > brand_count + has_mr
    return (
        SECOND_BRAND_POINTS * (brand_count > 1)
        + MR_POINTS * has_mr
        + FURTHER_LISTING_POINTS * has_further_listing
    )


def _score_artists(own_points: dict[Work, int]) -> dict[Artist, int]:
    points_by_artist = defaultdict(list)
    for work, points in own_points.items():
        for lead in work.leads:
            points_by_artist[lead].append(points)
    return {
        artist: min(
            MAX_ARTIST_POINTS,
            ARTIST_HIT_POINTS * sum(p >= MIN_HIT_POINTS for p in points).bit_length()
            + ARTIST_WORK_POINTS * sum(p >= SECOND_BRAND_POINTS for p in points).bit_length(),
        )
        for artist, points in points_by_artist.items()
    }


def _divide_score(
    work: Work, work_score: int, chart_points: Counter[str], links: Links
) -> Iterator[tuple[Listing, int]]:
    """Give `work_score` to each brand's best original, and a share of it to the other listings."""
    linked_ids = {song_id for listing in work.listings for song_id in links[listing.song.id]}
    is_version = {listing: bool(find_version_label(listing, work)) for listing in work.listings}
    has_original = not all(is_version.values())
    scored_brands = set()
    for listing in sorted(
        work.listings,
        key=lambda listing: (
            is_version[listing],
            -chart_points[listing.song.id],
            listing.song.id not in linked_ids,
            listing.song.number,
        ),
    ):
        if is_version[listing] and has_original:
            yield listing, round(work_score * VERSION_SHARE)
        elif listing.song.brand in scored_brands:
            yield listing, round(work_score * DUPLICATE_SHARE)
        else:
            scored_brands.add(listing.song.brand)
            yield listing, work_score
