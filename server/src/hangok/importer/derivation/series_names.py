"""Gives each series one spelling, and collects its other names."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from hangok.catalog.schemas import MAX_ALIAS_COUNT
from hangok.importer.defaults import AliasedName
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.series import parse_series
from hangok.importer.text import normalize_text, remove_duplicate_texts, split_parentheses

# A later season has the aliases of the first: 슬기로운 의사생활 시즌2, 鬼滅の刃 遊郭編.
SEASON_PATTERN = re.compile(
    r"\s?(?:시즌|season|part|第)?\s?\d{1,2}[기부期]?$"
    r"|\s\S*[編篇편]$|\s(?:the )?\w+ season$|\sI{2,3}$",
    re.IGNORECASE,
)


class SeriesNames:
    def __init__(
        self,
        listings: Sequence[Listing],
        default_aliases: Iterable[AliasedName],
        removed_aliases: Iterable[tuple[str, str]],
    ) -> None:
        self._removed_key_pairs = [tuple(map(normalize_text, pair)) for pair in removed_aliases]
        name_counts: Counter[str] = Counter()
        self._aliases_by_key: defaultdict[str, list[str]] = defaultdict(list)
        for listing in listings:
            if listing.title.series_names:
                name, *aliases = listing.title.series_names
                name_counts[name] += 1
                self._aliases_by_key[normalize_text(name)] += aliases + _parse_aliases(listing)
        for name, default_names in default_aliases:
            for key in {normalize_text(text) for text in (name, *default_names)}:
                self._aliases_by_key[key] += [name, *default_names]
        # The most common spelling that has spaces, or else the most common one.
        best_spellings: dict[str, str] = {}
        for name in sorted(name_counts, key=lambda name: (" " not in name, -name_counts[name])):
            best_spellings.setdefault(normalize_text(name), name)
        self._names_by_spelling = {
            name: self._list_names(best_spellings[normalize_text(name)]) for name in name_counts
        }

    def find_names(self, series_names: Sequence[str]) -> tuple[str | None, tuple[str, ...]]:
        """Return the spelling and the aliases for the `series_names` of a parsed title."""
        return self._names_by_spelling[series_names[0]] if series_names else (None, ())

    def _list_names(self, name: str) -> tuple[str, tuple[str, ...]]:
        keys = (normalize_text(name), normalize_text(SEASON_PATTERN.sub("", name)))
        aliases = [alias for key in keys for alias in self._aliases_by_key.get(key, ())]
        all_keys = {*keys, *map(normalize_text, aliases)}
        removed_keys = {alias_key for key, alias_key in self._removed_key_pairs if key in all_keys}
        aliases = [alias for alias in aliases if normalize_text(alias) not in removed_keys]
        return name, remove_duplicate_texts([name, *aliases])[1 : MAX_ALIAS_COUNT + 1]


def _parse_aliases(listing: Listing) -> list[str]:
    """Return the series in the listing's title aliases, such as `홍련화(귀멸의 칼날 OP)`."""
    return [
        name
        for alias in listing.song.imported_title_aliases
        for segment in split_parentheses(alias)[1::2]
        for name in parse_series(segment) or ()
    ]
