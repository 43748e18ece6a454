"""The `hangok serve` command."""

import logging
import os
import sys
from logging.config import dictConfig
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.orm import Session

from hangok.catalog.service import has_underived_songs
from hangok.cli_support import (
    describe_database,
    exit_with_error,
    load_settings,
    load_video_provider,
    open_migrated_engine,
)
from hangok.log_config import build_log_config
from hangok.settings import Settings

# Clients only listen on the WebSocket.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
# Uvicorn's default of 5 s kills a worker that is still importing on a busy host, over and over.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
OPEN_FILE_LIMIT = 65_536

logger = logging.getLogger(__name__)


def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
    trusted_proxies: Annotated[
        str | None, typer.Option(help="Overrides HANGOK_TRUSTED_PROXIES.")
    ] = None,
) -> None:
    """Run the HTTP API."""
    if trusted_proxies is not None:
        # Each worker reads its settings from the environment.
        os.environ["HANGOK_TRUSTED_PROXIES"] = trusted_proxies or "none"
    _check_configuration()
    _raise_open_file_limit()
    uvicorn.run(
        "hangok.worker:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=build_log_config(),
        # The application has middleware for both.
        access_log=False,
        proxy_headers=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression would cost each connection more memory than all of its messages have.
        ws_per_message_deflate=False,
    )


def _check_configuration() -> None:
    """Exit if the server cannot run, and log which features are not configured."""
    settings = load_settings(Settings)
    video_provider = load_video_provider(settings)
    with open_migrated_engine() as engine, Session(engine) as database:
        if has_underived_songs(database):
            exit_with_error("The catalog is not fully upgraded. Run `hangok migrate`.")
        dictConfig(build_log_config())
        logger.info("Database: %s", describe_database(engine))
    if settings.smtp_host is None:
        logger.warning("HANGOK_SMTP_HOST is not set, so sign-in answers 503.")
    if not (settings.operator_name and settings.operator_contact):
        logger.warning(
            "HANGOK_OPERATOR_NAME or HANGOK_OPERATOR_CONTACT is not set, "
            "and the stores require both on the privacy page."
        )
    if video_provider is None:
        logger.warning("HANGOK_VIDEO_PROVIDER_FILE is not set, so videos answer 503.")


def _raise_open_file_limit() -> None:
    """Each connection is an open file, and the usual soft limit is 1,024."""
    if sys.platform == "linux":
        import resource

        soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
        new_limit = max(soft_limit, min(hard_limit, OPEN_FILE_LIMIT))
        resource.setrlimit(resource.RLIMIT_NOFILE, (new_limit, hard_limit))
