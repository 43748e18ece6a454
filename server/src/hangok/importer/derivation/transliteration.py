"""Tells 엑소(EXO), one name in two scripts, from 백현(EXO), a member and a group.

Vowels are spelled too freely to compare, so both names are reduced to classes of consonants:
k (ㄱ ㅋ), t (ㄷ ㅌ), p (ㅂ ㅍ), s (ㅅ ㅈ ㅊ), l (ㄹ), m (ㅁ), n (ㄴ, final ㅇ) and h (ㅎ).
"""

import re
import unicodedata

from hangok.importer.text import contains_hangul

LATIN_PATTERN = re.compile("[A-Za-z0-9]")
SILENT_LETTER_PATTERN = re.compile(r"\bp(?=sy)|\bk(?=n)|(?<=m)b\b|(?<=i)s(?=land)")
# The positions in which c, d, g, r and t have only their usual sound.
HARD_LETTER_PATTERN = re.compile(
    r"c(?=[aou]|[lr][aeiou])|d(?=[aeo])|g(?=[lr][aeiou])|\bg(?=[aou])|r(?=[aiou])|t(?=[aeo]|w[ei])"
)
ABBREVIATED_WORDS = {"mr": "mister", "dr": "doctor", "jr": "junior", "&": "n", "$": "s"}
ABBREVIATION_PATTERN = re.compile(r"\b[mdj]r\b|[&$]")
# A name that starts like this starts with a consonant in Hangul, even if it is spelled out.
LEADING_CONSONANT_PATTERN = re.compile(r"[bcdgjkpqtvz]|[flmnrs][aeiou][a-z]{2}")

# The classes of the initials from U+1100 and of the finals from U+11A8, where "-" is silent.
CLASSES_BY_JAMO = {
    chr(code_point): consonant_class
    for classes, first_code_point in [
        ("kknttlmppss-sssktph", 0x1100),
        ("kkknnntlkmlllplmpptsnssktp-", 0x11A8),
    ]
    for code_point, consonant_class in enumerate(classes, start=first_code_point)
    if consonant_class != "-"
}

# The consonants that a character can stand for, in a word or spelled out. Others are silent.
READINGS_BY_CHARACTER = {
    "b": ["p"],
    "c": ["k", "s"],
    "d": ["t", "s"],
    "f": ["p", "h"],
    "g": ["k", "s", ""],
    "h": ["h", "s", ""],
    "j": ["s"],
    "k": ["k"],
    "l": ["l"],
    "m": ["m"],
    "n": ["n"],
    "p": ["p"],
    "q": ["k"],
    "r": ["l", ""],
    "s": ["s"],
    "t": ["t", "s"],
    "v": ["p"],
    "w": ["tpl", ""],
    "x": ["ks", "s"],
    "z": ["s", "st"],
    "0": ["sl", "kn", "n", ""],
    "1": ["n", "l", "tn", "sp"],
    "2": ["t", ""],
    "3": ["sl", "sm"],
    "4": ["p", "s"],
    "5": ["p", ""],
    "6": ["sks", "k"],
    "7": ["spn", "sl"],
    "8": ["t", "pl"],
    "9": ["n", "k"],
    # `_spell_as_pronounced` capitalizes the matches of `HARD_LETTER_PATTERN`.
    "C": ["k"],
    "D": ["t"],
    "G": ["k"],
    "R": ["l"],
    "T": ["t"],
}


def are_transliterations(first_name: str, second_name: str) -> bool:
    """Return whether one name is in Hangul and the other can be read with the same consonants."""
    if contains_hangul(first_name) == contains_hangul(second_name):
        return False
    latin_name, hangul_name = sorted([first_name, second_name], key=contains_hangul)
    if not LATIN_PATTERN.search(latin_name):
        return False
    latin_text = _spell_as_pronounced(latin_name)
    starts_with_vowel = _decompose_text(hangul_name).startswith("\u110b")
    if starts_with_vowel and LEADING_CONSONANT_PATTERN.match(latin_text.lower()):
        return False
    consonants = _extract_consonants(hangul_name)
    # The lengths of the prefixes of `consonants` that the characters so far can stand for.
    offsets = {0}
    for character in latin_text:
        offsets = {
            start + len(reading)
            for offset in offsets
            for reading in READINGS_BY_CHARACTER.get(character, [""])
            # A doubled consonant, as in "Jessi" or "Black", repeats the previous class.
            for start in ({offset, offset - 1} if reading and offset else {offset})
            if consonants.startswith(reading, start)
        }
    return len(consonants) in offsets


def _spell_as_pronounced(latin_name: str) -> str:
    text = SILENT_LETTER_PATTERN.sub("", _decompose_text(latin_name))
    text = ABBREVIATION_PATTERN.sub(lambda match: ABBREVIATED_WORDS[match[0]], text)
    return HARD_LETTER_PATTERN.sub(lambda match: match[0].upper(), text)


def _extract_consonants(hangul_name: str) -> str:
    """Reduce a name to consonant classes. Its Latin letters, as in FT아일랜드, are read too."""
    consonants = "".join(
        CLASSES_BY_JAMO.get(character) or READINGS_BY_CHARACTER.get(character, [""])[0]
        for character in _decompose_text(hangul_name)
    )
    return re.sub(r"(.)\1+", r"\1", consonants)


def _decompose_text(text: str) -> str:
    return unicodedata.normalize("NFKD", text).lower()
