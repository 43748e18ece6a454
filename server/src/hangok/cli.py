from typing import Annotated

import typer

from hangok.ads.cli import import_ads_file
from hangok.cli_support import exit_with_error, load_settings, open_engine, open_migrated_engine
from hangok.clock import SystemClock
from hangok.importer.cli import import_app, print_version
from hangok.importer.errors import ImportRefusedError
from hangok.importer.pipeline import ImportContext, update_derived_fields
from hangok.migrations.runner import apply_migrations
from hangok.settings import Settings

# Clients only listen on the WebSocket.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024

app = typer.Typer(
    help="Operate the Hangok server. Settings are HANGOK_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
import_app.command("ads")(import_ads_file)
app.add_typer(import_app, name="import")


@app.command("migrate")
def migrate_database() -> None:
    """Create the database schema, or upgrade it and the catalog to this release."""
    with open_engine() as engine:
        apply_migrations(engine)
        typer.echo(f"The schema of {engine.url} is current.")
        try:
            summary = update_derived_fields(ImportContext(engine, SystemClock().get_current_time()))
        except ImportRefusedError as error:
            exit_with_error(str(error))
        print_version(summary)


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
    trusted_proxies: Annotated[
        str,
        typer.Option(
            envvar="HANGOK_TRUSTED_PROXIES",
            help="Comma-separated addresses or networks whose X-Forwarded-For header is used.",
        ),
    ] = "",
) -> None:
    """Run the HTTP API."""
    # Module-level imports would add to the start-up time of every other command.
    import uvicorn

    from hangok.videos.provider import create_video_provider
    from hangok.videos.provider_config import ProviderConfigError

    settings = load_settings(Settings)
    with open_migrated_engine() as engine:
        typer.echo(f"Database: {engine.url}")
    if settings.smtp_host is None:
        typer.echo("HANGOK_SMTP_HOST is not set, so sign-in answers 503.", err=True)
    try:
        if create_video_provider(settings.video_provider_file) is None:
            typer.echo("HANGOK_VIDEO_PROVIDER_FILE is not set, so videos answer 503.", err=True)
    except ProviderConfigError as error:
        exit_with_error(str(error))
    uvicorn.run(
        "hangok.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        server_header=False,
    )
