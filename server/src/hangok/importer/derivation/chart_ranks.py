"""Ranks each brand's charts, from chart files where they exist."""

from collections.abc import Iterable, Mapping
from itertools import chain

from hangok.catalog.schemas import Chart
from hangok.importer.derivation.links import Links
from hangok.importer.derivation.release_dates import estimate_release_dates
from hangok.importer.records import ImportedCatalog, RanksBySongId

DERIVED_CHART_SIZE = 100
# Popular is absent because it is a brand's own statistic.
DERIVABLE_CHARTS = {"new", "classic"}


def derive_chart_ranks(
    catalog: ImportedCatalog, links: Links, popularity: Mapping[str, int]
) -> dict[Chart, RanksBySongId]:
    ranks_by_chart: dict[Chart, RanksBySongId] = {"new": {}, "popular": {}, "classic": {}}
    for chart, ranks in ranks_by_chart.items():
        own_rankings = _rank_own_songs(catalog, chart, links, popularity)
        for brand in catalog.brands:
            if (brand, chart) in catalog.charts:
                ranks.update(catalog.charts[brand, chart])
            elif chart in DERIVABLE_CHARTS:
                linked_ids = (
                    linked_id
                    for song_id in chain(*own_rankings.values())
                    for linked_id in links.get(song_id, ())
                    if catalog.songs[linked_id].brand == brand
                )
                ranks.update(_assign_ranks(chain(own_rankings[brand], linked_ids)))
    return ranks_by_chart


def _rank_own_songs(
    catalog: ImportedCatalog, chart: Chart, links: Links, popularity: Mapping[str, int]
) -> Mapping[str, list[str]]:
    """Order each brand's song IDs by its chart file or, for New, by date and popularity."""
    rankings: dict[str, list[str]] = {brand: [] for brand in catalog.brands}
    if chart == "new":
        sort_keys = {
            song: (release_date, popularity[song.id], song.number)
            for song, release_date in estimate_release_dates(catalog, links)
        }
        for song in sorted(sort_keys, key=sort_keys.__getitem__, reverse=True):
            rankings[song.brand].append(song.id)
    for brand in catalog.brands:
        if ranks := catalog.charts.get((brand, chart)):
            rankings[brand] = sorted(ranks, key=lambda song_id: (ranks[song_id], song_id))
    return rankings


def _assign_ranks(song_ids: Iterable[str]) -> RanksBySongId:
    ranks: RanksBySongId = {}
    for song_id in song_ids:
        ranks.setdefault(song_id, len(ranks) + 1)
        if len(ranks) == DERIVED_CHART_SIZE:
            break
    return ranks
