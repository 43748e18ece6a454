"""Deriving a stored catalog again must not change it, or every phone would download the songs."""

import os
import subprocess

from hypothesis import given
from hypothesis import strategies as st

from hangok.importer.defaults import DefaultData
from hangok.importer.derivation.derive import derive_catalog
from hangok.importer.records import CatalogEdit, ImportedCatalog, ImportedSong, StoredCatalog
from hangok.importer.summary import ChangeCounts
from tests.support.server_process import HANGOK_EXECUTABLE

TITLES = [
    "봄날",
    "봄 날 MR",
    "봄날(Spring Day)",
    "Spring Day",
    '봄날 (드라마"봄 날")',
    "Hey (Feat.IU)",
]
CREDITS = [
    "",
    "지민",
    "지민(AOA)",
    "지민(BTS)",
    "Jimin",
    "AOA",
    "BTS,지민",
    "아이유(IU)",
    "iu&지민",
]
SONG_LISTS = st.lists(
    st.tuples(st.sampled_from(["TJ", "KY"]), st.sampled_from(TITLES), st.sampled_from(CREDITS))
)


def derive_songs(songs, previous_songs):
    imported_songs = {
        f"{brand}-{number}": ImportedSong(f"{brand}-{number}", brand, number, title, credit)
        for number, (brand, title, credit) in enumerate(songs)
    }
    imported = ImportedCatalog(("TJ", "KY"), imported_songs, {}, {}, {}, frozenset())
    pairs, _ = derive_catalog(
        CatalogEdit(imported, ChangeCounts()),
        StoredCatalog(0, 0, imported, previous_songs),
        DefaultData([], [], [], [], [], []),
    )
    return {song.id: derived for song, derived in pairs}


@given(songs=SONG_LISTS, added_songs=SONG_LISTS)
def test_second_derivation_changes_nothing(songs, added_songs):
    derived_songs = derive_songs(songs + added_songs, derive_songs(songs, {}))

    assert derive_songs(songs + added_songs, derived_songs) == derived_songs


def test_derivation_does_not_depend_on_the_hash_seed(importer, database_url):
    rows = [(title, credit) for title in TITLES for credit in CREDITS]
    importer.import_songs("TJ", [(number, *row) for number, row in enumerate(rows[::2], 1)])
    importer.import_songs("KY", [(number, *row) for number, row in enumerate(rows[::3], 1)])

    versions = set()
    for seed in ("1", "2"):
        environment = {"HANGOK_DATABASE_URL": database_url, "PYTHONHASHSEED": seed}
        subprocess.run([HANGOK_EXECUTABLE, "migrate"], env=os.environ | environment, check=True)
        versions.add(importer.load_catalog().version)

    assert len(versions) == 1
