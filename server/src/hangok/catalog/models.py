from datetime import date, datetime

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hangok.catalog.column_types import TextLines
from hangok.catalog.schemas import Chart
from hangok.database import Base


class CatalogState(Base):
    """A single row, which the migration inserts."""

    __tablename__ = "catalog_state"

    catalog_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]
    song_count: Mapped[int]
    brands: Mapped[list[str]] = mapped_column(JSON)
    # The optimistic lock of imports. Unlike `version`, it also counts those that change no song.
    import_count: Mapped[int]


class StoredSong(Base):
    __tablename__ = "songs"
    __table_args__ = (
        Index("ix_songs_delta_order", "delta_priority", "brand", "number", "version", "is_removed"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str]
    number: Mapped[int]
    title: Mapped[str]
    artist: Mapped[str]
    release_date: Mapped[date | None]
    artwork_url: Mapped[str | None]
    title_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    imported_artist_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    # NULL for the songs of a brand's first import.
    added_date: Mapped[date | None]

    # Every import derives these again from the whole catalog.
    artist_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    equivalent_song_ids: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    new_rank: Mapped[int | None]
    popular_rank: Mapped[int | None]
    classic_rank: Mapped[int | None]
    # 0 for chart songs, which a delta sends first; otherwise 1.
    delta_priority: Mapped[int]

    # The catalog version that last changed or removed the song.
    version: Mapped[int]
    updated_at: Mapped[datetime]
    # A removed song stays as a tombstone, from which a delta reports the removal.
    is_removed: Mapped[bool]


class ImportedChart(Base):
    __tablename__ = "imported_charts"

    brand: Mapped[str] = mapped_column(primary_key=True)
    chart: Mapped[Chart] = mapped_column(String, primary_key=True)
    ranks_by_song_id: Mapped[dict[str, int]] = mapped_column(JSON)


class ImportedArtistAlias(Base):
    __tablename__ = "imported_artist_aliases"

    artist: Mapped[str] = mapped_column(primary_key=True)
    alias: Mapped[str] = mapped_column(primary_key=True)


class StoredLyrics(Base):
    __tablename__ = "lyrics"

    song_id: Mapped[str] = mapped_column(ForeignKey("songs.id"), primary_key=True)
    text: Mapped[str]
