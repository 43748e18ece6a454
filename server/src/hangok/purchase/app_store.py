"""Verifies StoreKit 2 signed transactions."""

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from hangok.purchase.errors import InvalidReceiptError
from hangok.purchase.schemas import AppStoreReceipt
from hangok.purchase.store_purchase import StorePurchase


class AppStoreVerifier:
    def __init__(self, *, root_certificate: bytes, bundle_id: str, app_apple_id: int) -> None:
        self._verifiers_by_environment = {
            environment: SignedDataVerifier(
                root_certificates=[root_certificate],
                # Online checks validate the chain at the current time instead of at signedDate,
                # which rejects a stored transaction once its signing certificate expires.
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_apple_id,
            )
            # The library skips signature verification in its other environments.
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        }

    def decode_receipt(self, receipt: AppStoreReceipt) -> StorePurchase:
        """Raise `InvalidReceiptError` unless the chain, the signature and `bundleId` are valid."""
        try:
            transaction = self._decode_transaction(receipt.signed_transaction)
        except VerificationException as error:
            message = f"signedTransaction failed verification with status={error.status.name}"
            raise InvalidReceiptError(message) from error
        return StorePurchase(
            product_id=transaction.productId,
            status="purchased" if transaction.revocationDate is None else "refunded",
        )

    def _decode_transaction(self, signed_transaction: str) -> JWSTransactionDecodedPayload:
        production_verifier = self._verifiers_by_environment[Environment.PRODUCTION]
        sandbox_verifier = self._verifiers_by_environment[Environment.SANDBOX]
        try:
            return production_verifier.verify_and_decode_signed_transaction(signed_transaction)
        except VerificationException as error:
            if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                raise
        # App Review and TestFlight make sandbox purchases with the production build.
        return sandbox_verifier.verify_and_decode_signed_transaction(signed_transaction)
