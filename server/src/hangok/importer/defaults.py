"""Reads the default data that ships with the server: facts that no rule derives from the lists."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from hangok.importer.tables.cells import parse_aliases

DEFAULT_DATA_DIRECTORY = Path(__file__).parent / "default_data"


class AliasedName(NamedTuple):
    name: str
    aliases: tuple[str, ...]


class AliasedTitle(NamedTuple):
    title: str
    artist: str
    aliases: tuple[str, ...]


class KnownSong(NamedTuple):
    title: str
    artist: str
    # From 1, which everyone knows, to 3.
    tier: int


class DefaultList(NamedTuple):
    id: str
    name_ko: str
    name_en: str
    # Pairs of title and artist, best known first.
    songs: list[tuple[str, str]]


@dataclass(frozen=True)
class DefaultData:
    artist_aliases: list[AliasedName]
    artist_nicknames: list[AliasedName]
    title_aliases: list[AliasedTitle]
    series_aliases: list[AliasedName]
    known_songs: list[KnownSong]
    lists: list[DefaultList]


def load_default_data(directory: Path) -> DefaultData:
    return DefaultData(
        artist_aliases=_read_aliased_names(directory / "artist_aliases.csv"),
        artist_nicknames=_read_aliased_names(directory / "artist_nicknames.csv"),
        title_aliases=[
            AliasedTitle(title, artist, parse_aliases(aliases))
            for title, artist, aliases in _read_rows(directory / "title_aliases.csv")
        ],
        series_aliases=_read_aliased_names(directory / "series_aliases.csv"),
        known_songs=[
            KnownSong(title, artist, int(tier))
            for title, artist, tier in _read_rows(directory / "known_songs.csv")
        ],
        lists=_read_lists(directory),
    )


def _read_lists(directory: Path) -> list[DefaultList]:
    lists = {
        list_id: DefaultList(list_id, name_ko, name_en, [])
        for list_id, name_ko, name_en in _read_rows(directory / "list_names.csv")
    }
    rows = sorted(_read_rows(directory / "lists.csv"), key=lambda row: int(row[1]))
    for list_id, _, title, artist in rows:
        lists[list_id].songs.append((title, artist))
    return list(lists.values())


def _read_aliased_names(file_path: Path) -> list[AliasedName]:
    return [AliasedName(name, parse_aliases(aliases)) for name, aliases in _read_rows(file_path)]


def _read_rows(file_path: Path) -> list[list[str]]:
    """Return the rows below the header. An absent file has none."""
    if not file_path.exists():
        return []
    with file_path.open(encoding="utf-8", newline="") as file:
        return list(csv.reader(file))[1:]
