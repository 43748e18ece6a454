import logging
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from hangok.app import create_app
from hangok.videos.provider import MAX_RESPONSE_BYTES
from tests.videos.provider_server import API_KEY


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/videos?q=a", "/videos/a/player", "/videos/a/watch"])
def test_route_returns_503_without_a_provider(settings, services, path):
    with TestClient(create_app(settings, replace(services, video_provider=None))) as client:
        assert get_error(client.get(path)) == (503, "service_unavailable")


@pytest.mark.parametrize("provider_options", [{"timeout_seconds": 0.2}])
@pytest.mark.parametrize("byte_delay_seconds", [0.05, 1], ids=["slow body", "no body"])
def test_slow_provider_returns_504(search_videos, provider_server, byte_delay_seconds):
    provider_server.set_response({"results": []}, byte_delay_seconds=byte_delay_seconds)

    assert get_error(search_videos()) == (504, "video_provider_timeout")


def test_stopped_provider_returns_502(search_videos, provider_server):
    provider_server.shutdown()
    provider_server.server_close()

    assert get_error(search_videos()) == (502, "video_provider_unreachable")


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_refusal_returns_502(search_videos, provider_server, status):
    provider_server.set_response({"results": []}, status=status)

    assert get_error(search_videos()) == (502, "video_provider_refused")


def test_redirect_is_not_followed(search_videos, provider_server):
    provider_server.set_response(b"", status=302, headers={"Location": "/moved"})

    search_videos()

    assert len(provider_server.requests) == 1


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"<html>Maintenance</html>", id="HTML"),
        pytest.param(b'{"results": [', id="truncated JSON"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param({"error": "quota exceeded"}, id="error body"),
        pytest.param({"results": [{"id": 1}]}, id="no valid row"),
        pytest.param({"results": [], "padding": "a" * MAX_RESPONSE_BYTES}, id="too large"),
    ],
)
def test_malformed_response_returns_502(search_videos, provider_server, body):
    provider_server.set_response(body)

    assert get_error(search_videos()) == (502, "video_provider_invalid_response")


@pytest.mark.parametrize("provider_options", [{"mapping": "reverse(results)"}])
def test_mapping_function_error_returns_502(search_videos, provider_server):
    provider_server.set_response({"results": None})

    assert get_error(search_videos()) == (502, "video_provider_invalid_response")


@pytest.mark.parametrize("status", [200, 403])
def test_api_key_reaches_neither_log_nor_client(search_videos, provider_server, caplog, status):
    caplog.set_level(logging.DEBUG)
    provider_server.set_response({"error": f"Invalid key {API_KEY}"}, status=status)

    response = search_videos()

    assert "Video search failed" in caplog.text
    assert API_KEY not in caplog.text + response.text
