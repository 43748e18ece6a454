"""Video search through the cache. No connection or thread is held while the provider answers."""

import logging
import unicodedata
from collections.abc import Callable
from datetime import datetime
from typing import TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session, sessionmaker

from hangok.rate_limits.service import RateLimit, RateLimitedError, enforce_rate_limit
from hangok.videos.cache import CACHE_TTL, build_cache_key, find_cached_search, store_search
from hangok.videos.errors import ProviderError
from hangok.videos.provider import VideoProvider
from hangok.videos.schemas import VideoList

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


async def find_videos(
    session_factory: sessionmaker[Session],
    provider: VideoProvider,
    query: str,
    *,
    miss_limit: RateLimit,
    client_address: str,
    now: datetime,
) -> VideoList:
    normalized_query = " ".join(unicodedata.normalize("NFC", query).split())
    cache_key = build_cache_key(provider.config, normalized_query)
    entry = await _run_in_session(
        session_factory, lambda database: find_cached_search(database, cache_key)
    )
    if entry is not None and now - entry.fetched_at < CACHE_TTL:
        return VideoList.model_validate_json(entry.video_list_json)

    try:
        await _run_in_session(
            session_factory,
            lambda database: enforce_rate_limit(database, miss_limit, key=client_address, now=now),
        )
        video_list = VideoList(videos=await provider.search_videos(normalized_query, now))
    except (ProviderError, RateLimitedError) as error:
        logger.warning("Video search failed: %s", error)
        if entry is None:
            raise
        return VideoList.model_validate_json(entry.video_list_json)

    await _run_in_session(
        session_factory, lambda database: store_search(database, cache_key, video_list, now)
    )
    return video_list


async def _run_in_session(
    session_factory: sessionmaker[Session], operation: Callable[[Session], Result]
) -> Result:
    def run_and_commit() -> Result:
        with session_factory() as database:
            result = operation(database)
            database.commit()
            return result

    return await run_in_threadpool(run_and_commit)
