import json
from codecs import BOM_UTF8
from datetime import timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import select

from hangok.auth.models import User
from hangok.auth.sessions import InvalidTokenError
from hangok.backup.models import Backup
from hangok.backup.preconditions import Preconditions
from hangok.backup.service import save_backup
from hangok.backup.uploads import UPLOAD_LIMIT_PER_USER
from tests.auth.sign_in import sign_in
from tests.backup.documents import build_document, build_favorite, build_folder, build_snapshot


@pytest.mark.parametrize("path", ["/backup", "/backup/meta"])
def test_returns_404_without_a_backup(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "backup_not_found")


@pytest.mark.parametrize("accept_encoding", ["gzip", "identity"])
def test_returns_folders_and_favorites_unchanged(client, accept_encoding):
    folders = [build_folder(1, name="회식 필승곡"), build_folder(0)]
    favorites = [build_favorite(2, memo=' "a"\n\x00 '), build_favorite(1)]
    client.put("/backup", json=build_document(folders=folders, favorites=favorites))

    blob = client.get("/backup", headers={"Accept-Encoding": accept_encoding}).json()

    assert (blob["folders"], blob["favorites"]) == (folders, favorites)


def test_returns_the_derived_fields_and_matched_songs_of_a_favorite(client):
    snapshot = build_snapshot(
        workId="vpj2hrj",
        mainTitle="밤 편지",
        versionLabel="MR",
        performers=[{"name": "아이유", "id": "아이유", "aliases": ["IU"]}],
    )
    favorites = [build_favorite(songSnapshot=snapshot, matchedSongs=[snapshot | {"brand": "KY"}])]
    client.put("/backup", json=build_document(favorites=favorites))

    assert client.get("/backup").json()["favorites"] == favorites


def test_meta_describes_the_backup(client):
    body = json.dumps(build_document(favorites=[build_favorite(index) for index in range(3)]))
    client.put("/backup", content=body)

    assert client.get("/backup/meta").json() == {
        "etag": ANY,
        "version": 1,
        "createdAt": "2027-01-01T00:00:00Z",
        "folders": 1,
        "favorites": 3,
        "sizeBytes": len(body),
    }


def test_every_response_has_the_same_created_at(client, fake_clock):
    fake_clock.advance_time(timedelta(microseconds=123456))

    responses = [
        client.put("/backup", json=build_document()),
        client.get("/backup/meta"),
        client.get("/backup"),
    ]

    assert {response.json()["createdAt"] for response in responses} == {
        "2027-01-01T00:00:00.123456Z"
    }


def test_ignores_the_fields_that_the_server_sets(client, database):
    body = json.dumps(
        build_document(userId=str(uuid4()), createdAt="2099-01-01T00:00:00Z", sizeBytes=1)
    )
    client.put("/backup", content=body)

    blob = client.get("/backup").json()

    assert (blob["userId"], blob["createdAt"], blob["sizeBytes"]) == (
        str(database.scalar(select(User.id))),
        "2027-01-01T00:00:00Z",
        len(body),
    )


def test_new_backup_replaces_the_old_one(client):
    client.put("/backup", json=build_document(favorites=[build_favorite(1), build_favorite(2)]))

    client.put("/backup", json=build_document(favorites=[build_favorite(3)]))

    assert client.get("/backup").json()["favorites"] == [build_favorite(3)]


@pytest.mark.parametrize("path", ["/backup", "/backup/meta"])
def test_user_cannot_read_the_backup_of_another(client, fake_mail_sender, path):
    client.put("/backup", json=build_document())
    other_headers = sign_in(client, fake_mail_sender, "other@example.com")

    assert client.get(path, headers=other_headers).status_code == 404


def test_user_cannot_replace_the_backup_of_another(client, fake_mail_sender):
    client.put("/backup", json=build_document())
    blob = client.get("/backup").json()
    other_headers = sign_in(client, fake_mail_sender, "other@example.com")

    client.put("/backup", json=blob | {"favorites": [build_favorite(9)]}, headers=other_headers)

    assert client.get("/backup").json() == blob


@pytest.mark.parametrize("path", ["/backup", "/backup/meta"])
def test_forbids_caching(client, path):
    client.put("/backup", json=build_document())

    assert client.get(path).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("prefix", [b"", BOM_UTF8])
def test_saved_copy_can_be_put_back_as_a_file(client, prefix):
    client.put("/backup", json=build_document(favorites=[build_favorite(1)]))
    saved_copy = prefix + client.get("/backup").content
    client.put("/backup", json=build_document(favorites=[build_favorite(2)]))

    client.put("/backup/file", files={"file": ("backup.json", saved_copy)})

    assert client.get("/backup").json()["favorites"] == [build_favorite(1)]


def test_file_upload_requires_the_file_part(client):
    response = client.put("/backup/file", files={"other": ("backup.json", b"{}")})

    assert "a file part named 'file'" in response.json()["message"]


def test_limits_uploads_per_user(client):
    for _ in range(UPLOAD_LIMIT_PER_USER.max_count):
        client.put("/backup", json={})

    assert client.put("/backup", json=build_document()).status_code == 429


def test_upload_for_a_deleted_account_is_unauthorized(database):
    with pytest.raises(InvalidTokenError):
        save_backup(database, Backup(user_id=uuid4()), Preconditions())
