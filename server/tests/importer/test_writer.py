from dataclasses import replace

import pytest
from sqlalchemy import event

from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import run_import
from hangok.importer.records import CatalogEdit
from hangok.importer.summary import ChangeCounts
from tests.support.import_driver import build_song_rows


def call_after_statement(engine, statement_prefix, callback):
    @event.listens_for(engine, "after_cursor_execute", named=True)
    def handle_statement(statement, **_arguments):
        if statement.startswith(statement_prefix):
            callback()


def raise_interrupt():
    raise KeyboardInterrupt


@pytest.mark.parametrize(
    "statement_prefix", ["UPDATE catalog_state", "INSERT INTO songs", "DELETE FROM imported_charts"]
)
def test_interrupted_import_keeps_the_old_catalog(importer, engine, statement_prefix):
    importer.import_songs("TJ", build_song_rows(3))
    expected_catalog = importer.load_catalog()
    call_after_statement(engine, statement_prefix, raise_interrupt)

    with pytest.raises(KeyboardInterrupt):
        importer.import_songs("KY", build_song_rows(3))

    assert importer.load_catalog() == expected_catalog


def test_refuses_to_overwrite_a_concurrent_import(importer):
    def edit_catalog(catalog):
        importer.import_songs("TJ", build_song_rows(1))
        edited = replace(catalog.imported, artist_aliases={("아이유", "IU")})
        return CatalogEdit(edited, ChangeCounts(added_count=1))

    with pytest.raises(ImportRefusedError, match="Another import finished"):
        run_import(importer.context, edit_catalog)
