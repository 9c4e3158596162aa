"""SQL expressions that several ticket statements share."""

from sqlalchemy import ColumnElement, DateTime, and_, bindparam, func, select
from sqlalchemy.orm import aliased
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

# A page is read in capturedAt order, so a range of reviewedAt alone would scan the company's whole
# history. The extremes of reviewedAt - capturedAt, which are indexed, imply a range of capturedAt.
_reviewed = aliased(TicketRow, name="reviewed")
_delay = col(_reviewed.reviewed_at) - col(_reviewed.captured_at)
_min_delay, _max_delay = (
    select(aggregate(_delay))
    .where(
        col(_reviewed.company_id) == bindparam("company_id"),
        col(_reviewed.reviewed_at).is_not(None),
    )
    .scalar_subquery()
    for aggregate in (func.min, func.max)
)
_reviewed_from = bindparam("reviewed_from", type_=DateTime(timezone=True))
_reviewed_to = bindparam("reviewed_to", type_=DateTime(timezone=True))

DISPATCH_FILTERS: dict[str, ColumnElement[bool]] = {
    "status": HAS_STATUS,
    "driver_id": HAS_DRIVER,
    "load_id": HAS_LOAD,
    "captured_from": col(TicketRow.captured_at) >= bindparam("captured_from"),
    "captured_to": col(TicketRow.captured_at) < bindparam("captured_to"),
    "reviewed_from": and_(
        col(TicketRow.reviewed_at) >= _reviewed_from,
        col(TicketRow.captured_at) >= _reviewed_from - _max_delay,
    ),
    "reviewed_to": and_(
        col(TicketRow.reviewed_at) < _reviewed_to,
        col(TicketRow.captured_at) < _reviewed_to - _min_delay,
    ),
}
