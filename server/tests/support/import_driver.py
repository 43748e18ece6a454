"""Imports tables given as rows, for the tests of the importer and of the catalog routes."""

import csv
from dataclasses import dataclass, field, replace
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from hangok.ads.campaign_import import import_campaigns
from hangok.importer.aliases import import_aliases
from hangok.importer.charts import import_charts
from hangok.importer.corrections import import_corrections
from hangok.importer.lists import import_lists
from hangok.importer.loader import load_catalog
from hangok.importer.lyrics import import_lyrics
from hangok.importer.pipeline import ImportContext
from hangok.importer.revert import revert_last_import
from hangok.importer.songs import import_songs
from hangok.importer.tables.options import ReadOptions
from tests.support.fakes import FakeClock

SONG_HEADER = "number,title,artist"


def build_song_rows(row_count, prefix="Song"):
    return [
        (number, f"{prefix} {number}", f"{prefix} artist") for number in range(1, row_count + 1)
    ]


@dataclass
class ImportDriver:
    engine: Engine
    directory: Path
    clock: FakeClock = field(default_factory=FakeClock)

    @property
    def context(self):
        """Its default data is only what `write_default_data` has written."""
        return ImportContext(
            self.engine, self.clock.get_current_time(), default_data_directory=self.directory
        )

    def import_songs(self, brand, rows, header=SONG_HEADER, **options):
        return self.import_song_file(brand, self.write_table(header, rows), **options)

    def import_song_file(self, brand, file_path, **options):
        return self.import_file(import_songs, file_path, brand, **options)

    def import_charts(self, rows, **options):
        file_path = self.write_table("brand,chart,rank,number", rows)
        return self.import_file(import_charts, file_path, **options)

    def import_aliases(self, rows, **options):
        return self.import_file(import_aliases, self.write_table("artist,aliases", rows), **options)

    def import_lists(self, rows, **options):
        file_path = self.write_table("list,name_ko,name_en,rank,brand,number", rows)
        return self.import_file(import_lists, file_path, **options)

    def import_corrections(self, rows, **options):
        file_path = self.write_table("action,subject,value", rows)
        return self.import_file(import_corrections, file_path, **options)

    def import_lyrics(self, rows, **options):
        file_path = self.write_table("brand,number,lyrics", rows)
        return self.import_file(import_lyrics, file_path, **options)

    def import_campaigns(self, rows):
        file_path = self.write_table("id,headline,link_url,end_date", rows)
        return self.import_file(import_campaigns, file_path)

    def import_file(self, import_function, file_path, brand=None, *, force=False, **options):
        read_options = ReadOptions(fixed_values={"brand": brand} if brand else {})
        context = replace(self.context, is_forced=force, read_options=read_options)
        return import_function(context, file_path, **options)

    def revert_last_import(self):
        return revert_last_import(self.context)

    def load_catalog(self):
        with Session(self.engine) as database:
            return load_catalog(database)

    def load_song(self, song_id):
        return self.load_catalog().imported.songs[song_id]

    def load_derived(self, song_id):
        return self.load_catalog().derived_songs[song_id]

    def write_default_data(self, file_name, rows):
        self.write_table("header", rows, file_name)

    def write_table(self, header, rows, file_name="table.csv"):
        file_path = self.directory / file_name
        with file_path.open("w", encoding="utf-8", newline="") as file:
            csv.writer(file).writerows([header.split(","), *rows])
        return file_path
