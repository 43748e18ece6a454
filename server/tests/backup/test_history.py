import pytest

from tests.backup.documents import build_document, build_favorite, build_sung_song

HISTORY = [build_sung_song(2)]


@pytest.fixture
def stored_history(client):
    client.put("/backup", json=build_document(history=HISTORY, highestNote=69))


def read_history(client):
    blob = client.get("/backup").json()
    return {name: blob[name] for name in ("history", "highestNote") if name in blob}


@pytest.mark.usefixtures("stored_history")
def test_returns_the_history_and_the_highest_note(client):
    assert read_history(client) == {"history": HISTORY, "highestNote": 69}


def test_backup_of_release_1_0_0_has_no_history(client):
    client.put("/backup", json=build_document())
    client.put("/backup", json=build_document())

    assert read_history(client) == {}


@pytest.mark.parametrize("memo", ["", ',"history":['])
@pytest.mark.usefixtures("stored_history")
def test_upload_without_history_keeps_the_stored_one(client, memo):
    for _ in range(2):
        client.put("/backup", json=build_document(favorites=[build_favorite(memo=memo)]))

    assert read_history(client) == {"history": HISTORY, "highestNote": 69}


@pytest.mark.usefixtures("stored_history")
def test_upload_without_history_replaces_the_favorites(client):
    client.put("/backup", json=build_document(favorites=[build_favorite(7)]))

    assert client.get("/backup").json()["favorites"] == [build_favorite(7)]


@pytest.mark.usefixtures("stored_history")
def test_empty_history_replaces_the_stored_one(client):
    client.put("/backup", json=build_document(history=[]))

    assert read_history(client) == {"history": []}
