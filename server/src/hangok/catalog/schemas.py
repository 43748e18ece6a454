from datetime import date
from typing import Annotated, Literal, TypeVar

from pydantic import AwareDatetime, Field
from pydantic.json_schema import SkipJsonSchema

from hangok.schemas import ApiModel

MAX_TEXT_LENGTH = 200
MAX_ARTWORK_URL_LENGTH = 500
MAX_ALIAS_COUNT = 50
MAX_BRAND_COUNT = 8
MAX_POPULARITY = 1000
MAX_LIST_NAME_LENGTH = 30
MAX_LYRICS_QUERY_LENGTH = 100
BRAND_PATTERN = "[A-Z0-9]{1,16}"
LIST_ID_PATTERN = r"[\w-]{1,40}"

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
# A list that is absent from the JSON instead of empty.
OmittableList = Annotated[list[T], Field(exclude_if=lambda value: not value)]


class EquivalentSong(ApiModel):
    """The same song on another brand."""

    song_id: SongId
    brand: Brand
    number: MachineNumber


class Performer(ApiModel):
    """One artist with all their names, as credited on one song."""

    id: str = Field(description="Unique per artist, and equal on all brands.")
    name: str = Field(description="The best-known name.")
    aliases: OmittableList[Alias] = Field(
        default_factory=list, description="Other names and nicknames, best first."
    )
    readings: OmittableList[str] = Field(
        default_factory=list, description="Hangul spellings from dictionaries, for matching only."
    )
    is_guest: bool = Field(default_factory=bool, exclude_if=lambda value: not value)


class Song(ApiModel):
    """One entry of one brand's song list."""

    id: SongId
    brand: Brand
    number: MachineNumber
    title: Title = Field(description="As imported.")
    main_title: Omittable[Title] = Field(
        default=None,
        description="The title proper, with word spacing. Omitted if it equals title.",
    )
    subtitle: Omittable[Title] = None
    version_label: Omittable[str] = Field(
        default=None, description="Such as MR, Live or Japanese Ver. Omitted for an original."
    )
    korean_title: Omittable[Title] = Field(
        default=None, description="The Hangul reading of a Japanese or Chinese title."
    )
    title_readings: OmittableList[str] = Field(
        default_factory=list, description="Hangul spellings from dictionaries, for matching only."
    )
    series: Omittable[Title] = Field(
        default=None, description="The drama, film, anime or game that the song is from."
    )
    series_aliases: OmittableList[Alias] = Field(default_factory=list)
    artist: Artist = Field(description="As imported.")
    performers: list[Performer] = Field(description="In credit order, leads first.")
    artist_aliases: list[Alias] = Field(description="The other names of the performers.")
    title_aliases: list[Alias] = Field(description="The other titles of the work.")
    equivalent_songs: list[EquivalentSong] = Field(
        description="The best listing of the same work and version on each other brand."
    )
    chart_tags: list[Chart]
    updated_at: AwareDatetime
    popularity: int = Field(
        ge=0, le=MAX_POPULARITY, description="How likely this listing is the one that is meant."
    )
    work_id: str = Field(
        description="Shared by all listings of one song by one lead artist, on all brands."
    )
    former_work_ids: OmittableList[str] = Field(
        default_factory=list, description="The IDs that this listing's work had earlier."
    )
    release_date: Omittable[date] = None
    artwork_url: Omittable[ArtworkUrl] = None
    highest_note: Omittable[int] = Field(default=None, description="A MIDI note number; A4 is 69.")
    popular_rank: Omittable[int] = None
    new_rank: Omittable[int] = None
    classic_rank: Omittable[int] = None


class CatalogMeta(ApiModel):
    catalog_id: str = Field(description="Versions are comparable only within one catalogId.")
    version: int = Field(description="0 until the first import.")
    has_lyrics: bool = Field(
        description="Whether lyric search can find anything. It can change within one version."
    )
    song_count: int
    brands: list[Brand] = Field(description="In the order of their first import.")


class CatalogDelta(ApiModel):
    version: int
    songs: list[Song]
    removed_song_ids: list[SongId]
    total_count: int = Field(description="The number of songs in all pages of this delta.")
    next_cursor: str | None = Field(description="Null on the last page.")


class BrowseList(ApiModel):
    id: str = Field(description="Stable, such as duets, drama-film, pop, j-pop-anime or trot.")
    name_ko: str
    name_en: str
    song_ids_by_brand: dict[str, list[SongId]] = Field(
        description="In display order, one song per work. A brand without a key hides the list."
    )


class BrowseLists(ApiModel):
    """The lists of one catalog version."""

    catalog_id: str
    version: int
    lists: list[BrowseList] = Field(description="In display order.")


class Lyrics(ApiModel):
    lyrics: LyricsText


class LyricsQuery(ApiModel):
    query: str = Field(
        max_length=MAX_LYRICS_QUERY_LENGTH,
        description="Case, spacing and punctuation are ignored. With fewer than 3 letters or "
        "digits, the response is 422 with the reason query_too_short.",
    )


class LyricsMatch(ApiModel):
    song_id: SongId = Field(description="The most popular matching listing, on any brand.")
    line: str = Field(description="The matching line; several are joined by ` / `.")
    matched_text: str = Field(description="The part of line that matches.")


class LyricsMatches(ApiModel):
    matches: list[LyricsMatch] = Field(description="One per work, most popular first; up to 30.")
