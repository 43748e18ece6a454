from hangok.errors import ApiError


class ProviderError(ApiError):
    """A failed search. The message never quotes the request or response, which hold the API key."""

    status_code = 502


class ProviderUnreachableError(ProviderError):
    code = "video_provider_unreachable"


class ProviderRefusalError(ProviderError):
    code = "video_provider_refused"


class ProviderResponseError(ProviderError):
    code = "video_provider_invalid_response"


class ProviderTimeoutError(ProviderError):
    status_code = 504
    code = "video_provider_timeout"
