"""The CSV export for billing."""

import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Label, func, select
from sqlmodel import col

from haulslip.database import Connection, Row
from haulslip.drivers.models import DriverRow
from haulslip.loads.models import LoadRow
from haulslip.pagination import FilteredQuery
from haulslip.schemas import format_decimal
from haulslip.tickets.conditions import DISPATCH_FILTERS, IS_COMPLETE, IS_IN_COMPANY
from haulslip.tickets.models import TicketRow
from haulslip.tickets.schemas import ExportFilter

# An export holds a pooled connection until its client has read it.
MAX_CONCURRENT_EXPORTS = 2
BATCH_ROW_COUNT = 500
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Without it, Excel decodes the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"

COLUMNS: tuple[Label[Any], ...] = (
    col(TicketRow.id).label("ticketId"),
    col(TicketRow.ticket_number).label("ticketNumber"),
    col(TicketRow.status).label("status"),
    col(TicketRow.captured_at).label("capturedAt"),
    col(TicketRow.submitted_at).label("submittedAt"),
    col(TicketRow.reviewed_at).label("reviewedAt"),
    col(DriverRow.display_name).label("driver"),
    col(TicketRow.truck_number).label("truckNumber"),
    col(TicketRow.load_number).label("loadNumber"),
    col(LoadRow.job_name).label("jobName"),
    func.coalesce(TicketRow.pickup_text, LoadRow.pickup_name).label("pickup"),
    func.coalesce(TicketRow.delivery_text, LoadRow.delivery_name).label("delivery"),
    func.coalesce(TicketRow.material, LoadRow.material).label("material"),
    col(LoadRow.quantity).label("quantity"),
    col(LoadRow.unit).label("unit"),
    col(TicketRow.gross_tons).label("grossTons"),
    col(TicketRow.tare_tons).label("tareTons"),
    col(TicketRow.net_tons).label("netTons"),
    col(TicketRow.digital).label("digital"),
    col(TicketRow.note).label("note"),
)
SELECT_ROWS = FilteredQuery(
    select(*COLUMNS)
    .select_from(TicketRow)
    .join(DriverRow, col(DriverRow.id) == TicketRow.driver_id)
    .outerjoin(LoadRow, col(LoadRow.id) == TicketRow.load_id)
    .where(IS_IN_COMPANY, IS_COMPLETE)
    .order_by(col(TicketRow.captured_at), col(TicketRow.id)),
    **DISPATCH_FILTERS,
)


def _format_cell(value: object, time_zone: ZoneInfo) -> object:
    match value:
        case str() if value.lstrip().startswith(FORMULA_PREFIXES):
            return "'" + value
        case datetime():
            # Excel reads a time with an offset as text.
            return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"
        case Decimal():
            return format_decimal(value)
        case bool():
            return "true" if value else "false"
    return value


def _format_lines(lines: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(lines)
    return output.getvalue()


def _format_rows(rows: Sequence[Row], time_zone: ZoneInfo) -> str:
    return _format_lines([_format_cell(value, time_zone) for value in row.values()] for row in rows)


async def generate_csv(
    connection: Connection, company_id: UUID, filters: ExportFilter
) -> AsyncIterator[str]:
    """Read one cursor, hence one snapshot: a concurrent review cannot list a haul twice."""
    parameters = {**dict(filters), "company_id": company_id}
    query = SELECT_ROWS.get_query(parameters)
    cursor = await connection.cursor(query.sql, *query.get_arguments(parameters))
    time_zone = ZoneInfo(filters.time_zone)
    yield BYTE_ORDER_MARK + _format_lines([[column.name for column in COLUMNS]])
    while rows := await cursor.fetch(BATCH_ROW_COUNT):
        yield _format_rows(rows, time_zone)
