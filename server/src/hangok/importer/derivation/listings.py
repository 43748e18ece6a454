"""Parses every song of the catalog once."""

import re
from collections.abc import Container, Iterable
from dataclasses import dataclass
from itertools import chain

from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.credits import (
    SYMBOL_SEPARATOR_PATTERN,
    WORD_SEPARATOR_PATTERN,
    Mention,
    Role,
    build_mention,
    normalize_name,
    parse_credit,
)
from hangok.importer.derivation.titles import ParsedTitle, parse_title
from hangok.importer.records import ImportedCatalog, ImportedSong
from hangok.importer.text import contains_hangul

# SUGA of BTS, 유회승 of 엔플라잉, メイリア from GARNiDELiA; but also Kings Of Leon.
MEMBER_OF_GROUP_PATTERN = re.compile(r"(.+?) (?:of|from) (.+)", re.IGNORECASE)


@dataclass(frozen=True, slots=True, eq=False)
class Listing:
    song: ImportedSong
    title: ParsedTitle
    # From the artist field, followed by the guests in the title.
    mentions: tuple[Mention, ...]


@dataclass(frozen=True)
class KnownNames:
    """Normalized names, by which a credit's ambiguous separators are decided."""

    # Those in alias files, which are never split.
    stated_keys: Container[str]
    # Those that lead a song.
    lead_keys: Container[str]

    def __contains__(self, name: str) -> bool:
        key = normalize_name(name)
        return key in self.stated_keys or key in self.lead_keys


def parse_listings(catalog: ImportedCatalog, default_data: DefaultData) -> list[Listing]:
    """Return the listings by brand and number, the order in which later steps break ties."""
    songs = sorted(
        catalog.songs.values(), key=lambda song: (catalog.brands.index(song.brand), song.number)
    )
    stated_keys = _collect_stated_keys(catalog, default_data)
    parsed_credits = {
        credit: _parse_known_credit(credit, stated_keys)
        for credit in {song.artist for song in songs}
    }
    mentions = chain.from_iterable(parsed_credits.values())
    lead_keys = {mention.key for mention in mentions if mention.role is Role.LEAD}
    known_names = KnownNames(stated_keys, lead_keys)
    mentions_by_credit = {
        credit: _split_mentions(mentions, known_names)
        for credit, mentions in parsed_credits.items()
    }
    titles = {text: parse_title(text) for text in {song.title for song in songs}}
    listings = []
    for song in songs:
        title = titles[song.title]
        guests = _split_mentions(title.guests, known_names) if title.guests else ()
        listings.append(Listing(song, title, mentions_by_credit[song.artist] + guests))
    return listings


def _collect_stated_keys(catalog: ImportedCatalog, default_data: DefaultData) -> set[str]:
    names: list[str] = []
    for pair in catalog.artist_aliases:
        # `A,B` with the alias `C,D` is a duet, but with the alias `C` it is one artist.
        if any(len(parse_credit(text)) == 1 for text in pair):
            names += pair
    for name, aliases in default_data.artist_aliases:
        names += [name, *aliases]
    return set(map(normalize_name, names))


def _parse_known_credit(credit: str, stated_keys: Container[str]) -> tuple[Mention, ...]:
    """Keep `Earth,Wind & Fire` whole if an alias file has that name."""
    if "," in credit and normalize_name(credit) in stated_keys:
        return (build_mention(credit, Role.LEAD),)
    return parse_credit(credit)


def _split_mentions(mentions: Iterable[Mention], known_names: KnownNames) -> tuple[Mention, ...]:
    """Split at symbols first, which keeps `연준 of TOMORROW X TOGETHER & milet` in two parts."""
    return tuple(
        single_mention
        for mention in mentions
        for part in _split_mention(mention, SYMBOL_SEPARATOR_PATTERN, known_names)
        for single_mention in _split_mention(
            _extract_group(part, known_names), WORD_SEPARATOR_PATTERN, known_names
        )
    )


def _split_mention(
    mention: Mention, separator_pattern: re.Pattern[str], known_names: KnownNames
) -> list[Mention]:
    names = [name for name in separator_pattern.split(mention.name) if name]
    if len(names) < 2 or not _are_separate_artists(mention, names, known_names):
        return [mention]
    last_mention = mention._replace(name=names[-1], key=normalize_name(names[-1]))
    return [*(build_mention(name, mention.role) for name in names[:-1]), last_mention]


def _are_separate_artists(mention: Mention, names: list[str], known_names: KnownNames) -> bool:
    """Split 강타&바네스, because 강타 has other songs, but not King & Prince for Prince alone."""
    if mention.key in known_names.stated_keys or all(len(name) == 1 for name in names):
        return False
    if mention.role is not Role.LEAD:
        return mention.key not in known_names.lead_keys
    known_parts = [name for name in names if name in known_names and len(name) > 1]
    is_distinctive = any(" " in name or not name.isascii() for name in known_parts)
    is_mixed_script = len(set(map(contains_hangul, names))) > 1 and bool(known_parts)
    return is_distinctive or is_mixed_script or len(known_parts) == len(names)


def _extract_group(mention: Mention, known_names: KnownNames) -> Mention:
    """Convert `SUGA of BTS` to the name SUGA with the tag BTS."""
    match = MEMBER_OF_GROUP_PATTERN.fullmatch(mention.name)
    if match is None or mention.key in known_names.stated_keys:
        return mention
    name, group = match.groups()
    is_certain = not name.isascii() or normalize_name(group) in known_names.stated_keys
    if not is_certain and mention.key in known_names.lead_keys:
        return mention
    return Mention(name, normalize_name(name), mention.role, tags=(group,))
