"""Dispatch's reads of complete tickets, and its changes to them."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, update
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from haulslip.database import Connection, Executor, Query, Row, bind_columns
from haulslip.drivers import service as drivers
from haulslip.drivers import sync
from haulslip.errors import NotFoundError
from haulslip.messages import service as messages
from haulslip.pagination import PageQuery
from haulslip.tickets import families
from haulslip.tickets.conditions import (
    DISPATCH_FILTERS,
    HAS_DRIVER,
    HAS_LOAD,
    IS_COMPLETE,
    IS_IN_COMPANY,
    IS_TICKET,
    NEXT_UPDATED_AT,
)
from haulslip.tickets.models import TicketRow
from haulslip.tickets.schemas import DispatchTicket, DispatchTicketFilter, DispatchTicketPage

MAX_DUPLICATE_IDS = 100
REPLACEMENT_REASONS = {
    "en": "Replaced by the approved ticket {ticket_number}.",
    "es": "Reemplazado por el ticket aprobado {ticket_number}.",
}

_other = aliased(TicketRow, name="other")
_duplicate_ids = (
    select(_other.id)
    .where(
        _other.company_id == TicketRow.company_id,
        func.lower(_other.ticket_number) == func.lower(TicketRow.ticket_number),
        _other.id != TicketRow.id,
        _other.status != "uploading",
        _other.status != "rejected",
    )
    .limit(MAX_DUPLICATE_IDS)
    .scalar_subquery()
)
_select_tickets = select(
    TicketRow, func.array(_duplicate_ids).label("possible_duplicate_ids")
).where(IS_IN_COMPANY, IS_COMPLETE)
_has_stale_load_number = (
    HAS_LOAD,
    IS_COMPLETE,
    col(TicketRow.load_number) != bindparam("new_load_number"),
)

LIST_TICKETS = PageQuery(
    _select_tickets, col(TicketRow.captured_at), col(TicketRow.id), **DISPATCH_FILTERS
)
SELECT_TICKET = Query(_select_tickets.where(IS_TICKET))
SELECT_STALE_DRIVERS = Query(select(TicketRow.driver_id).where(*_has_stale_load_number).distinct())
UPDATE_LOAD_NUMBER = Query(
    update(TicketRow)
    .where(HAS_DRIVER, *_has_stale_load_number)
    .values(updated_at=NEXT_UPDATED_AT, **bind_columns("load_number", "sync_version"))
)


async def list_tickets(
    executor: Executor, company_id: UUID, filters: DispatchTicketFilter
) -> DispatchTicketPage:
    rows, next_cursor = await LIST_TICKETS.fetch_page(executor, filters, company_id=company_id)
    items = [DispatchTicket.from_row(row) for row in rows]
    return DispatchTicketPage(items=items, next_cursor=next_cursor)


async def fetch_ticket(executor: Executor, company_id: UUID, ticket_id: UUID) -> Row:
    row = await SELECT_TICKET.fetch_optional(executor, company_id=company_id, ticket_id=ticket_id)
    if row is None:
        raise NotFoundError
    return row


def _build_decision(reject_reason: str | None) -> Row:
    status = "approved" if reject_reason is None else "rejected"
    return {"status": status, "reject_reason": reject_reason, "reviewed_at": datetime.now(UTC)}


async def decide_ticket(
    connection: Connection, company_id: UUID, ticket_id: UUID, reject_reason: str | None
) -> DispatchTicket:
    """Reject the ticket, or approve it if `reject_reason` is None. A repeat changes nothing."""
    ticket = await fetch_ticket(connection, company_id, ticket_id)
    driver = await drivers.lock_driver(connection, company_id, ticket["driver_id"])
    family = await families.fetch_family(connection, ticket["family_id"])
    ticket = next(member for member in family if member["id"] == ticket_id)
    decision = _build_decision(reject_reason)
    if ticket["status"] != decision["status"]:
        decisions = {}
        if reject_reason is None:
            reason = REPLACEMENT_REASONS[driver["language"] or "en"].format(**ticket)
            unrejected_ids = [member["id"] for member in family if member["status"] != "rejected"]
            decisions = dict.fromkeys(unrejected_ids, _build_decision(reason))
        else:
            await _send_rejection_message(connection, ticket, reject_reason)
        version = await sync.record_change(connection, driver["id"], "tickets")
        await families.update_family(connection, family, decisions | {ticket_id: decision}, version)
    return DispatchTicket.from_row(await fetch_ticket(connection, company_id, ticket_id))


async def _send_rejection_message(connection: Connection, ticket: Row, reason: str) -> None:
    await messages.send_automatic_message(
        connection,
        "ticket_rejected",
        {"ticketNumber": ticket["ticket_number"], "reason": reason},
        company_id=ticket["company_id"],
        driver_id=ticket["driver_id"],
        load_id=ticket["load_id"],
        load_number=ticket["load_number"],
        ticket_id=ticket["id"],
    )


async def update_load_number(connection: Connection, load_id: UUID, load_number: str) -> None:
    """Copy a load's new number to its tickets. The caller has locked the load's drivers."""
    load = {"load_id": load_id, "load_number": load_number, "new_load_number": load_number}
    for row in await SELECT_STALE_DRIVERS.fetch_all(connection, **load):
        version = await sync.record_change(connection, row["driver_id"], "tickets")
        await UPDATE_LOAD_NUMBER.execute(connection, **load, **row, sync_version=version)
