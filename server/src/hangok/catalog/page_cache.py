"""Delta pages as compressed JSON, cached in each worker process.

Phones ask for pages from many different versions, so the cache also keeps each song's JSON. A new
page then costs an index scan and the compression.
"""

import asyncio
import gzip
import hashlib
from dataclasses import dataclass

import brotli
from cachetools import LRUCache
from fastapi import Request, Response, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session, sessionmaker

from hangok.catalog.delta import Cursor, DeltaPage, read_delta_page, read_songs
from hangok.gzip_response import build_gzip_response

# After an import that changes most songs, the update from each version is as large as a full
# download. In one encoding, this holds about 14 of them for 140,000 songs.
MAX_PAGE_CACHE_BYTES = 128_000_000
# The memory of a key and its bookkeeping, which dominates for an empty page.
PAGE_OVERHEAD_BYTES = 1000
# A song takes about 1 kB of memory.
MAX_CACHED_SONG_COUNT = 200_000
# The highest quality that is as fast as gzip.
BROTLI_QUALITY = 9


@dataclass(frozen=True)
class PageKey:
    catalog_id: str
    version: int
    since: int
    cursor: Cursor | None
    is_brotli: bool


@dataclass(frozen=True)
class EncodedPage:
    compressed_json: bytes
    # Otherwise the encoding is gzip.
    is_brotli: bool
    etag: str


class PageCache:
    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._pages: LRUCache[PageKey, EncodedPage] = LRUCache(
            MAX_PAGE_CACHE_BYTES, lambda page: len(page.compressed_json) + PAGE_OVERHEAD_BYTES
        )
        # Keyed by catalog ID, song ID and the song's version.
        self._song_json: LRUCache[tuple[str, str, int], bytes] = LRUCache(MAX_CACHED_SONG_COUNT)
        self._encoding_lock = asyncio.Lock()

    async def load_page(self, key: PageKey) -> EncodedPage:
        """Encode one page at a time. A request that waits holds no thread and no connection."""
        if key not in self._pages:
            async with self._encoding_lock:
                if key not in self._pages:
                    self._pages[key] = await run_in_threadpool(self._encode_page, key)
        return self._pages[key]

    def _encode_page(self, key: PageKey) -> EncodedPage:
        with self._session_factory() as database:
            page = read_delta_page(database, key.version, key.since, key.cursor)
            song_json = self._load_song_json(database, key, page.versions_by_song_id)
        page_json = _build_page_json(page, song_json)
        # The ETag is weak because all encodings share it.
        etag = f'W/"{hashlib.sha256(page_json).hexdigest()}"'
        if key.is_brotli:
            compressed_json = brotli.compress(page_json, quality=BROTLI_QUALITY)
        else:
            compressed_json = gzip.compress(page_json, compresslevel=9)
        return EncodedPage(compressed_json, key.is_brotli, etag)

    def _load_song_json(
        self, database: Session, key: PageKey, versions_by_song_id: dict[str, int]
    ) -> list[bytes]:
        song_keys = {
            song_id: (key.catalog_id, song_id, version)
            for song_id, version in versions_by_song_id.items()
        }
        # `get` also marks a song as recently used, so the additions below cannot evict it.
        missing_ids = [
            song_id for song_id, song_key in song_keys.items() if not self._song_json.get(song_key)
        ]
        for song in read_songs(database, key.version, missing_ids):
            self._song_json[song_keys[song.id]] = song.model_dump_json().encode()
        return [self._song_json[song_key] for song_key in song_keys.values()]


def build_page_response(request: Request, page: EncodedPage) -> Response:
    headers = {"ETag": page.etag, "Cache-Control": "no-cache"}
    if page.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if page.is_brotli:
        headers |= {"Content-Encoding": "br", "Vary": "Accept-Encoding"}
        return Response(page.compressed_json, headers=headers, media_type="application/json")
    return build_gzip_response(request, page.compressed_json, headers)


def _build_page_json(page: DeltaPage, song_json: list[bytes]) -> bytes:
    empty_json = page.delta_without_songs.model_dump_json().encode()
    return empty_json.replace(b'"songs":[]', b'"songs":[%b]' % b",".join(song_json), 1)
