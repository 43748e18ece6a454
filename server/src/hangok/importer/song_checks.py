"""Refuses changes to stored songs that are probably mistakes."""

import re
from collections.abc import Collection, Container

from hangok.catalog.song_ids import build_song_id
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.records import ImportedCatalog, ImportedSong
from hangok.importer.text import normalize_text

# A file may reassign this many numbers, or this share of the existing numbers that it lists.
MAX_REASSIGNED_COUNT = 2
MAX_REASSIGNED_SHARE = 0.1
# Text that a spreadsheet reads as a number, date or time and saves differently: 0310, +82, 24/7.
CONVERTIBLE_TEXT_PATTERN = re.compile(r"[0+]\d+|\d+\.\d*0|\d{1,4}(?:[-/:]\d{1,4}){1,2}")


def check_song_list(
    songs: Collection[ImportedSong],
    reassigned_ids: Container[str],
    brand: str,
    catalog: ImportedCatalog,
) -> None:
    if not songs:
        raise ImportRefusedError("The file has a header but no songs.")
    existing_songs = [song for song in songs if song.id in catalog.songs]
    reassigned_songs = [song for song in existing_songs if song.id in reassigned_ids]
    max_count = max(MAX_REASSIGNED_COUNT, MAX_REASSIGNED_SHARE * len(existing_songs))
    if len(reassigned_songs) > max_count:
        song = reassigned_songs[0]
        raise ImportRefusedError(
            f"The file would give {len(reassigned_songs):,} of {len(existing_songs):,} existing "
            f"{brand} numbers to other songs. For example, {song.number} would change "
            f"from {_describe_song(catalog.songs[song.id])} to {_describe_song(song)}.\n"
            f"{_describe_likely_cause(songs, brand, catalog)} "
            "If the change is intended, pass --force."
        )


def check_converted_text(row_number: int, stored_song: ImportedSong, song: ImportedSong) -> None:
    """Refuse a title or artist that a spreadsheet converted, such as 0310 to 310."""
    for column, stored_text, text, is_other_column_equal in [
        ("title", stored_song.title, song.title, stored_song.artist == song.artist),
        ("artist", stored_song.artist, song.artist, stored_song.title == song.title),
    ]:
        is_convertible = CONVERTIBLE_TEXT_PATTERN.fullmatch(stored_text)
        if text != stored_text and is_convertible and is_other_column_equal:
            reason = (
                f"a spreadsheet probably converted the stored {stored_text!r}; "
                "format the column as text, or pass --force if the change is intended"
            )
            raise InvalidCellError(row_number, column, text, reason)


def _describe_song(song: ImportedSong) -> str:
    return f"{song.title!r} by {song.artist!r}"


def _describe_likely_cause(
    songs: Collection[ImportedSong], brand: str, catalog: ImportedCatalog
) -> str:
    for other_brand in catalog.brands:
        match_count = _count_equal_titles(songs, other_brand, catalog)
        if other_brand != brand and match_count > len(songs) / 2:
            return f"The file matches the {other_brand} list: use --brand {other_brand}."
    return "The file is probably another brand's list (check --brand), or its numbers are shifted."


def _count_equal_titles(
    songs: Collection[ImportedSong], brand: str, catalog: ImportedCatalog
) -> int:
    """Count the `songs` whose numbers have the same title on `brand`."""
    return sum(
        normalize_text(stored_song.title) == normalize_text(song.title)
        for song in songs
        if (stored_song := catalog.songs.get(build_song_id(brand, song.number)))
    )
