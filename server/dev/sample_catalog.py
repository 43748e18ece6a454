"""Loads the sample catalog through the importer."""

from contextlib import redirect_stderr
from dataclasses import replace
from io import StringIO
from pathlib import Path
from uuid import uuid4

from sqlalchemy import Engine, delete, select, update
from sqlalchemy.orm import Session

from hangok.catalog.models import CatalogState, StoredSong
from hangok.catalog.service import read_catalog_meta
from hangok.clock import SystemClock
from hangok.database import Base
from hangok.importer.charts import import_charts
from hangok.importer.lyrics import import_lyrics
from hangok.importer.pipeline import ImportContext
from hangok.importer.songs import import_songs
from hangok.importer.tables.options import ReadOptions

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_data"

# The sample of release 1.0.0 had invented numbers: 밤편지 is TJ 48879, not TJ 35875.
INVENTED_SONG = {"id": "tj-35875", "title": "밤편지", "is_removed": False}
INVENTED_SAMPLE_SONG_COUNT = 421


def load_sample_catalog(engine: Engine) -> None:
    """Fill an empty catalog, or replace the invented sample. Any other catalog is not changed."""
    with Session(engine) as database, database.begin():
        if _has_invented_sample(database):
            print("Removing the previous sample catalog, whose numbers were invented")
            _reset_catalog(database)
        if read_catalog_meta(database).song_count > 0:
            return
    context = ImportContext(
        engine, SystemClock().get_current_time(), description="import of the sample"
    )
    print("Loading the sample catalog")
    # The importer reports each of its steps on stderr.
    with redirect_stderr(StringIO()):
        for brand in ("TJ", "KY"):
            brand_context = replace(
                context, read_options=ReadOptions(fixed_values={"brand": brand})
            )
            import_songs(brand_context, SAMPLE_DIRECTORY / f"{brand.lower()}.csv")
        import_charts(context, SAMPLE_DIRECTORY / "charts.csv")
        import_lyrics(context, SAMPLE_DIRECTORY / "lyrics.csv")


def _has_invented_sample(database: Session) -> bool:
    """Return False if a developer has since imported a list, which changes `song_count`."""
    return (
        read_catalog_meta(database).song_count == INVENTED_SAMPLE_SONG_COUNT
        and database.scalar(select(StoredSong.id).filter_by(**INVENTED_SONG)) is not None
    )


def _reset_catalog(database: Session) -> None:
    """Empty the tables of `hangok.catalog.models`. A new `catalog_id` causes a full download."""
    catalog_tables = {
        mapper.local_table
        for mapper in Base.registry.mappers
        if mapper.class_.__module__ == CatalogState.__module__ and mapper.class_ is not CatalogState
    }
    for table in reversed(Base.metadata.sorted_tables):
        if table in catalog_tables:
            database.execute(delete(table))
    database.execute(
        update(CatalogState).values(catalog_id=str(uuid4()), version=0, song_count=0, brands=[])
    )
