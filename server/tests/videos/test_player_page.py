import pytest

PLAYER_PATH = "/videos/video-1/player"


def test_player_page_embeds_the_video(client):
    assert '"https://platform.test/embed/video-1?autoplay=1"' in client.get(PLAYER_PATH).text


def test_player_page_frames_only_the_platform(client):
    policy = client.get(PLAYER_PATH).headers["Content-Security-Policy"]

    assert "frame-src https://platform.test" in policy.split("; ")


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
