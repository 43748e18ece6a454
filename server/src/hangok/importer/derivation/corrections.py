"""Applies the operator's `link` and `unlink` corrections to the groups of listings."""

from collections.abc import Iterable, Sequence

from hangok.importer.derivation.listings import Listing
from hangok.importer.records import ImportedCatalog


def correct_groups(
    groups: Sequence[list[Listing]], catalog: ImportedCatalog
) -> list[list[Listing]]:
    """Join the groups of each linked pair, then split the group of each unlinked pair."""
    linked_pairs, unlinked_pairs = (
        catalog.list_corrections("link"),
        catalog.list_corrections("unlink"),
    )
    corrected_ids = {song_id for pair in linked_pairs + unlinked_pairs for song_id in pair}
    result = list(groups)
    listings = {
        listing.song.id: listing
        for group in groups
        for listing in group
        if listing.song.id in corrected_ids
    }
    indexes = {
        listing: index
        for index, group in enumerate(groups)
        for listing in group
        if listing.song.id in corrected_ids
    }

    def move_listings(moved: list[Listing], source_index: int, target_index: int) -> None:
        result[source_index] = [listing for listing in result[source_index] if listing not in moved]
        result[target_index] = result[target_index] + moved
        indexes.update(dict.fromkeys(moved, target_index))

    for first_id, second_id in linked_pairs:
        target_index, source_index = sorted(indexes[listings[key]] for key in (first_id, second_id))
        if source_index != target_index:
            move_listings(result[source_index], source_index, target_index)
    for first_id, second_id in unlinked_pairs:
        first, second = listings[first_id], listings[second_id]
        if (index := indexes[first]) == indexes[second]:
            result.append([])
            moved = _list_separated(result[index], first, second, linked_pairs)
            move_listings(moved, index, len(result) - 1)
    return list(filter(None, result))


def _list_separated(
    group: Iterable[Listing],
    first: Listing,
    second: Listing,
    linked_pairs: Iterable[tuple[str, str]],
) -> list[Listing]:
    """Return `second`, its brand's listings of the same title and credit, and its linked songs."""

    def list_linked_ids(listing: Listing) -> set[str]:
        return {song_id for pair in linked_pairs if listing.song.id in pair for song_id in pair}

    def build_key(listing: Listing) -> tuple[str, str, str]:
        return listing.song.brand, listing.title.key, listing.song.artist

    retained_ids = {first.song.id, *list_linked_ids(first)} - {second.song.id}
    separated_ids = list_linked_ids(second)
    return [
        listing
        for listing in group
        if (build_key(listing) == build_key(second) or listing.song.id in separated_ids)
        and listing.song.id not in retained_ids
    ]
