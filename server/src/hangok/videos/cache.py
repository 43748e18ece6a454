"""The provider's answers in the database, where all workers share them and a restart keeps them."""

from datetime import datetime, timedelta
from hashlib import sha256
from typing import NamedTuple

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hangok.database import upsert_row
from hangok.videos.models import CachedVideoSearch
from hangok.videos.provider_config import EndpointConfig, get_origin
from hangok.videos.schemas import VideoList

CACHE_TTL = timedelta(days=7)
# A platform under load can answer a valid search with no results.
EMPTY_CACHE_TTL = timedelta(minutes=1)


class CacheEntry(NamedTuple):
    video_list: VideoList
    # A stale entry is served only when it cannot be refreshed.
    is_stale: bool


def build_cache_key(endpoint: EndpointConfig, argument: str) -> str:
    """Return a key that changes with the platform or the mapping, but not with the API key."""
    parts = (get_origin(endpoint.url), endpoint.mapping, argument)
    return sha256("\n".join(parts).encode()).hexdigest()


def find_cache_entry(
    database: Session, cache_key: str, now: datetime, max_age: timedelta
) -> CacheEntry | None:
    row = database.get(CachedVideoSearch, cache_key)
    if row is None:
        return None
    video_list = VideoList.model_validate_json(row.video_list_json)
    age = now - row.fetched_at
    if age >= (max_age if video_list.videos else EMPTY_CACHE_TTL):
        return None
    return CacheEntry(video_list, is_stale=age >= CACHE_TTL)


def store_cache_entry(
    database: Session, cache_key: str, video_list: VideoList, now: datetime
) -> None:
    upsert_row(
        database,
        CachedVideoSearch,
        cache_key=cache_key,
        video_list_json=video_list.model_dump_json(),
        fetched_at=now,
    )


def delete_expired_searches(database: Session, now: datetime, max_age: timedelta) -> None:
    database.execute(delete(CachedVideoSearch).where(CachedVideoSearch.fetched_at <= now - max_age))
