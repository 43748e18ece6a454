"""What the catalog says about each name: where it is credited, and how it is spelled."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from hangok.importer.derivation.credits import Mention, normalize_name
from hangok.importer.derivation.listings import Listing


class NameIndex:
    """All keys are normalized names."""

    def __init__(self, listings: Iterable[Listing]) -> None:
        self.listings_by_key: defaultdict[str, list[Listing]] = defaultdict(list)
        # The number of listings that have each mention.
        self.mention_counts: Counter[Mention] = Counter()
        for listing in listings:
            self.mention_counts.update(listing.mentions)
            for mention in listing.mentions:
                self.listings_by_key[mention.key].append(listing)
        self.spellings_by_key: dict[str, str] = {}
        self._qualified_keys: defaultdict[str, set[str]] = defaultdict(set)
        spelling_counts: Counter[tuple[str, str]] = Counter()
        for mention, count in self.mention_counts.items():
            spelling_counts[mention.key, mention.name] += count
            for text in (*mention.qualifiers, *mention.tags):
                self._qualified_keys[normalize_name(text)].add(mention.key)
        for (key, name), _ in spelling_counts.most_common():
            self.spellings_by_key.setdefault(key, name)

    def is_credited(self, key: str) -> bool:
        return key in self.spellings_by_key

    def list_qualified_keys(self, key: str) -> set[str]:
        """For EXO, return the keys of 백현 and 첸, from the credits 백현(EXO) and 첸(EXO)."""
        return self._qualified_keys.get(key, set())

    def count_listings(self, key: str) -> int:
        return len(self.listings_by_key.get(key, ()))

    def list_titles(self, key: str) -> set[str]:
        return {listing.title.key for listing in self.listings_by_key.get(key, ())}

    def count_confirmed_titles(self, key: str) -> int:
        """Count the titles that several brands list under this very name."""
        return count_titles_on_several_brands(self.listings_by_key.get(key, ()))


def count_titles_on_several_brands(listings: Iterable[Listing]) -> int:
    title_brands = {(listing.title.key, listing.song.brand) for listing in listings}
    brand_counts = Counter(title_key for title_key, _ in title_brands)
    return sum(count > 1 for count in brand_counts.values())
