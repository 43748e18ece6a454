"""A local HTTP server in the role of a video search API."""

import json
import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

API_KEY = "secret-api-key"


class ProviderServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.set_rows([build_row()])

    def set_response(self, body, *, status=200, headers=None, byte_delay_seconds=0):
        self.body = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.status = status
        self.headers = headers or {}
        self.byte_delay_seconds = byte_delay_seconds

    def set_rows(self, rows):
        self.set_response({"results": rows})


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        self.send_response_only(self.server.status)
        for name, value in self.server.headers.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            self.write_body()

    def write_body(self):
        if self.server.byte_delay_seconds == 0:
            self.wfile.write(self.server.body)
            return
        for byte in self.server.body:
            time.sleep(self.server.byte_delay_seconds)
            self.wfile.write(bytes([byte]))


def build_row(**overrides):
    return {
        "videoId": "video-1",
        "title": "밤편지 노래방",
        "channel": "노래방 반주",
        "thumbnailUrl": "https://images.test/1.jpg",
    } | overrides


def build_provider_file(
    url="https://platform.test/search?q={query}",
    mapping="results",
    timeout_seconds=5,
    embed_url="https://platform.test/embed/{videoId}?autoplay=1",
    unavailable_pattern="blocked",
    lookup_url="https://platform.test/videos/{videoId}",
    top_level_toml="",
    player_toml="",
):
    lookup_table = f"[lookup]\nurl = '{lookup_url}'\nmapping = 'results[0]'" if lookup_url else ""
    return f"""
        {top_level_toml}

        {lookup_table}

        [search]
        url = '{url}'
        headers = {{ X-Api-Key = '{API_KEY}' }}
        mapping = {json.dumps(mapping)}
        timeout_seconds = {timeout_seconds}

        [player]
        embed_url = '{embed_url}'
        watch_url = 'https://platform.test/watch/{{videoId}}'
        subscribe_messages = ['subscribe']
        unavailable_pattern = '{unavailable_pattern}'
        {player_toml}
    """
