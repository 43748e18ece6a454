import logging
import re

import pytest

from hangok.log_config import WARNING_INTERVAL_SECONDS, RedactingFormatter, RepeatedWarningFilter


@pytest.fixture
def access_log(caplog):
    caplog.set_level(logging.INFO, "hangok.access_log")
    return caplog


def build_record(created, level=logging.WARNING, line_number=1):
    return logging.makeLogRecord(
        {"created": 1e9 + created, "levelno": level, "lineno": line_number}
    )


@pytest.mark.parametrize(
    ("url", "expected_text"),
    [
        ("/videos?q=밤편지", "GET /videos 503"),
        ("/lyrics/tj-48879", "GET /lyrics/{songId} 404"),
        ("/account/delete?email=singer@example.com", "GET /account/delete 200"),
        ("/밤편지", "GET - 404"),
    ],
)
def test_access_line_has_the_route_status_and_duration(client, access_log, url, expected_text):
    client.get(url)

    assert re.fullmatch(rf"testclient {re.escape(expected_text)} \d+ ms", access_log.messages[-1])


def test_websocket_has_an_access_line(client, access_log):
    with client.websocket_connect("/catalog/updates") as websocket:
        websocket.receive_json()

    assert "WEBSOCKET /catalog/updates 101" in access_log.text


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("550 <o'neil+tj@mail.example.com> unknown", "550 <[email]> unknown"),
        ("Key (email)=(singer@example.com) exists", "Key (email)=([email]) exists"),
    ],
)
def test_removes_email_addresses(message, expected_message):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected_message


def test_repeats_a_warning_only_after_the_interval():
    records = [build_record(seconds) for seconds in (0, 1, WARNING_INTERVAL_SECONDS)]

    assert list(map(RepeatedWarningFilter().filter, records)) == [True, False, True]


@pytest.mark.parametrize(
    "records",
    [
        [build_record(0, line_number=1), build_record(0, line_number=2)],
        [build_record(0, logging.ERROR), build_record(0, logging.ERROR)],
    ],
    ids=["different warnings", "errors"],
)
def test_passes_other_records(records):
    assert all(map(RepeatedWarningFilter().filter, records))
