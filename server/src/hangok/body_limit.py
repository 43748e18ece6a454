from collections.abc import Mapping
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hangok.errors import BodyTooLargeError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Refuses a request body whose declared or received size exceeds the limit of its path.

    Starlette's `RequestBodyLimitMiddleware` answers in plain text instead of an `ErrorResponse`.
    """

    app: ASGIApp
    max_bytes_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        # FastAPI turns any other exception type raised while it reads the body into a 400.
        raise HTTPException(
            BodyTooLargeError.status_code, f"Request body exceeds max_bytes={max_bytes}"
        )
