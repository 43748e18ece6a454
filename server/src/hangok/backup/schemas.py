import unicodedata
from collections.abc import Sequence
from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

import regex
from pydantic import AwareDatetime, Field, StrictBool, StrictInt, field_validator, model_validator

from hangok.catalog.schemas import (
    MAX_BRAND_COUNT,
    Alias,
    Artist,
    ArtworkUrl,
    Brand,
    EquivalentSong,
    MachineNumber,
    Omittable,
    SongId,
    Title,
)
from hangok.schemas import ApiModel
from hangok.videos.schemas import VideoRef

MAX_FOLDER_COUNT = 50
MAX_FAVORITE_COUNT = 2000
MAX_SAVED_VIDEO_COUNT = 5
MAX_FOLDER_NAME_GRAPHEME_COUNT = 30
# In code points. One grapheme cluster, such as a family emoji, can consist of ten.
MAX_FOLDER_NAME_LENGTH = 400
MAX_MEMO_LENGTH = 100
MAX_KEY_OFFSET = 6
MAX_SORT_ORDER = 2**31 - 1
MAX_PERFORMER_COUNT = 16
MAX_PERFORMER_ALIAS_COUNT = 3
MAX_DERIVED_ID_LENGTH = 500
MAX_PERFORMANCE_COUNT = 25_000
MAX_SUNG_SONG_COUNT = 8_000
# The last instant that a JavaScript `Date` can hold.
MAX_TIMESTAMP_MS = 8_640_000_000_000_000
MAX_MIDI_NOTE = 127

# A string, not a `UUID`, so that it compares equal to a folder reference without conversion.
EntityId = Annotated[str, Field(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")]
DerivedId = Annotated[str, Field(max_length=MAX_DERIVED_ID_LENGTH)]
SortOrder = Annotated[StrictInt, Field(ge=0, le=MAX_SORT_ORDER)]


class Folder(ApiModel):
    id: EntityId
    name: str = Field(
        min_length=1,
        max_length=MAX_FOLDER_NAME_LENGTH,
        description=f"1 to {MAX_FOLDER_NAME_GRAPHEME_COUNT} grapheme clusters.",
    )
    sort_order: SortOrder
    is_default: StrictBool
    created_at: AwareDatetime

    @field_validator("name")
    @classmethod
    def check_grapheme_count(cls, name: str) -> str:
        grapheme_count = len(regex.findall(r"\X", name.strip(" ")))
        if not 1 <= grapheme_count <= MAX_FOLDER_NAME_GRAPHEME_COUNT:
            raise ValueError(
                f"expected 1 to {MAX_FOLDER_NAME_GRAPHEME_COUNT} grapheme clusters, "
                f"got {grapheme_count}"
            )
        return name


class SnapshotPerformer(ApiModel):
    name: Alias
    id: DerivedId
    aliases: Omittable[Annotated[list[Alias], Field(max_length=MAX_PERFORMER_ALIAS_COUNT)]] = None


class SongSnapshot(ApiModel):
    """A copy of a `Song`'s fields. Release 1.0.0 of the app sends none after artworkUrl."""

    brand: Brand
    number: MachineNumber
    title: Title
    artist: Artist
    equivalent_songs: list[EquivalentSong] = Field(max_length=MAX_BRAND_COUNT)
    artwork_url: ArtworkUrl | None = None
    work_id: Omittable[DerivedId] = None
    main_title: Omittable[Title] = None
    subtitle: Omittable[Title] = None
    series: Omittable[Title] = None
    version_label: Omittable[Title] = None
    korean_title: Omittable[Title] = None
    performers: Omittable[
        Annotated[list[SnapshotPerformer], Field(max_length=MAX_PERFORMER_COUNT)]
    ] = None


class Favorite(ApiModel):
    id: EntityId
    song_id: SongId
    song_snapshot: SongSnapshot
    folder_ids: list[str] = Field(min_length=1, max_length=MAX_FOLDER_COUNT)
    folder_sort_orders: dict[str, SortOrder] = Field(
        max_length=MAX_FOLDER_COUNT,
        fail_fast=True,
        description="Position within each folder, by folder ID.",
    )
    saved_videos: list[VideoRef] = Field(max_length=MAX_SAVED_VIDEO_COUNT)
    sort_order: SortOrder
    added_at: AwareDatetime
    key_offset: StrictInt = Field(ge=-MAX_KEY_OFFSET, le=MAX_KEY_OFFSET)
    memo: str = Field(max_length=MAX_MEMO_LENGTH)
    matched_songs: Omittable[Annotated[list[SongSnapshot], Field(max_length=MAX_BRAND_COUNT)]] = (
        Field(default=None, description="The songs that the user chose for it on other brands.")
    )

    @model_validator(mode="after")
    def check_folder_ids(self) -> Self:
        _require_unique(self.folder_ids, "folderIds")
        if not self.folder_sort_orders.keys() <= set(self.folder_ids):
            raise ValueError("every key of folderSortOrders must be in folderIds")
        return self


class Performance(ApiModel):
    sung_at: StrictInt = Field(ge=0, le=MAX_TIMESTAMP_MS, description="Milliseconds since 1970.")
    night: date = Field(description="The local date on which that night began.")


class SungSong(ApiModel):
    song: SongSnapshot
    performances: list[Performance] = Field(
        min_length=1, max_length=MAX_PERFORMANCE_COUNT, fail_fast=True
    )


History = Annotated[list[SungSong], Field(max_length=MAX_SUNG_SONG_COUNT, fail_fast=True)]
MidiNote = Annotated[StrictInt, Field(ge=0, le=MAX_MIDI_NOTE)]


class FavoritesCollection(ApiModel):
    folders: list[Folder] = Field(min_length=1, max_length=MAX_FOLDER_COUNT, fail_fast=True)
    favorites: list[Favorite] = Field(min_length=1, max_length=MAX_FAVORITE_COUNT, fail_fast=True)


class BackupUpload(FavoritesCollection):
    """A backup to store. Any userId, createdAt and sizeBytes in it are ignored."""

    version: Literal[1]
    history: Omittable[History] = Field(
        default=None,
        description=f"At most {MAX_PERFORMANCE_COUNT} performances in all. "
        "An upload without it keeps the stored history and highestNote.",
    )
    highest_note: Omittable[MidiNote] = Field(default=None, description="Requires history.")

    @model_validator(mode="after")
    def check_folders(self) -> Self:
        _require_unique([folder.id for folder in self.folders], "folders[].id")
        _require_unique(
            [unicodedata.normalize("NFKC", folder.name).lower() for folder in self.folders],
            "folders[].name",
        )
        default_count = sum(folder.is_default for folder in self.folders)
        if default_count != 1:
            raise ValueError(f"expected one folder with isDefault=true, got {default_count}")
        return self

    @model_validator(mode="after")
    def check_favorites(self) -> Self:
        # songId may repeat: a favorite outlives the reassignment of its number to another song.
        _require_unique([favorite.id for favorite in self.favorites], "favorites[].id")
        folder_ids = {folder.id for folder in self.folders}
        for favorite in self.favorites:
            if not folder_ids.issuperset(favorite.folder_ids):
                raise ValueError(f"folderIds of favorite id={favorite.id} names a missing folder")
        return self

    @field_validator("history", mode="before")
    @classmethod
    def check_performance_count(cls, history: object) -> object:
        """Count the raw values, because a model for each would take several times their memory."""
        songs = history if isinstance(history, list) else []
        lists = [song.get("performances") for song in songs if isinstance(song, dict)]
        performance_count = sum(len(items) for items in lists if isinstance(items, list))
        if performance_count > MAX_PERFORMANCE_COUNT:
            raise ValueError(
                f"expected at most {MAX_PERFORMANCE_COUNT} performances, got {performance_count}"
            )
        return history

    @model_validator(mode="after")
    def check_highest_note(self) -> Self:
        if self.history is None and self.highest_note is not None:
            raise ValueError("highestNote requires history, which may be empty")
        return self


class BackupBlob(FavoritesCollection):
    user_id: UUID
    version: int
    created_at: AwareDatetime
    size_bytes: int = Field(description="Size of the uploaded JSON document.")
    # `copy_history` requires these two fields to be the last.
    history: Omittable[History] = Field(
        default=None, description="Absent if only release 1.0.0 of the app has uploaded."
    )
    highest_note: Omittable[MidiNote] = Field(
        default=None, description="The user's highest note, as a MIDI note number."
    )


class BackupMeta(ApiModel):
    etag: str = Field(description="The ETag header's value, for the If-Match of the next upload.")
    version: int
    created_at: AwareDatetime
    folder_count: int = Field(alias="folders", description="Number of folders.")
    favorite_count: int = Field(alias="favorites", description="Number of favorites.")
    size_bytes: int


def _require_unique(values: Sequence[str], field_name: str) -> None:
    if len(set(values)) != len(values):
        raise ValueError(f"{field_name} contains a duplicate")
