"""Identifies the artist behind each name in the credits, and lists that artist's names."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from hangok.catalog.schemas import MAX_ALIAS_COUNT
from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.credits import Mention, normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.name_groups import STATED_SOURCES, group_names
from hangok.importer.derivation.name_index import NameIndex
from hangok.importer.derivation.name_pairs import NamePair, Source, collect_name_pairs
from hangok.importer.derivation.namesakes import (
    NO_LABEL,
    Appearance,
    Label,
    list_labels,
    separate_namesakes,
)
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.records import ImportedCatalog
from hangok.importer.text import are_spelling_variants, remove_duplicate_texts


@dataclass(frozen=True, slots=True, eq=False)
class Artist:
    id: str
    name: str
    # The other true names, best first.
    aliases: tuple[str, ...]
    nicknames: tuple[str, ...]


# The artist behind each of a listing's mentions, in the same order.
ArtistsByListing = Mapping[Listing, tuple[Artist, ...]]


def identify_artists(
    catalog: ImportedCatalog, default_data: DefaultData, listings: Sequence[Listing]
) -> ArtistsByListing:
    index = NameIndex(listings)
    pairs = collect_name_pairs(catalog, default_data, listings, index)
    groups = group_names(pairs, index)
    namer = _ArtistNamer(pairs, default_data, groups, index)
    labels_by_mention = {
        mention: list_labels(mention, groups, index) for mention in index.mention_counts
    }

    appearances_by_root: defaultdict[str, list[Appearance]] = defaultdict(list)
    for listing in listings:
        for mention in listing.mentions:
            appearances_by_root[groups.find_root(mention.key)].append((listing, mention))
    artists_by_appearance: dict[Appearance, Artist] = {}
    for root, appearances in appearances_by_root.items():
        label_lists = [labels_by_mention[mention] for _, mention in appearances]
        labels, primary_label = separate_namesakes(appearances, label_lists)
        mentions_by_label = defaultdict(list)
        for (_, mention), label in zip(appearances, labels, strict=True):
            mentions_by_label[label].append(mention)
        artists = namer.build_artists(root, mentions_by_label, primary_label)
        artists_by_appearance.update(
            zip(appearances, map(artists.__getitem__, labels), strict=True)
        )
    return {
        listing: tuple(artists_by_appearance[listing, mention] for mention in listing.mentions)
        for listing in listings
    }


class _ArtistNamer:
    """Chooses the ID, the name and the aliases of the artists of each group of names."""

    def __init__(
        self,
        pairs: Iterable[NamePair],
        default_data: DefaultData,
        groups: DisjointSets[str],
        index: NameIndex,
    ) -> None:
        self.groups = groups
        self.index = index
        self.pairs_by_root: defaultdict[str, list[NamePair]] = defaultdict(list)
        for pair in pairs:
            self.pairs_by_root[self._find_root(pair.name)].append(pair)
        self.nicknames_by_root: defaultdict[str, list[str]] = defaultdict(list)
        for name, nicknames in default_data.artist_nicknames:
            self.nicknames_by_root[self._find_root(name)] += nicknames

    def build_artists(
        self, root: str, mentions_by_label: Mapping[Label, list[Mention]], primary_label: Label
    ) -> dict[Label, Artist]:
        if primary_label not in mentions_by_label:
            primary_label = max(mentions_by_label, key=lambda label: len(mentions_by_label[label]))
        has_several_groups = sum(label.is_group for label in mentions_by_label) > 1
        artists = {}
        for label, mentions in mentions_by_label.items():
            is_primary = label == primary_label
            names = self._list_names(root, mentions, is_primary=is_primary)
            nicknames = self.nicknames_by_root.get(root, []) if is_primary else []
            needs_suffix = label != NO_LABEL and (has_several_groups or not is_primary)
            artists[label] = Artist(
                id=f"{names[0]}({self._find_text(label, mentions)})" if needs_suffix else names[0],
                name=names[0],
                aliases=tuple(names[1:MAX_ALIAS_COUNT]),
                nicknames=remove_duplicate_texts([*names, *nicknames])[len(names) :],
            )
        return artists

    def _list_names(self, root: str, mentions: list[Mention], *, is_primary: bool) -> list[str]:
        """Return the names that are fit to display, best first."""
        key_counts = Counter(mention.key for mention in mentions)
        credited_names = [self.index.spellings_by_key[key] for key, _ in key_counts.most_common()]
        pairs = self.pairs_by_root.get(root, [])
        usual_names = [pair.name for pair in pairs if pair.source is Source.DEFAULT_DATA]
        stated_names = [
            name for pair in pairs if pair.source in STATED_SOURCES for name in pair[1:]
        ]
        inferred_names = [
            name for pair in pairs for name in pair[1:] if self._find_root(name) == root
        ]
        inferred_names += [
            qualifier
            for mention in dict.fromkeys(mentions)
            for qualifier in mention.qualifiers
            if are_transliterations(mention.name, qualifier)
        ]
        names = list(remove_duplicate_texts([*usual_names[:1], credited_names[0], *stated_names]))
        if not is_primary:
            # A namesake shares only the other spellings of the name, not Lena Park of 박정현.
            names = credited_names[:1]
            inferred_names = [
                name
                for name in (*inferred_names, *stated_names)
                if are_transliterations(name, names[0])
            ]
        for name in (*credited_names, *inferred_names):
            key = normalize_name(name)
            if not any(are_spelling_variants(key, normalize_name(other)) for other in names):
                names.append(name)
        return names

    def _find_text(self, label: Label, mentions: Iterable[Mention]) -> str:
        texts = (text for mention in mentions for text in (*mention.qualifiers, *mention.tags))
        return next(text for text in texts if self._find_root(text) == label.key)

    def _find_root(self, name: str) -> str:
        return self.groups.find_root(normalize_name(name))
