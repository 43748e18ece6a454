"""Recognizes version markers, such as `(Live Ver.)`, and gives equal versions one label."""

import re

from hangok.importer.text import normalize_text

# Matches a whole parenthesis that marks another arrangement, language or recording.
VERSION_PATTERN = re.compile(
    r".*(?:(?<![a-z])ver(?:sion)?\.?|[a-z]ver\.|버전|버젼)|ver[. ].*"
    r"|.*(?:(?<![a-z])(?:remix|mix|edit|edition|remake|remaster(?:ed)?)|리믹스|리메이크)"
    r"(?: by.*| ?\d*)"
    r"|(?:\d{4} )?(?:mr|live|acoustic|unplugged|inst\.?|instrumental|original|disco|라이브)"
    r"|live (?:at|from|in \w+ \d|\d).*|recorded in.*|(?:19[89]|20[0-3])\d|explicit|clean|full|new",
    re.IGNORECASE,
)
# Matches a marker at the end of a title, outside parentheses: 소주한잔 MR, FANCY -Japanese ver.-.
TRAILING_VERSION_PATTERN = re.compile(
    r"\s(MR)$|(?i:\s?[-~～]([^-~～]*(?:ver\.?|version|mix))\s?[-~～]?$"
    r"|\s((?:official )?remix|리믹스|(?:[a-z]+ |\d\w* )?ver\.?)$)"
)
VERSION_WORD_PATTERN = re.compile(
    r"^ver\b\.?(?! ?\d)|(?:ver(?:sion)?\.?|버전|버젼)$", re.IGNORECASE
)

# The spellings of each common label, normalized and without "Ver.".
KEYS_BY_LABEL = {
    "MR": ["mr"],
    "Live": ["live", "라이브"],
    "Remix": ["remix", "리믹스", "officialremix"],
    "Remake": ["remake", "리메이크"],
    "Acoustic": ["acoustic", "어쿠스틱"],
    "Inst.": ["inst", "instrumental"],
    "Disco Ver.": ["disco", "디스코"],
    "Piano Ver.": ["piano", "피아노"],
    "Korean Ver.": ["korean", "korea", "kor", "kr", "한국어", "한글"],
    "Japanese Ver.": ["japanese", "japan", "jap", "jpn", "jp", "일본어"],
    "English Ver.": ["english", "eng", "영어"],
    "Chinese Ver.": ["chinese", "china", "chn", "중국어"],
}
LABELS_BY_KEY = {key: label for label, keys in KEYS_BY_LABEL.items() for key in keys}
# The ordinary release of a song, which one brand marks and another does not.
ORIGINAL_KEYS = {"original", "origin", "album", "single", "full", "main", "radioedit", "radio"}


def parse_version_label(marker: str) -> str | None:
    """Return the label for `marker`, or None if it marks the original."""
    key = normalize_version(marker)
    return None if key in ORIGINAL_KEYS else LABELS_BY_KEY.get(key, marker)


def normalize_version(label: str) -> str:
    """Return a key that is equal for `Rock Ver.` and `ROCK Version`."""
    return normalize_text(VERSION_WORD_PATTERN.sub("", label))
