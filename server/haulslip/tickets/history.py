"""A driver's reads of their own tickets."""

import re
from uuid import UUID

from sqlalchemy import bindparam, or_
from sqlmodel import col, select

from haulslip.database import Executor, Query, Row
from haulslip.drivers import sync
from haulslip.errors import NotFoundError
from haulslip.pagination import PageQuery
from haulslip.tickets.conditions import HAS_DRIVER, HAS_LOAD, HAS_STATUS, IS_COMPLETE, IS_TICKET
from haulslip.tickets.models import TicketRow
from haulslip.tickets.schemas import HistoryFilter, Ticket, TicketPage

_select_complete = select(TicketRow).where(HAS_DRIVER, IS_COMPLETE)

LIST_TICKETS = PageQuery(
    _select_complete,
    col(TicketRow.captured_at),
    col(TicketRow.id),
    status=HAS_STATUS,
    load_id=HAS_LOAD,
    search_pattern=or_(
        col(TicketRow.ticket_number).ilike(bindparam("search_pattern")),
        col(TicketRow.load_number).ilike(bindparam("search_pattern")),
    ),
)
LIST_CHANGES = sync.build_changes_query(
    _select_complete, col(TicketRow.sync_version), col(TicketRow.id)
)
SELECT_TICKET = Query(select(TicketRow).where(HAS_DRIVER, IS_TICKET))


def _build_search_pattern(search_text: str | None) -> str | None:
    return search_text and "%" + re.sub(r"[\\%_]", r"\\\g<0>", search_text) + "%"


async def list_tickets(
    executor: Executor, state: sync.SyncState, filters: HistoryFilter
) -> TicketPage:
    search_pattern = _build_search_pattern(filters.search_text)
    page = await sync.fetch_sync_page(
        executor, state, filters, LIST_TICKETS, LIST_CHANGES, search_pattern=search_pattern
    )
    return TicketPage(
        items=[Ticket.from_row(row) for row in page.rows],
        next_cursor=page.next_cursor,
        sync_cursor=page.sync_cursor,
        has_more_changes=page.has_more_changes,
    )


async def fetch_ticket(executor: Executor, driver_id: UUID, ticket_id: UUID) -> Row:
    ticket = await SELECT_TICKET.fetch_optional(executor, driver_id=driver_id, ticket_id=ticket_id)
    if ticket is None:
        raise NotFoundError(f"The driver has no ticket with the id {ticket_id}.")
    return ticket


async def fetch_complete(executor: Executor, driver_id: UUID, ticket_id: UUID) -> Row:
    ticket = await fetch_ticket(executor, driver_id, ticket_id)
    if ticket["status"] == "uploading":
        raise NotFoundError(f"The ticket with the id {ticket_id} is not complete.")
    return ticket
