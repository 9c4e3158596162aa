from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulslip.companies.dependencies import CurrentCompany
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency
from haulslip.errors import (
    InvalidCursorError,
    LoadNumberExistsError,
    NotFoundError,
    declare_dispatch_errors,
)
from haulslip.loads import dispatch_service
from haulslip.loads.schemas import Load, LoadCreate, LoadFilter, LoadPage, LoadUpdate
from haulslip.tickets import review

WRITE_ERRORS = declare_dispatch_errors(NotFoundError, LoadNumberExistsError)

router = APIRouter(tags=["dispatch"])


@router.get("/dispatch/loads", responses=declare_dispatch_errors(InvalidCursorError))
async def list_loads(
    filters: Annotated[LoadFilter, Query()], company: CurrentCompany, pool: PoolDependency
) -> LoadPage:
    """Latest `scheduledAt` first."""
    return await dispatch_service.list_loads(pool, company.id, filters)


@router.post("/dispatch/loads", status_code=201, responses=WRITE_ERRORS)
async def create_load(body: LoadCreate, company: CurrentCompany, pool: PoolDependency) -> Load:
    """`loadNumber` is unique in a company, so a retry makes no second load."""
    async with begin_transaction(pool) as connection:
        return await dispatch_service.create_load(connection, company.id, body)


@router.patch("/dispatch/loads/{load_id}", responses=WRITE_ERRORS)
async def update_load(
    load_id: UUID, body: LoadUpdate, company: CurrentCompany, pool: PoolDependency
) -> Load:
    """Edits, reassigns (`driverId`), or cancels, closes or reopens (`status`) the load."""
    async with begin_transaction(pool) as connection:
        load = await dispatch_service.update_load(connection, company.id, load_id, body)
        if body.load_number:
            await review.update_load_number(connection, load_id, load.load_number)
    return load
