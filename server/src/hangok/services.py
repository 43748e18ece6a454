"""The server's external dependencies, which an entry point passes to `create_app`."""

from dataclasses import dataclass

from hangok.clock import Clock, SystemClock
from hangok.mail import MailSender, SmtpMailSender
from hangok.purchase.receipt_verifier import ReceiptVerifier
from hangok.settings import Settings
from hangok.videos.provider import VideoProvider, create_video_provider


@dataclass(frozen=True)
class Services:
    clock: Clock
    mail_sender: MailSender
    receipt_verifier: ReceiptVerifier
    video_provider: VideoProvider | None


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        receipt_verifier=ReceiptVerifier(settings),
        video_provider=create_video_provider(settings.video_provider_file),
    )
