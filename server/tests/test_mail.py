import asyncio
import socket

import pytest

from dev.ports import LOOPBACK_HOST
from dev.smtp_inbox import SmtpInbox, run_smtp_inbox
from hangok.mail import Mail, MailUnavailableError, SmtpMailSender
from tests.auth.sign_in import EMAIL, verify_code
from tests.support.waiting import wait_until

MAIL = Mail(recipient=EMAIL, subject="[한곡] 인증번호", body="인증번호\n\n012345\n")
SHORT_TIMEOUT_SECONDS = 1


@pytest.fixture
def inbox_type():
    return SmtpInbox


@pytest.fixture
def inbox(inbox_type):
    with run_smtp_inbox(inbox_type) as inbox:
        yield inbox


@pytest.fixture
def settings(settings, inbox):
    return settings.model_copy(
        update={
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": inbox.port,
            "smtp_security": "none",
            "smtp_sender": "한곡 <no-reply@example.com>",
        }
    )


@pytest.fixture
def fake_mail_sender(settings):
    """Makes `client` send over SMTP."""
    return SmtpMailSender(settings)


@pytest.fixture
def send_mail(settings):
    def send_mail(**overrides):
        asyncio.run(SmtpMailSender(settings.model_copy(update=overrides)).send_mail(MAIL))

    return send_mail


@pytest.fixture
def shorten_timeout(monkeypatch):
    monkeypatch.setattr("hangok.mail.SEND_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)


class SlowInbox(SmtpInbox):
    """Stores and acknowledges a message only after the sender's timeout."""

    async def handle_DATA(self, *arguments):  # noqa: N802
        await asyncio.sleep(SHORT_TIMEOUT_SECONDS * 1.5)
        return await super().handle_DATA(*arguments)


class DisconnectingInbox(SmtpInbox):
    async def handle_DATA(self, server, *arguments):  # noqa: N802
        server.transport.abort()
        return await super().handle_DATA(server, *arguments)


class RefusingInbox(SmtpInbox):
    async def handle_DATA(self, *_arguments):  # noqa: N802
        return "554 Refused"


def test_delivers_korean_text_over_smtp(send_mail, inbox):
    send_mail()

    assert [message.model_dump() for message in inbox.messages] == [
        {"recipient": "singer@example.com", "subject": "[한곡] 인증번호", "code": "012345"}
    ]


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
def test_never_falls_back_to_plaintext(send_mail, smtp_security):
    with pytest.raises(MailUnavailableError):
        send_mail(smtp_security=smtp_security)


@pytest.mark.usefixtures("shorten_timeout")
def test_times_out_on_a_server_that_does_not_answer(send_mail):
    with socket.create_server((LOOPBACK_HOST, 0)) as server, pytest.raises(MailUnavailableError):
        send_mail(smtp_port=server.getsockname()[1])


def test_names_the_missing_setting(send_mail):
    with pytest.raises(MailUnavailableError, match="HANGOK_SMTP_HOST"):
        send_mail(smtp_host=None)


@pytest.mark.parametrize("inbox_type", [RefusingInbox])
def test_reports_a_refused_message(send_mail):
    with pytest.raises(MailUnavailableError):
        send_mail()


@pytest.mark.usefixtures("shorten_timeout")
@pytest.mark.parametrize("inbox_type", [SlowInbox, DisconnectingInbox])
def test_code_works_without_a_timely_acknowledgement(client, inbox):
    client.post("/auth/request", json={"email": EMAIL}).raise_for_status()

    wait_until(lambda: inbox.messages)

    assert verify_code(client, inbox.messages[0].code).status_code == 200
