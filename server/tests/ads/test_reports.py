import pytest
from typer.testing import CliRunner

from hangok.ads.routes import REPORT_LIMIT_PER_CLIENT
from hangok.cli import app as cli_app

HEADER = "id,headline,link_url"


@pytest.fixture(autouse=True)
def import_campaign(import_ads):
    import_ads([HEADER, "mic,무선 마이크,https://a.test/mic"])


@pytest.fixture
def report_ad(client):
    return lambda campaign_id="mic", reason="misleading": client.post(
        "/ads/reports", json={"campaignId": campaign_id, "reason": reason}
    )


@pytest.fixture
def read_reports(database_url):
    """Return a function that lists the lines of `hangok ad-reports`, with single spaces."""

    def run_command():
        environment = {"HANGOK_DATABASE_URL": database_url}
        output = CliRunner().invoke(cli_app, ["ad-reports"], env=environment).stdout
        return [" ".join(line.split()) for line in output.splitlines()]

    return run_command


def test_says_when_there_is_no_report(read_reports):
    assert read_reports() == ["No ad has been reported."]


def test_counts_the_reports_of_one_ad_and_reason(report_ad, read_reports):
    report_ad()
    report_ad()

    assert read_reports()[1:] == [
        "2027-01-01 00:00 2 misleading mic 무선 마이크 https://a.test/mic"
    ]


def test_report_outlives_its_campaign(report_ad, read_reports, import_ads):
    report_ad()

    import_ads([HEADER, "room,코인노래방,https://a.test/room"], "--remove-missing")

    assert "무선 마이크" in read_reports()[1]


def test_promotion_can_be_reported(report_ad, read_reports):
    report_ad(None, "other")

    assert read_reports()[1:] == ["2027-01-01 00:00 1 other The app's ad-removal promotion"]


@pytest.mark.parametrize(
    ("campaign_id", "reason", "expected_status"), [("room", "other", 404), ("mic", "boring", 422)]
)
def test_invalid_report_is_refused(report_ad, campaign_id, reason, expected_status):
    assert report_ad(campaign_id, reason).status_code == expected_status


def test_reports_are_limited_per_client(report_ad):
    for _ in range(REPORT_LIMIT_PER_CLIENT.max_count):
        report_ad()

    assert report_ad().status_code == 429
