import pytest
from typer.testing import CliRunner

from hangok.cli import app


@pytest.fixture
def run_hangok(database_url):
    def run(*arguments):
        environment = {"HANGOK_DATABASE_URL": database_url}
        return CliRunner().invoke(app, list(map(str, arguments)), env=environment)

    return run


@pytest.fixture
def complete_catalog(importer):
    """A catalog with something of everything that can be imported."""
    header = "number,title,artist,release_date,title_aliases,artist_aliases,artwork_url,최고음"
    importer.import_songs(
        "TJ",
        [
            (1, "밤편지", "IU", "2017-03-24", "Through the Night|밤편", "아이유", "", "C#5"),
            (2, "=1+1", "@artist", "", "-ing", "", "https://example.com/a.jpg", ""),
            (3, "0310", "백예린", "", "", "", "", ""),
            (4, "'-'", '"0",영스타', "", "", "", "", ""),
        ],
        header,
    )
    importer.import_songs("KY", [(11, "밤 편지", "아이유"), (12, "One plus one", "가수")])
    importer.import_charts([("TJ", "popular", 1, 1), ("TJ", "popular", 2, 4)])
    importer.import_aliases([("백예린", "Yerin Baek")])
    importer.import_lists([("night", "밤", "Night", 1, "TJ", 1), ("night", "", "", 2, "TJ", 4)])
    importer.import_corrections([("link", "TJ 2", "KY 12"), ("remove_alias", "IU", "아이")])
    importer.import_lyrics([("TJ", 1, "- 이 밤\n\n그날의"), ("TJ", 4, "아리랑")])
    importer.import_campaigns([("mic", "2027-01-01", "https://a.test/", "2027-03-01")])
