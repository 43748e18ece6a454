"""The server's log: one timestamped line per event, on stderr."""

import logging
import re
import time
from typing import Any

WARNING_INTERVAL_SECONDS = 60
EMAIL_PATTERN = re.compile(r"[^\s<(]{1,254}@[\w-]+\.[\w.-]+")


class RedactingFormatter(logging.Formatter):
    """Removes email addresses, which SMTP replies and exception messages can quote."""

    converter = staticmethod(time.gmtime)
    default_time_format = "%Y-%m-%dT%H:%M:%S"
    default_msec_format = "%s.%03dZ"

    def format(self, record: logging.LogRecord) -> str:
        return EMAIL_PATTERN.sub("[email]", super().format(record))


class RepeatedWarningFilter(logging.Filter):
    """Passes one warning per logging call and `WARNING_INTERVAL_SECONDS`."""

    def __init__(self) -> None:
        super().__init__()
        self._logged_times: dict[str, float] = {}

    def filter(self, record: logging.LogRecord) -> bool:
        if record.levelno != logging.WARNING:
            return True
        call_site = f"{record.pathname}:{record.lineno}"
        if record.created - self._logged_times.get(call_site, 0) < WARNING_INTERVAL_SECONDS:
            return False
        self._logged_times[call_site] = record.created
        return True


def is_lifecycle_or_error(record: logging.LogRecord) -> bool:
    """Drop uvicorn's lines about each WebSocket, which have its query; the access log has one."""
    return record.levelno > logging.INFO or "websockets" not in record.pathname


def build_log_config() -> dict[str, Any]:
    """Return the argument of `logging.config.dictConfig`."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "line": {
                "()": RedactingFormatter,
                "fmt": "%(asctime)s %(levelname)s [%(process)d] %(message)s",
            }
        },
        "filters": {"repeated_warnings": {"()": RepeatedWarningFilter}},
        "handlers": {
            "stderr": {
                "class": "logging.StreamHandler",
                "formatter": "line",
                "filters": ["repeated_warnings"],
            }
        },
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {
            "hangok": {"level": "INFO"},
            "uvicorn.error": {"level": "INFO", "filters": [is_lifecycle_or_error]},
        },
    }
