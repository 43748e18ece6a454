from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from hangok.app import create_app
from tests.videos.provider_server import build_row

PACIFIC_BUDGET = "budget = {daily_searches = 1, timezone = 'America/Los_Angeles'}"


@pytest.fixture
def provider_options():
    return {"top_level_toml": "budget = {daily_searches = 4}"}


@pytest.fixture
def client_limit():
    return 100


@pytest.fixture
def search_each(search_videos):
    """Return a function that searches for each letter, and lists the error codes."""
    return lambda letters, **parameters: [
        search_videos(letter, **parameters).json().get("code") for letter in letters
    ]


def test_searches_stop_at_the_budget(search_each):
    assert search_each("abcde") == [None, None, None, None, "video_budget_exhausted"]


def test_automatic_searches_stop_at_half_of_the_budget(search_each):
    assert search_each("abc", automatic=True) == [None, None, "video_budget_low"]


@pytest.mark.parametrize(
    "provider_options", [{"top_level_toml": "budget = {daily_searches = 4, reserved_searches = 3}"}]
)
def test_automatic_searches_stop_at_a_configured_reserve(search_each):
    assert search_each("ab", automatic=True) == [None, "video_budget_low"]


def test_refused_automatic_searches_leave_the_reserve_to_taps(search_each):
    search_each("abcdef", automatic=True)

    assert search_each("cd") == [None, None]


def test_automatic_search_reports_an_exhausted_budget(search_each):
    search_each("abcd")

    assert search_each("e", automatic=True) == ["video_budget_exhausted"]


def test_cached_search_needs_no_budget(search_each):
    search_each("abcd")

    assert search_each("a", automatic=True) == [None]


def test_budget_is_shared_by_workers_and_clients(search_each, settings, services):
    search_each("abcd")

    with TestClient(create_app(settings, services), client=("192.0.2.1", 50000)) as other_worker:
        assert other_worker.get("/videos?q=e").status_code == 429


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(500, None), (200, "video_budget_exhausted")],
    ids=["refusal", "unusable answer"],
)
def test_failure_counts_only_if_the_platform_served_it(
    search_each, provider_server, status, expected_code
):
    provider_server.set_response(b"<html>", status=status)
    search_each("abcd")
    provider_server.set_rows([build_row()])

    assert search_each("e") == [expected_code]


@pytest.mark.parametrize("provider_options", [{"top_level_toml": PACIFIC_BUDGET}])
@pytest.mark.parametrize(
    ("current_time", "expected_code"),
    [("2027-01-01T07:59:59Z", "video_budget_exhausted"), ("2027-01-01T08:00:00Z", None)],
)
def test_budget_resets_at_midnight_in_its_time_zone(
    search_each, fake_clock, current_time, expected_code
):
    search_each("a")
    fake_clock.current_time = datetime.fromisoformat(current_time)

    assert search_each("b") == [expected_code]


@pytest.mark.parametrize("provider_options", [{"top_level_toml": PACIFIC_BUDGET}])
def test_retry_after_is_the_time_until_the_reset(search_videos):
    search_videos("a")

    assert search_videos("b").headers["Retry-After"] == str(8 * 3600)
