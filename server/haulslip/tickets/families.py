"""Writes to complete tickets. The caller holds the lock of their driver."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlmodel import col, select

from haulslip.database import Connection, Query, Row, bind_columns
from haulslip.tickets.conditions import IS_COMPLETE, NEXT_UPDATED_AT
from haulslip.tickets.models import TicketRow
from haulslip.tickets.rules import find_successor_id

SELECT_FAMILY = Query(
    select(TicketRow)
    .where(TicketRow.family_id == bindparam("family_id"), IS_COMPLETE)
    .order_by(col(TicketRow.submitted_at), col(TicketRow.id))
)
UPDATE_MEMBER = Query(
    update(TicketRow)
    .where(col(TicketRow.id) == bindparam("id"))
    .values(
        updated_at=NEXT_UPDATED_AT,
        **bind_columns("status", "reviewed_at", "reject_reason"),
        **bind_columns("corrected_by_ticket_id", "sync_version"),
    )
)


async def fetch_family(connection: Connection, family_id: UUID) -> Sequence[Row]:
    return await SELECT_FAMILY.fetch_all(connection, family_id=family_id)


async def update_family(
    connection: Connection, family: Sequence[Row], changes_by_id: dict[UUID, Row], version: int
) -> None:
    """Apply `changes_by_id`, recompute each correctedByTicketId, and write what differs."""
    members = [{**ticket, **changes_by_id.get(ticket["id"], {})} for ticket in family]
    changed_members = []
    for index, member in enumerate(members):
        member["corrected_by_ticket_id"] = find_successor_id(member, members[index + 1 :])
        if member != dict(family[index]):
            changed_members.append(member | {"sync_version": version})
    # The approved ticket is last, because uq_tickets_approved_family is checked on each row.
    for member in sorted(changed_members, key=lambda member: member["status"] == "approved"):
        await UPDATE_MEMBER.execute(connection, **member)
