from hashlib import sha256

import pytest
from sqlalchemy import select

from hangok.auth.models import VerificationCode
from tests.auth.sign_in import EMAIL, request_code, sign_in, verify_code


def post_request(client, email=EMAIL, headers=None):
    return client.post("/auth/request", json={"email": email}, headers=headers)


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("  Singer@Example.COM ", "singer@example.com"),
        ("singer+tj@example.com", "singer+tj@example.com"),
        ("singer@한국.example.com", "singer@xn--3e0b707e.example.com"),
    ],
)
def test_mails_the_normalized_address(client, fake_mail_sender, email, expected_recipient):
    post_request(client, email)

    assert [mail.recipient for mail in fake_mail_sender.sent_mails] == [expected_recipient]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "singer",
        "=?utf-8?q?=0D=0A?=@example.com",
        "가수@example.com",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\x00@example.com",
        f"{'a' * 250}@example.com",
    ],
)
def test_rejects_an_invalid_address(client, email):
    assert post_request(client, email).status_code == 422


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("ko", "[한곡] 로그인 인증번호"),
        ("ja,ko-KR;q=0.9,en;q=0.8", "[한곡] 로그인 인증번호"),
        ("en-US,ko;q=0.5", "Your Hangok sign-in code"),
        ("kok", "Your Hangok sign-in code"),
    ],
)
def test_writes_in_the_requested_language(
    client, fake_mail_sender, accept_language, expected_subject
):
    post_request(client, headers={"Accept-Language": accept_language})

    assert fake_mail_sender.sent_mails[0].subject == expected_subject


def test_stores_neither_the_code_nor_its_unkeyed_hash(client, fake_mail_sender, database):
    code = request_code(client, fake_mail_sender)

    code_hash = database.scalars(select(VerificationCode.code_hash)).one()

    assert code_hash not in (code, sha256(code.encode()).hexdigest())


def test_response_does_not_reveal_an_account(client, fake_mail_sender):
    sign_in(client, fake_mail_sender)

    existing = post_request(client, EMAIL)
    missing = post_request(client, "other@example.com")

    assert (existing.status_code, existing.headers) == (missing.status_code, missing.headers)


def test_returns_503_when_the_mail_cannot_be_sent(client, fake_mail_sender):
    fake_mail_sender.is_available = False

    response = post_request(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_failed_resend_keeps_the_previous_code(client, fake_mail_sender):
    code = request_code(client, fake_mail_sender)
    fake_mail_sender.is_available = False

    post_request(client)

    assert verify_code(client, code).status_code == 200
