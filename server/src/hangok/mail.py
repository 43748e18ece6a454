import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from hangok.errors import ServiceUnavailableError
from hangok.settings import Settings

# Below the app's 15 s request timeout, so that the app receives the 503.
SEND_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailUnavailableError`."""


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        if settings.smtp_host is None or settings.smtp_sender is None:
            raise MailUnavailableError("HANGOK_SMTP_HOST is not set")
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    _build_message(mail, sender=settings.smtp_sender),
                    recipients=[mail.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("Delivery through smtp_host=%s failed: %r", settings.smtp_host, error)
            raise MailUnavailableError("The SMTP server did not accept the message") from error


def _build_message(mail: Mail, *, sender: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(mail.body, cte="quoted-printable")
    return message
