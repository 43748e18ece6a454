import asyncio
import socket

import pytest

from dev.ports import LOOPBACK_HOST
from dev.smtp_inbox import run_smtp_inbox
from hangok.mail import Mail, MailUnavailableError, SmtpMailSender

MAIL = Mail(recipient="singer@example.com", subject="[한곡] 인증번호", body="인증번호\n\n012345\n")


@pytest.fixture
def inbox():
    with run_smtp_inbox() as inbox:
        yield inbox


@pytest.fixture
def send_mail(settings, inbox):
    def send_mail(**overrides):
        smtp_settings = {
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": inbox.port,
            "smtp_security": "none",
            "smtp_sender": "한곡 <no-reply@example.com>",
        }
        sender = SmtpMailSender(settings.model_copy(update=smtp_settings | overrides))
        asyncio.run(sender.send_mail(MAIL))

    return send_mail


def test_delivers_korean_text_over_smtp(send_mail, inbox):
    send_mail()

    assert [message.model_dump() for message in inbox.messages] == [
        {"recipient": "singer@example.com", "subject": "[한곡] 인증번호", "code": "012345"}
    ]


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
def test_never_falls_back_to_plaintext(send_mail, smtp_security):
    with pytest.raises(MailUnavailableError):
        send_mail(smtp_security=smtp_security)


def test_times_out_on_a_server_that_does_not_answer(send_mail, monkeypatch):
    monkeypatch.setattr("hangok.mail.SEND_TIMEOUT_SECONDS", 0.05)

    with socket.create_server((LOOPBACK_HOST, 0)) as server, pytest.raises(MailUnavailableError):
        send_mail(smtp_port=server.getsockname()[1])


def test_names_the_missing_setting(send_mail):
    with pytest.raises(MailUnavailableError, match="HANGOK_SMTP_HOST"):
        send_mail(smtp_host=None)
