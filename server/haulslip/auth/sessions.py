"""Sessions and their tokens. A token names a session row, which every request reads."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, func, insert, update
from sqlmodel import col, select

from haulslip.auth.models import SessionRow
from haulslip.companies.models import CompanyRow
from haulslip.config import Settings
from haulslip.database import Connection, Executor, Query, bind_columns
from haulslip.drivers.models import DriverRow
from haulslip.drivers.sync import SyncState
from haulslip.errors import AccountDisabledError, CompanyInactiveError, InvalidTokenError
from haulslip.live.events import publish_event

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
# A sync or an upload is a burst of requests with one token.
VERIFIED_TOKEN_CACHE_SIZE = 4096
IS_SESSION = col(SessionRow.id) == bindparam("session_id")

SELECT_SESSION = Query(
    select(SessionRow.driver_id)
    .add_columns(
        col(DriverRow.company_id),
        col(DriverRow.active),
        col(DriverRow.sync_epoch),
        col(DriverRow.sync_version),
        col(CompanyRow.active).label("company_active"),
    )
    .join_from(SessionRow, DriverRow)
    .join_from(DriverRow, CompanyRow)
    .where(IS_SESSION, col(SessionRow.expires_at) > func.now())
)
INSERT_SESSION = Query(
    insert(SessionRow).values(bind_columns("driver_id", "expires_at")).returning(col(SessionRow.id))
)
UPDATE_EXPIRY = Query(update(SessionRow).where(IS_SESSION).values(bind_columns("expires_at")))
UPDATE_PUSH_TOKEN = Query(update(SessionRow).where(IS_SESSION).values(bind_columns("push_token")))
DELETE_SESSION = Query(delete(SessionRow).where(IS_SESSION))
DELETE_OTHER_SESSIONS = Query(
    delete(SessionRow).where(
        col(SessionRow.driver_id) == bindparam("driver_id"),
        col(SessionRow.id).is_distinct_from(bindparam("kept_session_id")),
    )
)


@dataclass(frozen=True, slots=True)
class DriverSession:
    id: UUID
    driver_id: UUID
    company_id: UUID
    sync_state: SyncState


def _encode_token(settings: Settings, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, secret: str) -> tuple[UUID, int]:
    """Return the session id and the expiry timestamp. Only a valid signature is cached."""
    try:
        claims = jwt.decode(token, secret, [TOKEN_ALGORITHM], {"require": ["exp", "sid"]})
    except (jwt.InvalidTokenError, UnicodeError, RecursionError):
        raise InvalidTokenError from None
    return UUID(claims["sid"]), claims["exp"]


async def authenticate_token(executor: Executor, settings: Settings, token: str) -> DriverSession:
    session_id, expiry_timestamp = _verify_token(token, settings.jwt_secret.get_secret_value())
    # The token may have expired since it was cached.
    if expiry_timestamp <= time.time():
        raise InvalidTokenError
    return await authorize_session(executor, session_id)


async def authorize_session(executor: Executor, session_id: UUID) -> DriverSession:
    row = await SELECT_SESSION.fetch_optional(executor, session_id=session_id)
    if row is None:
        raise InvalidTokenError
    if not row["company_active"]:
        raise CompanyInactiveError
    if not row["active"]:
        raise AccountDisabledError
    sync_state = SyncState(row["driver_id"], row["sync_epoch"], row["sync_version"])
    return DriverSession(session_id, row["driver_id"], row["company_id"], sync_state)


async def create_session(connection: Connection, settings: Settings, driver_id: UUID) -> str:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    row = await INSERT_SESSION.fetch_one(connection, driver_id=driver_id, expires_at=expires_at)
    return _encode_token(settings, row["id"], expires_at)


async def renew_session(executor: Executor, settings: Settings, session_id: UUID) -> str:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    await UPDATE_EXPIRY.execute(executor, session_id=session_id, expires_at=expires_at)
    return _encode_token(settings, session_id, expires_at)


async def set_push_token(connection: Connection, session_id: UUID, push_token: str) -> None:
    await UPDATE_PUSH_TOKEN.execute(connection, session_id=session_id, push_token=push_token)


async def revoke_session(connection: Connection, session: DriverSession) -> None:
    await DELETE_SESSION.execute(connection, session_id=session.id)
    await publish_event(connection, session.driver_id, "session")


async def revoke_other_sessions(
    connection: Connection, driver_id: UUID, kept_session_id: UUID | None
) -> None:
    await DELETE_OTHER_SESSIONS.execute(
        connection, driver_id=driver_id, kept_session_id=kept_session_id
    )
    await publish_event(connection, driver_id, "session")
