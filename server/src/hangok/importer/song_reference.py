"""Reads tables whose rows refer to songs of the catalog."""

from collections.abc import Container, Iterator
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

from hangok.catalog.song_ids import build_song_id, parse_song_id
from hangok.importer.errors import InvalidCellError, raise_import_errors
from hangok.importer.tables.cells import BrandCell, PositiveIntegerCell
from hangok.importer.tables.options import ReadOptions
from hangok.importer.tables.table import read_table


class SongReferenceRow(BaseModel):
    brand: BrandCell
    number: PositiveIntegerCell

    @property
    def song_id(self) -> str:
        return build_song_id(self.brand, self.number)


RowT = TypeVar("RowT", bound=SongReferenceRow)


def read_song_rows(
    file_path: Path, row_model: type[RowT], options: ReadOptions, song_ids: Container[str]
) -> Iterator[tuple[int, RowT]]:
    """Like `read_table`. At the end it raises one error that names all unknown numbers."""
    errors = []
    for row_number, row in read_table(file_path, row_model, options):
        if row.song_id in song_ids:
            yield row_number, row
        else:
            errors.append(build_unknown_song_error(row_number, "number", row.song_id))
    raise_import_errors(errors)


def build_unknown_song_error(row_number: int, column: str, song_id: str) -> InvalidCellError:
    brand, number = parse_song_id(song_id)
    reason = f"brand {brand} has no song with this number; import its songs first"
    return InvalidCellError(row_number, column, number, reason)
