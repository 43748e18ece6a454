import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.backup.documents import build_document, build_favorite


@pytest.fixture(params=["/backup", "/backup/file"])
def upload_backup(request, client):
    """Return a function that uploads one favorite with `memo`, through each upload route."""

    def upload_backup(headers=None, memo=""):
        body = json.dumps(build_document(favorites=[build_favorite(memo=memo)]))
        if request.param == "/backup":
            return client.put(request.param, content=body, headers=headers)
        return client.put(request.param, files={"file": ("backup.json", body)}, headers=headers)

    return upload_backup


def upload_concurrently(upload_backup, headers):
    with ThreadPoolExecutor(8) as executor:
        return sorted(
            response.status_code for response in executor.map(upload_backup, [headers] * 8)
        )


def test_every_response_has_the_same_etag(client, upload_backup):
    responses = [upload_backup(), client.get("/backup"), client.get("/backup/meta")]

    assert {response.headers["ETag"] for response in responses} == {responses[0].json()["etag"]}


def test_every_upload_changes_the_etag(upload_backup):
    assert upload_backup().headers["ETag"] != upload_backup().headers["ETag"]


@pytest.mark.parametrize(
    ("header_name", "template", "expected_status"),
    [
        ("If-Match", "{etag}", 200),
        ("If-Match", '"other", {etag}', 200),
        ("If-Match", "*", 200),
        ("If-Match", '"other"', 412),
        ("If-Match", "W/{etag}", 412),
        ("If-Match", "", 412),
        ("If-None-Match", "*", 412),
        ("If-None-Match", "W/{etag}", 412),
        ("If-None-Match", '"other"', 200),
    ],
)
def test_precondition_with_a_stored_backup(upload_backup, header_name, template, expected_status):
    etag = upload_backup().headers["ETag"]

    assert upload_backup({header_name: template.format(etag=etag)}).status_code == expected_status


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [({"If-None-Match": "*"}, 200), ({"If-Match": "*"}, 412), ({"If-Match": '"other"'}, 412)],
)
def test_precondition_without_a_stored_backup(upload_backup, headers, expected_status):
    assert upload_backup(headers).status_code == expected_status


def test_stale_upload_gets_backup_changed(upload_backup):
    stale_etag = upload_backup().headers["ETag"]
    upload_backup()

    assert upload_backup({"If-Match": stale_etag}).json()["code"] == "backup_changed"


def test_stale_upload_leaves_the_newer_backup(client, upload_backup):
    stale_etag = upload_backup().headers["ETag"]
    upload_backup(memo="newer")

    upload_backup({"If-Match": stale_etag}, memo="stale")

    assert client.get("/backup").json()["favorites"][0]["memo"] == "newer"


def test_one_of_concurrent_replacements_succeeds(upload_backup):
    headers = {"If-Match": upload_backup().headers["ETag"]}

    assert upload_concurrently(upload_backup, headers) == [200] + [412] * 7


def test_one_of_concurrent_first_uploads_succeeds(upload_backup):
    assert upload_concurrently(upload_backup, {"If-None-Match": "*"}) == [200] + [412] * 7


def test_all_concurrent_uploads_without_a_precondition_succeed(upload_backup):
    assert upload_concurrently(upload_backup, {}) == [200] * 8
