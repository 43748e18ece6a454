"""Reads a file as text."""

import re
from pathlib import Path

import charset_normalizer

from hangok.importer.errors import ImportRefusedError

ENCODINGS = ["utf_8", "cp949", "utf_16"]
ENCODING_ADVICE = "Save it as CSV UTF-8, or pass --encoding, such as shift_jis, gbk or cp1252."
# What other encodings become when read as CP949, apart from rare syllables: EUC-JP gives loose
# jamo, GBK mixes Hangul with hanja, and CP1252 puts a syllable within a Latin word.
MISREAD_PATTERN = re.compile(
    "[ㄱ-ㆎ]|[가-힣][一-鿿]|[一-鿿][가-힣]|(?<=[A-Za-z])[가-힣](?=[A-Za-z])"
)
MAX_MISREAD_SHARE = 0.25


def read_text(file_path: Path, encoding: str | None) -> str:
    if encoding:
        try:
            return file_path.read_bytes().decode(encoding).removeprefix("\ufeff")
        except UnicodeError as error:
            raise ImportRefusedError(f"The file is not {encoding} text: {error}.") from error
    # threshold=1 keeps a valid decoding that mixes scripts and symbols, as song titles do.
    matches = charset_normalizer.from_path(file_path, cp_isolation=ENCODINGS, threshold=1)
    # Accented Latin letters in UTF-8 are also valid CP949, which the library can rank higher.
    match = next((match for match in matches if match.encoding == "utf_8"), matches.best())
    if match is None or (match.encoding == "cp949" and _is_misread(str(match))):
        raise ImportRefusedError(
            "The file is not UTF-8, CP949 or UTF-16 text, or it is cut off within a character. "
            + ENCODING_ADVICE
        )
    return str(match)


def _is_misread(text: str) -> bool:
    """Almost any Shift-JIS text is valid CP949, in which さくら reads as 궠궘귞."""
    characters = [character for character in text if not character.isascii()]
    # The 2,350 common syllables take 2 bytes in EUC-KR, and the others 8.
    rare_count = sum(len(character.encode("euc_kr", "replace")) > 2 for character in characters)
    return rare_count + len(MISREAD_PATTERN.findall(text)) > MAX_MISREAD_SHARE * len(characters)
