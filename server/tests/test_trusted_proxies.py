import pytest
from fastapi.testclient import TestClient

from hangok.settings import ServiceSettings
from tests.auth.sign_in import EMAIL

UNTRUSTED_PEER = "203.0.113.9"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_hourly_limit_per_client": 1})


def request_codes(app, peer, forwarded_headers):
    client = TestClient(app, client=(peer, 50000))
    return [
        client.post(
            "/auth/request", json={"email": EMAIL}, headers={"X-Forwarded-For": header}
        ).status_code
        for header in forwarded_headers
    ]


@pytest.mark.parametrize("peer", ["127.0.0.1", "::1"])
def test_limits_the_address_that_a_proxy_on_loopback_appended(app, peer):
    statuses = request_codes(app, peer, ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"])

    assert statuses == [204, 204, 429]


def test_ignores_the_header_of_another_peer(app):
    assert request_codes(app, UNTRUSTED_PEER, ["192.0.2.1", "192.0.2.2"]) == [204, 429]


@pytest.mark.parametrize(("peer", "expected_count"), [(UNTRUSTED_PEER, 1), ("127.0.0.1", 0)])
def test_warns_once_about_an_ignored_header(app, caplog, peer, expected_count):
    request_codes(app, peer, ["192.0.2.1", "192.0.2.2"])

    assert caplog.text.count(f"Ignored X-Forwarded-For from peer={peer}") == expected_count


@pytest.mark.parametrize(
    ("value", "expected_networks"),
    [("10.0.0.0/8, ::1", ["10.0.0.0/8", "::1"]), ("none", []), ("", ["127.0.0.1", "::1"])],
)
def test_reads_the_setting(monkeypatch, value, expected_networks):
    monkeypatch.setenv("HANGOK_TRUSTED_PROXIES", value)

    assert ServiceSettings().trusted_proxies == expected_networks


@pytest.mark.parametrize("value", ["localhost", "127.0.0.1:80", "10.0.0.1/8", "::1,nginx", "*"])
def test_refuses_a_value_that_is_no_address_or_network(value):
    with pytest.raises(ValueError, match="expected IP addresses or networks"):
        ServiceSettings(trusted_proxies=value)
