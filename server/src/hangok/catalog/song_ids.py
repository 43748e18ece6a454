def build_song_id(brand: str, number: int) -> str:
    return f"{brand.lower()}-{number}"


def parse_song_id(song_id: str) -> tuple[str, str]:
    """Return the brand and the machine number of an ID such as `tj-48879`."""
    prefix, _, number = song_id.partition("-")
    return prefix.upper(), number


def format_song_id(song_id: str) -> str:
    """Return `TJ 48879` for `tj-48879`."""
    return " ".join(parse_song_id(song_id))
