import time
from collections.abc import Callable

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
