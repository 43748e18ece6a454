"""Announces catalog versions over WebSockets.

Imports run in other processes, so each worker polls the database while it has a connection.
"""

import asyncio
from collections import Counter
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session, sessionmaker

from hangok.catalog.service import read_catalog_meta

POLL_INTERVAL_SECONDS = 0.5
MAX_CONNECTION_COUNT_PER_CLIENT = 100


class CatalogUpdateNotifier:
    def __init__(self, session_factory: sessionmaker[Session], max_connection_count: int) -> None:
        self._session_factory = session_factory
        self._max_connection_count = max_connection_count
        self._connection_counts: Counter[str] = Counter()
        self._poll_lock = asyncio.Lock()
        self._next_poll_time = 0.0
        self._meta_json = ""

    async def serve_connection(self, websocket: WebSocket, client_address: str) -> None:
        if self._is_at_capacity(client_address):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        self._connection_counts[client_address] += 1
        try:
            await websocket.accept()
            with suppress(WebSocketDisconnect):
                await self._send_updates(websocket)
        finally:
            # Counter subtraction also deletes an address whose count reaches zero.
            self._connection_counts -= Counter([client_address])

    def _is_at_capacity(self, client_address: str) -> bool:
        return (
            self._connection_counts.total() >= self._max_connection_count
            or self._connection_counts[client_address] >= MAX_CONNECTION_COUNT_PER_CLIENT
        )

    async def _send_updates(self, websocket: WebSocket) -> None:
        sent_meta_json = None
        while True:
            meta_json = await self._poll_meta_json()
            if meta_json != sent_meta_json:
                await websocket.send_text(meta_json)
                sent_meta_json = meta_json
            if await _wait_for_disconnect(websocket):
                return

    async def _poll_meta_json(self) -> str:
        """Query at most once per `POLL_INTERVAL_SECONDS` for all connections together."""
        async with self._poll_lock:
            current_time = asyncio.get_running_loop().time()
            if current_time >= self._next_poll_time:
                self._meta_json = await run_in_threadpool(self._read_meta_json)
                self._next_poll_time = current_time + POLL_INTERVAL_SECONDS
        return self._meta_json

    def _read_meta_json(self) -> str:
        with self._session_factory() as database:
            return read_catalog_meta(database).model_dump_json()


async def _wait_for_disconnect(websocket: WebSocket) -> bool:
    """Discard messages for `POLL_INTERVAL_SECONDS`, and return whether the client disconnected."""
    try:
        async with asyncio.timeout(POLL_INTERVAL_SECONDS):
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
    except TimeoutError:
        return False
    return True
