from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulslip import errors
from haulslip.auth.dependencies import CurrentSession
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency
from haulslip.errors import declare_driver_errors
from haulslip.loads import service
from haulslip.loads.route_estimate import estimate_route
from haulslip.loads.schemas import Load, LoadStatusChange, LoadSync, RouteEstimate

READ_ERRORS = (errors.NotFoundError, errors.CancelledLoadGoneError, errors.ReassignedLoadGoneError)

router = APIRouter(tags=["driver"])


@router.get("/loads", responses=declare_driver_errors(errors.InvalidCursorError))
async def sync_loads(
    session: CurrentSession,
    pool: PoolDependency,
    since: Annotated[str | None, Query(description="A previous `syncCursor`.")] = None,
) -> LoadSync:
    """Open loads and those delivered in the last 7 days. With `since`: changes and removals."""
    return await service.sync_loads(pool, session.sync_state, since)


@router.get("/loads/{load_id}", responses=declare_driver_errors(*READ_ERRORS))
async def get_load(load_id: UUID, session: CurrentSession, pool: PoolDependency) -> Load:
    return await service.get_load(pool, session, load_id)


@router.patch(
    "/loads/{load_id}/status",
    responses=declare_driver_errors(
        errors.NotFoundError, errors.LoadCancelledError, errors.LoadReassignedError
    ),
)
async def change_load_status(
    load_id: UUID, body: LoadStatusChange, session: CurrentSession, pool: PoolDependency
) -> Load:
    """Idempotent and forward only: a late `loaded` never undoes `delivered`."""
    async with begin_transaction(pool) as connection:
        return await service.advance_status(connection, session, load_id, body)


@router.get(
    "/loads/{load_id}/route",
    responses=declare_driver_errors(*READ_ERRORS, errors.CoordinatesMissingError),
)
async def get_route_estimate(
    load_id: UUID, session: CurrentSession, pool: PoolDependency
) -> RouteEstimate:
    """1.4 times the great-circle distance, at 50 km/h for 40 km and 75 km/h after."""
    load = await service.get_load(pool, session, load_id)
    return estimate_route(load.pickup, load.delivery)
