"""Builds the browse lists for each brand: the operator's, the derived and the default ones."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from hangok.catalog.models import BrowseListRecord
from hangok.importer.defaults import DefaultList
from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.genre_lists import GenreList, list_genres
from hangok.importer.derivation.links import Links
from hangok.importer.derivation.repertoires import Repertoire
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.works import Work
from hangok.importer.records import ImportedCatalog, ImportedList

# A derived or default list with fewer songs on a brand is hidden there.
MIN_SONG_COUNT = 10


@dataclass(frozen=True)
class BrowseListBuilder:
    catalog: ImportedCatalog
    works: Sequence[Work]
    popularity: Mapping[str, int]
    links: Links

    def build_lists(
        self,
        default_lists: Iterable[DefaultList],
        work_finder: WorkFinder,
        repertoires: Mapping[Artist, Repertoire],
    ) -> tuple[BrowseListRecord, ...]:
        """An imported list replaces the list that has its ID, and otherwise comes first."""
        ranked_works = sorted(self.works, key=self._get_work_popularity, reverse=True)
        lists = [
            self._build_list(genre, genre.works) for genre in list_genres(ranked_works, repertoires)
        ]
        for default_list in default_lists:
            matches = (work_finder.find_works(*song) for song in default_list.songs)
            works = [max(works, key=self._get_work_popularity) for works in matches if works]
            lists.append(self._build_list(default_list, works))
        built_in_lists = {record.id: record for record in lists}
        imported_lists = self._build_imported_lists()
        list_ids = [list_id for list_id in imported_lists if list_id not in built_in_lists]
        records = built_in_lists | imported_lists
        ordered_records = (records[list_id] for list_id in [*list_ids, *built_in_lists])
        return tuple(record for record in ordered_records if record.song_ids_by_brand)

    def _get_work_popularity(self, work: Work) -> int:
        return max(self.popularity[listing.song.id] for listing in work.listings)

    def _build_list(self, source: GenreList | DefaultList, works: list[Work]) -> BrowseListRecord:
        song_ids_by_brand = {}
        for brand in self.catalog.brands:
            best_ids = (self._find_best_song_id(work, brand) for work in works)
            song_ids = tuple(dict.fromkeys(filter(None, best_ids)))
            if len(song_ids) >= MIN_SONG_COUNT:
                song_ids_by_brand[brand] = song_ids
        return BrowseListRecord(source.id, source.name_ko, source.name_en, song_ids_by_brand)

    def _find_best_song_id(self, work: Work, brand: str) -> str | None:
        song_ids = (listing.song.id for listing in work.listings if listing.song.brand == brand)
        return max(song_ids, key=self.popularity.__getitem__, default=None)

    def _build_imported_lists(self) -> dict[str, BrowseListRecord]:
        works_by_song_id = {
            listing.song.id: work for work in self.works for listing in work.listings
        }
        records = {}
        for list_id, imported_list in self.catalog.lists.items():
            song_ids_by_brand = {}
            for brand in self.catalog.brands:
                song_ids_by_work: dict[Work, str] = {}
                for song_id in self._list_song_ids(imported_list, brand):
                    song_ids_by_work.setdefault(works_by_song_id[song_id], song_id)
                if song_ids_by_work:
                    song_ids_by_brand[brand] = tuple(song_ids_by_work.values())
            names = (imported_list.name_ko, imported_list.name_en)
            records[list_id] = BrowseListRecord(list_id, *names, song_ids_by_brand)
        return records

    def _list_song_ids(self, imported_list: ImportedList, brand: str) -> list[str]:
        """Order the list's songs of `brand`, or if it has none, the links of its other songs."""
        ranks, songs = imported_list.ranks_by_song_id, self.catalog.songs
        song_ids = sorted(filter(songs.__contains__, ranks), key=lambda key: (ranks[key], key))
        linked_ids = [linked_id for song_id in song_ids for linked_id in self.links[song_id]]
        return [song_id for song_id in song_ids if songs[song_id].brand == brand] or [
            song_id for song_id in linked_ids if songs[song_id].brand == brand
        ]
