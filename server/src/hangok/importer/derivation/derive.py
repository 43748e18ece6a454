"""Derives every song's fields from the imported catalog."""

from collections.abc import Iterator

from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.artists import identify_artists
from hangok.importer.derivation.chart_ranks import derive_chart_ranks
from hangok.importer.derivation.links import link_songs
from hangok.importer.derivation.listings import parse_listings
from hangok.importer.derivation.performers import PerformerBuilder
from hangok.importer.derivation.popularity import find_known_tiers, score_songs
from hangok.importer.derivation.title_fields import TitleFieldBuilder
from hangok.importer.derivation.work_finder import WorkFinder
from hangok.importer.derivation.work_ids import assign_work_ids
from hangok.importer.derivation.works import group_works
from hangok.importer.readings.song_readings import ReadingBuilder
from hangok.importer.records import CatalogEdit, DerivedSong, ImportedSong, StoredCatalog


def derive_songs(
    edit: CatalogEdit, previous: StoredCatalog, default_data: DefaultData
) -> Iterator[tuple[ImportedSong, DerivedSong]]:
    """Yield each song of `edit` with its derived fields.

    `previous` only keeps work IDs and links stable, so deriving a result again does not change it.
    """
    catalog = edit.imported
    listings = parse_listings(catalog, default_data)
    artists = identify_artists(catalog, default_data, listings)
    works = group_works(listings, artists)
    work_ids = assign_work_ids(works, edit, previous)
    links = link_songs(works, artists, catalog, previous.derived_songs)
    ranks = derive_chart_ranks(catalog, links)
    work_finder = WorkFinder(works)
    known_tiers = find_known_tiers(default_data.known_songs, work_finder)
    popularity = score_songs(works, catalog, links, known_tiers, work_ids.removed_song_ids_by_work)
    title_builder = TitleFieldBuilder(listings, work_finder, default_data)
    performer_builder = PerformerBuilder(artists)
    reading_builder = ReadingBuilder(listings)

    for work in works:
        titles = title_builder.build_fields(work)
        for listing, version_label, title in zip(
            work.listings, work.version_labels, titles, strict=True
        ):
            song = listing.song
            performers, artist_aliases = performer_builder.build_fields(listing, work)
            derived = DerivedSong(
                work_id=work_ids.ids_by_work[work],
                former_work_ids=work_ids.former_ids_by_song_id.get(song.id, ()),
                equivalent_song_ids=links.get(song.id, ()),
                performers=performers,
                artist_aliases=artist_aliases,
                main_title=None if title.main_title == song.title else title.main_title,
                subtitle=title.subtitle,
                version_label=version_label,
                title_aliases=title.title_aliases,
                korean_title=title.korean_title,
                series=title.series,
                series_aliases=title.series_aliases,
                popularity=popularity[song.id],
                new_rank=ranks["new"].get(song.id),
                popular_rank=ranks["popular"].get(song.id),
                classic_rank=ranks["classic"].get(song.id),
            )
            yield song, reading_builder.add_readings(listing, derived)
