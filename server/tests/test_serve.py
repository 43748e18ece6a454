"""Tests of `hangok serve` in its own process."""

from tests.auth.sign_in import EMAIL
from tests.backup.documents import build_document
from tests.support.server_process import run_server


def test_processes_share_the_sign_in_limit(database_url):
    with run_server(database_url, "--workers", "2") as first, run_server(database_url) as second:
        statuses = [
            server.client.post("/auth/request", json={"email": EMAIL}).status_code
            for server in [first, second] * 4
        ]

    assert statuses == [204] * 5 + [429] * 3


def test_limits_the_address_that_a_trusted_proxy_appended(database_url):
    with run_server(
        database_url, HANGOK_TRUSTED_PROXIES="127.0.0.1", HANGOK_SIGN_IN_HOURLY_LIMIT_PER_CLIENT="1"
    ) as server:
        statuses = request_codes(server, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"])

    assert statuses == [204, 204, 429]


def test_ignores_forwarded_addresses_by_default(database_url):
    with run_server(database_url, HANGOK_SIGN_IN_HOURLY_LIMIT_PER_CLIENT="1") as server:
        statuses = request_codes(server, ["192.0.2.1", "192.0.2.2"])

    assert statuses == [204, 429]


def test_acknowledged_backup_survives_a_killed_server(database_url):
    document = build_document()
    with run_server(database_url) as server:
        headers = server.sign_in(EMAIL)
        server.client.put("/backup", json=document, headers=headers).raise_for_status()
        server.process.kill()

    with run_server(database_url) as server:
        blob = server.client.get("/backup", headers=headers).json()

    assert blob["favorites"] == document["favorites"]


def request_codes(server, forwarded_headers):
    return [
        server.client.post(
            "/auth/request", json={"email": EMAIL}, headers={"X-Forwarded-For": header}
        ).status_code
        for header in forwarded_headers
    ]
