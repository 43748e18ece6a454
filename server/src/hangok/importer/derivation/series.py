"""Finds the drama, film, anime or game that a title says the song is from."""

import re

from hangok.importer.text import split_parentheses

MEDIUM = (
    "(?:TV|KBS|MBC|SBS)?(?:드라 ?마(?:시티)?|미니시리즈|만화영화|영화|뮤지컬|웹툰|만화|게임|시트콤"
    "|애니메이션|극장판|다큐|ドラマ|映画|アニメ|特撮|ゲーム|劇場版|电影|电视剧|动画片?)"
)
USAGE = (
    r"(?<![A-Z])(?:OST|O\.S\.T\.?|OP|ED|CM)\d?|(?<![A-Za-z])(?:ost|Ost)"
    r"|(?:삽입|주제|테마|엔딩|오프닝|여는)(?:곡|가|노래)|삽입|(?<=.)(?:엔딩|오프닝)"
    r"|主題[歌曲]|挿入[歌曲]|(?:テーマ|キャラクター)?ソング|Character Song"
    r"|(?:主题|插|片[头尾]|人物|推广)曲|原声专辑"
)
USAGE_PATTERN = re.compile(rf"\s*(?:\d(?:st|nd|rd|th) )?(?:{USAGE})(?:\s?(?i:part)[. ]*\d+)?$")
# A medium without a following space or quotation mark starts the name: 영화는영화다.
MEDIUM_PATTERN = re.compile(rf"{MEDIUM}(?:[\s:]+|(?=['‘(]))")
# (From Kaiju No. 8), but not the subtitles (From Now) and (From The Vault).
FROM_PATTERN = re.compile(
    r"(?i)from (?!the vault|now|me |you )(?:the (?:motion picture|series) |(?=\S+ |['‘]))"
)
BROADCASTER_PATTERN = re.compile(r"^(?:KBS|MBC|SBS) ?")
DOUBLE_QUOTE_PATTERN = re.compile('["“「『《]')
QUOTED_NAME_PATTERN = re.compile(
    r"""["“「『《]([^"”」』》]+)"""
    # A single quote next to a Latin letter, other than those of OST or OP, is an apostrophe.
    r"""|(?<![A-Za-z])['‘]+(.+?)(?:['’](?![a-zA-Z])|$)"""
    # Chinese titles put the name in parentheses: 电视剧(难哄)主题曲.
    r"""|\((\w+)\)(?=[\u4e00-\u9fff]|$)(?<=[\u4e00-\u9fff]\))"""
)
CONTEST_PATTERN = re.compile('가요제|가요축제|동요제|동요대회|"[대금은동]상"?$')


def parse_series(segment: str) -> tuple[str, ...] | None:
    """Return the series' names in a title's parenthesis, or None if it is about something else.

    `드라마 "도깨비"` and `도깨비OST` give 도깨비; `Frozen2(겨울왕국2) OST` gives both names.
    """
    text, usage_count = USAGE_PATTERN.subn("", segment)
    prefix = MEDIUM_PATTERN.match(text) or FROM_PATTERN.match(text)
    if not (usage_count or prefix or DOUBLE_QUOTE_PATTERN.search(text)):
        return None
    if CONTEST_PATTERN.search(segment):
        return ()
    if match := QUOTED_NAME_PATTERN.search(text):
        name = match[match.lastindex or 0]
    else:
        name = BROADCASTER_PATTERN.sub("", text[prefix.end() :] if prefix else text)
    parts = split_parentheses(name.strip())
    has_other_name = len(parts) == 3 and not parts[2]
    names = (part.strip() for part in (parts[:2] if has_other_name else [name]))
    return tuple(name for name in names if name and not re.fullmatch(MEDIUM, name))
