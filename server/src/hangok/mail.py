import asyncio
import logging
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Any, Protocol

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
        """Submit `mail`. `MailUnavailableError` means that it will certainly not arrive."""


class SmtpClient(aiosmtplib.SMTP):
    """Records whether the message may have reached the server, acknowledged or not."""

    is_submitted = False

    async def data(self, message: str | bytes, /, **options: Any) -> aiosmtplib.SMTPResponse:  # noqa: ANN401
        self.is_submitted = True
        try:
            return await super().data(message, **options)
        except aiosmtplib.SMTPDataError:
            self.is_submitted = False
            raise


@dataclass(frozen=True)
class SmtpMailSender:
    settings: Settings
    # The event loop keeps only weak references to tasks.
    _deliveries: set[asyncio.Task[None]] = field(default_factory=set)

    async def send_mail(self, mail: Mail) -> None:
        """Wait up to `SEND_TIMEOUT_SECONDS`, then await a late acknowledgement in a task."""
        if self.settings.smtp_host is None or self.settings.smtp_sender is None:
            raise MailUnavailableError("HANGOK_SMTP_HOST is not set")
        client = _create_client(self.settings)
        message = _build_message(mail, sender=self.settings.smtp_sender)
        delivery = asyncio.create_task(_deliver_message(client, message, mail.recipient))
        self._deliveries.add(delivery)
        delivery.add_done_callback(self._deliveries.discard)

        await asyncio.wait([delivery], timeout=SEND_TIMEOUT_SECONDS)
        if client.is_submitted:
            return
        if delivery.cancel():
            logger.warning(
                "smtp_host=%s exceeded timeout_seconds=%s", client.hostname, SEND_TIMEOUT_SECONDS
            )
        raise MailUnavailableError("The SMTP server did not accept the message")


def _create_client(settings: Settings) -> SmtpClient:
    return SmtpClient(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )


async def _deliver_message(client: SmtpClient, message: EmailMessage, recipient: str) -> None:
    try:
        async with client:
            await client.send_message(message, recipients=[recipient])
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("Delivery through smtp_host=%s failed: %r", client.hostname, error)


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
