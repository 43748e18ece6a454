from hangok.purchase.app_store import AppStoreVerifier
from hangok.purchase.errors import InvalidReceiptError, StoreNotConfiguredError
from hangok.purchase.google_play import GooglePlayVerifier
from hangok.purchase.schemas import AppStoreReceipt, GooglePlayReceipt, PurchaseStatus, StoreName
from hangok.purchase.settings import PurchaseSettings
from hangok.purchase.store_purchase import StorePurchase

PRODUCT_ID = "remove_ads"


class ReceiptVerifier:
    """Verifies receipts of the ad-removal product from each store that `settings` configures."""

    def __init__(self, settings: PurchaseSettings) -> None:
        self._app_store: AppStoreVerifier | None = None
        self._google_play: GooglePlayVerifier | None = None
        self.configured_stores: list[StoreName] = []

        if settings.app_store_root_certificate_file and settings.app_store_apple_id:
            self._app_store = AppStoreVerifier(
                root_certificate=settings.app_store_root_certificate_file.read_bytes(),
                bundle_id=settings.application_id,
                app_apple_id=settings.app_store_apple_id,
            )
            self.configured_stores.append("app_store")
        if settings.google_play_public_key:
            self._google_play = GooglePlayVerifier(
                base64_public_key=settings.google_play_public_key,
                package_name=settings.application_id,
            )
            self.configured_stores.append("google_play")

    def verify_receipt(self, receipt: AppStoreReceipt | GooglePlayReceipt) -> PurchaseStatus:
        purchase = self._decode_receipt(receipt)
        if purchase.product_id != PRODUCT_ID:
            raise InvalidReceiptError(
                f"Expected productId={PRODUCT_ID!r}, got {purchase.product_id!r}"
            )
        return purchase.status

    def _decode_receipt(self, receipt: AppStoreReceipt | GooglePlayReceipt) -> StorePurchase:
        if receipt.store == "app_store" and self._app_store:
            return self._app_store.decode_receipt(receipt)
        if receipt.store == "google_play" and self._google_play:
            return self._google_play.decode_receipt(receipt)
        raise StoreNotConfiguredError(f"The server has no settings for store={receipt.store}")
