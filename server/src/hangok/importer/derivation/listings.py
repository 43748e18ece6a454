"""Parses every song of the catalog once."""

import re
from collections.abc import Container, Iterable, Iterator
from dataclasses import dataclass

from hangok.importer.derivation.credits import (
    Mention,
    Role,
    build_mention,
    normalize_name,
    parse_credit,
    split_compound_name,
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


def parse_listings(catalog: ImportedCatalog, stated_names: Iterable[str]) -> list[Listing]:
    """Return the listings by brand and number, the order in which later steps break ties."""
    songs = sorted(
        catalog.songs.values(), key=lambda song: (catalog.brands.index(song.brand), song.number)
    )
    mentions_by_credit = {
        credit: parse_credit(credit) for credit in {song.artist for song in songs}
    }
    known_names = KnownNames(
        stated_keys=set(map(normalize_name, stated_names)),
        lead_keys={
            mention.key
            for mentions in mentions_by_credit.values()
            for mention in mentions
            if mention.role is Role.LEAD
        },
    )
    for credit, mentions in mentions_by_credit.items():
        mentions_by_credit[credit] = _split_mentions(mentions, known_names)
    titles = {title: parse_title(title) for title in {song.title for song in songs}}
    return [
        Listing(
            song,
            titles[song.title],
            mentions_by_credit[song.artist]
            + _split_mentions(titles[song.title].guests, known_names),
        )
        for song in songs
    ]


def _split_mentions(mentions: Iterable[Mention], known_names: KnownNames) -> tuple[Mention, ...]:
    return tuple(
        _extract_group(part, known_names)
        for mention in mentions
        for part in _split_mention(mention, known_names)
    )


def _split_mention(mention: Mention, known_names: KnownNames) -> Iterator[Mention]:
    names = split_compound_name(mention.name)
    if len(names) < 2 or not _are_separate_artists(mention, names, known_names):
        yield mention
        return
    yield from (build_mention(name, mention.role) for name in names[:-1])
    yield mention._replace(name=names[-1], key=normalize_name(names[-1]))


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
    if match is None or (mention.name in known_names and not contains_hangul(match[1])):
        return mention
    name, group = match.groups()
    return Mention(name, normalize_name(name), mention.role, tags=(group,))
