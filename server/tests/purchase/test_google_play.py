import pytest

from dev.fake_play_store import FakePlayStore


@pytest.fixture(scope="module")
def play_store():
    return FakePlayStore()


@pytest.fixture
def settings(settings, play_store):
    return settings.model_copy(update={"google_play_public_key": play_store.base64_public_key})


def verify_receipt(client, receipt):
    return client.post("/purchase/verify", json=receipt.model_dump()).json()


def test_availability_lists_google_play(client):
    assert client.get("/purchase/availability").json() == {"stores": ["google_play"]}


@pytest.mark.parametrize(
    ("purchase_state", "expected_status"),
    [(0, "purchased"), (1, "refunded"), (2, "refunded"), (4, "pending")],
)
def test_reports_the_status_of_a_signed_purchase(
    client, play_store, purchase_state, expected_status
):
    receipt = play_store.issue_receipt(purchaseState=purchase_state)

    assert verify_receipt(client, receipt) == {"status": expected_status}


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"packageName": "app.other"}, id="other app"),
        pytest.param({"productId": "coins"}, id="other product"),
        pytest.param({"purchaseState": None}, id="no state"),
    ],
)
def test_rejects_a_signed_purchase_with_an_invalid_field(client, play_store, overrides):
    receipt = play_store.issue_receipt(**overrides)

    assert verify_receipt(client, receipt)["code"] == "invalid_receipt"


def test_rejects_a_pending_purchase_that_was_edited_to_purchased(client, play_store):
    receipt = play_store.issue_receipt(purchaseState=4)
    receipt.purchase_data = receipt.purchase_data.replace('"purchaseState":4', '"purchaseState":0')

    assert verify_receipt(client, receipt)["code"] == "invalid_receipt"


def test_rejects_a_purchase_signed_with_another_key(client):
    receipt = FakePlayStore().issue_receipt()

    assert verify_receipt(client, receipt)["code"] == "invalid_receipt"


def test_rejects_a_signature_that_is_not_base64(client, play_store):
    receipt = play_store.issue_receipt()
    receipt.signature = "서명"

    assert verify_receipt(client, receipt)["code"] == "invalid_receipt"
