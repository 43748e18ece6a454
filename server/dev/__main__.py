"""Development entry point: the real application, with local stand-ins for external services."""

from pathlib import Path
from types import FrameType
from typing import Annotated

import typer
import uvicorn

from dev.fake_play_store import FakePlayStore, create_play_store_router
from dev.ports import LOOPBACK_HOST
from dev.sample_catalog import load_sample_catalog
from dev.settings import create_dev_settings
from dev.smtp_inbox import create_inbox_router, run_smtp_inbox
from dev.video_platform.app import VIDEO_PLATFORM_PATH, video_platform, write_provider_file
from hangok.app import create_app
from hangok.clock import SystemClock
from hangok.database import create_database_engine
from hangok.importer.pipeline import ImportContext, update_derived_fields
from hangok.migrations.runner import apply_migrations
from hangok.serve import MAX_WEBSOCKET_MESSAGE_BYTES
from hangok.services import create_production_services
from hangok.settings import Settings

DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"
SHUTDOWN_TIMEOUT_SECONDS = 2


class DevServer(uvicorn.Server):
    """Treats repeated signals as one: each parent process forwards the same Ctrl-C."""

    def handle_exit(self, _signal_number: int, _frame: FrameType | None) -> None:
        self.should_exit = True


def prepare_database(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    apply_migrations(engine)
    update_derived_fields(ImportContext(engine, SystemClock().get_current_time()))
    load_sample_catalog(engine)
    engine.dispose()


def serve_dev_api(
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
    host: Annotated[str, typer.Option(help="Address to listen on.")] = LOOPBACK_HOST,
    data_directory: Annotated[
        Path, typer.Option(file_okay=False, resolve_path=True, help="Holds the database file.")
    ] = DEFAULT_DATA_DIRECTORY,
    video_provider_file: Annotated[
        Path | None, typer.Option(help="Replaces the fake video platform's provider file.")
    ] = None,
) -> None:
    """Run the development API."""
    data_directory.mkdir(parents=True, exist_ok=True)
    with run_smtp_inbox() as inbox:
        play_store = FakePlayStore()
        settings = create_dev_settings(
            data_directory,
            smtp_port=inbox.port,
            google_play_public_key=play_store.base64_public_key,
            video_provider_file=video_provider_file or write_provider_file(data_directory, port),
        )
        prepare_database(settings)

        app = create_app(settings, create_production_services(settings))
        app.include_router(create_inbox_router(inbox))
        app.include_router(create_play_store_router(play_store))
        app.mount(VIDEO_PLATFORM_PATH, video_platform)
        typer.echo(f"Starting the dev API on http://{host}:{port}")
        config = uvicorn.Config(
            app,
            host=host,
            port=port,
            proxy_headers=False,
            log_level="warning",
            ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        DevServer(config).run()


if __name__ == "__main__":
    typer.run(serve_dev_api)
