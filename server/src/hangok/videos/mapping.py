"""Converts a provider's search response to VideoRef."""

import html
import json
from datetime import datetime
from urllib.parse import urljoin

import jmespath
from pydantic import BaseModel, ConfigDict, HttpUrl, ValidationError
from pydantic.alias_generators import to_camel

from hangok.videos.errors import ProviderResponseError
from hangok.videos.provider_config import SearchConfig, get_origin
from hangok.videos.schemas import (
    MAX_CHANNEL_LENGTH,
    MAX_THUMBNAIL_URL_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_VIDEO_COUNT,
    VideoRef,
)


class _MappedRow(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)

    video_id: str
    title: str
    channel: str | None = None
    thumbnail_url: str | None = None


def parse_videos(body: bytes, config: SearchConfig, fetched_at: datetime) -> list[VideoRef]:
    """Return the first MAX_VIDEO_COUNT distinct videos in `body`, skipping invalid rows."""
    rows = _extract_rows(body, config.mapping)
    # The path and query of the search URL can contain the API key, so they are not in the base.
    base_url = get_origin(config.url)
    videos_by_id: dict[str, VideoRef] = {}
    for row in rows:
        if video := _parse_row(row, base_url, fetched_at):
            videos_by_id.setdefault(video.video_id, video)
        if len(videos_by_id) == MAX_VIDEO_COUNT:
            break
    if rows and not videos_by_id:
        raise ProviderResponseError(
            f"None of the video provider's {len(rows)} rows has a valid videoId and title"
        )
    return list(videos_by_id.values())


def _extract_rows(body: bytes, mapping: str) -> list[object]:
    # Parser errors quote the response, which can echo the API key, so they are not chained.
    try:
        document = json.loads(body)
    except (ValueError, RecursionError):
        raise ProviderResponseError("The video provider's response is not valid JSON") from None
    try:
        rows = jmespath.search(mapping, document)
    except (TypeError, ValueError):
        rows = None
    if not isinstance(rows, list):
        raise ProviderResponseError("search.mapping selects no list in the provider's response")
    return rows


def _parse_row(row: object, base_url: str, fetched_at: datetime) -> VideoRef | None:
    try:
        fields = _MappedRow.model_validate(row)
        return VideoRef(
            video_id=fields.video_id,
            title=_normalize_text(fields.title, MAX_TITLE_LENGTH),
            channel=_normalize_text(fields.channel or "", MAX_CHANNEL_LENGTH),
            thumbnail_url=_resolve_thumbnail_url(fields.thumbnail_url, base_url),
            fetched_at=fetched_at,
        )
    except ValidationError:
        return None


def _normalize_text(text: str, max_length: int) -> str:
    """Decode HTML entities and truncate to `max_length` UTF-16 code units, as the app counts."""
    encoded_text = " ".join(html.unescape(text).split()).encode("utf-16-le", errors="ignore")
    return encoded_text[: max_length * 2].decode("utf-16-le", errors="ignore")


def _resolve_thumbnail_url(reference: str | None, base_url: str) -> str:
    """Return an absolute HTTP URL, or "" if `reference` is unusable; the video still plays."""
    if not reference:
        return ""
    try:
        url = str(HttpUrl(urljoin(base_url, reference)))
    except ValueError:
        return ""
    return url if len(url) <= MAX_THUMBNAIL_URL_LENGTH else ""
