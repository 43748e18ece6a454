import pytest
from typer.testing import CliRunner

from hangok.cli import app as cli_app


@pytest.fixture
def import_ads(database_url, tmp_path):
    """Return a function that runs `hangok import ads` on a CSV file of the given lines."""

    def run_import(lines, *options, encoding="utf-8"):
        file_path = tmp_path / "ads.csv"
        file_path.write_text("\r\n".join(lines), encoding=encoding)
        return CliRunner().invoke(
            cli_app,
            ["import", "ads", str(file_path), *options],
            env={"HANGOK_DATABASE_URL": database_url},
            catch_exceptions=False,
        )

    return run_import


@pytest.fixture
def get_campaign_ids(client):
    def request_campaign_ids(**query):
        campaigns = client.get("/ads", params=query).json()["campaigns"]
        return [campaign["id"] for campaign in campaigns]

    return request_campaign_ids
