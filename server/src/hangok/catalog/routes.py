import gzip
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response, WebSocket

from hangok.catalog.delta import (
    CURSOR_PATTERN,
    CatalogVersionChangedError,
    check_delta_request,
    parse_cursor,
)
from hangok.catalog.lyrics_search import (
    SEARCH_RATE_LIMIT,
    build_index_condition,
    build_search_key,
    find_matches,
)
from hangok.catalog.page_cache import PageCache, PageKey, build_page_response
from hangok.catalog.schemas import (
    BrowseLists,
    CatalogDelta,
    CatalogMeta,
    Lyrics,
    LyricsMatches,
    LyricsQuery,
    SongId,
)
from hangok.catalog.service import (
    fetch_catalog_meta,
    read_browse_lists,
    read_catalog_meta,
    read_lyrics,
)
from hangok.catalog.updates import CatalogUpdateNotifier
from hangok.dependencies import (
    ClientAddress,
    CurrentTime,
    DatabaseDependency,
    SessionFactoryDependency,
)
from hangok.errors import NotFoundError, document_errors
from hangok.gzip_response import build_gzip_response
from hangok.rate_limits.service import RateLimitedError, enforce_rate_limit

router = APIRouter(tags=["catalog"])


@router.get("/catalog/meta")
def get_catalog_meta(database: DatabaseDependency) -> CatalogMeta:
    """Describe the catalog. The WebSocket `/catalog/updates` sends the same JSON."""
    return read_catalog_meta(database)


@router.get(
    "/catalog/delta",
    response_model=CatalogDelta,
    responses=document_errors(CatalogVersionChangedError),
)
async def get_catalog_delta(
    request: Request,
    session_factory: SessionFactoryDependency,
    since: Annotated[int, Query(ge=0, description="The client's version; 0 for all songs.")] = 0,
    cursor: Annotated[
        str | None, Query(pattern=CURSOR_PATTERN, description="The previous page's nextCursor.")
    ] = None,
) -> Response:
    """Return one page of the songs that changed after version `since`, chart songs first."""
    page_cache: PageCache = request.app.state.catalog_page_cache
    parsed_cursor = parse_cursor(cursor) if cursor else None
    # `DatabaseDependency` would hold a connection while the request waits for the page.
    meta = await fetch_catalog_meta(session_factory)
    check_delta_request(meta.version, since, parsed_cursor)
    is_brotli = "br" in request.headers.get("Accept-Encoding", "")
    key = PageKey(meta.catalog_id, meta.version, since, parsed_cursor, is_brotli)
    return build_page_response(request, await page_cache.load_page(key))


@router.get("/catalog/lists", response_model=BrowseLists)
def get_browse_lists(request: Request, database: DatabaseDependency) -> Response:
    """Return all browse lists. They change only with the catalog's version."""
    lists_json = read_browse_lists(database).model_dump_json().encode()
    return build_gzip_response(request, gzip.compress(lists_json), {})


@router.post("/catalog/lyrics-search", responses=document_errors(RateLimitedError))
def search_lyrics(
    body: LyricsQuery, database: DatabaseDependency, client_address: ClientAddress, now: CurrentTime
) -> LyricsMatches:
    """Find songs by a line of their lyrics. The text is in the body, which proxies do not log."""
    search_key = build_search_key(body.query)
    enforce_rate_limit(database, SEARCH_RATE_LIMIT, key=client_address, now=now)
    condition = build_index_condition(database, search_key)
    return LyricsMatches(matches=find_matches(database, condition, search_key))


@router.get("/lyrics/{songId}", responses=document_errors(NotFoundError))
def get_lyrics(
    song_id: Annotated[SongId, Path(alias="songId")], database: DatabaseDependency
) -> Lyrics:
    return read_lyrics(database, song_id)


@router.websocket("/catalog/updates")
async def stream_catalog_updates(websocket: WebSocket, client_address: ClientAddress) -> None:
    """Send the catalog's metadata on connection and for each new version."""
    notifier: CatalogUpdateNotifier = websocket.app.state.catalog_update_notifier
    await notifier.serve_connection(websocket, client_address)
