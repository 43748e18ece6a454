from unittest.mock import ANY

import pytest
from fastapi.testclient import TestClient

from hangok.body_limit import DEFAULT_MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (DEFAULT_MAX_BODY_BYTES + 1)


@pytest.mark.parametrize(
    ("path", "body", "expected_status", "expected_code"),
    [
        pytest.param("/auth/request", b'"\xff"', 400, "bad_request", id="not UTF-8"),
        pytest.param("/missing", b"", 404, "not_found", id="unknown path"),
        pytest.param("/health", b"", 405, "method_not_allowed", id="unknown method"),
        pytest.param("/auth/request", OVERSIZED_BODY, 413, "body_too_large", id="oversized"),
        pytest.param("/auth/request", b"{", 422, "invalid_request", id="malformed JSON"),
        pytest.param(
            "/auth/request", rb'{"email": "\ud800"}', 422, "invalid_request", id="surrogate"
        ),
    ],
)
def test_error_has_a_code_and_a_message(client, path, body, expected_status, expected_code):
    response = client.post(path, content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status
    assert response.json() == {"code": expected_code, "message": ANY}


def test_validation_message_names_the_field(client):
    assert client.post("/auth/request", json={}).json()["message"] == "body.email: Field required"


def test_body_limit_applies_without_content_length(client):
    response = client.post("/auth/request", content=iter([OVERSIZED_BODY]), headers=JSON_HEADERS)

    assert response.status_code == 413


def test_unexpected_error_reveals_no_detail(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {"code": "internal_error", "message": "Internal server error"}


def test_allow_header_lists_every_method_of_the_path(client):
    assert client.delete("/backup").headers["Allow"] == "GET, PUT"
