"""Provider calls through the cache. No connection or thread is held while the provider answers."""

import asyncio
import logging
import time
import unicodedata
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import Concatenate, ParamSpec, TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session, sessionmaker

from hangok.errors import NotFoundError, ServiceUnavailableError
from hangok.rate_limits.service import (
    Quota,
    RateLimit,
    RateLimitedError,
    consume_quotas,
    read_request_count,
    refund_quotas,
)
from hangok.videos.budget import consume_budget
from hangok.videos.cache import CacheEntry, build_cache_key, find_cache_entry, store_cache_entry
from hangok.videos.errors import (
    BudgetError,
    ConcurrentRequestError,
    ProviderError,
    ProviderRefusalError,
    ProviderUnreachableError,
)
from hangok.videos.provider import VideoProvider
from hangok.videos.provider_config import BudgetConfig
from hangok.videos.schemas import EmbedStatus, VideoList, VideoRef

POLL_INTERVAL_SECONDS = 0.05
# The time that the holder of a lease has, after the provider's timeout, to store the answer.
LEASE_MARGIN_SECONDS = 2

logger = logging.getLogger(__name__)

Arguments = ParamSpec("Arguments")
Result = TypeVar("Result")


@dataclass(frozen=True)
class ProviderCall:
    cache_key: str
    timeout_seconds: float
    fetch_videos: Callable[[], Awaitable[list[VideoRef]]]
    budget: BudgetConfig | None = None
    is_automatic: bool = False

    @property
    def lease(self) -> Quota:
        """A quota of one, so that only one of several equal requests in any worker makes the call.

        A failed call releases it. After a successful one it expires, before the cache entry does.
        """
        duration = timedelta(seconds=self.timeout_seconds + LEASE_MARGIN_SECONDS)
        return Quota(RateLimit("video_provider_lease", 1, duration), self.cache_key)


@dataclass(frozen=True)
class VideoService:
    """Serves one request of one client."""

    session_factory: sessionmaker[Session]
    provider: VideoProvider
    client_quota: Quota
    now: datetime

    async def search_videos(self, query: str, *, is_automatic: bool) -> VideoList:
        config = self.provider.config
        normalized_query = " ".join(unicodedata.normalize("NFC", query).split())
        return await self._load_videos(
            ProviderCall(
                build_cache_key(config.search, normalized_query.casefold()),
                config.search.timeout_seconds,
                partial(self.provider.search_videos, normalized_query, self.now),
                config.budget,
                is_automatic,
            )
        )

    async def look_up_video(self, video_id: str) -> VideoRef:
        lookup = self.provider.config.lookup
        if lookup is None:
            raise ServiceUnavailableError("The provider file has no lookup table")
        video_list = await self._load_videos(
            ProviderCall(
                build_cache_key(lookup, video_id),
                lookup.timeout_seconds,
                partial(self.provider.look_up_video, lookup, video_id, self.now),
            )
        )
        if not video_list.videos:
            raise NotFoundError(f"The video provider has no video with {video_id=}")
        return video_list.videos[0]

    async def check_embed(self, video_id: str, referer: str) -> EmbedStatus:
        await self._run_in_session(consume_quotas, [self.client_quota], self.now)
        try:
            return await self.provider.check_embed(video_id, referer)
        except ProviderError:
            await self._run_in_session(refund_quotas, [self.client_quota])
            raise

    async def _load_videos(self, call: ProviderCall) -> VideoList:
        entry = await self._find_entry(call)
        if entry and not entry.is_stale:
            return entry.video_list
        try:
            return await self._refresh_entry(call)
        except (ProviderError, RateLimitedError, BudgetError):
            if entry is None:
                raise
            return entry.video_list

    async def _refresh_entry(self, call: ProviderCall) -> VideoList:
        try:
            budget_quotas = await self._run_in_session(self._consume_quotas, call)
        except RateLimitedError as error:
            if error.limit != call.lease.limit:
                raise
            return await self._wait_for_lease_holder(call)

        try:
            video_list = VideoList(videos=await call.fetch_videos())
        except ProviderError as error:
            logger.warning("Video search failed: %s", error)
            quotas = [call.lease, self.client_quota]
            # The platform can have counted a search that it answered late or unusably.
            if isinstance(error, ProviderUnreachableError | ProviderRefusalError):
                quotas += budget_quotas
            await self._run_in_session(refund_quotas, quotas)
            raise
        await self._run_in_session(store_cache_entry, call.cache_key, video_list, self.now)
        return video_list

    def _consume_quotas(self, database: Session, call: ProviderCall) -> list[Quota]:
        """Consume the lease, the client's quota and the budget, or none. Return the budget's."""
        consume_quotas(database, [call.lease, self.client_quota], self.now)
        if call.budget is None:
            return []
        return [consume_budget(database, call.budget, self.now, is_automatic=call.is_automatic)]

    async def _wait_for_lease_holder(self, call: ProviderCall) -> VideoList:
        deadline = time.monotonic() + call.lease.limit.window.total_seconds()
        is_lease_held = True
        while is_lease_held and time.monotonic() < deadline:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            entry = await self._find_entry(call)
            if entry and not entry.is_stale:
                return entry.video_list
            is_lease_held = await self._run_in_session(read_request_count, call.lease) > 0
        raise ConcurrentRequestError("An equal request's call to the video provider failed")

    async def _find_entry(self, call: ProviderCall) -> CacheEntry | None:
        max_age = self.provider.config.max_age
        return await self._run_in_session(find_cache_entry, call.cache_key, self.now, max_age)

    async def _run_in_session(
        self,
        operation: Callable[Concatenate[Session, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        def run_and_commit() -> Result:
            with self.session_factory() as database:
                result = operation(database, *args, **kwargs)
                database.commit()
                return result

        return await run_in_threadpool(run_and_commit)
