"""Splits a title into the title proper and what the lists append to it."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest
from typing import NamedTuple

from hangok.importer.derivation.credits import ROLE_PATTERN, Mention, parse_guests
from hangok.importer.derivation.series import parse_series
from hangok.importer.derivation.versions import (
    TRAILING_VERSION_PATTERN,
    VERSION_PATTERN,
    parse_version_label,
)
from hangok.importer.text import normalize_text, split_parentheses

# A sequel is another song, so this stays in the title proper: 와줘(Part 2).
PART_PATTERN = re.compile(r"(?:part|pt)?[. ]*(?:\d|i{1,3})", re.IGNORECASE)
# Neither a second title nor a version: awards, school grades, and a member's solo.
NOTE_PATTERN = re.compile(
    r"bonus track|.*(?:가요제|동요제|동요대회).*|\d학년|\d집|.*solo|원곡.*", re.IGNORECASE
)
SUBTITLE_PREFIX_PATTERN = re.compile(r"^(?:부제|원제)\s*[-:.]\s*(?=\w)")
# An English subtitle that starts like a guest credit: (With You), (By Your Side), (Stand By Me).
ENGLISH_PHRASE_PATTERN = re.compile(
    r"(?:with|(?:\w+ )?by) (?:you|u|me|my|your|love|a|the|all|her|him|us|or|chance|side)\b"
    r"|(\w+) by \1$|(?:\w+ by|rap|duet|with)$",
    re.IGNORECASE,
)
UNENCLOSED_GUEST_PATTERN = re.compile(r"\s(?=feat\.|featuring ).*", re.IGNORECASE)
CUT_SERIES_PATTERN = re.compile(r'\.\."$')
WORD_PATTERN = re.compile(r"\w")
# KY cuts titles at about this many characters. A shorter title's dots are its own: 사랑은...
MIN_CUT_TITLE_LENGTH = 16


class ParsedTitle(NamedTuple):
    """The parts of a title such as `롤린 (Rollin') (Live Ver.) (드라마"청춘기록")`."""

    main_title: str
    # `main_title`, normalized.
    key: str
    # Whether `main_title` may be only the start of the title proper.
    is_cut: bool
    subtitles: tuple[str, ...]
    version_label: str | None
    # The series, followed by any other name that the title gives for it.
    series_names: tuple[str, ...]
    guests: tuple[Mention, ...]


@dataclass
class _Annotations:
    subtitles: list[str] = field(default_factory=list)
    version_markers: list[str] = field(default_factory=list)
    series_names: list[str] = field(default_factory=list)
    guests: list[Mention] = field(default_factory=list)

    def add(self, segment: str, *, is_cut: bool = False) -> bool:
        """Record a parenthesis. Return False if it is of no known kind, and so a subtitle."""
        is_credit = ROLE_PATTERN.match(segment) and not ENGLISH_PHRASE_PATTERN.match(segment)
        if VERSION_PATTERN.fullmatch(segment):
            self.version_markers.append(segment)
        elif is_credit:
            self.guests += parse_guests(segment)
        elif is_cut:
            return True
        elif (series_names := parse_series(segment)) is not None:
            self.series_names = self.series_names or list(series_names)
        else:
            return NOTE_PATTERN.fullmatch(segment) is not None
        return True


def parse_title(title: str) -> ParsedTitle:
    annotations = _Annotations()
    text = _remove_parentheses(title, annotations)
    if match := UNENCLOSED_GUEST_PATTERN.search(text):
        annotations.guests += parse_guests(match[0].strip())
        text = text[: match.start()]
    while match := TRAILING_VERSION_PATTERN.search(text):
        annotations.version_markers.append(match[match.lastindex or 0].strip())
        text = text[: match.start()].strip()
    main_title = text or title
    labels = filter(None, map(parse_version_label, annotations.version_markers))
    is_long = len(title) >= MIN_CUT_TITLE_LENGTH
    return ParsedTitle(
        main_title=main_title,
        key=normalize_text(main_title),
        is_cut=is_long and main_title == title and title.endswith(".."),
        subtitles=tuple(annotations.subtitles),
        version_label=", ".join(dict.fromkeys(labels)) or None,
        series_names=tuple(annotations.series_names),
        guests=tuple(annotations.guests),
    )


def _remove_parentheses(title: str, annotations: _Annotations) -> str:
    """Return `title` without its parentheses, which are recorded in `annotations`."""
    text, *segments = split_parentheses(title)
    for segment, following_text in zip_longest(map(str.strip, segments[::2]), segments[1::2]):
        # A list that cuts a title leaves the parenthesis open, or closes it after the dots.
        is_cut = CUT_SERIES_PATTERN.search(segment) or (
            following_text is None and segment.endswith("..")
        )
        has_following_text = WORD_PATTERN.search(following_text or "")
        if PART_PATTERN.fullmatch(segment):
            text += f"({segment})"
        elif segment and not annotations.add(segment, is_cut=bool(is_cut)):
            annotations.subtitles.append(SUBTITLE_PREFIX_PATTERN.sub("", segment))
        if has_following_text:
            text += following_text
    return " ".join(text.split())
