"""Undoes the last import."""

from dataclasses import replace

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hangok.ads.campaign_import import parse_campaigns, read_campaigns, write_campaigns
from hangok.catalog.models import ImportRecord
from hangok.catalog.song_ids import format_song_id
from hangok.importer.effects import CatalogEffects
from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import ImportContext, derive_update, read_catalog, summarize_update
from hangok.importer.records import CatalogEdit, CatalogUpdate, ImportedCatalog, StoredCatalog
from hangok.importer.summary import ChangeCounts, ChangeGroup, ImportSummary, group_changes
from hangok.importer.undo import (
    CatalogUndo,
    UndoRecord,
    find_last_import,
    get_identity,
    parse_undo_record,
)
from hangok.importer.writer import read_lyrics, write_catalog, write_lyrics


def revert_last_import(context: ImportContext) -> tuple[ImportRecord, ImportSummary]:
    """Return the import that was undone, and what undoing it changed."""
    catalog = read_catalog(context)
    with Session(context.engine) as database:
        import_record = find_last_import(database)
        if import_record is None:
            raise ImportRefusedError("No import is recorded that could be reverted.")
        record = parse_undo_record(import_record)
        other_groups = _group_other_changes(database, record)

    edit = CatalogEdit(catalog.imported, ChangeCounts())
    update = CatalogUpdate(catalog, catalog, changed_ids=[])
    if undo := record.catalog:
        edit = CatalogEdit(_restore_imported_data(catalog.imported, undo), ChangeCounts())
        update = derive_update(context, catalog, edit, _restore_identities(catalog, edit, undo))
    effects = CatalogEffects(catalog, update.current, undo.reassigned_ids if undo else ())

    if not context.is_dry_run:
        with Session(context.engine) as database, database.begin():
            write_catalog(database, update, context.current_time)
            write_lyrics(database, record.lyrics)
            if record.campaigns is not None:
                write_campaigns(database, parse_campaigns(record.campaigns))
            database.execute(delete(ImportRecord).filter_by(id=import_record.id))
    groups = effects.list_groups() + other_groups
    return import_record, replace(summarize_update(update, edit), groups=groups)


def _restore_imported_data(imported: ImportedCatalog, undo: CatalogUndo) -> ImportedCatalog:
    changed_ids = {*undo.added_ids, *undo.imported.songs, *undo.imported.removed_songs}
    songs, removed_songs = (
        {song_id: song for song_id, song in songs.items() if song_id not in changed_ids}
        for songs in (imported.songs, imported.removed_songs)
    )
    return replace(
        undo.imported,
        songs={**songs, **undo.imported.songs},
        removed_songs={**removed_songs, **undo.imported.removed_songs},
    )


def _restore_identities(
    catalog: StoredCatalog, edit: CatalogEdit, undo: CatalogUndo
) -> StoredCatalog:
    """Phones have saved the work IDs of the undone import, so those become former IDs."""
    derived_songs = {
        song_id: derived
        for song_id, derived in catalog.derived_songs.items()
        if edit.imported.find_song(song_id)
    }
    for song_id, (work_ids, links) in undo.identities.items():
        later_ids = (
            () if song_id in undo.reassigned_ids else get_identity(derived_songs[song_id])[0]
        )
        work_id, *former_ids = dict.fromkeys(work_ids + later_ids)
        derived_songs[song_id] = derived_songs[song_id]._replace(
            work_id=work_id, former_work_ids=tuple(former_ids), equivalent_song_ids=links
        )
    return replace(catalog, imported=edit.imported, derived_songs=derived_songs)


def _group_other_changes(database: Session, record: UndoRecord) -> tuple[ChangeGroup, ...]:
    restored_lyrics = {song_id: text for song_id, text in record.lyrics.items() if text}
    lyrics = read_lyrics(database, record.lyrics)
    groups = group_changes("lyrics", lyrics, restored_lyrics, format_song_id)
    if record.campaigns is not None:
        campaigns = parse_campaigns(record.campaigns)
        groups += group_changes("campaigns", read_campaigns(database), campaigns)
    return groups
