"""Text operations for comparing headers, titles and artist names."""

import re
import unicodedata
from functools import cache

NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")
PARENTHESIS_PATTERN = re.compile(r"([()（）\[\]])")


@cache
def normalize_text(text: str) -> str:
    """Return a comparison key without case, width, spaces and punctuation.

    Text that is only punctuation, such as the title `!!!`, keeps its punctuation.
    """
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    return NON_ALPHANUMERIC_PATTERN.sub("", folded_text) or folded_text.strip()


def split_parentheses(text: str) -> list[str]:
    """Split `text` at its outermost parentheses; odd indexes hold the enclosed segments.

    `A(B(C))D` gives `["A", "B(C)", "D"]`. An unclosed parenthesis extends to the end of `text`.
    """
    tokens = PARENTHESIS_PATTERN.split(text)
    if len(tokens) == 1:
        return tokens
    segments = [""]
    depth = 0
    for token in tokens:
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
