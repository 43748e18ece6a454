from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from hangok.dependencies import (
    ClientAddress,
    CurrentTime,
    ServicesDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from hangok.errors import DatabaseUnavailableError, ServiceUnavailableError, document_errors
from hangok.rate_limits.service import RateLimit, RateLimitedError
from hangok.videos.errors import (
    ProviderRefusalError,
    ProviderResponseError,
    ProviderTimeoutError,
    ProviderUnreachableError,
)
from hangok.videos.player_page import render_player_page
from hangok.videos.provider import VideoProvider
from hangok.videos.schemas import VIDEO_ID_PATTERN, VideoList
from hangok.videos.service import find_videos

MAX_QUERY_LENGTH = 300

router = APIRouter(
    prefix="/videos", tags=["videos"], responses=document_errors(ServiceUnavailableError)
)


async def get_video_provider(services: ServicesDependency) -> VideoProvider:
    if services.video_provider is None:
        raise ServiceUnavailableError("HANGOK_VIDEO_PROVIDER_FILE is not set")
    return services.video_provider


ProviderDependency = Annotated[VideoProvider, Depends(get_video_provider)]
VideoId = Annotated[str, Path(pattern=VIDEO_ID_PATTERN)]


@router.get(
    "",
    responses=document_errors(
        RateLimitedError,
        ServiceUnavailableError,
        DatabaseUnavailableError,
        ProviderUnreachableError,
        ProviderRefusalError,
        ProviderResponseError,
        ProviderTimeoutError,
    ),
)
async def search_videos(
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH, pattern=r"\S")],
    provider: ProviderDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    client_address: ClientAddress,
    now: CurrentTime,
) -> VideoList:
    """Return up to 10 videos. Only searches that miss the cache count toward the rate limit."""
    miss_limit = RateLimit(
        "video_search_per_client", settings.video_search_hourly_limit_per_client, timedelta(hours=1)
    )
    return await find_videos(
        session_factory,
        provider,
        query,
        miss_limit=miss_limit,
        client_address=client_address,
        now=now,
    )


# With `response_class=HTMLResponse`, OpenAPI would describe the JSON errors as HTML too.
@router.get(
    "/{video_id}/player", response_class=Response, responses={200: {"content": {"text/html": {}}}}
)
async def get_player_page(video_id: VideoId, provider: ProviderDependency) -> HTMLResponse:
    """Return a page that embeds the video and posts `ready` or `unavailable` to the WebView."""
    return render_player_page(provider.config.player, video_id)


@router.get("/{video_id}/watch", response_class=RedirectResponse)
async def redirect_to_watch_page(
    video_id: VideoId, provider: ProviderDependency
) -> RedirectResponse:
    """Redirect to the video's page on the video platform."""
    return RedirectResponse(provider.config.player.build_watch_url(video_id))
