"""Timeouts for the PostgreSQL connections of requests. Needs the `postgresql` extra."""

import time
from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from sqlalchemy import Engine, event

STATEMENT_TIMEOUT_SECONDS = 3
# Longer than the statement timeout, so that a responsive server cancels the statement itself.
RESPONSE_TIMEOUT_SECONDS = 3.5
# After a failed attempt, queued requests fail at once instead of each waiting for the timeout.
RECONNECT_DELAY_SECONDS = 2

Result = TypeVar("Result")


class TimeoutConnection(psycopg.Connection[Any]):
    """Closes itself when the server does not respond.

    libpq has no such timeout, and TCP keepalives succeed while the server process is suspended.
    """

    def wait(
        self, gen: PQGen[Result], interval: float = 0.1, timeout: float | None = None
    ) -> Result:
        try:
            return super().wait(gen, interval, timeout or RESPONSE_TIMEOUT_SECONDS)
        except psycopg.OperationalError:
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                self.close()
            raise


def add_request_timeouts(engine: Engine) -> None:
    next_attempt_time = 0.0

    @event.listens_for(engine, "do_connect")
    def open_connection(
        _dialect: object, _record: object, arguments: list[str], options: dict[str, Any]
    ) -> TimeoutConnection:
        nonlocal next_attempt_time
        if time.monotonic() < next_attempt_time:
            raise psycopg.OperationalError("the previous connection attempt failed")
        try:
            connection = TimeoutConnection.connect(*arguments, **options)
            connection.execute(f"SET statement_timeout = '{STATEMENT_TIMEOUT_SECONDS}s'")
            connection.commit()
        except psycopg.OperationalError:
            next_attempt_time = time.monotonic() + RECONNECT_DELAY_SECONDS
            raise
        return connection
