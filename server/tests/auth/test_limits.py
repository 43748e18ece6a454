from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.auth.sign_in import EMAIL, request_code, sign_in, submit_wrong_codes, verify_code


@pytest.fixture
def create_client(app):
    """Return a function that creates a client with the address 192.0.2.`index`."""
    return lambda index: TestClient(app, client=(f"192.0.2.{index}", 50000))


@pytest.fixture
def guess_codes(fake_mail_sender, fake_clock):
    """Return a function that makes 5 wrong attempts on a new code per request ID."""

    def guess_codes(client, request_ids):
        statuses = []
        for request_id in request_ids:
            code = request_code(client, fake_mail_sender, requestId=request_id)
            statuses += submit_wrong_codes(client, code, 5, requestId=request_id)
            fake_clock.advance_time(timedelta(minutes=15))
        return statuses

    return guess_codes


def request_codes(client, emails):
    return [client.post("/auth/request", json={"email": email}).status_code for email in emails]


class TestWrongCodes:
    def test_one_requester_has_15_guesses_a_day(self, client, guess_codes):
        assert guess_codes(client, [""] * 4) == [401] * 15 + [429] * 5

    def test_one_client_has_30_guesses_whatever_its_request_ids(self, client, guess_codes):
        assert guess_codes(client, "abcdefg") == [401] * 30 + [429] * 5

    def test_all_clients_together_have_100_guesses(self, create_client, guess_codes):
        statuses = [guess_codes(create_client(index), "abcdef") for index in range(4)]

        assert [client_statuses.count(401) for client_statuses in statuses] == [30, 30, 30, 10]

    def test_right_code_is_refused_after_the_last_guess(
        self, client, fake_mail_sender, guess_codes
    ):
        guess_codes(client, [""] * 3)

        assert verify_code(client, request_code(client, fake_mail_sender)).status_code == 429

    def test_limit_resets_after_a_day(self, client, guess_codes, fake_clock):
        guess_codes(client, [""] * 3)
        fake_clock.advance_time(timedelta(days=1))

        assert guess_codes(client, [""]) == [401] * 5

    def test_sign_in_does_not_count_as_a_guess(self, client, fake_mail_sender, guess_codes):
        sign_in(client, fake_mail_sender)

        assert guess_codes(client, [""] * 3) == [401] * 15

    def test_sign_in_does_not_reset_the_limit(
        self, client, create_client, fake_mail_sender, guess_codes
    ):
        guess_codes(create_client(1), [""] * 3)

        sign_in(client, fake_mail_sender)

        assert guess_codes(create_client(1), [""]) == [429] * 5


class TestOwnerSignsIn:
    def test_after_guesses_from_another_address(
        self, client, create_client, fake_mail_sender, guess_codes
    ):
        guess_codes(create_client(1), "abcdefghijklmnopqrstuvwxyz")

        assert verify_code(client, request_code(client, fake_mail_sender)).status_code == 200

    def test_after_guesses_from_the_same_address(self, client, fake_mail_sender, guess_codes):
        guess_codes(client, [""] * 7)

        code = request_code(client, fake_mail_sender, requestId="owner")

        assert verify_code(client, code, requestId="owner").status_code == 200

    def test_with_a_code_from_before_the_guesses(self, client, fake_mail_sender):
        code = request_code(client, fake_mail_sender, requestId="owner")

        submit_wrong_codes(client, request_code(client, fake_mail_sender), 15)

        assert verify_code(client, code, requestId="owner").status_code == 200

    def test_despite_refused_guesses(self, client, create_client, fake_mail_sender, guess_codes):
        guess_codes(create_client(1), [""] * 3)
        code = request_code(client, fake_mail_sender)

        submit_wrong_codes(create_client(1), code, 5)

        assert verify_code(client, code).status_code == 200

    def test_after_code_requests_from_another_address(self, client, create_client):
        request_codes(create_client(1), [EMAIL] * 20)

        assert request_codes(client, [EMAIL]) == [204]


class TestCodeRequests:
    def test_one_client_gets_5_codes_for_an_email_in_15_minutes(self, client, fake_clock):
        request_codes(client, [EMAIL] * 5)
        fake_clock.advance_time(timedelta(minutes=5))

        response = client.post("/auth/request", json={"email": EMAIL.upper()})

        assert (response.status_code, response.headers["Retry-After"]) == (429, "600")

    def test_all_clients_together_get_10_codes_for_an_email(self, create_client):
        statuses = [request_codes(create_client(index), [EMAIL]) for index in range(11)]

        assert statuses == [[204]] * 10 + [[429]]

    def test_mail_failures_use_no_quota(self, client, fake_mail_sender):
        fake_mail_sender.is_available = False
        request_codes(client, [EMAIL] * 11)
        fake_mail_sender.is_available = True

        assert request_codes(client, [EMAIL] * 6) == [204] * 5 + [429]


class TestClientLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"sign_in_hourly_limit_per_client": 1})

    def test_limits_requests_across_emails(self, client):
        assert request_codes(client, [EMAIL, "other@example.com"]) == [204, 429]

    def test_does_not_affect_another_client(self, client, create_client):
        request_codes(client, [EMAIL])

        assert request_codes(create_client(1), [EMAIL]) == [204]

    def test_limits_attempts_across_emails(self, client):
        responses = [verify_code(client, "000000", f"{index}@example.com") for index in range(6)]

        assert [response.status_code for response in responses] == [401] * 5 + [429]


class TestMailBudget:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"mail_hourly_limit": 1})

    def test_is_shared_by_all_clients(self, client, create_client):
        request_codes(create_client(1), ["other@example.com"])

        response = client.post("/auth/request", json={"email": EMAIL})

        assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")

    def test_refusals_use_no_quota_of_the_email(self, client, fake_clock):
        request_codes(client, ["other@example.com"])
        fake_clock.advance_time(timedelta(minutes=59))
        request_codes(client, [EMAIL] * 5)
        fake_clock.advance_time(timedelta(minutes=1))

        assert request_codes(client, [EMAIL]) == [204]
