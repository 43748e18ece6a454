"""HTTP adapter for the video platform that the provider file describes."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from http import HTTPStatus
from pathlib import Path

import httpx

from hangok.videos.errors import (
    ProviderRefusalError,
    ProviderResponseError,
    ProviderTimeoutError,
    ProviderUnreachableError,
)
from hangok.videos.mapping import parse_lookup_response, parse_search_response
from hangok.videos.provider_config import (
    EndpointConfig,
    LookupConfig,
    ProviderConfig,
    get_origin,
    load_provider_config,
)
from hangok.videos.ranking import rank_videos
from hangok.videos.schemas import MAX_VIDEO_COUNT, EmbedStatus, VideoRef

MAX_RESPONSE_BYTES = 2 * 1024 * 1024
EMBED_TIMEOUT_SECONDS = 5
MAX_EMBED_REDIRECT_COUNT = 5
# Other refusals can concern the server's address instead of the video.
MISSING_STATUS_CODES = (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# httpx logs each request URL at INFO level, and the search URL can contain the API key.
logging.getLogger("httpx").setLevel(logging.WARNING)


class VideoProvider:
    """Each method raises a `ProviderError` if the platform gives no usable answer."""

    def __init__(self, config: ProviderConfig) -> None:
        self.config = config
        self._ssl_context = httpx.create_ssl_context()

    async def search_videos(self, query: str, fetched_at: datetime) -> list[VideoRef]:
        search = self.config.search
        body = await self._download_body(search, search.build_url(query))
        videos = parse_search_response(body, search, fetched_at)
        return rank_videos(videos, query)[:MAX_VIDEO_COUNT]

    async def look_up_video(
        self, lookup: LookupConfig, video_id: str, fetched_at: datetime
    ) -> list[VideoRef]:
        """Return the video, or an empty list if the platform no longer has it."""
        try:
            body = await self._download_body(lookup, lookup.build_url(video_id))
        except ProviderRefusalError as error:
            if error.provider_status_code in MISSING_STATUS_CODES:
                return []
            raise
        video = parse_lookup_response(body, lookup, video_id, fetched_at)
        return [video] if video else []

    async def check_embed(self, video_id: str, referer: str) -> EmbedStatus:
        """Request the embed's headers, following redirects within the configured origins."""
        player = self.config.player
        url = player.build_embed_url(video_id)
        async with self._open_client(EMBED_TIMEOUT_SECONDS) as client:
            for _ in range(MAX_EMBED_REDIRECT_COUNT + 1):
                async with client.stream("GET", url, headers={"Referer": referer}) as response:
                    url = str(response.next_request.url) if response.next_request else ""
                if get_origin(url) not in player.origins:
                    break
        resource_policy = response.headers.get("Cross-Origin-Resource-Policy", "cross-origin")
        return EmbedStatus(
            is_missing=response.status_code in MISSING_STATUS_CODES,
            allows_fetch=resource_policy == "cross-origin",
        )

    async def _download_body(self, endpoint: EndpointConfig, url: str) -> bytes:
        # Redirects stay disabled: following one would send the key's header to another host.
        async with (
            self._open_client(endpoint.timeout_seconds) as client,
            client.stream("GET", url, headers=endpoint.headers) as response,
        ):
            if not response.is_success:
                raise ProviderRefusalError(response.status_code)
            body = bytearray()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ProviderResponseError(
                        f"The video provider's response exceeds {MAX_RESPONSE_BYTES} bytes"
                    )
            return bytes(body)

    @asynccontextmanager
    async def _open_client(self, timeout_seconds: float) -> AsyncIterator[httpx.AsyncClient]:
        # httpx exceptions reference the request and its API key, so they are not chained.
        try:
            # The httpx timeout applies to each read, not to a slowly sent response as a whole.
            async with (
                asyncio.timeout(timeout_seconds),
                httpx.AsyncClient(verify=self._ssl_context, timeout=timeout_seconds) as client,
            ):
                yield client
        except (TimeoutError, httpx.TimeoutException):
            raise ProviderTimeoutError(f"The video provider exceeded {timeout_seconds=}") from None
        except httpx.HTTPError as error:
            raise ProviderUnreachableError(
                f"The request to the video provider failed with {type(error).__name__}"
            ) from None


def create_video_provider(provider_file: Path | None) -> VideoProvider | None:
    return None if provider_file is None else VideoProvider(load_provider_config(provider_file))
