"""Tells a song that a list respelled from a number that was reassigned to another song."""

from collections.abc import Iterable
from itertools import product

from hangok.importer.derivation.credits import Role, parse_credit, split_compound_name
from hangok.importer.derivation.titles import parse_title
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.records import DerivedSong, ImportedSong
from hangok.importer.text import are_spelling_variants, have_equal_numerals, normalize_text

# One spelling may contain another of at least this length: 준호 and 이준호, but not 비 and 비비.
MIN_CONTAINED_LENGTH = 2


def is_same_song(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    """Return whether `song` has the title and the artist of `stored_song`, in any spelling.

    `derived` belongs to `stored_song`, and supplies the known other names of both.
    """
    return _has_same_title(stored_song, derived, song) and _has_same_artist(
        stored_song, derived, song
    )


def keep_omitted_facts(
    stored_song: ImportedSong, song: ImportedSong, *, has_alias_column: bool
) -> ImportedSong:
    """Return `song`, a respelling of `stored_song`, with what only the previous spelling told."""
    if song.title != stored_song.title:
        stored_label = parse_title(stored_song.title).version_label
        label = stored_label or stored_song.omitted_version_label
        is_omitted = parse_title(song.title).version_label is None
        song = song._replace(omitted_version_label=label if is_omitted else None)
    if song.artist != stored_song.artist and not has_alias_column:
        song = song._replace(imported_artist_aliases=_select_aliases(stored_song, song.artist))
    return song


def _select_aliases(stored_song: ImportedSong, credit: str) -> tuple[str, ...]:
    """Return the aliases of `stored_song` unless `credit` has other leads.

    An alias names the leads in order, so `싸이,아이유` would be wrong for `IU,싸이`.
    """
    stored_leads, leads = (
        [mention.name for mention in parse_credit(text) if mention.role is Role.LEAD]
        for text in (stored_song.artist, credit)
    )
    is_single_lead = len(stored_leads) == len(leads) == 1
    are_leads_equal = len(stored_leads) == len(leads) and all(
        map(_is_respelling, stored_leads, leads)
    )
    return stored_song.imported_artist_aliases if is_single_lead or are_leads_equal else ()


def _has_same_title(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    if stored_song.title == song.title:
        return True
    stored_title, title = parse_title(stored_song.title), parse_title(song.title)
    stored_names = [stored_title.main_title, *stored_title.subtitles, *derived.title_aliases]
    return _share_spelling(stored_names, [title.main_title]) or _share_spelling(
        [stored_title.main_title], [*title.subtitles, *song.imported_title_aliases]
    )


def _has_same_artist(stored_song: ImportedSong, derived: DerivedSong, song: ImportedSong) -> bool:
    if stored_song.artist == song.artist or not stored_song.artist or not song.artist:
        return True
    stored_names = _list_lead_names(stored_song.artist)
    for performer in derived.performers:
        if not performer.is_guest:
            stored_names += [performer.name, *performer.aliases]
    return _share_spelling(stored_names, _list_lead_names(song.artist)) or _share_spelling(
        _list_lead_names(stored_song.artist), _list_qualifiers(song.artist)
    )


def _list_lead_names(credit: str) -> list[str]:
    leads = [mention.name for mention in parse_credit(credit) if mention.role is not Role.GUEST]
    return [*leads, *(part for name in leads for part in split_compound_name(name))]


def _list_qualifiers(credit: str) -> list[str]:
    """Return the names in parentheses, where a list keeps a former name: 산유라(봉순)."""
    return [qualifier for mention in parse_credit(credit) for qualifier in mention.qualifiers]


def _share_spelling(first_texts: Iterable[str], second_texts: Iterable[str]) -> bool:
    return any(_is_respelling(*pair) for pair in product(first_texts, second_texts))


def _is_respelling(first_text: str, second_text: str) -> bool:
    short_key, long_key = sorted(map(normalize_text, (first_text, second_text)), key=len)
    is_contained = len(short_key) >= MIN_CONTAINED_LENGTH and short_key in long_key
    return (
        (is_contained and have_equal_numerals(short_key, long_key))
        or are_spelling_variants(short_key, long_key)
        or are_transliterations(first_text, second_text)
    )
