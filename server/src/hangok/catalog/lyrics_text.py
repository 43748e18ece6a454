"""Compares lyrics without case, width, spacing and punctuation."""

import unicodedata
from bisect import bisect_left, bisect_right
from functools import lru_cache
from itertools import accumulate
from typing import NamedTuple

# The most characters of a line that an excerpt has before and after the match.
MAX_CONTEXT_LENGTH = 30
LINE_SEPARATOR = " / "
CACHED_CHARACTER_COUNT = 50_000


class Excerpt(NamedTuple):
    line: str
    matched_text: str


def normalize_lyrics(text: str) -> str:
    """Return only the letters and digits. `lyrics.search_text` stores the result."""
    return "".join(map(_normalize_character, unicodedata.normalize("NFC", text)))


def build_excerpt(lyrics: str, search_key: str) -> Excerpt:
    """Return the lines of the first match. `lyrics` is NFC text that contains `search_key`."""
    keys = list(map(_normalize_character, lyrics))
    key_offset = "".join(keys).find(search_key)
    key_end_offsets = list(accumulate(map(len, keys)))
    start = bisect_right(key_end_offsets, key_offset)
    end = bisect_left(key_end_offsets, key_offset + len(search_key)) + 1
    prefix = lyrics[:start].rpartition("\n")[2]
    suffix = lyrics[end:].partition("\n")[0]
    if len(prefix) > MAX_CONTEXT_LENGTH:
        prefix = f"…{prefix[-MAX_CONTEXT_LENGTH:]}"
    if len(suffix) > MAX_CONTEXT_LENGTH:
        suffix = f"{suffix[:MAX_CONTEXT_LENGTH]}…"
    matched_text = LINE_SEPARATOR.join(filter(None, lyrics[start:end].split("\n")))
    return Excerpt(prefix + matched_text + suffix, matched_text)


@lru_cache(maxsize=CACHED_CHARACTER_COUNT)
def _normalize_character(character: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", character).casefold()))
