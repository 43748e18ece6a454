from datetime import date
from typing import Annotated, Literal, TypeVar

from pydantic import AwareDatetime, Field
from pydantic.json_schema import SkipJsonSchema

from hangok.schemas import ApiModel

MAX_TEXT_LENGTH = 200
MAX_ARTWORK_URL_LENGTH = 500
MAX_ALIAS_COUNT = 50
MAX_BRAND_COUNT = 8
BRAND_PATTERN = "[A-Z0-9]{1,16}"

SongId = Annotated[str, Field(pattern="^[a-z0-9]+-[0-9]+$", max_length=32)]
Brand = Annotated[str, Field(pattern=f"^{BRAND_PATTERN}$")]
MachineNumber = Annotated[str, Field(pattern="^[0-9]{1,9}$")]
Title = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
Artist = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]
Alias = Annotated[str, Field(max_length=MAX_TEXT_LENGTH)]
ArtworkUrl = Annotated[str, Field(pattern="^https://[!-~]+$", max_length=MAX_ARTWORK_URL_LENGTH)]
LyricsText = Annotated[str, Field(min_length=1, max_length=20_000)]
Chart = Literal["new", "popular", "classic"]

T = TypeVar("T")
# A field that is absent from the JSON instead of null.
Omittable = Annotated[T | SkipJsonSchema[None], Field(exclude_if=lambda value: value is None)]


class EquivalentSong(ApiModel):
    """The same song on another brand."""

    song_id: SongId
    brand: Brand
    number: MachineNumber


class Song(ApiModel):
    """One entry of one brand's song list."""

    id: SongId
    brand: Brand
    number: MachineNumber
    title: Title
    artist: Artist
    artist_aliases: list[Alias]
    title_aliases: list[Alias]
    equivalent_songs: list[EquivalentSong]
    chart_tags: list[Chart]
    updated_at: AwareDatetime
    release_date: Omittable[date] = None
    artwork_url: Omittable[ArtworkUrl] = None
    popular_rank: Omittable[int] = None
    new_rank: Omittable[int] = None
    classic_rank: Omittable[int] = None


class CatalogMeta(ApiModel):
    catalog_id: str = Field(description="Versions are comparable only within one catalogId.")
    version: int = Field(description="0 until the first import.")
    song_count: int
    brands: list[Brand] = Field(description="In the order of their first import.")


class CatalogDelta(ApiModel):
    version: int
    songs: list[Song]
    removed_song_ids: list[SongId]
    total_count: int = Field(description="The number of songs in all pages of this delta.")
    next_cursor: str | None = Field(description="Null on the last page.")


class Lyrics(ApiModel):
    lyrics: LyricsText
