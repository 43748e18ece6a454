"""A local SMTP server that receives the sign-in mail, so that development needs no mail account."""

import re
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from dev.ports import LOOPBACK_HOST, find_free_port
from hangok.schemas import ApiModel

MAX_MESSAGE_COUNT = 200
CODE_PATTERN = re.compile(r"\b\d{6}\b")


class InboxMessage(ApiModel):
    recipient: str
    subject: str
    code: str | None


class SmtpInbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Store a message. aiosmtpd finds this hook by its name."""
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        code_match = CODE_PATTERN.search(mail.get_content())
        message = InboxMessage(
            recipient=envelope.rcpt_tos[0],
            subject=str(mail["Subject"]),
            code=code_match.group() if code_match else None,
        )
        self.messages.appendleft(message)
        print(f"Mail to {message.recipient}: code {message.code}", flush=True)
        return "250 OK"


@contextmanager
def run_smtp_inbox(inbox_type: type[SmtpInbox] = SmtpInbox) -> Iterator[SmtpInbox]:
    inbox = inbox_type()
    controller = Controller(inbox, LOOPBACK_HOST, inbox.port, server_hostname="localhost")
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def create_inbox_router(inbox: SmtpInbox) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/inbox")
    def list_messages(recipient: str | None = None) -> list[InboxMessage]:
        """List the received messages, newest first."""
        return [
            message for message in list(inbox.messages) if recipient in (None, message.recipient)
        ]

    return router
