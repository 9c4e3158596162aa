from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from haulslip.tables import Table, define_current_time, define_generated_id


class SessionRow(Table, table=True):
    """One sign-in on one device. Deleting the row revokes its tokens and its push token."""

    __tablename__ = "sessions"

    id: UUID = define_generated_id()
    driver_id: UUID = Field(foreign_key="drivers.id", index=True)
    push_token: str | None
    created_at: datetime = define_current_time()
    expires_at: datetime = Field(index=True)


class ResetCodeRow(Table, table=True):
    __tablename__ = "reset_codes"

    driver_id: UUID = Field(primary_key=True, foreign_key="drivers.id")
    code_hash: bytes
    attempt_count: int
    expires_at: datetime


class ThrottleRow(Table, table=True):
    """The attempts at one action on one account, in a window that ends at expires_at."""

    __tablename__ = "throttles"

    key_hash: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
