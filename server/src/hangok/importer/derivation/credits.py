"""Splits a credit, the artist field of a song, into its performers."""

import re
from functools import cache
from typing import NamedTuple

from hangok.importer.text import split_parentheses

# "&" separates only next to a space or Hangul, because it is also part of names such as H&D.
SEPARATOR_PATTERN = re.compile(r"(?i)[,，、×＆]|\s(?:[x&]|with|and)\s|&(?=[가-힣])|(?<=[가-힣])&")
UNENCLOSED_GUEST_PATTERN = re.compile(r"(?i)^([^(]+) (?=feat\.|featuring )")
ROLE_PREFIX_PATTERN = re.compile(
    r"(?ia)(?:(?:\w+ by|duet|with|vocal|feat|featuring|ft|prod|rap|narr)\b(?:\. ?by\b)?[.:,&\s]*)+"
)
LEAD_ROLE_PATTERN = re.compile(r"(?i)duet|with|vocal|song")
# A member's solo on the group's album, or text that the brand's list cut off.
IGNORED_QUALIFIER_PATTERN = re.compile(r"(?i)(?:solo|\.\.)$")


class Performer(NamedTuple):
    name: str
    # The text in parentheses after the name: an alias in 아이유(IU), but a group in 백현(EXO).
    qualifier: str = ""
    # Empty for a singer who leads or shares the song; for a guest, a prefix such as "Feat.".
    role: str = ""


@cache
def parse_performers(credit: str) -> tuple[Performer, ...]:
    # Most credits are one word.
    if credit.isalnum():
        return (Performer(credit),)
    performers: list[Performer] = []
    segments = split_parentheses(UNENCLOSED_GUEST_PATTERN.sub(r"\1(", credit))
    for index, segment in enumerate(segments):
        text = segment.strip()
        if index % 2 == 0:
            names = (name.strip() for name in SEPARATOR_PATTERN.split(segment))
            performers += [Performer(name) for name in names if name]
        elif match := ROLE_PREFIX_PATTERN.match(text):
            role = "" if LEAD_ROLE_PATTERN.match(text) else match[0].strip()
            performers += [
                other._replace(role=role) for other in parse_performers(text[match.end() :])
            ]
        elif not performers:
            # The parenthesis is part of the name, as in (여자)아이들.
            return (Performer(credit),)
        elif "," in text:
            # The members of a unit, as in 투하트(우현,키).
            performers += parse_performers(text)
        elif not performers[-1].qualifier and not IGNORED_QUALIFIER_PATTERN.search(text):
            performers[-1] = performers[-1]._replace(qualifier=text)
    return tuple(performers)
