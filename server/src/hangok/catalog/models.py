from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hangok.catalog.column_types import JsonText, TextLines
from hangok.catalog.schemas import Chart
from hangok.database import Base

CorrectionAction = Literal[
    "link", "unlink", "remove_alias", "remove_title_alias", "remove_series_alias"
]


@dataclass(frozen=True, slots=True)
class PerformerRecord:
    """The stored form of `schemas.Performer`."""

    id: str
    name: str
    aliases: tuple[str, ...] = ()
    readings: tuple[str, ...] = ()
    is_guest: bool = False


@dataclass(frozen=True, slots=True)
class BrowseListRecord:
    """The stored form of `schemas.BrowseList`."""

    id: str
    name_ko: str
    name_en: str
    song_ids_by_brand: dict[str, tuple[str, ...]]


class CatalogState(Base):
    """A single row, which the migration inserts."""

    __tablename__ = "catalog_state"

    catalog_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int]
    song_count: Mapped[int]
    brands: Mapped[list[str]] = mapped_column(JSON)
    # The optimistic lock of imports. Unlike `version`, it also counts those that change no song.
    import_count: Mapped[int]
    # Derived. They are in this row so that one read gives the lists and their `version`.
    browse_lists: Mapped[tuple[BrowseListRecord, ...]] = mapped_column(
        JsonText(tuple[BrowseListRecord, ...])
    )


class StoredSong(Base):
    __tablename__ = "songs"
    __table_args__ = (
        Index("ix_songs_delta_order", "delta_priority", "brand", "number", "version", "is_removed"),
    )

    # The imported columns.
    id: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str]
    number: Mapped[int]
    title: Mapped[str]
    artist: Mapped[str]
    release_date: Mapped[date | None]
    artwork_url: Mapped[str | None]
    imported_title_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    imported_artist_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    # The date of the import that added the song, if that was a small addition to an existing brand.
    added_date: Mapped[date | None]
    # The version marker, such as MR, that an earlier list had in the title and a later one omitted.
    omitted_version_label: Mapped[str | None]
    imported_highest_note: Mapped[int | None]

    # The derived columns, which every import computes again from the whole catalog.
    work_id: Mapped[str]
    former_work_ids: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    equivalent_song_ids: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    performers: Mapped[tuple[PerformerRecord, ...]] = mapped_column(
        JsonText(tuple[PerformerRecord, ...])
    )
    artist_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    main_title: Mapped[str | None]
    subtitle: Mapped[str | None]
    version_label: Mapped[str | None]
    title_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    title_readings: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    korean_title: Mapped[str | None]
    series: Mapped[str | None]
    series_aliases: Mapped[tuple[str, ...]] = mapped_column(TextLines)
    popularity: Mapped[int]
    new_rank: Mapped[int | None]
    popular_rank: Mapped[int | None]
    classic_rank: Mapped[int | None]
    highest_note: Mapped[int | None]

    # 0 for chart songs, which a delta sends first; otherwise 1.
    delta_priority: Mapped[int]
    # The catalog version that last changed or removed the song.
    version: Mapped[int]
    updated_at: Mapped[datetime]
    # A removed song stays as a tombstone, from which a delta reports the removal. The
    # tombstone of a song whose addition was reverted has no title, and imports ignore it.
    is_removed: Mapped[bool]


class ImportedChart(Base):
    __tablename__ = "imported_charts"

    brand: Mapped[str] = mapped_column(primary_key=True)
    chart: Mapped[Chart] = mapped_column(String, primary_key=True)
    ranks_by_song_id: Mapped[dict[str, int]] = mapped_column(JSON)
    # NULL for a chart that release 1.0.0 imported.
    import_date: Mapped[date | None]


class ChartHistoryEntry(Base):
    """The best rank that a song has had in any imported file of a chart."""

    __tablename__ = "chart_history"

    song_id: Mapped[str] = mapped_column(primary_key=True)
    chart: Mapped[Chart] = mapped_column(String, primary_key=True)
    best_rank: Mapped[int]


class StoredImportedList(Base):
    __tablename__ = "imported_lists"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name_ko: Mapped[str]
    name_en: Mapped[str]
    ranks_by_song_id: Mapped[dict[str, int]] = mapped_column(JSON)


class ImportedArtistAlias(Base):
    __tablename__ = "imported_artist_aliases"

    artist: Mapped[str] = mapped_column(primary_key=True)
    alias: Mapped[str] = mapped_column(primary_key=True)


class StoredCorrection(Base):
    __tablename__ = "corrections"

    action: Mapped[CorrectionAction] = mapped_column(String, primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[str] = mapped_column(primary_key=True)


class ImportRecord(Base):
    """One of the latest imports that changed something."""

    __tablename__ = "import_records"

    id: Mapped[int] = mapped_column(primary_key=True)
    description: Mapped[str]
    imported_at: Mapped[datetime]
    # An `UndoRecord` as JSON in gzip.
    undo_data: Mapped[bytes]


class StoredLyrics(Base):
    """Replace a row instead of updating it: on SQLite, only that updates the text index."""

    __tablename__ = "lyrics"

    id: Mapped[int] = mapped_column(primary_key=True)
    song_id: Mapped[str] = mapped_column(ForeignKey("songs.id"), unique=True)
    # `normalize_lyrics(text)`.
    search_text: Mapped[str]
    text: Mapped[str]
