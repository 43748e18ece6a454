from hangok.errors import InvalidRequestError, ServiceUnavailableError


class InvalidReceiptError(InvalidRequestError):
    code = "invalid_receipt"


class StoreNotConfiguredError(ServiceUnavailableError):
    code = "store_not_configured"
