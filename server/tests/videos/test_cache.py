import tomllib
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from hangok.app import create_app
from hangok.videos.cache import build_cache_key, delete_expired_searches
from hangok.videos.provider_config import ProviderConfig
from tests.videos.provider_server import build_provider_file, build_row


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
        build_cache_key(ProviderConfig(**tomllib.loads(build_provider_file(search_url))), "밤편지")
        for search_url in ("https://a.test/?key=1&q={query}", url)
    )

    assert (first_key == second_key) is is_same_key


def test_stale_entry_is_served_when_the_provider_fails(search_videos, provider_server, fake_clock):
    first_response = search_videos()
    provider_server.set_response(b"", status=403)
    fake_clock.advance_time(timedelta(days=8))

    assert search_videos().json() == first_response.json()


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 502)])
def test_cleanup_deletes_a_stale_entry_after_thirty_days(
    search_videos, provider_server, fake_clock, database, age_days, expected_status
):
    search_videos()
    provider_server.set_response(b"", status=403)
    fake_clock.advance_time(timedelta(days=age_days))

    delete_expired_searches(database, fake_clock.get_current_time())
    database.commit()

    assert search_videos().status_code == expected_status


def test_failure_is_not_cached(search_videos, provider_server):
    provider_server.set_response(b"", status=500)
    search_videos()
    provider_server.set_rows([build_row()])

    assert len(search_videos().json()["videos"]) == 1


def test_concurrent_misses_of_one_query_both_succeed(search_videos, provider_server):
    provider_server.set_response({"results": []}, byte_delay_seconds=0.01)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(search_videos, ["밤편지", "밤편지"])

    assert [response.status_code for response in responses] == [200, 200]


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
