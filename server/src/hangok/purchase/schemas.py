from typing import Literal

from pydantic import Field

from hangok.schemas import ApiModel

StoreName = Literal["app_store", "google_play"]
PurchaseStatus = Literal["purchased", "pending", "refunded"]


class AppStoreReceipt(ApiModel):
    store: Literal["app_store"]
    signed_transaction: str = Field(min_length=1, description="StoreKit's `jwsRepresentation`.")


class GooglePlayReceipt(ApiModel):
    store: Literal["google_play"]
    purchase_data: str = Field(min_length=1, description="The purchase's unmodified JSON.")
    signature: str = Field(min_length=1, description="Base64 signature of `purchaseData`.")


class PurchaseVerification(ApiModel):
    status: PurchaseStatus = Field(description="Only `purchased` removes the ads.")


class PurchaseAvailability(ApiModel):
    stores: list[StoreName] = Field(description="The stores whose receipts can be verified.")
