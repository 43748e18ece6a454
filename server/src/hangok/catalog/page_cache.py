"""Delta pages as gzipped JSON, encoded once per catalog version and worker process."""

import gzip
import hashlib
import threading
from collections.abc import Callable
from dataclasses import dataclass

from cachetools import LRUCache, cached
from fastapi import Request, Response, status
from sqlalchemy.orm import Session

from hangok.catalog.delta import Cursor, read_delta_page
from hangok.catalog.miss_limiter import CacheMissLimiter
from hangok.clock import Clock
from hangok.gzip_response import build_gzip_response

# A page of real songs is about 70 kB, so this holds a full download of 1,800,000 songs.
MAX_CACHE_SIZE_BYTES = 64_000_000
# The memory of a key and its bookkeeping, which dominates for an empty page.
ENTRY_OVERHEAD_BYTES = 1000


@dataclass(frozen=True)
class PageKey:
    catalog_id: str
    version: int
    song_count: int
    since: int
    cursor: Cursor | None


@dataclass(frozen=True)
class EncodedPage:
    gzipped_json: bytes
    etag: str


PageLoader = Callable[[Session, PageKey, str], EncodedPage]


def create_page_loader(clock: Clock) -> PageLoader:
    """Return a caching loader. Concurrent requests for a missing page share one encoding."""
    cache: LRUCache[PageKey, EncodedPage] = LRUCache(
        MAX_CACHE_SIZE_BYTES, getsizeof=lambda page: len(page.gzipped_json) + ENTRY_OVERHEAD_BYTES
    )
    miss_limiter = CacheMissLimiter(clock)

    @cached(cache, key=lambda _database, key, _client_address: key, condition=threading.Condition())
    def load_page(database: Session, key: PageKey, client_address: str) -> EncodedPage:
        miss_limiter.count_miss(client_address, version=key.version, song_count=key.song_count)
        page = read_delta_page(database, key.version, key.since, key.cursor)
        json_bytes = page.model_dump_json().encode()
        # The ETag is weak because the gzip and identity encodings share it.
        return EncodedPage(
            gzip.compress(json_bytes), etag=f'W/"{hashlib.sha256(json_bytes).hexdigest()}"'
        )

    return load_page


def build_page_response(request: Request, page: EncodedPage) -> Response:
    headers = {"ETag": page.etag, "Cache-Control": "no-cache"}
    if page.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return build_gzip_response(request, page.gzipped_json, headers)
