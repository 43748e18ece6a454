import pytest

PLAYER_PATH = "/videos/video-1/player"
EMBED_STATUS_PATH = "/videos/video-1/embed-status"


def test_player_page_embeds_the_video(client, provider_server):
    assert f'"{provider_server.url}/embed/video-1?autoplay=1"' in client.get(PLAYER_PATH).text


@pytest.mark.parametrize(
    "provider_options", [{"player_toml": "redirect_origins = ['https://Player.test:443']"}]
)
def test_player_page_frames_only_the_configured_origins(client, provider_server):
    policy = client.get(PLAYER_PATH).headers["Content-Security-Policy"]

    assert f"frame-src {provider_server.url} https://player.test" in policy.split("; ")


def test_player_page_disables_the_microphone(client):
    assert "microphone=()" in client.get(PLAYER_PATH).headers["Permissions-Policy"]


@pytest.mark.parametrize("provider_options", [{"unavailable_pattern": "</script>"}])
def test_configured_text_cannot_close_the_script(client):
    assert client.get(PLAYER_PATH).text.count("</script>") == 1


def test_watch_route_redirects_to_the_platform(client):
    response = client.get("/videos/video-1/watch", follow_redirects=False)

    assert response.status_code == 307
    assert response.headers["Location"] == "https://platform.test/watch/video-1"


@pytest.mark.parametrize("route", ["player", "watch"])
@pytest.mark.parametrize("video_id", ["%22%3Cb%3E", "a%0A", "a%3Fb=1", "a.b", "영상", "a" * 65])
def test_invalid_video_id_returns_422(client, route, video_id):
    response = client.get(f"/videos/{video_id}/{route}", follow_redirects=False)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("status", "is_missing"), [(200, False), (403, False), (404, True), (410, True), (503, False)]
)
def test_embed_status_says_whether_the_video_is_missing(
    client, provider_server, status, is_missing
):
    provider_server.set_response(b"", status=status)

    assert client.get(EMBED_STATUS_PATH).json() == {"isMissing": is_missing, "allowsFetch": True}


def test_embed_status_reports_a_resource_policy(client, provider_server):
    provider_server.set_response(b"", headers={"Cross-Origin-Resource-Policy": "same-origin"})

    assert client.get(EMBED_STATUS_PATH).json()["allowsFetch"] is False


def test_embed_request_has_a_referer_and_no_api_key(client, provider_server):
    client.get(EMBED_STATUS_PATH)

    headers = provider_server.requests[0].headers
    assert (headers["Referer"], headers["X-Api-Key"]) == ("http://testserver/", None)


@pytest.mark.parametrize(("host", "expected_request_count"), [("127.0.0.1", 6), ("localhost", 1)])
def test_embed_redirects_are_followed_only_within_the_configured_origins(
    client, provider_server, host, expected_request_count
):
    location = f"http://{host}:{provider_server.server_port}/moved"
    provider_server.set_response(b"", status=302, headers={"Location": location})

    client.get(EMBED_STATUS_PATH)

    assert len(provider_server.requests) == expected_request_count


def test_embed_status_counts_toward_the_rate_limit(client):
    assert [client.get(EMBED_STATUS_PATH).status_code for _ in range(3)] == [200, 200, 429]
