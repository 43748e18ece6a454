"""The API's one error shape, and the exceptions that produce it."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from hangok.schemas import ApiModel

MAX_REPORTED_ERROR_COUNT = 5


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier by which a client selects its own text.")
    message: str = Field(description="Technical description for developers.")
    reason: str | SkipJsonSchema[None] = Field(
        default=None, description="Stable identifier of a special case of `code`."
    )


class ApiError(Exception):
    """Base of the errors that become a response. Subclasses override the class attributes."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    reason: ClassVar[str | None] = None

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


class DatabaseUnavailableError(ServiceUnavailableError):
    code = "database_unavailable"

    def __init__(self) -> None:
        super().__init__("The database is unavailable")


def describe_validation_errors(
    details: Sequence[Mapping[str, Any]], location_prefix: tuple[str, ...] = ()
) -> str:
    """Return a message such as `body.email: Field required` for Pydantic's error `details`."""
    return "; ".join(
        f"{'.'.join(map(str, location_prefix + detail['loc']))}: {detail['msg']}"
        for detail in details[:MAX_REPORTED_ERROR_COUNT]
    )


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for the errors that it raises."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        codes_by_status[error_type.status_code].append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": " or ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
