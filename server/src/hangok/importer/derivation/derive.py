"""Derives every song's fields and the browse lists from the imported catalog."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from hangok.catalog.models import BrowseListRecord
from hangok.catalog.schemas import Chart
from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.artists import identify_artists
from hangok.importer.derivation.browse_lists import BrowseListBuilder
from hangok.importer.derivation.chart_ranks import derive_chart_ranks
from hangok.importer.derivation.highest_notes import list_highest_notes
from hangok.importer.derivation.links import Links, link_songs
from hangok.importer.derivation.listings import parse_listings
from hangok.importer.derivation.performers import PerformerBuilder
from hangok.importer.derivation.popularity import find_known_tiers, score_songs
from hangok.importer.derivation.repertoires import classify_artists, classify_listings
from hangok.importer.derivation.title_fields import TitleFieldBuilder
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.work_ids import WorkIds, assign_work_ids
from hangok.importer.derivation.works import Work, group_works
from hangok.importer.readings.song_readings import ReadingBuilder
from hangok.importer.records import (
    CatalogEdit,
    DerivedSong,
    ImportedSong,
    RanksBySongId,
    StoredCatalog,
)


class Derivation(NamedTuple):
    # Lazy, so that the caller can discard each song that equals the stored one.
    songs: Iterator[tuple[ImportedSong, DerivedSong]]
    browse_lists: tuple[BrowseListRecord, ...]


def derive_catalog(
    edit: CatalogEdit, previous: StoredCatalog, default_data: DefaultData
) -> Derivation:
    """`previous` only keeps work IDs and links stable, so deriving again changes nothing."""
    catalog = edit.imported
    listings = parse_listings(catalog, default_data)
    artists = identify_artists(catalog, default_data, listings)
    # Its dictionary takes 90 MB until it returns, so it precedes the steps that keep more data.
    reading_builder = ReadingBuilder(artists)
    works = group_works(listings, artists, catalog)
    repertoires = classify_artists(works, classify_listings(listings))
    work_ids = assign_work_ids(works, edit, previous)
    links = link_songs(works, artists, catalog, previous.derived_songs)
    work_finder = WorkFinder(works)
    known_tiers = find_known_tiers(default_data.known_songs, work_finder)
    popularity = score_songs(works, catalog, links, known_tiers, work_ids.removed_song_ids_by_work)
    list_builder = BrowseListBuilder(catalog, works, popularity, links)
    song_builder = _SongBuilder(
        work_ids=work_ids,
        links=links,
        ranks=derive_chart_ranks(catalog, links, popularity),
        popularity=popularity,
        title_builder=TitleFieldBuilder(artists, work_finder, default_data, catalog),
        performer_builder=PerformerBuilder(artists),
        reading_builder=reading_builder,
    )
    return Derivation(
        songs=(pair for work in works for pair in song_builder.build_songs(work)),
        browse_lists=list_builder.build_lists(default_data.lists, work_finder, repertoires),
    )


@dataclass(frozen=True)
class _SongBuilder:
    work_ids: WorkIds
    links: Links
    ranks: dict[Chart, RanksBySongId]
    popularity: dict[str, int]
    title_builder: TitleFieldBuilder
    performer_builder: PerformerBuilder
    reading_builder: ReadingBuilder

    def build_songs(self, work: Work) -> Iterator[tuple[ImportedSong, DerivedSong]]:
        titles = self.title_builder.build_fields(work)
        for listing, version_label, title, highest_note in zip(
            work.listings, work.version_labels, titles, list_highest_notes(work), strict=True
        ):
            song = listing.song
            performers, artist_aliases = self.performer_builder.build_fields(listing, work)
            derived = DerivedSong(
                work_id=self.work_ids.ids_by_work[work],
                former_work_ids=self.work_ids.former_ids_by_song_id.get(song.id, ()),
                equivalent_song_ids=self.links.get(song.id, ()),
                performers=performers,
                artist_aliases=artist_aliases,
                main_title=None if title.main_title == song.title else title.main_title,
                subtitle=title.subtitle,
                version_label=version_label,
                title_aliases=title.title_aliases,
                korean_title=title.korean_title,
                series=title.series,
                series_aliases=title.series_aliases,
                popularity=self.popularity[song.id],
                new_rank=self.ranks["new"].get(song.id),
                popular_rank=self.ranks["popular"].get(song.id),
                classic_rank=self.ranks["classic"].get(song.id),
                highest_note=highest_note,
            )
            yield song, self.reading_builder.add_readings(listing, derived)
