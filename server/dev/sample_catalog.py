"""Loads the sample catalog through the importer. Its machine numbers are made up."""

from contextlib import redirect_stderr
from io import StringIO
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from hangok.catalog.service import read_catalog_meta
from hangok.clock import SystemClock
from hangok.importer.aliases import import_aliases
from hangok.importer.charts import import_charts
from hangok.importer.lyrics import import_lyrics
from hangok.importer.pipeline import ImportContext
from hangok.importer.songs import import_songs

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_data"


def load_sample_catalog(engine: Engine) -> None:
    """Fill an empty catalog. Made-up numbers are never added to songs that are already there."""
    with Session(engine) as database:
        if read_catalog_meta(database).song_count > 0:
            return
    context = ImportContext(engine, SystemClock().get_current_time())
    print("Loading the sample catalog")
    # The importer reports each of its steps on stderr.
    with redirect_stderr(StringIO()):
        import_aliases(context, SAMPLE_DIRECTORY / "aliases.csv")
        import_songs(context, SAMPLE_DIRECTORY / "tj.csv", "TJ")
        import_songs(context, SAMPLE_DIRECTORY / "ky.csv", "KY")
        import_charts(context, SAMPLE_DIRECTORY / "charts.csv")
        import_lyrics(context, SAMPLE_DIRECTORY / "lyrics.csv")
