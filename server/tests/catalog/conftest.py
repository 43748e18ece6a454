import pytest

from tests.support.import_driver import ImportDriver


@pytest.fixture
def importer(engine, tmp_path):
    return ImportDriver(engine, tmp_path)
