"""Tells a song that a list respelled from a number that was reassigned to another song."""

from collections.abc import Iterable
from itertools import product

from hangok.importer.derivation.credits import Role, parse_credit, parse_leads, split_compound_name
from hangok.importer.derivation.titles import parse_title
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.records import DerivedSong, ImportedSong
from hangok.importer.text import (
    are_spelling_variants,
    contains_name,
    have_equal_numerals,
    normalize_text,
)

# A title of this many letters may be completed or shortened. 편지 and 밤편지 are two songs.
MIN_CONTAINED_TITLE_LENGTH = 4


def is_same_song(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    """Return whether `song` has the title and the artist of `stored_song`, in any spelling.

    `derived` belongs to `stored_song`, and supplies the known other names of both.
    """
    has_same_title = _has_same_title(stored_song, derived, song)
    return has_same_title and _has_same_artist(stored_song, derived, song)


def retain_omitted_fields(
    stored_song: ImportedSong, song: ImportedSong, *, has_alias_column: bool
) -> ImportedSong:
    """Return `song`, a respelling of `stored_song`, with what only the previous spelling told."""
    if normalize_text(song.title) != normalize_text(stored_song.title):
        label = parse_title(stored_song.title).version_label or stored_song.omitted_version_label
        is_omitted = parse_title(song.title).version_label is None
        song = song._replace(omitted_version_label=label if is_omitted else None)
    if song.artist != stored_song.artist and not has_alias_column:
        song = song._replace(imported_artist_aliases=_select_aliases(stored_song, song.artist))
    return song


def _has_same_title(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    if normalize_text(stored_song.title) == normalize_text(song.title):
        return True
    stored_title, title = parse_title(stored_song.title), parse_title(song.title)
    stored_titles = [stored_title.main_title, *stored_title.subtitles, *derived.title_aliases]
    pairs = [
        *product(stored_titles, [title.main_title]),
        *product([stored_title.main_title], title.subtitles),
    ]
    return stored_title.key == title.key or any(_is_same_title(*pair) for pair in pairs)


def _has_same_artist(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    if stored_song.artist == song.artist or not stored_song.artist or not song.artist:
        return True
    stored_names, names = _list_singers(stored_song.artist), _list_singers(song.artist)
    singers = (performer for performer in derived.performers if not performer.is_guest)
    known_names = [name for singer in singers for name in (singer.name, *singer.aliases)]
    # A list keeps a former name in parentheses, as in 산유라(봉순). Two equal qualifiers prove
    # nothing: 백현(EXO) is not 첸(EXO).
    return (
        _share_name([*stored_names, *known_names], names)
        or _share_name(stored_names, _list_qualifiers(song.artist))
        or _share_name(_list_qualifiers(stored_song.artist), names)
    )


def _select_aliases(stored_song: ImportedSong, credit: str) -> tuple[str, ...]:
    """Return the aliases of `stored_song` if they still fit `credit`.

    An alias names the leads in order, so `싸이,아이유` would be wrong for `IU,싸이`.
    """
    stored_leads, leads = (
        [mention.name for mention in parse_leads(text)] for text in (stored_song.artist, credit)
    )
    has_same_order = len(leads) == 1 or any(map(_is_same_name, stored_leads, leads))
    return (
        stored_song.imported_artist_aliases
        if len(stored_leads) == len(leads) and has_same_order
        else ()
    )


def _list_singers(credit: str) -> list[str]:
    names = [mention.name for mention in parse_credit(credit) if mention.role is not Role.GUEST]
    return [*names, *(part for name in names for part in split_compound_name(name))]


def _list_qualifiers(credit: str) -> list[str]:
    singers = (mention for mention in parse_credit(credit) if mention.role is not Role.GUEST)
    return [qualifier for mention in singers for qualifier in mention.qualifiers]


def _share_name(first_names: Iterable[str], second_names: Iterable[str]) -> bool:
    return any(_is_same_name(*pair) for pair in product(first_names, second_names))


def _is_same_name(first_name: str, second_name: str) -> bool:
    short_key, long_key = sorted(map(normalize_text, (first_name, second_name)), key=len)
    return (
        contains_name(long_key, short_key)
        or are_spelling_variants(short_key, long_key)
        or are_transliterations(first_name, second_name)
    )


def _is_same_title(first_title: str, second_title: str) -> bool:
    short_key, long_key = sorted(map(normalize_text, (first_title, second_title)), key=len)
    is_contained = len(short_key) >= MIN_CONTAINED_TITLE_LENGTH and short_key in long_key
    return (
        (is_contained and have_equal_numerals(short_key, long_key))
        or are_spelling_variants(short_key, long_key)
        or are_transliterations(first_title, second_title)
    )
