"""Search results in the database, where all workers share them and a restart keeps them."""

from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hangok.database import upsert_row
from hangok.videos.models import CachedVideoSearch
from hangok.videos.provider_config import ProviderConfig, get_origin
from hangok.videos.schemas import VideoList

CACHE_TTL = timedelta(days=7)
# An entry older than CACHE_TTL is served only when it cannot be refreshed.
CACHE_RETENTION = timedelta(days=30)


def build_cache_key(config: ProviderConfig, query: str) -> str:
    """Return a key that changes with the platform or the mapping, but not with the API key."""
    parts = (get_origin(config.search.url), config.search.mapping, query.casefold())
    return sha256("\n".join(parts).encode()).hexdigest()


def find_cached_search(database: Session, cache_key: str) -> CachedVideoSearch | None:
    return database.get(CachedVideoSearch, cache_key)


def store_search(database: Session, cache_key: str, video_list: VideoList, now: datetime) -> None:
    upsert_row(
        database,
        CachedVideoSearch,
        cache_key=cache_key,
        video_list_json=video_list.model_dump_json(),
        fetched_at=now,
    )


def delete_expired_searches(database: Session, now: datetime) -> None:
    database.execute(
        delete(CachedVideoSearch).where(CachedVideoSearch.fetched_at <= now - CACHE_RETENTION)
    )
