"""Stores what each import replaced, so that `hangok revert` can put it back."""

import gzip
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hangok.catalog.models import ImportRecord
from hangok.importer.records import CatalogUpdate, DerivedSong, ImportedCatalog

MAX_RECORD_COUNT = 10
COMPRESSION_LEVEL = 3

# A song's work IDs, the current one first, and its links. With them and the imported data, the
# derivation repeats its previous result.
Identity = tuple[tuple[str, ...], tuple[str, ...]]


@dataclass(frozen=True)
class CatalogUndo:
    # The previous state, in which `songs` and `removed_songs` have only the entries that changed.
    imported: ImportedCatalog
    added_ids: list[str]
    reassigned_ids: frozenset[str]
    # Only those that changed.
    identities: Mapping[str, Identity]


@dataclass(frozen=True)
class UndoRecord:
    catalog: CatalogUndo | None = None
    # The previous text by song ID; None for lyrics that the import added.
    lyrics: Mapping[str, str | None] = field(default_factory=dict)
    # All previous campaigns, as the cells of a file; None if the import did not change them.
    campaigns: list[dict[str, str]] | None = None


RECORD_ADAPTER = TypeAdapter(UndoRecord)


def build_catalog_undo(update: CatalogUpdate, reassigned_ids: frozenset[str]) -> CatalogUndo:
    previous, current, changed_ids = update
    songs, removed_songs = (
        {
            song_id: previous_songs[song_id]
            for song_id in changed_ids
            if song_id in previous_songs and previous_songs[song_id] != current_songs.get(song_id)
        }
        for previous_songs, current_songs in [
            (previous.imported.songs, current.imported.songs),
            (previous.imported.removed_songs, current.imported.removed_songs),
        ]
    )
    identities = {
        song_id: identity
        for song_id in filter(previous.derived_songs.__contains__, changed_ids)
        if (identity := get_identity(previous.derived_songs[song_id]))
        != get_identity(current.derived_songs[song_id])
    }
    return CatalogUndo(
        imported=replace(previous.imported, songs=songs, removed_songs=removed_songs),
        added_ids=[song_id for song_id in changed_ids if song_id not in previous.derived_songs],
        reassigned_ids=reassigned_ids,
        identities=identities,
    )


def get_identity(derived: DerivedSong) -> Identity:
    return (derived.work_id, *derived.former_work_ids), derived.equivalent_song_ids


def push_undo_record(
    database: Session, record: UndoRecord, description: str, current_time: datetime
) -> None:
    data = gzip.compress(RECORD_ADAPTER.dump_json(record), COMPRESSION_LEVEL)
    database.add(ImportRecord(description=description, imported_at=current_time, undo_data=data))
    database.flush()
    latest_ids = select(ImportRecord.id).order_by(ImportRecord.id.desc()).limit(MAX_RECORD_COUNT)
    database.execute(delete(ImportRecord).where(ImportRecord.id.not_in(latest_ids)))


def find_last_import(database: Session) -> ImportRecord | None:
    return database.scalar(select(ImportRecord).order_by(ImportRecord.id.desc()).limit(1))


def parse_undo_record(import_record: ImportRecord) -> UndoRecord:
    return RECORD_ADAPTER.validate_json(gzip.decompress(import_record.undo_data))
