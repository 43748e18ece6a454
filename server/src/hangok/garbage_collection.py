import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def suspend_garbage_collection() -> Iterator[None]:
    """Disable the cycle collector around code that builds many objects without reference cycles.

    The collector would scan them repeatedly as they accumulate; reference counting frees them.
    """
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
