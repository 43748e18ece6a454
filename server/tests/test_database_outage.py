from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import make_url, text

from dev.ports import LOOPBACK_HOST
from hangok import postgresql
from tests.support.databases import IS_POSTGRESQL
from tests.support.import_driver import build_song_rows
from tests.support.tcp_relay import TcpRelay, run_tcp_relay
from tests.support.waiting import wait_until

pytestmark = pytest.mark.skipif(not IS_POSTGRESQL, reason="SQLite has no server")

OUTAGES = [TcpRelay.stop_target, TcpRelay.suspend_target]


@pytest.fixture
def relay(database_url):
    url = make_url(database_url)
    with run_tcp_relay((url.host, url.port or 5432)) as relay:
        yield relay


@pytest.fixture
def settings(settings, relay):
    url = make_url(settings.database_url).set(host=LOOPBACK_HOST, port=relay.server_address[1])
    return settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})


@pytest.fixture
def client(client):
    """A client whose server has an open connection."""
    client.get("/ready").raise_for_status()
    return client


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_more_requests_than_connections_all_get_503(client, relay, start_outage):
    start_outage(relay)

    with ThreadPoolExecutor(60) as executor:
        responses = executor.map(client.get, ["/ready", "/catalog/delta", "/ads"] * 20)

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "database_unavailable")
    }


@pytest.mark.parametrize("path", ["/account/delete", "/account/confirm-deletion"])
def test_deletion_form_explains_the_outage(client, relay, path):
    relay.stop_target()

    response = client.post(path, data={"email": "singer@example.com", "code": "123456"})

    assert "Something went wrong on our side." in response.text


def test_health_does_not_depend_on_the_database(client, relay):
    relay.stop_target()

    assert client.get("/health").status_code == 200


def test_requests_succeed_after_an_outage(client, relay):
    relay.stop_target()
    client.get("/ready")

    relay.resume_target()

    wait_until(lambda: client.get("/ready").is_success)
    assert client.get("/catalog/meta").status_code == 200


def test_websocket_announces_an_import_after_an_outage(client, relay, importer, caplog):
    with client.websocket_connect("/catalog/updates") as websocket:
        websocket.receive_json()
        relay.stop_target()
        wait_until(lambda: "The database is unavailable" in caplog.text)

        relay.resume_target()
        importer.import_songs("TJ", build_song_rows(1))

        assert websocket.receive_json()["version"] == 1


class TestLockedTable:
    @pytest.fixture(autouse=True)
    def lock_lyrics(self, monkeypatch, database):
        monkeypatch.setattr(postgresql, "STATEMENT_TIMEOUT_SECONDS", 0.5)
        database.execute(text("LOCK TABLE lyrics"))

    def test_request_gets_503(self, client):
        assert client.get("/lyrics/tj-1").status_code == 503

    def test_request_leaves_no_waiting_statement(self, client, database):
        client.get("/lyrics/tj-1")

        query = text(
            "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
            "AND wait_event_type = 'Lock'"
        )
        assert database.scalar(query) == 0
