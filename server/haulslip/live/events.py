"""Publishes events to every worker through NOTIFY, which delivers them at commit."""

from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import select

from haulslip.database import Executor, Query

CHANNEL = "haulslip_events"

# "session" makes a socket check its authorization. The others are also sent to the app.
Topic = Literal["loads", "tickets", "messages", "profile", "session"]

NOTIFY_EXPRESSION = func.pg_notify(CHANNEL, bindparam("payload"))
NOTIFY = Query(select(NOTIFY_EXPRESSION))


def format_payload(recipient_id: UUID, topic: Topic) -> str:
    return f"{recipient_id} {topic}"


async def publish_event(executor: Executor, recipient_id: UUID, topic: Topic) -> None:
    """Send `topic` to the sockets of a driver id, or of all drivers of a company id."""
    await NOTIFY.execute(executor, payload=format_payload(recipient_id, topic))
