"""Verifies Google Play purchases with the app's licensing public key."""

from base64 import b64decode

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import ValidationError

from hangok.purchase.errors import InvalidReceiptError
from hangok.purchase.schemas import GooglePlayReceipt, PurchaseStatus
from hangok.purchase.store_purchase import StorePurchase
from hangok.schemas import ApiModel

SIGNATURE_HASH = SHA1()  # noqa: S303 - Google Play signs purchases with SHA-1.

# The signed JSON's values, which differ from those of `Purchase.getPurchaseState()`.
STATUS_BY_PURCHASE_STATE: dict[int, PurchaseStatus] = {0: "purchased", 4: "pending"}


class PurchaseData(ApiModel):
    package_name: str
    product_id: str
    purchase_state: int


def parse_public_key(base64_key: str) -> RSAPublicKey:
    """Parse the key as the Play Console displays it: base64 SubjectPublicKeyInfo."""
    message = "expected the base64-encoded RSA public key from the Play Console"
    try:
        public_key = load_der_public_key(b64decode(base64_key))
    except ValueError as error:
        raise ValueError(message) from error
    if not isinstance(public_key, RSAPublicKey):
        raise ValueError(message)
    return public_key


class GooglePlayVerifier:
    def __init__(self, *, base64_public_key: str, package_name: str) -> None:
        self._public_key = parse_public_key(base64_public_key)
        self._package_name = package_name

    def decode_receipt(self, receipt: GooglePlayReceipt) -> StorePurchase:
        """Raise `InvalidReceiptError` unless the signature and `packageName` are valid."""
        self._verify_signature(receipt)
        try:
            purchase = PurchaseData.model_validate_json(receipt.purchase_data)
        except ValidationError as error:
            message = "purchaseData must be JSON with packageName, productId and purchaseState"
            raise InvalidReceiptError(message) from error
        if purchase.package_name != self._package_name:
            raise InvalidReceiptError(
                f"Expected packageName={self._package_name!r}, got {purchase.package_name!r}"
            )
        return StorePurchase(
            product_id=purchase.product_id,
            status=STATUS_BY_PURCHASE_STATE.get(purchase.purchase_state, "refunded"),
        )

    def _verify_signature(self, receipt: GooglePlayReceipt) -> None:
        try:
            signature = b64decode(receipt.signature)
            signed_bytes = receipt.purchase_data.encode()
            self._public_key.verify(signature, signed_bytes, PKCS1v15(), SIGNATURE_HASH)
        except (InvalidSignature, ValueError) as error:
            raise InvalidReceiptError("signature does not match purchaseData") from error
