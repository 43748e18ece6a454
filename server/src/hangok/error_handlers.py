"""Converts every exception, the framework's included, to an `ErrorResponse`."""

from collections.abc import Mapping
from http import HTTPMethod

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.routing import Match

from hangok.database import AVAILABILITY_ERRORS, log_database_failure
from hangok.errors import (
    ApiError,
    BadRequestError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    ErrorResponse,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    describe_validation_errors,
)

CODE_BY_STATUS = {
    error_type.status_code: error_type.code
    for error_type in (BadRequestError, NotFoundError, BodyTooLargeError)
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_response(
            error.status_code, error.code, str(error), error.headers, error.reason
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, "http_error")
        return _build_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(MethodNotAllowedError.status_code)
    async def handle_unsupported_method(request: Request, error: HTTPException) -> JSONResponse:
        # Starlette's Allow header covers only the first route of the path.
        headers = {"Allow": ", ".join(_list_allowed_methods(app, request))}
        return _build_response(error.status_code, MethodNotAllowedError.code, error.detail, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return _build_response(InvalidRequestError.status_code, InvalidRequestError.code, message)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        message = "The client disconnected before the end of the request body"
        return _build_response(BadRequestError.status_code, BadRequestError.code, message)

    async def handle_database_failure(request: Request, error: Exception) -> JSONResponse:
        log_database_failure(error)
        return await handle_api_error(request, DatabaseUnavailableError())

    for error_type in AVAILABILITY_ERRORS:
        app.add_exception_handler(error_type, handle_database_failure)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, so uvicorn logs it.
        return _build_response(ApiError.status_code, ApiError.code, "Internal server error")


def _list_allowed_methods(app: FastAPI, request: Request) -> list[str]:
    return [
        method
        for method in HTTPMethod
        if any(
            route.matches({**request.scope, "method": method})[0] is Match.FULL
            for route in app.routes
        )
    ]


def _build_response(
    status_code: int,
    code: str,
    message: str,
    headers: Mapping[str, str] | None = None,
    reason: str | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, reason=reason)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
