import pytest
from pydantic import ValidationError

from hangok.purchase.settings import PurchaseSettings


def test_no_store_is_available_by_default(client):
    assert client.get("/purchase/availability").json() == {"stores": []}


@pytest.mark.parametrize(
    "receipt",
    [
        {"store": "app_store", "signedTransaction": "a.b.c"},
        {"store": "google_play", "purchaseData": "{}", "signature": "AA=="},
    ],
)
def test_verify_returns_503_for_an_unconfigured_store(client, receipt):
    response = client.post("/purchase/verify", json=receipt)

    assert (response.status_code, response.json()["code"]) == (503, "store_not_configured")


def test_verify_returns_422_for_an_unknown_store(client):
    response = client.post("/purchase/verify", json={"store": "test", "signedTransaction": "a"})

    assert response.status_code == 422


def test_settings_reject_a_malformed_public_key():
    with pytest.raises(ValidationError, match="RSA public key from the Play Console"):
        PurchaseSettings(google_play_public_key="MIIBIjAN")


def test_settings_reject_a_file_that_is_not_a_certificate(tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_text("<html>Not found</html>")

    with pytest.raises(ValidationError, match="expected a DER certificate"):
        PurchaseSettings(app_store_apple_id=1, app_store_root_certificate_file=certificate_path)


def test_settings_reject_an_apple_id_without_a_root_certificate():
    with pytest.raises(ValidationError, match="must be set together"):
        PurchaseSettings(app_store_apple_id=1)
