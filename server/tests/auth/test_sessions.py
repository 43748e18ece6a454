from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from hangok.auth.models import User, UserSession, VerificationCode
from hangok.backup.models import Backup
from tests.auth.sign_in import is_authenticated, request_code, sign_in
from tests.backup.documents import build_document


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
        ("PUT", "/backup"),
        ("PUT", "/backup/file"),
        ("GET", "/backup"),
        ("GET", "/backup/meta"),
    ],
)
def test_private_route_requires_a_token(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_rejects_a_malformed_token(client):
    assert not is_authenticated(client, {"Authorization": "Bearer not.a.token"})


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another secret " * 3, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_valid_claims_without_our_signature(client, fake_mail_sender, key, algorithm):
    token = sign_in(client, fake_mail_sender)["Authorization"].removeprefix("Bearer ")
    listing_counts = jwt.decode(token, options={"verify_signature": False})

    headers = {"Authorization": f"Bearer {jwt.encode(listing_counts, key, algorithm)}"}

    assert not is_authenticated(client, headers)


@pytest.mark.parametrize(("age_days", "expected"), [(89, True), (90, False)])
def test_token_expires_after_90_days(client, fake_mail_sender, fake_clock, age_days, expected):
    headers = sign_in(client, fake_mail_sender)
    fake_clock.advance_time(timedelta(days=age_days))

    assert is_authenticated(client, headers) == expected


def test_sign_out_revokes_only_its_own_token(client, fake_mail_sender):
    sessions = [sign_in(client, fake_mail_sender) for _ in range(2)]

    client.post("/auth/sign-out", headers=sessions[0])

    assert [is_authenticated(client, headers) for headers in sessions] == [False, True]


def test_account_deletion_revokes_every_token(client, fake_mail_sender):
    sessions = [sign_in(client, fake_mail_sender) for _ in range(2)]

    client.delete("/account", headers=sessions[0])

    assert [is_authenticated(client, headers) for headers in sessions] == [False, False]


@pytest.mark.parametrize("model", [User, UserSession, VerificationCode, Backup])
def test_account_deletion_leaves_no_rows(client, fake_mail_sender, database, model):
    headers = sign_in(client, fake_mail_sender)
    client.put("/backup", json=build_document(), headers=headers).raise_for_status()
    request_code(client, fake_mail_sender)

    client.delete("/account", headers=headers)

    assert database.scalar(select(func.count()).select_from(model)) == 0


def test_account_deletion_keeps_other_accounts(client, fake_mail_sender):
    other_headers = sign_in(client, fake_mail_sender, "other@example.com")

    client.delete("/account", headers=sign_in(client, fake_mail_sender))

    assert is_authenticated(client, other_headers)
