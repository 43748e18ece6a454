"""Converts between the names of musical notes and MIDI note numbers."""

import re

from hangok.importer.tables.cells import parse_text

SEMITONES_BY_LETTER = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
LETTERS_BY_SYLLABLE = dict(zip("도레미파솔라시", SEMITONES_BY_LETTER, strict=True))
SEMITONES_BY_ACCIDENTAL = {"": 0, "#": 1, "♯": 1, "＃": 1, "샵": 1, "b": -1, "♭": -1, "플랫": -1}
ACCIDENTAL = "|".join(SEMITONES_BY_ACCIDENTAL)
SCIENTIFIC_PATTERN = re.compile(rf"([A-Ga-g])({ACCIDENTAL})(\d)")
KOREAN_PATTERN = re.compile(rf"(\d)옥(?:타브)?([도레미파솔라시])({ACCIDENTAL})")
# 2옥타브 라 is A4.
KOREAN_OCTAVE_OFFSET = 2
# From C2 to C8.
NOTE_RANGE = range(36, 109)


def parse_note(cell: object) -> int | None:
    """Return 70 for `Bb4`, `A#4`, `2옥타브 라#` or `2옥 라#`, and None for an empty cell."""
    text = parse_text(cell).replace(" ", "")
    if not text:
        return None
    if match := SCIENTIFIC_PATTERN.fullmatch(text):
        letter, accidental, octave = match[1].upper(), match[2], int(match[3])
    elif match := KOREAN_PATTERN.fullmatch(text):
        letter, accidental = LETTERS_BY_SYLLABLE[match[2]], match[3]
        octave = int(match[1]) + KOREAN_OCTAVE_OFFSET
    else:
        raise ValueError("expected a note such as A4, Bb4, 2옥타브 라# or 2옥 라")
    note = 12 * (octave + 1) + SEMITONES_BY_LETTER[letter] + SEMITONES_BY_ACCIDENTAL[accidental]
    if note not in NOTE_RANGE:
        raise ValueError("expected a note from C2 (0옥타브 도) to C8 (6옥타브 도)")
    return note


def format_note(note: int) -> str:
    """Return `A#4` for 70."""
    octave, semitone = divmod(note - 12, 12)
    letter = [letter for letter, value in SEMITONES_BY_LETTER.items() if value <= semitone][-1]
    return f"{letter}{'#' * (semitone - SEMITONES_BY_LETTER[letter])}{octave}"
