"""Estimates whether a listing or an artist belongs to Korean, Japanese, Chinese or Western music.

Latin letters alone say nothing: Lemon is Japanese, Dynamite is Korean and Creep is Western. But the
brands number each repertoire in blocks, so the scripts of the adjacent numbers do.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from enum import Enum, auto

from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.works import Work
from hangok.importer.text import HAN_PATTERN, KANA_PATTERN, contains_hangul

# The listings within this distance of a number are its neighbors.
NEIGHBOR_DISTANCE = 6
# A script decides a block if this share of the neighbors has it, and at least this many.
MIN_NEIGHBOR_SHARE = 0.3
MIN_NEIGHBOR_COUNT = 3


class Repertoire(Enum):
    KOREAN = auto()
    JAPANESE = auto()
    CHINESE = auto()
    # Everything in other scripts, of which the best-known songs are in English.
    WESTERN = auto()


def classify_listings(listings: Sequence[Listing]) -> dict[Listing, Repertoire]:
    """`listings` are ordered by brand and number."""
    scripts = [_classify_script(listing) for listing in listings]
    repertoires: dict[Listing, Repertoire] = {}
    for index, (listing, script) in enumerate(zip(listings, scripts, strict=True)):
        if script in {Repertoire.KOREAN, Repertoire.JAPANESE}:
            repertoires[listing] = script
        else:
            neighbor_scripts = [scripts[other] for other in _list_neighbors(listings, index)]
            repertoires[listing] = _classify_block(neighbor_scripts) or script
    return repertoires


def classify_artists(
    works: Iterable[Work], repertoires: dict[Listing, Repertoire]
) -> dict[Artist, Repertoire]:
    """Return the repertoire of most of each lead's listings. A Hangul name is Korean."""
    counts: defaultdict[Artist, Counter[Repertoire]] = defaultdict(Counter)
    for work in works:
        for lead in work.leads:
            counts[lead].update(repertoires[listing] for listing in work.listings)
    return {
        artist: Repertoire.KOREAN if contains_hangul(artist.name) else count.most_common(1)[0][0]
        for artist, count in counts.items()
    }


def _classify_script(listing: Listing) -> Repertoire:
    text = listing.song.title + listing.song.artist
    if KANA_PATTERN.search(text):
        return Repertoire.JAPANESE
    if contains_hangul(text):
        return Repertoire.KOREAN
    return Repertoire.CHINESE if HAN_PATTERN.search(text) else Repertoire.WESTERN


def _list_neighbors(listings: Sequence[Listing], index: int) -> list[int]:
    song = listings[index].song
    indexes = range(max(0, index - NEIGHBOR_DISTANCE), index + NEIGHBOR_DISTANCE + 1)
    return [
        other_index
        for other_index, other in zip(indexes, listings[indexes.start : indexes.stop], strict=False)
        if other.song.brand == song.brand
        and abs(other.song.number - song.number) <= NEIGHBOR_DISTANCE
    ]


def _classify_block(scripts: list[Repertoire]) -> Repertoire | None:
    script = max([Repertoire.KOREAN, Repertoire.JAPANESE], key=scripts.count)
    min_count = max(MIN_NEIGHBOR_COUNT, MIN_NEIGHBOR_SHARE * len(scripts))
    return script if scripts.count(script) >= min_count else None
