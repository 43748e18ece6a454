"""Signs purchases in Google Play's format, so that the real verification runs in development."""

import json
from base64 import b64encode

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from fastapi import APIRouter

from hangok.purchase.google_play import SIGNATURE_HASH
from hangok.purchase.schemas import GooglePlayReceipt

COMPLETED_PURCHASE = {
    "orderId": "GPA.0000-0000-0000-00000",
    "packageName": "app.hangok",
    "productId": "remove_ads",
    "purchaseTime": 1767225600000,
    "purchaseState": 0,
    "purchaseToken": "test-purchase-token",
    "quantity": 1,
    "acknowledged": False,
}


class FakePlayStore:
    def __init__(self) -> None:
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        public_key_bytes = self._private_key.public_key().public_bytes(
            Encoding.DER, PublicFormat.SubjectPublicKeyInfo
        )
        self.base64_public_key = b64encode(public_key_bytes).decode()

    def issue_receipt(self, **overrides: object) -> GooglePlayReceipt:
        purchase_data = json.dumps(COMPLETED_PURCHASE | overrides, separators=(",", ":"))
        signature = self._private_key.sign(purchase_data.encode(), PKCS1v15(), SIGNATURE_HASH)
        return GooglePlayReceipt(
            store="google_play",
            purchase_data=purchase_data,
            signature=b64encode(signature).decode(),
        )


def create_play_store_router(play_store: FakePlayStore) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/receipt")
    def get_test_receipt() -> GooglePlayReceipt:
        return play_store.issue_receipt()

    return router
