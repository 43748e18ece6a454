from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response, WebSocket

from hangok.catalog.delta import (
    CURSOR_PATTERN,
    CatalogVersionChangedError,
    check_delta_request,
    parse_cursor,
)
from hangok.catalog.page_cache import PageCache, PageKey, build_page_response
from hangok.catalog.schemas import CatalogDelta, CatalogMeta, Lyrics, SongId
from hangok.catalog.service import fetch_catalog_meta, read_catalog_meta, read_lyrics
from hangok.catalog.updates import CatalogUpdateNotifier
from hangok.dependencies import ClientAddress, DatabaseDependency, SessionFactoryDependency
from hangok.errors import NotFoundError, document_errors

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
