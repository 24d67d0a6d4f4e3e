"""Gives every failed HTTP request the body `{code, message, params}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import NoResultFound
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from tepore.errors import (
    DATABASE_OUTAGE_ERRORS,
    ApiError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ValidationFailedError,
    convert_exception,
)
from tepore.pages.rendering import is_page_request, render_error_page
from tepore.schemas import BYTES_PER_MEGABYTE


def add_error_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, NoResultFound, *DATABASE_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(exception_class, _handle_exception)
    app.exception_handler(HTTPException)(_handle_http_exception)


async def _handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    return render_error_page(request, error.status_code) if is_page_request(request) else _build_response(error)


async def _handle_http_exception(request: Request, exception: HTTPException) -> JSONResponse:
    response = _build_response(convert_library_refusal(exception.status_code, exception.detail, request.scope))
    response.headers.update(exception.headers or {})
    return response


def convert_library_refusal(status_code: int, detail: str, scope: Scope) -> ApiError:
    """Return our error for a refusal that a library has described with `detail`, which can be empty."""
    match status_code:
        case status.HTTP_404_NOT_FOUND:
            return NotFoundError()
        case status.HTTP_405_METHOD_NOT_ALLOWED:
            return MethodNotAllowedError()
        case status.HTTP_413_CONTENT_TOO_LARGE:
            return PayloadTooLargeError(max_megabytes=scope[MAX_BODY_SIZE_SCOPE_KEY] // BYTES_PER_MEGABYTE)
        case _:
            return ValidationFailedError(field="request", reason=detail.rstrip(".") or HTTPStatus(status_code).phrase)


def _build_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(), error.status_code, error.get_headers())
