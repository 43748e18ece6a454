from datetime import UTC, datetime, timedelta

from hangok.mail import Mail, MailUnavailableError


class FakeClock:
    def __init__(self) -> None:
        self.current_time = datetime(2027, 1, 1, tzinfo=UTC)

    def get_current_time(self) -> datetime:
        return self.current_time

    def advance_time(self, duration: timedelta) -> None:
        self.current_time += duration


class FakeMailSender:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []
        self.is_available = True

    async def send_mail(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailUnavailableError("FakeMailSender has is_available=False")
        self.sent_mails.append(mail)
