"""Links each listing to the best listing of the same work and version on each other brand."""

from collections import defaultdict
from collections.abc import Container, Iterable, Mapping, Sequence

from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.versions import normalize_version
from hangok.importer.derivation.works import Work
from hangok.importer.records import DerivedSong, ImportedCatalog
from hangok.importer.text import contains_hangul, normalize_text

# Maps a song ID to the IDs of the same song on other brands.
Links = Mapping[str, tuple[str, ...]]
# Each listing is compared with at most this many, so that the time stays linear.
MAX_CANDIDATE_COUNT = 20


def link_songs(
    works: Iterable[Work],
    artists: ArtistsByListing,
    catalog: ImportedCatalog,
    previous_songs: Mapping[str, DerivedSong],
) -> Links:
    charted_ids = {song_id for song_id, _ in catalog.chart_history}
    links = {}
    for work in works:
        for listing, candidate_lists in _list_candidates(work):
            previous = previous_songs.get(listing.song.id)
            linked_ids = previous.equivalent_song_ids if previous else ()
            links[listing.song.id] = tuple(
                _choose_best(listing, candidates, artists, charted_ids, linked_ids).song.id
                for candidates in candidate_lists
            )
    # A song may be the value of several rows, but the subject of only one per brand.
    pairs = catalog.list_corrections("link")
    for song_id, other_id in [*(pair[::-1] for pair in pairs), *pairs]:
        brand = catalog.songs[other_id].brand
        other_ids = [key for key in links[song_id] if catalog.songs[key].brand != brand]
        links[song_id] = tuple(sorted([*other_ids, other_id]))
    return links


def _list_candidates(work: Work) -> Iterable[tuple[Listing, list[list[Listing]]]]:
    """Pair each listing with the listings of its version, as one list per other brand."""
    groups: defaultdict[str, dict[str, list[Listing]]] = defaultdict(dict)
    for listing, label in zip(work.listings, work.version_labels, strict=True):
        listings_by_brand = groups[normalize_version(label) if label else ""]
        listings_by_brand.setdefault(listing.song.brand, []).append(listing)
    for listings_by_brand in groups.values():
        for brand, listings in listings_by_brand.items():
            others = [
                listings_by_brand[name] for name in sorted(listings_by_brand) if name != brand
            ]
            yield from ((listing, others) for listing in listings)


def _choose_best(
    listing: Listing,
    candidates: Sequence[Listing],
    artists: ArtistsByListing,
    charted_ids: Container[str],
    linked_ids: Container[str],
) -> Listing:
    """Prefer the same recording. Among duplicates: charted, already linked, the lowest number."""
    if len(candidates) == 1:
        return candidates[0]
    return min(
        candidates[:MAX_CANDIDATE_COUNT],
        key=lambda other: (
            _count_differences(listing, other, artists),
            other.song.id not in charted_ids,
            other.song.id not in linked_ids,
            other.song.number,
        ),
    )


def _count_differences(first: Listing, second: Listing, artists: ArtistsByListing) -> int:
    """Count the signs that two listings of one version are different recordings."""
    first_subtitles, second_subtitles = (
        set(map(normalize_text, listing.title.subtitles)) for listing in (first, second)
    )
    has_other_subtitle = bool(first_subtitles - second_subtitles and second_subtitles)
    # The lists credit the Japanese recording of Gee to 少女時代, and the Korean one to 소녀시대.
    has_other_script = contains_hangul(first.song.artist) != contains_hangul(second.song.artist)
    return len(set(artists[first]) ^ set(artists[second])) + has_other_subtitle + has_other_script
