"""Groups songs by the parts of their titles that identify a recording."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from hangok.importer.snapshot import CatalogSnapshot, SongRecord
from hangok.importer.text import normalize_text, split_parentheses

# Marks another arrangement, language or part of the song.
VERSION_PATTERN = re.compile(
    r"\b(?:ver|version|mr|live|remix|mix|edit|remake|acoustic|unplugged|inst|instrumental)\b"
    r"|ver\.|^disco$|medley|라이브|리믹스|리메이크|메들리|버전|^(?:part|pt)?[. ]*(?:\d+|i{2,3})$",
    re.IGNORECASE | re.ASCII,
)
# Names a guest, or the drama, film or animation in which the song appears.
ANNOTATION_PATTERN = re.compile(
    r"^(?:feat|prod|with|duet|vocal|narr|rap|song by)|(?:ost|op|ed)\b|[\"']",
    re.IGNORECASE | re.ASCII,
)
VERSION_SUFFIX_PATTERN = re.compile("ver(?:sion)?$")


TitleGroup = Sequence[SongRecord]


class ParsedTitle(NamedTuple):
    """Normalized parts of a title such as `롤린 (Rollin') (Live Ver.)`."""

    base: str
    versions: tuple[str, ...]
    subtitles: tuple[str, ...]


def group_by_title(catalog: CatalogSnapshot) -> list[TitleGroup]:
    """Group songs of equal base title and version, keeping the groups that span several brands."""
    if len(catalog.brands) < 2:
        return []
    groups: defaultdict[tuple[str, ...], list[SongRecord]] = defaultdict(list)
    for song in catalog.songs.values():
        title = parse_title(song.title)
        groups[title.base, *title.versions].append(song)
    return [songs for songs in groups.values() if len({song.brand for song in songs}) > 1]


def parse_title(title: str) -> ParsedTitle:
    segments = split_parentheses(title)
    if len(segments) == 1:
        return ParsedTitle(normalize_text(title), (), ())
    versions = []
    subtitles = []
    for segment in segments[1::2]:
        if VERSION_PATTERN.search(segment):
            versions.append(VERSION_SUFFIX_PATTERN.sub("", normalize_text(segment)))
        elif not ANNOTATION_PATTERN.search(segment):
            subtitles.append(normalize_text(segment))
    base = normalize_text("".join(segments[::2])) or normalize_text(title)
    return ParsedTitle(base, tuple(sorted(versions)), tuple(subtitles))
