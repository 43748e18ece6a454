import json

import pytest

from hangok.backup.uploads import MAX_BACKUP_BYTES
from tests.backup.documents import (
    build_document,
    build_favorite,
    build_folder,
    build_full_document,
    build_id,
    build_longest_document,
    build_snapshot,
    build_sung_song,
    build_video,
)


def build_with_favorite(**overrides):
    return build_document(favorites=[build_favorite(**overrides)])


def build_with_second_folder(**overrides):
    return build_document(folders=[build_folder(0), build_folder(1, **overrides)])


INVALID_DOCUMENTS = {
    "newer version": (build_document(version=2), "version"),
    "no favorites": (build_document(favorites=[]), "favorites"),
    "2001 favorites": (build_document(favorites=[build_favorite()] * 2001), "at most 2000"),
    "51 folders": (build_document(folders=list(map(build_folder, range(51)))), "at most 50"),
    "repeated favorite id": (build_document(favorites=[build_favorite()] * 2), "favorites[].id"),
    "no default folder": (build_document(folders=[build_folder(isDefault=False)]), "got 0"),
    "two default folders": (build_with_second_folder(isDefault=True), "got 2"),
    "repeated folder id": (build_with_second_folder(id=build_id(0)), "folders[].id"),
    "repeated folder name": (build_with_second_folder(name="ＦOLDER 0"), "folders[].name"),
    "blank folder name": (build_with_second_folder(name="  "), "folders.1.name"),
    "long folder name": (build_with_second_folder(name="가" * 31), "got 31"),
    "malformed id": (build_with_favorite(id="1"), "favorites.0.id"),
    "no folder": (build_with_favorite(folderIds=[]), "folderIds"),
    "missing folder": (build_with_favorite(folderIds=[build_id(0), build_id(7)]), "missing folder"),
    "repeated folder": (build_with_favorite(folderIds=[build_id(0)] * 2), "duplicate"),
    "order in another folder": (build_with_favorite(folderSortOrders={"x": 0}), "folderSortOrders"),
    "six videos": (build_with_favorite(savedVideos=[build_video()] * 6), "savedVideos"),
    "long title": (build_with_favorite(songSnapshot=build_snapshot(title="가" * 201)), "title"),
    "long memo": (build_with_favorite(memo="가" * 101), "memo"),
    "key out of range": (build_with_favorite(keyOffset=7), "keyOffset"),
    "key as text": (build_with_favorite(keyOffset="1"), "keyOffset"),
    "time without offset": (build_with_favorite(addedAt="2026-12-24T12:00:00"), "addedAt"),
    "25001 performances": (
        build_document(history=[build_sung_song(25_000), build_sung_song()]),
        "got 25001",
    ),
    "8001 sung songs": (build_document(history=[build_sung_song()] * 8001), "at most 8000"),
    "song never sung": (build_document(history=[build_sung_song(0)]), "history"),
    "note out of range": (build_document(history=[], highestNote=128), "highestNote"),
    "note without history": (build_document(highestNote=69), "requires history"),
}


@pytest.mark.parametrize(
    ("document", "expected_message"), INVALID_DOCUMENTS.values(), ids=INVALID_DOCUMENTS.keys()
)
def test_names_the_cause_of_an_invalid_document(client, document, expected_message):
    response = client.put("/backup", json=document)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize(
    "body",
    [b"", b"\xff\xfe", b"[" * 100_000, json.dumps(build_document()).encode()[:-20]],
    ids=["empty", "not UTF-8", "deeply nested", "truncated"],
)
def test_rejects_malformed_json(client, body):
    assert client.put("/backup", content=body).status_code == 422


@pytest.mark.parametrize("element", [b"0", b"[0]", b'{"a":0}', b"[[[[[[[[]]]]]]]]"])
def test_refuses_too_many_values_before_parsing(client, element):
    body = b",".join([element] * ((MAX_BACKUP_BYTES - 2) // (len(element) + 1)))

    assert client.put("/backup", content=b"[" + body + b"]").status_code == 413


def test_validates_an_uploaded_file(client):
    body = json.dumps(build_document(favorites=[]))

    assert client.put("/backup/file", files={"file": ("backup.json", body)}).status_code == 422


def test_invalid_document_leaves_the_old_backup(client):
    client.put("/backup", json=build_document())
    old_blob = client.get("/backup").json()

    client.put("/backup", json=build_with_favorite(folderIds=[build_id(0), build_id(7)]))

    assert client.get("/backup").json() == old_blob


def test_counts_a_folder_name_in_grapheme_clusters(client):
    document = build_with_second_folder(name="👩‍👩‍👧‍👦" * 30)

    assert client.put("/backup", json=document).status_code == 200


def test_accepts_fields_at_their_limits(client):
    assert client.put("/backup", json=build_longest_document(favorite_count=10)).status_code == 200


def test_accepts_a_collection_at_every_count_limit(client):
    assert client.put("/backup", json=build_full_document()).status_code == 200


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/backup", "application/json"), ("/backup/file", "multipart/form-data; boundary=b")],
)
def test_refuses_an_oversized_body_before_parsing(client, path, content_type):
    headers = {"Content-Type": content_type, "Content-Length": str(MAX_BACKUP_BYTES + 1)}

    assert client.put(path, content=b"malformed", headers=headers).status_code == 413
