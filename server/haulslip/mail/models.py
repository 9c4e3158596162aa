from datetime import datetime
from uuid import UUID

from sqlalchemy import Index

from haulslip.tables import Table, define_current_time, define_default, define_generated_id


class OutboxMailRow(Table, table=True):
    """A mail that waits to be sent. The row is deleted afterwards: it can hold a reset code."""

    __tablename__ = "outbox_mails"
    __table_args__ = (Index(None, "next_attempt_at"),)

    id: UUID = define_generated_id()
    recipient: str
    subject: str
    body: str
    attempt_count: int = define_default("0")
    next_attempt_at: datetime = define_current_time()
    expires_at: datetime
