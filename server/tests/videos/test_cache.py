import unicodedata
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from hangok.app import create_app
from hangok.scheduler import create_scheduler
from hangok.videos.cache import build_cache_key
from hangok.videos.models import CachedVideoSearch
from hangok.videos.provider_config import SearchConfig
from tests.videos.provider_server import build_row


@pytest.mark.parametrize(
    ("age", "expected_video_id"),
    [(timedelta(days=7, seconds=-1), "video-1"), (timedelta(days=7), "newer")],
)
def test_results_are_cached_for_seven_days(
    search_videos, provider_server, fake_clock, age, expected_video_id
):
    search_videos()
    provider_server.set_rows([build_row(videoId="newer")])
    fake_clock.advance_time(age)

    assert search_videos().json()["videos"][0]["videoId"] == expected_video_id


def test_cache_survives_a_restart(search_videos, provider_server, settings, services):
    search_videos("밤편지")

    with TestClient(create_app(settings, services)) as restarted_client:
        restarted_client.get("/videos", params={"q": "밤편지"})

    assert len(provider_server.requests) == 1


def test_case_spacing_and_unicode_form_share_an_entry(search_videos, provider_server):
    search_videos("밤편지 IU")
    search_videos(unicodedata.normalize("NFD", " 밤편지  iu "))

    assert len(provider_server.requests) == 1


@pytest.mark.parametrize(
    ("url", "is_same_key"),
    [("https://a.test/?key=2&q={query}", True), ("https://b.test/?key=1&q={query}", False)],
)
def test_cache_key_depends_on_the_platform_but_not_the_api_key(url, is_same_key):
    first_key, second_key = (
        build_cache_key(SearchConfig(url=search_url, mapping="results"), "밤편지")
        for search_url in ("https://a.test/?key=1&q={query}", url)
    )

    assert (first_key == second_key) is is_same_key


def test_stale_entry_is_served_when_the_provider_fails(search_videos, provider_server, fake_clock):
    first_response = search_videos()
    provider_server.set_response(b"", status=403)
    fake_clock.advance_time(timedelta(days=8))

    assert search_videos().json() == first_response.json()


@pytest.mark.parametrize(
    ("provider_options", "age_days", "expected_status"),
    [({}, 29, 200), ({}, 30, 502), ({"top_level_toml": "max_age_days = 2"}, 2, 502)],
)
def test_entry_is_not_served_beyond_the_maximum_age(
    search_videos, provider_server, fake_clock, age_days, expected_status
):
    search_videos()
    provider_server.set_response(b"", status=403)
    fake_clock.advance_time(timedelta(days=age_days))

    assert search_videos().status_code == expected_status


@pytest.mark.parametrize("provider_options", [{"top_level_toml": "max_age_days = 2"}])
@pytest.mark.parametrize(("age_days", "expected_row_count"), [(1, 1), (2, 0)])
def test_cleanup_deletes_an_entry_at_the_maximum_age(
    search_videos, services, session_factory, database, age_days, expected_row_count
):
    search_videos()
    services.clock.advance_time(timedelta(days=age_days))

    for job in create_scheduler(session_factory, services).get_jobs():
        job.func(*job.args)

    assert database.scalar(select(func.count(CachedVideoSearch.cache_key))) == expected_row_count


@pytest.mark.parametrize(("age_seconds", "expected_video_count"), [(59, 0), (60, 1)])
def test_empty_answer_is_cached_for_one_minute(
    search_videos, provider_server, fake_clock, age_seconds, expected_video_count
):
    provider_server.set_rows([])
    search_videos()
    provider_server.set_rows([build_row()])
    fake_clock.advance_time(timedelta(seconds=age_seconds))

    assert len(search_videos().json()["videos"]) == expected_video_count


def test_expired_empty_answer_does_not_hide_a_failure(search_videos, provider_server, fake_clock):
    provider_server.set_rows([])
    search_videos()
    provider_server.set_response(b"", status=500)
    fake_clock.advance_time(timedelta(minutes=1))

    assert search_videos().status_code == 502


def test_failure_is_not_cached(search_videos, provider_server):
    provider_server.set_response(b"", status=500)
    search_videos()
    provider_server.set_rows([build_row()])

    assert len(search_videos().json()["videos"]) == 1


def test_failures_use_none_of_the_client_quota(search_videos, provider_server):
    provider_server.set_response(b"", status=500)

    assert [search_videos(query).status_code for query in "abc"] == [502, 502, 502]


def test_only_misses_count_toward_the_rate_limit(search_videos):
    statuses = [search_videos(query).status_code for query in ("a", "a", "b", "c", "a")]

    assert statuses == [200, 200, 200, 429, 200]


def test_rate_limit_is_per_client(search_videos, app):
    search_videos("a")
    search_videos("b")

    other_client = TestClient(app, client=("192.0.2.1", 50000))

    assert other_client.get("/videos?q=c").status_code == 200


def test_stale_entry_is_served_to_a_rate_limited_client(search_videos, fake_clock):
    first_response = search_videos("a")
    fake_clock.advance_time(timedelta(days=8))
    search_videos("b")
    search_videos("c")

    assert search_videos("a").json() == first_response.json()
