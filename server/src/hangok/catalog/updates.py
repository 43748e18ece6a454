"""Announces catalog versions over WebSockets.

Imports run in other processes, so each worker polls the database, once for all its connections.
"""

import asyncio
from collections import Counter
from contextlib import suppress

from anyio import create_task_group
from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from hangok.catalog.service import fetch_catalog_meta
from hangok.database import log_database_failure

POLL_INTERVAL_SECONDS = 0.5
MAX_CONNECTION_COUNT_PER_CLIENT = 1000


class CatalogUpdateNotifier:
    def __init__(self, session_factory: sessionmaker[Session], max_connection_count: int) -> None:
        self._session_factory = session_factory
        self._max_connection_count = max_connection_count
        self._connection_counts: Counter[str] = Counter()
        self._poll_task: asyncio.Task[None] | None = None
        self._meta_changed = asyncio.Condition()
        # None until the first successful poll for the current connections.
        self._meta_json: str | None = None

    async def serve_connection(self, websocket: WebSocket, client_address: str) -> None:
        if self._is_at_capacity(client_address):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        self._add_connection(client_address)
        try:
            await websocket.accept()
            async with create_task_group() as task_group:
                task_group.start_soon(self._send_updates, websocket)
                await _wait_for_disconnect(websocket)
                task_group.cancel_scope.cancel()
        finally:
            self._remove_connection(client_address)

    def _is_at_capacity(self, client_address: str) -> bool:
        return (
            self._connection_counts.total() >= self._max_connection_count
            or self._connection_counts[client_address] >= MAX_CONNECTION_COUNT_PER_CLIENT
        )

    def _add_connection(self, client_address: str) -> None:
        self._connection_counts[client_address] += 1
        if self._poll_task is None:
            self._poll_task = asyncio.create_task(self._poll_database())

    def _remove_connection(self, client_address: str) -> None:
        self._connection_counts[client_address] -= 1
        if self._connection_counts[client_address] == 0:
            del self._connection_counts[client_address]
        if self._poll_task and not self._connection_counts:
            self._poll_task.cancel()
            self._poll_task = self._meta_json = None

    async def _send_updates(self, websocket: WebSocket) -> None:
        sent_json = None
        with suppress(WebSocketDisconnect):
            while True:
                sent_json = await self._wait_for_change(sent_json)
                await websocket.send_text(sent_json)

    async def _wait_for_change(self, previous_json: str | None) -> str:
        async with self._meta_changed:
            while self._meta_json is None or self._meta_json == previous_json:
                await self._meta_changed.wait()
            return self._meta_json

    async def _poll_database(self) -> None:
        """Connections stay open during a database outage, so that phones do not all reconnect."""
        while True:
            try:
                meta = await fetch_catalog_meta(self._session_factory)
                await self._publish_meta(meta.model_dump_json())
            except SQLAlchemyError as error:
                log_database_failure(error)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _publish_meta(self, meta_json: str) -> None:
        if meta_json != self._meta_json:
            async with self._meta_changed:
                self._meta_json = meta_json
                self._meta_changed.notify_all()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    """Discard the client's messages until it disconnects."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
