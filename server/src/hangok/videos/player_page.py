"""The page that the app's WebView loads. It embeds the provider's player and reports its state."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from hangok.videos.provider_config import PlayerConfig

_templates = Environment(loader=PackageLoader("hangok.videos"), autoescape=True)


def render_player_page(config: PlayerConfig, video_id: str) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    origins = " ".join(config.origins)
    content = _templates.get_template("player.html").render(
        nonce=nonce,
        origins=origins,
        script_config={
            "embedUrl": config.build_embed_url(video_id),
            "origins": config.origins,
            "subscribeMessages": config.subscribe_messages,
            "unavailablePattern": config.unavailable_pattern,
            "endedPattern": config.ended_pattern,
        },
    )
    return HTMLResponse(
        content,
        headers={
            "Content-Security-Policy": (
                f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
                f"frame-src {origins}; connect-src 'self' {origins}"
            ),
            # Android's WebView grants a page the microphone once voice search has the permission.
            "Permissions-Policy": "microphone=(), camera=(), geolocation=()",
        },
    )
