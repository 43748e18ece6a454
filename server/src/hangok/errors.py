"""The API's one error shape, and the exceptions that produce it."""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any, ClassVar

from pydantic import Field

from hangok.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier by which a client selects its own text.")
    message: str = Field(description="Technical description for developers.")


class ApiError(Exception):
    """Base of the errors that become a response. Subclasses override the class attributes."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, *, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for the errors that it raises."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        codes_by_status[error_type.status_code].append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": " or ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
