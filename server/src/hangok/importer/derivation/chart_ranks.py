"""Ranks each brand's charts, from chart files where they exist."""

from collections.abc import Iterable
from itertools import chain

from hangok.catalog.schemas import Chart
from hangok.importer.derivation.links import Links
from hangok.importer.snapshot import CatalogSnapshot, RanksBySongId

DERIVED_CHART_SIZE = 100
# Popular is absent because it is a brand's own statistic.
DERIVABLE_CHARTS = {"new", "classic"}


def derive_chart_ranks(catalog: CatalogSnapshot, links: Links) -> dict[Chart, RanksBySongId]:
    ranks_by_chart: dict[Chart, RanksBySongId] = {"new": {}, "popular": {}, "classic": {}}
    for chart, ranks in ranks_by_chart.items():
        own_rankings = {brand: _rank_own_songs(catalog, brand, chart) for brand in catalog.brands}
        for brand in catalog.brands:
            if (brand, chart) in catalog.imported_charts:
                ranks.update(catalog.imported_charts[brand, chart])
            elif chart in DERIVABLE_CHARTS:
                linked_ids = (
                    linked_id
                    for song_id in chain(*own_rankings.values())
                    for linked_id in links.get(song_id, ())
                    if catalog.songs[linked_id].brand == brand
                )
                ranks.update(_assign_ranks(chain(own_rankings[brand], linked_ids)))
    return ranks_by_chart


def _rank_own_songs(catalog: CatalogSnapshot, brand: str, chart: Chart) -> list[str]:
    """Order song IDs by the brand's chart file or, for New without one, by date."""
    if imported_ranks := catalog.imported_charts.get((brand, chart)):
        return sorted(imported_ranks, key=lambda song_id: (imported_ranks[song_id], song_id))
    if chart != "new":
        return []
    sort_keys = [
        (song_date, song.number, song.id)
        for song in catalog.songs.values()
        if song.brand == brand and (song_date := song.release_date or song.added_date)
    ]
    return [song_id for _, _, song_id in sorted(sort_keys, reverse=True)]


def _assign_ranks(song_ids: Iterable[str]) -> RanksBySongId:
    ranks: RanksBySongId = {}
    for song_id in song_ids:
        ranks.setdefault(song_id, len(ranks) + 1)
        if len(ranks) == DERIVED_CHART_SIZE:
            break
    return ranks
