import gc

import pytest

from hangok.garbage_collection import suspend_garbage_collection


def test_disables_the_collector_within_the_block():
    with suspend_garbage_collection():
        assert not gc.isenabled()


def test_enables_the_collector_after_an_exception():
    with pytest.raises(KeyError), suspend_garbage_collection():
        raise KeyError

    assert gc.isenabled()
