"""Converts every exception to the `{code, message, fields?}` response."""

import json
import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from haulslip import errors
from haulslip.database import UNAVAILABLE_ERRORS

MAX_FIELD_ERRORS = 20
ERRORS_BY_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}

logger = logging.getLogger(__name__)


def build_error_response(error: errors.ApiError) -> Response:
    body = errors.ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    challenge = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else {}
    # json.dumps escapes a lone surrogate in an echoed value; UTF-8 encoding would fail on it.
    content = json.dumps(body.model_dump(exclude_none=True))
    return Response(content, error.status_code, error.headers | challenge, "application/json")


def _convert_validation_error(error: RequestValidationError) -> errors.ApiError:
    messages_by_field = {}
    for detail in error.errors()[:MAX_FIELD_ERRORS]:
        source, *path = detail["loc"]
        message = detail["msg"].removeprefix("Value error, ")
        if detail["type"] == "json_invalid":
            path, message = [], f"invalid JSON at offset {path[0]}: {detail['ctx']['error']}"
        elif isinstance(detail.get("input"), bytes):
            path, message = [], "must be JSON, sent with Content-Type: application/json"
        messages_by_field[".".join(map(str, path)) or source] = message
    return errors.ValidationFailedError(messages_by_field)


def _convert_http_exception(error: HTTPException) -> errors.ApiError:
    if error.status_code not in ERRORS_BY_STATUS:
        return errors.ValidationFailedError({"body": error.detail})
    api_error = ERRORS_BY_STATUS[error.status_code](error.detail)
    api_error.headers = dict(error.headers or {})
    return api_error


def convert_exception(error: Exception) -> errors.ApiError:
    match error:
        case errors.ApiError():
            return error
        case RequestValidationError():
            return _convert_validation_error(error)
        case HTTPException():
            return _convert_http_exception(error)
        case ClientDisconnect():
            return errors.ValidationFailedError({"body": "the client closed the connection"})
    if isinstance(error, UNAVAILABLE_ERRORS):
        logger.warning("Database or photo storage unavailable: %r", error)
        return errors.ServiceUnavailableError()
    logger.error("Unhandled exception", exc_info=error)
    return errors.InternalError()


async def _handle_exception(request: Request, error: Exception) -> Response:
    return build_error_response(convert_exception(error))


def register_error_handlers(app: FastAPI) -> None:
    """Handle the expected exceptions. RequestLogMiddleware converts all others."""
    for error_class in (errors.ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_class, _handle_exception)
