from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hangok.auth.models import UserSession, VerificationCode
from hangok.scheduler import create_scheduler
from tests.auth.sign_in import request_code, sign_in


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (VerificationCode, timedelta(minutes=9), 1),
        (VerificationCode, timedelta(minutes=10), 0),
        (UserSession, timedelta(days=89), 1),
        (UserSession, timedelta(days=90), 0),
    ],
)
def test_jobs_delete_only_expired_rows(
    client,
    fake_mail_sender,
    fake_clock,
    services,
    session_factory,
    database,
    model,
    age,
    expected_row_count,
):
    sign_in(client, fake_mail_sender)
    request_code(client, fake_mail_sender)
    fake_clock.advance_time(age)

    for job in create_scheduler(session_factory, services).get_jobs():
        job.func(*job.args)

    assert database.scalar(select(func.count()).select_from(model)) == expected_row_count
