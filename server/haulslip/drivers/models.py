from datetime import datetime
from typing import get_args
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlmodel import Field

from haulslip.schemas import Language
from haulslip.tables import (
    Table,
    define_choice_check,
    define_current_time,
    define_default,
    define_generated_id,
)


class DriverRow(Table, table=True):
    __tablename__ = "drivers"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        Index("uq_drivers_username", "company_id", text("lower(username)"), unique=True),
        Index("uq_drivers_email", "company_id", text("lower(email)"), unique=True),
        Index(None, "company_id", "created_at", "id"),
        define_choice_check("language", get_args(Language)),
    )

    id: UUID = define_generated_id()
    company_id: UUID = Field(foreign_key="companies.id")
    username: str
    email: str | None
    display_name: str
    truck_number: str | None
    password_hash: str
    active: bool = define_default("true")
    language: str | None
    # Incremented by each transaction that changes this driver's loads, tickets or messages.
    sync_version: int = define_default("0", sa_type=BigInteger)
    # Part of every sync cursor. A new value invalidates the cursors that were issued.
    sync_epoch: UUID = define_default("gen_random_uuid()")
    digest_sent_at: datetime | None
    created_at: datetime = define_current_time()
