"""Text operations for comparing headers, titles and artist names."""

import re
import unicodedata
from collections.abc import Iterable

from rapidfuzz.distance import OSA

NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
PARENTHESIS_PATTERN = re.compile(r"([()（）\[\]])")
HANGUL_PATTERN = re.compile("[가-힣]")
HAN_PATTERN = re.compile("[\u3400-\u9fff\uf900-\ufaff]")
KANA_PATTERN = re.compile("[ぁ-ゖァ-ヺ]")
NUMERAL_PATTERN = re.compile(r"\d+|(?<=[^\x00-\x7f])i+$|ii+$")

# Two spellings may differ by one edit per this many letters, where Hangul counts in jamo.
LETTER_COUNT_PER_EDIT = 7
# A Han character carries a syllable, and the lists mix its variants: 八代亞紀 and 八代亜紀.
HAN_LETTER_COUNT_PER_EDIT = 3
# A shorter name occurs in other names by chance.
MIN_NAME_LENGTH = 2
MIN_LATIN_NAME_LENGTH = 5


def normalize_text(text: str) -> str:
    """Return a comparison key without case, width, accents, spaces and punctuation.

    Text that is only punctuation, such as the title `!!!`, keeps its punctuation.
    """
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    folded_text = unicodedata.normalize("NFC", unaccented_text).casefold()
    return NON_ALPHANUMERIC_PATTERN.sub("", folded_text) or folded_text.strip()


def contains_hangul(text: str) -> bool:
    return HANGUL_PATTERN.search(text) is not None


def is_japanese_or_chinese(text: str) -> bool:
    return not contains_hangul(text) and bool(HAN_PATTERN.search(text) or KANA_PATTERN.search(text))


def are_spelling_variants(first_key: str, second_key: str) -> bool:
    """Return whether two normalized texts differ only by typos, as 줄리엣 and 쥴리엣 do."""
    first, second = (unicodedata.normalize("NFD", key) for key in (first_key, second_key))
    is_han = HAN_PATTERN.search(first) and HAN_PATTERN.search(second)
    letter_count_per_edit = HAN_LETTER_COUNT_PER_EDIT if is_han else LETTER_COUNT_PER_EDIT
    max_edit_count = max(len(first), len(second)) // letter_count_per_edit
    return OSA.distance(first, second) <= max_edit_count and have_equal_numerals(first, second)


def contains_name(key: str, name_key: str) -> bool:
    """Return whether `key` extends a name, as 이준호 does 준호. 애프터스쿨 does not extend 쿨."""
    min_length = MIN_LATIN_NAME_LENGTH if name_key.isascii() else MIN_NAME_LENGTH
    return len(name_key) >= min_length and name_key in key


def have_equal_numerals(first_key: str, second_key: str) -> bool:
    """Tell a sequel, such as `Part 2` or `II`, from another spelling."""
    return NUMERAL_PATTERN.findall(first_key) == NUMERAL_PATTERN.findall(second_key)


def split_parentheses(text: str) -> list[str]:
    """Split `text` at its outermost parentheses; odd indexes hold the enclosed segments.

    `A(B(C))D` gives `["A", "B(C)", "D"]`. An unclosed parenthesis extends to the end of `text`,
    so `A(B` gives `["A", "B"]`, a list of even length.
    """
    segments = [""]
    depth = 0
    for token in PARENTHESIS_PATTERN.split(text):
        previous_depth = depth
        if token in {"(", "（", "["}:
            depth += 1
        elif token in {")", "）", "]"} and depth > 0:
            depth -= 1
        if {previous_depth, depth} == {0, 1}:
            segments.append("")
        else:
            segments[-1] += token
    return segments


def remove_duplicate_texts(texts: Iterable[str]) -> tuple[str, ...]:
    """Keep the first of the `texts` that have the same `normalize_text`."""
    texts_by_key: dict[str, str] = {}
    for text in texts:
        texts_by_key.setdefault(normalize_text(text), text)
    return tuple(texts_by_key.values())
