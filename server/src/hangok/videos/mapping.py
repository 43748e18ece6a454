"""Converts the provider's responses to VideoRef."""

import html
import json
from datetime import datetime
from urllib.parse import urljoin

import jmespath
from jmespath.functions import Functions, signature
from pydantic import BaseModel, ConfigDict, HttpUrl, ValidationError
from pydantic.alias_generators import to_camel

from hangok.videos.errors import ProviderResponseError
from hangok.videos.provider_config import LookupConfig, SearchConfig, get_origin
from hangok.videos.schemas import (
    MAX_CHANNEL_LENGTH,
    MAX_THUMBNAIL_URL_LENGTH,
    MAX_TITLE_LENGTH,
    VideoRef,
)

MAX_ROW_COUNT = 100
ELLIPSIS = "…"


class _MappedRow(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)

    video_id: str
    title: str
    channel: str | None = None
    thumbnail_url: str | None = None


class _MappingFunctions(Functions):
    @signature({"types": ["string", "null"]}, {"types": ["string"]})
    def _func_split(self, text: str | None, separator: str) -> list[str] | None:
        """`split('/videos/123', '/')[-1]` is `123`."""
        return None if text is None else text.split(separator)


MAPPING_OPTIONS = jmespath.Options(custom_functions=_MappingFunctions())


def parse_search_response(
    body: bytes, config: SearchConfig, fetched_at: datetime
) -> list[VideoRef]:
    """Return the distinct videos in the first MAX_ROW_COUNT rows, skipping invalid rows."""
    rows = _apply_mapping(body, config.mapping)
    if not isinstance(rows, list):
        raise ProviderResponseError("search.mapping selects no list in the provider's response")
    # The path and query of the URL can contain the API key, so they are not in the base.
    base_url = get_origin(config.url)
    videos_by_id: dict[str, VideoRef] = {}
    for row in rows[:MAX_ROW_COUNT]:
        if video := _parse_row(row, base_url, fetched_at):
            videos_by_id.setdefault(video.video_id, video)
    if rows and not videos_by_id:
        raise ProviderResponseError(
            f"None of the video provider's {len(rows)} rows has a valid videoId and title"
        )
    return list(videos_by_id.values())


def parse_lookup_response(
    body: bytes, config: LookupConfig, video_id: str, fetched_at: datetime
) -> VideoRef | None:
    """Return None if the mapping yields null, which means that the video no longer exists."""
    row = _apply_mapping(body, config.mapping)
    if row is None:
        return None
    if isinstance(row, dict) and (
        video := _parse_row(row | {"videoId": video_id}, get_origin(config.url), fetched_at)
    ):
        return video
    raise ProviderResponseError("lookup.mapping selects no object with a valid title")


def _apply_mapping(body: bytes, mapping: str) -> object:
    # Parser errors quote the response, which can echo the API key, so they are not chained.
    try:
        document = json.loads(body)
    except (ValueError, RecursionError):
        raise ProviderResponseError("The video provider's response is not valid JSON") from None
    try:
        return jmespath.search(mapping, document, MAPPING_OPTIONS)
    except (TypeError, ValueError) as error:
        raise ProviderResponseError(f"The mapping failed with {type(error).__name__}") from None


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
    """Decode HTML entities and shorten to `max_length` UTF-16 code units, as the app counts.

    The middle is removed, because the end of a title names its key, such as 남자키.
    """
    encoded_text = " ".join(html.unescape(text).split()).encode("utf-16-le", errors="ignore")
    parts = [encoded_text]
    if len(encoded_text) > max_length * 2:
        end_length = max_length // 3
        start_length = max_length - end_length - len(ELLIPSIS)
        parts = [encoded_text[: start_length * 2], encoded_text[-end_length * 2 :]]
    return ELLIPSIS.join(part.decode("utf-16-le", errors="ignore") for part in parts)


def _resolve_thumbnail_url(reference: str | None, base_url: str) -> str:
    """Return an absolute HTTP URL, or "" if `reference` is unusable; the video still plays."""
    if not reference:
        return ""
    try:
        url = str(HttpUrl(urljoin(base_url, reference)))
    except ValueError:
        return ""
    return url if len(url) <= MAX_THUMBNAIL_URL_LENGTH else ""
