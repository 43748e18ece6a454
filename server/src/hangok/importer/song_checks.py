"""Detects reassigned numbers, and refuses changes to stored songs that are probably mistakes."""

import re
from collections.abc import Collection, Iterable

from hangok.catalog.song_ids import build_song_id
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.snapshot import CatalogSnapshot, SongRecord
from hangok.importer.text import normalize_text

# A file may correct this many numbers, or this share of the existing numbers that it lists.
MAX_REASSIGNED_COUNT = 2
MAX_REASSIGNED_SHARE = 0.1
# Text that a spreadsheet reads as a number, date or time and saves differently: 0310, +82, 24/7.
CONVERTIBLE_TEXT_PATTERN = re.compile(r"[0+]\d+|\d+\.\d*0|\d{1,4}(?:[-/:]\d{1,4}){1,2}")


def check_song_list(songs: Collection[SongRecord], brand: str, catalog: CatalogSnapshot) -> None:
    if not songs:
        raise ImportRefusedError("The file has a header but no songs.")
    stored_pairs = [(catalog.songs[song.id], song) for song in songs if song.id in catalog.songs]
    reassigned_pairs = [pair for pair in stored_pairs if are_different_songs(*pair)]
    if len(reassigned_pairs) > max(MAX_REASSIGNED_COUNT, MAX_REASSIGNED_SHARE * len(stored_pairs)):
        stored_song, file_song = reassigned_pairs[0]
        raise ImportRefusedError(
            f"The file would give {len(reassigned_pairs):,} of {len(stored_pairs):,} existing "
            f"{brand} numbers another title and artist. For example, {stored_song.number} would "
            f"change from {_describe_song(stored_song)} to {_describe_song(file_song)}.\n"
            f"{_describe_likely_cause(songs, brand, catalog)} "
            "If the change is intended, pass --force."
        )


def check_converted_text(row_number: int, stored_song: SongRecord, song: SongRecord) -> None:
    """Refuse a title or artist that a spreadsheet converted, such as 0310 to 310."""
    for column, stored_text, text in [
        ("title", stored_song.title, song.title),
        ("artist", stored_song.artist, song.artist),
    ]:
        if text != stored_text and CONVERTIBLE_TEXT_PATTERN.fullmatch(stored_text):
            reason = (
                f"a spreadsheet probably converted the stored {stored_text!r}; "
                "format the column as text, or pass --force if the change is intended"
            )
            raise InvalidCellError(row_number, column, text, reason)


def are_different_songs(first: SongRecord, second: SongRecord) -> bool:
    """Return whether both the title and the artist differ by more than spelling style."""
    return (
        first.title != second.title
        and normalize_text(first.title) != normalize_text(second.title)
        and normalize_text(first.artist) != normalize_text(second.artist)
    )


def find_reassigned_ids(songs: Iterable[SongRecord], catalog: CatalogSnapshot) -> set[str]:
    """Return the IDs of the `songs` whose numbers belong, or belonged, to other songs."""
    return {
        song.id
        for song in songs
        if (stored_song := catalog.find_stored_song(song.id))
        and are_different_songs(stored_song, song)
    }


def _describe_song(song: SongRecord) -> str:
    return f"{song.title!r} by {song.artist!r}"


def _describe_likely_cause(
    songs: Collection[SongRecord], brand: str, catalog: CatalogSnapshot
) -> str:
    for other_brand in catalog.brands:
        if other_brand != brand and _count_matches(songs, other_brand, catalog) > len(songs) / 2:
            return f"The file matches the {other_brand} list: use --brand {other_brand}."
    return "The file is probably another brand's list (check --brand), or its numbers are shifted."


def _count_matches(songs: Collection[SongRecord], brand: str, catalog: CatalogSnapshot) -> int:
    return sum(
        not are_different_songs(stored_song, song)
        for song in songs
        if (stored_song := catalog.songs.get(build_song_id(brand, song.number)))
    )
