"""The error format, and the errors that all features share. Each feature declares its own in its errors.py."""

import logging
from typing import ClassVar

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import InterfaceError, NoResultFound, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tepore.schemas import ApiModel

logger = logging.getLogger(__name__)

ErrorParam = str | int | float


class ErrorResponse(ApiModel):
    code: str
    message: str
    params: dict[str, ErrorParam]


class ApiError(Exception):
    """A refusal with a stable `code`. Keyword arguments fill the `message` template and become `params`."""

    status_code: ClassVar[int] = 422
    code: ClassVar[str]
    message: ClassVar[str]

    def __init__(self, **params: ErrorParam) -> None:
        super().__init__(self.message.format(**params))
        self.params = params

    def to_response(self) -> ErrorResponse:
        params = {to_camel(name): value for name, value in self.params.items()}
        return ErrorResponse(code=self.code, message=str(self), params=params)

    def get_headers(self) -> dict[str, str]:
        return {}


class ValidationFailedError(ApiError):
    code = "validation_failed"
    message = "Check {field} and try again. {reason}."


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "Please sign in again."

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "This item no longer exists."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "This action is not available."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "This is too large to send. The limit is {max_megabytes} MB."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Wait a moment and try again."

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.params.get("retry_after_seconds", 1))}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Tepore is temporarily unavailable. Please try again in a moment."


DATABASE_OUTAGE_ERRORS = (InterfaceError, OperationalError, PoolTimeoutError)
MAX_DETAIL_LENGTH = 200


def convert_exception(exception: Exception) -> ApiError:
    """Return the error that a client receives for `exception`, over HTTP or a socket."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, ValidationError | RequestValidationError):
        return _convert_validation_error(exception)
    # A read holds no lock, so another request can delete a row between two of its statements.
    if isinstance(exception, NoResultFound):
        return NotFoundError()
    if isinstance(exception, DATABASE_OUTAGE_ERRORS):
        logger.warning("Database unavailable: %s", exception)
        return ServiceUnavailableError()
    logger.error("Unhandled exception", exc_info=exception)
    return InternalError()


def _convert_validation_error(exception: ValidationError | RequestValidationError) -> ApiError:
    first_error = exception.errors()[0]
    # Ids are opaque to clients, so a malformed id is one that does not exist.
    if first_error["type"] == "uuid_parsing":
        return NotFoundError()
    field_names = [part for part in first_error["loc"] if isinstance(part, str)] or ["body"]
    reason = first_error["msg"].removeprefix("Value error, ").rstrip(".")
    return ValidationFailedError(field=field_names[-1][:MAX_DETAIL_LENGTH], reason=reason[:MAX_DETAIL_LENGTH])
