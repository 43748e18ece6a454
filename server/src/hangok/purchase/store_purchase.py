from dataclasses import dataclass

from hangok.purchase.schemas import PurchaseStatus


@dataclass(frozen=True)
class StorePurchase:
    """The content of a receipt that a store has signed for this app."""

    product_id: str | None
    status: PurchaseStatus
