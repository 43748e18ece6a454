"""HTTP adapter for the video platform that the provider file describes."""

import asyncio
import logging
from datetime import datetime
from pathlib import Path

import httpx

from hangok.videos.errors import (
    ProviderRefusalError,
    ProviderResponseError,
    ProviderTimeoutError,
    ProviderUnreachableError,
)
from hangok.videos.mapping import parse_videos
from hangok.videos.provider_config import ProviderConfig, load_provider_config
from hangok.videos.schemas import VideoRef

MAX_RESPONSE_BYTES = 2 * 1024 * 1024

# httpx logs each request URL at INFO level, and the search URL can contain the API key.
logging.getLogger("httpx").setLevel(logging.WARNING)


class VideoProvider:
    def __init__(self, config: ProviderConfig) -> None:
        self.config = config
        self._ssl_context = httpx.create_ssl_context()

    async def search_videos(self, query: str, fetched_at: datetime) -> list[VideoRef]:
        """Return the provider's results for `query`, or raise a `ProviderError`."""
        timeout_seconds = self.config.search.timeout_seconds
        # httpx exceptions reference the request and its API key, so they are not chained.
        try:
            # The httpx timeout applies to each read, not to a slowly sent response as a whole.
            body = await asyncio.wait_for(self._download_results(query), timeout_seconds)
        except (TimeoutError, httpx.TimeoutException):
            raise ProviderTimeoutError(f"The video provider exceeded {timeout_seconds=}") from None
        except httpx.HTTPError as error:
            raise ProviderUnreachableError(
                f"The request to the video provider failed with {type(error).__name__}"
            ) from None
        return parse_videos(body, self.config.search, fetched_at)

    async def _download_results(self, query: str) -> bytes:
        search = self.config.search
        # Redirects stay disabled: following one would send the key's header to another host.
        async with (
            httpx.AsyncClient(verify=self._ssl_context, timeout=search.timeout_seconds) as client,
            client.stream("GET", search.build_url(query), headers=search.headers) as response,
        ):
            if not response.is_success:
                raise ProviderRefusalError(
                    f"The video provider answered with HTTP status {response.status_code}"
                )
            body = bytearray()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ProviderResponseError(
                        f"The video provider's response exceeds {MAX_RESPONSE_BYTES} bytes"
                    )
            return bytes(body)


def create_video_provider(provider_file: Path | None) -> VideoProvider | None:
    return None if provider_file is None else VideoProvider(load_provider_config(provider_file))
