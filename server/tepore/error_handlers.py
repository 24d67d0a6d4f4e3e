"""Gives every failed HTTP request the body `{code, message, params}`."""

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import NoResultFound
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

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


class BodyLimitMiddleware:
    """Starlette's request body limit, with our error body in place of its plain-text one."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_message(message: Message) -> None:
            nonlocal is_too_large
            if message.get("status") == status.HTTP_413_CONTENT_TOO_LARGE:
                is_too_large = True
                await _build_response(_convert_status_code(message["status"], scope))(scope, receive, send)
            elif not is_too_large:
                await send(message)

        await self.app(scope, receive, send_message)


async def _handle_exception(request: Request, exception: Exception) -> Response:
    error = convert_exception(exception)
    return render_error_page(request, error.status_code) if is_page_request(request) else _build_response(error)


async def _handle_http_exception(request: Request, exception: HTTPException) -> JSONResponse:
    response = _build_response(_convert_status_code(exception.status_code, request.scope))
    response.headers.update(exception.headers or {})
    return response


def _convert_status_code(status_code: int, scope: Scope) -> ApiError:
    """Return our error for a refusal by the router, the body limit or a body parser."""
    match status_code:
        case status.HTTP_404_NOT_FOUND:
            return NotFoundError()
        case status.HTTP_405_METHOD_NOT_ALLOWED:
            return MethodNotAllowedError()
        case status.HTTP_413_CONTENT_TOO_LARGE:
            return PayloadTooLargeError(max_megabytes=scope[MAX_BODY_SIZE_SCOPE_KEY] // BYTES_PER_MEGABYTE)
        case _:
            return ValidationFailedError(field="body", reason="It could not be read")


def _build_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(), error.status_code, error.get_headers())
