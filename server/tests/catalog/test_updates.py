import pytest
from fastapi import WebSocketDisconnect
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from hangok.catalog import updates
from hangok.serve import MAX_WEBSOCKET_MESSAGE_BYTES
from tests.support.import_driver import build_song_rows
from tests.support.server_process import run_server

PATH = "/catalog/updates"
RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_websocket_connections": 2})


@pytest.fixture
def process_websocket(database_url):
    """A connection to a server in another process, after its first message."""
    with run_server(database_url) as server, connect(server.updates_url, proxy=None) as websocket:
        websocket.recv(RECEIVE_TIMEOUT_SECONDS)
        yield websocket


def test_sends_the_catalog_meta_on_connection(client):
    with client.websocket_connect(PATH) as websocket:
        assert websocket.receive_json() == client.get("/catalog/meta").json()


def test_announces_an_import_of_another_process(process_websocket, importer):
    importer.import_songs("TJ", build_song_rows(1))

    assert '"version":1' in process_websocket.recv(RECEIVE_TIMEOUT_SECONDS)


def test_announces_an_import_to_every_connection(client, importer):
    with client.websocket_connect(PATH) as first, client.websocket_connect(PATH) as second:
        first.receive_json()
        second.receive_json()

        importer.import_songs("TJ", build_song_rows(1))

        assert [first.receive_json()["version"], second.receive_json()["version"]] == [1, 1]


def test_sends_the_current_version_after_a_time_without_connections(client, importer):
    with client.websocket_connect(PATH) as websocket:
        websocket.receive_json()
    importer.import_songs("TJ", build_song_rows(1))

    with client.websocket_connect(PATH) as websocket:
        assert websocket.receive_json()["version"] == 1


def test_ignores_client_messages(client, importer):
    with client.websocket_connect(PATH) as websocket:
        websocket.receive_json()
        websocket.send_text("ping")

        importer.import_songs("TJ", build_song_rows(1))

        assert websocket.receive_json()["version"] == 1


def test_closes_the_connection_after_an_oversized_message(process_websocket):
    process_websocket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))

    with pytest.raises(ConnectionClosedError, match="1009"):
        process_websocket.recv(RECEIVE_TIMEOUT_SECONDS)


def test_refuses_connections_over_the_limit(client):
    with client.websocket_connect(PATH), client.websocket_connect(PATH):
        assert_connection_is_refused(client)


def test_refuses_connections_over_the_limit_per_client(client, monkeypatch):
    monkeypatch.setattr(updates, "MAX_CONNECTION_COUNT_PER_CLIENT", 1)

    with client.websocket_connect(PATH):
        assert_connection_is_refused(client)


def test_closed_connections_do_not_count_toward_the_limit(client):
    for _ in range(3):
        with client.websocket_connect(PATH) as websocket:
            assert websocket.receive_json()["version"] == 0


def assert_connection_is_refused(client):
    with pytest.raises(WebSocketDisconnect) as error, client.websocket_connect(PATH):
        pass
    assert error.value.code == 1013
