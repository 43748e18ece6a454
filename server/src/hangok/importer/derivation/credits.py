"""Splits the artist field of a song into its performers."""

import re
from typing import NamedTuple

from hangok.importer.text import split_parentheses

SEPARATOR_PATTERN = re.compile(r"[,，、×＆]|\s(?:[x&]|with|and)\s|&(?=[가-힣])|(?<=[가-힣])&", re.IGNORECASE)
# "(With 오혁)" credits a singer who shares the song, "(Feat.김창완)" a guest.
COSINGER_PREFIX_PATTERN = re.compile(
    r"(?:(?:duet|with|vocal|song by)\b(?: by\b)?[.:\s]*)+", re.IGNORECASE | re.ASCII
)
GUEST_PREFIX_PATTERN = re.compile(
    r"(?:(?:feat|featuring|ft|prod|produced|rap|narr|\w+ by)\b(?:\.? ?by\b)?[.:,&\s]*)+",
    re.IGNORECASE | re.ASCII,
)


class Performer(NamedTuple):
    name: str
    # Text in parentheses after the name: an alias in 아이유(IU), but a group in 백현(EXO).
    qualifier: str = ""
    is_guest: bool = False


def parse_performers(credit: str) -> list[Performer]:
    performers: list[Performer] = []
    for index, segment in enumerate(split_parentheses(credit)):
        text = segment.strip()
        if index % 2 == 0:
            names = (name.strip() for name in SEPARATOR_PATTERN.split(segment))
            performers += [Performer(name) for name in names if name]
        elif match := COSINGER_PREFIX_PATTERN.match(text):
            performers += parse_performers(text[match.end() :])
        elif match := GUEST_PREFIX_PATTERN.match(text):
            guests = parse_performers(text[match.end() :])
            performers += [guest._replace(is_guest=True) for guest in guests]
        elif not performers:
            # The parenthesis is part of the name, as in (여자)아이들.
            return [Performer(credit)]
        elif not performers[-1].qualifier:
            performers[-1] = performers[-1]._replace(qualifier=text)
    return performers
