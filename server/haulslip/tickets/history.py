"""A driver's reads of their own tickets."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from haulslip.database import Executor, Query, Row
from haulslip.drivers import sync
from haulslip.errors import NotFoundError
from haulslip.pagination import PageQuery
from haulslip.tickets.conditions import HAS_DRIVER, HAS_LOAD, HAS_STATUS, IS_COMPLETE, IS_TICKET
from haulslip.tickets.models import TicketRow
from haulslip.tickets.schemas import HistoryFilter, Ticket, TicketPage

FILTERS = {"status": HAS_STATUS, "load_id": HAS_LOAD}

_select_complete = select(TicketRow).where(HAS_DRIVER, IS_COMPLETE)
_match = aliased(TicketRow, name="matching")
_search_text = func.lower(bindparam("search_text"))

LIST_TICKETS = PageQuery(_select_complete, col(TicketRow.captured_at), col(TicketRow.id), **FILTERS)
# The self-join lets PostgreSQL match the text in ix_tickets_history and read only matching rows.
# A trigram index is slower: it reads the entries of all drivers for a common prefix.
SEARCH_TICKETS = PageQuery(
    select(_match)
    .join(TicketRow, col(TicketRow.id) == _match.id)
    .where(
        HAS_DRIVER,
        IS_COMPLETE,
        or_(
            func.strpos(func.lower(TicketRow.ticket_number), _search_text) > 0,
            func.strpos(func.lower(TicketRow.load_number), _search_text) > 0,
        ),
    ),
    col(TicketRow.captured_at),
    col(TicketRow.id),
    **FILTERS,
)
LIST_CHANGES = sync.build_changes_query(
    _select_complete, col(TicketRow.sync_version), col(TicketRow.id)
)
SELECT_TICKET = Query(select(TicketRow).where(HAS_DRIVER, IS_TICKET))


async def list_tickets(
    executor: Executor, state: sync.SyncState, filters: HistoryFilter
) -> TicketPage:
    list_query = LIST_TICKETS if filters.search_text is None else SEARCH_TICKETS
    page = await sync.fetch_sync_page(executor, state, filters, list_query, LIST_CHANGES)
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
