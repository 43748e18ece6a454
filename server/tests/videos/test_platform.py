import pytest

from tests.videos.provider_server import build_row

METADATA_PATH = "/videos/video-7/metadata"
DESCRIPTION_TOML = """
    name = "Test Video"
    terms_url = "https://platform.test/terms"
    search_page_url = "https://platform.test/results?q={query}"
    max_age_days = 14
"""


@pytest.mark.parametrize("provider_options", [{"top_level_toml": DESCRIPTION_TOML}])
def test_platform_is_described_by_the_provider_file(client):
    assert client.get("/videos/platform").json() == {
        "name": "Test Video",
        "termsUrl": "https://platform.test/terms",
        "searchPageUrl": "https://platform.test/results?q={query}",
        "maxAgeDays": 14,
        "supportsLookup": True,
        "reportsEnd": False,
    }


@pytest.mark.parametrize("provider_options", [{"lookup_url": None}])
def test_unnamed_platform_is_called_by_its_host(client):
    assert client.get("/videos/platform").json() == {
        "name": "platform.test",
        "termsUrl": None,
        "searchPageUrl": None,
        "maxAgeDays": 30,
        "supportsLookup": False,
        "reportsEnd": False,
    }


@pytest.mark.parametrize("provider_options", [{"player_toml": "ended_pattern = 'ended'"}])
def test_platform_with_an_ended_pattern_reports_the_end(client):
    assert client.get("/videos/platform").json()["reportsEnd"] is True


def test_lookup_returns_the_current_metadata(client, provider_server):
    provider_server.set_rows([build_row(videoId=None, title="새 제목")])

    assert client.get(METADATA_PATH).json() == {
        "videoId": "video-7",
        "title": "새 제목",
        "channel": "노래방 반주",
        "thumbnailUrl": "https://images.test/1.jpg",
        "fetchedAt": "2027-01-01T00:00:00Z",
    }


def test_repeated_lookup_makes_one_call(client, provider_server):
    client.get(METADATA_PATH)
    client.get(METADATA_PATH)

    assert [request.path for request in provider_server.requests] == ["/api/videos/video-7"]


@pytest.mark.parametrize("provider_options", [{"top_level_toml": "budget = {daily_searches = 1}"}])
def test_lookup_uses_no_search_budget(client, search_videos):
    client.get(METADATA_PATH)

    assert search_videos().status_code == 200


@pytest.mark.parametrize("status", [200, 404])
def test_lookup_of_a_removed_video_returns_404(client, provider_server, status):
    provider_server.set_response({"results": []}, status=status)

    assert client.get(METADATA_PATH).status_code == 404


def test_lookup_without_a_title_returns_502(client, provider_server):
    provider_server.set_rows([{"name": "새 제목"}])

    assert client.get(METADATA_PATH).status_code == 502


@pytest.mark.parametrize("provider_options", [{"lookup_url": None}])
def test_lookup_returns_503_without_a_lookup_table(client):
    assert client.get(METADATA_PATH).status_code == 503


@pytest.mark.parametrize("provider_options", [{"top_level_toml": DESCRIPTION_TOML}])
@pytest.mark.parametrize("language", ["en", "ko"])
def test_privacy_page_links_to_the_terms_of_the_platform(client, language):
    assert 'href="https://platform.test/terms"' in client.get(f"/privacy?language={language}").text
