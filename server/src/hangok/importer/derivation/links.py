"""Links the entries of one song across brands. A wrong number is worse than none."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from typing import NamedTuple

from hangok.importer.derivation.alias_index import AliasIndex
from hangok.importer.derivation.credits import parse_performers
from hangok.importer.derivation.titles import TitleGroup, parse_title
from hangok.importer.snapshot import SongRecord
from hangok.importer.text import normalize_text

# More entries of one title by one artist are ambiguous, and comparing them takes quadratic time.
MAX_CANDIDATE_COUNT = 20

# Maps a song ID to the IDs of the same song on other brands.
Links = Mapping[str, tuple[str, ...]]


class Singers(NamedTuple):
    """The normalized names of a credit's singers, without its guests."""

    names: frozenset[str]
    names_and_aliases: frozenset[str]


SingersByCredit = Mapping[str, Singers]


def link_songs(title_groups: Collection[TitleGroup], alias_index: AliasIndex) -> Links:
    """Link two songs if each is the other's only best match on its brand."""
    singers = {
        credit: _list_singers(credit, alias_index)
        for credit in {song.artist for songs in title_groups for song in songs}
    }
    links: dict[str, tuple[str, ...]] = {}
    for songs in title_groups:
        best_matches = set(_find_best_matches(songs, singers))
        for song_id, match_id in sorted(best_matches):
            if (match_id, song_id) in best_matches:
                links[song_id] = (*links.get(song_id, ()), match_id)
    return links


def _list_singers(credit: str, alias_index: AliasIndex) -> Singers:
    names = frozenset(
        normalize_text(name) for name, _, role in parse_performers(credit) if not role
    )
    keys = names | {normalize_text(credit)} if names else names
    return Singers(
        names, keys.union(*(map(normalize_text, alias_index.get(key, ())) for key in keys))
    )


def _find_best_matches(songs: TitleGroup, singers: SingersByCredit) -> Iterator[tuple[str, str]]:
    """Pair the ID of each song with that of its only best match on each other brand."""
    songs_by_name: defaultdict[str, list[SongRecord]] = defaultdict(list)
    for song in songs:
        for name in singers[song.artist].names_and_aliases:
            songs_by_name[name].append(song)

    candidates: defaultdict[tuple[SongRecord, str], set[SongRecord]] = defaultdict(set)
    for song in songs:
        for name in singers[song.artist].names:
            if len(songs_by_name[name]) > MAX_CANDIDATE_COUNT:
                continue
            for other in songs_by_name[name]:
                if other.brand != song.brand:
                    candidates[song, other.brand].add(other)
                    candidates[other, song.brand].add(song)

    for (song, _), others in candidates.items():
        best_songs = _select_best(song, others, singers) if len(others) > 1 else others
        if len(best_songs) == 1:
            yield song.id, best_songs.pop().id


def _select_best(
    song: SongRecord, others: Collection[SongRecord], singers: SingersByCredit
) -> set[SongRecord]:
    """Select by the fewest singers that only one song credits, then by equal subtitles."""
    distances = {
        other: (
            _count_unshared_singers(singers[song.artist], singers[other.artist]),
            parse_title(song.title).subtitles != parse_title(other.title).subtitles,
        )
        for other in others
    }
    return {other for other in others if distances[other] == min(distances.values())}


def _count_unshared_singers(first: Singers, second: Singers) -> int:
    return len(first.names - second.names_and_aliases) + len(second.names - first.names_and_aliases)
