"""Drains the outbox."""

import asyncio
import logging
import time
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, delete, func, update
from sqlmodel import col, select

from haulslip.config import Settings
from haulslip.database import Connection, Pool, Query, Row, begin_transaction, bind_columns
from haulslip.mail.models import OutboxMailRow
from haulslip.mail.smtp import send_mail

# A run is short, so that a shutdown can wait for it.
MAX_RUN_SECONDS = 4
RETRY_DELAY_STEP = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)

LOCK_NEXT_MAIL = Query(
    select(OutboxMailRow)
    .where(col(OutboxMailRow.next_attempt_at) <= func.now())
    .order_by(col(OutboxMailRow.next_attempt_at))
    .limit(1)
    .with_for_update(skip_locked=True)
)
IS_MAIL = col(OutboxMailRow.id) == bindparam("mail_id")
DELETE_MAIL = Query(delete(OutboxMailRow).where(IS_MAIL))
POSTPONE_MAIL = Query(
    update(OutboxMailRow).where(IS_MAIL).values(bind_columns("attempt_count", "next_attempt_at"))
)

logger = logging.getLogger(__name__)


async def _postpone_mail(connection: Connection, mail: Row) -> None:
    attempt_count = mail["attempt_count"] + 1
    await POSTPONE_MAIL.execute(
        connection,
        mail_id=mail["id"],
        attempt_count=attempt_count,
        next_attempt_at=datetime.now(UTC) + min(RETRY_DELAY_STEP * attempt_count, MAX_RETRY_DELAY),
    )


async def _process_mail(connection: Connection, settings: Settings, mail: Row) -> None:
    if mail["expires_at"] <= datetime.now(UTC):
        logger.error("Mail %s expired after %d attempts", mail["id"], mail["attempt_count"])
    else:
        try:
            await asyncio.to_thread(send_mail, settings, mail)
        except Exception as error:
            # Any failure postpones this mail, so that it never blocks the ones behind it.
            logger.warning("Mail %s was not sent: %r", mail["id"], error)
            await _postpone_mail(connection, mail)
            return
    await DELETE_MAIL.execute(connection, mail_id=mail["id"])


async def send_pending_mail(pool: Pool, settings: Settings) -> None:
    """Send each due mail under its row lock, so that no other worker sends it too."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        async with begin_transaction(pool) as connection:
            mail = await LOCK_NEXT_MAIL.fetch_optional(connection)
            if mail is None:
                return
            await _process_mail(connection, settings, mail)
