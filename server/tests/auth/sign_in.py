import re

EMAIL = "singer@example.com"


def read_latest_code(fake_mail_sender):
    return re.search(r"\d{6}", fake_mail_sender.sent_mails[-1].body).group()


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def request_code(client, fake_mail_sender, email=EMAIL, **fields):
    client.post("/auth/request", json={"email": email, **fields}).raise_for_status()
    return read_latest_code(fake_mail_sender)


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def submit_wrong_codes(client, code, attempt_count, **fields):
    """Return the status of each attempt."""
    wrong_code = get_wrong_code(code)
    return [verify_code(client, wrong_code, **fields).status_code for _ in range(attempt_count)]


def sign_in(client, fake_mail_sender, email=EMAIL):
    """Return the Authorization header of a new session."""
    response = verify_code(client, request_code(client, fake_mail_sender, email), email)
    return {"Authorization": f"Bearer {response.json()['token']}"}


def is_authenticated(client, headers):
    return client.get("/backup/meta", headers=headers).status_code != 401
