"""Splits a title into the parts that identify a recording."""

import re
from typing import NamedTuple

from hangok.importer.text import normalize_text, split_parentheses

# Marks another arrangement, language or part of the song.
VERSION_PATTERN = re.compile(
    r"\b(?:ver|version|mr|live|remix|mix|edit|remake|acoustic|unplugged|inst|instrumental)\b"
    r"|ver\.|라이브|리믹스|리메이크|버전|^(?:part|pt)?[. ]*(?:\d+|i{2,3})$",
    re.IGNORECASE | re.ASCII,
)
# Names a guest, or the drama, film or animation in which the song appears.
ANNOTATION_PATTERN = re.compile(
    r"^(?:feat|prod|with|duet|vocal|narr|rap|song by)|(?:ost|op|ed)\b|[\"']",
    re.IGNORECASE | re.ASCII,
)
VERSION_SUFFIX_PATTERN = re.compile("ver(?:sion)?$")


class ParsedTitle(NamedTuple):
    """Normalized parts of a title such as `롤린 (Rollin') (Live Ver.)`."""

    base: str
    versions: tuple[str, ...]
    subtitles: tuple[str, ...]


def parse_title(title: str) -> ParsedTitle:
    segments = split_parentheses(title)
    versions = []
    subtitles = []
    for segment in segments[1::2]:
        if VERSION_PATTERN.search(segment):
            versions.append(VERSION_SUFFIX_PATTERN.sub("", normalize_text(segment)))
        elif not ANNOTATION_PATTERN.search(segment):
            subtitles.append(normalize_text(segment))
    base = normalize_text("".join(segments[::2])) or normalize_text(title)
    return ParsedTitle(base, tuple(sorted(versions)), tuple(subtitles))
