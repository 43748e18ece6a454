"""Imports artists' other names, such as BTS for 방탄소년단."""

from dataclasses import replace
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from hangok.catalog.schemas import Artist
from hangok.importer.pipeline import ImportContext, run_import
from hangok.importer.records import CatalogEdit, StoredCatalog
from hangok.importer.summary import ChangeCounts, ImportSummary
from hangok.importer.tables.cells import AliasesCell, parse_text
from hangok.importer.tables.table import read_table


class AliasRow(BaseModel):
    artist: Annotated[Artist, Field(min_length=1), BeforeValidator(parse_text)]
    artist_aliases: AliasesCell


def import_aliases(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    file_aliases = frozenset(
        (row.artist, alias)
        for _, row in read_table(file_path, AliasRow, context.read_options)
        for alias in row.artist_aliases
    )

    def edit_catalog(catalog: StoredCatalog) -> CatalogEdit:
        stored_aliases = catalog.imported.artist_aliases
        aliases = file_aliases if remove_missing else stored_aliases | file_aliases
        changes = ChangeCounts(
            added_count=len(aliases - stored_aliases), removed_count=len(stored_aliases - aliases)
        )
        return CatalogEdit(replace(catalog.imported, artist_aliases=aliases), changes)

    return run_import(context, edit_catalog)
