from datetime import UTC, datetime

import jwt
import pytest

from tests.purchase.fake_app_store import COMPLETED_TRANSACTION, FakeAppStore


@pytest.fixture
def app_store():
    return FakeAppStore()


@pytest.fixture
def settings(settings, app_store, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(app_store.root_certificate)
    return settings.model_copy(
        update={
            "app_store_apple_id": 1234567890,
            "app_store_root_certificate_file": certificate_path,
        }
    )


def verify_transaction(client, signed_transaction):
    receipt = {"store": "app_store", "signedTransaction": signed_transaction}
    return client.post("/purchase/verify", json=receipt).json()


def test_availability_lists_the_app_store(client):
    assert client.get("/purchase/availability").json() == {"stores": ["app_store"]}


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_accepts_a_signed_transaction(client, app_store, environment):
    signed_transaction = app_store.sign_transaction(environment=environment)

    assert verify_transaction(client, signed_transaction) == {"status": "purchased"}


def test_reports_a_revoked_transaction_as_refunded(client, app_store):
    signed_transaction = app_store.sign_transaction(revocationDate=1717200000000)

    assert verify_transaction(client, signed_transaction) == {"status": "refunded"}


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"bundleId": "app.other"}, id="other app"),
        pytest.param({"productId": "coins"}, id="other product"),
        pytest.param({"environment": "Xcode"}, id="Xcode environment"),
        pytest.param(
            {"signedDate": int(datetime(2026, 6, 1, tzinfo=UTC).timestamp() * 1000)},
            id="signed after certificate expiry",
        ),
    ],
)
def test_rejects_a_signed_transaction_with_an_invalid_field(client, app_store, overrides):
    signed_transaction = app_store.sign_transaction(**overrides)

    assert verify_transaction(client, signed_transaction)["code"] == "invalid_receipt"


def test_rejects_a_tampered_payload(client, app_store):
    header, _, signature = app_store.sign_transaction(productId="coins").split(".")
    _, payload, _ = app_store.sign_transaction().split(".")

    response_body = verify_transaction(client, f"{header}.{payload}.{signature}")

    assert response_body["code"] == "invalid_receipt"


def test_rejects_a_chain_with_another_root(client):
    signed_transaction = FakeAppStore().sign_transaction()

    assert verify_transaction(client, signed_transaction)["code"] == "invalid_receipt"


def test_rejects_an_unsigned_transaction(client):
    payload = COMPLETED_TRANSACTION | {"environment": "LocalTesting"}
    unsigned_transaction = jwt.encode(payload, key=None, algorithm="none")

    assert verify_transaction(client, unsigned_transaction)["code"] == "invalid_receipt"


def test_rejects_text_that_is_not_a_jws(client):
    assert verify_transaction(client, "영수증")["code"] == "invalid_receipt"
