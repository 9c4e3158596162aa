"""Adds mail to the outbox, in the transaction of the change that causes it."""

from datetime import UTC, datetime
from typing import get_args

from sqlalchemy import insert

from haulslip.database import Connection, Query, bind_columns
from haulslip.mail.models import OutboxMailRow
from haulslip.mail.templates import MailTemplate
from haulslip.schemas import Language

INSERT_MAIL = Query(
    insert(OutboxMailRow).values(bind_columns("recipient", "subject", "body", "expires_at"))
)


async def enqueue_mail(
    connection: Connection,
    recipient: str,
    template: MailTemplate,
    language: Language | None,
    **values: object,
) -> None:
    """Fill `template` with `values`, in `language`, or in every language when it is None."""
    languages = [language] if language else get_args(Language)
    subject = " / ".join(template.subjects[code].format(**values) for code in languages)
    body = "\n---\n\n".join(template.bodies[code].format(**values) for code in languages)
    await INSERT_MAIL.execute(
        connection,
        recipient=recipient,
        # A header must be one line.
        subject=" ".join(subject.split()),
        body=body,
        expires_at=datetime.now(UTC) + template.lifetime,
    )
