"""The server's external dependencies, which an entry point passes to `create_app`."""

from dataclasses import dataclass

from hangok.clock import Clock, SystemClock
from hangok.mail import MailSender, SmtpMailSender
from hangok.settings import Settings


@dataclass(frozen=True)
class Services:
    clock: Clock
    mail_sender: MailSender


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
    )
