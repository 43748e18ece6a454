"""Sends generated requests, valid and invalid, to every operation of the OpenAPI document."""

from pathlib import Path

import hypothesis
import pytest
import schemathesis
from fastapi.testclient import TestClient
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.auth.sign_in import sign_in
from tests.backup.documents import build_document

# No operation documents status 500, so `status_code_conformance` also detects a crash.
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


@pytest.fixture
def authorization(app, fake_mail_sender):
    # The `client` fixture would start the lifespan, which schemathesis also does.
    client = TestClient(app)
    headers = sign_in(client, fake_mail_sender)
    client.put("/backup", json=build_document(), headers=headers).raise_for_status()
    return headers


@schema.parametrize()
@hypothesis.settings(max_examples=10, suppress_health_check=list(hypothesis.HealthCheck))
def test_response_matches_the_document(case, app, authorization):
    case.call_and_validate(app=app, headers=authorization, checks=CHECKS)
