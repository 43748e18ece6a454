from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return a timezone-aware time in UTC."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)
