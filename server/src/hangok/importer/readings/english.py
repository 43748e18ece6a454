"""Writes English phonemes in Hangul, much as the Korean loanword rules do."""

from hangok.importer.readings.pronunciation import Phoneme
from hangok.importer.readings.syllables import (
    W_VOWELS,
    Y_VOWELS,
    Syllable,
    add_final,
    join_syllables,
)

VOWELS = {
    "i": "ㅣ", "ɪ": "ㅣ", "ɛ": "ㅔ", "æ": "ㅐ", "ɑ": "ㅏ", "ɔ": "ㅗ", "ʊ": "ㅜ", "u": "ㅜ",
    "ʌ": "ㅓ", "ə": "ㅓ", "ɚ": "ㅓ", "eɪ": "ㅔㅣ", "aɪ": "ㅏㅣ", "aʊ": "ㅏㅜ",
    "oʊ": "ㅗ", "ɔɪ": "ㅗㅣ",
}  # fmt: skip
CONSONANTS = {
    "p": "ㅍ", "b": "ㅂ", "t": "ㅌ", "d": "ㄷ", "k": "ㅋ", "ɡ": "ㄱ", "f": "ㅍ", "v": "ㅂ",
    "θ": "ㅅ", "ð": "ㄷ", "s": "ㅅ", "z": "ㅈ", "ʃ": "ㅅ", "ʒ": "ㅈ", "t͡ʃ": "ㅊ", "d͡ʒ": "ㅈ",
    "h": "ㅎ", "m": "ㅁ", "n": "ㄴ", "ŋ": "ㅇ", "l": "ㄹ", "ɹ": "ㄹ",
}  # fmt: skip
GLIDES = {"j": Y_VOWELS, "w": W_VOWELS}
SONORANT_FINALS = {"m": "ㅁ", "n": "ㄴ", "ŋ": "ㅇ", "l": "ㄹ"}
STOP_FINALS = {"p": "ㅂ", "t": "ㅅ", "k": "ㄱ"}
SHORT_VOWELS = {"ɪ", "ɛ", "æ", "ɑ", "ʊ", "ʌ", "ə"}
PALATALS = {"ʃ", "ʒ", "t͡ʃ", "d͡ʒ"}
# Koreans write these vowels as they are spelled: 로맨틱, 티켓, 톰보이.
SPELLED_VOWELS = {
    ("ə", "e"): "ㅔ", ("ə", "i"): "ㅣ", ("ə", "o"): "ㅗ", ("ɑ", "o"): "ㅗ", ("ʌ", "a"): "ㅏ",
}  # fmt: skip


def write_in_hangul(phonemes: list[Phoneme]) -> str:
    """Return, for example, 다이너마이트 for the phonemes of dynamite."""
    sounds = _rewrite_sounds(phonemes)
    syllables: list[Syllable] = []
    initial = "ㅇ"
    glide: dict[str, str] = {}
    for index, (symbol, vowels) in enumerate(sounds):
        previous = sounds[index - 1][0] if index > 0 else ""
        following = sounds[index + 1][0] if index + 1 < len(sounds) else ""
        if vowels:
            syllables.append(Syllable(initial, glide.get(vowels[0], vowels[0])))
            syllables += [Syllable("ㅇ", vowel) for vowel in vowels[1:]]
            initial, glide = "ㅇ", {}
        elif symbol in GLIDES:
            glide = GLIDES[symbol]
        elif _starts_syllable(symbol, following):
            if symbol == "l":
                add_final(syllables, "ㄹ")
            initial, glide = CONSONANTS[symbol], Y_VOWELS if symbol == "ʃ" else {}
        elif not add_final(syllables, _get_final(previous, symbol, following)):
            syllables.append(Syllable(CONSONANTS[symbol], "ㅣ" if symbol in PALATALS else "ㅡ"))
    return join_syllables(syllables)


def _rewrite_sounds(phonemes: list[Phoneme]) -> list[tuple[str, str]]:
    """Return each symbol with its Hangul vowels, after the rules that add or drop a sound."""
    symbols = ["", *(phoneme.symbol for phoneme in phonemes), "", ""]
    sounds: list[tuple[str, str]] = []
    for index, phoneme in enumerate(phonemes):
        previous, symbol, following, second_following = symbols[index : index + 4]
        if symbol == "ɹ" and following not in VOWELS:
            # 치어 and 모어, but 스타 and 스톰.
            if previous in ("ɪ", "i", "ɛ", "ʊ", "aɪ") or (previous == "ɔ" and not following):
                sounds.append(("ɚ", "ㅓ"))
            elif previous == "ɑ":
                # The vowel is long, so a stop after it is a syllable: 하트, not 핫.
                sounds[-1] = ("ɚ", "ㅏ")
        elif symbol == "ə" and following in ("l", "n") and second_following in ("", "z"):
            sounds.append((symbol, _get_last_weak_vowel(phoneme, previous, following)))
        elif symbol == "ə" and not following:
            sounds.append((symbol, "ㅏ" if phoneme.letters == "a" else "ㅓ"))
        elif symbol == "u" and phoneme.letters.startswith(("ew", "u")) and previous in ("n", "s"):
            sounds.append((symbol, "ㅠ"))
        else:
            sounds.append((symbol, SPELLED_VOWELS.get(phoneme, VOWELS.get(symbol, ""))))
            if symbol == "ɚ" and following in VOWELS:
                sounds.append(("ɹ", ""))
    return sounds


def _get_last_weak_vowel(phoneme: Phoneme, previous: str, following: str) -> str:
    """Return the vowel of a weak last syllable, as in 리틀, 헤븐, 엔젤, 어텐션 and 뷰티풀."""
    if previous in PALATALS or previous in VOWELS or phoneme.letters in ("a", "o", "i"):
        return "ㅔ" if phoneme.letters == "e" else "ㅓ"
    return "ㅜ" if (previous, following) == ("f", "l") else "ㅡ"


def _starts_syllable(symbol: str, following: str) -> bool:
    if symbol == "ŋ":
        return False
    # 퀸, but 스위트.
    return following in VOWELS or following == "j" or (following == "w" and symbol in "kɡh")


def _get_final(previous: str, symbol: str, following: str) -> str:
    """Return the final that `symbol` becomes, or an empty string if it needs its own syllable."""
    if symbol in STOP_FINALS and previous in SHORT_VOWELS and following not in ("l", "ɹ", "m", "n"):
        return STOP_FINALS[symbol]
    return SONORANT_FINALS.get(symbol, "")
