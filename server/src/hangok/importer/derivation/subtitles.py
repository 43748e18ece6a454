"""Tells a second title from the artist's name, which the lists also put in parentheses."""

from collections.abc import Iterable

from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.credits import normalize_name
from hangok.importer.derivation.listings import Listing
from hangok.importer.text import are_spelling_variants, split_parentheses


def remove_credits(
    subtitles: tuple[str, ...], listing: Listing, artists: Iterable[Artist]
) -> tuple[str, ...]:
    """Drop each subtitle that only repeats the credit, as in `Words(Bee Gees)`."""
    if not subtitles:
        return subtitles
    credit = listing.song.artist
    names = [name for artist in artists for name in (artist.name, *artist.aliases)]
    keys = {normalize_name(text) for text in (credit, *split_parentheses(credit), *names)}
    # A song that is named after its artist keeps its translation: 소녀시대(Girls' Generation).
    if listing.title.key in keys:
        return subtitles
    return tuple(
        subtitle
        for subtitle in subtitles
        if not any(are_spelling_variants(normalize_name(subtitle), key) for key in keys)
    )
