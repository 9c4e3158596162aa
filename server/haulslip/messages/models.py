from datetime import datetime
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from haulslip.messages.schemas import MessageKind
from haulslip.tables import (
    Table,
    define_choice_check,
    define_company_driver_key,
    define_current_time,
    define_sync_version,
)


class MessageRow(Table, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        define_company_driver_key(),
        define_choice_check("kind", get_args(MessageKind)),
        Index(None, "driver_id", "sent_at", "id"),
        Index(None, "driver_id", "sync_version", "id"),
        Index(None, "company_id", "sent_at", "id"),
        Index(
            "ix_messages_awaiting_digest",
            "sent_at",
            postgresql_where=text("read_at IS NULL AND digested_at IS NULL"),
        ),
        Index(None, "ticket_id", postgresql_where=text("ticket_id IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    company_id: UUID
    driver_id: UUID
    load_id: UUID | None = Field(foreign_key="loads.id")
    load_number: str | None
    ticket_id: UUID | None = Field(foreign_key="tickets.id")
    kind: str
    params: dict[str, Any] = Field(sa_type=JSONB)
    title: str
    body: str
    sent_at: datetime = define_current_time()
    read_at: datetime | None
    digested_at: datetime | None
    sync_version: int = define_sync_version()
