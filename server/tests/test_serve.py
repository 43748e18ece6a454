"""Tests of `hangok serve` in its own process."""

import re

import pytest
from websockets.sync.client import connect

from tests.auth.sign_in import EMAIL
from tests.backup.documents import build_document
from tests.support.databases import create_temporary_database
from tests.support.server_process import run_server
from tests.support.waiting import wait_until


def test_processes_share_the_sign_in_limit(database_url):
    with run_server(database_url, "--workers", "2") as first, run_server(database_url) as second:
        statuses = [
            server.client.post("/auth/request", json={"email": EMAIL}).status_code
            for server in [first, second] * 4
        ]

    assert statuses == [204] * 5 + [429] * 3


def test_option_overrides_the_trusted_proxies(database_url):
    with run_server(database_url, "--trusted-proxies", "10.0.0.0/8") as server:
        server.client.get("/health", headers={"X-Forwarded-For": "192.0.2.1"})

        assert "Ignored X-Forwarded-For from peer=127.0.0.1" in server.read_log()


def test_workers_end_with_a_killed_parent(database_url):
    with run_server(database_url, "--workers", "2") as server:
        wait_until(lambda: server.read_log().count("Application startup complete") == 2)

        server.process.kill()

        wait_until(lambda: not server.is_listening())
        assert server.read_log().count("Shutting down") == 2


def test_acknowledged_backup_survives_a_killed_server(database_url):
    document = build_document()
    with run_server(database_url) as server:
        headers = server.sign_in(EMAIL)
        server.client.put("/backup", json=document, headers=headers).raise_for_status()
        server.process.kill()

    with run_server(database_url) as server:
        blob = server.client.get("/backup", headers=headers).json()

    assert blob["favorites"] == document["favorites"]


@pytest.fixture(scope="module")
def log_lines(template_database_url):
    with (
        create_temporary_database(template_database_url) as database_url,
        run_server(database_url) as server,
    ):
        server.sign_in(EMAIL)
        server.client.get("/videos?q=private")
        with connect(f"{server.updates_url}?q=private", proxy=None) as websocket:
            websocket.recv()
        wait_until(lambda: "WEBSOCKET" in server.read_log())
        return server.read_log().splitlines()


def test_every_log_line_has_a_timestamp(log_lines):
    assert [line for line in log_lines if not re.match(r"\d{4}-[\d:.T-]+Z ", line)] == []


def test_no_log_line_has_a_query_or_an_email_address(log_lines):
    assert [line for line in log_lines if "private" in line or EMAIL in line] == []
