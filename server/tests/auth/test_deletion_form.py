from tests.auth.sign_in import (
    EMAIL,
    get_wrong_code,
    is_authenticated,
    read_latest_code,
    request_code,
    sign_in,
    verify_code,
)


def request_deletion_code(client, fake_mail_sender):
    client.post("/account/delete", data={"email": EMAIL}).raise_for_status()
    return read_latest_code(fake_mail_sender)


def confirm_deletion(client, code):
    return client.post("/account/confirm-deletion", data={"email": EMAIL, "code": code})


def test_shows_the_form_in_the_requested_language(client):
    response = client.get("/account/delete", headers={"Accept-Language": "ko-KR"})

    assert "<h1>계정 삭제</h1>" in response.text


def test_mailed_code_deletes_the_account(client, fake_mail_sender):
    headers = sign_in(client, fake_mail_sender)

    confirm_deletion(client, request_deletion_code(client, fake_mail_sender))

    assert not is_authenticated(client, headers)


def test_wrong_code_keeps_the_account(client, fake_mail_sender):
    headers = sign_in(client, fake_mail_sender)

    confirm_deletion(client, get_wrong_code(request_deletion_code(client, fake_mail_sender)))

    assert is_authenticated(client, headers)


def test_malformed_code_shows_an_error(client):
    assert "That code is wrong or has expired." in confirm_deletion(client, "12").text


def test_says_to_request_a_new_code_after_five_wrong_attempts(client, fake_mail_sender):
    code = request_deletion_code(client, fake_mail_sender)
    for _ in range(5):
        confirm_deletion(client, get_wrong_code(code))

    assert "Request a new code." in confirm_deletion(client, code).text


def test_shares_the_request_limit_with_sign_in(client, fake_mail_sender):
    for _ in range(5):
        request_code(client, fake_mail_sender)

    response = client.post("/account/delete", data={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_sign_in_code_does_not_delete(client, fake_mail_sender):
    assert confirm_deletion(client, request_code(client, fake_mail_sender)).status_code == 401


def test_deletion_code_does_not_sign_in(client, fake_mail_sender):
    assert verify_code(client, request_deletion_code(client, fake_mail_sender)).status_code == 401


def test_result_does_not_reveal_an_account(client, fake_mail_sender):
    missing = confirm_deletion(client, request_deletion_code(client, fake_mail_sender))
    sign_in(client, fake_mail_sender)

    existing = confirm_deletion(client, request_deletion_code(client, fake_mail_sender))

    assert existing.text == missing.text


def test_reports_a_mail_failure(client, fake_mail_sender):
    fake_mail_sender.is_available = False

    response = client.post("/account/delete", data={"email": EMAIL})

    assert "We couldn&#39;t send the email. Try again." in response.text


def test_escapes_the_entered_text(client):
    response = client.post("/account/delete", data={"email": '"><b>'})

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
