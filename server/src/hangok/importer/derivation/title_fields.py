"""Derives each listing's title fields from what all listings of its work say."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

from hangok.catalog.schemas import MAX_ALIAS_COUNT, MAX_TEXT_LENGTH
from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.series_names import SeriesNames
from hangok.importer.derivation.titles import ParsedTitle, parse_title
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.works import Work
from hangok.importer.text import (
    contains_hangul,
    is_japanese_or_chinese,
    normalize_text,
    remove_duplicate_texts,
)

HANGUL_SPACE_PATTERN = re.compile("[가-힣] [가-힣]")


class TitleFields(NamedTuple):
    main_title: str
    subtitle: str | None
    title_aliases: tuple[str, ...]
    korean_title: str | None
    series: str | None
    series_aliases: tuple[str, ...]


class TitleFieldBuilder:
    def __init__(
        self, listings: Sequence[Listing], work_finder: WorkFinder, default_data: DefaultData
    ) -> None:
        self._series_names = SeriesNames(listings, default_data.series_aliases)
        self._default_aliases: defaultdict[Work, list[str]] = defaultdict(list)
        for title, artist, aliases in default_data.title_aliases:
            for work in work_finder.find_works(title, artist):
                self._default_aliases[work] += aliases
        # A reading depends only on the title, so it also serves covers.
        self._readings_by_title = {
            listing.title.key: reading
            for listing in reversed(listings)
            if is_japanese_or_chinese(listing.title.main_title)
            and (reading := _find_hangul(_parse_imported_aliases([listing])))
        }

    def build_fields(self, listing: Listing, work: Work) -> TitleFields:
        listings = [listing, *(other for other in work.listings if other is not listing)]
        titles = [other.title for other in listings]
        main_title = _complete_main_title(listing.title, titles)
        subtitle = next((title.subtitles[0] for title in titles if title.subtitles), None)
        if subtitle and normalize_text(subtitle) == normalize_text(main_title):
            subtitle = None
        aliases = [*_parse_imported_aliases(listings), *self._default_aliases.get(work, ())]
        other_titles = [title.main_title for title in titles if not title.is_cut]
        known_titles = remove_duplicate_texts([main_title, *listing.title.subtitles])
        all_titles = remove_duplicate_texts([*known_titles, *aliases, *other_titles])
        series = next((title.series_names[0] for title in titles if title.series_names), None)
        korean_title = None
        if is_japanese_or_chinese(main_title):
            korean_title = _find_hangul(aliases) or self._readings_by_title.get(listing.title.key)
        return TitleFields(
            main_title=main_title,
            subtitle=subtitle,
            title_aliases=all_titles[len(known_titles) :][:MAX_ALIAS_COUNT],
            korean_title=korean_title,
            series=self._series_names.get_spelling(series) if series else None,
            series_aliases=self._series_names.list_aliases(series) if series else (),
        )


def _complete_main_title(title: ParsedTitle, work_titles: Sequence[ParsedTitle]) -> str:
    """Return the title proper, with the ending and the word spacing of the work's other titles."""
    if title.is_cut:
        longer_titles = (other for other in work_titles if other.key.startswith(title.key))
        title = max(longer_titles, key=lambda other: len(other.key))
    if not HANGUL_SPACE_PATTERN.search(title.main_title):
        for other in work_titles:
            is_same_text = other.key == title.key or (
                other.is_cut and title.key.startswith(other.key)
            )
            if is_same_text and " " in other.main_title:
                return _copy_spaces(title.main_title, other.main_title)[:MAX_TEXT_LENGTH]
    return title.main_title


def _copy_spaces(text: str, spaced_text: str) -> str:
    """Insert spaces next to the Hangul of `text` where `spaced_text` starts a word."""
    word_offsets = set()
    letter_count = 0
    for word in spaced_text.split():
        word_offsets.add(letter_count)
        letter_count += sum(map(str.isalnum, word))
    result = ""
    letter_count = 0
    for character in text:
        if character.isalnum():
            is_unspaced = result and not result.endswith((" ", "(", "'", '"'))
            is_hangul_boundary = contains_hangul(result[-1:] + character)
            if letter_count in word_offsets and is_unspaced and is_hangul_boundary:
                result += " "
            letter_count += 1
        result += character
    return result


def _parse_imported_aliases(listings: Iterable[Listing]) -> Iterator[str]:
    """Yield the titles in each alias. One such as `(주술회전 OP)` has only a series."""
    for listing in listings:
        for alias in listing.song.imported_title_aliases:
            title = parse_title(alias)
            if not (title.main_title == alias and alias.startswith("(") and alias.endswith(")")):
                yield title.main_title
            yield from title.subtitles


def _find_hangul(texts: Iterable[str]) -> str | None:
    return next(filter(contains_hangul, texts), None)
