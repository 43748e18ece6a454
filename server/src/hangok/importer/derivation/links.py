"""Links the entries of one song across brands. A wrong number is worse than none."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from typing import NamedTuple

from hangok.importer.derivation.artist_aliases import AliasIndex
from hangok.importer.derivation.credits import parse_performers
from hangok.importer.derivation.titles import parse_title
from hangok.importer.snapshot import SongRecord
from hangok.importer.text import normalize_text

# Maps a song ID to the IDs of the same song on other brands.
Links = Mapping[str, tuple[str, ...]]
# The normalized name and aliases of one singer.
Singer = frozenset[str]


class Candidate(NamedTuple):
    song: SongRecord
    subtitles: tuple[str, ...]
    singers: tuple[Singer, ...]


def link_songs(songs: Collection[SongRecord], alias_index: AliasIndex) -> Links:
    """Link two songs if each is the other's only best match on its brand."""
    singers_by_credit = {
        credit: _list_singers(credit, alias_index) for credit in {song.artist for song in songs}
    }
    groups: defaultdict[tuple[str, ...], list[Candidate]] = defaultdict(list)
    for song in songs:
        title = parse_title(song.title)
        candidate = Candidate(song, title.subtitles, singers_by_credit[song.artist])
        groups[title.base, *title.versions].append(candidate)

    links: dict[str, tuple[str, ...]] = {}
    for candidates in groups.values():
        best_matches = set(_find_best_matches(candidates)) if len(candidates) > 1 else set()
        for song_id, match_id in sorted(best_matches):
            if (match_id, song_id) in best_matches:
                links[song_id] = (*links.get(song_id, ()), match_id)
    return links


def _list_singers(credit: str, alias_index: AliasIndex) -> tuple[Singer, ...]:
    name_keys = (
        normalize_text(performer.name)
        for performer in parse_performers(credit)
        if not performer.is_guest
    )
    return tuple(
        frozenset([key, *map(normalize_text, alias_index.get(key, ()))]) for key in name_keys
    )


def _find_best_matches(candidates: Sequence[Candidate]) -> Iterator[tuple[str, str]]:
    """Among songs of one title and version, pair each ID with its best match on each brand."""
    candidates_by_name: defaultdict[str, list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        for name in _collect_names(candidate):
            candidates_by_name[name].append(candidate)

    for candidate in candidates:
        scores_by_brand: defaultdict[str, dict[str, tuple[float, bool]]] = defaultdict(dict)
        for name in _collect_names(candidate):
            for other in candidates_by_name[name]:
                if other.song.brand != candidate.song.brand:
                    scores_by_brand[other.song.brand][other.song.id] = _score_match(
                        candidate, other
                    )
        for scores in scores_by_brand.values():
            best_score = max(scores.values())
            best_ids = [song_id for song_id, score in scores.items() if score == best_score]
            if len(best_ids) == 1:
                yield candidate.song.id, best_ids[0]


def _collect_names(candidate: Candidate) -> set[str]:
    return {name for singer in candidate.singers for name in singer}


def _score_match(candidate: Candidate, other: Candidate) -> tuple[float, bool]:
    """Score by the share of singers in common, then by equal subtitles."""
    other_names = _collect_names(other)
    shared_count = sum(not singer.isdisjoint(other_names) for singer in candidate.singers)
    singer_count = max(len(candidate.singers), len(other.singers))
    return shared_count / singer_count, candidate.subtitles == other.subtitles
