"""Identifies the artist behind each name in the credits."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.artist_names import Artist, ArtistBuilder
from hangok.importer.derivation.credits import normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.name_groups import group_names, remove_alias_pairs
from hangok.importer.derivation.name_index import NameIndex
from hangok.importer.derivation.name_pairs import collect_name_pairs
from hangok.importer.derivation.namesakes import Appearance, separate_namesakes
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.records import ImportedCatalog

# The artist behind each of a listing's mentions, in the same order.
ArtistsByListing = Mapping[Listing, tuple[Artist, ...]]


def identify_artists(
    catalog: ImportedCatalog, default_data: DefaultData, listings: Sequence[Listing]
) -> ArtistsByListing:
    """Join the names of one artist into a group, then split each group into its namesakes."""
    index = NameIndex(listings)
    pairs = collect_name_pairs(catalog, default_data, listings, index)
    removed_aliases = catalog.list_corrections("remove_alias")
    pairs = remove_alias_pairs(pairs, removed_aliases, index)
    groups = group_names(pairs, index)
    builder = ArtistBuilder(pairs, default_data.artist_nicknames, removed_aliases, groups)

    appearances_by_root: defaultdict[str, list[Appearance]] = defaultdict(list)
    outer_keys = _index_transliterated_credits(listings, groups)
    for listing in listings:
        for mention in listing.mentions:
            key = outer_keys.get((listing.title.key, mention.key), mention.key)
            appearances_by_root[groups.find_root(key)].append((listing, mention))
    artists_by_appearance: dict[Appearance, Artist] = {}
    for root, appearances in appearances_by_root.items():
        for namesake in separate_namesakes(appearances, groups, index):
            artist = builder.build_artist(root, namesake)
            artists_by_appearance.update(dict.fromkeys(namesake.appearances, artist))
    return {
        listing: tuple(artists_by_appearance[listing, mention] for mention in listing.mentions)
        for listing in listings
    }


def _index_transliterated_credits(
    listings: Sequence[Listing], groups: DisjointSets[str]
) -> dict[tuple[str, str], str]:
    """Map a title and the name in parentheses to the outer name, where `groups` separates them.

    For `Rockstar / 리사(LISA)`, another brand's `Rockstar / LISA` then means 리사 and not LiSA.
    """
    return {
        (listing.title.key, key): mention.key
        for listing in listings
        for mention in listing.mentions
        for qualifier in mention.qualifiers
        if groups.find_root(key := normalize_name(qualifier)) != groups.find_root(mention.key)
        and are_transliterations(mention.name, qualifier)
    }
