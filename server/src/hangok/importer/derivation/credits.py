"""Splits a credit, the artist field of a song, into the names that it mentions."""

import re
from enum import IntEnum, auto
from typing import NamedTuple

from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.text import contains_hangul, normalize_text, split_parentheses

# These always separate two names. A comma before a space and a Latin letter may not: Earth, Wind.
SEPARATOR_PATTERN = re.compile(r"[，、×]|,(?! [A-Za-z]|000)|(?<=[^\x00-\x7f]),")
# These separate two names in 강타&바네스, and are part of one name in Simon & Garfunkel.
SYMBOL_SEPARATOR_PATTERN = re.compile(r"\s*[,&＆+/・]\s*")
WORD_SEPARATOR_PATTERN = re.compile(
    r"\s+(?:x|and|with|vs\.?|starring|meets)\s+|(?<=[가-힣])(?:x|vs)(?=[가-힣])", re.IGNORECASE
)
AMBIGUOUS_SEPARATOR_PATTERN = re.compile(
    f"{SYMBOL_SEPARATOR_PATTERN.pattern}|{WORD_SEPARATOR_PATTERN.pattern}", re.IGNORECASE
)
# The start of a parenthesis that credits other people: (Feat.지코), (Prod. By 2soo).
ROLE_PATTERN = re.compile(
    r"(?:(?:(?:\w+ |prod\.?|song|sung)?by|featuring|feat|ft\.|duet|with|vocals?|rap|narration|narr?"
    r"|produced?|prod|chorus|cv)(?:(?<=\.)|(?![a-z]))[.:,&\s]*)+"
    r"|(?:art|guitar|piano|violin|sax)[.:]\s*",
    re.IGNORECASE,
)
SINGING_ROLE_PATTERN = re.compile(
    "feat|ft|duet|with|vocal|rap|song|sung|nar|chorus|cv", re.IGNORECASE
)
UNENCLOSED_GUEST_PATTERN = re.compile(
    r"(?i)^([^(]+?|.+\)) ?(?<![a-z])(?=feat[. ]|featuring |ft\. )"
)
# Parentheses that are part of a name: (여자)아이들, (G)I-DLE, f(x).
NAME_PARENTHESES_PATTERN = re.compile(r"(?<![^,(&. ])\((\w+)\)(?=\w)|(?<=\b[fF])\(([xX])\)")
# While a credit is parsed, ⟮ and ⟯ replace those, so that they are not taken for qualifiers.
RESTORED_PARENTHESES = str.maketrans("⟮⟯", "()")
# "And others": 유희열 외 13명, 엄정화외 다수.
OTHERS_PATTERN = re.compile(
    r"(?:[\s,][외外他]|[외外他](?=\s?(?:다수|\d)))\s?(?:다수|\d+[명名])?(?=$|[()])"
)
CUT_PATTERN = re.compile(r"\s*\.{2,}\)?$")
# KY tells namesakes apart by a genre or a profession, usually in brackets: 김경민[성인가요].
TAG_PATTERN = re.compile("OST|성인가[요수]|트로트|배우|만화|동요|인디", re.IGNORECASE)
BRACKET_PATTERN = re.compile(r"\[([^\[\]()]+)")
SOLO_PATTERN = re.compile(r"(?:solo|솔로)$", re.IGNORECASE)
# Words before a name or a group: (Feat.지코, Rap. Bigtone), 허영생(Of SS501), [nZk]:mizuki.
NAME_PREFIX_PATTERN = re.compile(r"^(?:(?:of|from) |(?:feat|rap|narr|vocal)\. ?|:)", re.IGNORECASE)
# The article is optional unless the rest is short: The Beatles and Beatles, but The One and ONE.
OPTIONAL_WORD_PATTERN = re.compile(r"^the (?=.{5})| and ", re.IGNORECASE)
# An apostrophe is all that tells such a name from a word: u's and US.
POSSESSIVE_LETTER_PATTERN = re.compile(r"([A-Za-z])['’][sS]")


class Role(IntEnum):
    LEAD = auto()
    # Listed after the name of a unit: 투하트(우현,키).
    MEMBER = auto()
    GUEST = auto()


class Mention(NamedTuple):
    """One name in a credit."""

    name: str
    key: str
    role: Role
    # The texts in parentheses after the name: an alias in 아이유(IU), but a group in 백현(EXO).
    qualifiers: tuple[str, ...] = ()
    # Texts that are never an alias: a genre, or a group in brackets as in 지코(Zico)[블락비].
    tags: tuple[str, ...] = ()


def normalize_name(name: str) -> str:
    if match := POSSESSIVE_LETTER_PATTERN.fullmatch(name):
        return f"{match[1].lower()}'s"
    return normalize_text(OPTIONAL_WORD_PATTERN.sub("", name))


def build_mention(name: str, role: Role) -> Mention:
    return Mention(name, normalize_name(name), role)


def is_incomplete_credit(credit: str) -> bool:
    """Return whether the list cut `credit` off, or replaced some names with "and others"."""
    return bool(CUT_PATTERN.search(credit) or OTHERS_PATTERN.search(credit))


def split_compound_name(name: str) -> list[str]:
    """Return the names that `name` consists of, if it is not one artist's name."""
    return [part for part in AMBIGUOUS_SEPARATOR_PATTERN.split(name) if part]


def parse_credit(credit: str) -> tuple[Mention, ...]:
    """Return the singers in credit order. Producers and names that were cut off are left out."""
    text = UNENCLOSED_GUEST_PATTERN.sub(r"\1(", OTHERS_PATTERN.sub("", credit))
    text = NAME_PARENTHESES_PATTERN.sub(r"⟮\1\2⟯", text)
    return tuple(_parse_names(text, Role.LEAD))


def parse_leads(credit: str) -> list[Mention]:
    return [mention for mention in parse_credit(credit) if mention.role is Role.LEAD]


def parse_guests(segment: str) -> tuple[Mention, ...]:
    """Return the singers in `segment`, the text of a parenthesis that matches `ROLE_PATTERN`."""
    match = ROLE_PATTERN.match(segment)
    if match is None or not SINGING_ROLE_PATTERN.search(match[0]):
        return ()
    text = NAME_PARENTHESES_PATTERN.sub(r"⟮\1\2⟯", OTHERS_PATTERN.sub("", segment[match.end() :]))
    return tuple(_parse_names(text, Role.GUEST))


def _parse_names(text: str, role: Role) -> list[Mention]:
    mentions: list[Mention] = []
    for index, segment in enumerate(part.strip() for part in split_parentheses(text)):
        if index % 2 == 0:
            mentions += _parse_name_list(segment, role, is_first=not mentions)
        elif ROLE_PATTERN.match(segment):
            mentions += parse_guests(segment)
        elif not mentions:
            mentions += _parse_name_list(segment, role, is_first=True)
        elif _is_member_list(mentions[-1].name, segment):
            mentions += _parse_names(segment, Role.MEMBER if role is Role.LEAD else role)
        elif segment and not (CUT_PATTERN.search(segment) or SOLO_PATTERN.search(segment)):
            is_tag = segment in BRACKET_PATTERN.findall(text) or TAG_PATTERN.fullmatch(segment)
            mentions[-1] = _add_qualifier(mentions[-1], segment, is_tag=bool(is_tag))
    return mentions


def _parse_name_list(text: str, role: Role, *, is_first: bool) -> list[Mention]:
    # After a parenthesis comes a group, as in 종현(Jonghyun) of SHINee, or a certain separator, as
    # in 포맨(4Men)&박정은.
    if not is_first and text.lower().startswith("of "):
        text = text.partition(",")[2]
    if not is_first and (match := AMBIGUOUS_SEPARATOR_PATTERN.match(f" {text}")):
        text = text[match.end() - 1 :]
    names = [NAME_PREFIX_PATTERN.sub("", name.strip()) for name in SEPARATOR_PATTERN.split(text)]
    if CUT_PATTERN.search(names[-1]):
        is_only_lead = is_first and len(names) == 1 and role is Role.LEAD
        names[-1] = CUT_PATTERN.sub("", names[-1]) if is_only_lead else ""
    return [
        build_mention(name.translate(RESTORED_PARENTHESES), role)
        for name in names
        if name.strip("-") and not name.lower().endswith(" solo")
    ]


def _is_member_list(name: str, segment: str) -> bool:
    has_separator = "," in segment or ("&" in segment and contains_hangul(segment))
    return has_separator and not are_transliterations(name, segment)


def _add_qualifier(mention: Mention, segment: str, *, is_tag: bool) -> Mention:
    # A qualifier can have one of its own, as in 미연(i-dle(아이들)). Only the outer one is kept.
    text = split_parentheses(segment)[0].strip() or segment
    text = NAME_PREFIX_PATTERN.sub("", text).translate(RESTORED_PARENTHESES)
    if is_tag:
        return mention._replace(tags=(*mention.tags, text))
    return mention._replace(qualifiers=(*mention.qualifiers, text))
