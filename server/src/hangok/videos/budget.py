"""The number of searches that the platform allows each day, for all users together."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy.orm import Session

from hangok.rate_limits.service import (
    Quota,
    RateLimit,
    RateLimitedError,
    consume_quotas,
    read_request_count,
)
from hangok.videos.errors import BudgetExhaustedError, BudgetLowError
from hangok.videos.provider_config import BudgetConfig


def consume_budget(
    database: Session, budget: BudgetConfig, now: datetime, *, is_automatic: bool
) -> Quota:
    """Count one search and return its quota, or roll `database` back and raise a `BudgetError`."""
    max_count = budget.max_automatic_searches if is_automatic else budget.daily_searches
    timezone = budget.timezone or UTC
    today = now.astimezone(timezone).date()
    midnight = datetime.combine(today + timedelta(days=1), time(), timezone)
    limit = RateLimit("video_search_budget", max_count, midnight.astimezone(UTC) - now)
    quota = Quota(limit, key=today.isoformat())
    try:
        consume_quotas(database, [quota], now)
    except RateLimitedError as error:
        if read_request_count(database, quota) < budget.daily_searches:
            message = "The rest of today's searches is reserved for requests with automatic=false"
            raise BudgetLowError(message, headers=error.headers) from None
        message = f"Today's searches have reached budget.daily_searches={budget.daily_searches}"
        raise BudgetExhaustedError(message, headers=error.headers) from None
    return quota
