import logging

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

logger = logging.getLogger(__name__)


class TrustedProxyMiddleware:
    """Takes the client address from X-Forwarded-For, and warns once if its sender is untrusted."""

    def __init__(self, app: ASGIApp, trusted_networks: list[str]) -> None:
        # uvicorn and Starlette declare the ASGI types differently.
        self._app = ProxyHeadersMiddleware(app, trusted_networks)  # type: ignore[arg-type]
        self._has_warned = False

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not self._has_warned and self._is_header_ignored(scope):
            self._has_warned = True
            logger.warning(
                "Ignored X-Forwarded-For from peer=%s. If that is a proxy, add it to "
                "HANGOK_TRUSTED_PROXIES; until then, all of its users share one client's limits.",
                scope["client"][0],
            )
        await self._app(scope, receive, send)  # type: ignore[arg-type]

    def _is_header_ignored(self, scope: Scope) -> bool:
        return (
            scope.get("client") is not None
            and "X-Forwarded-For" in Headers(scope=scope)
            and scope["client"][0] not in self._app.trusted_hosts
        )
