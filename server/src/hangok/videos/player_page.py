"""The page that the app's WebView loads. It embeds the provider's player and reports its state."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from hangok.videos.provider_config import PlayerConfig, get_origin

_templates = Environment(loader=PackageLoader("hangok.videos"), autoescape=True)


def render_player_page(config: PlayerConfig, video_id: str) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    content = _templates.get_template("player.html").render(
        nonce=nonce,
        embed_url=config.build_embed_url(video_id),
        subscribe_messages=config.subscribe_messages,
        unavailable_pattern=config.unavailable_pattern,
    )
    return HTMLResponse(
        content,
        headers={
            "Content-Security-Policy": (
                f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
                f"frame-src {get_origin(config.embed_url)}"
            ),
            # Android's WebView grants a page the microphone once voice search has the permission.
            "Permissions-Policy": "microphone=(), camera=(), geolocation=()",
        },
    )
