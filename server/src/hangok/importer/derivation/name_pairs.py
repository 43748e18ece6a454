"""Collects the evidence that two names belong to one artist."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from enum import IntEnum
from itertools import combinations, product
from typing import NamedTuple

from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.credits import (
    Mention,
    Role,
    normalize_name,
    parse_credit,
    split_compound_name,
)
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.name_index import NameIndex
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.records import ImportedCatalog
from hangok.importer.text import are_spelling_variants, contains_hangul

# A title with more pairs of unmatched names, such as 사랑, is shared by unrelated songs.
MAX_PAIR_COUNT_PER_TITLE = 16
# With at most this many pairs, one title suffices to join two names that resemble each other.
MAX_PAIR_COUNT_OF_RARE_TITLE = 4
# Names that do not resemble each other need this many titles, and this share of each one's titles.
MIN_SHARED_TITLE_COUNT = 3
MIN_SHARED_TITLE_SHARE = 0.5
# A name in parentheses that sounds different needs this share of the artist's listings. A rarer
# one, as in 김민석(Baby Bounce), belongs to a namesake.
MIN_TRANSLATION_SHARE = 0.2


class Source(IntEnum):
    """Ordered from the most to the least reliable."""

    ALIAS_FILE = 1
    DEFAULT_DATA = 2
    SHARED_TITLES = 3
    QUALIFIER = 4
    ALIAS_COLUMN = 5
    RARE_TITLE = 6


# These state an alias, which is therefore shown even if the names are not joined.
STATED_SOURCES = {Source.ALIAS_FILE, Source.DEFAULT_DATA, Source.ALIAS_COLUMN}


class NamePair(NamedTuple):
    source: Source
    name: str
    alias: str


def collect_name_pairs(
    catalog: ImportedCatalog,
    default_data: DefaultData,
    listings: Sequence[Listing],
    index: NameIndex,
) -> list[NamePair]:
    """Return distinct pairs, the most reliable first."""
    stated_pairs = [
        *_collect_file_pairs(catalog),
        *_collect_default_pairs(catalog, default_data),
    ]
    stated_keys = {normalize_name(name) for pair in stated_pairs for name in pair[1:]}
    inferred_pairs = Counter(
        [
            *_infer_pairs_from_titles(listings, index),
            *_infer_pairs_from_qualifiers(index, stated_keys),
            *_collect_column_pairs(listings),
        ]
    )
    return stated_pairs + sorted(
        inferred_pairs, key=lambda pair: (pair.source, -inferred_pairs[pair])
    )


def _collect_file_pairs(catalog: ImportedCatalog) -> Iterator[NamePair]:
    for artist, alias in sorted(catalog.artist_aliases):
        mentions = parse_credit(artist)
        is_aligned = len(mentions) == len(parse_credit(alias))
        pairs = _align_names(mentions, alias) if is_aligned else [(artist, alias)]
        yield from (NamePair(Source.ALIAS_FILE, *pair) for pair in pairs)


def _collect_default_pairs(catalog: ImportedCatalog, data: DefaultData) -> Iterator[NamePair]:
    """Skip each default alias that the operator's file gives to another artist."""
    artist_keys_by_alias = defaultdict(set)
    for artist, alias in catalog.artist_aliases:
        artist_keys_by_alias[normalize_name(alias)].add(normalize_name(artist))
    for name, aliases in data.artist_aliases:
        row_keys = {normalize_name(text) for text in (name, *aliases)}
        for alias in aliases:
            artist_keys = artist_keys_by_alias.get(normalize_name(alias))
            if not artist_keys or artist_keys & row_keys:
                yield NamePair(Source.DEFAULT_DATA, name, alias)


def _collect_column_pairs(listings: Iterable[Listing]) -> Iterator[NamePair]:
    for listing in listings:
        for alias in listing.song.imported_artist_aliases:
            for name, other_name in _align_names(listing.mentions, alias):
                yield NamePair(Source.ALIAS_COLUMN, name, other_name)


def _align_names(mentions: Sequence[Mention], alias: str) -> Iterator[tuple[str, str]]:
    """Pair the names that differ between a credit and its alias: `싸이,IU` and `싸이,아이유`."""
    alias_mentions = parse_credit(alias)
    keys = {mention.key for mention in mentions}
    for role in (Role.LEAD, Role.GUEST):
        names = [mention.name for mention in mentions if mention.role is role]
        others = [mention.name for mention in alias_mentions if mention.role is role]
        if len(others) < len(names):
            others = [part for other in others for part in split_compound_name(other)]
        if len(names) == len(others):
            pairs = zip(names, others, strict=True)
            yield from (pair for pair in pairs if normalize_name(pair[1]) not in keys)


def _infer_pairs_from_qualifiers(index: NameIndex, stated_keys: set[str]) -> Iterator[NamePair]:
    """Yield a pair for each listing of a credit such as 아이유(IU), but none for 백현(EXO)."""
    for mention, listing_count in index.mention_counts.items():
        for qualifier in mention.qualifiers:
            key = normalize_name(qualifier)
            may_be_group = (
                index.is_credited(key)
                or key in stated_keys
                or len(index.list_qualified_keys(key)) > 1
            )
            is_translation = (
                contains_hangul(mention.name) != contains_hangul(qualifier)
                and not may_be_group
                and not index.list_qualified_keys(mention.key)
                and listing_count >= MIN_TRANSLATION_SHARE * index.count_listings(mention.key)
            )
            if is_translation or are_similar_names(mention.name, qualifier):
                yield from [NamePair(Source.QUALIFIER, mention.name, qualifier)] * listing_count


def _infer_pairs_from_titles(listings: Iterable[Listing], index: NameIndex) -> Iterator[NamePair]:
    """Yield a pair for each title that one brand lists as by TWICE and another as by 트와이스."""
    title_counts: Counter[tuple[str, str]] = Counter()
    rare_title_pairs = set()
    for key_pairs in _list_unmatched_pairs(listings):
        title_counts.update(key_pairs)
        if len(key_pairs) <= MAX_PAIR_COUNT_OF_RARE_TITLE:
            rare_title_pairs.update(key_pairs)
    for key_pair, title_count in title_counts.items():
        if title_count == 1 and key_pair not in rare_title_pairs:
            continue
        name, alias = (index.spellings_by_key[key] for key in key_pair)
        is_similar = are_transliterations(name, alias) or _is_misspelling(key_pair, index)
        if is_similar or _share_most_titles(key_pair, title_count, index):
            source = Source.SHARED_TITLES if title_count > 1 else Source.RARE_TITLE
            yield from [NamePair(source, name, alias)] * title_count


def _list_unmatched_pairs(listings: Iterable[Listing]) -> Iterator[list[tuple[str, str]]]:
    """For each title, pair the names that only one brand credits with those of another brand."""
    listings_by_title = defaultdict(list)
    for listing in listings:
        listings_by_title[listing.title.key].append(listing)
    for title_listings in listings_by_title.values():
        mentions_by_brand: defaultdict[str, dict[str, Mention]] = defaultdict(dict)
        for listing in title_listings:
            for mention in listing.mentions:
                mentions_by_brand[listing.song.brand].setdefault(mention.key, mention)
        for first, second in combinations(mentions_by_brand.values(), 2):
            first_keys = [key for key in first if key not in second]
            second_keys = [key for key in second if key not in first]
            if len(first_keys) * len(second_keys) <= MAX_PAIR_COUNT_PER_TITLE:
                yield [
                    (min(pair), max(pair))
                    for pair in product(first_keys, second_keys)
                    if first[pair[0]].role is second[pair[1]].role
                ]


def _is_misspelling(key_pair: tuple[str, str], index: NameIndex) -> bool:
    """Several brands do not make the same typo, so 김영임 and 김용임 are two singers."""
    return are_spelling_variants(*key_pair) and not all(map(index.count_confirmed_titles, key_pair))


def _share_most_titles(key_pair: tuple[str, str], title_count: int, index: NameIndex) -> bool:
    if title_count < MIN_SHARED_TITLE_COUNT:
        return False
    # If one brand credits a duo by its name and another by its members, each member shares all
    # titles with the duo. Such a member never sings alone.
    have_solo_songs = all(
        any(len(listing.mentions) == 1 for listing in index.listings_by_key[key])
        for key in key_pair
    )
    max_title_count = max(len(index.list_titles(key)) for key in key_pair)
    return have_solo_songs and title_count >= MIN_SHARED_TITLE_SHARE * max_title_count


def are_similar_names(first_name: str, second_name: str) -> bool:
    return are_transliterations(first_name, second_name) or are_spelling_variants(
        normalize_name(first_name), normalize_name(second_name)
    )
