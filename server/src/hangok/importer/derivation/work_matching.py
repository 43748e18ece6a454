"""Matches a song that two brands list with different wording. A wrong match is worse than none.

Two groups of listings can match only if no brand lists both originals: such a brand regards them as
two songs.
"""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from enum import IntEnum
from functools import cached_property
from itertools import combinations, product, starmap

from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.credits import Role, normalize_name
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.subtitles import remove_credits
from hangok.importer.derivation.titles import parse_title
from hangok.importer.text import (
    are_spelling_variants,
    contains_name,
    normalize_text,
    split_parentheses,
)

# An artist with more unmatched songs, such as 동요, is not searched for similar titles, since that
# takes quadratic time.
MAX_GROUP_COUNT_PER_SINGER = 300
# A title that more unmatched groups have, such as 사랑, is shared by unrelated songs.
MAX_GROUP_COUNT_PER_TITLE = 6
# The credits that the lists use for a children's song or a folk song, instead of a singer.
GENRE_CREDIT_PATTERN = re.compile(r"\d학년|.*[동민]요|가곡|외국곡|번안곡")
# The start of a second title without parentheses: Perseus -ペルセウス-, 야래향 夜來香.
SECOND_TITLE_PATTERN = re.compile(r"(?<=\w)\s?(?:[~～<;]| -| :|-(?=.+-$))|(?<=[가-힣]) (?=[一-鿿])")
# The words that the lists write in several ways.
REPLACEMENTS = [
    (re.compile(r"(?i)^the |\b(?:and|n)\b|(?<=[가-힣]) ?[i1]$"), ""),
    (re.compile(r"(?i)\bu\b"), "you"),
    (re.compile(r"(?i)(?<![a-z])(?:ii|ⅱ)$"), "2"),
    (re.compile("부[르루]스"), "블루스"),
]


class Match(IntEnum):
    """Ordered from the best to the worst."""

    EQUAL_TITLE = 0
    OTHER_TITLE = 1
    CUT_TITLE = 2
    MISSPELLED_TITLE = 3
    RELATED_CREDIT = 4


class _Group:
    """The listings of one title by the same leads."""

    def __init__(self, index: int, listings: Sequence[Listing], artists: ArtistsByListing) -> None:
        self.index = index
        self.listings = listings
        self.title = listings[0].title
        self.brands = _list_original_brands(listings)
        self.performers = artists[listings[0]]
        pairs = zip(listings[0].mentions, self.performers, strict=True)
        self.singers = [artist for mention, artist in pairs if mention.role is not Role.GUEST]

    @cached_property
    def loose_key(self) -> str:
        return _normalize_loosely(self.title.main_title)

    @cached_property
    def other_title_keys(self) -> set[str]:
        main_title = self.title.main_title
        titles = [
            main_title,
            SECOND_TITLE_PATTERN.split(main_title)[0],
            "".join(split_parentheses(main_title)[::2]),
        ]
        for listing in self.listings:
            aliases = listing.song.imported_title_aliases
            titles.append(listing.song.title)
            titles += remove_credits(listing.title.subtitles, listing, self.performers)
            titles += [parse_title(alias).main_title for alias in aliases]
        return set(map(_normalize_loosely, set(titles)))


def match_across_brands(
    listing_groups: Sequence[Sequence[Listing]], artists: ArtistsByListing
) -> list[tuple[int, int]]:
    """Return the indexes of each two groups that are each other's only best match."""
    all_brands = {listing.song.brand for listings in listing_groups for listing in listings}
    groups = [
        _Group(index, listings, artists)
        for index, listings in enumerate(listing_groups)
        if _list_original_brands(listings) != all_brands
    ]
    distances: defaultdict[tuple[int, frozenset[str]], dict[int, tuple[Match, int]]]
    distances = defaultdict(dict)
    for first, second, match in [*_match_by_title(groups), *_match_by_singer(groups)]:
        distance = (match, len(set(first.performers) ^ set(second.performers)))
        distances[first.index, second.brands][second.index] = distance
        distances[second.index, first.brands][first.index] = distance
    best_pairs = set()
    for (index, _), distances_by_index in distances.items():
        min_distance = min(distances_by_index.values())
        best_indexes = [
            other for other, value in distances_by_index.items() if value == min_distance
        ]
        if len(best_indexes) == 1:
            best_pairs.add((index, best_indexes[0]))
    return sorted(pair for pair in best_pairs if pair[::-1] in best_pairs)


def _list_original_brands(listings: Sequence[Listing]) -> frozenset[str]:
    """Return the brands that list the original, or any version if no brand does."""
    originals = [listing for listing in listings if not listing.title.version_label]
    return frozenset(listing.song.brand for listing in originals or listings)


def _match_by_singer(groups: Sequence[_Group]) -> Iterator[tuple[_Group, _Group, Match]]:
    """Match the groups that share a singer by their titles."""
    groups_by_singer: defaultdict[Artist, list[_Group]] = defaultdict(list)
    for group in groups:
        for singer in group.singers:
            groups_by_singer[singer].append(group)
    for singer_groups in groups_by_singer.values():
        for first, second in _pair_groups(singer_groups, MAX_GROUP_COUNT_PER_SINGER):
            if (match := _match_titles(first, second)) is not None:
                yield first, second, match


def _match_by_title(groups: Sequence[_Group]) -> Iterator[tuple[_Group, _Group, Match]]:
    """Match the groups that share a rare title by their credits."""
    groups_by_title: defaultdict[str, list[_Group]] = defaultdict(list)
    for group in groups:
        groups_by_title[group.title.key].append(group)
    for title_groups in groups_by_title.values():
        for first, second in _pair_groups(title_groups, MAX_GROUP_COUNT_PER_TITLE):
            is_related = _names_singer_of(first, second) or _names_singer_of(second, first)
            if is_related and not any(
                starmap(_are_namesakes, product(first.singers, second.singers))
            ):
                yield first, second, Match.RELATED_CREDIT


def _pair_groups(groups: Sequence[_Group], max_count: int) -> Iterator[tuple[_Group, _Group]]:
    if len(groups) <= max_count:
        pairs = combinations(groups, 2)
        yield from (pair for pair in pairs if pair[0].brands.isdisjoint(pair[1].brands))


def _match_titles(first: _Group, second: _Group) -> Match | None:
    if first.title.key == second.title.key:
        return Match.EQUAL_TITLE
    if first.loose_key in second.other_title_keys or second.loose_key in first.other_title_keys:
        return Match.OTHER_TITLE
    for title, other_title in [(first.title, second.title), (second.title, first.title)]:
        if title.is_cut and other_title.key.startswith(title.key):
            return Match.CUT_TITLE
    if are_spelling_variants(first.title.key, second.title.key):
        return Match.MISSPELLED_TITLE
    return None


def _names_singer_of(group: _Group, other: _Group) -> bool:
    """Return whether the credit of `group`, such as GIST(윤현선), names a singer of `other`."""
    credited_texts = [
        text
        for mention in group.listings[0].mentions
        if mention.role is not Role.GUEST
        for text in (mention.name, *mention.qualifiers, *mention.tags)
    ]
    names = [
        name
        for singer in other.singers
        for name in (singer.name, *singer.aliases, *singer.nicknames)
    ]
    return any(_refers_to(text, name) for text, name in product(credited_texts, names))


def _are_namesakes(first: Artist, second: Artist) -> bool:
    """Return whether their credits tell them apart, as for 지민(AOA) and 지민(방탄소년단)."""
    return first.name == second.name and len({first.id, second.id, first.name}) == 3


def _refers_to(credited_text: str, name: str) -> bool:
    credited_key, key = normalize_name(credited_text), normalize_name(name)
    # A family name precedes a given name, but one more final syllable makes another name: 진보라.
    is_extended = contains_name(credited_key, key) and credited_key[:-1] != key
    return (
        is_extended
        or are_spelling_variants(credited_key, key)
        or all(map(GENRE_CREDIT_PATTERN.fullmatch, (credited_key, key)))
    )


def _normalize_loosely(title: str) -> str:
    for pattern, replacement in REPLACEMENTS:
        title = pattern.sub(replacement, title) or title
    return normalize_text(title)
