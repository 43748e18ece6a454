"""Finds the works that default data names by title and artist."""

from collections import defaultdict
from collections.abc import Iterable

from hangok.importer.derivation.credits import normalize_name, parse_leads, split_compound_name
from hangok.importer.derivation.titles import parse_title
from hangok.importer.derivation.works import Work


class WorkFinder:
    def __init__(self, works: Iterable[Work]) -> None:
        self._works_by_title: defaultdict[str, list[Work]] = defaultdict(list)
        for work in works:
            for title_key in {listing.title.key for listing in work.listings}:
                self._works_by_title[title_key].append(work)

    def find_works(self, title: str, credit: str) -> list[Work]:
        """Return the works with this title proper whose leads best match `credit`, by any name."""
        names = [mention.name for mention in parse_leads(credit)]
        keys = {
            normalize_name(part) for name in names for part in [name, *split_compound_name(name)]
        }
        distances = {}
        for work in self._works_by_title.get(parse_title(title).key, ()):
            match_count = _count_matching_leads(work, keys)
            if match_count > 0:
                distances[work] = (-match_count, len(work.leads))
        return [work for work in distances if distances[work] == min(distances.values())]


def _count_matching_leads(work: Work, name_keys: set[str]) -> int:
    return sum(
        not name_keys.isdisjoint(map(normalize_name, (lead.name, *lead.aliases, *lead.nicknames)))
        for lead in work.leads
    )
