"""Refuses changes to stored songs that are probably mistakes."""

from collections.abc import Collection, Container, Sequence
from pathlib import Path

from hangok.catalog.song_ids import build_song_id
from hangok.importer.errors import ImportRefusedError, InvalidCellError, raise_import_errors
from hangok.importer.records import ImportedCatalog, ImportedSong
from hangok.importer.tables.escaping import CONVERTIBLE_TEXT_PATTERN
from hangok.importer.tables.grids import ends_within_line
from hangok.importer.text import normalize_text

# A file may reassign this many numbers, or this share of the existing numbers that it lists.
MAX_REASSIGNED_COUNT = 2
MAX_REASSIGNED_SHARE = 0.1
# A file without titles, such as one of highest notes, may have this share of unknown numbers.
MAX_SKIPPED_SHARE = 0.05
MAX_LISTED_ERROR_COUNT = 1000


def check_skipped_rows(errors: Sequence[InvalidCellError], song_count: int) -> None:
    if len(errors) > MAX_SKIPPED_SHARE * (song_count + len(errors)):
        advice = (
            f"{len(errors):,} of {song_count + len(errors):,} numbers are not in the catalog. "
            "Check --brand, or pass --force to skip them."
        )
        raise_import_errors([*errors[:MAX_LISTED_ERROR_COUNT], advice])


def check_last_song(file_path: Path, song: ImportedSong, catalog: ImportedCatalog) -> None:
    """Refuse a last row that has only the start of its stored title or artist."""
    stored_song = catalog.songs.get(song.id, song)
    is_title_cut, is_artist_cut = (
        text != stored_text and stored_text.startswith(text)
        for text, stored_text in [
            (song.title, stored_song.title),
            (song.artist, stored_song.artist),
        ]
    )
    is_artist_erased = is_artist_cut and not song.artist
    if (is_title_cut and is_artist_erased) or (
        (is_title_cut or is_artist_cut) and ends_within_line(file_path)
    ):
        raise ImportRefusedError(
            f"The last row would change {song.number} from {_describe_song(stored_song)} to "
            f"{_describe_song(song)}. The file is probably cut off. "
            "If the change is intended, pass --force."
        )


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
