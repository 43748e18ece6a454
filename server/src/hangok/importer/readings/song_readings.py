"""Adds to a song the Hangul readings that its other names do not already give."""

from dataclasses import replace
from functools import cache, partial

from hangok.catalog.models import PerformerRecord
from hangok.importer.derivation.artists import ArtistsByListing
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.titles import parse_title
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.readings.names import NameReader
from hangok.importer.records import DerivedSong
from hangok.importer.text import KANA_PATTERN, contains_hangul, remove_duplicate_texts


class ReadingBuilder:
    def __init__(self, artists: ArtistsByListing) -> None:
        self._name_reader = NameReader(
            name
            for listing, singers in artists.items()
            for name in (
                listing.title.main_title,
                *listing.title.subtitles,
                *(singer.name for singer in singers),
            )
        )
        # A list's own spelling of a title is better than a dictionary's, and serves every artist.
        self._listed_readings = {
            listing.title.key: (reading,)
            for listing in artists
            for alias in listing.song.imported_title_aliases
            if contains_hangul(reading := parse_title(alias).main_title)
            and are_transliterations(listing.title.main_title, reading)
        }
        self._read_performers = cache(partial(_add_performer_readings, self._name_reader))

    def add_readings(self, listing: Listing, song: DerivedSong) -> DerivedSong:
        main_title = song.main_title or listing.song.title
        readings = self._listed_readings.get(listing.title.key) or self._name_reader.list_readings(
            main_title
        )
        # A title of kanji alone may be Chinese, so its Japanese reading is not shown as fact.
        is_japanese = bool(readings and KANA_PATTERN.search(main_title))
        korean_title = song.korean_title or (readings[0] if is_japanese else None)
        known_titles = remove_duplicate_texts([korean_title or main_title, *song.title_aliases])
        subtitle_readings = self._name_reader.list_readings(song.subtitle or "")
        all_titles = remove_duplicate_texts([*known_titles, *readings, *subtitle_readings])
        return song._replace(
            korean_title=korean_title,
            title_readings=all_titles[len(known_titles) :],
            performers=self._read_performers(song.performers),
        )


def _add_performer_readings(
    name_reader: NameReader, performers: tuple[PerformerRecord, ...]
) -> tuple[PerformerRecord, ...]:
    return tuple(
        performer
        if any(map(contains_hangul, performer.aliases))
        else replace(performer, readings=name_reader.list_readings(performer.name))
        for performer in performers
    )
