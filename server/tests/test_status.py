from datetime import timedelta

import pytest
from typer.testing import CliRunner

from hangok.cli import app as cli_app
from tests.support.import_driver import build_song_rows


@pytest.fixture
def read_status(database_url, importer, monkeypatch):
    """Return a function that runs `hangok status` and returns its values by label."""
    monkeypatch.setattr("hangok.status.SystemClock", lambda: importer.clock)

    def read_status(**environment):
        environment = {"HANGOK_DATABASE_URL": database_url} | environment
        lines = CliRunner().invoke(cli_app, ["status"], env=environment).stdout.splitlines()
        return {label: value.strip() for label, value in (line.split(":", 1) for line in lines)}

    return read_status


@pytest.mark.parametrize(
    ("label", "expected_value"),
    [("Catalog version", "2"), ("Songs", "5"), ("TJ songs", "3"), ("KY songs", "2")],
)
def test_describes_the_catalog(read_status, importer, label, expected_value):
    importer.import_songs("TJ", build_song_rows(3))
    importer.import_songs("KY", build_song_rows(2))

    assert read_status()[label] == expected_value


def test_each_chart_has_the_age_of_its_own_import(read_status, importer):
    importer.import_songs("TJ", build_song_rows(2))
    importer.import_charts([("TJ", "popular", 1, 1), ("TJ", "popular", 2, 2)])
    importer.clock.advance_time(timedelta(days=40))

    importer.import_charts([("TJ", "classic", 1, 1)])

    assert read_status()["TJ popular chart"] == "2 songs, imported 2027-01-01 (40 days ago)"


def test_importing_an_unchanged_chart_renews_its_age(read_status, importer):
    importer.import_songs("TJ", build_song_rows(1))
    importer.import_charts([("TJ", "popular", 1, 1)])
    importer.clock.advance_time(timedelta(days=40))

    importer.import_charts([("TJ", "popular", 1, 1)])

    assert read_status()["TJ popular chart"].endswith("(0 days ago)")


@pytest.mark.parametrize("label", ["Mail", "Videos", "App Store", "Google Play"])
def test_names_a_service_that_is_not_configured(read_status, label):
    assert read_status()[label] == "not configured"


def test_names_the_smtp_server(read_status):
    status = read_status(HANGOK_SMTP_HOST="smtp.example.com", HANGOK_SMTP_SENDER="a@example.com")

    assert status["Mail"] == "smtp.example.com:587 (starttls)"


def test_shows_the_revision_of_a_database_that_is_not_migrated(read_status, empty_database_url):
    assert read_status(HANGOK_DATABASE_URL=empty_database_url)["Schema revision"] == "none"
