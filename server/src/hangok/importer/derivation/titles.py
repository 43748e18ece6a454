"""Splits a title into the title proper and what the lists append to it."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest
from typing import NamedTuple

from hangok.importer.derivation.credits import ROLE_PATTERN, Mention, parse_guests
from hangok.importer.derivation.series import USAGE_PATTERN, parse_series
from hangok.importer.derivation.versions import (
    TRAILING_VERSION_PATTERN,
    VERSION_PATTERN,
    parse_version_label,
)
from hangok.importer.text import normalize_text, split_parentheses

# A sequel is another song, so this stays in the title proper: 와줘(Part 2).
SEQUEL_PATTERN = re.compile(r"(?:part|pt)[. ]*(?:\d|i{1,3})|[2-9]|iii?", re.IGNORECASE)
# The end of a normalized sequel's title, which the lists spell as Part 2, Pt.2, Part II or 2.
SEQUEL_KEY_PATTERN = re.compile(r"(?:part|pt)(\d|i{1,3})$")
# Neither a second title nor a version: an award, a school grade, a member's solo, a promotion
# such as (낮에뜨는달 X 황치열), or the name under which a contestant sang.
NOTE_PATTERN = re.compile(
    r"^(?:bonus|special|hidden) track$|가요제|가요축제|동요제|동요대회|^\d(?:학년|집)$|solo$|^원곡"
    r"|[가-힣] ?X ?\w|\w ?X ?[가-힣]|\d호 ?가수$",
    re.IGNORECASE,
)
SUBTITLE_PREFIX_PATTERN = re.compile(r"^(?:부제|원제)\s*[-:.]\s*(?=\w)")
# An English subtitle that starts like a guest credit: (With You), (By Your Side), (Stand By Me).
ENGLISH_PHRASE_PATTERN = re.compile(
    r"(?:with|(?:\w+ )?by) (?:you|u|me|my|your|love|a|the|all|her|him|us|or|chance|side)\b"
    r"|(\w+) by \1$|(?:\w+ by|rap|duet|with|vocal unit)$",
    re.IGNORECASE,
)
UNENCLOSED_GUEST_PATTERN = re.compile(r"\s(?=feat\.|featuring ).*", re.IGNORECASE)
# KY cuts a series before the closing marks: (드라마"뷰티..) or (드라마"일진에..").
CUT_SERIES_PATTERN = re.compile(r'"[^"]*\.\.\W*$')
WORD_PATTERN = re.compile(r"\w")
# Dots after fewer letters are part of the title, not a cut: 사랑은...
MIN_CUT_TITLE_LENGTH = 7


class ParsedTitle(NamedTuple):
    """The parts of a title such as `롤린 (Rollin') (Live Ver.) (드라마"청춘기록")`."""

    main_title: str
    # Equal for the titles of one song that differ only in spacing, case and punctuation.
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
        if VERSION_PATTERN.search(segment) and not USAGE_PATTERN.search(segment):
            self.version_markers.append(segment)
        elif is_credit:
            self.guests += parse_guests(segment)
        elif is_cut:
            return True
        elif (series_names := parse_series(segment)) is not None:
            self.series_names = self.series_names or list(series_names)
        else:
            return NOTE_PATTERN.search(segment) is not None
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
    key = _build_key(main_title)
    return ParsedTitle(
        main_title=main_title,
        key=key,
        is_cut=main_title.endswith("..") and len(key) >= MIN_CUT_TITLE_LENGTH,
        subtitles=tuple(annotations.subtitles),
        version_label=", ".join(dict.fromkeys(labels)) or None,
        series_names=tuple(annotations.series_names),
        guests=tuple(annotations.guests),
    )


def _remove_parentheses(title: str, annotations: _Annotations) -> str:
    """Return `title` without the parentheses that are recorded in `annotations`."""
    text, *segments = split_parentheses(title)
    for segment, following_text in zip_longest(map(str.strip, segments[::2]), segments[1::2]):
        is_unclosed = following_text is None
        is_cut = bool(CUT_SERIES_PATTERN.search(segment)) or (is_unclosed and ".." in segment)
        suffix = following_text if not is_unclosed and WORD_PATTERN.search(following_text) else ""
        if SEQUEL_PATTERN.fullmatch(segment):
            text += f"({segment})"
        elif segment and not annotations.add(segment, is_cut=is_cut):
            if text and suffix and not TRAILING_VERSION_PATTERN.fullmatch(suffix):
                # Within the title proper: 다방(茶房)의 푸른 꿈.
                text += f"({segment})"
            else:
                annotations.subtitles.append(SUBTITLE_PREFIX_PATTERN.sub("", segment))
        text += suffix
    return " ".join(text.split())


def _build_key(main_title: str) -> str:
    key = normalize_text(main_title)
    if match := SEQUEL_KEY_PATTERN.search(key):
        number = match[1] if match[1].isdigit() else len(match[1])
        return f"{key[: match.start()]}{number}"
    return key
