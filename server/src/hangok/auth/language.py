import re
from typing import Annotated

from fastapi import Depends, Header

from hangok.schemas import Language

SUPPORTED_LANGUAGE_PATTERN = re.compile(r"(?:^|,)\s*(en|ko)\b")


async def select_language(accept_language: Annotated[str, Header()] = "en") -> Language:
    """Return the first supported language in `accept_language`, or English."""
    match = SUPPORTED_LANGUAGE_PATTERN.search(accept_language.lower())
    return "ko" if match and match.group(1) == "ko" else "en"


RequestLanguage = Annotated[Language, Depends(select_language)]
