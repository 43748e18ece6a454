import pytest

from hangok.rate_limits.client_address import normalize_client_address


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_groups_addresses_by_subscriber(host, expected_address):
    assert normalize_client_address(host) == expected_address
