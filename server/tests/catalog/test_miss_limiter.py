from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from hangok.catalog import miss_limiter
from hangok.catalog.models import CatalogState
from tests.support.import_driver import build_song_rows


@pytest.fixture(autouse=True)
def limit_to_two_misses(monkeypatch, importer):
    monkeypatch.setattr(miss_limiter, "UPDATE_PAGE_COUNT", 0)
    importer.import_songs("TJ", build_song_rows(1))


@pytest.fixture
def limited_client(client):
    fetch_page_after(client, number=1)
    fetch_page_after(client, number=2)
    return client


def fetch_page_after(client, number):
    return client.get("/catalog/delta", params={"cursor": f"TJ.{number}.1.1.1"})


def test_uncached_page_over_the_limit_gets_429(limited_client):
    response = limited_client.get("/catalog/delta")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_cached_page_is_not_limited(limited_client):
    assert fetch_page_after(limited_client, number=1).status_code == 200


def test_limit_is_per_client(limited_client):
    other_client = TestClient(limited_client.app, client=("192.0.2.1", 50000))

    assert other_client.get("/catalog/delta").status_code == 200


def test_limit_expires_after_ten_minutes(limited_client, fake_clock):
    fake_clock.advance_time(timedelta(minutes=10))

    assert limited_client.get("/catalog/delta").status_code == 200


def test_new_catalog_version_resets_the_limit(limited_client, importer):
    importer.import_songs("TJ", build_song_rows(2))

    assert limited_client.get("/catalog/delta").status_code == 200


def test_version_conflicts_do_not_count_toward_the_limit(client):
    statuses = [client.get("/catalog/delta?since=2").status_code for _ in range(3)]

    assert statuses == [409, 409, 409]


def test_uncached_page_is_served_while_an_import_holds_the_write_lock(client, database):
    database.execute(update(CatalogState).values(version=2))

    assert client.get("/catalog/delta").json()["version"] == 1
