"""Derives how a Korean would spell a foreign title or artist in Hangul."""

import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import regex

from hangok.catalog.schemas import MAX_TEXT_LENGTH
from hangok.importer.readings.english import write_in_hangul
from hangok.importer.readings.japanese import read_japanese
from hangok.importer.readings.pronunciation import is_english_word, pronounce_word

JAPANESE = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}ー]+")
LATIN_WORD = regex.compile(r"[A-Za-z]+(?:'[A-Za-z]+)*")
TOKEN = regex.compile(rf"{JAPANESE.pattern}|{LATIN_WORD.pattern}|[가-힣]+|\d+|\p{{Letter}}")
HANGUL_OR_DIGITS = regex.compile(r"[가-힣\d]+")
VOWEL = regex.compile("[aeiouy]")

LETTER_NAMES = {
    "a": "에이", "b": "비", "c": "씨", "d": "디", "e": "이", "f": "에프", "g": "지", "h": "에이치",
    "i": "아이", "j": "제이", "k": "케이", "l": "엘", "m": "엠", "n": "엔", "o": "오", "p": "피",
    "q": "큐", "r": "알", "s": "에스", "t": "티", "u": "유", "v": "브이", "w": "더블유",
    "x": "엑스", "y": "와이", "z": "제트",
}  # fmt: skip
SMALL_NUMBERS = [
    "제로", "원", "투", "쓰리", "포", "파이브", "식스", "세븐", "에잇", "나인", "텐", "일레븐",
    "트웰브", "써틴", "포틴", "피프틴", "식스틴", "세븐틴", "에이틴", "나인틴",
]  # fmt: skip
TENS = ["트웬티", "써티", "포티", "피프티", "식스티", "세븐티", "에이티", "나인티"]
# Frequent words whose customary spelling the rules, or the dictionary's first entry, would miss.
CUSTOMARY_SPELLINGS = {
    "a": "어", "the": "더", "of": "오브", "to": "투", "for": "포",
    "and": "앤", "good": "굿", "your": "유어", "you're": "유어", "live": "리브",
    "was": "워즈", "mr": "미스터", "ok": "오케이", "with": "위드", "again": "어게인",
    "tears": "티어스", "real": "리얼", "i'll": "아윌", "our": "아워",
}  # fmt: skip
MAX_ACRONYM_LENGTH = 4
MIN_FOREIGN_WORD_COUNT = 2
CACHED_WORD_COUNT = 50_000


class NameReader:
    def __init__(self, names: Iterable[str]) -> None:
        """`names` has each name whose Japanese text `list_readings` is to read."""
        self._japanese_readings = read_japanese(
            {token for name in names for token in JAPANESE.findall(_normalize_symbols(name))}
        )

    def list_readings(self, name: str) -> tuple[str, ...]:
        """Return the readings of `name` if it is English or Japanese, at least in part.

        A name in capitals may be an acronym, so it has two: BAD is 배드 or 비에이디.
        """
        text = _normalize_symbols(name)
        words = LATIN_WORD.findall(text)
        if not (words or JAPANESE.search(text)) or _is_other_language(words):
            return ()
        tokens = TOKEN.findall(text)
        parts = [self._read_token(token, is_english=bool(words)) for token in tokens]
        if None in parts:
            return ()
        reading = " ".join(filter(None, parts))[:MAX_TEXT_LENGTH]
        return tuple(dict.fromkeys(filter(None, [reading, _read_acronym(tokens)])))

    def _read_token(self, token: str, *, is_english: bool) -> str | None:
        if JAPANESE.fullmatch(token):
            return self._japanese_readings.get(token)
        if LATIN_WORD.fullmatch(token):
            return _read_word(token)
        if token.isdecimal() and len(token) <= 2 and is_english:
            return _read_number(int(token))
        return token if HANGUL_OR_DIGITS.fullmatch(token) else None


def _normalize_symbols(name: str) -> str:
    return unicodedata.normalize("NFKC", name).replace("’", "'").replace("&", " and ")


def _is_other_language(words: list[str]) -> bool:
    """The app matches romaji and other Latin text by its spelling."""
    unknown_count = sum(not is_english_word(word.lower()) for word in words if len(word) > 1)
    return unknown_count >= MIN_FOREIGN_WORD_COUNT and unknown_count * 2 > len(words)


@lru_cache(maxsize=CACHED_WORD_COUNT)
def _read_word(token: str) -> str:
    word = token.lower()
    if word in CUSTOMARY_SPELLINGS:
        return CUSTOMARY_SPELLINGS[word]
    is_acronym = token.isupper() and len(word) < MAX_ACRONYM_LENGTH and not is_english_word(word)
    if len(word) == 1 or is_acronym or not VOWEL.search(word):
        return _spell_letters(word)
    return "".join(map(write_in_hangul, pronounce_word(word)))


def _read_number(number: int) -> str:
    if number < len(SMALL_NUMBERS):
        return SMALL_NUMBERS[number]
    tens, ones = divmod(number, 10)
    return TENS[tens - 2] + (SMALL_NUMBERS[ones] if ones else "")


def _read_acronym(tokens: list[str]) -> str | None:
    text = "".join(tokens)
    is_one_word = len(tokens) == 1 and text.isupper() and len(text) <= MAX_ACRONYM_LENGTH
    is_dotted = all(len(token) == 1 for token in tokens)
    is_acronym = LATIN_WORD.fullmatch(text) and (is_one_word or is_dotted)
    return _spell_letters(text.lower()) if is_acronym else None


def _spell_letters(word: str) -> str:
    return "".join(LETTER_NAMES.get(letter, "") for letter in word)
