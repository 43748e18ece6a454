"""Finds the drama, film, anime or game that a song is from, and that series' other names."""

import re

from hangok.importer.text import split_parentheses

MEDIUM = (
    "드라 ?마(?:시티)?|미니시리즈|만화영화|영화|뮤지컬|웹툰|만화|게임|시트콤|애니메이션|극장판|다큐"
    "|ドラマ|映画|アニメ|特撮|ゲーム|劇場版|电影|电视剧|动画片?"
)
USAGE = (
    r"(?<![A-Z])(?:OST|O\.S\.T\.?|OP|ED|CM)\d?|(?<![A-Za-z])(?:ost|Ost)"
    "|(?:삽입|주제|테마|엔딩|오프닝)[곡가]|삽입|(?<=[ \"'])(?:엔딩|오프닝)"
    "|主題[歌曲]|挿入[歌曲]|テーマソング|的?(?:主题|插|片[头尾])曲"
)
USAGE_PATTERN = re.compile(rf"\s*(?:\d(?:st|nd|rd|th) )?(?:{USAGE})(?:\s?(?i:part)[. ]*\d+)?$")
# Words before the name. A medium without a following space may start the name: 영화는영화다.
PREFIX_PATTERN = re.compile(
    rf"^(?:(?:KBS|MBC|SBS) ?|(?:TV|KBS|MBC|SBS)?(?:{MEDIUM})(?:\s+|(?=[(:])):?"
    r"|(?i:from (?:the (?:motion picture|series) )?))"
)
FILM_SOURCE_PATTERN = re.compile(r"from .*(?:the movie|motion picture|the series )", re.IGNORECASE)
MEDIUM_PATTERN = re.compile(rf"(?:TV|KBS|MBC|SBS)?(?:{MEDIUM})[\s:(]")
# Single quotes are apostrophes unless a medium precedes them or a usage follows them.
QUOTED_NAME_PATTERN = re.compile(
    r"""(?:''|["“「『《])(.+?)(?:''|["”」』》]|$)(?!.*")"""
    rf"""|(?:{MEDIUM}|^[Ff]rom)\s?['‘](.+)['’]|(?<![A-Za-z])['‘](.+)['’](?=.*(?:{USAGE})$)"""
)
CONTEST_PATTERN = re.compile('가요제|동요제|동요대회|[대금은동]상"?$')


def parse_series(segment: str) -> tuple[str, ...] | None:
    """Return the series' names in a title's parenthesis, or None if it is about something else.

    `드라마 "도깨비"` and `도깨비OST` give 도깨비; `Frozen2(겨울왕국2) OST` gives both names.
    """
    if CONTEST_PATTERN.search(segment):
        return None
    if match := QUOTED_NAME_PATTERN.search(segment):
        name = match[match.lastindex or 0]
    elif (
        USAGE_PATTERN.search(segment)
        or MEDIUM_PATTERN.match(segment)
        or FILM_SOURCE_PATTERN.match(segment)
    ):
        name = PREFIX_PATTERN.sub("", USAGE_PATTERN.sub("", segment))
    else:
        return None
    parts = split_parentheses(name.strip())
    has_other_name = len(parts) == 3 and not parts[2]
    names = (part.strip(" \"'") for part in (parts[:2] if has_other_name else [name]))
    return tuple(name for name in names if name and not re.fullmatch(MEDIUM, name))
