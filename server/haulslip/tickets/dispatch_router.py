from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import StreamingResponse

from haulslip.companies.dependencies import CurrentCompany
from haulslip.database import Connection, begin_transaction
from haulslip.dependencies import PoolDependency, SettingsDependency
from haulslip.errors import InvalidCursorError, NotFoundError, declare_dispatch_errors
from haulslip.tickets import export, photos, review
from haulslip.tickets.schemas import (
    DispatchTicket,
    DispatchTicketFilter,
    DispatchTicketPage,
    ExportFilter,
    PhotoSize,
    TicketRejection,
)

TICKET_ERRORS = declare_dispatch_errors(NotFoundError)

router = APIRouter(tags=["dispatch"])


async def begin_export(
    request: Request, company: CurrentCompany, pool: PoolDependency
) -> AsyncIterator[Connection]:
    """Hold a transaction until the response ends. `company` makes authentication run first."""
    async with request.app.state.export_semaphore, begin_transaction(pool) as connection:
        yield connection


@router.get("/dispatch/tickets", responses=declare_dispatch_errors(InvalidCursorError))
async def list_dispatch_tickets(
    filters: Annotated[DispatchTicketFilter, Query()], company: CurrentCompany, pool: PoolDependency
) -> DispatchTicketPage:
    """Complete tickets, latest `capturedAt` first."""
    return await review.list_tickets(pool, company.id, filters)


@router.get(
    "/dispatch/tickets.csv",
    response_class=StreamingResponse,
    responses={
        200: {"content": {"text/csv": {"schema": {"type": "string"}}}},
        **declare_dispatch_errors(),
    },
)
async def export_tickets(
    filters: Annotated[ExportFilter, Query()],
    company: CurrentCompany,
    connection: Annotated[Connection, Depends(begin_export)],
) -> StreamingResponse:
    """Tickets for billing, earliest `capturedAt` first, with times in `timeZone`."""
    return StreamingResponse(
        export.generate_csv(connection, company.id, filters),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="tickets.csv"'},
    )


@router.get("/dispatch/tickets/{ticket_id}", responses=TICKET_ERRORS)
async def get_dispatch_ticket(
    ticket_id: UUID, company: CurrentCompany, pool: PoolDependency
) -> DispatchTicket:
    return DispatchTicket.from_row(await review.fetch_ticket(pool, company.id, ticket_id))


@router.get(
    "/dispatch/tickets/{ticket_id}/photos/{key}",
    response_class=Response,
    responses=photos.OPENAPI_JPEG_RESPONSE | TICKET_ERRORS,
)
async def get_dispatch_photo(
    ticket_id: UUID,
    key: UUID,
    company: CurrentCompany,
    pool: PoolDependency,
    settings: SettingsDependency,
    size: PhotoSize = "original",
) -> Response:
    ticket = await review.fetch_ticket(pool, company.id, ticket_id)
    return await photos.build_photo_response(pool, settings.media_dir, ticket, key, size)


@router.post("/dispatch/tickets/{ticket_id}/approve", responses=TICKET_ERRORS)
async def approve_ticket(
    ticket_id: UUID, company: CurrentCompany, pool: PoolDependency
) -> DispatchTicket:
    """Also rejects the ticket's original and its corrections, so that a haul is billed once."""
    async with begin_transaction(pool) as connection:
        return await review.decide_ticket(connection, company.id, ticket_id, reject_reason=None)


@router.post("/dispatch/tickets/{ticket_id}/reject", responses=TICKET_ERRORS)
async def reject_ticket(
    ticket_id: UUID, body: TicketRejection, company: CurrentCompany, pool: PoolDependency
) -> DispatchTicket:
    """Sends the reason to the driver."""
    async with begin_transaction(pool) as connection:
        return await review.decide_ticket(connection, company.id, ticket_id, body.reason)
