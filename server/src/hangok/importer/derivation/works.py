"""Groups the listings of one song by one lead artist."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.corrections import correct_groups
from hangok.importer.derivation.credits import Role
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.work_matching import match_across_brands
from hangok.importer.records import ImportedCatalog


@dataclass(frozen=True, slots=True, eq=False)
class Work:
    # The first is the listing with the lowest number on the earliest brand.
    listings: Sequence[Listing]
    # One per listing; None for an original.
    version_labels: tuple[str | None, ...]
    leads: tuple[Artist, ...]


def group_works(
    listings: Sequence[Listing], artists: ArtistsByListing, catalog: ImportedCatalog
) -> list[Work]:
    """Group equal titles by equal leads, then join the groups that brands only word differently."""
    listings_by_key: defaultdict[object, list[Listing]] = defaultdict(list)
    for listing in listings:
        leads = frozenset(_list_leads(listing, artists))
        # Nothing says that two songs without a credit are the same.
        listings_by_key[(listing.title.key, leads) if leads else listing].append(listing)
    groups = list(listings_by_key.values())

    joined_indexes: DisjointSets[int] = DisjointSets()
    for first_index, second_index in match_across_brands(groups, artists):
        joined_indexes.join(first_index, second_index)
    listings_by_root: defaultdict[int, list[Listing]] = defaultdict(list)
    for index, group in enumerate(groups):
        listings_by_root[joined_indexes.find_root(index)] += group
    corrected_groups = correct_groups(list(listings_by_root.values()), catalog)
    return [_build_work(group, artists) for group in corrected_groups]


def _list_leads(listing: Listing, artists: ArtistsByListing) -> list[Artist]:
    pairs = zip(listing.mentions, artists[listing], strict=True)
    return [artist for mention, artist in pairs if mention.role is Role.LEAD]


def _build_work(listings: list[Listing], artists: ArtistsByListing) -> Work:
    leads = (lead for listing in listings for lead in _list_leads(listing, artists))
    return Work(listings, _list_version_labels(listings), tuple(dict.fromkeys(leads)))


def _list_version_labels(listings: Sequence[Listing]) -> tuple[str | None, ...]:
    """A marker that a later list omitted still holds while that brand also lists the original."""
    original_brands = {
        listing.song.brand
        for listing in listings
        if not (listing.title.version_label or listing.song.omitted_version_label)
    }
    return tuple(
        listing.title.version_label
        or (listing.song.omitted_version_label if listing.song.brand in original_brands else None)
        for listing in listings
    )
