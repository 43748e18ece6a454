from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from hangok.app import create_app
from tests.support.waiting import wait_until
from tests.videos.provider_server import build_row

SEARCH_PATH = "/videos?q=밤편지"
REQUEST_COUNT = 40


def search_concurrently(clients):
    with ThreadPoolExecutor(len(clients)) as executor:
        return list(executor.map(lambda client: client.get(SEARCH_PATH), clients))


@pytest.fixture(autouse=True)
def delay_provider(provider_server):
    provider_server.set_response({"results": [build_row()]}, byte_delay_seconds=0.002)


def test_equal_searches_make_one_call(client, provider_server):
    search_concurrently([client] * REQUEST_COUNT)

    assert len(provider_server.requests) == 1


def test_every_equal_search_gets_the_results(client):
    responses = search_concurrently([client] * REQUEST_COUNT)

    assert [len(response.json()["videos"]) for response in responses] == [1] * REQUEST_COUNT


def test_equal_searches_in_two_workers_make_one_call(client, settings, services, provider_server):
    with TestClient(create_app(settings, services)) as other_worker:
        search_concurrently([client, other_worker] * 5)

    assert len(provider_server.requests) == 1


@pytest.mark.parametrize("provider_options", [{"timeout_seconds": 2}])
def test_waiting_search_shares_the_failure(client, provider_server):
    provider_server.set_response({"results": []}, byte_delay_seconds=0.5)

    with ThreadPoolExecutor() as executor:
        executor.submit(client.get, SEARCH_PATH)
        wait_until(lambda: provider_server.requests)
        response = client.get(SEARCH_PATH)

    assert (response.status_code, response.json()["code"]) == (502, "video_provider_failed")
