from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from hangok.auth.models import VerificationCode
from tests.auth.sign_in import (
    EMAIL,
    get_wrong_code,
    request_code,
    sign_in,
    submit_wrong_codes,
    verify_code,
)


def verify_concurrently(client, code, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(lambda _: verify_code(client, code), range(request_count))
        return [response.status_code for response in responses]


def test_returns_a_token_and_a_user_id(client, fake_mail_sender):
    response = verify_code(client, request_code(client, fake_mail_sender))

    assert response.json().keys() == {"token", "userId"}


def test_letter_case_and_spaces_select_the_same_account(client, fake_mail_sender):
    first = verify_code(client, request_code(client, fake_mail_sender))
    code = request_code(client, fake_mail_sender, "SINGER@example.com")

    second = verify_code(client, code, " Singer@Example.com ")

    assert second.json()["userId"] == first.json()["userId"]


def test_rejects_a_wrong_code(client, fake_mail_sender):
    response = verify_code(client, get_wrong_code(request_code(client, fake_mail_sender)))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_rejects_the_code_of_another_address(client, fake_mail_sender):
    code = request_code(client, fake_mail_sender, "other@example.com")

    assert verify_code(client, code, EMAIL).status_code == 401


def test_rejection_does_not_reveal_an_account(client, fake_mail_sender):
    sign_in(client, fake_mail_sender)

    existing = verify_code(client, "000000", EMAIL)
    missing = verify_code(client, "000000", "other@example.com")

    assert (existing.status_code, existing.json()) == (missing.status_code, missing.json())


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    client, fake_mail_sender, fake_clock, age_seconds, expected_status
):
    code = request_code(client, fake_mail_sender)
    fake_clock.advance_time(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


def test_code_works_once(client, fake_mail_sender):
    code = request_code(client, fake_mail_sender)
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


def test_new_code_replaces_the_previous_one(client, fake_mail_sender, monkeypatch):
    random_values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: next(random_values))
    request_code(client, fake_mail_sender)
    request_code(client, fake_mail_sender)

    statuses = [verify_code(client, code).status_code for code in ("000001", "000002")]

    assert statuses == [401, 200]


def test_simultaneous_verifications_yield_one_token(client, fake_mail_sender):
    statuses = verify_concurrently(client, request_code(client, fake_mail_sender), 5)

    assert sorted(statuses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_invalidate_a_code(
    client, fake_mail_sender, failure_count, expected_status
):
    code = request_code(client, fake_mail_sender)
    submit_wrong_codes(client, code, failure_count)

    assert verify_code(client, code).status_code == expected_status


def test_simultaneous_wrong_attempts_stop_at_five(client, fake_mail_sender, database):
    verify_concurrently(client, get_wrong_code(request_code(client, fake_mail_sender)), 12)

    assert database.scalar(select(VerificationCode.attempt_count)) == 5


def test_right_code_after_five_wrong_ones_says_to_request_a_new_code(client, fake_mail_sender):
    code = request_code(client, fake_mail_sender)
    submit_wrong_codes(client, code, 5)

    assert verify_code(client, code).json() == {
        "code": "invalid_code",
        "reason": "attempts_exhausted",
        "message": "The code had 5 wrong attempts; request a new code",
    }


def test_fifth_wrong_attempt_is_the_first_to_give_the_reason(client, fake_mail_sender):
    wrong_code = get_wrong_code(request_code(client, fake_mail_sender))

    reasons = [verify_code(client, wrong_code).json().get("reason") for _ in range(5)]

    assert reasons == [None, None, None, None, "attempts_exhausted"]


@pytest.mark.parametrize(("request_id", "expected_status"), [("a", 200), ("b", 401), ("", 401)])
def test_code_works_only_with_its_request_id(client, fake_mail_sender, request_id, expected_status):
    code = request_code(client, fake_mail_sender, requestId="a")

    assert verify_code(client, code, requestId=request_id).status_code == expected_status
