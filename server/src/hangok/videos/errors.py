from hangok.errors import ApiError


class ProviderError(ApiError):
    """A failed call. The message never quotes the request or response, which hold the API key."""

    status_code = 502


class ProviderUnreachableError(ProviderError):
    code = "video_provider_unreachable"


class ProviderRefusalError(ProviderError):
    code = "video_provider_refused"

    def __init__(self, provider_status_code: int) -> None:
        super().__init__(f"The video provider answered with HTTP status {provider_status_code}")
        self.provider_status_code = provider_status_code


class ProviderResponseError(ProviderError):
    code = "video_provider_invalid_response"


class ProviderTimeoutError(ProviderError):
    status_code = 504
    code = "video_provider_timeout"


class ConcurrentRequestError(ProviderError):
    """Another request made the call to the provider, and that call failed."""

    code = "video_provider_failed"


class BudgetError(ApiError):
    status_code = 429


class BudgetLowError(BudgetError):
    code = "video_budget_low"


class BudgetExhaustedError(BudgetError):
    code = "video_budget_exhausted"
