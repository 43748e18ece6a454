import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI

from hangok.access_log import AccessLogMiddleware
from hangok.ads.routes import router as ads_router
from hangok.auth.routes import router as auth_router
from hangok.backup.routes import router as backup_router
from hangok.backup.uploads import MAX_BACKUP_BYTES_BY_PATH
from hangok.body_limit import BodyLimitMiddleware
from hangok.catalog.page_cache import PageCache
from hangok.catalog.routes import router as catalog_router
from hangok.catalog.updates import CatalogUpdateNotifier
from hangok.database import create_request_engine, create_session_factory, get_pool_size
from hangok.error_handlers import register_error_handlers
from hangok.errors import (
    BadRequestError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InvalidRequestError,
    document_errors,
)
from hangok.health.routes import router as health_router
from hangok.privacy.routes import router as privacy_router
from hangok.purchase.routes import router as purchase_router
from hangok.scheduler import create_scheduler
from hangok.services import Services
from hangok.settings import Settings
from hangok.trusted_proxies import TrustedProxyMiddleware
from hangok.videos.routes import router as videos_router

# The thread pool has this many threads more than the connection pool has connections, so that
# requests still run while every connection waits for a database lock.
SPARE_THREAD_COUNT = 40


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_request_engine(settings.database_url)
    pool_size = get_pool_size(settings.database_url)
    session_factory = create_session_factory(engine)
    scheduler = create_scheduler(session_factory, services)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        current_default_thread_limiter().total_tokens = pool_size + SPARE_THREAD_COUNT
        scheduler.start()
        yield
        scheduler.shutdown()
        engine.dispose()

    app = FastAPI(
        title="Hangok API",
        version=version("hangok"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses=document_errors(BadRequestError, BodyTooLargeError, InvalidRequestError),
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = session_factory
    app.state.pool_semaphore = asyncio.Semaphore(pool_size)
    app.state.backup_encoding_executor = ThreadPoolExecutor(max_workers=1)
    app.state.catalog_page_cache = PageCache(session_factory)
    app.state.catalog_update_notifier = CatalogUpdateNotifier(
        session_factory, settings.max_websocket_connections
    )

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BACKUP_BYTES_BY_PATH)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(TrustedProxyMiddleware, trusted_networks=settings.trusted_proxies)

    database_errors = document_errors(DatabaseUnavailableError)
    app.include_router(health_router)
    app.include_router(auth_router, responses=database_errors)
    app.include_router(backup_router, responses=database_errors)
    app.include_router(videos_router)
    app.include_router(catalog_router, responses=database_errors)
    app.include_router(ads_router, responses=database_errors)
    app.include_router(purchase_router)
    app.include_router(privacy_router)
    return app
