import pytest
from sqlalchemy import select

from hangok.ads.campaign_import import read_campaigns
from hangok.catalog.models import StoredLyrics
from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import update_derived_fields
from hangok.importer.undo import MAX_RECORD_COUNT
from tests.auth.sign_in import sign_in
from tests.backup.documents import build_document

pytestmark = pytest.mark.usefixtures("complete_catalog")

IMPORTS = {
    "added song": lambda importer: importer.import_songs("TJ", [(9, "밤편지 MR", "IU")]),
    "added brand": lambda importer: importer.import_songs("DAM", [(1, "밤편지", "IU")]),
    "respelling": lambda importer: importer.import_songs("TJ", [(1, "밤 편지", "아이유")]),
    "reassignment": lambda importer: importer.import_songs("TJ", [(1, "가시", "버즈")]),
    "removal": lambda importer: importer.import_songs("TJ", [], remove_missing=True, force=True),
    "note": lambda importer: importer.import_songs("TJ", [(1, "A4")], "number,highest_note"),
    "chart": lambda importer: importer.import_charts([("TJ", "popular", 1, 3)]),
    "alias": lambda importer: importer.import_aliases([("IU", "이지은")], remove_missing=True),
    "list": lambda importer: importer.import_lists([("night", "새벽", "Dawn", 1, "TJ", 3)]),
    "correction": lambda importer: importer.import_corrections([("remove_alias", "IU", "아이유")]),
    "lyrics": lambda importer: importer.import_lyrics([("TJ", 3, "도라지")], remove_missing=True),
    "ads": lambda importer: importer.import_campaigns([("mic", "Mic", "https://b.test/", "")]),
}


@pytest.fixture
def read_state(importer, session_factory):
    def read():
        catalog = importer.load_catalog()
        songs = {
            song_id: catalog.derived_songs[song_id]._replace(former_work_ids=())
            for song_id in catalog.imported.songs
        }
        with session_factory() as database:
            lyrics = set(database.execute(select(StoredLyrics.song_id, StoredLyrics.text)))
            return catalog.imported, songs, catalog.browse_lists, lyrics, read_campaigns(database)

    return read


@pytest.mark.parametrize("run_import", IMPORTS.values(), ids=IMPORTS)
def test_restores_the_previous_state(importer, read_state, run_import):
    expected_state = read_state()
    run_import(importer)
    assert read_state() != expected_state

    importer.revert_last_import()

    assert read_state() == expected_state


def test_repeated_revert_undoes_the_earlier_imports(importer, read_state):
    expected_state = read_state()
    names = ["added song", "reassignment", "lyrics", "removal"]
    for name in names:
        IMPORTS[name](importer)

    for _ in names:
        importer.revert_last_import()

    assert read_state() == expected_state


def test_phone_gets_the_revert_as_a_delta(importer, client):
    version = importer.import_songs("TJ", [(3, "0310", "Yerin Baek"), (9, "가시", "버즈")]).version

    importer.revert_last_import()

    delta = client.get("/catalog/delta", params={"since": version}).json()
    artists = {song["id"]: song["artist"] for song in delta["songs"]}
    assert (artists["tj-3"], delta["removedSongIds"]) == ("백예린", ["tj-9"])


def test_work_id_of_the_undone_import_becomes_a_former_id(importer):
    importer.import_corrections([("unlink", "TJ 1", "KY 11")])
    saved_work_id = importer.load_derived("ky-11").work_id

    importer.revert_last_import()

    assert importer.load_derived("ky-11").former_work_ids == (saved_work_id,)


def test_reassigned_number_does_not_keep_the_other_songs_work_id(importer):
    IMPORTS["reassignment"](importer)

    importer.revert_last_import()

    assert importer.load_derived("tj-1").former_work_ids == ()


def test_reverted_song_leaves_nothing_for_a_later_import(importer):
    importer.import_songs("TJ", [(9, "가시", "버즈", "A4")], "number,title,artist,highest_note")
    importer.revert_last_import()

    importer.import_songs("TJ", [(9, "가시", "버즈")])

    assert importer.load_derived("tj-9").highest_note is None


def test_restored_lyrics_are_searchable(importer, client):
    IMPORTS["reassignment"](importer)

    importer.revert_last_import()

    assert client.post("/catalog/lyrics-search", json={"query": "그날의"}).json()["matches"]


def test_migration_is_not_an_import(importer):
    IMPORTS["added song"](importer)
    importer.write_default_data("title_aliases.csv", [("0310", "백예린", "공삼일공")])
    update_derived_fields(importer.context)

    importer.revert_last_import()

    assert "tj-9" not in importer.load_catalog().imported.songs


def test_keeps_accounts_and_backups(importer, client, fake_mail_sender):
    IMPORTS["removal"](importer)
    client.headers.update(sign_in(client, fake_mail_sender))
    etag = client.put("/backup", json=build_document()).headers["ETag"]

    importer.revert_last_import()

    assert client.get("/backup").headers["ETag"] == etag


def test_only_the_latest_imports_are_recorded(importer):
    for number in range(MAX_RECORD_COUNT):
        importer.import_lyrics([("TJ", 1, f"Verse {number}")])
    for _ in range(MAX_RECORD_COUNT):
        importer.revert_last_import()

    with pytest.raises(ImportRefusedError, match="No import is recorded"):
        importer.revert_last_import()


def test_command_names_the_import(importer, run_hangok):
    file_path = importer.write_table("artist,aliases", [("버즈", "Buzz")])
    run_hangok("import", "aliases", file_path)

    assert run_hangok("revert").stdout.startswith(f"Reverting `import aliases {file_path}` of ")


def test_dry_run_changes_nothing(read_state, run_hangok):
    expected_state = read_state()

    assert "Removed campaigns: 1" in run_hangok("revert", "--dry-run").stdout
    assert read_state() == expected_state
