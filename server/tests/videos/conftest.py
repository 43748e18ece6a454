from threading import Thread

import pytest

from tests.videos.provider_server import API_KEY, ProviderServer, build_provider_file


@pytest.fixture
def provider_server():
    with ProviderServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def provider_options():
    """Arguments for `build_provider_file`. Parametrize this name to change them."""
    return {}


@pytest.fixture
def client_limit():
    return 2


@pytest.fixture
def settings(settings, tmp_path, provider_server, provider_options, client_limit):
    urls = {
        "url": f"{provider_server.url}/api/search?key={API_KEY}&q={{query}}",
        "lookup_url": f"{provider_server.url}/api/videos/{{videoId}}",
        "embed_url": f"{provider_server.url}/embed/{{videoId}}?autoplay=1",
    }
    provider_file = tmp_path / "provider.toml"
    provider_file.write_text(build_provider_file(**urls | provider_options))
    return settings.model_copy(
        update={
            "video_provider_file": provider_file,
            "video_search_hourly_limit_per_client": client_limit,
        }
    )


@pytest.fixture
def search_videos(client):
    def request_videos(query="밤편지 아이유 노래방", **parameters):
        return client.get("/videos", params={"q": query, **parameters})

    return request_videos
