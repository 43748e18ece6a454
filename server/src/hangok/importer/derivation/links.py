"""Links each listing to the best listing of the same work and version on each other brand."""

from collections import defaultdict
from collections.abc import Container, Iterable, Mapping

from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.versions import normalize_version
from hangok.importer.derivation.works import Work
from hangok.importer.records import DerivedSong, ImportedCatalog
from hangok.importer.text import normalize_text

# Maps a song ID to the IDs of the same song on other brands.
Links = Mapping[str, tuple[str, ...]]
# Each listing is compared with at most this many, so that the time stays linear.
MAX_CANDIDATE_COUNT = 20


def find_version_label(listing: Listing, work: Work) -> str | None:
    """A marker that the list has dropped still holds if the brand also lists the original."""
    song = listing.song
    if song.omitted_version_label and any(
        other.song.brand == song.brand
        and not (other.title.version_label or other.song.omitted_version_label)
        for other in work.listings
    ):
        return song.omitted_version_label
    return listing.title.version_label


def link_songs(
    works: Iterable[Work],
    artists: ArtistsByListing,
    catalog: ImportedCatalog,
    previous_songs: Mapping[str, DerivedSong],
) -> Links:
    charted_ids = {song_id for song_id, _ in catalog.chart_history}
    links = {}
    for work in works:
        for listings_by_brand in _group_by_version_and_brand(work):
            for brand, listings in listings_by_brand.items():
                for listing in listings:
                    previous = previous_songs.get(listing.song.id)
                    linked_ids = previous.equivalent_song_ids if previous else ()
                    links[listing.song.id] = tuple(
                        _choose_best(listing, others, artists, charted_ids, linked_ids).song.id
                        for other_brand, others in sorted(listings_by_brand.items())
                        if other_brand != brand
                    )
    return links


def _group_by_version_and_brand(work: Work) -> Iterable[Mapping[str, list[Listing]]]:
    groups: defaultdict[str, defaultdict[str, list[Listing]]]
    groups = defaultdict(lambda: defaultdict(list))
    for listing in work.listings:
        version_key = normalize_version(find_version_label(listing, work) or "")
        groups[version_key][listing.song.brand].append(listing)
    return groups.values()


def _choose_best(
    listing: Listing,
    candidates: list[Listing],
    artists: ArtistsByListing,
    charted_ids: Container[str],
    linked_ids: Container[str],
) -> Listing:
    """Prefer equal guests and subtitles, then charted, already linked, and the lowest number."""
    if len(candidates) == 1:
        return candidates[0]
    subtitle_keys = set(map(normalize_text, listing.title.subtitles))
    return min(
        candidates[:MAX_CANDIDATE_COUNT],
        key=lambda other: (
            len(set(artists[listing]) ^ set(artists[other])),
            subtitle_keys != set(map(normalize_text, other.title.subtitles)),
            other.song.id not in charted_ids,
            other.song.id not in linked_ids,
            other.song.number,
        ),
    )
