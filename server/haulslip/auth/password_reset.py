"""Password reset by an e-mailed code. No result reveals whether an account exists."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, func, insert, update
from sqlmodel import col, select

from haulslip.auth import service, throttle
from haulslip.auth.models import ResetCodeRow
from haulslip.auth.schemas import PasswordResetConfirmation, PasswordResetRequest
from haulslip.config import Settings
from haulslip.database import Connection, Pool, Query, Row, bind_columns
from haulslip.drivers import service as drivers
from haulslip.errors import InvalidResetCodeError, TooManyAttemptsError
from haulslip.mail import service as mail
from haulslip.mail.templates import PASSWORD_RESET, RESET_CODE_LIFETIME
from haulslip.schemas import Language

CODE_DIGITS = 6
MAX_ATTEMPTS_PER_CODE = 5
IS_DRIVERS_CODE = col(ResetCodeRow.driver_id) == bindparam("driver_id")

INSERT_CODE = Query(
    insert(ResetCodeRow).values(
        attempt_count=0, **bind_columns("driver_id", "code_hash", "expires_at")
    )
)
COUNT_CODE_ATTEMPT = Query(
    update(ResetCodeRow)
    .where(
        IS_DRIVERS_CODE,
        col(ResetCodeRow.expires_at) > func.now(),
        col(ResetCodeRow.attempt_count) < MAX_ATTEMPTS_PER_CODE,
    )
    .values(attempt_count=col(ResetCodeRow.attempt_count) + 1)
    .returning(col(ResetCodeRow.code_hash))
)
SELECT_CODE = Query(select(ResetCodeRow.code_hash).where(IS_DRIVERS_CODE))


def _hash_code(settings: Settings, code: str) -> bytes:
    # Keyed, because a plain hash of six digits is reversed at once. Spaces are ignored.
    message = "reset code " + "".join(code.split())
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), message.encode(), "sha256")


def _require_matching_code(settings: Settings, row: Row | None, code: str) -> None:
    if row is None or not hmac.compare_digest(row["code_hash"], _hash_code(settings, code)):
        raise InvalidResetCodeError


async def find_code_recipient(pool: Pool, request: PasswordResetRequest) -> Row | None:
    """Return the account if it is active, has an e-mail address and is within its mail limit."""
    account = await service.find_account(pool, request)
    try:
        await throttle.RESET_REQUEST.count_attempt(pool, service.get_throttle_key(request, account))
    except TooManyAttemptsError:
        return None
    if account and account["email"] and account["active"] and account["company_active"]:
        return account
    return None


async def issue_code(
    connection: Connection, settings: Settings, account: Row, language: Language | None
) -> None:
    code = str(secrets.randbelow(10**CODE_DIGITS)).zfill(CODE_DIGITS)
    await drivers.lock_driver(connection, account["company_id"], account["id"])
    await service.DELETE_RESET_CODE.execute(connection, driver_id=account["id"])
    await INSERT_CODE.execute(
        connection,
        driver_id=account["id"],
        code_hash=_hash_code(settings, code),
        expires_at=datetime.now(UTC) + RESET_CODE_LIFETIME,
    )
    await mail.enqueue_mail(
        connection,
        account["email"],
        PASSWORD_RESET,
        language or account["language"],
        code=code,
        minutes=RESET_CODE_LIFETIME // timedelta(minutes=1),
    )


async def verify_code(pool: Pool, settings: Settings, request: PasswordResetConfirmation) -> Row:
    account = await service.find_account(pool, request)
    throttle_key = service.get_throttle_key(request, account)
    await throttle.RESET_CONFIRMATION.count_attempt(pool, throttle_key)
    if account is None:
        raise InvalidResetCodeError
    row = await COUNT_CODE_ATTEMPT.fetch_optional(pool, driver_id=account["id"])
    _require_matching_code(settings, row, request.code)
    return account


async def redeem_code(
    connection: Connection, settings: Settings, account: Row, code: str, password_hash: str
) -> None:
    await drivers.lock_driver(connection, account["company_id"], account["id"])
    # A concurrent request may have used the code since verify_code.
    row = await SELECT_CODE.fetch_optional(connection, driver_id=account["id"])
    _require_matching_code(settings, row, code)
    await service.replace_password(connection, account["id"], password_hash)
