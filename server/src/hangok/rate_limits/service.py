"""Fixed-window rate limits. The counters are in the database, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.orm import Session

from hangok.database import build_upsert
from hangok.errors import ApiError
from hangok.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit.name} exceeded: max_count={limit.max_count}, window={limit.window}",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def enforce_rate_limit(database: Session, limit: RateLimit, *, key: str, now: datetime) -> None:
    """Count one request for `key`, and raise `RateLimitedError` if it exceeds `limit`.

    Commits `database`, so that a request that fails later still counts.
    """
    is_expired = RateLimitCounter.expires_at <= now
    insert = build_upsert(database, RateLimitCounter).values(
        limit_name=limit.name,
        key_hash=_hash_key(key),
        request_count=1,
        expires_at=now + limit.window,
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
    database.commit()
    if request_count > limit.max_count:
        raise RateLimitedError(limit, math.ceil((expires_at - now).total_seconds()))


def reset_rate_limit(database: Session, limit: RateLimit, *, key: str) -> None:
    database.execute(
        delete(RateLimitCounter).filter_by(limit_name=limit.name, key_hash=_hash_key(key))
    )


def delete_expired_counters(database: Session, now: datetime) -> None:
    database.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


def _hash_key(key: str) -> str:
    return sha256(key.encode()).hexdigest()
