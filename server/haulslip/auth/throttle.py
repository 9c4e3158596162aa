"""Attempt limits, counted in the database so that they hold across workers."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import any_, bindparam, case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from haulslip.auth.models import ThrottleRow
from haulslip.database import Executor, Pool, Query, bind_columns
from haulslip.errors import TooManyAttemptsError

_insert = insert(ThrottleRow).values(attempt_count=1, **bind_columns("key_hash", "expires_at"))
_is_expired = col(ThrottleRow.expires_at) <= func.now()
COUNT_ATTEMPT = Query(
    _insert.on_conflict_do_update(
        index_elements=["key_hash"],
        set_={
            "attempt_count": case((_is_expired, 1), else_=col(ThrottleRow.attempt_count) + 1),
            "expires_at": case(
                (_is_expired, _insert.excluded.expires_at), else_=col(ThrottleRow.expires_at)
            ),
        },
    ).returning(ThrottleRow)
)
DELETE_THROTTLES = Query(
    delete(ThrottleRow).where(col(ThrottleRow.key_hash) == any_(bindparam("key_hashes")))
)


@dataclass(frozen=True)
class Throttle:
    action: str
    max_attempts: int
    window: timedelta

    def hash_key(self, account_key: object) -> bytes:
        # Hashed, because people sometimes type a password into the username field.
        return hashlib.sha256(f"{self.action} {account_key}".encode()).digest()

    async def count_attempt(self, pool: Pool, account_key: object) -> None:
        """Commit the attempt before it is checked, so that parallel guesses count too."""
        now = datetime.now(UTC)
        row = await COUNT_ATTEMPT.fetch_one(
            pool, key_hash=self.hash_key(account_key), expires_at=now + self.window
        )
        if row["attempt_count"] > self.max_attempts:
            raise TooManyAttemptsError(math.ceil((row["expires_at"] - now).total_seconds()))


LOGIN = Throttle("login", 10, timedelta(minutes=15))
PASSWORD_CHANGE = Throttle("password_change", 10, timedelta(minutes=15))
RESET_REQUEST = Throttle("reset_request", 5, timedelta(hours=1))
RESET_CONFIRMATION = Throttle("reset_confirmation", 5, timedelta(minutes=15))


async def clear_attempts(executor: Executor, account_key: object, *throttles: Throttle) -> None:
    key_hashes = [throttle.hash_key(account_key) for throttle in throttles]
    await DELETE_THROTTLES.execute(executor, key_hashes=key_hashes)
