"""SQL expressions that several ticket statements share."""

from sqlalchemy import ColumnElement, bindparam, func
from sqlmodel import col

from haulslip.tickets.models import TicketRow

IS_TICKET = col(TicketRow.id) == bindparam("ticket_id")
IS_IN_COMPANY = col(TicketRow.company_id) == bindparam("company_id")
HAS_DRIVER = col(TicketRow.driver_id) == bindparam("driver_id")
HAS_LOAD = col(TicketRow.load_id) == bindparam("load_id")
HAS_STATUS = col(TicketRow.status) == bindparam("status")
# The predicate of the partial indexes.
IS_COMPLETE = col(TicketRow.submitted_at).is_not(None)
NEXT_UPDATED_AT = func.greatest(TicketRow.updated_at, func.clock_timestamp())

DISPATCH_FILTERS: dict[str, ColumnElement[bool]] = {
    "status": HAS_STATUS,
    "driver_id": HAS_DRIVER,
    "load_id": HAS_LOAD,
    "captured_from": col(TicketRow.captured_at) >= bindparam("captured_from"),
    "captured_to": col(TicketRow.captured_at) < bindparam("captured_to"),
    "reviewed_from": col(TicketRow.reviewed_at) >= bindparam("reviewed_from"),
    "reviewed_to": col(TicketRow.reviewed_at) < bindparam("reviewed_to"),
}
