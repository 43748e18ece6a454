from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hangok.rate_limits.models import RateLimitCounter
from hangok.rate_limits.service import (
    RateLimit,
    RateLimitedError,
    delete_expired_counters,
    enforce_rate_limit,
)

LIMIT = RateLimit("test", max_count=2, window=timedelta(minutes=1))


@pytest.fixture
def count_request(session_factory, fake_clock):
    """Return a function that gives the Retry-After value, or None for an accepted request."""

    def count_request(key="first"):
        with session_factory() as database:
            try:
                enforce_rate_limit(database, LIMIT, key=key, now=fake_clock.get_current_time())
            except RateLimitedError as error:
                return error.headers["Retry-After"]
        return None

    return count_request


def test_refuses_requests_above_max_count(count_request):
    assert [count_request() for _ in range(3)] == [None, None, "60"]


def test_refused_requests_do_not_extend_the_window(count_request, fake_clock):
    count_request()
    count_request()
    fake_clock.advance_time(timedelta(seconds=45))

    assert [count_request(), count_request()] == ["15", "15"]


def test_starts_a_new_window_after_expiry(count_request, fake_clock):
    count_request()
    count_request()
    fake_clock.advance_time(LIMIT.window)

    assert [count_request() for _ in range(3)] == [None, None, "60"]


def test_counts_each_key_separately(count_request):
    count_request("first")
    count_request("first")

    assert count_request("second") is None


def test_accepts_only_max_count_of_concurrent_requests(count_request):
    with ThreadPoolExecutor(max_workers=8) as executor:
        results = list(executor.map(count_request, ["first"] * 16))

    assert results.count(None) == 2


def test_cleanup_deletes_only_expired_counters(count_request, database, fake_clock):
    count_request("first")
    fake_clock.advance_time(LIMIT.window)
    count_request("second")

    delete_expired_counters(database, fake_clock.get_current_time())

    assert database.scalar(select(func.count()).select_from(RateLimitCounter)) == 1
