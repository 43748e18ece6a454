from collections.abc import Container

from pydantic import BaseModel

from hangok.catalog.song_ids import build_song_id
from hangok.importer.cells import BrandCell, PositiveIntegerCell
from hangok.importer.errors import InvalidCellError


class SongReferenceRow(BaseModel):
    """A row that refers to a song of the catalog."""

    brand: BrandCell
    number: PositiveIntegerCell


def resolve_song_id(row_number: int, row: SongReferenceRow, song_ids: Container[str]) -> str:
    song_id = build_song_id(row.brand, row.number)
    if song_id not in song_ids:
        reason = f"brand {row.brand} has no song with this number; import its songs first"
        raise InvalidCellError(row_number, "number", row.number, reason)
    return song_id
