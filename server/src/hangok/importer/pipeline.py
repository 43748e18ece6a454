"""The steps that the imports of catalog data share: load, edit, derive, check and write."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from hangok.importer.console import report_progress
from hangok.importer.defaults import DEFAULT_DATA_DIRECTORY, load_default_data
from hangok.importer.derivation.derive import derive_catalog
from hangok.importer.effects import CatalogEffects
from hangok.importer.loader import load_catalog
from hangok.importer.losses import check_losses, list_catalog_losses
from hangok.importer.records import CatalogEdit, CatalogUpdate, StoredCatalog
from hangok.importer.summary import ChangeCounts, ImportSummary
from hangok.importer.tables.options import DEFAULT_READ_OPTIONS, ReadOptions
from hangok.importer.undo import UndoRecord, build_catalog_undo, push_undo_record
from hangok.importer.writer import read_lyrics, write_catalog, write_lyrics


@dataclass(frozen=True)
class ImportContext:
    engine: Engine
    current_time: datetime
    is_dry_run: bool = False
    # Skips the checks for a mistaken file.
    is_forced: bool = False
    read_options: ReadOptions = DEFAULT_READ_OPTIONS
    # Names the import for `hangok revert`, such as `import songs tj.csv`.
    description: str = "import"
    default_data_directory: Path = DEFAULT_DATA_DIRECTORY


def run_import(
    context: ImportContext, edit_catalog: Callable[[StoredCatalog], CatalogEdit]
) -> ImportSummary:
    """Apply `edit_catalog` in one transaction, and record how to undo it."""
    previous = read_catalog(context)
    edit = edit_catalog(previous)
    update = derive_update(context, previous, edit)
    effects = CatalogEffects(previous, update.current, edit.reassigned_ids)
    summary = replace(summarize_update(update, edit), groups=effects.list_groups())
    if not context.is_forced:
        check_losses(list_catalog_losses(effects), summary.groups)

    if update.current != previous and not context.is_dry_run:
        with Session(context.engine) as database, database.begin():
            write_catalog(database, update, context.current_time)
            lost_lyrics = read_lyrics(database, edit.reassigned_ids)
            write_lyrics(database, dict.fromkeys(lost_lyrics))
            record = UndoRecord(build_catalog_undo(update, edit.reassigned_ids), lost_lyrics)
            push_undo_record(database, record, context.description, context.current_time)
    return summary


def update_derived_fields(context: ImportContext) -> ImportSummary:
    """Apply this release's derivation rules and default data to the stored songs."""
    previous = read_catalog(context)
    edit = CatalogEdit(previous.imported, ChangeCounts())
    update = derive_update(context, previous, edit)
    if update.current != previous:
        with Session(context.engine) as database, database.begin():
            write_catalog(database, update, context.current_time)
    return summarize_update(update, edit)


def read_catalog(context: ImportContext) -> StoredCatalog:
    report_progress("Loading the catalog")
    with Session(context.engine) as database:
        return load_catalog(database)


def derive_update(
    context: ImportContext,
    previous: StoredCatalog,
    edit: CatalogEdit,
    basis: StoredCatalog | None = None,
) -> CatalogUpdate:
    """Songs keep the work IDs and links that they have in `basis`, by default `previous`."""
    report_progress(f"Deriving the fields of {len(edit.imported.songs):,} songs")
    basis = basis or previous
    default_data = load_default_data(context.default_data_directory)
    songs, browse_lists = derive_catalog(edit, basis, default_data)
    derived_songs = dict(basis.derived_songs)
    changed_ids = []
    for song, derived in songs:
        is_stored = song == previous.imported.songs.get(song.id)
        if is_stored and derived == previous.derived_songs[song.id]:
            derived_songs[song.id] = previous.derived_songs[song.id]
        else:
            derived_songs[song.id] = derived
            changed_ids.append(song.id)
    changed_ids += [
        song_id
        for song_id in previous.derived_songs
        if song_id not in edit.imported.songs
        and (
            song_id in previous.imported.songs
            or edit.imported.removed_songs.get(song_id) != previous.imported.removed_songs[song_id]
        )
    ]
    is_new_version = changed_ids or browse_lists != previous.browse_lists
    current = replace(
        previous,
        version=previous.version + 1 if is_new_version else previous.version,
        imported=edit.imported,
        derived_songs=derived_songs,
        browse_lists=browse_lists,
    )
    return CatalogUpdate(previous, current, changed_ids)


def summarize_update(update: CatalogUpdate, edit: CatalogEdit) -> ImportSummary:
    return ImportSummary(
        file_changes=edit.file_changes,
        groups=(),
        version=update.current.version,
        is_new_version=update.current.version > update.previous.version,
        affected_song_count=len(update.changed_ids),
        warnings=edit.warnings,
    )
