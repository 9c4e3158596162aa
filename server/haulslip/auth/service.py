"""Sign-in, the profile and password changes.

A function that takes the pool holds no connection while it hashes a password.
"""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, or_
from sqlmodel import col, select

from haulslip.auth import sessions, throttle
from haulslip.auth.models import ResetCodeRow
from haulslip.auth.schemas import AccountIdentifier, LoginRequest, LoginResponse, Profile
from haulslip.companies.models import CompanyRow
from haulslip.companies.schemas import Company
from haulslip.companies.service import HAS_CODE
from haulslip.config import Settings
from haulslip.database import Connection, Executor, Pool, Query, Row
from haulslip.drivers import service as drivers
from haulslip.drivers.models import DriverRow
from haulslip.drivers.passwords import verify_password
from haulslip.drivers.schemas import Driver
from haulslip.errors import (
    IncorrectPasswordError,
    InvalidCredentialsError,
    LoginAccountDisabledError,
    LoginCompanyInactiveError,
)

_select_account = (
    select(DriverRow)
    .add_columns(
        col(CompanyRow.code).label("company_code"),
        col(CompanyRow.name).label("company_name"),
        col(CompanyRow.active).label("company_active"),
        col(CompanyRow.digital_tickets_enabled),
    )
    .join_from(DriverRow, CompanyRow)
)
_entered_name = func.lower(bindparam("username"))
_has_username = func.lower(DriverRow.username) == _entered_name

SELECT_ACCOUNT_BY_ID = Query(_select_account.where(drivers.IS_DRIVER))
SELECT_ACCOUNT_BY_NAME = Query(
    _select_account.where(
        HAS_CODE, or_(_has_username, func.lower(DriverRow.email) == _entered_name)
    )
    .order_by(_has_username.desc())
    .limit(1)
)
DELETE_RESET_CODE = Query(
    delete(ResetCodeRow).where(col(ResetCodeRow.driver_id) == bindparam("driver_id"))
)


async def find_account(executor: Executor, identifier: AccountIdentifier) -> Row | None:
    return await SELECT_ACCOUNT_BY_NAME.fetch_optional(
        executor, company_code=identifier.company_code, username=identifier.username
    )


def get_throttle_key(identifier: AccountIdentifier, account: Row | None) -> object:
    """Throttle an unknown account too, so that a 429 does not reveal which ones exist."""
    return account["id"] if account else f"{identifier.company_code} {identifier.username}".lower()


def _build_profile(account: Row) -> Profile:
    company = Company(
        id=account["company_id"],
        code=account["company_code"],
        name=account["company_name"],
        active=account["company_active"],
        digital_tickets_enabled=account["digital_tickets_enabled"],
    )
    return Profile(driver=Driver.from_row(account), company=company, server_time=datetime.now(UTC))


async def get_profile(executor: Executor, driver_id: UUID) -> Profile:
    return _build_profile(await SELECT_ACCOUNT_BY_ID.fetch_one(executor, driver_id=driver_id))


async def verify_credentials(pool: Pool, settings: Settings, credentials: LoginRequest) -> Row:
    account = await find_account(pool, credentials)
    await throttle.LOGIN.count_attempt(pool, get_throttle_key(credentials, account))
    password_hash = account["password_hash"] if account else None
    is_correct = await verify_password(credentials.password, password_hash, settings.bcrypt_rounds)
    if account is None or not is_correct:
        raise InvalidCredentialsError
    await throttle.clear_attempts(pool, account["id"], throttle.LOGIN)
    if not account["company_active"]:
        raise LoginCompanyInactiveError
    if not account["active"]:
        raise LoginAccountDisabledError
    return account


async def sign_in(connection: Connection, settings: Settings, account: Row) -> LoginResponse:
    driver = await drivers.lock_driver(connection, account["company_id"], account["id"])
    # A password change during the hash check must not leave a session of the old password.
    if driver["password_hash"] != account["password_hash"]:
        raise InvalidCredentialsError
    token = await sessions.create_session(connection, settings, account["id"])
    return LoginResponse(token=token, **dict(_build_profile(account)))


async def verify_current_password(
    pool: Pool, settings: Settings, driver_id: UUID, password: str
) -> None:
    await throttle.PASSWORD_CHANGE.count_attempt(pool, driver_id)
    account = await SELECT_ACCOUNT_BY_ID.fetch_one(pool, driver_id=driver_id)
    if not await verify_password(password, account["password_hash"], settings.bcrypt_rounds):
        raise IncorrectPasswordError


async def replace_password(
    connection: Connection, driver_id: UUID, password_hash: str, kept_session_id: UUID | None = None
) -> None:
    """Store the hash, and end the other sessions, the reset code and any lockout."""
    await drivers.set_password_hash(connection, driver_id, password_hash)
    await sessions.revoke_other_sessions(connection, driver_id, kept_session_id)
    await DELETE_RESET_CODE.execute(connection, driver_id=driver_id)
    await throttle.clear_attempts(
        connection, driver_id, throttle.LOGIN, throttle.PASSWORD_CHANGE, throttle.RESET_CONFIRMATION
    )
