"""Every error of the API. A class's docstring is its default message and its OpenAPI text."""

from collections import defaultdict
from typing import Any, ClassVar

from pydantic import BaseModel


class FieldError(BaseModel):
    field: str
    message: str


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: list[FieldError] | None = None


class ApiError(Exception):
    status_code: int
    code: ClassVar[str]

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.__doc__)
        self.fields: list[FieldError] | None = None
        self.headers: dict[str, str] = {}


class InvalidTokenError(ApiError):
    """The bearer token or API key is missing, malformed, expired or revoked."""

    status_code, code = 401, "invalid_token"


class InvalidCredentialsError(ApiError):
    """companyCode, username or password is incorrect."""

    status_code, code = 401, "invalid_credentials"


class AccountDisabledError(ApiError):
    """The driver is deactivated."""

    status_code, code = 401, "account_disabled"


class CompanyInactiveError(ApiError):
    """The company is deactivated."""

    status_code, code = 401, "company_inactive"


class LoginAccountDisabledError(AccountDisabledError):
    """The password is correct, but the driver is deactivated."""

    status_code = 403


class LoginCompanyInactiveError(CompanyInactiveError):
    """The password is correct, but the company is deactivated."""

    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another driver or company."""

    status_code, code = 404, "not_found"


class MethodNotAllowedError(ApiError):
    """The path does not support this HTTP method."""

    status_code, code = 405, "method_not_allowed"


class CompanyCodeExistsError(ApiError):
    """Another company has this code."""

    status_code, code = 409, "company_code_exists"


class UsernameExistsError(ApiError):
    """Another driver of the company has this username."""

    status_code, code = 409, "username_exists"


class EmailExistsError(ApiError):
    """Another driver of the company has this email."""

    status_code, code = 409, "email_exists"


class LoadNumberExistsError(ApiError):
    """Another load of the company has this loadNumber."""

    status_code, code = 409, "load_number_exists"


class LoadCancelledError(ApiError):
    """Dispatch cancelled the load."""

    status_code, code = 409, "load_cancelled"


class LoadReassignedError(ApiError):
    """Dispatch assigned the load to another driver."""

    status_code, code = 409, "load_reassigned"


class CancelledLoadGoneError(LoadCancelledError):
    """The load was this driver's, and dispatch cancelled it."""

    status_code = 410


class ReassignedLoadGoneError(LoadReassignedError):
    """The load was this driver's, and dispatch assigned it to another driver."""

    status_code = 410


class PossibleDuplicateError(ApiError):
    """Another ticket has this ticketNumber and load. Set confirmDuplicate to send it anyway."""

    status_code, code = 409, "possible_duplicate"


class TicketAlreadySubmittedError(ApiError):
    """The ticket is complete, so it cannot be changed or deleted."""

    status_code, code = 409, "ticket_already_submitted"


class PayloadTooLargeError(ApiError):
    """The request body exceeds its size limit."""

    status_code, code = 413, "payload_too_large"


class ValidationFailedError(ApiError):
    """The request is invalid. `fields` names each cause."""

    status_code, code = 422, "validation_failed"

    def __init__(self, messages_by_field: dict[str, str]) -> None:
        causes = messages_by_field.items()
        super().__init__("; ".join(f"{field}: {message}" for field, message in causes))
        self.fields = [FieldError(field=field, message=message) for field, message in causes]


class InvalidCursorError(ApiError):
    """The cursor is malformed or no longer valid. Repeat the request without it."""

    status_code, code = 422, "invalid_cursor"


class IncorrectPasswordError(ApiError):
    """currentPassword is incorrect."""

    status_code, code = 422, "incorrect_password"


class InvalidResetCodeError(ApiError):
    """The reset code is incorrect, expired or already used."""

    status_code, code = 422, "invalid_reset_code"


class CoordinatesMissingError(ApiError):
    """The pickup or delivery site has no coordinates."""

    status_code, code = 422, "coordinates_missing"


class DigitalTicketsDisabledError(ApiError):
    """digitalTicketsEnabled was false at capturedAt."""

    status_code, code = 422, "digital_tickets_disabled"


class InvalidPhotoError(ApiError):
    """The photo is not a complete JPEG of at most 25 megapixels."""

    status_code, code = 422, "invalid_photo"


class TooManyAttemptsError(ApiError):
    """The attempt limit is reached. The Retry-After header gives the delay in seconds."""

    status_code, code = 429, "too_many_attempts"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    """The server failed. Its log has the cause under this response's X-Request-ID."""

    status_code, code = 500, "internal_error"


class ServiceUnavailableError(ApiError):
    """The database or the photo storage is unavailable. Retry later."""

    status_code, code = 503, "service_unavailable"


class MailUnavailableError(ApiError):
    """The server has no SMTP settings."""

    status_code, code = 503, "mail_unavailable"


DeclaredResponses = dict[int | str, dict[str, Any]]
COMMON_ERRORS: tuple[type[ApiError], ...] = (
    PayloadTooLargeError,
    ValidationFailedError,
    InternalError,
    ServiceUnavailableError,
)


def declare_errors(*error_classes: type[ApiError]) -> DeclaredResponses:
    """Return the OpenAPI `responses` for `error_classes` and the errors of every route."""
    lines_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_class in (*error_classes, *COMMON_ERRORS):
        line = f"`{error_class.code}`: {error_class.__doc__}"
        lines_by_status[error_class.status_code].append(line)
    return {
        status_code: {"model": ErrorResponse, "description": "\n\n".join(lines)}
        for status_code, lines in sorted(lines_by_status.items())
    }


def declare_driver_errors(*error_classes: type[ApiError]) -> DeclaredResponses:
    return declare_errors(
        InvalidTokenError, AccountDisabledError, CompanyInactiveError, *error_classes
    )


def declare_dispatch_errors(*error_classes: type[ApiError]) -> DeclaredResponses:
    return declare_errors(InvalidTokenError, CompanyInactiveError, *error_classes)
