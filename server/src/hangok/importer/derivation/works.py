"""Groups the listings of one song by one lead artist. A wrong match is worse than none."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum
from itertools import combinations
from typing import NamedTuple

from hangok.importer.derivation.artists import Artist, ArtistsByListing
from hangok.importer.derivation.credits import Role
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.titles import parse_title
from hangok.importer.text import are_spelling_variants, normalize_text

# An artist with more unmatched songs, such as 동요, is not searched for similar titles, since that
# takes quadratic time.
MAX_COMPARED_GROUP_COUNT = 300
# A title of at least this many letters may be another brand's title without its ending.
MIN_PREFIX_LENGTH = 7


@dataclass(frozen=True, slots=True, eq=False)
class Work:
    # By brand and number.
    listings: Sequence[Listing]
    leads: tuple[Artist, ...]


class TitleMatch(IntEnum):
    """Ordered from the best to the worst."""

    EQUAL = 0
    OTHER_TITLE = 1
    PREFIX = 2
    SPELLING_VARIANT = 3


class Candidate(NamedTuple):
    """What `_match_titles` compares of a work that some brand seems to lack."""

    work: Work
    brands: frozenset[str]
    title_keys: frozenset[str]
    # Subtitles and imported aliases.
    other_title_keys: frozenset[str]
    performers: frozenset[Artist]


def group_works(listings: Sequence[Listing], artists: ArtistsByListing) -> list[Work]:
    """Group equal titles by equal leads, then join what the brands merely word differently."""
    listings_by_key: defaultdict[object, list[Listing]] = defaultdict(list)
    for listing in listings:
        leads = frozenset(list_leads(listing, artists))
        # Nothing says that two songs without a credit are the same.
        listings_by_key[(listing.title.key, leads) if leads else listing].append(listing)
    works = [Work(group, list_leads(group[0], artists)) for group in listings_by_key.values()]

    brand_count = len({listing.song.brand for listing in listings})
    joined_works: DisjointSets[Work] = DisjointSets()
    for first, second in _find_mutual_best_matches(works, artists, brand_count):
        joined_works.join(first, second)

    works_by_root: defaultdict[Work, list[Work]] = defaultdict(list)
    for work in works:
        works_by_root[joined_works.find_root(work)].append(work)
    return [_merge_works(parts) for parts in works_by_root.values()]


def list_leads(listing: Listing, artists: ArtistsByListing) -> tuple[Artist, ...]:
    pairs = zip(listing.mentions, artists[listing], strict=True)
    return tuple(dict.fromkeys(artist for mention, artist in pairs if mention.role is Role.LEAD))


def _merge_works(works: list[Work]) -> Work:
    if len(works) == 1:
        return works[0]
    leads = dict.fromkeys(lead for work in works for lead in work.leads)
    return Work([listing for work in works for listing in work.listings], tuple(leads))


def _find_mutual_best_matches(
    works: Iterable[Work], artists: ArtistsByListing, brand_count: int
) -> Iterator[tuple[Work, Work]]:
    """Yield the pairs of works in which each is the other's only best match on its brands."""
    matches: defaultdict[tuple[Work, frozenset[str]], dict[Work, tuple[int, int]]]
    matches = defaultdict(dict)
    for first, second in _list_candidate_pairs(works, artists, brand_count):
        if (title_match := _match_titles(first, second)) is not None:
            distance = (title_match, len(first.performers ^ second.performers))
            matches[first.work, second.brands][second.work] = distance
            matches[second.work, first.brands][first.work] = distance
    best_pairs = {}
    for (work, _), distances in matches.items():
        best_works = [other for other in distances if distances[other] == min(distances.values())]
        if len(best_works) == 1:
            best_pairs[work, best_works[0]] = True
    return (pair for pair in best_pairs if pair[::-1] in best_pairs)


def _list_candidate_pairs(
    works: Iterable[Work], artists: ArtistsByListing, brand_count: int
) -> Iterator[tuple[Candidate, Candidate]]:
    """Pair the works that share a lead and no brand."""
    works_by_lead: defaultdict[Artist, list[Work]] = defaultdict(list)
    for work in works:
        if len({listing.song.brand for listing in work.listings}) < brand_count:
            for lead in work.leads:
                works_by_lead[lead].append(work)
    for lead_works in works_by_lead.values():
        if 1 < len(lead_works) <= MAX_COMPARED_GROUP_COUNT:
            candidates = [_build_candidate(work, artists) for work in lead_works]
            for first, second in combinations(candidates, 2):
                if first.brands.isdisjoint(second.brands):
                    yield first, second


def _build_candidate(work: Work, artists: ArtistsByListing) -> Candidate:
    other_keys: set[str] = set()
    for listing in work.listings:
        other_keys.update(map(normalize_text, listing.title.subtitles))
        other_keys.update(parse_title(alias).key for alias in listing.song.imported_title_aliases)
    return Candidate(
        work=work,
        brands=frozenset(listing.song.brand for listing in work.listings),
        title_keys=frozenset(listing.title.key for listing in work.listings),
        other_title_keys=frozenset(other_keys),
        performers=frozenset(artist for listing in work.listings for artist in artists[listing]),
    )


def _match_titles(first: Candidate, second: Candidate) -> TitleMatch | None:
    first_title, second_title = first.work.listings[0].title, second.work.listings[0].title
    if first_title.key == second_title.key:
        return TitleMatch.EQUAL
    if first_title.key in second.other_title_keys or second_title.key in first.other_title_keys:
        return TitleMatch.OTHER_TITLE
    short_title, long_title = sorted([first_title, second_title], key=lambda title: len(title.key))
    if long_title.key.startswith(short_title.key) and short_title.is_cut:
        return TitleMatch.PREFIX
    if are_spelling_variants(first_title.key, second_title.key):
        return TitleMatch.SPELLING_VARIANT
    return None
