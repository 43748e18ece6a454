"""Imports lyrics. The app fetches them per song, so they do not affect the catalog version."""

from collections.abc import Container, Mapping
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator
from sqlalchemy import Connection, bindparam, delete, insert, select

from hangok.catalog.lyrics_text import normalize_lyrics
from hangok.catalog.models import StoredLyrics, StoredSong
from hangok.catalog.schemas import LyricsText
from hangok.importer.cells import parse_multiline_text
from hangok.importer.errors import InvalidCellError
from hangok.importer.pipeline import ImportContext
from hangok.importer.song_reference import SongReferenceRow, resolve_song_id
from hangok.importer.summary import ChangeCounts, count_changes
from hangok.importer.table import read_table


class LyricsRow(SongReferenceRow):
    lyrics: Annotated[LyricsText, BeforeValidator(parse_multiline_text)]


def import_lyrics(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ChangeCounts:
    with context.engine.begin() as connection:
        song_ids = set(connection.scalars(select(StoredSong.id)))
        file_lyrics = _read_lyrics(file_path, song_ids)
        stored_lyrics = {row.song_id: row.text for row in connection.execute(select(StoredLyrics))}
        lyrics = file_lyrics if remove_missing else stored_lyrics | file_lyrics
        if not context.is_dry_run:
            _write_lyrics(connection, stored_lyrics, lyrics)
    return count_changes(stored_lyrics, lyrics)


def _read_lyrics(file_path: Path, song_ids: Container[str]) -> dict[str, str]:
    lyrics: dict[str, str] = {}
    for row_number, row in read_table(file_path, LyricsRow):
        if lyrics.setdefault(resolve_song_id(row_number, row, song_ids), row.lyrics) != row.lyrics:
            reason = "an earlier row has different lyrics for this song"
            raise InvalidCellError(row_number, "number", row.number, reason)
    return lyrics


def _write_lyrics(
    connection: Connection, previous: Mapping[str, str], current: Mapping[str, str]
) -> None:
    old_rows = [{"id": song_id} for song_id, _ in previous.items() - current.items()]
    new_rows = [
        {"song_id": song_id, "text": text, "search_text": normalize_lyrics(text)}
        for song_id, text in current.items() - previous.items()
    ]
    if old_rows:
        statement = delete(StoredLyrics).where(StoredLyrics.song_id == bindparam("id"))
        connection.execute(statement, old_rows)
    if new_rows:
        connection.execute(insert(StoredLyrics), new_rows)
