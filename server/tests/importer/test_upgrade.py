"""`hangok migrate` on the database that release 1.0.0 wrote."""

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from hangok.cli import app
from hangok.database import create_database_engine
from hangok.importer.songs import MAX_MONTHLY_ADDITION_COUNT
from hangok.migrations.runner import apply_migrations
from tests.support.released_database import load_released_database

RELEASED_VERSION = 5


@pytest.fixture
def database_url(empty_database_url):
    engine = create_database_engine(empty_database_url)
    load_released_database(engine)
    engine.dispose()
    return empty_database_url


@pytest.fixture
def run_command(database_url):
    environment = {"HANGOK_DATABASE_URL": database_url, "HANGOK_JWT_SECRET": "s" * 32}
    return lambda command: CliRunner().invoke(app, [command], env=environment)


def test_derives_the_works(run_command, importer):
    run_command("migrate")

    assert (
        importer.load_derived("tj-62001").work_id == importer.load_derived("ky-9431").work_id != ""
    )


def test_raises_the_version_once(run_command, importer):
    run_command("migrate")
    run_command("migrate")

    assert importer.load_catalog().version == RELEASED_VERSION + 1


def test_starts_the_chart_history_with_the_stored_charts(run_command, importer):
    run_command("migrate")

    assert importer.load_catalog().imported.chart_history["tj-11491", "popular"] == 2


def test_keeps_the_date_of_a_monthly_addition(run_command, importer):
    run_command("migrate")

    assert importer.load_song("tj-49818").added_date is not None


def test_clears_the_date_of_a_catch_up_import(run_command, importer, engine):
    insert_song = text(
        "INSERT INTO songs (id, brand, number, title, artist, title_aliases, artist_aliases,"
        " imported_artist_aliases, equivalent_song_ids, added_date, delta_priority, version,"
        " updated_at, is_removed) VALUES (:id, 'KY', :number, :id, '', '', '', '', '',"
        " '2027-01-10', 1, 5, '2027-01-10 00:00:00', false)"
    )
    numbers = range(100_000, 100_001 + MAX_MONTHLY_ADDITION_COUNT)
    with engine.begin() as connection:
        connection.execute(insert_song, [{"id": f"ky-{n}", "number": n} for n in numbers])

    run_command("migrate")

    assert importer.load_song("ky-100000").added_date is None


def test_cleans_text_as_an_import_does(run_command, importer, engine):
    with engine.begin() as connection:
        connection.execute(text("UPDATE songs SET artist = 'We&#39ve\ufe0f' WHERE id = 'ky-525'"))

    run_command("migrate")

    assert importer.load_song("ky-525").artist == "We've"


def test_serve_refuses_a_catalog_whose_upgrade_was_interrupted(run_command, engine):
    apply_migrations(engine)

    assert "Run `hangok migrate`" in run_command("serve").stderr


def test_indexes_the_stored_lyrics(run_command, client):
    run_command("migrate")

    response = client.post("/catalog/lyrics-search", json={"query": "아라리요"})

    assert len(response.json()["matches"]) == 1
