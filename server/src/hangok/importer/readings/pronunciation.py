"""Pronounces English words, by gruut's dictionary or else by their spelling."""

import re
import sqlite3
from contextlib import closing
from functools import cache
from typing import NamedTuple

import gruut_lang_en

STRESS_MARKS = str.maketrans("", "", "ˈˌ")
MIN_COMPOUND_PART_LENGTH = 3

# Tried in order at each letter. Unknown words are mostly names, so a vowel sounds as in romaji
# unless a silent e lengthens it.
SPELLING_RULES = [
    (re.compile(pattern), phonemes.split())
    for pattern, phonemes in [
        ("tion", "ʃ ə n"), ("igh", "aɪ"), ("t?ch", "t͡ʃ"), ("sh", "ʃ"), ("th", "θ"), ("ph", "f"),
        ("ng(?![aeiou])", "ŋ"), ("qu", "k w"), ("c(?=[eiy])", "s"), ("ck|c|q", "k"), ("x", "k s"),
        ("j", "d͡ʒ"), ("g", "ɡ"), ("e[ea]", "i"), ("oo|ue$", "u"), ("a[iy]|ey", "eɪ"), ("eo", "ʌ"),
        ("ae", "æ"), ("o[aw]", "oʊ"), ("[eiu]r(?![aeiouy])", "ɚ"), ("r", "ɹ"),
        ("y(?=[aeiou])", "j"), ("a(?=[^aeiou]es?$)", "eɪ"), ("[iy](?=[^aeiou]es?$)", "aɪ"),
        ("(?<=[aeiouy][^aeiou])e(?=s?$)", ""), ("a", "ɑ"), ("e", "ɛ"), ("[iy]", "ɪ"), ("o", "oʊ"),
        ("u(?=[^aeiou]{2})", "ʌ"), ("'", ""),
    ]
]  # fmt: skip


class Phoneme(NamedTuple):
    """An IPA symbol with the letters that spell it, which decide how a weak vowel is written."""

    symbol: str
    letters: str


def is_english_word(word: str) -> bool:
    return word in _load_lexicon()


def pronounce_word(word: str) -> list[list[Phoneme]]:
    """Return the phonemes of the lowercase `word`, or of each half of a compound."""
    lexicon = _load_lexicon()
    for parts in _list_splits(word):
        if all(part in lexicon for part in parts):
            return [_parse_alignment(lexicon[part]) for part in parts]
    return [_guess_phonemes(word)]


@cache
def _load_lexicon() -> dict[str, str]:
    """Return each word's first alignment of letters with phonemes: `b}b o}ɑ x}k|s` for box."""
    database_uri = (gruut_lang_en.get_lang_dir() / "lexicon.db").as_uri()
    with closing(sqlite3.connect(f"{database_uri}?immutable=1", uri=True)) as connection:
        return dict(
            connection.execute("SELECT word, alignment FROM g2p_alignments ORDER BY id DESC")
        )


def _guess_phonemes(word: str) -> list[Phoneme]:
    phonemes: list[Phoneme] = []
    word = re.sub(r"([^aeiou])\1", r"\1", word)
    index = 0
    while index < len(word):
        letters, symbols = _apply_spelling_rule(word, index)
        phonemes += [Phoneme(symbol, letters) for symbol in symbols]
        index += len(letters)
    return phonemes


def _apply_spelling_rule(word: str, index: int) -> tuple[str, list[str]]:
    for pattern, symbols in SPELLING_RULES:
        if match := pattern.match(word, index):
            return match.group(), symbols
    return word[index], [word[index]]


def _list_splits(word: str) -> list[tuple[str, ...]]:
    """Return `word` itself, then its divisions in two, the most even first."""
    indexes = range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1)
    even_first = sorted(indexes, key=lambda index: abs(len(word) - 2 * index))
    return [(word,), *((word[:index], word[index:]) for index in even_first)]


def _parse_alignment(alignment: str) -> list[Phoneme]:
    pairs = (pair.split("}") for pair in alignment.translate(STRESS_MARKS).split())
    return [
        Phoneme(symbol, letters.replace("|", ""))
        for letters, symbols in pairs
        for symbol in symbols.split("|")
        if symbol != "_"
    ]
