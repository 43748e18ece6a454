"""Learns each artist's other names from the whole catalog and applies them to every credit."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping

from hangok.catalog.schemas import MAX_ALIAS_COUNT, MAX_TEXT_LENGTH
from hangok.importer.derivation.credits import Performer, parse_performers
from hangok.importer.derivation.transliteration import are_transliterations, contains_hangul
from hangok.importer.snapshot import SongRecord
from hangok.importer.text import normalize_text

NamePair = tuple[str, str]
# Maps a normalized name to the artist's other names.
AliasIndex = Mapping[str, Collection[str]]


def learn_aliases(songs: Collection[SongRecord], imported_pairs: Iterable[NamePair]) -> AliasIndex:
    """Build the index from alias files, alias columns and credits such as 아이유(IU)."""
    column_pairs = {
        (song.artist, alias) for song in songs for alias in song.imported_artist_aliases
    }
    performers = {
        performer
        for credit in {song.artist for song in songs}
        for performer in parse_performers(credit)
    }
    pairs = set(_infer_qualifier_pairs(performers))
    for credit, alias in column_pairs.union(imported_pairs):
        pairs.update(_align_names(credit, alias))
    return _build_index(pairs)


def derive_artist_aliases(
    songs: Iterable[SongRecord], alias_index: AliasIndex
) -> dict[str, tuple[str, ...]]:
    """Return the aliases for each distinct value of the artist field."""
    column_aliases: defaultdict[str, set[str]] = defaultdict(set)
    for song in songs:
        column_aliases[song.artist].update(song.imported_artist_aliases)
    return {
        credit: _list_credit_aliases(credit, aliases, alias_index)
        for credit, aliases in column_aliases.items()
    }


def _align_names(credit: str, alias: str) -> list[NamePair]:
    """Pair the names of `성시경,IU` with those of `성시경,아이유`, if their counts are equal."""
    performers, alias_performers = parse_performers(credit), parse_performers(alias)
    if len(performers) != len(alias_performers):
        return []
    return [
        (performer.name, alias_performer.name)
        for performer, alias_performer in zip(performers, alias_performers, strict=True)
        if normalize_text(performer.name) != normalize_text(alias_performer.name)
    ]


def _infer_qualifier_pairs(performers: Collection[Performer]) -> Iterator[NamePair]:
    """Yield the names and qualifiers that denote the same artist rather than member and group."""
    credited_keys = {normalize_text(performer.name) for performer in performers}
    pairs = {(name, qualifier) for name, qualifier, _ in performers if qualifier}
    name_keys_by_qualifier = _group_name_keys(pairs)
    for name, qualifier in pairs:
        key = normalize_text(qualifier)
        may_be_group = key in credited_keys or len(name_keys_by_qualifier[key]) > 1
        is_other_script = contains_hangul(name) != contains_hangul(qualifier)
        if are_transliterations(name, qualifier) or (is_other_script and not may_be_group):
            yield name, qualifier


def _group_name_keys(pairs: Iterable[NamePair]) -> dict[str, set[str]]:
    """Group the first names of `pairs` by their second names, both normalized."""
    name_keys: defaultdict[str, set[str]] = defaultdict(set)
    for name, alias in pairs:
        name_keys[normalize_text(alias)].add(normalize_text(name))
    return name_keys


def _build_index(pairs: Collection[NamePair]) -> AliasIndex:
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
    return dict(index)


def _list_credit_aliases(
    credit: str, column_aliases: Iterable[str], alias_index: AliasIndex
) -> tuple[str, ...]:
    performers = parse_performers(credit)
    aliases = [
        alias for performer in performers for alias in _list_aliases(performer, alias_index)
    ] + sorted(alias for alias in column_aliases if not _align_names(credit, alias))
    aliases_by_key = {
        normalize_text(alias): alias for alias in aliases if len(alias) <= MAX_TEXT_LENGTH
    }
    aliases_by_key.pop(normalize_text(credit), None)
    return tuple(aliases_by_key.values())[:MAX_ALIAS_COUNT]


def _list_aliases(performer: Performer, alias_index: AliasIndex) -> list[str]:
    """List the aliases. Those of a group or a guest get a prefix, so that they rank lower."""
    aliases = _find_other_names(performer.name, alias_index)
    if normalize_text(performer.qualifier) not in map(normalize_text, aliases):
        group_aliases = _find_other_names(performer.qualifier, alias_index)
        aliases += [f"{performer.name}({group_alias})" for group_alias in group_aliases]
    return [f"Feat. {alias}" for alias in aliases] if performer.is_guest else aliases


def _find_other_names(name: str, alias_index: AliasIndex) -> list[str]:
    key = normalize_text(name)
    return sorted(alias for alias in alias_index.get(key, ()) if normalize_text(alias) != key)
