"""Fixed-window rate limits. The counters are in the database, so all workers share them."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete, select, update
from sqlalchemy.orm import Session

from hangok.database import build_upsert
from hangok.errors import ApiError
from hangok.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class Quota:
    """The counter of `limit` for one `key`, such as a client address."""

    limit: RateLimit
    key: str

    @property
    def primary_key(self) -> dict[str, str]:
        return {"limit_name": self.limit.name, "key_hash": sha256(self.key.encode()).hexdigest()}


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit.name} exceeded: max_count={limit.max_count}, window={limit.window}",
            headers={"Retry-After": str(retry_after_seconds)},
        )
        self.limit = limit


def enforce_rate_limit(database: Session, limit: RateLimit, *, key: str, now: datetime) -> None:
    """Consume one quota and commit `database`, so that a request that fails later still counts."""
    consume_quotas(database, [Quota(limit, key)], now)
    database.commit()


def consume_quotas(database: Session, quotas: Iterable[Quota], now: datetime) -> None:
    """Count one request in every quota, without committing.

    If one is exceeded, roll `database` back and raise `RateLimitedError`: a refused request uses
    none of the quotas. The counters stay locked until the transaction ends, so callers that share
    quotas must list them in the same order.
    """
    for quota in quotas:
        request_count, expires_at = _increment_counter(database, quota, now)
        if request_count > quota.limit.max_count:
            database.rollback()
            raise RateLimitedError(quota.limit, math.ceil((expires_at - now).total_seconds()))


def refund_quotas(database: Session, quotas: Iterable[Quota]) -> None:
    """Undo one `consume_quotas`, without committing."""
    for quota in quotas:
        database.execute(
            update(RateLimitCounter)
            .filter_by(**quota.primary_key)
            .where(RateLimitCounter.request_count > 0)
            .values(request_count=RateLimitCounter.request_count - 1)
        )


def read_request_count(database: Session, quota: Quota) -> int:
    """Return the count of the quota's latest window, which may have ended."""
    query = select(RateLimitCounter.request_count).filter_by(**quota.primary_key)
    return database.scalar(query) or 0


def delete_expired_counters(database: Session, now: datetime) -> None:
    database.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


def _increment_counter(database: Session, quota: Quota, now: datetime) -> tuple[int, datetime]:
    """Return the new count and the end of its window."""
    is_expired = RateLimitCounter.expires_at <= now
    insert = build_upsert(database, RateLimitCounter).values(
        **quota.primary_key, request_count=1, expires_at=now + quota.limit.window
    )
    upsert = insert.on_conflict_do_update(
        index_elements=[RateLimitCounter.limit_name, RateLimitCounter.key_hash],
        set_={
            "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case(
                (is_expired, insert.excluded.expires_at), else_=RateLimitCounter.expires_at
            ),
        },
    ).returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    request_count, expires_at = database.execute(upsert).one()
    return request_count, expires_at
