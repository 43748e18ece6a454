from pydantic import AwareDatetime, Field

from hangok.schemas import ApiModel

MAX_VIDEO_COUNT = 10
VIDEO_ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"

# A backup holds up to 10,000 VideoRef (2,000 favorites with 5 each), so each field is bounded.
MAX_TITLE_LENGTH = 100
MAX_CHANNEL_LENGTH = 50
MAX_THUMBNAIL_URL_LENGTH = 300


class VideoRef(ApiModel):
    video_id: str = Field(pattern=VIDEO_ID_PATTERN)
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    channel: str = Field(max_length=MAX_CHANNEL_LENGTH)
    thumbnail_url: str = Field(
        max_length=MAX_THUMBNAIL_URL_LENGTH,
        pattern=r"^(https?://[!-~]+)?$",
        description="Empty if the video has no thumbnail.",
    )
    fetched_at: AwareDatetime


class VideoList(ApiModel):
    videos: list[VideoRef] = Field(max_length=MAX_VIDEO_COUNT)


class VideoPlatform(ApiModel):
    name: str
    terms_url: str | None
    search_page_url: str | None = Field(
        description="The platform's own search page. Replace {query} with the encoded text."
    )
    max_age_days: int = Field(description="The age at which a stored VideoRef is refreshed.")
    supports_lookup: bool = Field(description="Whether GET /videos/{video_id}/metadata works.")
    reports_end: bool = Field(description="Whether the player reports the end of a video.")


class EmbedStatus(ApiModel):
    is_missing: bool
    allows_fetch: bool = Field(
        description="False if a Cross-Origin-Resource-Policy fails a browser's no-cors fetch."
    )
