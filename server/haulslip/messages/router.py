from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from haulslip.auth.dependencies import CurrentSession
from haulslip.companies.dependencies import CurrentCompany
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency
from haulslip.drivers.sync import SyncPageParameters
from haulslip.errors import (
    InvalidCursorError,
    NotFoundError,
    declare_dispatch_errors,
    declare_driver_errors,
)
from haulslip.loads import service as loads
from haulslip.messages import schemas, service
from haulslip.schemas import clamp_to_present

router = APIRouter()


@router.get("/messages", tags=["driver"], responses=declare_driver_errors(InvalidCursorError))
async def list_messages(
    page: Annotated[SyncPageParameters, Query()], session: CurrentSession, pool: PoolDependency
) -> schemas.MessagePage:
    """Newest first. With `since`: the new and newly read messages, oldest change first."""
    return await service.list_driver_messages(pool, session.sync_state, page)


@router.post(
    "/messages/{message_id}/read",
    status_code=204,
    tags=["driver"],
    responses=declare_driver_errors(NotFoundError),
)
async def mark_message_read(
    message_id: UUID,
    session: CurrentSession,
    pool: PoolDependency,
    body: schemas.MessageReadMark | None = None,
) -> None:
    read_at = clamp_to_present(body.read_at if body else None)
    async with begin_transaction(pool) as connection:
        await service.mark_read(connection, session.driver_id, message_id, read_at)


@router.get(
    "/dispatch/messages", tags=["dispatch"], responses=declare_dispatch_errors(InvalidCursorError)
)
async def list_dispatch_messages(
    filters: Annotated[schemas.DispatchMessageFilter, Query()],
    company: CurrentCompany,
    pool: PoolDependency,
) -> schemas.DispatchMessagePage:
    return await service.list_company_messages(pool, company.id, filters)


@router.post(
    "/dispatch/messages",
    status_code=201,
    tags=["dispatch"],
    responses={
        200: {"model": schemas.Message, "description": "The stored message with this `id`."},
        **declare_dispatch_errors(NotFoundError),
    },
)
async def send_message(
    body: schemas.MessageCreate, response: Response, company: CurrentCompany, pool: PoolDependency
) -> schemas.Message:
    """`loadId` must name a load that is, or was, assigned to the driver."""
    async with begin_transaction(pool) as connection:
        load_number = await loads.get_load_number(
            connection, company.id, body.driver_id, body.load_id
        )
        message, is_new = await service.send_written_message(
            connection, company.id, body, load_number
        )
    response.status_code = 201 if is_new else 200
    return message
