"""Adds to a song the Hangul readings that its other names do not already give."""

from collections.abc import Iterable
from dataclasses import replace
from functools import cache

import regex

from hangok.catalog.models import PerformerRecord
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.titles import parse_title
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.readings.names import list_readings
from hangok.importer.records import DerivedSong
from hangok.importer.text import contains_hangul, remove_duplicate_texts

KANA = regex.compile(r"[\p{Hiragana}\p{Katakana}]")


class ReadingBuilder:
    def __init__(self, listings: Iterable[Listing]) -> None:
        # A list's own spelling of a title is better than a dictionary's, and serves every artist.
        self._listed_readings = {
            listing.title.key: (reading,)
            for listing in listings
            for alias in listing.song.imported_title_aliases
            if contains_hangul(reading := parse_title(alias).main_title)
            and are_transliterations(listing.title.main_title, reading)
        }
        self._read_performers = cache(_add_performer_readings)

    def add_readings(self, listing: Listing, song: DerivedSong) -> DerivedSong:
        main_title = song.main_title or listing.song.title
        readings = self._listed_readings.get(listing.title.key) or list_readings(main_title)
        # A title of kanji alone may be Chinese, so its Japanese reading is not shown as fact.
        is_japanese = bool(readings and KANA.search(main_title))
        korean_title = song.korean_title or (readings[0] if is_japanese else None)
        known_titles = remove_duplicate_texts([korean_title or main_title, *song.title_aliases])
        subtitle_readings = list_readings(song.subtitle or "")
        all_titles = remove_duplicate_texts([*known_titles, *readings, *subtitle_readings])
        return song._replace(
            korean_title=korean_title,
            title_readings=all_titles[len(known_titles) :],
            performers=self._read_performers(song.performers),
        )


def _add_performer_readings(performers: tuple[PerformerRecord, ...]) -> tuple[PerformerRecord, ...]:
    return tuple(
        performer
        if any(map(contains_hangul, performer.aliases))
        else replace(performer, readings=list_readings(performer.name))
        for performer in performers
    )
