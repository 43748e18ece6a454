from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select

from hangok.auth.models import User
from tests.auth.sign_in import sign_in
from tests.backup.documents import build_document


def test_timestamp_returns_as_the_same_instant_in_utc(database):
    created_at = datetime.fromisoformat("2027-01-01T09:00:00+09:00")
    database.add(User(id=uuid4(), email="singer@example.com", created_at=created_at))

    assert database.scalar(select(User.created_at)).isoformat() == "2027-01-01T00:00:00+00:00"


def test_requests_succeed_during_a_long_write_transaction(client, fake_mail_sender, database):
    client.headers.update(sign_in(client, fake_mail_sender))
    database.add(User(id=uuid4(), email="other@example.com", created_at=datetime.now(UTC)))
    database.flush()

    with ThreadPoolExecutor(max_workers=50) as executor:
        uploads = [executor.submit(client.put, "/backup", json=build_document()) for _ in range(50)]
        read_response = client.get("/catalog/meta")
        database.commit()
        responses = [read_response, *(upload.result() for upload in uploads)]

    assert {response.status_code for response in responses} == {200}
