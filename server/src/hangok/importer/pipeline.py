"""The steps that the imports of catalog data share: load, edit, derive and write."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from hangok.importer.console import report_progress
from hangok.importer.defaults import DEFAULT_DATA_DIRECTORY, load_default_data
from hangok.importer.derivation.derive import derive_catalog
from hangok.importer.loader import load_catalog
from hangok.importer.records import CatalogEdit, StoredCatalog
from hangok.importer.summary import ChangeCounts, ImportSummary
from hangok.importer.writer import (
    delete_lyrics,
    write_imported_tables,
    write_songs,
    write_state,
)


@dataclass(frozen=True)
class ImportContext:
    engine: Engine
    current_time: datetime
    is_dry_run: bool = False
    default_data_directory: Path = DEFAULT_DATA_DIRECTORY


def run_import(
    context: ImportContext, edit_catalog: Callable[[StoredCatalog], CatalogEdit]
) -> ImportSummary:
    """Apply `edit_catalog` in one transaction. Only a changed song or list raises the version."""
    report_progress("Loading the catalog")
    with Session(context.engine) as database:
        previous = load_catalog(database)
    edit = edit_catalog(previous)

    report_progress(f"Deriving the fields of {len(edit.imported.songs):,} songs")
    default_data = load_default_data(context.default_data_directory)
    derived_songs = dict(previous.derived_songs)
    changed_ids = sorted(previous.imported.songs.keys() - edit.imported.songs.keys())
    songs, browse_lists = derive_catalog(edit, previous, default_data)
    for song, derived in songs:
        if song != previous.imported.songs.get(song.id) or derived != derived_songs.get(song.id):
            derived_songs[song.id] = derived
            changed_ids.append(song.id)
    is_new_version = changed_ids or browse_lists != previous.browse_lists
    version = previous.version + 1 if is_new_version else previous.version
    current = replace(
        previous,
        version=version,
        imported=edit.imported,
        derived_songs=derived_songs,
        browse_lists=browse_lists,
    )

    if current != previous and not context.is_dry_run:
        report_progress(f"Writing {len(changed_ids):,} songs")
        with Session(context.engine) as database, database.begin():
            write_state(database, current)
            write_songs(database, current, changed_ids, context.current_time)
            delete_lyrics(database, edit.reassigned_ids)
            write_imported_tables(database, current.imported)
    return ImportSummary(
        edit.file_changes, len(changed_ids), version, version > previous.version, edit.warnings
    )


def update_derived_fields(context: ImportContext) -> ImportSummary:
    """Apply this release's derivation rules and default data to the stored songs."""
    return run_import(context, lambda catalog: CatalogEdit(catalog.imported, ChangeCounts()))
