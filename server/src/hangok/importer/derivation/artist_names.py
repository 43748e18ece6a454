"""Chooses each artist's ID, display name and aliases."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from hangok.catalog.schemas import MAX_ALIAS_COUNT
from hangok.importer.defaults import AliasedName
from hangok.importer.derivation.credits import normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.name_pairs import STATED_SOURCES, NamePair, Source
from hangok.importer.derivation.namesakes import Namesake
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.text import are_spelling_variants, remove_duplicate_texts


@dataclass(frozen=True, slots=True, eq=False)
class Artist:
    id: str
    name: str
    # The other true names, best first.
    aliases: tuple[str, ...]
    nicknames: tuple[str, ...]


class ArtistBuilder:
    """A root is the key that represents a group of names in `groups`."""

    def __init__(
        self,
        pairs: Iterable[NamePair],
        nicknames: Iterable[AliasedName],
        removed_aliases: Iterable[tuple[str, str]],
        groups: DisjointSets[str],
    ) -> None:
        self._groups = groups
        self._usual_names_by_root: dict[str, str] = {}
        self._stated_names_by_root: defaultdict[str, list[str]] = defaultdict(list)
        for source, name, alias in pairs:
            if source is Source.DEFAULT_DATA:
                self._usual_names_by_root.setdefault(self._find_root(name), name)
            if source in STATED_SOURCES:
                self._stated_names_by_root[self._find_root(name)] += [name, alias]
        self._nicknames_by_root: defaultdict[str, list[str]] = defaultdict(list)
        for name, aliases in nicknames:
            self._nicknames_by_root[self._find_root(name)] += aliases
        self._removed_keys_by_root: defaultdict[str, set[str]] = defaultdict(set)
        for name, alias in removed_aliases:
            self._removed_keys_by_root[self._find_root(name)].add(normalize_name(alias))

    def build_artist(self, root: str, namesake: Namesake) -> Artist:
        credited_names = self._list_credited_names(root, namesake)
        if namesake.is_primary:
            name = self._usual_names_by_root.get(root, credited_names[0])
            stated_names = self._stated_names_by_root.get(root, [])
            nicknames = self._nicknames_by_root.get(root, [])
        else:
            # The files mean the best-known artist of a name: not every 박정현 is Lena Park.
            name, stated_names, nicknames = credited_names[0], [], []
        names = _add_distinct_names(remove_duplicate_texts([name, *stated_names]), credited_names)
        if removed_keys := self._removed_keys_by_root.get(root):
            names[1:], nicknames = (
                [text for text in texts if normalize_name(text) not in removed_keys]
                for texts in (names[1:], nicknames)
            )
        return Artist(
            id=f"{name}({namesake.suffix})" if namesake.suffix else name,
            name=name,
            aliases=tuple(names[1 : MAX_ALIAS_COUNT + 1]),
            nicknames=remove_duplicate_texts([*names, *nicknames])[len(names) :],
        )

    def _list_credited_names(self, root: str, namesake: Namesake) -> list[str]:
        """Return the credited names, the most common first, and then those in parentheses."""
        mention_counts = Counter(mention for _, mention in namesake.appearances)
        name_counts: Counter[str] = Counter()
        for mention, count in mention_counts.items():
            name_counts[mention.name] += count
        qualifiers = [
            qualifier
            for mention, _ in mention_counts.most_common()
            for qualifier in mention.qualifiers
            if self._find_root(qualifier) == root or are_transliterations(mention.name, qualifier)
        ]
        return [name for name, _ in name_counts.most_common()] + qualifiers

    def _find_root(self, name: str) -> str:
        return self._groups.find_root(normalize_name(name))


def _add_distinct_names(names: Iterable[str], further_names: Iterable[str]) -> list[str]:
    """Append each of `further_names` that is more than a misspelling of an earlier name."""
    result = list(names)
    for name in further_names:
        if name not in result and not any(
            are_spelling_variants(normalize_name(name), normalize_name(other)) for other in result
        ):
            result.append(name)
    return result
