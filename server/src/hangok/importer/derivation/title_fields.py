"""Derives each listing's title fields from what all listings of its work say."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

from hangok.catalog.schemas import MAX_ALIAS_COUNT, MAX_TEXT_LENGTH
from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.series_names import SeriesNames
from hangok.importer.derivation.subtitles import remove_credits
from hangok.importer.derivation.titles import ParsedTitle, parse_title
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.works import Work
from hangok.importer.records import ImportedCatalog
from hangok.importer.text import (
    are_spelling_variants,
    contains_hangul,
    is_japanese_or_chinese,
    normalize_text,
    remove_duplicate_texts,
)

HANGUL_SPACE_PATTERN = re.compile("[가-힣] [가-힣]")
# A letter or digit with the punctuation that follows it.
LETTER_PATTERN = re.compile(r"^[\W_]*[^\W_][\W_]*|[^\W_][\W_]*")


class TitleFields(NamedTuple):
    main_title: str
    subtitle: str | None
    title_aliases: tuple[str, ...]
    korean_title: str | None
    series: str | None
    series_aliases: tuple[str, ...]


class TitleFieldBuilder:
    def __init__(
        self,
        artists: ArtistsByListing,
        work_finder: WorkFinder,
        default_data: DefaultData,
        catalog: ImportedCatalog,
    ) -> None:
        listings = list(artists)
        self._artists = artists
        self._series_names = SeriesNames(
            listings, default_data.series_aliases, catalog.list_corrections("remove_series_alias")
        )
        self._removed_keys_by_song_id: defaultdict[str, set[str]] = defaultdict(set)
        for song_id, alias in catalog.list_corrections("remove_title_alias"):
            self._removed_keys_by_song_id[song_id].add(normalize_text(alias))
        self._default_aliases: defaultdict[Work, list[str]] = defaultdict(list)
        for title, artist, aliases in default_data.title_aliases:
            for work in work_finder.find_works(title, artist):
                self._default_aliases[work] += aliases
        # The default data spells titles as released, and so confirms that 밤편지 has no space.
        self._confirmed_titles = {song.title for song in default_data.known_songs}
        # A reading depends only on the title, so it also serves covers.
        self._readings_by_title: dict[str, str] = {}
        for listing in listings:
            if is_japanese_or_chinese(listing.title.main_title):
                for reading in filter(contains_hangul, _parse_imported_aliases([listing])):
                    self._readings_by_title.setdefault(listing.title.key, reading)

    def build_fields(self, work: Work) -> Iterator[TitleFields]:
        """Yield the fields of each of `work.listings`. A listing's own title parts come first."""
        titles = list(dict.fromkeys(listing.title for listing in work.listings))
        aliases = remove_duplicate_texts(
            [*_parse_imported_aliases(work.listings), *self._default_aliases.get(work, ())]
        )
        removed_keys = [
            key
            for listing in work.listings
            for key in self._removed_keys_by_song_id.get(listing.song.id, ())
        ]
        aliases = _remove_titles(aliases, *removed_keys)
        subtitled = next((title for title in titles if title.subtitles), titles[0])
        with_series = next((title for title in titles if title.series_names), titles[0])
        for listing in work.listings:
            title = listing.title
            series_names = title.series_names or with_series.series_names
            series, series_aliases = self._series_names.find_names(series_names)
            subtitles = _remove_titles(title.subtitles or subtitled.subtitles, title.key)
            if series:
                subtitles = _remove_titles(subtitles, normalize_text(series))
            subtitles = remove_credits(subtitles, listing, self._artists[listing])
            yield TitleFields(
                main_title=self._choose_main_title(title, titles),
                subtitle=subtitles[0] if subtitles else None,
                title_aliases=_remove_titles(_list_aliases(title, aliases, titles), *removed_keys),
                korean_title=self._find_korean_title(title, aliases),
                series=series,
                series_aliases=series_aliases,
            )

    def _choose_main_title(self, title: ParsedTitle, work_titles: Sequence[ParsedTitle]) -> str:
        letters = title.main_title.replace(" ", "")
        for other in (title, *work_titles):
            is_confirmed = other.main_title in self._confirmed_titles
            if is_confirmed and other.main_title.replace(" ", "") == letters:
                return other.main_title
        return _add_spaces(_complete_title(title, work_titles), work_titles)

    def _find_korean_title(self, title: ParsedTitle, aliases: Iterable[str]) -> str | None:
        if not is_japanese_or_chinese(title.main_title):
            return None
        return next(filter(contains_hangul, aliases), self._readings_by_title.get(title.key))


def _list_aliases(
    title: ParsedTitle, aliases: tuple[str, ...], work_titles: Iterable[ParsedTitle]
) -> tuple[str, ...]:
    """Add the work's other titles, such as 레드썬 for Red Sun, but not their misspellings."""
    other_titles = [
        other.main_title
        for other in work_titles
        if other.key != title.key
        and not (title.is_cut or other.is_cut or are_spelling_variants(title.key, other.key))
    ]
    all_aliases = remove_duplicate_texts([*aliases, *other_titles]) if other_titles else aliases
    return _remove_titles(all_aliases, title.key)[:MAX_ALIAS_COUNT]


def _remove_titles(texts: tuple[str, ...], *keys: str) -> tuple[str, ...]:
    return tuple(text for text in texts if normalize_text(text) not in keys) if keys else texts


def _complete_title(title: ParsedTitle, work_titles: Iterable[ParsedTitle]) -> ParsedTitle:
    """Return the longest of `work_titles` that continues `title`, if that was cut off."""
    if not title.is_cut:
        return title
    continuations = (other for other in work_titles if other.key.startswith(title.key))
    return max([title, *continuations], key=lambda other: len(other.key))


def _add_spaces(title: ParsedTitle, work_titles: Iterable[ParsedTitle]) -> str:
    """Return the title proper. An unspaced Korean one takes the spacing of another listing."""
    text = title.main_title
    if contains_hangul(text) and not HANGUL_SPACE_PATTERN.search(text):
        for other in work_titles:
            has_same_letters = (
                title.key.startswith(other.key) if other.is_cut else title.key == other.key
            )
            if has_same_letters and other.main_title.count(" ") > text.count(" "):
                return _copy_spaces(text, other.main_title)[:MAX_TEXT_LENGTH]
    return text


def _copy_spaces(text: str, spaced_text: str) -> str:
    """Add a space after each letter of `text` that ends a word in `spaced_text`."""
    letters: list[str] = LETTER_PATTERN.findall(text)
    for index, spaced_letter in enumerate(LETTER_PATTERN.findall(spaced_text)[: len(letters) - 1]):
        is_next_to_hangul = contains_hangul(letters[index] + letters[index + 1])
        if " " in spaced_letter and is_next_to_hangul and letters[index][-1] not in " (":
            letters[index] += " "
    return "".join(letters)


def _parse_imported_aliases(listings: Iterable[Listing]) -> Iterator[str]:
    """Yield the titles in each alias. One such as `(주술회전 OP)` has only a series."""
    for listing in listings:
        for alias in listing.song.imported_title_aliases:
            title = parse_title(alias)
            if title.main_title != alias or not alias.startswith("("):
                yield title.main_title
            yield from title.subtitles
