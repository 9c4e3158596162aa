"""A driver's reads of their own tickets."""

import re
from uuid import UUID

from sqlalchemy import bindparam, func, or_
from sqlmodel import col, select

from haulslip.database import Executor, Query, Row
from haulslip.drivers import sync
from haulslip.errors import NotFoundError
from haulslip.pagination import PageQuery
from haulslip.tickets.conditions import HAS_DRIVER, HAS_LOAD, HAS_STATUS, IS_COMPLETE, IS_TICKET
from haulslip.tickets.models import TicketRow
from haulslip.tickets.schemas import HistoryFilter, Ticket, TicketPage

MIN_TRIGRAM_TEXT_LENGTH = 3

_short_text = func.lower(bindparam("short_search_text"))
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
    short_search_text=or_(
        func.strpos(func.lower(TicketRow.ticket_number), _short_text) > 0,
        func.strpos(func.lower(TicketRow.load_number), _short_text) > 0,
    ),
)
LIST_CHANGES = sync.build_changes_query(
    _select_complete, col(TicketRow.sync_version), col(TicketRow.id)
)
SELECT_TICKET = Query(select(TicketRow).where(HAS_DRIVER, IS_TICKET))


def _build_search_parameters(search_text: str | None) -> dict[str, str | None]:
    # ILIKE without a trigram would read the whole search index, so a short text avoids it.
    if search_text is None or len(search_text) < MIN_TRIGRAM_TEXT_LENGTH:
        return {"short_search_text": search_text}
    return {"search_pattern": "%" + re.sub(r"[\\%_]", r"\\\g<0>", search_text) + "%"}


async def list_tickets(
    executor: Executor, state: sync.SyncState, filters: HistoryFilter
) -> TicketPage:
    search = _build_search_parameters(filters.search_text)
    page = await sync.fetch_sync_page(
        executor, state, filters, LIST_TICKETS, LIST_CHANGES, **search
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
