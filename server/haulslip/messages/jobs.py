"""E-mails the messages that a driver has not read, since a suspended app receives no push."""

from datetime import timedelta

from sqlalchemy import and_, bindparam, func, or_, update
from sqlmodel import col, select

from haulslip.companies.models import CompanyRow
from haulslip.database import Connection, Pool, Query, Row, begin_transaction
from haulslip.drivers.models import DriverRow
from haulslip.drivers.service import IS_DRIVER
from haulslip.mail import service as mail
from haulslip.mail.templates import UNREAD_DIGEST
from haulslip.messages.models import MessageRow
from haulslip.messages.texts import render_message
from haulslip.schemas import Language

MIN_UNREAD_AGE = timedelta(minutes=10)
# Bounds the scan, and the first digest after an e-mail address or SMTP settings are added.
MAX_UNREAD_AGE = timedelta(days=3)
MIN_DIGEST_INTERVAL = timedelta(hours=1)

_awaits_digest = and_(
    col(MessageRow.read_at).is_(None),
    col(MessageRow.digested_at).is_(None),
    col(MessageRow.sent_at).between(func.now() - MAX_UNREAD_AGE, func.now() - MIN_UNREAD_AGE),
)
_select_recipients = (
    select(DriverRow)
    .add_columns(col(CompanyRow.name).label("company_name"))
    .join_from(DriverRow, CompanyRow)
    .where(
        col(DriverRow.active),
        col(CompanyRow.active),
        col(DriverRow.email).is_not(None),
        or_(
            col(DriverRow.digest_sent_at).is_(None),
            col(DriverRow.digest_sent_at) <= func.now() - MIN_DIGEST_INTERVAL,
        ),
    )
)
SELECT_RECIPIENTS = Query(
    _select_recipients.where(
        col(DriverRow.id).in_(select(MessageRow.driver_id).where(_awaits_digest))
    )
)
LOCK_RECIPIENT = Query(
    _select_recipients.where(IS_DRIVER).with_for_update(of=DriverRow, key_share=True)
)
CLAIM_MESSAGES = Query(
    update(MessageRow)
    .where(col(MessageRow.driver_id) == bindparam("driver_id"), _awaits_digest)
    .values(digested_at=func.now())
    .returning(MessageRow)
)
RECORD_DIGEST = Query(update(DriverRow).where(IS_DRIVER).values(digest_sent_at=func.now()))


def _format_message(message: Row, language: Language) -> str:
    if message["kind"] == "written":
        return f"{message['title']}\n{message['body']}"
    return "\n".join(render_message(message["kind"], message["params"], language))


async def _enqueue_digest(connection: Connection, driver: Row) -> None:
    messages = await CLAIM_MESSAGES.fetch_all(connection, driver_id=driver["id"])
    if not messages:
        return
    language: Language = driver["language"] or "en"
    messages = sorted(messages, key=lambda message: message["sent_at"])
    await RECORD_DIGEST.execute(connection, driver_id=driver["id"])
    await mail.enqueue_mail(
        connection,
        driver["email"],
        UNREAD_DIGEST,
        language,
        display_name=driver["display_name"],
        company_name=driver["company_name"],
        messages="\n\n".join(_format_message(message, language) for message in messages),
    )


async def enqueue_digests(pool: Pool) -> None:
    for candidate in await SELECT_RECIPIENTS.fetch_all(pool):
        async with begin_transaction(pool) as connection:
            if driver := await LOCK_RECIPIENT.fetch_optional(connection, driver_id=candidate["id"]):
                await _enqueue_digest(connection, driver)
