from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from hangok.dependencies import (
    ClientAddress,
    CurrentTime,
    ServicesDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from hangok.errors import (
    DatabaseUnavailableError,
    NotFoundError,
    ServiceUnavailableError,
    document_errors,
)
from hangok.rate_limits.service import Quota, RateLimit, RateLimitedError
from hangok.videos.errors import (
    BudgetExhaustedError,
    BudgetLowError,
    ConcurrentRequestError,
    ProviderRefusalError,
    ProviderResponseError,
    ProviderTimeoutError,
    ProviderUnreachableError,
)
from hangok.videos.player_page import render_player_page
from hangok.videos.provider import VideoProvider
from hangok.videos.schemas import VIDEO_ID_PATTERN, EmbedStatus, VideoList, VideoPlatform, VideoRef
from hangok.videos.service import VideoService

MAX_QUERY_LENGTH = 300
PROVIDER_CALL_ERRORS = (
    RateLimitedError,
    ServiceUnavailableError,
    DatabaseUnavailableError,
    ProviderUnreachableError,
    ProviderRefusalError,
    ProviderResponseError,
    ProviderTimeoutError,
    ConcurrentRequestError,
)

router = APIRouter(
    prefix="/videos", tags=["videos"], responses=document_errors(ServiceUnavailableError)
)


async def get_video_provider(services: ServicesDependency) -> VideoProvider:
    if services.video_provider is None:
        raise ServiceUnavailableError("HANGOK_VIDEO_PROVIDER_FILE is not set")
    return services.video_provider


ProviderDependency = Annotated[VideoProvider, Depends(get_video_provider)]


async def create_video_service(
    provider: ProviderDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    client_address: ClientAddress,
    now: CurrentTime,
) -> VideoService:
    limit = RateLimit(
        "video_search_per_client", settings.video_search_hourly_limit_per_client, timedelta(hours=1)
    )
    return VideoService(session_factory, provider, Quota(limit, client_address), now)


ServiceDependency = Annotated[VideoService, Depends(create_video_service)]
VideoId = Annotated[str, Path(pattern=VIDEO_ID_PATTERN)]


@router.get(
    "", responses=document_errors(*PROVIDER_CALL_ERRORS, BudgetLowError, BudgetExhaustedError)
)
async def search_videos(
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH, pattern=r"\S")],
    service: ServiceDependency,
    is_automatic: Annotated[
        bool,
        Query(alias="automatic", description="The user did not ask for this search with a tap."),
    ] = False,
) -> VideoList:
    """Return up to 10 videos. Only searches that miss the cache count toward the limits."""
    return await service.search_videos(query, is_automatic=is_automatic)


@router.get("/platform")
async def get_video_platform(provider: ProviderDependency) -> VideoPlatform:
    """Return what the app shows about the video platform, and how long it may keep its data."""
    config = provider.config
    return VideoPlatform(
        name=config.display_name,
        terms_url=str(config.terms_url) if config.terms_url else None,
        search_page_url=config.search_page_url,
        max_age_days=config.max_age_days,
        supports_lookup=config.lookup is not None,
        reports_end=config.player.ended_pattern is not None,
    )


@router.get("/{video_id}/metadata", responses=document_errors(*PROVIDER_CALL_ERRORS, NotFoundError))
async def get_video_metadata(video_id: VideoId, service: ServiceDependency) -> VideoRef:
    """Return the current title, channel and thumbnail of a saved video."""
    return await service.look_up_video(video_id)


@router.get("/{video_id}/embed-status", include_in_schema=False)
async def get_embed_status(
    video_id: VideoId, service: ServiceDependency, request: Request
) -> EmbedStatus:
    """Tell the player page what the embed answers."""
    return await service.check_embed(video_id, referer=str(request.base_url))


# With `response_class=HTMLResponse`, OpenAPI would describe the JSON errors as HTML too.
@router.get(
    "/{video_id}/player", response_class=Response, responses={200: {"content": {"text/html": {}}}}
)
async def get_player_page(video_id: VideoId, provider: ProviderDependency) -> HTMLResponse:
    """Return a page that embeds the video and posts its state to the WebView."""
    return render_player_page(provider.config.player, video_id)


@router.get("/{video_id}/watch", response_class=RedirectResponse)
async def redirect_to_watch_page(
    video_id: VideoId, provider: ProviderDependency
) -> RedirectResponse:
    """Redirect to the video's page on the video platform."""
    return RedirectResponse(provider.config.player.build_watch_url(video_id))
