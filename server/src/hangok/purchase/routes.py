from typing import Annotated

from fastapi import APIRouter, Body

from hangok.dependencies import ServicesDependency
from hangok.errors import InvalidRequestError, document_errors
from hangok.purchase.errors import InvalidReceiptError, StoreNotConfiguredError
from hangok.purchase.schemas import (
    AppStoreReceipt,
    GooglePlayReceipt,
    PurchaseAvailability,
    PurchaseVerification,
)

router = APIRouter(prefix="/purchase", tags=["purchase"])


@router.get("/availability")
def get_purchase_availability(services: ServicesDependency) -> PurchaseAvailability:
    """List the configured stores. The app opens a payment sheet only for one of them."""
    return PurchaseAvailability(stores=services.receipt_verifier.configured_stores)


@router.post(
    "/verify",
    responses=document_errors(InvalidReceiptError, InvalidRequestError, StoreNotConfiguredError),
)
def verify_purchase(
    receipt: Annotated[AppStoreReceipt | GooglePlayReceipt, Body(discriminator="store")],
    services: ServicesDependency,
) -> PurchaseVerification:
    """Verify a receipt of the ad-removal product. The server stores nothing about it."""
    return PurchaseVerification(status=services.receipt_verifier.verify_receipt(receipt))
