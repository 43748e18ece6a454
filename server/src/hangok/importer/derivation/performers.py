"""Builds the performers and the artist aliases that a song is sent with."""

from typing import NamedTuple

from hangok.catalog.models import PerformerRecord
from hangok.catalog.schemas import MAX_ALIAS_COUNT
from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.credits import (
    Mention,
    Role,
    is_incomplete_credit,
    normalize_name,
    split_compound_name,
)
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.works import Work


class PerformerFields(NamedTuple):
    performers: tuple[PerformerRecord, ...]
    artist_aliases: tuple[str, ...]


class PerformerBuilder:
    def __init__(self, artists: ArtistsByListing) -> None:
        self._artists = artists
        # Songs with equal credits share one result.
        self._fields_by_credit: dict[object, PerformerFields] = {}

    def build_fields(self, listing: Listing, work: Work) -> PerformerFields:
        source = _find_complete_credit(listing, work)
        credit = (source.mentions, self._artists[source])
        if credit not in self._fields_by_credit:
            self._fields_by_credit[credit] = _build_fields(*credit)
        fields = self._fields_by_credit[credit]
        if credit_aliases := _list_credit_aliases(listing):
            aliases = (*fields.artist_aliases, *credit_aliases)[:MAX_ALIAS_COUNT]
            return fields._replace(artist_aliases=aliases)
        return fields


def _list_credit_aliases(listing: Listing) -> list[str]:
    """Return the imported aliases that give one name to several leads, and so belong to none."""
    return [
        alias
        for alias in listing.song.imported_artist_aliases
        if len(split_compound_name(alias)) == 1
        and sum(mention.role is Role.LEAD for mention in listing.mentions) > 1
    ]


def _find_complete_credit(listing: Listing, work: Work) -> Listing:
    """If the list cut off the names of `listing`, return the listing that has most of them."""
    if not (is_incomplete_credit(listing.song.artist) or listing.song.title.endswith("..")):
        return listing
    label = listing.title.version_label
    same_versions = (other for other in work.listings if other.title.version_label == label)
    return max([listing, *same_versions], key=lambda other: len(other.mentions))


def _build_fields(mentions: tuple[Mention, ...], artists: tuple[Artist, ...]) -> PerformerFields:
    pairs = sorted(zip(mentions, artists, strict=True), key=lambda pair: pair[0].role is Role.GUEST)
    performers: dict[Artist, PerformerRecord] = {}
    artist_aliases: list[str] = []
    for mention, artist in pairs:
        if artist not in performers:
            performers[artist] = PerformerRecord(
                id=artist.id,
                name=artist.name,
                aliases=artist.aliases + artist.nicknames,
                is_guest=mention.role is Role.GUEST,
            )
            names = (artist.name, *artist.aliases)
            artist_aliases += [name for name in names if normalize_name(name) != mention.key]
    unique_aliases = tuple(dict.fromkeys(artist_aliases))
    return PerformerFields(tuple(performers.values()), unique_aliases[:MAX_ALIAS_COUNT])
