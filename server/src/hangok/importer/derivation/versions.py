"""Recognizes version markers, such as `(Live Ver.)`, and gives equal versions one label."""

import re

from hangok.importer.text import normalize_text

# Found in a parenthesis that marks another arrangement, language or recording.
VERSION_PATTERN = re.compile(
    r"(?<![a-z])(?:ver|version|re-?mix)(?![a-z])|버전|버젼|리믹스|리메이크|版$"
    r"|(?<![a-z])(?:mix|edit|edition|remake|remaster(?:ed)?)\.?$"
    r"|^(?:mr|live|acoustic|unplugged|stripped|inst\.?|instrumental|disco|라이브)$"
    r"|^(?:fast|slow|kor\.|eng\.)$"
    r"|^(?:original|explicit|clean|full|new|(?:19[89]|20[0-3])\d)$"
    r"|^(?:live (?:at|from|tour)|recorded in) |\d{4}.* (?:live|new)$",
    re.IGNORECASE,
)
# A marker at the end of a title, outside parentheses: 소주한잔 MR, FANCY -Japanese ver.-.
TRAILING_VERSION_PATTERN = re.compile(
    r"\s(MR)$|(?i:[-~～<]([^-~～<]*(?<![a-z])(?:ver\.?|version|(?:re)?mix))\s?[-~～>]?$"
    r"|(?<![a-z])((?:official )?remix|리믹스)$|\s((?:[a-z]+ |\d\w* )?ver\b[.\d ]*)$)"
)
VERSION_WORD_PATTERN = re.compile(r"(?i)^ver\b\.?(?! ?\d)|(?:ver(?:sion)?\.?|버전|버젼)$")

# The spellings of each common label, normalized and without "Ver.".
KEYS_BY_LABEL = {
    "MR": ["mr"],
    "Live": ["live", "라이브"],
    "Remix": ["remix", "리믹스", "officialremix"],
    "New Ver.": ["new"],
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
ORIGINAL_KEYS = {
    *("original", "originalmix", "album", "single", "singlemix", "studio", "full", "main"),
    *("radio", "radioedit", "explicit", "clean", "remaster", "remastered"),
}


def parse_version_label(marker: str) -> str | None:
    """Return the label for `marker`, or None if it marks the original."""
    key = normalize_version(marker)
    return None if key in ORIGINAL_KEYS else LABELS_BY_KEY.get(key, marker)


def normalize_version(label: str) -> str:
    """Return a key that is equal for `Rock Ver.` and `ROCK Version`."""
    return normalize_text(VERSION_WORD_PATTERN.sub("", label))
