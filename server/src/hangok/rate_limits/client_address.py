from ipaddress import IPv6Address, IPv6Network

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Return the /64 network of an IPv6 `host`, since one subscriber controls all of it."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
