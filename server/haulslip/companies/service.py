"""Companies, their API keys and the history of the digital ticket flag."""

import hashlib
import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, insert, update
from sqlmodel import col, select

from haulslip.companies.models import CompanyRow, DigitalFlagChangeRow
from haulslip.companies.schemas import Company, CompanyCreate, CompanyWithApiKey
from haulslip.database import (
    Connection,
    Executor,
    Query,
    Row,
    bind_columns,
    translate_unique_violation,
)
from haulslip.errors import (
    CompanyCodeExistsError,
    CompanyInactiveError,
    InvalidTokenError,
    NotFoundError,
)
from haulslip.live.events import publish_event

API_KEY_PREFIX = "hs_"
HAS_CODE = col(CompanyRow.code) == func.upper(bindparam("company_code"))

INSERT_COMPANY = Query(
    insert(CompanyRow).values(bind_columns("code", "name", "api_key_hash")).returning(CompanyRow)
)
UPDATE_API_KEY = Query(
    update(CompanyRow).where(HAS_CODE).values(bind_columns("api_key_hash")).returning(CompanyRow)
)
UPDATE_ACTIVE = Query(
    update(CompanyRow).where(HAS_CODE).values(bind_columns("active")).returning(CompanyRow)
)
SELECT_BY_API_KEY = Query(select(CompanyRow).where(CompanyRow.api_key_hash == bindparam("hash")))
UPDATE_DIGITAL_FLAG = Query(
    update(CompanyRow)
    .where(col(CompanyRow.id) == bindparam("company_id"))
    .values(digital_tickets_enabled=bindparam("enabled"))
    .returning(CompanyRow)
)
INSERT_FLAG_CHANGE = Query(
    insert(DigitalFlagChangeRow).values(
        changed_at=func.clock_timestamp(), **bind_columns("company_id", "enabled")
    )
)
SELECT_FLAG_AT_TIME = Query(
    select(DigitalFlagChangeRow.enabled)
    .where(
        DigitalFlagChangeRow.company_id == bindparam("company_id"),
        col(DigitalFlagChangeRow.changed_at) <= bindparam("time"),
    )
    .order_by(col(DigitalFlagChangeRow.changed_at).desc())
    .limit(1)
)


def _generate_api_key() -> str:
    return API_KEY_PREFIX + secrets.token_urlsafe(32)


def _hash_api_key(api_key: str) -> bytes:
    # A key has 256 random bits, so a fast hash is enough.
    return hashlib.sha256(api_key.encode()).digest()


async def _update_by_code(
    connection: Connection, query: Query, code: str, **parameters: object
) -> Row:
    row = await query.fetch_optional(connection, company_code=code.strip(), **parameters)
    if row is None:
        raise NotFoundError(f"No company has the code {code}.")
    return row


async def create_company(connection: Connection, company: CompanyCreate) -> CompanyWithApiKey:
    api_key = _generate_api_key()
    conflict = CompanyCodeExistsError(f"A company with the code {company.code} already exists.")
    with translate_unique_violation("uq_companies_code", conflict):
        row = await INSERT_COMPANY.fetch_one(
            connection, **dict(company), api_key_hash=_hash_api_key(api_key)
        )
    return CompanyWithApiKey(**row, api_key=api_key)


async def rotate_api_key(connection: Connection, code: str) -> CompanyWithApiKey:
    api_key = _generate_api_key()
    key_hash = _hash_api_key(api_key)
    row = await _update_by_code(connection, UPDATE_API_KEY, code, api_key_hash=key_hash)
    return CompanyWithApiKey(**row, api_key=api_key)


async def set_active(connection: Connection, code: str, *, active: bool) -> Company:
    row = await _update_by_code(connection, UPDATE_ACTIVE, code, active=active)
    await publish_event(connection, row["id"], "session")
    return Company.from_row(row)


async def authenticate_api_key(executor: Executor, api_key: str) -> Company:
    row = await SELECT_BY_API_KEY.fetch_optional(executor, hash=_hash_api_key(api_key))
    if row is None:
        raise InvalidTokenError
    if not row["active"]:
        raise CompanyInactiveError
    return Company.from_row(row)


async def set_digital_flag(connection: Connection, company_id: UUID, *, enabled: bool) -> Company:
    row = await UPDATE_DIGITAL_FLAG.fetch_one(connection, company_id=company_id, enabled=enabled)
    await INSERT_FLAG_CHANGE.execute(connection, company_id=company_id, enabled=enabled)
    await publish_event(connection, company_id, "profile")
    return Company.from_row(row)


async def get_digital_flag_at(executor: Executor, company_id: UUID, time: datetime) -> bool:
    """Return the flag's value at `time`, which is its current value for a future `time`."""
    row = await SELECT_FLAG_AT_TIME.fetch_optional(executor, company_id=company_id, time=time)
    return row is not None and row["enabled"]
