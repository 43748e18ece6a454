"""Keyset pagination over the songs that changed after a catalog version."""

from typing import Any, NamedTuple

from sqlalchemy import Row, func, select, tuple_
from sqlalchemy.orm import Session

from hangok.catalog.models import StoredSong
from hangok.catalog.schemas import (
    BRAND_PATTERN,
    CatalogDelta,
    Chart,
    EquivalentSong,
    Song,
)
from hangok.catalog.service import read_catalog_meta
from hangok.catalog.song_ids import parse_song_id
from hangok.errors import ApiError

PAGE_SIZE = 2000
CURSOR_PATTERN = rf"^{BRAND_PATTERN}(\.[0-9]{{1,9}}){{4}}$"

# All or some columns of a `StoredSong`.
SongRow = Row[*tuple[Any, ...]]


class CatalogVersionChangedError(ApiError):
    status_code = 409
    code = "catalog_version_changed"


class Cursor(NamedTuple):
    """The sort key of a page's last song, and the values that all pages of the delta share."""

    brand: str
    number: int
    delta_priority: int
    version: int
    total_count: int


class DeltaPage(NamedTuple):
    delta_without_songs: CatalogDelta
    # The songs of the page, in order.
    versions_by_song_id: dict[str, int]


def parse_cursor(text: str) -> Cursor:
    """Parse text that matches `CURSOR_PATTERN`."""
    brand, *integers = text.split(".")
    return Cursor(brand, *map(int, integers))


def check_delta_request(version: int, since: int, cursor: Cursor | None) -> None:
    """Raise `CatalogVersionChangedError` unless `since` and `cursor` fit the current `version`."""
    if since > version:
        raise CatalogVersionChangedError(f"since={since} is ahead of version={version}")
    if cursor:
        _check_version(cursor.version, version)


def read_delta_page(
    database: Session, version: int, since: int, cursor: Cursor | None
) -> DeltaPage:
    """Read one page of the changes from version `since` to the current `version`."""
    total_count = cursor.total_count if cursor else _count_changed_songs(database, since)
    songs = _select_changed_songs(database, since, cursor, limit=PAGE_SIZE + 1)
    # Under READ COMMITTED, an import may have committed between the statements above.
    _check_version(version, read_catalog_meta(database).version)

    page_songs = songs[:PAGE_SIZE]
    has_next_page = len(songs) > PAGE_SIZE
    delta = CatalogDelta(
        version=version,
        songs=[],
        removed_song_ids=[song.id for song in page_songs if song.is_removed],
        total_count=total_count,
        next_cursor=_format_cursor(page_songs[-1], version, total_count) if has_next_page else None,
    )
    # An artist's songs repeat the same performers, so a page compresses better in this order.
    page_songs.sort(key=lambda song: (song.delta_priority, song.artist))
    return DeltaPage(delta, {song.id: song.version for song in page_songs if not song.is_removed})


def read_songs(database: Session, version: int, song_ids: list[str]) -> list[Song]:
    """Read the songs as they are at the current `version`, in any order."""
    if not song_ids:
        return []
    rows = database.execute(select(StoredSong.__table__).where(StoredSong.id.in_(song_ids))).all()
    _check_version(version, read_catalog_meta(database).version)
    return [_convert_song(row) for row in rows]


def _check_version(expected_version: int, current_version: int) -> None:
    if expected_version != current_version:
        raise CatalogVersionChangedError(
            f"The download is for version={expected_version}, "
            f"but the catalog is at version={current_version}"
        )


def _format_cursor(song: SongRow, version: int, total_count: int) -> str:
    cursor = Cursor(song.brand, song.number, song.delta_priority, version, total_count)
    return ".".join(map(str, cursor))


def _count_changed_songs(database: Session, since: int) -> int:
    query = select(func.count()).where(StoredSong.version > since, ~StoredSong.is_removed)
    return database.execute(query).scalar_one()


def _select_changed_songs(
    database: Session, since: int, cursor: Cursor | None, *, limit: int
) -> list[SongRow]:
    sort_key = (StoredSong.delta_priority, StoredSong.brand, StoredSong.number)
    columns = (
        StoredSong.id,
        StoredSong.version,
        StoredSong.is_removed,
        StoredSong.artist,
        *sort_key,
    )
    query = select(*columns).where(StoredSong.version > since)
    if since == 0:
        query = query.where(~StoredSong.is_removed)
    if cursor:
        query = query.where(
            tuple_(*sort_key) > (cursor.delta_priority, cursor.brand, cursor.number)
        )
    return list(database.execute(query.order_by(*sort_key).limit(limit)))


def _convert_song(row: SongRow) -> Song:
    """Each column is sent as the `Song` field of the same name, if there is one."""
    ranks_by_chart: dict[Chart, int | None] = {
        "new": row.new_rank,
        "popular": row.popular_rank,
        "classic": row.classic_rank,
    }
    converted_values = {
        "number": str(row.number),
        "equivalent_songs": [
            _build_equivalent_song(song_id) for song_id in row.equivalent_song_ids
        ],
        "chart_tags": [chart for chart, rank in ranks_by_chart.items() if rank is not None],
    }
    return Song.model_validate(row._asdict() | converted_values)


def _build_equivalent_song(song_id: str) -> EquivalentSong:
    brand, number = parse_song_id(song_id)
    return EquivalentSong(song_id=song_id, brand=brand, number=number)
