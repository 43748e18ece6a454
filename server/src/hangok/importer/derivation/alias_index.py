"""Learns each artist's other names from the whole catalog."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping

from hangok.importer.derivation.credits import parse_performers
from hangok.importer.derivation.titles import TitleGroup
from hangok.importer.derivation.transliteration import are_transliterations, contains_hangul
from hangok.importer.snapshot import CatalogSnapshot
from hangok.importer.text import normalize_text

# A name and its alias.
NamePair = tuple[str, str]
# Maps a normalized name to the artist's other names.
AliasIndex = Mapping[str, Collection[str]]


def build_alias_index(catalog: CatalogSnapshot, title_groups: Iterable[TitleGroup]) -> AliasIndex:
    name_pairs = {
        *_infer_pairs_from_qualifiers({song.artist for song in catalog.songs.values()}),
        *_infer_pairs_from_titles(title_groups),
    }
    # Pairs such as "Simon & Garfunkel" and 사이먼앤가펑클 apply only to the whole credit.
    credit_pairs = []
    for credit, alias in _collect_stated_pairs(catalog):
        if len(parse_performers(credit)) == len(parse_performers(alias)):
            name_pairs.update(_align_names(credit, alias))
        else:
            credit_pairs.append((credit, alias))

    index = _index_name_pairs(name_pairs)
    for credit, alias in credit_pairs:
        index[normalize_text(credit)].add(alias)
    return dict(index)


def _collect_stated_pairs(catalog: CatalogSnapshot) -> set[NamePair]:
    """Collect the pairs from alias columns and, in both directions, from alias files."""
    name_keys_by_alias = _group_name_keys(catalog.imported_aliases)
    reversed_pairs = {
        (alias, artist)
        for artist, alias in catalog.imported_aliases
        if len(name_keys_by_alias[normalize_text(alias)]) == 1
    }
    column_pairs = {
        (song.artist, alias)
        for song in catalog.songs.values()
        for alias in song.imported_artist_aliases
        if song.artist
    }
    return column_pairs | reversed_pairs | catalog.imported_aliases


def _align_names(credit: str, alias: str) -> Iterator[NamePair]:
    """Pair the names that differ between, for example, `성시경,IU` and `성시경,아이유`."""
    performers = parse_performers(credit)
    name_keys = {normalize_text(performer.name) for performer in performers}
    for performer, other in zip(performers, parse_performers(alias), strict=True):
        if normalize_text(other.name) not in name_keys:
            yield performer.name, other.name
        if performer.qualifier and other.qualifier not in ("", performer.qualifier):
            yield performer.qualifier, other.qualifier


def _infer_pairs_from_qualifiers(artist_credits: Iterable[str]) -> Iterator[NamePair]:
    """Yield the pairs such as 아이유(IU), which name one artist, not a member and a group."""
    performers = {performer for credit in artist_credits for performer in parse_performers(credit)}
    credited_keys = {normalize_text(performer.name) for performer in performers}
    pairs = {(name, qualifier) for name, qualifier, _ in performers if qualifier}
    name_keys_by_qualifier = _group_name_keys(pairs)
    for name, qualifier in pairs:
        key = normalize_text(qualifier)
        may_be_group = key in credited_keys or len(name_keys_by_qualifier[key]) > 1
        is_other_script = contains_hangul(name) != contains_hangul(qualifier)
        if (is_other_script and not may_be_group) or are_transliterations(name, qualifier):
            yield name, qualifier


def _infer_pairs_from_titles(title_groups: Iterable[TitleGroup]) -> Iterator[NamePair]:
    """Yield the pairs such as TWICE and 트와이스, under which two brands list a unique title."""
    for songs in title_groups:
        if len(songs) != 2 or songs[0].artist == songs[1].artist:
            continue
        first_performers, second_performers = (parse_performers(song.artist) for song in songs)
        for first, second in zip(first_performers, second_performers, strict=False):
            if are_transliterations(first.name, second.name):
                yield first.name, second.name


def _group_name_keys(pairs: Iterable[NamePair]) -> dict[str, set[str]]:
    """Group the names of `pairs` by their alias, both normalized."""
    name_keys: defaultdict[str, set[str]] = defaultdict(set)
    for name, alias in pairs:
        name_keys[normalize_text(alias)].add(normalize_text(name))
    return name_keys


def _index_name_pairs(pairs: Collection[NamePair]) -> defaultdict[str, set[str]]:
    """Index `pairs` in both directions, without following an alias to a third artist."""
    direct_aliases: defaultdict[str, set[str]] = defaultdict(set)
    for name, alias in pairs:
        direct_aliases[normalize_text(name)].add(alias)
    name_keys_by_alias = _group_name_keys(pairs)

    index: defaultdict[str, set[str]] = defaultdict(set)
    for name, alias in pairs:
        name_key, alias_key = normalize_text(name), normalize_text(alias)
        index[name_key].add(alias)
        # An alias that several artists share may be their group, whose songs are not theirs.
        if len(name_keys_by_alias[alias_key]) == 1:
            index[alias_key] |= {name, *direct_aliases[name_key]}
        elif are_transliterations(name, alias):
            index[alias_key].add(name)
    return index
