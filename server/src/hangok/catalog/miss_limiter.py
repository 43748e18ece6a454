"""Limits the uncached delta pages per client, which can vary `since` and `cursor` without end.

The counts are in each worker's memory: a counter in the database would make downloads wait for an
import's write lock.
"""

import math
import threading
from datetime import datetime, timedelta

from cachetools import TTLCache

from hangok.catalog.delta import PAGE_SIZE
from hangok.clock import Clock
from hangok.rate_limits.service import RateLimit, RateLimitedError

# The limit is the pages of this many full downloads, plus a reserve for updates.
FULL_DOWNLOAD_COUNT = 2
UPDATE_PAGE_COUNT = 50
# A client's count expires this long after the last miss that it includes.
COUNT_TTL = timedelta(minutes=10)
MAX_CLIENT_COUNT = 10_000


class CacheMissLimiter:
    def __init__(self, clock: Clock) -> None:
        self._lock = threading.Lock()
        self._miss_counts: TTLCache[tuple[str, int], int, datetime] = TTLCache(
            MAX_CLIENT_COUNT, ttl=COUNT_TTL, timer=clock.get_current_time
        )

    def count_miss(self, client_address: str, *, version: int, song_count: int) -> None:
        """Count one miss, or raise `RateLimitedError`. Each catalog `version` has its own count."""
        max_count = FULL_DOWNLOAD_COUNT * math.ceil(song_count / PAGE_SIZE) + UPDATE_PAGE_COUNT
        with self._lock:
            miss_count = self._miss_counts.get((client_address, version), 0)
            if miss_count >= max_count:
                limit = RateLimit("uncached_delta_pages_per_client", max_count, COUNT_TTL)
                raise RateLimitedError(limit, int(COUNT_TTL.total_seconds()))
            self._miss_counts[client_address, version] = miss_count + 1
