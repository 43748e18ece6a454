"""Compares two states of the catalog, for an import's summary and for the check of its losses."""

from collections import defaultdict
from collections.abc import Container, Iterator
from dataclasses import dataclass
from functools import cached_property, partial
from typing import NamedTuple, get_args

from hangok.catalog.schemas import Chart
from hangok.catalog.song_ids import format_song_id
from hangok.importer.records import ImportedSong, StoredCatalog
from hangok.importer.summary import ChangeGroup, build_group, group_changes
from hangok.importer.tables.cells import format_cell
from hangok.importer.tables.notes import format_note

LABELS_BY_FIELD = {
    "title": "Respelled titles",
    "artist": "Respelled artists",
    "release_date": "Changed release dates",
    "imported_title_aliases": "Changed title aliases",
    "imported_artist_aliases": "Changed artist aliases",
    "artwork_url": "Changed artwork",
    "imported_highest_note": "Changed highest notes",
}


class ChartChange(NamedTuple):
    brand: str
    chart: Chart
    # Song IDs, by rank.
    previous_ids: list[str]
    current_ids: list[str]


@dataclass(frozen=True)
class CatalogEffects:
    previous: StoredCatalog
    current: StoredCatalog
    reassigned_ids: Container[str]

    @cached_property
    def removed_ids(self) -> list[str]:
        return [
            key for key in self.previous.imported.songs if key not in self.current.imported.songs
        ]

    @cached_property
    def retained_ids(self) -> list[str]:
        """The songs that both states have, the most popular first, as the best examples."""
        song_ids = (
            song_id
            for song_id in self.previous.imported.songs
            if song_id in self.current.imported.songs and song_id not in self.reassigned_ids
        )
        return sorted(song_ids, key=lambda key: -self.previous.derived_songs[key].popularity)

    @cached_property
    def unlinked_ids(self) -> list[str]:
        return [
            song_id
            for song_id in self.retained_ids
            if len(_get_links(self.current, song_id)) < len(_get_links(self.previous, song_id))
        ]

    @cached_property
    def chart_changes(self) -> list[ChartChange]:
        previous, current = _list_charts(self.previous), _list_charts(self.current)
        changes = (
            ChartChange(*key, previous[key], current[key]) for key in sorted(previous | current)
        )
        return [
            change
            for change in changes
            if change.previous_ids != change.current_ids
            or _count_linked(self.previous, change.previous_ids)
            != _count_linked(self.current, change.current_ids)
        ]

    def list_groups(self) -> tuple[ChangeGroup, ...]:
        previous, current = self.previous.imported, self.current.imported
        aliases, corrections = (
            [dict.fromkeys(sorted(getattr(catalog, name))) for catalog in (previous, current)]
            for name in ("artist_aliases", "corrections")
        )
        browse_lists = [
            {record.id: record for record in catalog.browse_lists}
            for catalog in (self.previous, self.current)
        ]
        return (
            *self._group_songs(),
            *group_changes("aliases", aliases[0], aliases[1], ": ".join),
            *group_changes("corrections", corrections[0], corrections[1]),
            *self._group_links(),
            *map(self._group_chart, self.chart_changes),
            *group_changes("browse lists", browse_lists[0], browse_lists[1]),
        )

    def _group_songs(self) -> Iterator[ChangeGroup]:
        previous, current = self.previous.imported.songs, self.current.imported.songs
        added_ids = [song_id for song_id in current if song_id not in previous]
        reassigned_ids = [key for key in current if key in previous and key in self.reassigned_ids]
        yield build_group("Added songs", added_ids, self._describe_song)
        yield build_group("Removed songs", self.removed_ids, self._describe_song)
        yield build_group(
            "Reassigned numbers",
            reassigned_ids,
            lambda key: f"{describe_song(previous[key])} → {_describe_names(current[key])}",
        )
        changed_ids = [key for key in self.retained_ids if previous[key] != current[key]]
        for field, label in LABELS_BY_FIELD.items():
            song_ids = [
                key
                for key in changed_ids
                if getattr(previous[key], field) != getattr(current[key], field)
            ]
            yield build_group(label, song_ids, partial(self._describe_field, field))

    def _group_links(self) -> Iterator[ChangeGroup]:
        new_ids, changed_ids = [], []
        for song_id in self.retained_ids:
            links, new_links = _get_links(self.previous, song_id), _get_links(self.current, song_id)
            if len(new_links) > len(links):
                new_ids.append(song_id)
            elif len(new_links) == len(links) and new_links != links:
                changed_ids.append(song_id)
        yield build_group("New links", new_ids, self._describe_link)
        yield build_group("Changed links", changed_ids, self._describe_link)
        yield build_group("Lost links", self.unlinked_ids, self._describe_link)

    def _group_chart(self, change: ChartChange) -> ChangeGroup:
        brand, chart, previous_ids, current_ids = change
        label = (
            f"{brand} {chart} chart, {len(previous_ids)} → {len(current_ids)} songs, "
            f"{_count_linked(self.previous, previous_ids)} → "
            f"{_count_linked(self.current, current_ids)} linked. Changed entries"
        )
        previous_ranks, ranks = (
            {song_id: getattr(catalog.derived_songs[song_id], f"{chart}_rank") for song_id in ids}
            for catalog, ids in [(self.previous, previous_ids), (self.current, current_ids)]
        )
        song_ids = [
            song_id
            for song_id in ranks | previous_ranks
            if ranks.get(song_id) != previous_ranks.get(song_id)
            or bool(_get_links(self.previous, song_id)) != bool(_get_links(self.current, song_id))
        ]
        return build_group(
            label,
            song_ids,
            lambda key: (
                f"{self._describe_song(key)}: "
                f"rank {previous_ranks.get(key, 'none')} → {ranks.get(key, 'none')}"
            ),
        )

    def _describe_song(self, song_id: str) -> str:
        songs = self.current.imported.songs
        return describe_song(songs.get(song_id) or self.previous.imported.songs[song_id])

    def _describe_field(self, field: str, song_id: str) -> str:
        values = [
            getattr(state.imported.songs[song_id], field) for state in (self.previous, self.current)
        ]
        texts = (
            format_note(value) if isinstance(value, int) else format_cell(value) for value in values
        )
        return f"{self._describe_song(song_id)}: {' → '.join(text or 'none' for text in texts)}"

    def _describe_link(self, song_id: str) -> str:
        texts = (
            ", ".join(map(format_song_id, _get_links(catalog, song_id))) or "none"
            for catalog in (self.previous, self.current)
        )
        return f"{self._describe_song(song_id)}: {' → '.join(texts)}"


def describe_song(song: ImportedSong) -> str:
    return f"{format_song_id(song.id)} {_describe_names(song)}"


def _describe_names(song: ImportedSong) -> str:
    return f"{song.title} / {song.artist}"


def _get_links(catalog: StoredCatalog, song_id: str) -> tuple[str, ...]:
    is_listed = song_id in catalog.imported.songs
    return catalog.derived_songs[song_id].equivalent_song_ids if is_listed else ()


def _count_linked(catalog: StoredCatalog, song_ids: list[str]) -> int:
    return sum(bool(_get_links(catalog, song_id)) for song_id in song_ids)


def _list_charts(catalog: StoredCatalog) -> defaultdict[tuple[str, Chart], list[str]]:
    song_ids_by_chart: defaultdict[tuple[str, Chart], list[str]] = defaultdict(list)
    for chart in get_args(Chart):
        ranked_songs = sorted(
            (rank, song.id, song.brand)
            for song in catalog.imported.songs.values()
            if (rank := getattr(catalog.derived_songs[song.id], f"{chart}_rank"))
        )
        for _, song_id, brand in ranked_songs:
            song_ids_by_chart[brand, chart].append(song_id)
    return song_ids_by_chart
