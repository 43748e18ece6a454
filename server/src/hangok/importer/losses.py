"""Refuses an import that would remove much more than a brand does between two lists."""

from collections import Counter
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from hangok.importer.effects import CatalogEffects
from hangok.importer.errors import ImportRefusedError
from hangok.importer.summary import ChangeGroup, format_groups

# A loss is large if it exceeds both this count and its share of the previous total.
MAX_LOST_COUNT = 10
MAX_LOST_SHARE = 0.02
MAX_LOST_CHART_SHARE = 0.25


class Loss(NamedTuple):
    # A plural, such as "TJ songs".
    subject: str
    lost_count: int
    total_count: int
    max_share: float = MAX_LOST_SHARE


def check_losses(losses: Iterable[Loss], groups: Iterable[ChangeGroup]) -> None:
    descriptions = [
        f"{lost_count:,} of {total_count:,} {subject}"
        for subject, lost_count, total_count, max_share in losses
        if lost_count > max(MAX_LOST_COUNT, max_share * total_count)
    ]
    if descriptions:
        lines = [
            *format_groups(groups),
            f"The import would remove {'; '.join(descriptions)}.",
            "Check that the file is complete. If the loss is intended, pass --force.",
        ]
        raise ImportRefusedError("\n".join(lines))


def list_catalog_losses(effects: CatalogEffects) -> Iterator[Loss]:
    previous, current = effects.previous.imported, effects.current.imported
    derived_songs = effects.previous.derived_songs

    def count_by_brand(song_ids: Iterable[str]) -> Counter[str]:
        return Counter(previous.songs[song_id].brand for song_id in song_ids)

    song_counts = count_by_brand(previous.songs)
    for brand, count in count_by_brand(effects.removed_ids).items():
        yield Loss(f"{brand} songs", count, song_counts[brand])
    link_counts = count_by_brand(
        song_id for song_id in previous.songs if derived_songs[song_id].equivalent_song_ids
    )
    for brand, count in count_by_brand(effects.unlinked_ids).items():
        yield Loss(f"links of {brand} songs", count, link_counts[brand])

    unlinked_ids = set(effects.unlinked_ids)
    # A chart's first file replaces the derived chart, however short it is.
    first_charts = {chart for _, chart in current.charts.keys() - previous.charts.keys()}
    for brand, chart, previous_ids, current_ids in effects.chart_changes:
        subject, total_count = f"entries of the {brand} {chart} chart", len(previous_ids)
        if chart not in first_charts or (brand, chart) in previous.charts:
            yield Loss(subject, total_count - len(current_ids), total_count, MAX_LOST_CHART_SHARE)
        unlinked_count = len(unlinked_ids.intersection(previous_ids))
        yield Loss(f"links in the {brand} {chart} chart", unlinked_count, total_count)

    for subject, previous_keys, keys in [
        ("aliases", previous.artist_aliases, current.artist_aliases),
        ("corrections", previous.corrections, current.corrections),
        ("lists", previous.lists, current.lists),
    ]:
        yield Loss(subject, len(previous_keys) - len(keys), len(previous_keys))
