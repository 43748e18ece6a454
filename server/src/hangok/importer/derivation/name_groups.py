"""Joins the names that belong to one artist, without joining artists that share a name."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from hangok.importer.derivation.credits import normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.name_index import NameIndex
from hangok.importer.derivation.name_pairs import (
    STATED_SOURCES,
    NamePair,
    Source,
    are_similar_names,
)
from hangok.importer.text import are_spelling_variants, contains_hangul, is_japanese_or_chinese

# Two names that each have this many titles on several brands are two artists, unless the titles
# that they share reach this ratio to the smaller count.
MIN_CONFIRMED_TITLE_COUNT = 2
MIN_SHARED_TITLE_RATIO = 0.5


def group_names(pairs: Sequence[NamePair], index: NameIndex) -> DisjointSets[str]:
    """Join the normalized names of each pair, unless earlier pairs or the catalog contradict it."""
    groups: DisjointSets[str] = DisjointSets()
    shared_alias_keys = _find_shared_aliases(pairs)
    for pair in pairs:
        key, alias_key = normalize_name(pair.name), normalize_name(pair.alias)
        if groups.find_root(key) == groups.find_root(alias_key):
            continue
        is_shared = (pair.source, alias_key) in shared_alias_keys
        if is_shared and not are_similar_names(pair.name, pair.alias):
            continue
        if not _is_contradicted(pair.source, key, alias_key, groups, index):
            groups.join(key, alias_key)
    return groups


def remove_alias_pairs(
    pairs: list[NamePair], removed_aliases: Sequence[tuple[str, str]], index: NameIndex
) -> list[NamePair]:
    """Drop each pair that ties a removed alias to any name of its artist."""
    if not removed_aliases:
        return pairs
    groups = group_names(pairs, index)
    removed_key_pairs = {
        frozenset([key, normalize_name(alias)])
        for artist, alias in removed_aliases
        for key in groups.list_members(normalize_name(artist))
    }
    return [
        pair for pair in pairs if frozenset(map(normalize_name, pair[1:])) not in removed_key_pairs
    ]


def _is_contradicted(
    source: Source, key: str, alias_key: str, groups: DisjointSets[str], index: NameIndex
) -> bool:
    if source in {Source.ALIAS_FILE, Source.DEFAULT_DATA}:
        return False
    keys, alias_keys = groups.list_members(key), groups.list_members(alias_key)
    if _are_independent(keys, alias_keys, index):
        return True
    conflict_count = has_other_name_in_script(key, alias_keys) + has_other_name_in_script(
        alias_key, keys
    )
    if source is Source.SHARED_TITLES:
        return conflict_count == 2 and not are_spelling_variants(key, alias_key)
    return conflict_count > 0


def _find_shared_aliases(pairs: Iterable[NamePair]) -> set[tuple[Source, str]]:
    """Find the aliases that one source gives to several artists, such as their group's name."""
    keys_by_alias = defaultdict(set)
    for source, name, alias in pairs:
        if source in STATED_SOURCES:
            keys_by_alias[source, normalize_name(alias)].add(normalize_name(name))
    return {alias for alias, keys in keys_by_alias.items() if len(keys) > 1}


def _are_independent(first_keys: list[str], second_keys: list[str], index: NameIndex) -> bool:
    """Return whether the brands agree on separate songs for both, as for 이브 and Eve."""
    confirmed_count = min(
        sum(map(index.count_confirmed_titles, keys)) for keys in (first_keys, second_keys)
    )
    if confirmed_count < MIN_CONFIRMED_TITLE_COUNT:
        return False
    first_titles, second_titles = (
        set().union(*map(index.list_titles, keys)) for keys in (first_keys, second_keys)
    )
    return len(first_titles & second_titles) < MIN_SHARED_TITLE_RATIO * confirmed_count


def has_other_name_in_script(key: str, group_keys: list[str]) -> bool:
    """Return whether the group has another name in the script of `key`, as Izi is for EZ."""
    same_script_keys = [other for other in group_keys if _get_script(other) == _get_script(key)]
    return bool(same_script_keys) and not any(
        are_spelling_variants(key, other) for other in same_script_keys
    )


def _get_script(key: str) -> str:
    if contains_hangul(key):
        return "Hangul"
    return "Japanese or Chinese" if is_japanese_or_chinese(key) else "alphabetic"
