import logging
import time
from dataclasses import dataclass
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

STATUS_BY_WEBSOCKET_MESSAGE = {
    "websocket.accept": HTTPStatus.SWITCHING_PROTOCOLS,
    "websocket.close": HTTPStatus.FORBIDDEN,
}

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AccessLogMiddleware:
    """Logs each request when it ends, such as `192.0.2.1 GET /lyrics/{songId} 200 3 ms`.

    The route's pattern replaces the URL, whose path and query can hold what a user searched for.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if status_code is None:
                status_code = message.get(
                    "status", STATUS_BY_WEBSOCKET_MESSAGE.get(message["type"])
                )
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "%s %s %s %d %.0f ms",
                scope["client"][0] if scope.get("client") else "-",
                scope.get("method", "WEBSOCKET"),
                scope["route"].path if "route" in scope else "-",
                status_code or HTTPStatus.INTERNAL_SERVER_ERROR,
                (time.perf_counter() - start_time) * 1000,
            )
