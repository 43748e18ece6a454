import pytest

from tests.auth.sign_in import sign_in


@pytest.fixture
def client(client, fake_mail_sender):
    """A signed-in client."""
    client.headers.update(sign_in(client, fake_mail_sender))
    return client
