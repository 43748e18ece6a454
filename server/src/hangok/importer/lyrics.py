"""Imports lyrics. The app fetches them per song, so they do not affect the catalog version."""

from collections.abc import Container
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator
from sqlalchemy import select
from sqlalchemy.orm import Session

from hangok.catalog.models import CatalogState, StoredLyrics, StoredSong
from hangok.catalog.schemas import LyricsText
from hangok.catalog.song_ids import format_song_id
from hangok.importer.errors import InvalidCellError
from hangok.importer.losses import Loss, check_losses
from hangok.importer.pipeline import ImportContext
from hangok.importer.song_reference import SongReferenceRow, read_song_rows
from hangok.importer.summary import ImportSummary, count_changes, group_changes
from hangok.importer.tables.cells import parse_multiline_text
from hangok.importer.undo import UndoRecord, push_undo_record
from hangok.importer.writer import increment_import_count, write_lyrics


class LyricsRow(SongReferenceRow):
    lyrics: Annotated[LyricsText, BeforeValidator(parse_multiline_text)]


def import_lyrics(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    with Session(context.engine) as database:
        state = database.scalars(select(CatalogState)).one()
        song_ids = set(database.scalars(select(StoredSong.id).where(StoredSong.title != "")))
        stored_rows = database.execute(select(StoredLyrics.song_id, StoredLyrics.text))
        stored_lyrics: dict[str, str] = dict(iter(stored_rows))
    file_lyrics = _read_lyrics(context, file_path, song_ids)
    lyrics = file_lyrics if remove_missing else stored_lyrics | file_lyrics
    changes = count_changes(stored_lyrics, lyrics)
    groups = group_changes("lyrics", stored_lyrics, lyrics, format_song_id)
    if not context.is_forced:
        check_losses([Loss("lyrics", changes.removed_count, len(stored_lyrics))], groups)

    changed_ids = [
        key for key in stored_lyrics | lyrics if stored_lyrics.get(key) != lyrics.get(key)
    ]
    if changed_ids and not context.is_dry_run:
        with Session(context.engine) as database, database.begin():
            increment_import_count(database, state.import_count)
            write_lyrics(database, {song_id: lyrics.get(song_id) for song_id in changed_ids})
            record = UndoRecord(lyrics={key: stored_lyrics.get(key) for key in changed_ids})
            push_undo_record(database, record, context.description, context.current_time)
    return ImportSummary(changes, groups, state.version)


def _read_lyrics(
    context: ImportContext, file_path: Path, song_ids: Container[str]
) -> dict[str, str]:
    lyrics: dict[str, str] = {}
    for row_number, row in read_song_rows(file_path, LyricsRow, context.read_options, song_ids):
        if lyrics.setdefault(row.song_id, row.lyrics) != row.lyrics:
            reason = "an earlier row has different lyrics for this song"
            raise InvalidCellError(row_number, "number", row.number, reason)
    return lyrics
